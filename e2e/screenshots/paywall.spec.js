import { captureState } from '../support/screenshots';

const path = 'subscription';

captureState('paywall', async ({ page, t, openScreen }) => {
  await openScreen({ path });
  await page.getByText(t('paywall.benefits.routes', { count: 136 })).waitFor();
});

captureState('paywall-subscribed', async ({ page, t, openScreen }) => {
  await openScreen({ path, isSubscriber: true });
  await page.getByText(t('paywall.subscribed')).waitFor();
});

captureState('paywall-failed', async ({ page, t, openScreen }) => {
  await openScreen({ path, switchValues: { purchaseOutcome: 'fail' } });
  await page.getByRole('button', { name: t('paywall.subscribe') }).click();
  await page.getByText(t('paywall.problem.purchaseFailed.title')).waitFor();
});

captureState('paywall-no-history', async ({ page, t, openScreen }) => {
  await openScreen({ path });
  await page.getByText(t('paywall.restore')).click();
  await page.getByText(t('paywall.problem.notFound.title')).waitFor();
});

captureState('paywall-unavailable', async ({ page, t, openScreen }) => {
  await openScreen({ path, switchValues: { isStoreReachable: false } });
  await page.getByText(t('paywall.problem.storeUnavailable.title')).waitFor();
});
