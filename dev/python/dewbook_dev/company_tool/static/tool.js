const POLL_INTERVAL_MS = 1500;

let hasUnsavedInput = false;

/** Posts without leaving the page, so that a refused form keeps what was typed. */
async function submitForm(form, submitter) {
  const body = new URLSearchParams(new FormData(form, submitter));
  submitter?.setAttribute('disabled', '');
  try {
    const response = await fetch(form.action, { method: 'POST', body });
    if (response.ok) return location.assign(response.url);
    showFormError(form, await response.text());
  } catch {
    showFormError(form, 'The server is not reachable.');
  }
  submitter?.removeAttribute('disabled');
}

function showFormError(form, message) {
  const alert = form.querySelector('[role=alert]') ?? form.appendChild(document.createElement('p'));
  alert.role = 'alert';
  alert.textContent = message;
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
