import { buildRouteIndex, EMPTY_FILTERS, filterRoutes } from '../../domain/routeFilters';
import { buildRoute } from '../builders/routes';

const ROUTES = [
  buildRoute({ id: 'east', name_fr: 'Épaule de l’Est', name_en: 'East Shoulder', ates: 'simple' }),
  buildRoute({
    id: 'ridge',
    name_fr: 'Crête Nord',
    name_en: 'North Ridge',
    kind: 'ascent',
    aspect: 'N',
  }),
  buildRoute({
    id: 'heart',
    name_fr: 'Cœur-de-Pierre',
    name_en: '',
    difficulty: 2,
    sector_id: 'lac',
  }),
];

function listRouteIds({ filters, ...criteria }) {
  return filterRoutes(
    buildRouteIndex(ROUTES, (route) => route.name_fr),
    {
      query: '',
      requiredIds: null,
      hasAccess: true,
      filters: { ...EMPTY_FILTERS, ...filters },
      ...criteria,
    },
  ).map(({ id }) => id);
}

it('sorts by name, ignoring accents', () => {
  expect(listRouteIds({})).toEqual(['heart', 'ridge', 'east']);
});

it.each([
  ['crete', ['ridge']],
  ['coeur', ['heart']],
  ["l'est", ['east']],
  ['  NORD crête ', ['ridge']],
  ['coeur de pierre', ['heart']],
  ['shoulder', ['east']],
  ['.*', []],
])('query "%s" finds %j', (query, expected) => {
  expect(listRouteIds({ query })).toEqual(expected);
});

it.each([
  [{ sector_id: ['lac'] }, ['heart']],
  [{ ates: ['simple'] }, ['east']],
  [{ kind: ['ascent'] }, ['ridge']],
  [{ difficulty: [1, 2] }, ['heart']],
  [{ aspect: ['N'] }, ['ridge']],
  [{ kind: ['descent'], ates: ['complex'] }, ['heart']],
])('filters %j keep %j', (filters, expected) => {
  expect(listRouteIds({ filters })).toEqual(expected);
});

it('ignores the difficulty and aspect filters without a subscription', () => {
  const filters = { difficulty: [2], aspect: ['N'] };

  expect(listRouteIds({ filters, hasAccess: false })).toHaveLength(3);
});
