import { addCalendarDays } from '../../domain/time';

/** A day runs from 06:00 to 18:00 in the range, and a night from 18:00 to 06:00. */
export function buildPeriod({ date = '2027-01-13', is_night: isNight = false, ...overrides } = {}) {
  return {
    date,
    is_night: isNight,
    starts_at: isNight ? `${date}T23:00:00Z` : `${date}T11:00:00Z`,
    ends_at: isNight ? `${addCalendarDays(date, 1)}T11:00:00Z` : `${date}T23:00:00Z`,
    name_en: 'Today',
    name_fr: 'Aujourd’hui',
    summary_en: 'Flurries',
    summary_fr: 'Averses de neige',
    text_en: 'Flurries ending near noon, then clearing.',
    text_fr: 'Averses de neige cessant vers midi, puis dégagement.',
    sky: 'snow',
    temp_c: -11,
    pop_pct: null,
    snow_cm: null,
    rain_mm: null,
    ...overrides,
  };
}

export function buildWarning(overrides) {
  return {
    type: 'warning',
    title_en: 'Winter storm warning',
    title_fr: 'Avertissement de tempête hivernale',
    issued_at: '2027-01-13T09:30:00Z',
    expires_at: '2027-01-14T01:00:00Z',
    url_en: 'https://weather.example/en/warnings',
    url_fr: 'https://weather.example/fr/alertes',
    ...overrides,
  };
}

/** Issued on Wednesday 13 January 2027 at 05:00 in the range. */
export function buildPublicForecast(overrides) {
  return {
    issued_at: '2027-01-13T10:00:00Z',
    location_en: 'Monts Boréaux',
    location_fr: 'Monts Boréaux',
    attribution_en: 'Source: the national weather service',
    attribution_fr: 'Source : le service météorologique national',
    sunrise_at: '2027-01-13T12:09:00Z',
    sunset_at: '2027-01-13T20:48:00Z',
    warnings: [],
    periods: [
      buildPeriod({ pop_pct: 60 }),
      buildPeriod({
        is_night: true,
        name_en: 'Tonight',
        name_fr: 'Ce soir et cette nuit',
        text_en: 'Clear.',
        text_fr: 'Dégagé.',
        sky: 'clear',
        temp_c: -21,
      }),
      buildPeriod({
        date: '2027-01-14',
        name_en: 'Thursday',
        name_fr: 'Jeudi',
        text_en: 'Snow.',
        text_fr: 'Neige.',
        temp_c: -8,
        snow_cm: 10,
      }),
    ],
    ...overrides,
  };
}

export function buildAlpineForecast(overrides) {
  return {
    id: '1',
    issued_at: '2027-01-12T23:00:00Z',
    valid_until: '2027-01-13T23:00:00Z',
    summary_en: 'Flurries easing',
    summary_fr: 'Averses de neige en diminution',
    text_en: 'Blowing snow on the ridges until noon.',
    text_fr: 'Poudrerie sur les crêtes jusqu’à midi.',
    freezing_level_m: 1000,
    ridge_wind_direction: 'NW',
    ridge_wind_kmh: 40,
    ...overrides,
  };
}

export function buildSnowReport(overrides) {
  return {
    date: '2027-01-13',
    new24_cm: 18,
    new72_cm: 30,
    base_cm: 164,
    surface_en: 'Powder in the trees.',
    surface_fr: 'Poudreuse en forêt.',
    notes_en: 'Creeks are still open.',
    notes_fr: 'Les ruisseaux sont encore ouverts.',
    ...overrides,
  };
}
