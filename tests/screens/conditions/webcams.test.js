import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildHourlyImages, buildWebcam } from '../../builders/webcams';
import { pressRole } from '../../support/pressElement';
import { flushUpdates } from '../../support/renderApp';
import {
  dragSliderTo,
  finishFrameLoad,
  getFrameFileNames,
  renderConditions,
  renderWebcam,
} from '../../support/renderConditions';

function advanceOneFrame() {
  act(() => jest.advanceTimersByTime(400));
}

it('marks a frozen camera in the list, with its age', async () => {
  await renderWebcam(buildHourlyImages(3, '2027-01-13T09:00:00Z'), { path: 'webcams' });

  expect(screen.getByText('Old image')).toBeOnTheScreen();
  expect(screen.getByText('04:00 · 5 h ago')).toBeOnTheScreen();
});

it('shows an image older than 24 hours with its age and no slider', async () => {
  await renderWebcam(buildHourlyImages(0, '2027-01-10T14:00:00Z'));

  expect(screen.getByText('Last image 3 d ago')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

it('explains a camera without images', async () => {
  await renderWebcam([]);

  expect(screen.getByText('No image yet')).toBeOnTheScreen();
});

it('switches to another camera at its latest image', async () => {
  const webcams = [buildWebcam(), buildWebcam({ id: 'boree', name: 'Mont Borée' })];
  await renderConditions({
    path: 'webcams/frimas',
    isSubscriber: true,
    responses: { '/webcams': { webcams } },
  });
  await pressRole('button', 'Play the last 24 hours');

  await pressRole('button', 'Mont Borée');

  expect(screen.getByLabelText('Mont Borée webcam, 09:00 · 1 min ago')).toBeOnTheScreen();
});

describe('slider', () => {
  it('prefetches the history only after the user leaves the latest frame', async () => {
    await renderWebcam(buildHourlyImages(1));
    expect(Image.prefetch).not.toHaveBeenCalled();

    dragSliderTo(0);

    expect(Image.prefetch).toHaveBeenCalledWith(
      [
        'https://api.example/files/2027-01-13T13.webp',
        'https://api.example/files/2027-01-13T14.webp',
      ],
      'disk',
    );
  });

  it('keeps the previous image and its time until the selected image has loaded', async () => {
    await renderWebcam(buildHourlyImages(24));
    finishFrameLoad();

    dragSliderTo(60);
    expect(getFrameFileNames()).toEqual(['2027-01-13T14.webp', '2027-01-12T20.webp']);
    expect(screen.getByText('09:00 · 1 min ago')).toBeOnTheScreen();

    finishFrameLoad();
    expect(getFrameFileNames()).toEqual(['2027-01-12T20.webp']);
    expect(screen.getByText('Tue 15:00 · 18 h ago')).toBeOnTheScreen();
  });

  it('moves one frame for a screen reader’s action', async () => {
    await renderWebcam(buildHourlyImages(24));

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '08:00 · 1\u00A0h ago',
    });
  });

  it.each([
    { position: 'the latest frame', x: 240, fileName: '2027-01-13T15.webp' },
    { position: 'an earlier frame', x: 60, fileName: '2027-01-12T20.webp' },
  ])('shows $fileName when a new image arrives at $position', async ({ x, fileName }) => {
    const { server, setTime } = await renderWebcam(buildHourlyImages(24));
    dragSliderTo(x);
    const images = buildHourlyImages(24, '2027-01-13T15:00:00Z');
    server.responses['/webcams'] = { webcams: [buildWebcam({ images })] };

    await flushUpdates(() => setTime('2027-01-13T15:00:00Z'));

    expect(getFrameFileNames()).toEqual([fileName]);
  });
});

describe('playback', () => {
  beforeEach(async () => {
    await renderWebcam(buildHourlyImages(2));
    await pressRole('button', 'Play the last 24 hours');
  });

  it('waits for a frame that is still loading', () => {
    act(() => jest.advanceTimersByTime(2000));

    expect(getFrameFileNames()).toEqual(['2027-01-13T12.webp']);
  });

  it('continues after a frame that failed to load', () => {
    fireEvent(screen.getByTestId('webcam-frame'), 'error', { nativeEvent: { error: 'HTTP 404' } });
    advanceOneFrame();

    expect(getFrameFileNames()).toEqual(['2027-01-13T13.webp']);
  });

  it('stops at the latest frame', () => {
    finishFrameLoad();
    advanceOneFrame();
    finishFrameLoad();
    advanceOneFrame();
    finishFrameLoad();

    expect(getFrameFileNames()).toEqual(['2027-01-13T14.webp']);
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  it('stays on its frame after Pause', async () => {
    finishFrameLoad();

    await pressRole('button', 'Pause');
    advanceOneFrame();

    expect(getFrameFileNames()).toEqual(['2027-01-13T12.webp']);
  });
});
