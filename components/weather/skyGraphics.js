import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudBolt } from '@fortawesome/free-solid-svg-icons/faCloudBolt';
import { faCloudMoon } from '@fortawesome/free-solid-svg-icons/faCloudMoon';
import { faCloudRain } from '@fortawesome/free-solid-svg-icons/faCloudRain';
import { faCloudShowersHeavy } from '@fortawesome/free-solid-svg-icons/faCloudShowersHeavy';
import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSmog } from '@fortawesome/free-solid-svg-icons/faSmog';
import { faSnowflake } from '@fortawesome/free-solid-svg-icons/faSnowflake';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { faWind } from '@fortawesome/free-solid-svg-icons/faWind';

import {
  ILLUSTRATIONS,
  NIGHT_SKY_ILLUSTRATIONS,
  SKY_ILLUSTRATIONS,
} from '../../assets/illustrations';

const SKY_ICONS = {
  clear: faSun,
  partly_cloudy: faCloudSun,
  cloudy: faCloud,
  snow: faSnowflake,
  rain: faCloudShowersHeavy,
  mixed: faCloudRain,
  fog: faSmog,
  wind: faWind,
  storm: faCloudBolt,
};
const NIGHT_SKY_ICONS = { ...SKY_ICONS, clear: faMoon, partly_cloudy: faCloudMoon };

export function getSkyIcon({ sky, is_night: isNight }) {
  if (sky === null) return faTemperatureHalf;
  return (isNight ? NIGHT_SKY_ICONS : SKY_ICONS)[sky];
}

export function getSkyIllustration({ sky, is_night: isNight }) {
  if (sky === null) return ILLUSTRATIONS.alpine;
  return (isNight ? NIGHT_SKY_ILLUSTRATIONS : SKY_ILLUSTRATIONS)[sky];
}
