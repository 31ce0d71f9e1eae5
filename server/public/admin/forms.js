// Every page works without this script. It only adds feedback and formatting.

const MASKS = {
  phone: (text) => text.replace(/^\s*\(?(\d{2})\)?\s*(9\d{4})[\s-]?(\d{4})\s*$/, '($1) $2-$3'),
  date: (text) => text.replace(/^\s*(\d{2})(\d{2})(\d{4}|\d{2})\s*$/, '$1/$2/$3'),
};

/** Longer than the server's slowest task. After it, a submission that the user stopped can be repeated. */
const BUSY_TIMEOUT_MS = 60_000;

function showBusyState(form, button) {
  const label = button.querySelector('span');
  const idleText = label.textContent;
  form.dataset.isSubmitting = '';
  button.setAttribute('aria-busy', 'true');
  label.textContent = button.dataset.busyLabel ?? idleText;

  function showIdleState() {
    delete form.dataset.isSubmitting;
    button.removeAttribute('aria-busy');
    label.textContent = idleText;
  }
  setTimeout(showIdleState, BUSY_TIMEOUT_MS);
  addEventListener('pageshow', showIdleState, { once: true });
}

function checkFile(input) {
  const [file] = input.files;
  const area = input.closest('.drop-area');
  const error = file?.size > Number(input.dataset.maxBytes) ? input.dataset.sizeError : '';
  input.setCustomValidity(error);
  area.toggleAttribute('data-has-file', Boolean(file));
  area.querySelector('[data-file-name]').textContent = error || (file?.name ?? '');
}

/** A map site copies a position as "-8.0452, -34.9011". */
function pasteCoordinates(event) {
  const [, lat, lng] =
    /^\s*(-?\d+\.\d+),\s*(-?\d+\.\d+)\s*$/.exec(event.clipboardData.getData('text')) ?? [];
  if (!lat) return;
  event.preventDefault();
  const { elements } = event.target.form;
  [elements.lat.value, elements.lng.value] = [lat, lng];
}

for (const form of document.querySelectorAll('form[method=post]')) {
  form.addEventListener('submit', (event) => {
    if ('isSubmitting' in form.dataset || form.querySelector('[type=file]:invalid'))
      event.preventDefault();
    else if (event.submitter) showBusyState(form, event.submitter);
  });
}

// The second click of a double click must not confirm the warning that the first one loaded.
addEventListener('click', (event) => {
  if (event.detail > 1 && event.target.closest('button')) event.preventDefault();
});

for (const input of document.querySelectorAll('[data-mask]')) {
  input.addEventListener('change', () => (input.value = MASKS[input.dataset.mask](input.value)));
}

for (const input of document.querySelectorAll('[type=file]')) {
  input.addEventListener('change', () => checkFile(input));
}

document.querySelector('#lat')?.addEventListener('paste', pasteCoordinates);
document.querySelector('[aria-invalid]')?.focus();

// A reload must not repeat the confirmation of an earlier action.
const url = new URL(location.href);
if (url.searchParams.has('notice') || url.searchParams.has('outdated')) {
  for (const name of ['notice', 'count', 'outdated']) url.searchParams.delete(name);
  history.replaceState(null, '', url);
}
