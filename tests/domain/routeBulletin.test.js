import { getDailyBulletin, getRouteBulletin } from '../../domain/routeBulletin';
import { buildBulletin, buildBulletinResponse, buildDay, buildProblem } from '../builders/bulletin';
import { buildRoute } from '../builders/routes';

const NOW_MS = Date.parse('2027-01-13T14:00:00Z');
const TODAY = '2027-01-13';

function listProblemTypes(problemCells, routeOverrides) {
  const bulletin = buildBulletin({ problems: [buildProblem({ cells: problemCells })] });
  const dailyBulletin = getDailyBulletin(buildBulletinResponse({ bulletin }), NOW_MS, TODAY);
  return getRouteBulletin(dailyBulletin, buildRoute(routeOverrides)).problems.map(
    ({ type }) => type,
  );
}

it('keeps a problem that shares a cell with the route', () => {
  expect(listProblemTypes(['E_alpine'], { cells: ['E_alpine'] })).toEqual(['wind_slab']);
});

it('keeps a problem on the slopes above a valley route', () => {
  const route = { cells: ['W_below'], overhead_cells: ['E_alpine'] };

  expect(listProblemTypes(['E_alpine'], route)).toEqual(['wind_slab']);
});

it('omits a problem that shares an aspect and a band, but no cell', () => {
  expect(listProblemTypes(['E_alpine', 'N_treeline'], { cells: ['E_treeline'] })).toEqual([]);
});

it('names no problem outside the forecast area', () => {
  expect(listProblemTypes(['E_alpine'], { in_forecast_area: false })).toEqual([]);
});

it('labels the second day of a valid bulletin as an outlook', () => {
  const response = buildBulletinResponse({
    bulletin: buildBulletin({ valid_until: '2027-01-14T23:00:00Z' }),
  });

  expect(getDailyBulletin(response, Date.parse('2027-01-14T14:00Z'), '2027-01-14')).toMatchObject({
    isOutlook: true,
    day: { date: '2027-01-14' },
  });
});

it('treats a day with one rated band as rated', () => {
  const bulletin = buildBulletin({ days: [buildDay(TODAY, [3, 'no_rating', 'no_rating'])] });

  expect(getDailyBulletin(buildBulletinResponse({ bulletin }), NOW_MS, TODAY).status).toBe(
    'current',
  );
});
