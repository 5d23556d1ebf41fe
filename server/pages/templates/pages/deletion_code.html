{% extends "pages/base.html" %}

{% block title %}Enter your code{% endblock %}

{% block content %}
  <p class="section-label">Step 2 of 2</p>
  <h1>Enter your code</h1>
  <p>We sent it to <strong>{{ email }}</strong>. It works for {{ code_lifetime_minutes }} minutes.</p>

  <form class="card" method="post" action="{% url 'confirm_deletion' %}">
    {% csrf_token %}
    <input name="email" type="hidden" value="{{ email }}">
    <label for="code">Six-digit code</label>
    <input id="code" name="code" class="code-input" inputmode="numeric" autocomplete="one-time-code"
      required autofocus {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error %}<p id="error" class="field-error" role="alert">{{ error }}</p>{% endif %}
    <button class="danger-button">Delete my account</button>
    <button name="resend" class="secondary-button" formaction="{% url 'request_deletion' %}" formnovalidate>
      Send a new code
    </button>
  </form>

  <p>Deleting can’t be undone. Wrong address? <a href="{% url 'request_deletion' %}">Start again</a>.</p>
{% endblock %}
