import { screen } from '@testing-library/react-native';

import { buildHourlyReadings } from '../builders/stations';
import { renderStation } from '../support/renderConditions';

/** Returns the first and last x coordinate of each line of the series `fieldName`. */
function getSegmentLimits(fieldName) {
  return screen.getAllByTestId(`segment-${fieldName}`).map((path) => {
    const coordinates = path.props.d.match(/[\d.]+/g).map(Number);
    return [coordinates[0], coordinates.at(-2)];
  });
}

it('breaks every series at a 2-hour gap', async () => {
  const readings = buildHourlyReadings(24).filter(({ time }) => !time.startsWith('2027-01-13T02'));

  await renderStation(readings);

  for (const fieldName of ['temp_c', 'wind_kmh', 'gust_kmh', 'snow_depth_cm']) {
    expect(getSegmentLimits(fieldName)).toEqual([
      [32, 142],
      [162, 272],
    ]);
  }
});

it('draws the last 24 of 30 hourly readings as one line', async () => {
  await renderStation(buildHourlyReadings(30));

  expect(getSegmentLimits('temp_c')).toEqual([[32, 272]]);
});
