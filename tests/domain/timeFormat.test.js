import { createTimeFormatters } from '../../domain/timeFormat';

it.each([
  ['en', 'America/Toronto', 'EST'],
  ['fr', 'America/Toronto', 'HNE'],
  ['en', 'Asia/Tokyo', 'GMT+9'],
])('names a time zone in %s: %s is %s', (language, timeZone, expected) => {
  const { formatTimeZone } = createTimeFormatters(language, timeZone);

  expect(formatTimeZone('2027-01-12T23:00:00Z')).toBe(expected);
});

it.each([
  ['fr', '2027-03-01', '1er mars 2027'],
  ['fr', '2027-03-11', '11 mars 2027'],
  ['en', '2027-03-01', 'March 1, 2027'],
])('writes a date in %s: %s is %s', (language, calendarDate, expected) => {
  const { formatCalendarDate } = createTimeFormatters(language, 'America/Toronto');

  expect(formatCalendarDate(calendarDate, 'long')).toBe(expected);
});
