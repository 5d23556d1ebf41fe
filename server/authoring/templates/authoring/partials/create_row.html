{% extends "admin/submit_line.html" %}

{% block submit-row %}
  {# A long file takes seconds to import, and a second click would create a second lesson. #}
  <button class="control control-primary" form="lesson_form" x-data="{ isImporting: false }" x-on:submit.window="isImporting = true"
    x-on:pageshow.window="isImporting = false" x-bind:disabled="isImporting" x-text="isImporting ? 'Importing…' : 'Create lesson'">Create lesson</button>
  {% if errors %}<span class="hint">Choose the files again before you retry.</span>{% endif %}
{% endblock %}
