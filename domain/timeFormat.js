import { format } from 'date-fns/format';
import { enCA } from 'date-fns/locale/en-CA';
import { frCA } from 'date-fns/locale/fr-CA';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone } from 'date-fns-tz';

import { DAY_MS, getCalendarDate, getEpochMs, HOUR_MS, MINUTE_MS } from './time';

const CONVENTIONS = {
  en: {
    locale: enCA,
    timePattern: 'HH:mm',
    datePatterns: {
      weekday: 'EEE',
      weekdayLong: 'EEEE',
      weekdayDay: 'EEE d',
      monthDay: 'MMM d',
      short: 'EEE MMM d',
      long: 'MMMM d, yyyy',
    },
    dayUnit: 'd',
    addOrdinalSuffix: (date) => date,
    formatElapsed: (duration) => `${duration} ago`,
  },
  fr: {
    locale: frCA,
    timePattern: "H'\u00A0h\u00A0'mm",
    datePatterns: {
      weekday: 'EEE',
      weekdayLong: 'EEEE',
      weekdayDay: 'EEE d',
      monthDay: 'd MMM',
      short: 'EEE d MMM',
      long: 'd MMMM yyyy',
    },
    dayUnit: 'j',
    addOrdinalSuffix: (date) => date.replace(/\b1\b/, '1er'),
    formatElapsed: (duration) => `il y a ${duration}`,
  },
};

function formatDuration(durationMs, dayUnit) {
  if (durationMs < HOUR_MS) return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))}\u00A0min`;
  if (durationMs < 2 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)}\u00A0h`;
  return `${Math.floor(durationMs / DAY_MS)}\u00A0${dayUnit}`;
}

// The pattern 'zzz' uses formatToParts, which in Hermes on iOS shortens "GMT-7" to "GMT".
function getTimeZoneName(instant, timeZone, locale) {
  const dateFormat = new Intl.DateTimeFormat(locale.code, { timeZone, timeZoneName: 'short' });
  return dateFormat.format(getEpochMs(instant)).split(/\s/).at(-1);
}

/** `dateStyle` is a key of `datePatterns`. */
export function createTimeFormatters(language, timeZone) {
  const { locale, timePattern, datePatterns, dayUnit, addOrdinalSuffix, formatElapsed } =
    CONVENTIONS[language];
  const formatInstant = (instant, pattern) =>
    formatInTimeZone(instant, timeZone, pattern, { locale });
  const formatCalendarDate = (calendarDate, dateStyle = 'short') =>
    addOrdinalSuffix(format(parseISO(calendarDate), datePatterns[dateStyle], { locale }));

  return {
    formatTime: (instant) => formatInstant(instant, timePattern),
    formatWeekdayTime: (instant) => formatInstant(instant, `EEE ${timePattern}`),
    formatTimeZone: (instant) => getTimeZoneName(instant, timeZone, locale),
    formatDate: (instant, dateStyle) =>
      formatCalendarDate(getCalendarDate(instant, timeZone), dateStyle),
    formatCalendarDate,
    formatAge: (instant, nowMs) =>
      formatElapsed(formatDuration(nowMs - getEpochMs(instant), dayUnit)),
  };
}
