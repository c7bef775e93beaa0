import { screen } from '@testing-library/react-native';

import { buildHourlyImages } from '../builders/webcams';
import { dragSliderTo, getFrameFileNames, renderWebcam } from '../support/renderConditions';

it('limits a subscriber’s slider to the last 24 of 30 hours', async () => {
  await renderWebcam(buildHourlyImages(30));

  dragSliderTo(-500);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Tue 09:00 · 24\u00A0h ago',
  });
  expect(getFrameFileNames()).toEqual(['2027-01-12T14.webp']);
});

it('shows a free user the latest image only, with a lock', async () => {
  await renderWebcam(buildHourlyImages(30), { isSubscriber: false });

  expect(getFrameFileNames()).toEqual(['2027-01-13T14.webp']);
  expect(screen.queryByRole('adjustable')).toBeNull();
  expect(screen.getByRole('button', { name: 'Unlock the last 24 hours' })).toBeOnTheScreen();
});
