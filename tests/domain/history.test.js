import fc from 'fast-check';

import {
  buildHistory,
  findGaps,
  isObservationStale,
  sampleHistory,
  splitAtGaps,
} from '../../domain/history';
import { DAY_MS, HOUR_MS } from '../../domain/time';

const NOW_MS = Date.parse('2027-01-13T14:00:00Z');

const buildRecords = (...times) => times.map((timeMs) => ({ timeMs }));

it('keeps a record of exactly 24 hours and drops an older one', () => {
  const items = [{ time: '2027-01-12T13:59:59Z' }, { time: '2027-01-12T14:00:00Z' }];

  expect(buildHistory(items, 'time', NOW_MS).records).toMatchObject([
    { time: '2027-01-12T14:00:00Z' },
  ]);
});

it('ends at the latest record when the phone’s clock is behind', () => {
  const history = buildHistory([{ time: '2027-01-13T14:05:00Z' }], 'time', NOW_MS);

  expect(history.endMs).toBe(Date.parse('2027-01-13T14:05:00Z'));
});

it.each([
  [HOUR_MS, 1],
  [HOUR_MS + 1, 2],
])('splits records %i ms apart into %i segments', (intervalMs, segmentCount) => {
  expect(splitAtGaps(buildRecords(0, intervalMs))).toHaveLength(segmentCount);
});

it('finds the gap after a source has stopped', () => {
  const history = { startMs: 0, endMs: DAY_MS, records: buildRecords(0, HOUR_MS) };

  expect(findGaps(history)).toEqual([{ startMs: HOUR_MS, endMs: DAY_MS }]);
});

it('finds exactly the gaps between the segments', () => {
  const arbitraryTimes = fc.uniqueArray(fc.nat(DAY_MS), { minLength: 1, maxLength: 40 });
  const property = fc.property(arbitraryTimes, (times) => {
    times.sort((first, second) => first - second);
    const records = buildRecords(...times);

    const gaps = findGaps({ startMs: times[0], endMs: times.at(-1), records });

    const segmentStartTimes = splitAtGaps(records).map(([first]) => first.timeMs);
    expect(gaps.map(({ endMs }) => endMs)).toEqual(segmentStartTimes.slice(1));
  });
  fc.assert(property, { seed: 1 });
});

it('samples the record nearest to the middle of each interval, or null', () => {
  const history = { startMs: 0, endMs: 30, records: buildRecords(1, 6, 30) };

  expect(sampleHistory(history, 3)).toEqual([{ timeMs: 6 }, null, { timeMs: 30 }]);
});

it.each([
  ['2027-01-13T12:00:00Z', false],
  ['2027-01-13T11:59:59Z', true],
])('reports staleness at 14:00Z for an observation of %s as %s', (instant, isStale) => {
  expect(isObservationStale(instant, NOW_MS)).toBe(isStale);
});
