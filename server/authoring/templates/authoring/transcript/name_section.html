<details class="panel-section" name="reading"{% if open_section == "mark_name" %} open{% endif %}>
  <summary>{% if token.is_name %}Marked as a name{% else %}Mark as a name{% endif %}</summary>
  <form class="stack" method="post" action="{{ request.get_full_path }}"{% if form.is_bound %} data-rejected{% endif %}>
    {% include "authoring/transcript/operation.html" with operation="mark_name" %}
    {% include "authoring/transcript/suggestion_note.html" %}
    <div>
      {% include "unfold/helpers/field.html" with field=form.romanisation %}
      {% include "authoring/transcript/scope_buttons.html" %}
    </div>
  </form>
</details>
