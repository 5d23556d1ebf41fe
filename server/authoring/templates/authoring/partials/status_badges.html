<span class="row">
  <span class="badge badge-{{ lesson.status }}">{{ lesson.get_status_display }}</span>
  {% if lesson.video_status == "blocked" or lesson.video_status == "removed" %}
    <span class="badge badge-danger">Video {{ lesson.video_status }}</span>
  {% endif %}
</span>
