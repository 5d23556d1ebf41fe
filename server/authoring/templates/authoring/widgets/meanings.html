<div class="meanings-widget stack">
  <ol class="stack">
    {% for row in rows %}
      <li class="meaning-row">
        <input type="hidden" name="{{ name }}_stored_text" value="{{ row.stored_text }}">
        <input type="text" name="{{ name }}_text" value="{{ row.text }}" class="{{ input_classes }}" aria-label="Meaning" placeholder="Meaning in English">
        <span class="select-field">
          <select name="{{ name }}_pos" class="{{ input_classes }}" aria-label="Part of speech">
            {% for value, label in pos_choices %}
              <option value="{{ value }}"{% if value == row.pos %} selected{% endif %}>{{ label }}</option>
            {% endfor %}
          </select>
          <span class="material-symbols-outlined" aria-hidden="true">expand_more</span>
        </span>
        <button type="button" class="control" data-move-up aria-label="Move up" title="Move up">
          <span class="material-symbols-outlined" aria-hidden="true">arrow_upward</span>
        </button>
      </li>
    {% endfor %}
  </ol>
  <div><button type="button" class="control" data-add-meaning>Add a row</button></div>
</div>
