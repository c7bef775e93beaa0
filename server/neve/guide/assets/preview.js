// The server renders the preview, with the parser that validates the page.

import { sendRequest } from '../../console/assets/session';

const DEBOUNCE_DELAY_MS = 300;

/** Shows each image's alternative text as its caption, as the app does. */
function showHtml(article, html) {
  article.innerHTML = html;
  for (const image of article.querySelectorAll('img')) {
    image.after(Object.assign(document.createElement('small'), { textContent: image.alt }));
  }
  for (const link of article.querySelectorAll('a')) link.target = '_blank';
}

export function initPreview(textarea) {
  const preview = document.getElementById(`preview-${textarea.lang}`);
  const errorElement = preview.querySelector('.field-error');
  let abortController;
  let timerId;

  async function refreshPreview() {
    abortController?.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    const options = { method: 'POST', body: new URLSearchParams({ body: textarea.value }), signal };
    try {
      const response = await sendRequest(textarea.form.dataset.previewUrl, options);
      const { html, message = '' } = await response.json();
      errorElement.textContent = message;
      if (response.ok) showHtml(preview.querySelector('article'), html);
    } catch {
      if (!signal.aborted) errorElement.textContent = preview.dataset.networkError;
    }
  }

  textarea.addEventListener('input', () => {
    clearTimeout(timerId);
    timerId = setTimeout(refreshPreview, DEBOUNCE_DELAY_MS);
  });
  refreshPreview();
}
