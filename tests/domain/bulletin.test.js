import { getBulletinStatus, getHighestRating } from '../../domain/bulletin';
import { buildBulletinResponse, buildDay } from '../builders/bulletin';

it.each([
  [['no_rating', 'no_rating', 'no_rating'], null],
  [[3, 'no_rating', 'no_rating'], 3],
  [[2, 4, 1], 4],
])('gives %j the highest rating %s', (ratings, expectedRating) => {
  expect(getHighestRating(buildDay('2027-01-13', ratings))).toBe(expectedRating);
});

it('does not infer the end of the season from a bulletin that expired months ago', () => {
  const status = getBulletinStatus(buildBulletinResponse(), Date.parse('2027-07-10T14:00:00Z'));

  expect(status).toBe('expired');
});
