{% extends "admin/object_history.html" %}

{% block content %}
  {% include "authoring/partials/lesson_header.html" with lesson=object tab="history" %}
  {{ block.super }}
{% endblock %}
