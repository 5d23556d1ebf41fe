{% extends "pages/base.html" %}

{% block title %}Error {{ status }}{% endblock %}

{% block content %}
  <p class="section-label">Error {{ status }}</p>
  <h1>{{ message }}</h1>
  <p>Check the link, or go back and try again.</p>
{% endblock %}
