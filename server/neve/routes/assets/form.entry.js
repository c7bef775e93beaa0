import { initCellRestoration } from './cells';
import { initPhotoList } from './photoList';
import './form.css';

initCellRestoration();
initPhotoList();
