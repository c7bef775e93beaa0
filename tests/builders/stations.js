import { buildHourlyTimes } from './history';

export function buildReading(overrides) {
  return {
    time: '2027-01-13T14:00:00Z',
    temp_c: -16,
    wind_kmh: 55,
    gust_kmh: 84,
    wind_dir_deg: 315,
    snow_depth_cm: 164,
    ...overrides,
  };
}

/** Takes the parameters of buildHourlyTimes. */
export function buildHourlyReadings(hourCount, endTime) {
  return buildHourlyTimes(hourCount, endTime).map((time) => buildReading({ time }));
}

export function buildStation(overrides) {
  return {
    id: 'summit',
    name: 'Sommet des Cirques',
    elevation_m: 1190,
    point: [-63, 48.6],
    readings: buildHourlyReadings(24),
    ...overrides,
  };
}
