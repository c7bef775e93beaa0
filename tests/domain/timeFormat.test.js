import { createTimeFormatters } from '../../domain/timeFormat';

it.each([
  ['en', 'America/Toronto', 'EST'],
  ['fr', 'America/Toronto', 'HNE'],
  ['en', 'Asia/Tokyo', 'GMT+9'],
])('names a time zone in %s: %s is %s', (language, timeZone, expected) => {
  const { formatTimeZone } = createTimeFormatters(language, timeZone);

  expect(formatTimeZone('2027-01-12T23:00:00Z')).toBe(expected);
});
