// Adds, orders and removes a route's photos. The form submits them in document order.

import { showDialog } from '../../console/assets/dialogs';
import { fetchHtml } from '../../photos/assets/fetchHtml';
import { createPhotoPicker } from '../../photos/assets/picker';
import { initUploader } from '../../photos/assets/uploader';

// Moving the sibling instead of the item keeps the focus on the pressed button.
const ACTIONS = {
  moveUp: (item) => item.previousElementSibling && item.after(item.previousElementSibling),
  moveDown: (item) => item.nextElementSibling && item.before(item.nextElementSibling),
  remove: (item) => item.remove(),
};

export function initPhotoList() {
  const list = document.getElementById('route-photos');
  const form = list.closest('form');
  const choosePhoto = createPhotoPicker();
  const markUnsaved = () => form.toggleAttribute('data-unsaved', true);

  async function addPhoto(photoId) {
    const body = await fetchHtml(`${list.dataset.fieldsUrl}?photo_id=${photoId}`);
    if (new FormData(form).getAll('photo_ids').includes(photoId)) return;
    list.append(body.firstElementChild);
    markUnsaved();
  }

  async function addLibraryPhoto() {
    const photoId = await choosePhoto();
    if (!photoId) return;
    await addPhoto(photoId).catch(() => showDialog(document.getElementById('offline-dialog')));
  }

  initUploader(addPhoto);
  document.getElementById('photo-choice-button').addEventListener('click', addLibraryPhoto);
  list.addEventListener('click', ({ target }) => {
    const button = target.closest('[data-action]');
    if (!button) return;
    ACTIONS[button.dataset.action](button.closest('li'));
    markUnsaved();
  });
}
