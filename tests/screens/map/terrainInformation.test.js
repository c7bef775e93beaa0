import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildAtesZone, locatePointNearRoute } from '../../builders/map';
import { pressRole } from '../../support/pressElement';
import { flushUpdates } from '../../support/renderApp';
import { renderMap, renderMapWithPosition, sendFromPage } from '../../support/renderMap';

async function inspectPoint({ zones, sample, ...options } = {}) {
  const responses = zones && { '/ates': { zones, rated_area: null } };
  const environment = await renderMap({ responses, ...options });
  if (sample) environment.mapPage.requestHandlers.sampleTerrain = () => sample;
  await sendFromPage(environment, 'longPressed', { point: [-63, 48.6] });
}

describe('a long press', () => {
  it('shows the coordinates and the elevation', async () => {
    await inspectPoint();

    expect(screen.getByText('48.60000° N, 63.00000° W')).toBeVisible();
    expect(screen.getByLabelText('Elevation, 1,000 m')).toBeVisible();
  });

  it.each([
    [0, 'Under 30°'],
    [30, '30 to 35°'],
    [45, '45° and over'],
    [null, 'No data'],
  ])('names the slope class %p "%s"', async (slopeMinDegrees, expectedText) => {
    await inspectPoint({ sample: { elevationMeters: 1000, slopeMinDegrees } });

    expect(screen.getByLabelText(`Slope angle, ${expectedText}`)).toBeVisible();
  });

  it('says "No data" when the page cannot sample the terrain', async () => {
    const environment = await renderMap();
    environment.mapPage.requestHandlers.sampleTerrain = () =>
      Promise.reject(new Error('No canvas.'));

    await sendFromPage(environment, 'longPressed', { point: [-63, 48.6] });

    expect(screen.getByLabelText('Slope angle, No data')).toBeVisible();
  });

  it('has its card closed by Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const environment = await renderMap();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await sendFromPage(environment, 'longPressed', { point: [-63, 48.6] });
    platform.restore();

    const [, handleBackPress] = addListener.mock.lastCall;
    await flushUpdates(handleBackPress);

    expect(screen.queryByText('Elevation')).toBeNull();
  });

  it('gives the highest class of overlapping zones', async () => {
    await inspectPoint({ zones: [buildAtesZone('complex'), buildAtesZone('simple')] });

    expect(screen.getByLabelText('Exposure, Complex')).toBeVisible();
  });

  it('says "Not rated" outside the zones', async () => {
    await inspectPoint({ zones: [buildAtesZone('simple', [-62.9, 48.4, -62.8, 48.5])] });

    expect(screen.getByLabelText('Exposure, Not rated')).toBeVisible();
  });

  it('does not say "Not rated" when the zones have not loaded', async () => {
    await inspectPoint({ responses: { '/ates': 500 } });

    expect(screen.getByLabelText('Exposure, No data')).toBeVisible();
  });
});

describe('the legend', () => {
  it('says that the exposure ratings are missing', async () => {
    await renderMap({ responses: { '/ates': 500 } });

    expect(screen.getByText('Exposure ratings didn’t load · Retry')).toBeVisible();
  });

  it('gives the resolution of the slope angles', async () => {
    await renderMap();
    await pressRole('button', 'Map layers');

    await pressRole('tab', 'Slope angle');

    expect(screen.getByText(/elevation model with 20 m cells/)).toBeVisible();
  });
});

it('turns a rotated map north from the compass', async () => {
  const environment = await renderMap();
  await sendFromPage(environment, 'bearingChanged', 40);

  await pressRole('button', 'Turn the map to face north');

  expect(environment.mapPage.listPayloads('resetNorth')).toHaveLength(1);
});

describe('in imperial units', () => {
  it('gives an elevation of 1000 m as 3,281 ft', async () => {
    await inspectPoint({ units: 'imperial' });

    expect(screen.getByLabelText('Elevation, 3,281 ft')).toBeVisible();
  });

  it('tells the page to label in feet', async () => {
    const { mapPage } = await renderMap({ units: 'imperial' });

    expect(mapPage.getLastPayload('setDisplay')).toMatchObject({
      elevationFactor: expect.closeTo(3.281),
      elevationSymbol: 'ft',
    });
  });

  it('gives the off-route distance in feet', async () => {
    await renderMapWithPosition({ point: locatePointNearRoute(200) }, { units: 'imperial' });

    expect(screen.getByText('Off route · 656 ft')).toBeVisible();
  });

  it('gives the scale in miles', async () => {
    await sendFromPage(await renderMap({ units: 'imperial' }), 'scaleChanged', 25);

    expect(screen.getByText('1 mi')).toBeVisible();
  });
});
