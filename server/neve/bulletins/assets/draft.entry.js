import { socket, subscribeToTopic } from '../../console/assets/live';
import { Autosave } from './autosave';
import { deleteBackup, readBackup } from './backup';
import { readValues, writeValues } from './formValues';
import { listChangedNames, mergeValues } from './merge';
import { initPhrases, renderPhrases } from './phrases';
import { initProblems, renderProblems } from './problems';
import { initRatings } from './ratings';
import { initScales, renderScales } from './scales';
import './draft.css';
import './problems.css';
import './ratings.css';

const form = document.getElementById('draft-form');
const autosave = new Autosave(form, { onState: renderSaveState, onPage: renderRegions });

function addClickListener(id, listener) {
  document.getElementById(id).addEventListener('click', listener);
}

function renderControls() {
  renderProblems();
  renderScales(form);
  renderPhrases();
}

/** Names the field's card, and quotes the other editor's value of a text or a rating. */
function describeConflict([name, value], format) {
  const card = form.querySelector(`[name="${name}"]`)?.closest('.card');
  const title =
    card?.querySelector('h2').textContent ?? document.getElementById('problems').dataset.title;
  const isQuotable = /_(fr|en)$/.test(name) || (name.endsWith('-rating') && Number(value) > 0);
  return isQuotable && value
    ? format.replace('{title}', title).replace('{value}', () => value)
    : title;
}

function renderSaveState(state, conflicts) {
  for (const element of document.querySelectorAll('[data-save-states]')) {
    element.hidden = !element.dataset.saveStates.split(' ').includes(state);
  }
  const list = document.getElementById('conflicts');
  const descriptions = new Set(
    conflicts.map((conflict) => describeConflict(conflict, list.dataset.format)),
  );
  const items = [...descriptions].map((textContent) =>
    Object.assign(document.createElement('li'), { textContent }),
  );
  list.replaceChildren(...items);
  renderControls();
}

/** Copies what the server derives from the draft out of `page`. No region holds a form field. */
function renderRegions(page) {
  for (const region of document.querySelectorAll('[data-draft-region], .field-messages')) {
    const update = page.getElementById(region.id);
    if (update && update.innerHTML !== region.innerHTML) {
      region.replaceChildren(...update.childNodes);
    }
  }
  for (const input of form.querySelectorAll('[id][name]')) {
    input.ariaInvalid = page.getElementById(input.id)?.ariaInvalid ?? null;
  }
  document.querySelector('h1').textContent = page.querySelector('h1').textContent;
  renderControls();
}

function focusField(element) {
  const input = element?.querySelector('input:not([tabindex="-1"])') ?? element;
  input?.focus({ preventScroll: true });
  element?.scrollIntoView({ block: 'center' });
}

function focusFirstError() {
  const link = document.querySelector('#draft-errors a');
  if (link) focusField(document.querySelector(link.hash));
}

function offerBackup() {
  const backup = readBackup(form);
  const getRestoredValues = () => mergeValues(backup.base, backup.edited, readValues(form)).values;
  if (!backup || listChangedNames(readValues(form), getRestoredValues()).length === 0) return;

  const notice = document.getElementById('backup-notice');
  notice.hidden = false;
  addClickListener('restore-backup', () => {
    notice.hidden = true;
    writeValues(form, getRestoredValues());
    form.dispatchEvent(new Event('input'));
  });
  addClickListener('delete-backup', () => {
    notice.hidden = true;
    deleteBackup(form);
  });
}

initRatings();
initProblems();
initScales(form);
initPhrases();
renderControls();
offerBackup();
focusFirstError();

form.addEventListener('input', () => {
  renderControls();
  autosave.handleEdit();
});
document.addEventListener('click', async ({ target }) => {
  const url = target.closest('[data-save-and-open]')?.dataset.saveAndOpen;
  if (url && (await autosave.flush())) location.assign(url);
});
addClickListener('draft-errors', (event) => {
  if (!event.target.hash) return;
  event.preventDefault();
  focusField(document.querySelector(event.target.hash));
});
addClickListener('show-invalid-field', () => focusField(form.querySelector('[aria-invalid]')));
addClickListener('retry-save', () => autosave.save());
addClickListener('keep-local-values', () => autosave.resolveConflict({ prefersLocal: true }));
addClickListener('keep-remote-values', () => autosave.resolveConflict({ prefersLocal: false }));

subscribeToTopic('bulletin-drafts', (_name, { draft_id: draftId, client_id: clientId }) => {
  const isThisDraft = draftId === Number(form.dataset.draftId);
  if (isThisDraft && clientId !== autosave.clientId) autosave.refresh();
});
// Events are lost while the socket or Redis is down.
socket.on('connect', () => autosave.refresh());
document.addEventListener('visibilitychange', () =>
  document.hidden ? autosave.save() : autosave.refresh(),
);
