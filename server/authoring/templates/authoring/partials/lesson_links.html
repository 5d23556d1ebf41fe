<span class="row">
  {% for lesson in lessons %}
    <a class="badge" href="{% url 'admin:catalog_lesson_transcript' lesson.id %}">{{ lesson.title|truncatechars:60 }}</a>
  {% empty %}
    No lessons
  {% endfor %}
  {% if omitted_count %}and {{ omitted_count }} more{% endif %}
</span>
