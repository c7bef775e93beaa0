import { createUnitFormatters } from '../../domain/units';

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

it.each([
  ['en', 'imperial', 'formatElevation', 1000, '3,281 ft'],
  ['en', 'imperial', 'formatDepth', 30, '12 in'],
  ['en', 'imperial', 'formatSpeed', 40, '25 mph'],
  ['en', 'imperial', 'formatTemperature', -20, '−4 °F'],
  ['en', 'imperial', 'formatDistance', 4200, '2.6 mi'],
  ['fr', 'imperial', 'formatElevation', 1000, '3 281 pi'],
  ['fr', 'metric', 'formatDistance', 4200, '4,2 km'],
  ['en', 'metric', 'formatTemperature', -0.4, '0 °C'],
  ['en', 'metric', 'formatDepth', 0, '0 cm'],
  ['en', 'metric', 'formatDepth', null, '–'],
  ['en', 'metric', 'formatBytes', 3_100_000, '3.1 MB'],
  ['fr', 'metric', 'formatBytes', 80_000, '80 ko'],
])('%s %s %s(%p) is "%s"', (language, unitSystem, formatterName, value, expected) => {
  const formatValue = createUnitFormatters(language, unitSystem)[formatterName];

  expect(normalizeSpaces(formatValue(value))).toBe(expected);
});
