{% load admin_urls authoring %}
<details class="panel-section" name="reading"{% if open_section == "choose_meaning" %} open{% endif %}>
  <summary>Choose the meaning</summary>
  <form class="stack" method="post" action="{{ request.get_full_path }}">
    {% include "authoring/transcript/operation.html" with operation="choose_meaning" %}
    {% for lemma in form.lemmas %}
      <div role="group" aria-label="{{ lemma.romanisation }}">
        <div class="reading row row-spread">
          <span>
            <span class="romanisation">{{ lemma.romanisation|colour_tones }}</span>
            <span class="hint">{{ lemma.tones|join:", " }}</span>
          </span>
          {% if perms.dictionary.change_lemma %}
            <a class="text-link hint" href="{% url 'admin:dictionary_lemma_change' lemma.id|admin_urlquote %}" target="_blank">Edit in the dictionary</a>
          {% endif %}
        </div>
        {% for sense in lemma|get_own_senses %}
          <label class="meaning-option">
            <input type="radio" name="choice" value="{{ lemma.id }}|{{ sense.meaning }}" required{% if lemma.id == token.lemma_id and forloop.counter0 == token.meaning_index %} checked{% endif %}>
            <span>{{ sense.meaning }} <span class="hint">{{ sense.pos }}</span></span>
          </label>
        {% endfor %}
      </div>
    {% endfor %}
    {% include "authoring/transcript/scope_buttons.html" %}
  </form>
</details>
