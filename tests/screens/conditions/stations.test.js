import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildHourlyReadings, buildReading } from '../../builders/stations';
import { pressRole } from '../../support/pressElement';
import { renderStation } from '../../support/renderConditions';

const EVENING_AND_MORNING_READINGS = [
  buildReading({
    time: '2027-01-13T02:00:00Z',
    temp_c: -7,
    wind_kmh: 30,
    gust_kmh: 45,
    wind_dir_deg: 270,
    snow_depth_cm: 146,
  }),
  buildReading(),
];

/** Returns the bearing toward which each arrow points. Its untransformed shape points south. */
function getArrowBearings() {
  return screen.queryAllByTestId('wind-arrow').map((arrow) => {
    const [, , tipX, tipY] = arrow.props.matrix;
    return (Math.round((Math.atan2(tipX, -tipY) * 180) / Math.PI) + 360) % 360;
  });
}

// fireGestureHandler always ends the gesture, and the readout exists only before that.
function touchChart(chartName, x) {
  act(() => getByGestureTestId(`chart-${chartName}`).handlers.onStart({ x }));
}

describe('list', () => {
  it('shows the latest values in imperial units', async () => {
    const readings = [buildReading({ temp_c: -10, wind_kmh: 40, snow_depth_cm: 30 })];

    await renderStation(readings, { path: 'stations', units: 'imperial' });

    for (const value of ['3,904 ft', '14 °F', '25 mph', '12 in']) {
      expect(screen.getByText(value)).toBeOnTheScreen();
    }
  });

  it('marks a stopped station, with its age', async () => {
    await renderStation([buildReading({ time: '2027-01-13T07:00:00Z' })], { path: 'stations' });

    expect(screen.getByText('02:00 · 7 h ago')).toBeOnTheScreen();
    expect(screen.getByText('These values are not current')).toBeOnTheScreen();
  });

  it('leads a free user to the latest reading and a lock', async () => {
    await renderStation(buildHourlyReadings(24), { path: 'stations', isSubscriber: false });

    await pressRole('button', 'Sommet des Cirques');

    expect(screen.getByLabelText('Temperature, −16 °C')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock the charts' })).toBeOnTheScreen();
    expect(screen.queryByText('Wind and gusts')).toBeNull();
  });
});

describe('missing data', () => {
  it('shows an empty state for a station without readings', async () => {
    await renderStation([]);

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });

  it.each([
    [0, '0 cm'],
    [null, '–'],
  ])('shows a snow depth of %s as "%s"', async (depth, expectedText) => {
    await renderStation([buildReading({ snow_depth_cm: depth })]);

    expect(screen.getByLabelText(`Snow depth, ${expectedText}`)).toBeOnTheScreen();
  });

  it('shows the age and no chart when the last reading is older than 24 hours', async () => {
    await renderStation([buildReading({ time: '2027-01-10T14:00:00Z' })]);

    expect(screen.getByText('Last reading 3 d ago')).toBeOnTheScreen();
    expect(screen.getByText('No recent history')).toBeOnTheScreen();
  });

  it('states when a stopped station’s data ends', async () => {
    await renderStation(buildHourlyReadings(24, '2027-01-13T07:00:00Z'));

    expect(screen.getByText('No data since 02:00')).toBeOnTheScreen();
  });

  it('breaks only the series whose sensor has a gap', async () => {
    const readings = buildHourlyReadings(24);
    readings[12].temp_c = null;

    await renderStation(readings);

    expect(screen.getAllByTestId('segment-temp_c')).toHaveLength(2);
    expect(screen.getAllByTestId('segment-wind_kmh')).toHaveLength(1);
    expect(screen.getByLabelText(/^Temperature over.* No data 20:00 to 22:00$/)).toBeOnTheScreen();
  });
});

describe('wind direction', () => {
  it.each([
    { bearing: 270, label: 'Wind from W', arrowBearings: [90] },
    { bearing: 0, label: 'Wind from N', arrowBearings: [180] },
    { bearing: null, label: 'Wind', arrowBearings: [] },
  ])(
    'shows $bearing as "$label" with a downwind arrow or none',
    async ({ bearing, label, arrowBearings }) => {
      await renderStation([buildReading({ wind_dir_deg: bearing })]);

      expect(screen.getByLabelText(`${label}, 55 km/h`)).toBeOnTheScreen();
      expect(getArrowBearings()).toEqual(arrowBearings);
    },
  );

  it('draws 350° then 10° as two arrows without an intermediate direction', async () => {
    await renderStation([
      buildReading({ time: '2027-01-13T12:00:00Z', wind_dir_deg: 350 }),
      buildReading({ time: '2027-01-13T13:00:00Z', wind_dir_deg: 10 }),
      buildReading({ time: '2027-01-13T14:00:00Z', wind_dir_deg: 10 }),
    ]);

    expect(getArrowBearings()).toEqual([170, 190]);
  });
});

describe('charts', () => {
  it('summarizes the temperature range, the peak gust and the change in snow depth', async () => {
    await renderStation(EVENING_AND_MORNING_READINGS);

    expect(screen.getByText('−16 to −7 °C')).toBeOnTheScreen();
    expect(screen.getByText('Peak 84 km/h')).toBeOnTheScreen();
    expect(screen.getByText('+18 cm')).toBeOnTheScreen();
  });

  it('shows the reading under the finger', async () => {
    await renderStation(EVENING_AND_MORNING_READINGS);

    touchChart('windAndGusts', 154);

    expect(screen.getByText('Tue 21:00')).toBeOnTheScreen();
    expect(screen.getByText('30 km/h from W, gusts 45 km/h')).toBeOnTheScreen();
  });

  it('shows no value under a finger in a gap', async () => {
    await renderStation(EVENING_AND_MORNING_READINGS);

    touchChart('temperature', 202);

    expect(screen.getByText('No data')).toBeOnTheScreen();
  });
});
