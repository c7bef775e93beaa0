import { screen } from '@testing-library/react-native';

import { buildPhoto, buildRoute } from '../../builders/routes';
import { renderRoutes } from '../../support/renderRoutes';

const OTHER_LOCKED_VALUES = {
  difficulty: 1,
  characteristics_en: 'Open glades.',
  elevation_gain_m: 55,
  elevation_loss_m: 120,
  length_km: 3.4,
  max_slope_deg: 18,
  aspect: 'W',
  profile: [],
  cells: ['W_below'],
  overhead_cells: ['N_alpine'],
  photos: [
    buildPhoto({ url: '/files/a.webp', thumbnail_url: '/files/b.webp', caption_en: 'Glades' }),
  ],
};

/** Returns every rendered text, accessibility label and image source. */
async function renderContent(path, route, isSubscriber) {
  await renderRoutes({ path, routes: [route], isSubscriber });
  const content = screen.root
    .findAll(({ type }) => typeof type === 'string')
    .map(({ children, props }) => [
      children.filter((child) => typeof child === 'string'),
      props.accessibilityLabel ?? props['aria-label'],
      props.source,
    ]);
  screen.unmount();
  return content;
}

describe.each(['routes', 'routes/raven-couloir', 'routes/raven-couloir/bulletin'])('%s', (path) => {
  it('is independent of the locked values for a free user', async () => {
    expect(await renderContent(path, buildRoute(OTHER_LOCKED_VALUES), false)).toEqual(
      await renderContent(path, buildRoute(), false),
    );
  });

  it('depends on them for a subscriber', async () => {
    expect(await renderContent(path, buildRoute(OTHER_LOCKED_VALUES), true)).not.toEqual(
      await renderContent(path, buildRoute(), true),
    );
  });
});

it('shows a free user the details of a route that is not premium', async () => {
  await renderRoutes({ routes: [buildRoute({ premium: false })] });

  expect(screen.getByText('Corniced entrance.')).toBeVisible();
});
