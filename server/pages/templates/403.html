{% include "pages/error.html" with status=403 message="You don’t have permission to do this." %}
