import { captureState } from '../support/screenshots';

const POSITION_SWITCHES = {
  locationPermission: 'granted',
  position: { point: [-63.0312, 48.5871] },
};

// Each entry is [name, options of openApp, key of a text that the state shows].
const STATES = [
  ['first-run', { isFirstRun: true }, 'settings.firstRun.title'],
  ['more', { path: 'more' }, 'settings.more.emergency'],
  ['settings', { path: 'settings', isSubscriber: true }, 'settings.thisPhone'],
  ['about', { path: 'about' }, 'settings.about.softwareCredit'],
  ['terms', { path: 'terms' }, 'settings.terms.sections.0.title'],
  ['privacy', { path: 'privacy' }, 'settings.privacy.sections.0.title'],
  ['emergency', { path: 'emergency', switchValues: POSITION_SWITCHES }, 'emergency.rescue.title'],
  ['emergency-no-access', { path: 'emergency' }, 'emergency.position.noAccess.title'],
  [
    'emergency-location-off',
    { path: 'emergency', switchValues: { hasLocationServices: false, isOffline: true } },
    'emergency.position.disabled.title',
  ],
];

for (const [name, options, textKey] of STATES) {
  captureState(
    name,
    async ({ page, t, openScreen }) => {
      await openScreen(options);
      await page.getByText(t(textKey)).waitFor();
      await page.waitForLoadState('networkidle');
    },
    { isFullLength: name === 'emergency' },
  );
}
