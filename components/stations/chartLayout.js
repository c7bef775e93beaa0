// Geometry of a station chart, in points from its top left corner.

import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';

import { filterHistory, splitAtGaps } from '../../domain/history';
import { addCalendarDays, getCalendarDate, getZonedEpochMs } from '../../domain/time';

export const PLOT_TOP = 8;
export const PLOT_BOTTOM = 88;
const PLOT_LEFT = 32;
const PLOT_RIGHT_MARGIN = 5;
const VALUE_TICK_COUNT = 3;
const TICK_TIMES = ['00:00', '06:00', '12:00', '18:00'];

export function createTimeScale({ startMs, endMs }, width) {
  return scaleLinear([startMs, endMs], [PLOT_LEFT, width - PLOT_RIGHT_MARGIN]).clamp(true);
}

/** Returns the scale of `domain`, extended to round limits, and its ticks. */
export function createValueAxis(domain) {
  const valueScale = scaleLinear(domain, [PLOT_BOTTOM, PLOT_TOP]).nice(VALUE_TICK_COUNT);
  return { valueScale, valueTicks: valueScale.ticks(VALUE_TICK_COUNT) };
}

/** Returns a tick for every sixth hour of `timeZone` within `history`. */
export function getTimeTicks({ startMs, endMs }, timeZone) {
  const startDate = getCalendarDate(startMs, timeZone);
  // 24 hours can touch three dates when the day between them has 23 hours.
  return [0, 1, 2]
    .map((dayCount) => addCalendarDays(startDate, dayCount))
    .flatMap((date) =>
      TICK_TIMES.map((time) => ({
        timeMs: getZonedEpochMs(date, time, timeZone),
        isMidnight: time === '00:00',
      })),
    )
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
}

/** Returns the continuous parts of the series `fieldName`, each as a list of [x, y]. */
export function getSeriesSegments(history, fieldName, getX, getY) {
  return splitAtGaps(filterHistory(history, [fieldName]).records).map((readings) =>
    readings.map((reading) => [getX(reading.timeMs), getY(reading[fieldName])]),
  );
}

/** Returns the latest of `records`, and earlier ones at least `minSpacing` points apart. */
export function decimateRecords(records, getX, minSpacing) {
  const keptRecords = [];
  for (const record of [...records].reverse()) {
    const nextX = keptRecords.length > 0 ? getX(keptRecords[0].timeMs) : Infinity;
    if (nextX - getX(record.timeMs) >= minSpacing) keptRecords.unshift(record);
  }
  return keptRecords;
}

// A monotone curve never exceeds the measured extremes.
export const buildLinePath = line().curve(curveMonotoneX).digits(1);
