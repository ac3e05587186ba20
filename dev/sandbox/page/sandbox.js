const STOPPED_MESSAGE = 'The sandbox has stopped. Run npm run dev again.';

const accountSelect = document.querySelector('#account');
const switchesForm = document.querySelector('#switches');

function replaceOptions(select, options) {
  const selectedValue = select.value;
  select.replaceChildren(
    ...options.map(({ label, value }) => new Option(label, value, false, value === selectedValue)),
  );
}

async function loadState() {
  const { accounts, symbols, switches } = await (await fetch('/state')).json();
  replaceOptions(accountSelect, accounts);
  replaceOptions(document.querySelector('#symbol'), symbols);
  for (const [name, isOn] of Object.entries(switches)) switchesForm.elements[name].checked = isOn;
}

async function submitForm(form, path, body) {
  const output = form.querySelector('output');
  output.textContent = 'Sending…';
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).catch(() => undefined);
  output.textContent = response ? (await response.json()).message : STOPPED_MESSAGE;
  output.classList.toggle('failed', !response?.ok);
  if (response) await loadState();
}

for (const form of document.querySelectorAll('.account-action')) {
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const fields = Object.fromEntries(new FormData(form));
    submitForm(form, '/account-actions', {
      ...fields,
      action: event.submitter.value,
      userId: accountSelect.value,
    });
  });
}

switchesForm.addEventListener('change', () => {
  const inputs = [...switchesForm.querySelectorAll('input')];
  submitForm(
    switchesForm,
    '/switches',
    Object.fromEntries(inputs.map(({ name, checked }) => [name, checked])),
  );
});

// An account may have been created in the app's tab.
window.addEventListener('focus', loadState);
loadState();
