// Uploads the chosen images one at a time. templates/photos/controls.html renders the elements.

import { sendRequest } from '../../console/assets/session';

const insertFileName = (template, file) => template.replace('{name}', () => file.name);

/** Resolves to an error message, or to null once `handleUpload` has processed the photo. */
async function uploadFile(file, { url, maxFileBytes, sizeError, networkError }, handleUpload) {
  if (file.size > Number(maxFileBytes)) return insertFileName(sizeError, file);
  const body = new FormData();
  body.append('file', file);
  try {
    const response = await sendRequest(url, { method: 'POST', body });
    const { id, message } = await response.json();
    if (!response.ok) return message;
    await handleUpload(id);
    return null;
  } catch {
    return insertFileName(networkError, file);
  }
}

function createErrorElement(textContent) {
  return Object.assign(document.createElement('p'), { className: 'field-error', textContent });
}

// Submitting the page's form would abandon the uploads in progress.
function setButtonsDisabled(isDisabled) {
  for (const button of document.querySelectorAll('#photo-upload-button, .page-header button')) {
    button.disabled = isDisabled;
  }
}

/** Calls the asynchronous `handleUpload` with the id of each stored photo. */
export function initUploader(handleUpload) {
  const input = document.getElementById('photo-upload-input');
  const [progress, status, errorList] = document.getElementById('photo-upload-status').children;
  const idleStatus = status.textContent;

  async function uploadFiles() {
    const files = [...input.files];
    input.value = '';
    errorList.replaceChildren();
    setButtonsDisabled(true);
    for (const [index, file] of files.entries()) {
      Object.assign(progress, { hidden: false, value: index, max: files.length });
      status.textContent = insertFileName(input.dataset.progressMessage, file);
      const errorMessage = await uploadFile(file, input.dataset, handleUpload);
      if (errorMessage) errorList.append(createErrorElement(errorMessage));
    }
    setButtonsDisabled(false);
    progress.hidden = true;
    status.textContent = idleStatus;
  }

  document.getElementById('photo-upload-button').addEventListener('click', () => input.click());
  input.addEventListener('change', uploadFiles);
}
