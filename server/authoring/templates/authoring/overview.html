{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}<link rel="stylesheet" href="{% static 'authoring/overview.css' %}">{% endblock %}

{% block content %}
  {% url "admin:catalog_lesson_changelist" as lessons_url %}
  {% if perms.catalog.view_lesson %}
    <div class="stack stack-wide">
      <header class="row row-spread">
        <div>
          <h2 class="page-title"><span lang="th">สวัสดี</span>, {{ user.get_short_name|default:user.get_username }}</h2>
          <p>Turn a YouTube link and subtitle files into a lesson.</p>
        </div>
        {% if perms.catalog.add_lesson %}
          <a class="control control-primary" href="{% url 'admin:catalog_lesson_add' %}">
            <span class="material-symbols-outlined" aria-hidden="true">add</span>Create a lesson
          </a>
        {% endif %}
      </header>

      <div class="statistics">
        <a class="card" href="{{ lessons_url }}?status__exact=draft"><span class="section-label">Drafts</span><strong>{{ status_counts.draft }}</strong></a>
        <a class="card" href="{{ lessons_url }}?status__exact=in_review"><span class="section-label">In review</span><strong>{{ status_counts.in_review }}</strong></a>
        <a class="card" href="{{ lessons_url }}?status__exact=published"><span class="section-label">Published</span><strong>{{ status_counts.published }}</strong></a>
        {% if perms.dictionary.view_lemma %}
          <a class="card" href="{% url 'admin:dictionary_lemma_changelist' %}"><span class="section-label">Dictionary words</span><strong>{{ lemma_count }}</strong></a>
        {% endif %}
      </div>

      <div class="overview-columns">
        <section class="card stack">
          <div class="row row-spread">
            <h3 class="section-title">Needs attention</h3>
            {% if attention_count > attention_rows|length %}
              <a class="text-link" href="{{ lessons_url }}?problem=any">All {{ attention_count }} lessons</a>
            {% endif %}
          </div>
          <div>
            {% for lesson, counts in attention_rows %}
              {% include "authoring/partials/overview_lesson.html" %}
            {% empty %}
              {% include "authoring/partials/empty_state.html" with icon="check" text="Every word has a meaning and tones, and every line has English." %}
            {% endfor %}
          </div>
        </section>

        <div class="stack">
          <section class="card stack">
            <h3 class="section-title">Flagged videos</h3>
            {% for lesson in flagged_lessons %}
              {% include "authoring/partials/overview_lesson.html" with show_status=True %}
            {% empty %}
              <p class="hint">No video is reported as removed or blocked.</p>
            {% endfor %}
          </section>
          <section class="card stack">
            <h3 class="section-title">Waiting for review</h3>
            {% for lesson in review_lessons %}
              {% include "authoring/partials/overview_lesson.html" %}
            {% empty %}
              <p class="hint">A lesson appears here when it is sent to review.</p>
            {% endfor %}
          </section>
        </div>
      </div>
    </div>
  {% else %}
    {% include "authoring/partials/empty_state.html" with icon="lock" text="Ask an administrator for permission to view lessons." %}
  {% endif %}
{% endblock %}
