import { fetchHtml } from './fetchHtml';
import { initUploader } from './uploader';
import './photos.css';

async function showNewestPhotos() {
  history.replaceState(null, '', location.pathname);
  document.querySelector('[name="query"]').value = '';
  const body = await fetchHtml(location.pathname);
  document.getElementById('photo-library').replaceWith(body.querySelector('#photo-library'));
}

initUploader(showNewestPhotos);
