// Buttons of the pronunciation and meanings widgets.

function insertCharacter(button) {
  const input = button.closest('.romanisation-widget').querySelector('input');
  input.setRangeText(button.dataset.character, input.selectionStart, input.selectionEnd, 'end');
  input.dispatchEvent(new Event('input', { bubbles: true }));
  input.focus();
}

function moveMeaningUp(button) {
  const row = button.closest('li');
  row.previousElementSibling?.before(row);
  button.focus();
}

function addMeaningRow(button) {
  const list = button.closest('.meanings-widget').querySelector('ol');
  const row = list.lastElementChild.cloneNode(true);
  for (const input of row.querySelectorAll('input')) {
    input.value = '';
  }
  list.append(row);
  row.querySelector('[type=text]').focus();
}

document.addEventListener('click', ({ target }) => {
  const button = target.closest('button');
  if (button?.matches('[data-character]')) {
    insertCharacter(button);
  } else if (button?.matches('[data-move-up]')) {
    moveMeaningUp(button);
  } else if (button?.matches('[data-add-meaning]')) {
    addMeaningRow(button);
  }
});
