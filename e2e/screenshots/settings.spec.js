import { captureState } from '../support/screenshots';

captureState('more', async ({ page, t, openScreen }) => {
  await openScreen({ path: 'more' });
  await page.getByRole('tab', { name: t('common.tabs.more') }).waitFor();
});
