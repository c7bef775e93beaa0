import { addCalendarDays, getCalendarDate, getZonedEpochMs } from '../../domain/time';

const TIME_ZONE = 'America/Toronto';

it.each([
  ['2027-01-13T04:59:59Z', '2027-01-12'],
  ['2027-01-13T05:00:00Z', '2027-01-13'],
])('%s falls on %s in the range', (instant, expected) => {
  expect(getCalendarDate(instant, TIME_ZONE)).toBe(expected);
});

it('adds a calendar day across the device’s change to daylight time', () => {
  expect(addCalendarDays('2027-03-28', 1)).toBe('2027-03-29');
});

it('applies daylight time to a local time in the range', () => {
  expect(getZonedEpochMs('2027-03-14', '18:00', TIME_ZONE)).toBe(Date.parse('2027-03-14T22:00Z'));
});
