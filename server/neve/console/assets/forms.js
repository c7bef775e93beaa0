// Behaviour of every form: confirmation, login check, upload limits and the unsaved-changes prompt.

import { confirmAction, showDialog } from './dialogs';
import { ensureSignedIn, refreshSession } from './session';

// A submission that downloads a file or is cancelled never unloads the page.
const RESUBMIT_DELAY_MS = 5000;

let isSubmissionApproved = false;

async function approveSubmission(form, submitter) {
  const question = submitter?.dataset.confirm;
  if (question && !(await confirmAction(question))) return false;
  try {
    if (!form.hasAttribute('data-anonymous')) return await ensureSignedIn();
    await refreshSession();
    return true;
  } catch {
    await showDialog(document.getElementById('offline-dialog'));
    return false;
  }
}

async function interceptSubmission(event) {
  const { target: form, submitter } = event;
  if (event.defaultPrevented || form.getAttribute('method') !== 'post') return;
  event.preventDefault();
  if (form.ariaBusy) return;

  form.ariaBusy = 'true';
  if (!(await approveSubmission(form, submitter))) {
    form.ariaBusy = null;
    return;
  }
  form.removeAttribute('data-unsaved');
  isSubmissionApproved = true;
  form.requestSubmit(submitter);
  isSubmissionApproved = false;
  setTimeout(() => form.removeAttribute('aria-busy'), RESUBMIT_DELAY_MS);
}

function validateFileSizes(input) {
  const { maxBytes, sizeError } = input.dataset;
  const largeFile = [...input.files].find((file) => file.size > Number(maxBytes));
  input.setCustomValidity(largeFile ? sizeError.replace('{name}', () => largeFile.name) : '');
  input.reportValidity();
}

export function initForms() {
  // The page's own listeners have already handled a submission that is repeated after approval.
  window.addEventListener('submit', (event) => isSubmissionApproved && event.stopPropagation(), {
    capture: true,
  });
  window.addEventListener('submit', interceptSubmission);

  document.addEventListener('input', ({ target }) => {
    if (target.form?.hasAttribute('data-warn-unsaved')) target.form.dataset.unsaved = '';
    if (target.matches('[data-max-bytes]')) validateFileSizes(target);
  });
  window.addEventListener('beforeunload', (event) => {
    if (document.querySelector('form[data-unsaved]')) event.preventDefault();
  });
  document.querySelector('[aria-invalid="true"]')?.focus();
}
