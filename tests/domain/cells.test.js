import { getAspect } from '../../domain/cells';

it.each([
  [-10, 'N'],
  [-90, 'W'],
  [22.4, 'N'],
  [22.5, 'NE'],
  [337.5, 'N'],
  [360, 'N'],
])('maps a bearing of %d° to %s', (bearing, aspect) => {
  expect(getAspect(bearing)).toBe(aspect);
});
