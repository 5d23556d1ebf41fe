{% extends "admin/change_form.html" %}

{% block form_top %}{{ adminform.form.revision }}{% endblock %}
