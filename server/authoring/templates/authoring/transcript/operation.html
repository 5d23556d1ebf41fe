{% csrf_token %}
<input type="hidden" name="operation" value="{{ operation }}">
{% for field in form.hidden_fields %}{{ field }}{% endfor %}
{% include "authoring/partials/form_errors.html" %}
