import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { getCalendarDate } from './time';

const DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const DAYS_PER_WEEK = 7;
// Beyond this many days, a date without its year could be taken for a recent one.
const MAX_DAYS_WITHOUT_YEAR = 60;

/** Returns the number of days from `today` to `calendarDate`; it is negative for a past date. */
export function getDayOffset(calendarDate, today) {
  return differenceInCalendarDays(parseISO(calendarDate), parseISO(today));
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns formatters whose output depends on `nowMs`. `formatters` is createTimeFormatters's. */
export function createRelativeTimeFormatters({ t, formatters, nowMs, today, timeZone }) {
  const { formatAge, formatCalendarDate, formatTime, formatTimeZone, formatWeekdayTime } =
    formatters;

  const getDayDistance = (date) => Math.abs(getDayOffset(date, today));

  function getDayName(date) {
    const key = DAY_NAMES[getDayOffset(date, today)];
    return key ? t(`conditions.time.${key}`) : null;
  }

  /** "Wed Jan 13" or another `dateStyle`, which does not wrap, or else "March 1, 2026". */
  function formatAbsoluteDate(date, dateStyle) {
    const isThisYear = isSameYear(parseISO(date), parseISO(today));
    return isThisYear && getDayDistance(date) <= MAX_DAYS_WITHOUT_YEAR
      ? formatCalendarDate(date, dateStyle).replaceAll(' ', '\u00A0')
      : formatCalendarDate(date, 'long');
  }

  function formatInstantDate(instant, dateStyle) {
    return formatAbsoluteDate(getCalendarDate(instant, timeZone), dateStyle);
  }

  /** "Today", "Fri 15" or "Mar 1". */
  function formatDayName(date) {
    const dateStyle = getDayDistance(date) < DAYS_PER_WEEK ? 'weekdayDay' : 'monthDay';
    return capitalizeText(getDayName(date) ?? formatCalendarDate(date, dateStyle));
  }

  /** "today, Wed Jan 13" or "Fri Jan 15". */
  function formatDayAndDate(date) {
    return [getDayName(date), formatAbsoluteDate(date)].filter(Boolean).join(', ');
  }

  /** "today" or "3 days ago". */
  function formatDateAge(date) {
    if (getDayOffset(date, today) > 1) return formatAbsoluteDate(date);
    return getDayName(date) ?? t('conditions.time.daysAgo', { count: getDayDistance(date) });
  }

  /** "today at 18:00" or "on Mon Jan 11 at 18:00". */
  function formatDayTime(instant) {
    const date = getCalendarDate(instant, timeZone);
    const day = getDayName(date) ?? t('conditions.time.onDate', { date: formatAbsoluteDate(date) });
    return t('conditions.time.dayAtTime', { day, time: formatTime(instant) });
  }

  /** "Tue Jan 12 at 18:00 EST". */
  function formatTimestamp(instant) {
    return t('conditions.time.dayAtTime', {
      day: formatInstantDate(instant),
      time: `${formatTime(instant)}\u00A0${formatTimeZone(instant)}`,
    });
  }

  function formatShortestTime(instant) {
    const date = getCalendarDate(instant, timeZone);
    if (date === today) return formatTime(instant);
    if (getDayDistance(date) < DAYS_PER_WEEK) return formatWeekdayTime(instant);
    return formatAbsoluteDate(date);
  }

  /** "09:00 · 12 min ago" or "Tue 15:00 · 18 h ago". */
  function formatTimeAndAge(instant) {
    return `${formatShortestTime(instant)} · ${formatAge(instant, nowMs)}`;
  }

  return {
    formatAbsoluteDate,
    formatDateAge,
    formatDayAndDate,
    formatDayName,
    formatDayTime,
    formatInstantDate,
    formatTimeAndAge,
    formatTimestamp,
  };
}
