import { normalizeText } from './textSearch';

const MAX_FILE_STEM_LENGTH = 80;

// XML 1.0 has no escape for control characters.
function escapeXmlText(text) {
  return text
    .replace(/[\u0000-\u001F]/g, ' ')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function formatGpxTrack(name, coordinates) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Névé" xmlns="http://www.topografix.com/GPX/1/1">',
    `<trk><name>${escapeXmlText(name)}</name><trkseg>`,
    ...coordinates.map(
      ([longitude, latitude]) =>
        `<trkpt lat="${latitude.toFixed(6)}" lon="${longitude.toFixed(6)}"/>`,
    ),
    '</trkseg></trk>',
    '</gpx>',
  ].join('\n');
}

export function getGpxFileName(name) {
  const words = normalizeText(name).match(/[a-z0-9]+/g) ?? ['route'];
  return `${words.join('-').slice(0, MAX_FILE_STEM_LENGTH)}.gpx`;
}
