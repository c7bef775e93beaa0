import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBinoculars } from '@fortawesome/free-solid-svg-icons/faBinoculars';
import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { faVideo } from '@fortawesome/free-solid-svg-icons/faVideo';

/** By feature type. The map page draws the same icons in its pins. */
export const PIN_ICONS = {
  report: faBinoculars,
  webcam: faVideo,
  station: faTemperatureHalf,
  closure: faBan,
};
