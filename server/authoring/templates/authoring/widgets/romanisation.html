<div class="romanisation-widget stack">
  {% include "django/forms/widgets/input.html" %}
  <div class="row">
    {% for letter in "ɔɛəʉ" %}
      <button type="button" class="control control-key" data-character="{{ letter }}" aria-label="Type {{ letter }}">{{ letter }}</button>
    {% endfor %}
    {% for tone, mark in tone_marks.items %}
      {% if mark %}
        <button type="button" class="control control-key" data-character="{{ mark }}" aria-label="Type the {{ tone }} tone mark">
          <span class="tone-{{ tone }}">a{{ mark }}</span> <span class="hint">{{ tone }}</span>
        </button>
      {% endif %}
    {% endfor %}
  </div>
</div>
