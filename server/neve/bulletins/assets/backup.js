// Unsaved edits stay in localStorage, so that they survive a crash or a closed tab.

const getStorageKey = (form) => `bulletin-draft-${form.dataset.draftId}`;

/** Returns { base, edited }, the form values before and after the edits, or null. */
export function readBackup(form) {
  return JSON.parse(localStorage.getItem(getStorageKey(form)));
}

export function writeBackup(form, backup) {
  localStorage.setItem(getStorageKey(form), JSON.stringify(backup));
}

export function deleteBackup(form) {
  localStorage.removeItem(getStorageKey(form));
}
