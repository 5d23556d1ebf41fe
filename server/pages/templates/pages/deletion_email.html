{% extends "pages/base.html" %}

{% block title %}Delete your account{% endblock %}

{% block content %}
  <p class="section-label">Step 1 of 2</p>
  <h1>Delete your Siang account</h1>
  <p>We’ll email you a code to confirm that it’s you. You can also do this in the app, under Profile.</p>

  <form class="card" method="post" action="{% url 'request_deletion' %}">
    {% csrf_token %}
    <label for="email">Email address</label>
    <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" required
      {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error %}<p id="error" class="field-error" role="alert">{{ error }}</p>{% endif %}
    <button>Send code</button>
  </form>

  <h2>What is deleted</h2>
  <p>Your email address and your account, straight away. Every device is signed out.</p>

  <h2>What is not</h2>
  {% include "pages/deletion_exceptions.html" %}
{% endblock %}
