// An instant is an ISO 8601 string or epoch milliseconds. A calendar date is a YYYY-MM-DD string.

import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getEpochMs(instant) {
  return new Date(instant).getTime();
}

export function getCalendarDate(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

export function addCalendarDays(calendarDate, dayCount) {
  return lightFormat(addDays(parseISO(calendarDate), dayCount), 'yyyy-MM-dd');
}

/** Returns the epoch milliseconds of `localTime` (HH:mm) on `calendarDate` in `timeZone`. */
export function getZonedEpochMs(calendarDate, localTime, timeZone) {
  return fromZonedTime(`${calendarDate}T${localTime}`, timeZone).getTime();
}
