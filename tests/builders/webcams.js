import { buildHourlyTimes } from './history';

/** Takes the parameters of buildHourlyTimes. A file's name is its UTC hour: 2027-01-13T14.webp. */
export function buildHourlyImages(hourCount, endTime) {
  return buildHourlyTimes(hourCount, endTime).map((time) => ({
    taken_at: time,
    url: `/files/${time.slice(0, 13)}.webp`,
    thumbnail_url: `/files/${time.slice(0, 13)}-thumbnail.webp`,
  }));
}

export function buildWebcam(overrides) {
  return {
    id: 'frimas',
    name: 'Mont Frimas',
    point: [-63.11, 48.54],
    images: buildHourlyImages(24),
    ...overrides,
  };
}
