import { API_URL } from '../support/addresses';
import { captureResourceStates } from '../support/resourceStates';
import { captureState } from '../support/screenshots';

function capturePath(name, path, textKey, options) {
  captureState(
    name,
    async ({ page, t, openScreen }) => {
      await openScreen({ path });
      await page
        .getByText(t(textKey, { minutes: 1 }), { exact: true })
        .first()
        .waitFor();
    },
    options,
  );
}

capturePath('guide', 'guide', 'guide.startReading');
capturePath('guide-chapter', 'guide/chapters/2', 'guide.readingTime');
capturePath('guide-page', 'guide/pages/terrain_exposure-scale', 'guide.next', {
  isFullLength: true,
});
capturePath(
  'guide-page-match',
  'guide/pages/emergency_companion-rescue?query=signal',
  'guide.next',
  { isFullLength: true },
);
capturePath('guide-page-missing', 'guide/pages/removed', 'guide.missing.title');

for (const [name, query] of Object.entries({
  'guide-search': 'plateau',
  'guide-search-empty': 'gondola',
})) {
  captureState(name, async ({ page, t, openScreen }) => {
    await openScreen({ path: 'guide' });
    await page.getByLabel(t('guide.search')).fill(query);
    await page.getByText(t('guide.startReading')).waitFor({ state: 'hidden' });
  });
}

captureState('guide-cached', async ({ page, t, openScreen }) => {
  await openScreen({ path: 'guide/pages/terrain_exposure-scale' });
  await page.getByText(t('guide.next'), { exact: true }).waitFor();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openScreen({ path: 'guide', switchValues: { isOffline: true } });
  await page.getByText(t('guide.continueReading')).waitFor();
});

captureResourceStates('guide', {
  path: 'guide',
  apiPath: '/guide',
  emptyBody: { chapters: [], pages: [] },
  emptyTitleKey: 'guide.empty.title',
});
