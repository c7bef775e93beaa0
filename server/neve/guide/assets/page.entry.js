import { showDialog } from '../../console/assets/dialogs';
import { createPhotoPicker } from '../../photos/assets/picker';
import { initUploader } from '../../photos/assets/uploader';
import { insertImage } from './images';
import { initPreview } from './preview';
import './markdown.css';

const textareas = [...document.querySelectorAll('.markdown-source')];
const choosePhoto = createPhotoPicker();

textareas.forEach(initPreview);
initUploader((photoId) => insertImage(textareas, photoId));

document.getElementById('photo-choice-button').addEventListener('click', async () => {
  const photoId = await choosePhoto();
  if (!photoId) return;
  await insertImage(textareas, photoId).catch(() =>
    showDialog(document.getElementById('offline-dialog')),
  );
});
