import { describeWindAndGusts } from './stationText';

/**
 * @typedef {object} ChartDefinition
 * @property {string} name A key of the `stations` translations.
 * @property {string} quantity A quantity of domain/units.js.
 * @property {string[]} fieldNames The reading's fields. The second is drawn as a dashed line.
 * @property {(min: number, max: number) => number[]} getDomain The least range of the value axis,
 *   in the API's unit. Its margin keeps sensor noise from filling the chart.
 */

/** @type {ChartDefinition[]} */
export const CHARTS = [
  {
    name: 'temperature',
    quantity: 'temperature',
    fieldNames: ['temp_c'],
    getDomain: (min, max) => [min - 2, max + 2],
    describeReading: (_t, { formatTemperature }, reading) => formatTemperature(reading.temp_c),
    summarizeValues: (t, { convertQuantity, formatNumber, formatTemperature }, values) =>
      t('stations.range', {
        min: formatNumber(convertQuantity('temperature', Math.min(...values))),
        max: formatTemperature(Math.max(...values)),
      }),
  },
  {
    name: 'windAndGusts',
    quantity: 'speed',
    fieldNames: ['wind_kmh', 'gust_kmh'],
    showsWindDirection: true,
    getDomain: (_min, max) => [0, Math.max(max, 20)],
    describeReading: (t, { formatSpeed }, reading) => describeWindAndGusts(t, formatSpeed, reading),
    summarizeValues: (t, { formatSpeed }, values) =>
      t('stations.peak', { speed: formatSpeed(Math.max(...values)) }),
  },
  {
    name: 'snowDepth',
    quantity: 'depth',
    fieldNames: ['snow_depth_cm'],
    getDomain: (min, max) => [Math.max(0, min - 5), Math.max(max + 5, 10)],
    describeReading: (_t, { formatDepth }, reading) => formatDepth(reading.snow_depth_cm),
    summarizeValues(_t, { convertQuantity, formatDepth }, values) {
      const change = values.at(-1) - values[0];
      const sign = Math.round(convertQuantity('depth', change)) > 0 ? '+' : '';
      return sign + formatDepth(change);
    },
  },
];
