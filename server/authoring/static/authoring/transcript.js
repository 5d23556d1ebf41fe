// htmx replaces #transcript after each link or form, so the video beside it keeps playing.

const HTTP_CONFLICT = 409;

const workspace = document.getElementById('workspace');
const conflictError = document.getElementById('conflict-error');
const requestError = document.getElementById('request-error');

let unsavedForm = null;
let editedLineButtonId = null;

workspace.addEventListener('input', ({ target }) => {
  if (target.matches('.panel :is(textarea, [type=text])')) {
    unsavedForm = target.form;
  }
});

workspace.addEventListener('htmx:beforeRequest', (event) => {
  if (unsavedForm && event.target !== unsavedForm && !confirm('Discard what you typed?')) {
    event.preventDefault();
  }
});

window.addEventListener('beforeunload', (event) => {
  if (unsavedForm) {
    event.preventDefault();
  }
});

workspace.addEventListener('htmx:beforeSwap', ({ detail }) => {
  editedLineButtonId = workspace.querySelector('[data-close-panel]')?.id;
  // An expired session redirects to the login page, which has no transcript to swap in.
  const isRedirected = new URL(detail.xhr.responseURL).pathname !== location.pathname;
  detail.shouldSwap &&= !isRedirected;
  conflictError.hidden = detail.xhr.status !== HTTP_CONFLICT;
  requestError.hidden = detail.shouldSwap || detail.xhr.status === HTTP_CONFLICT;
  // htmx inserts before it removes, and a browser closes a second open section of the same name.
  workspace.querySelector('.panel-section[open]')?.removeAttribute('name');
});

workspace.addEventListener('htmx:sendError', () => {
  requestError.hidden = false;
});

workspace.addEventListener('htmx:afterSettle', () => {
  unsavedForm = workspace.querySelector('.panel form[data-rejected]');
  workspace.querySelector('.line:has(.panel)')?.scrollIntoView({ block: 'nearest' });
  // The swap removed the focused button, so the keyboard would restart at the top of the page.
  if (document.activeElement === document.body) {
    document.getElementById(editedLineButtonId)?.focus({ preventScroll: true });
  }
});

document.addEventListener('keydown', (event) => {
  if (event.key === 'Escape') {
    workspace.querySelector('[data-close-panel]')?.click();
  } else if (event.key === 'Enter' && (event.metaKey || event.ctrlKey)) {
    event.target.form?.requestSubmit();
  }
});
