{% extends "pages/base.html" %}

{% block title %}Account deleted{% endblock %}

{% block content %}
  <p class="section-label">Done</p>
  <h1>Your account is deleted</h1>
  <p>Siang now has no account for <strong>{{ email }}</strong>. The app keeps working without one.</p>

  <h2>What was not deleted</h2>
  {% include "pages/deletion_exceptions.html" %}
{% endblock %}
