import { buildBulletin, buildBulletinResponse } from '../../tests/builders/bulletin';
import { buildRoutesResponse } from '../../tests/builders/routes';
import { setSwitchValues } from '../support/app';
import { routeConditions, waitUntilLoaded } from '../support/conditions';
import { captureResourceStates } from '../support/resourceStates';
import { captureState } from '../support/screenshots';

const TWO_DAYS_MS = 48 * 60 * 60 * 1000;
const ROUTE_PATH = 'routes/raven-couloir';
const EMPTY_BODIES = { routes: buildRoutesResponse([]), closures: { closures: [] } };
const FULL_LENGTH = { isFullLength: true };

for (const [name, emptyBody] of Object.entries(EMPTY_BODIES)) {
  captureResourceStates(name, {
    path: name,
    apiPath: `/${name}`,
    emptyBody,
    emptyTitleKey: `${name}.empty.title`,
  });

  captureState(name, async ({ page, openScreen }) => {
    await openScreen({ path: name, isSubscriber: true });
    await waitUntilLoaded(page);
  });

  captureState(`${name}-cached-free`, async ({ page, openScreen }) => {
    await openScreen({ path: name });
    await waitUntilLoaded(page);
    await setSwitchValues(page, { isOffline: true });
  });
}

captureState('routes-filter', async ({ page, t, openScreen }) => {
  await openScreen({ path: 'routes' });
  await page.getByRole('button', { name: t('routes.filters.ates') }).click();
  await page.getByRole('checkbox', { name: t('terms.ates.challenging') }).click();
});

captureState('routes-no-match', async ({ page, t, openScreen }) => {
  await openScreen({ path: 'routes' });
  await page.getByRole('textbox').fill('glacier');
  await page.getByText(t('routes.noResults.message')).waitFor();
});

function captureRouteState(name, options, reachState, captureOptions) {
  captureState(
    `route-${name}`,
    async (context) => {
      await context.openScreen({ path: ROUTE_PATH, isSubscriber: true, ...options });
      await waitUntilLoaded(context.page);
      await reachState?.(context);
    },
    captureOptions,
  );
}

captureRouteState('detail', {}, null, FULL_LENGTH);
captureRouteState('locked', { isSubscriber: false }, null, FULL_LENGTH);
captureRouteState('closed-outside-area', { path: 'routes/larch-uptrack' });
captureRouteState('withdrawn', { path: 'routes/withdrawn' });
captureRouteState('bulletin', { path: `${ROUTE_PATH}/bulletin` }, null, FULL_LENGTH);
captureRouteState('bulletin-locked', { path: `${ROUTE_PATH}/bulletin`, isSubscriber: false });
captureRouteState('expired-offline', {}, ({ page }) =>
  setSwitchValues(page, { isOffline: true, clockOffsetMs: TWO_DAYS_MS }),
);
captureRouteState('ates', {}, ({ page, t }) =>
  page.getByText(t('routes.ates.complex.title')).click(),
);
captureRouteState('photo', {}, async ({ page }) => {
  await page.mouse.click(160, 130);
  await page.getByRole('dialog').waitFor();
});

captureState(
  'route-bulletin-no-overlap',
  async ({ page, t, openScreen }) => {
    const options = await routeConditions(page);
    await openScreen({ path: 'routes/crystal-headwall/bulletin', isSubscriber: true, ...options });
    await page.getByText(t('routes.bulletin.noMatch')).waitFor();
  },
  FULL_LENGTH,
);

captureState('route-special-warning', async ({ page, openScreen }) => {
  const bulletin = buildBulletin({
    special_warning_en: 'Large natural avalanches are expected through Thursday.',
    special_warning_fr: 'De grosses avalanches naturelles sont attendues jusqu’à jeudi.',
  });
  const options = await routeConditions(page, {
    responses: { '/bulletin': buildBulletinResponse({ bulletin }) },
  });
  await openScreen({ path: ROUTE_PATH, ...options });
  await waitUntilLoaded(page);
});
