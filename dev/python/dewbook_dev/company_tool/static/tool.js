const POLL_INTERVAL_MS = 1500;

let hasUnsavedInput = false;

/** Posts without leaving the page, so that a refused form keeps what was typed. */
async function submitForm(form, submitter) {
  const body = new URLSearchParams(new FormData(form, submitter));
  submitter?.setAttribute('disabled', '');
  try {
    const response = await fetch(form.action, { method: 'POST', body });
    if (response.ok) return location.assign(response.url);
    showFormError(form, await response.json());
  } catch {
    showFormError(form, { message: 'The server did not answer. Try again.' });
  }
  submitter?.removeAttribute('disabled');
}

/** Returns the text input for an error's `field`, such as `address.postalCode`. */
function findInput(form, field) {
  const name = field.split('.').at(-1);
  const snakeCaseName = name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  return [...form.querySelectorAll('label > input')].find((input) => input.name === snakeCaseName);
}

function showFormError(form, { field, message }) {
  form.querySelector('[role=alert]')?.remove();
  const input = field ? findInput(form, field) : undefined;
  const alert = document.createElement('p');
  alert.role = 'alert';
  alert.textContent = field && !input ? `${field}: ${message}` : message;
  (input?.parentElement ?? form).append(alert);
  input?.focus();
}

async function reloadOnChange({ cursor, cursorUrl }) {
  const response = await fetch(cursorUrl).catch(() => null);
  const hasChanged = response?.ok && (await response.text()) !== cursor;
  if (hasChanged && !hasUnsavedInput) location.reload();
  else setTimeout(reloadOnChange, POLL_INTERVAL_MS, { cursor, cursorUrl });
}

document.addEventListener('input', () => {
  hasUnsavedInput = true;
});
document.addEventListener('submit', (event) => {
  if (event.target.method !== 'post') return;
  event.preventDefault();
  hasUnsavedInput = true;
  void submitForm(event.target, event.submitter);
});

// A notice belongs to one page view, so a reload must not repeat it.
const url = new URL(location.href);
url.searchParams.delete('notice');
history.replaceState(null, '', url);

const consultant = document.getElementById('consultant');
if (consultant) setTimeout(reloadOnChange, POLL_INTERVAL_MS, consultant.dataset);
