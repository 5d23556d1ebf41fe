<details class="panel-section" name="reading"{% if open_section == "add_lemma" %} open{% endif %}>
  <summary>{% if forms.choose_meaning.lemmas %}Add another pronunciation{% else %}Add to the dictionary{% endif %}</summary>
  <form class="stack" method="post" action="{{ request.get_full_path }}"{% if form.is_bound %} data-rejected{% endif %}>
    {% include "authoring/transcript/operation.html" with operation="add_lemma" %}
    {% include "authoring/transcript/suggestion_note.html" %}
    <div>
      {% include "unfold/helpers/field.html" with field=form.romanisation %}
      <div class="field-grid">
        {% include "unfold/helpers/field.html" with field=form.meaning %}
        {% include "unfold/helpers/field.html" with field=form.pos %}
      </div>
      <button class="control control-primary">Confirm tones and add</button>
    </div>
  </form>
</details>
