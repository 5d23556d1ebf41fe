<div class="empty-state">
  <span class="material-symbols-outlined" aria-hidden="true">{{ icon }}</span>
  <p>{{ text }}</p>
  {% if action_url %}<a class="control" href="{{ action_url }}">{{ action_label }}</a>{% endif %}
</div>
