// The 24-hour history of webcams and stations. A record has `timeMs`; lists are oldest first.

import { DAY_MS, getEpochMs, HOUR_MS } from './time';

const MAX_CONTINUOUS_INTERVAL_MS = HOUR_MS;
// An hourly source is this old only after it has missed an update.
const MAX_CURRENT_AGE_MS = 2 * HOUR_MS;

export function isObservationStale(instant, nowMs) {
  return nowMs - getEpochMs(instant) > MAX_CURRENT_AGE_MS;
}

/**
 * Returns the `items` whose `timeField` is at or after `nowMs` minus 24 hours, as records.
 * `endMs` is later than `nowMs` when the phone's clock is behind the source's.
 */
export function buildHistory(items, timeField, nowMs) {
  const startMs = nowMs - DAY_MS;
  const records = items
    .map((item) => ({ ...item, timeMs: getEpochMs(item[timeField]) }))
    .filter(({ timeMs }) => timeMs >= startMs);
  return { startMs, endMs: Math.max(nowMs, records.at(-1)?.timeMs ?? nowMs), records };
}

/** Returns null if `records` is empty. */
export function findNearestRecord(records, timeMs) {
  const getDistance = (record) => Math.abs(record.timeMs - timeMs);
  return records.reduce(
    (nearest, record) => (getDistance(record) < getDistance(nearest) ? record : nearest),
    records[0] ?? null,
  );
}

/** Returns the record nearest to `timeMs`, or null if `timeMs` is in a gap. */
export function findRecordAt(records, timeMs) {
  const closeRecords = records.filter(
    (record) => Math.abs(record.timeMs - timeMs) <= MAX_CONTINUOUS_INTERVAL_MS / 2,
  );
  return findNearestRecord(closeRecords, timeMs);
}

/** Divides `history` into `intervalCount` equal intervals and returns a record or null for each. */
export function sampleHistory({ startMs, endMs, records }, intervalCount) {
  const intervalMs = (endMs - startMs) / intervalCount;
  return Array.from({ length: intervalCount }, (_value, index) => {
    const intervalStartMs = startMs + index * intervalMs;
    const intervalRecords = records.filter(
      ({ timeMs }) => timeMs > intervalStartMs && timeMs <= intervalStartMs + intervalMs,
    );
    return findNearestRecord(intervalRecords, intervalStartMs + intervalMs / 2);
  });
}

/** Splits `records` wherever two consecutive ones are more than one hour apart. */
export function splitAtGaps(records) {
  const segments = [];
  records.forEach((record, index) => {
    if (index === 0 || record.timeMs - records[index - 1].timeMs > MAX_CONTINUOUS_INTERVAL_MS) {
      segments.push([]);
    }
    segments.at(-1).push(record);
  });
  return segments;
}

/** Returns each interval of more than one hour without a record, at the ends of `history` too. */
export function findGaps({ startMs, endMs, records }) {
  const times = [startMs, ...records.map(({ timeMs }) => timeMs), endMs];
  return times
    .slice(1)
    .map((timeMs, index) => ({ startMs: times[index], endMs: timeMs }))
    .filter((gap) => gap.endMs - gap.startMs > MAX_CONTINUOUS_INTERVAL_MS);
}

/** Returns `history` with only the records that have a value in one of `fieldNames`. */
export function filterHistory(history, fieldNames) {
  const records = history.records.filter((record) =>
    fieldNames.some((fieldName) => record[fieldName] !== null),
  );
  return { ...history, records };
}
