{% load authoring %}
<a class="overview-lesson row row-spread" href="{% url 'admin:catalog_lesson_transcript' lesson.id %}">
  {% include "authoring/partials/lesson_summary.html" %}
  {% if counts %}<span class="problem-badges row">{{ counts|render_problem_badges }}</span>{% endif %}
  {% if show_status %}{% include "authoring/partials/status_badges.html" %}{% endif %}
</a>
