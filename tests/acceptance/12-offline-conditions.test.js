import { screen } from '@testing-library/react-native';

import { renderConditions, restartOffline } from '../support/renderConditions';

const TUESDAY_EVENING = '2027-01-13T00:00:00Z';

it('shows the cached conditions with their "saved at" time after an offline restart', async () => {
  const environment = await renderConditions();

  await restartOffline(environment, '2027-01-13T15:00:00Z');

  expect(screen.getByText('Offline · Saved at 09:00 on Wed Jan 13')).toBeOnTheScreen();
  expect(screen.getByLabelText('Alpine: 3 Considerable')).toBeOnTheScreen();
  expect(screen.getByText('18 cm of new snow')).toBeOnTheScreen();
  expect(screen.getByText('−16 °C at 1,190 m 55 km/h from NW')).toBeOnTheScreen();
});

it.each([
  { hourCount: 11, time: '2027-01-13T11:00:00Z', staleBannerCount: 0 },
  { hourCount: 72, time: '2027-01-16T00:00:00Z', staleBannerCount: 1 },
])(
  'shows the evening’s bulletin offline $hourCount hours later',
  async ({ time, staleBannerCount }) => {
    const environment = await renderConditions({ time: TUESDAY_EVENING });

    await restartOffline(environment, time, 'bulletin');

    expect(screen.getByText('Offline · Saved at 19:00 on Tue Jan 12')).toBeOnTheScreen();
    expect(screen.getByText('Wind slab')).toBeOnTheScreen();
    expect(screen.queryAllByText('This bulletin has expired')).toHaveLength(staleBannerCount);
  },
);
