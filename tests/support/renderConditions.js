import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BANDS } from '../../domain/cells';
import { buildBulletin, buildBulletinResponse } from '../builders/bulletin';
import { buildConditionsResponses } from '../builders/conditions';
import { buildStation } from '../builders/stations';
import { buildWebcam } from '../builders/webcams';
import { flushUpdates, launchApp, renderApp } from './renderApp';

// Each hour is 10 points wide on the slider, and on a chart from x = 32.
const SLIDER_WIDTH = 240;
const CHART_WIDTH = 277;

/** Renders the app with content on every conditions path. Takes the options of renderApp. */
export function renderConditions({ responses, ...options } = {}) {
  return renderApp({ ...options, responses: buildConditionsResponses(responses) });
}

export function renderBulletin(bulletinOverrides, options) {
  const response = buildBulletinResponse({ bulletin: buildBulletin(bulletinOverrides) });
  return renderConditions({ path: 'bulletin', responses: { '/bulletin': response }, ...options });
}

export async function restartOffline(environment, time, path) {
  screen.unmount();
  environment.switches.setValues({ isOffline: true });
  environment.setTime(time);
  await launchApp(environment, path);
}

function setLayoutWidth(elements, width) {
  elements.forEach((element) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { width } } }),
  );
}

export async function renderStation(readings, options) {
  const responses = { '/stations': { stations: [buildStation({ readings })] } };
  const environment = await renderConditions({
    path: 'stations/summit',
    isSubscriber: true,
    responses,
    ...options,
  });
  await flushUpdates(() => setLayoutWidth(screen.queryAllByRole('img'), CHART_WIDTH));
  return environment;
}

export async function renderWebcam(images, options) {
  jest.spyOn(Image, 'prefetch').mockClear().mockResolvedValue(true);
  const responses = { '/webcams': { webcams: [buildWebcam({ images })] } };
  const environment = await renderConditions({
    path: 'webcams/frimas',
    isSubscriber: true,
    responses,
    ...options,
  });
  await flushUpdates(() => setLayoutWidth(screen.queryAllByRole('adjustable'), SLIDER_WIDTH));
  return environment;
}

export function dragSliderTo(x) {
  act(() =>
    fireGestureHandler(getByGestureTestId('webcam-slider'), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
}

/** Returns the file names of the webcam's mounted images, from the bottom layer up. */
export function getFrameFileNames() {
  return screen
    .getAllByTestId('webcam-frame')
    .map((image) => image.props.source[0].uri.split('/').at(-1));
}

export function finishFrameLoad() {
  fireEvent(screen.getAllByTestId('webcam-frame').at(-1), 'display');
}

/** Returns the mountain's fill colours as #RRGGBB, from the alpine band down. */
export function getBandColors() {
  return BANDS.map((band) => {
    const argb = screen.getByTestId(`mountain-band-${band}`).props.fill.payload;
    return `#${argb.toString(16).slice(2).toUpperCase()}`;
  });
}
