import { systemClock } from '../../services/clock';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-13T22:59:40Z') }));

it('ticks just after each whole minute', () => {
  const tickTimes = [];
  systemClock.subscribe(() => tickTimes.push(new Date(systemClock.getTime()).toISOString()));

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-01-13T23:00:00.050Z', '2027-01-13T23:01:00.050Z']);
});

it('stops after the unsubscribe function is called', () => {
  const listener = jest.fn();
  systemClock.subscribe(listener)();

  jest.advanceTimersByTime(90_000);

  expect(listener).not.toHaveBeenCalled();
});
