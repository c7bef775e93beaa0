import { buildBulletin, buildBulletinResponse, buildDay } from '../../tests/builders/bulletin';
import { setSwitchValues } from '../support/app';
import { getClockSwitches, routeConditions } from '../support/conditions';
import { captureState } from '../support/screenshots';

const SCREEN_PATHS = { conditions: '', bulletin: 'bulletin' };

function buildResponses(bulletinOverrides) {
  return { '/bulletin': buildBulletinResponse({ bulletin: buildBulletin(bulletinOverrides) }) };
}

function buildRatingsState(ratings, textKey) {
  const days = ['2027-01-13', '2027-01-14', '2027-01-15'].map((date) => buildDay(date, ratings));
  return { responses: buildResponses({ days }), textKey };
}

// The screen has reached a state when it shows the translation of `textKey`.
const STATES = {
  'ratings-5-4-3': buildRatingsState([5, 4, 3], 'bulletin.danger.5'),
  'ratings-2-1-1': buildRatingsState([2, 1, 1], 'bulletin.danger.2'),
  'ratings-none': buildRatingsState(
    ['no_rating', 'spring', 'early_season'],
    'bulletin.unrated.spring',
  ),
  tomorrow: { time: '2027-01-13T00:00:00Z', textKey: 'bulletin.danger.2' },
  expired: { time: '2027-01-14T11:00:00Z', textKey: 'bulletin.expired.title' },
  'all-days-past': { time: '2027-01-17T14:00:00Z', textKey: 'bulletin.expired.title' },
  'season-ended': {
    time: '2027-07-10T14:00:00Z',
    responses: { '/bulletin': buildBulletinResponse({ season_ended: true }) },
    textKey: 'bulletin.seasonEnded.title',
  },
  'special-warning': {
    responses: buildResponses({
      special_warning_en: 'Large avalanches may reach valley trails this weekend.',
      special_warning_fr:
        'De grosses avalanches pourraient atteindre les sentiers en fin de semaine.',
    }),
    textKey: 'bulletin.specialWarning',
  },
  amendment: {
    responses: buildResponses({
      amended_at: '2027-01-13T12:30:00Z',
      amendment_en: 'Treeline raised to Considerable after overnight wind.',
      amendment_fr: 'Indice relevé à Considérable à la limite forestière après le vent de la nuit.',
    }),
    textKey: 'bulletin.danger.2',
  },
};

function waitForText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last().waitFor();
}

for (const [screenName, path] of Object.entries(SCREEN_PATHS)) {
  captureState(
    screenName,
    async ({ page, t, openScreen }) => {
      await openScreen({ path });
      await waitForText(page, t('terms.band.alpine'));
      await page.waitForLoadState('networkidle');
    },
    { isFullLength: true },
  );

  for (const [stateName, { textKey, ...state }] of Object.entries(STATES)) {
    captureState(`${screenName}-${stateName}`, async ({ page, t, openScreen }) => {
      await openScreen({ path, ...(await routeConditions(page, state)) });
      await waitForText(page, t(textKey));
    });
  }
}

captureState('bulletin-expired-offline', async ({ page, t, openScreen }) => {
  await openScreen({ path: 'bulletin', ...(await routeConditions(page)) });
  await waitForText(page, t('bulletin.problems'));
  await setSwitchValues(page, { isOffline: true, ...getClockSwitches('2027-01-14T00:00:00Z') });
  await waitForText(page, t('bulletin.expired.title'));
});

const EXPLAINED_TERM_KEYS = {
  danger: 'bulletin.danger.3',
  problem: 'bulletin.problemType.wind_slab',
};

for (const [topic, termKey] of Object.entries(EXPLAINED_TERM_KEYS)) {
  captureState(`bulletin-${topic}-explanation`, async ({ page, t, openScreen }) => {
    await openScreen({ path: 'bulletin', ...(await routeConditions(page)) });
    await page
      .getByRole('button', { name: t(termKey) })
      .last()
      .click();
    await waitForText(page, t('glossary.dismiss'));
  });
}
