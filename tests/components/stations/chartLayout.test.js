import fc from 'fast-check';

import { CHARTS } from '../../../components/stations/chartDefinitions';
import { createValueAxis, getTimeTicks } from '../../../components/stations/chartLayout';
import { createUnitFormatters, UNIT_SYSTEMS } from '../../../domain/units';

it('keeps the time ticks on local hours across the start of daylight saving time', () => {
  const history = {
    startMs: Date.parse('2027-03-14T04:30:00Z'),
    endMs: Date.parse('2027-03-15T04:30:00Z'),
  };

  const ticks = getTimeTicks(history, 'America/Toronto');

  expect(ticks.map(({ timeMs }) => new Date(timeMs).toISOString())).toEqual([
    '2027-03-14T05:00:00.000Z',
    '2027-03-14T10:00:00.000Z',
    '2027-03-14T16:00:00.000Z',
    '2027-03-14T22:00:00.000Z',
    '2027-03-15T04:00:00.000Z',
  ]);
});

describe.each(UNIT_SYSTEMS)('in %s units', (unitSystem) => {
  const { convertQuantity } = createUnitFormatters('en', unitSystem);

  it.each(CHARTS)('gives the $name axis 2 to 6 integer ticks', (chart) => {
    const property = fc.property(fc.nat(300), fc.nat(120), (min, span) => {
      const domain = chart.getDomain(min, min + span);

      const { valueTicks } = createValueAxis(
        domain.map((value) => convertQuantity(chart.quantity, value)),
      );

      expect(valueTicks.length).toBeGreaterThanOrEqual(2);
      expect(valueTicks.length).toBeLessThanOrEqual(6);
      expect(valueTicks.every(Number.isInteger)).toBe(true);
    });
    fc.assert(property, { seed: 1, examples: [[0, 0]] });
  });
});
