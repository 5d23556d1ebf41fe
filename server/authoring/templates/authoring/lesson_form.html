{% extends "authoring/revision_checked_form.html" %}

{% block nav-global %}{% endblock %}
{% block nav-global-side %}{% endblock %}

{% block form_before %}
  {% if add %}
    <header class="mb-6">
      <h2 class="page-title">Create a lesson from a link and files</h2>
      <p>It starts as a draft. You check the words and tones next.</p>
    </header>
  {% else %}
    {% include "authoring/partials/lesson_header.html" with lesson=original tab="details" %}
  {% endif %}
{% endblock %}

{% block submit_buttons_bottom %}
  {% if add %}{% include "authoring/partials/create_row.html" %}{% else %}{{ block.super }}{% endif %}
{% endblock %}
