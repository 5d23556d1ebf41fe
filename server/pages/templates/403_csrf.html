{% include "pages/error.html" with status=403 message="This form has expired, or cookies are turned off." %}
