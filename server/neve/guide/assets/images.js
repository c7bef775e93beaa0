import { sendRequest } from '../../console/assets/session';

/** Inserts `paragraph` after the cursor's line, or at the end if the cursor was never set. */
function insertParagraph(textarea, paragraph) {
  const { value, selectionEnd } = textarea;
  const lineEnd = `${value}\n`.indexOf('\n', selectionEnd || value.length);
  const head = `${value.slice(0, lineEnd).trimEnd()}\n\n${paragraph}`.trimStart();
  textarea.value = `${head}\n\n${value.slice(lineEnd).replace(/^\n+/, '')}`;
  textarea.setSelectionRange(head.length, head.length);
  textarea.dispatchEvent(new Event('input', { bubbles: true }));
}

export async function insertImage(textareas, photoId) {
  const url = textareas[0].form.dataset.imageUrl + photoId;
  const response = await sendRequest(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  const markdownByLanguage = await response.json();

  // An empty body falls back to the other language; an image alone would replace that text.
  const filledTextareas = textareas.filter((textarea) => textarea.value.trim());
  for (const textarea of filledTextareas.length > 0 ? filledTextareas : textareas) {
    insertParagraph(textarea, markdownByLanguage[textarea.lang]);
  }
}
