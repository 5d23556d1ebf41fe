<div class="time-field">
  {% include "unfold/helpers/field.html" %}
  {% if has_preview %}
    <button type="button" class="text-link hint" data-time-field="{{ field.name }}">Use the video’s time</button>
  {% endif %}
</div>
