import { formatGpxTrack, getGpxFileName } from '../../domain/gpx';

it('writes latitude and longitude from GeoJSON order', () => {
  expect(formatGpxTrack('Crête', [[-63.1, 48.6]])).toContain(
    '<trkpt lat="48.600000" lon="-63.100000"/>',
  );
});

it('keeps markup in a name as text', () => {
  expect(formatGpxTrack('A & <b>\u0000', [])).toContain('<name>A &#38; &#60;b&#62; </name>');
});

it.each([
  ['Cœur de l’Est', 'coeur-de-l-est.gpx'],
  ['../../settings', 'settings.gpx'],
  ['???', 'route.gpx'],
])('names the file of "%s" %s', (name, expected) => {
  expect(getGpxFileName(name)).toBe(expected);
});
