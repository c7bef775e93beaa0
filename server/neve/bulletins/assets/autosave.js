// Keeps the draft form and the server's draft equal. A response never replaces an unsaved edit.

import pLimit from 'p-limit';

import { sendRequest } from '../../console/assets/session';
import { deleteBackup, writeBackup } from './backup';
import { readValues, writeValues } from './formValues';
import { listChangedNames, mergeValues } from './merge';

const SAVE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 3000;
const REQUEST_TIMEOUT_MS = 15_000;
const STATES_BY_STATUS = { 401: 'signedOut', 404: 'deleted' };

async function parsePage(response) {
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  return { page, remoteForm: page.getElementById('draft-form') };
}

export class Autosave {
  clientId = crypto.getRandomValues(new Uint32Array(4)).join('-');
  #enqueue = pLimit(1);
  #sequence = 0;
  #timer = null;
  #state = 'saved';
  /** The server's { version, values } that the form derives from. */
  #base;
  /** The server's { version, values } that conflicts with the form, until the editor chooses. */
  #conflict = null;

  /**
   * `onState(state, conflicts)` receives the save state, with the [name, server's value] of each
   * conflicting field. `onPage(page)` receives each page that the server renders.
   */
  constructor(form, { onState, onPage }) {
    this.form = form;
    this.onState = onState;
    this.onPage = onPage;
    this.#base = { version: form.dataset.version, values: readValues(form) };
  }

  /** Call after each edit. Continuous typing does not postpone the save. */
  handleEdit() {
    if (this.#state === 'saved') this.#setState('saving');
    this.#updateBackup();
    this.#scheduleSave(SAVE_DELAY_MS);
  }

  /** Sends the edits made so far, and resolves to the save state. */
  save() {
    clearTimeout(this.#timer);
    this.#timer = null;
    return this.#enqueue(async () => {
      if (this.#conflict) return this.#state;
      const outcome = await this.#sendEdits().catch((error) => {
        console.warn('The draft was not saved.', error);
        return 'unreachable';
      });
      const state = outcome === 'saved' && this.#hasEdits() ? 'saving' : outcome;
      if (state === 'saving') this.#scheduleSave(SAVE_DELAY_MS);
      if (state === 'unreachable') this.#scheduleSave(RETRY_DELAY_MS);
      if (state !== 'conflict') this.#setState(state);
      this.#updateBackup();
      return state;
    });
  }

  /** Saves without delay, and resolves to whether the server has every edit. */
  async flush() {
    const state = await this.save();
    return state === 'saving' ? this.flush() : state === 'saved';
  }

  /** Shows what another editor saved, or the bulletin that they published. */
  refresh() {
    return this.#enqueue(async () => {
      // The next save reports the change, and merges it with the edits.
      if (this.#hasEdits()) return;
      const state = await this.#mergeRemoteDraft();
      if (state === 'published' && !this.#hasEdits()) location.reload();
      if (state === 'deleted') this.#setState(state);
    }).catch((error) => console.warn('The draft was not refreshed.', error));
  }

  /** Ends a conflict. Fields that only one of the editors changed keep that change. */
  resolveConflict({ prefersLocal }) {
    const versions = [readValues(this.form), this.#conflict.values];
    const { values } = mergeValues(
      this.#base.values,
      ...(prefersLocal ? versions : versions.reverse()),
    );
    writeValues(this.form, values);
    this.#base = this.#conflict;
    this.#conflict = null;
    this.#setState('saving');
    return this.save();
  }

  #hasEdits() {
    return listChangedNames(this.#base.values, readValues(this.form)).length > 0;
  }

  #setState(state, conflicts = []) {
    this.#state = state;
    this.onState(state, conflicts);
  }

  #scheduleSave(delayMs) {
    this.#timer ??= setTimeout(() => this.save(), delayMs);
  }

  #updateBackup() {
    const hasEdits = this.#hasEdits();
    if (hasEdits) {
      writeBackup(this.form, { base: this.#base.values, edited: readValues(this.form) });
    } else if (this.form.hasAttribute('data-unsaved')) {
      deleteBackup(this.form);
    }
    // The console asks before leaving a page whose form has this attribute.
    this.form.toggleAttribute('data-unsaved', hasEdits);
  }

  async #sendEdits() {
    if (!this.#hasEdits()) return 'saved';
    const values = readValues(this.form);
    const body = new URLSearchParams(new FormData(this.form));
    body.set('base_version', this.#base.version);
    body.set('client_id', this.clientId);
    body.set('client_sequence', ++this.#sequence);
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await sendRequest(location.href, { method: 'POST', body, signal });
    const { page, remoteForm } = await parsePage(response);
    if (!remoteForm) return STATES_BY_STATUS[response.status] ?? 'unreachable';
    if (response.status === 409) return this.#mergeRemoteDraft();
    if (response.ok) this.#base = { version: remoteForm.dataset.version, values };
    this.onPage(page);
    return response.ok ? 'saved' : 'invalid';
  }

  async #mergeRemoteDraft() {
    const response = await fetch(location.href, {
      headers: { 'X-Requested-With': 'fetch' },
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.type === 'opaqueredirect') return 'published';
    const { page, remoteForm } = await parsePage(response);
    if (!remoteForm) return STATES_BY_STATUS[response.status] ?? 'unreachable';

    const remote = { version: remoteForm.dataset.version, values: readValues(remoteForm) };
    const merge = mergeValues(this.#base.values, readValues(this.form), remote.values);
    if (merge.conflictingNames.length > 0) {
      this.#conflict = remote;
      const conflicts = merge.conflictingNames.map((name) => [name, remote.values[name]?.[0]]);
      this.#setState('conflict', conflicts);
      return 'conflict';
    }
    writeValues(this.form, merge.values);
    this.#base = remote;
    this.onPage(page);
    return 'saved';
  }
}
