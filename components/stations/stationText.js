import { getAspect } from '../../domain/cells';
import { findGaps } from '../../domain/history';

/** Returns the bearing that the wind comes from, or null. A vane in calm air keeps an old bearing. */
export function getWindBearing(reading) {
  return reading.wind_kmh === 0 ? null : reading.wind_dir_deg;
}

function describeWindDirection(t, reading) {
  const bearing = getWindBearing(reading);
  return bearing === null ? '' : t(`stations.windFrom.${getAspect(bearing)}`);
}

/** Returns, for example, "55 km/h from NW", or '' if `reading` has neither value. */
export function describeWind(t, formatSpeed, reading) {
  const speed = reading.wind_kmh === null ? '' : formatSpeed(reading.wind_kmh);
  return `${speed} ${describeWindDirection(t, reading)}`.trim();
}

/** Returns, for example, "55 km/h from NW, gusts 84 km/h". */
export function describeWindAndGusts(t, formatSpeed, reading) {
  const gusts =
    reading.gust_kmh !== null && t('stations.gusts', { speed: formatSpeed(reading.gust_kmh) });
  return [describeWind(t, formatSpeed, reading), gusts].filter(Boolean).join(', ');
}

/** Returns the temperature, wind and snow depth of `reading` as a list of { label, value }. */
export function getReadingStats(t, { formatDepth, formatSpeed, formatTemperature }, reading) {
  const windLabel = `${t('stations.wind')} ${describeWindDirection(t, reading)}`.trim();
  return [
    { label: t('stations.temperature'), value: formatTemperature(reading.temp_c) },
    { label: windLabel, value: formatSpeed(reading.wind_kmh) },
    { label: t('stations.snowDepth'), value: formatDepth(reading.snow_depth_cm) },
  ];
}

/** Returns, for example, "No data 18:00 to 21:00", or '' if `history` has no gap. */
export function describeGaps(t, formatTime, history) {
  const gaps = findGaps(history);
  if (gaps.length === 0) return '';
  const [{ startMs, endMs }] = gaps;
  if (gaps.length === 1 && endMs === history.endMs) {
    return t('stations.noDataSince', { time: formatTime(startMs) });
  }
  return t('stations.gaps', {
    count: gaps.length,
    start: formatTime(startMs),
    end: formatTime(endMs),
  });
}
