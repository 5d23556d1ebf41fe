{% extends "admin/base_site.html" %}

{% block content %}
  {% include "authoring/partials/lesson_header.html" with lesson=original tab="reimport" %}

  <form class="card stack form-page" method="post" enctype="multipart/form-data" novalidate>
    {% csrf_token %}
    <h3 class="section-title">Re-import the subtitles</h3>
    <p>
      Only what changed in the files since the last import is applied. Your corrections to all other
      lines stay, and a warning names any correction that is replaced.
    </p>
    {% include "authoring/partials/form_errors.html" %}
    <div>
      {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
      <button class="control control-primary">Re-import files</button>
    </div>
  </form>
{% endblock %}
