<div class="panel stack">
  {% with form=forms.update_line %}
    <form id="line-form" class="stack" method="post" action="{{ request.get_full_path }}"{% if form.is_bound %} data-rejected{% endif %}>
      {% include "authoring/transcript/operation.html" with operation="update_line" %}
      <div>
        {% include "unfold/helpers/field.html" with field=form.thai %}
        {% include "unfold/helpers/field.html" with field=form.english %}
        <div class="field-grid">
          {% include "authoring/transcript/time_field.html" with field=form.start_ms %}
          {% include "authoring/transcript/time_field.html" with field=form.end_ms %}
        </div>
        <p class="hint">Words that you corrected stay corrected. A neighbouring line is shortened to make room.</p>
      </div>
    </form>
  {% endwith %}

  <div class="row row-spread">
    <button class="control control-primary" form="line-form" title="Ctrl+Enter">Save line</button>
    <div class="row">
      {% if next_line %}
        <form class="row" method="post" action="{{ request.get_full_path }}">
          {% include "authoring/transcript/operation.html" with operation="merge_lines" form=forms.merge_lines %}
          <button class="control" name="next_line_id" value="{{ next_line.id }}">
            <span class="material-symbols-outlined" aria-hidden="true">merge</span>Merge with next line
          </button>
        </form>
      {% endif %}
      <form class="row" method="post" action="{{ request.get_full_path }}" hx-confirm="Delete line {{ line.index|add:1 }}?">
        {% include "authoring/transcript/operation.html" with operation="delete_line" form=forms.delete_line %}
        <button class="control control-danger">
          <span class="material-symbols-outlined" aria-hidden="true">delete</span>Delete line
        </button>
      </form>
    </div>
  </div>
</div>
