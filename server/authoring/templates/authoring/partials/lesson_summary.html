<span class="lesson-summary">
  {% if lesson.cover %}
    <img class="cover" src="{{ lesson.cover.url }}" alt="" loading="lazy">
  {% else %}
    <span class="cover" lang="th" aria-hidden="true">{{ lesson.cover_word|default:"เสียง" }}</span>
  {% endif %}
  <span>
    <strong>{{ lesson.title }}</strong>
    <span class="hint">{% include "authoring/partials/lesson_caption.html" %}</span>
  </span>
</span>
