import { screen } from '@testing-library/react-native';

import { buildDay } from '../builders/bulletin';
import { getBandColors, renderBulletin, restartOffline } from '../support/renderConditions';

async function openExpiredCachedBulletin(ratings) {
  const environment = await renderBulletin({ days: [buildDay('2027-01-13', ratings)] });
  await restartOffline(environment, '2027-01-14T00:00:00Z', 'bulletin');
}

it('shows the stale banner on a cached bulletin after valid_until', async () => {
  await openExpiredCachedBulletin([3, 2, 1]);

  expect(screen.getByText('This bulletin has expired')).toBeOnTheScreen();
  expect(
    screen.getByText('It ended today at 18:00. Conditions may have changed.'),
  ).toBeOnTheScreen();
});

it.each([
  { ratings: [3, 2, 1], colors: ['#F7941E', '#FFF200', '#50B848'] },
  { ratings: [5, 4, 'no_rating'], colors: ['#231F20', '#ED1C24', '#E3E8ED'] },
])('draws the expired ratings $ratings in their colours', async ({ ratings, colors }) => {
  await openExpiredCachedBulletin(ratings);

  expect(getBandColors()).toEqual(colors);
});
