import { computeScaleBar } from '../../domain/scaleBar';
import { createUnitFormatters } from '../../domain/units';

it.each([
  ['metric', 0.4, 50, '20\u00A0m'],
  ['metric', 9.99, 50, '500\u00A0m'],
  ['metric', 10, 100, '1\u00A0km'],
  ['imperial', 10, 61, '2,000\u00A0ft'],
  ['imperial', 40, 80, '2\u00A0mi'],
])('in %s units at %d m a point, spans %d points for %s', (units, metersPerPoint, width, label) => {
  expect(computeScaleBar(metersPerPoint, 100, createUnitFormatters('en', units))).toEqual({
    width,
    label,
  });
});
