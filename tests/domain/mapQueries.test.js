import { findNearestSector } from '../../domain/mapQueries';

const LARGE_SECTOR = { id: 'large', bbox: [0, 0, 0.4, 0.1] };
const SMALL_SECTOR = { id: 'small', bbox: [0.38, 0, 0.42, 0.1] };

it.each([
  ['the sector that contains the point, over one with a closer centre', [0.37, 0.05], 'large'],
  ['the closer centre where sectors overlap', [0.39, 0.05], 'small'],
  ['the closest edge outside all sectors', [-0.1, 0.05], 'large'],
])('selects %s', (_description, point, expectedId) => {
  expect(findNearestSector(point, [LARGE_SECTOR, SMALL_SECTOR]).id).toBe(expectedId);
});
