{% load authoring l10n %}
{% localize off %}
<ol>
  {% for line, chips in rows %}
    <li class="line" data-start-ms="{{ line.start_ms }}" data-end-ms="{{ line.end_ms }}">
      <button type="button" class="line-time" aria-label="Play line {{ line.index|add:1 }}"{% if not has_preview %} disabled{% endif %}>
        {{ line.start_ms|format_time }} <span class="hint">Line {{ line.index|add:1 }}</span>
      </button>
      <div>
        <div class="tokens">
          {% for chip in chips %}
            <a id="token-{{ line.id }}-{{ forloop.counter0 }}" class="token token-{{ chip.style }}" href="{{ list_query }}&amp;line={{ line.id }}&amp;word={{ forloop.counter0 }}" title="{{ chip.caption }}"{% if line is selected_line and forloop.counter0 == token_index %} aria-expanded="true"{% endif %}>
              <span class="headword" lang="th">{{ chip.text }}</span>
              <span class="romanisation">{% if chip.romanisation %}{{ chip.romanisation|colour_tones }}{% endif %}{% if chip.style == "unconfirmed" %}?{% endif %}</span>
              <span class="token-caption">{{ chip.caption }}</span>
            </a>
          {% endfor %}
        </div>
        <p class="line-english">{% if line.english %}{{ line.english }}{% else %}<span class="badge badge-untranslated">No English</span>{% endif %}</p>
      </div>
      {% if perms.catalog.change_lesson %}
        {% if line is selected_line %}
          <a id="edit-{{ line.id }}" class="control line-edit" href="{{ list_query }}" aria-label="Close" title="Close (Esc)" data-close-panel>
            <span class="material-symbols-outlined" aria-hidden="true">close</span>
          </a>
          {% if token %}{% include "authoring/transcript/word_panel.html" %}{% else %}{% include "authoring/transcript/line_panel.html" %}{% endif %}
        {% else %}
          <a id="edit-{{ line.id }}" class="control line-edit" href="{{ list_query }}&amp;line={{ line.id }}" aria-label="Edit line {{ line.index|add:1 }}" title="Edit text and timing">
            <span class="material-symbols-outlined" aria-hidden="true">edit</span>
          </a>
        {% endif %}
      {% endif %}
    </li>
  {% endfor %}
</ol>

{% if not line_count %}
  {% include "authoring/partials/empty_state.html" with icon="subtitles_off" text="This lesson has no lines. Add subtitle files under Re-import." %}
{% elif not rows %}
  {% include "authoring/partials/empty_state.html" with icon="check" text="Nothing left to check here." action_url="?problem=" action_label="Show all lines" %}
{% elif page_extents|length > 1 %}
  <nav class="row" aria-label="Pages" hx-swap="outerHTML show:#workspace:top">
    <span class="section-label">Go to</span>
    {% for number, first_line, last_line in page_extents %}
      <a class="control chip page-link" href="?problem={{ active_problem|urlencode }}&amp;page={{ number }}" title="Lines {{ first_line.index|add:1 }} to {{ last_line.index|add:1 }}" data-start-ms="{{ first_line.start_ms }}" data-end-ms="{{ last_line.end_ms }}"{% if number == page_number %} aria-current="page"{% endif %}>{{ first_line.start_ms|format_time }}</a>
    {% endfor %}
  </nav>
{% endif %}
{% endlocalize %}
