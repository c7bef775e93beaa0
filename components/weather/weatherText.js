import { getPeriodKind } from '../../domain/forecast';
import { capitalizeText } from '../../domain/relativeTime';

/** Returns, for example, "Tonight" or "Saturday night". */
export function getPeriodName(t, formatCalendarDate, period, today) {
  const weekday = formatCalendarDate(period.date, 'weekdayLong');
  return capitalizeText(t(`weather.period.${getPeriodKind(period, today)}`, { weekday }));
}

export function getTemperatureLabel(t, period) {
  return t(period.is_night ? 'weather.low' : 'weather.high');
}

/** Returns, for example, "NW 55 km/h", or '' if the alpine `forecast` states no wind. */
export function describeRidgeWind(t, formatSpeed, forecast) {
  const { ridge_wind_direction: direction, ridge_wind_kmh: speed } = forecast;
  return [direction && t(`terms.aspect.${direction}`), speed !== null && formatSpeed(speed)]
    .filter(Boolean)
    .join('\u00A0');
}

/** Returns the precipitation figures that `period` states, as a list of { label, value }. */
export function getPrecipitationStats(t, { formatDepth, formatRainfall }, period) {
  const { pop_pct: probability, snow_cm: snow, rain_mm: rain } = period;
  return [
    probability !== null && {
      label: t('weather.precipitation'),
      value: t('weather.percent', { value: probability }),
    },
    snow !== null && { label: t('weather.snow'), value: formatDepth(snow) },
    rain !== null && { label: t('weather.rain'), value: formatRainfall(rain) },
  ].filter(Boolean);
}
