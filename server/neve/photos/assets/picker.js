// The dialog in which an editor chooses a photo of the library.

import { showDialog } from '../../console/assets/dialogs';
import { fetchHtml } from './fetchHtml';
import './photos.css';

/** Returns `choosePhoto`, which resolves to a photo's id, or to "" if the editor cancels. */
export function createPhotoPicker() {
  const dialog = document.getElementById('photo-picker');
  const form = dialog.querySelector('form');
  const choices = dialog.querySelector('[data-choices]');
  const errorNotice = dialog.querySelector('[role="alert"]');
  let abortController;

  async function loadChoices(queryString) {
    abortController?.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    errorNotice.hidden = true;
    try {
      const body = await fetchHtml(form.action + queryString, { signal });
      choices.replaceChildren(...body.children);
    } catch {
      errorNotice.hidden = signal.aborted;
    }
  }

  const searchPhotos = () => loadChoices(`?${new URLSearchParams(new FormData(form))}`);

  form.addEventListener('input', searchPhotos);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    searchPhotos();
  });
  choices.addEventListener('click', (event) => {
    event.preventDefault();
    const pageLink = event.target.closest('a');
    if (pageLink) loadChoices(pageLink.search);
    const photoButton = event.target.closest('button');
    if (photoButton) dialog.close(photoButton.value);
  });

  return function choosePhoto() {
    searchPhotos();
    return showDialog(dialog);
  };
}
