{{ lesson.get_level_display }} · {{ lesson.topic }}{% if lesson.part %} · Part {{ lesson.part }}{% endif %}
