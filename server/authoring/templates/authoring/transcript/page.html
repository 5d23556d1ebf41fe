{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  <link rel="stylesheet" href="{% static 'authoring/transcript.css' %}">
  <link rel="stylesheet" href="{% static 'authoring/panel.css' %}">
{% endblock %}

{% block extrahead %}
  {# A link clicked before htmx settles would load the whole page, video included. #}
  {# Back reloads the page, because a snapshot would restore outdated lines. #}
  <meta name="htmx-config" content='{"defaultSettleDelay": 0, "historyCacheSize": 0, "refreshOnHistoryMiss": true, "scrollIntoViewOnBoost": false}'>
  <script type="module" src="{% static 'authoring/transcript.js' %}"></script>
  <script type="module" src="{% static 'authoring/widgets.js' %}"></script>
  {% if has_preview %}<script type="module" src="{% static 'authoring/preview.js' %}"></script>{% endif %}
{% endblock %}

{# Messages are inside #transcript, the only element that an edit replaces. #}
{% block messages %}{% endblock %}

{% block content %}
  {% include "authoring/partials/lesson_header.html" with lesson=original tab="transcript" %}

  <div id="workspace" class="workspace">
    {% include "authoring/transcript/preview.html" with lesson=original %}

    <div class="stack" hx-boost="true" hx-target="#transcript" hx-select="#transcript" hx-swap="outerHTML" hx-replace-url="true" hx-sync="this:drop">
      <div id="transcript" class="stack" x-ignore>
        {% for message in messages %}
          {% if message.level_tag == "success" %}
            <p class="toast toast-success" role="status">{{ message }}</p>
          {% else %}
            <p class="{{ message.level_tag }}-message" role="alert">{{ message }}</p>
          {% endif %}
        {% endfor %}
        {% include "authoring/transcript/toolbar.html" %}
        {% include "authoring/transcript/lines.html" %}
      </div>
    </div>

    <p id="conflict-error" class="toast" role="alert" hidden>
      This line was changed elsewhere, so nothing was saved. Close the panel to see it as it is now.
    </p>
    <p id="request-error" class="toast" role="alert" hidden>
      That did not go through. Check your connection, or log in again in another tab, and retry.
    </p>
  </div>
{% endblock %}
