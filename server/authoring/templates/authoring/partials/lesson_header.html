<header class="stack mb-6">
  <div>
    <p class="section-label">{% include "authoring/partials/lesson_caption.html" %}</p>
    <div class="row">
      <h2 class="page-title">{{ lesson.title }}</h2>
      {% include "authoring/partials/status_badges.html" %}
    </div>
  </div>

  <div class="row row-spread">
    <nav class="tabs" aria-label="Lesson pages">
      <a href="{% url 'admin:catalog_lesson_transcript' lesson.id %}"{% if tab == "transcript" %} aria-current="page"{% endif %}>Transcript</a>
      <a href="{% url 'admin:catalog_lesson_change' lesson.id %}"{% if tab == "details" %} aria-current="page"{% endif %}>Details</a>
      {% if perms.catalog.change_lesson %}
        <a href="{% url 'admin:catalog_lesson_reimport' lesson.id %}"{% if tab == "reimport" %} aria-current="page"{% endif %}>Re-import</a>
      {% endif %}
      <a href="{% url 'admin:catalog_lesson_history' lesson.id %}"{% if tab == "history" %} aria-current="page"{% endif %}>History</a>
    </nav>

    {% if perms.catalog.change_lesson %}
      <form class="row" method="post" action="{% url 'admin:catalog_lesson_status' lesson.id %}">
        {% csrf_token %}
        {% if lesson.status == "draft" %}
          <button class="control" name="transition" value="request_review">Send to review</button>
        {% elif lesson.status == "in_review" %}
          <button class="control" name="transition" value="withdraw">Return to draft</button>
        {% endif %}
        {% if lesson.status == "published" %}
          <span class="hint">Learners see each change at once.</span>
          <button class="control control-danger" name="transition" value="withdraw">Withdraw</button>
        {% else %}
          <button class="control control-primary" name="transition" value="publish">Publish</button>
        {% endif %}
      </form>
    {% endif %}
  </div>
</header>
