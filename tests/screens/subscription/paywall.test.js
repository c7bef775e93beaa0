import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '../../../services/billing';
import { createTestEnvironment } from '../../support/createTestEnvironment';
import { pressRole, pressText } from '../../support/pressElement';
import { launchApp, renderApp } from '../../support/renderApp';
import { renderRoutes } from '../../support/renderRoutes';

const renderPaywall = (options) => renderApp({ path: 'subscription', ...options });

it.each([
  ['en', ['$29.99', '$7.99']],
  ['fr', ['29,99 $', '7,99 $']],
])('shows the store’s prices in %s', async (language, expectedPrices) => {
  await renderPaywall({ language });

  for (const price of expectedPrices) expect(screen.getByText(price)).toBeVisible();
});

it('tells a screen reader that the products are loading', async () => {
  const environment = createTestEnvironment();
  environment.services.billing.getProducts = () => new Promise(() => {});

  await launchApp(environment, 'subscription');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

it('purchases the selected product', async () => {
  const { switches } = await renderPaywall();

  await pressText('Monthly');
  await pressText('Subscribe');

  expect(switches.getValues().storeSubscription.product_id).toBe('monthly');
});

it('returns to the originating route, unlocked, after a purchase', async () => {
  await renderRoutes();
  await pressText('Unlock this route');

  await pressRole('button', 'Subscribe');

  expect(screen.getByText('Corniced entrance.')).toBeVisible();
});

it('returns to the originating route, unlocked, after a restore', async () => {
  const { switches } = await renderRoutes();
  await pressText('Unlock this route');
  switches.setValues({
    storeSubscription: { product_id: 'annual', expires_at: '2027-12-01T17:00:00Z' },
  });

  await pressText('Restore purchase');

  expect(screen.getByText('Corniced entrance.')).toBeVisible();
});

it('changes no text after a cancelled purchase', async () => {
  const listTexts = () => screen.getAllByText(/./).map(({ props }) => props.children);
  await renderPaywall({ switchValues: { purchaseOutcome: 'cancel' } });
  const initialTexts = listTexts();

  await pressText('Subscribe');

  expect(listTexts()).toEqual(initialTexts);
});

it('asks to retry after a failed purchase', async () => {
  await renderPaywall({ switchValues: { purchaseOutcome: 'fail' } });

  await pressText('Subscribe');

  expect(
    screen.getByText('Check your connection and payment method, then try again.'),
  ).toBeVisible();
});

it('loads the products on Retry once the store is reachable', async () => {
  const { switches } = await renderPaywall({ switchValues: { isStoreReachable: false } });
  switches.setValues({ isStoreReachable: true });

  await pressText('Retry');

  expect(screen.getByText('$29.99')).toBeVisible();
});

it('reports the store as unavailable with the production billing', async () => {
  const environment = createTestEnvironment();
  environment.services.billing = unavailableBilling;
  await launchApp(environment, 'subscription');

  await pressText('Restore purchase');

  expect(screen.getByText('The store is unavailable')).toBeVisible();
});

it('shows a subscriber the expiry date in place of the products', async () => {
  await renderPaywall({ isSubscriber: true });

  expect(screen.getByText('Active until December 1, 2027')).toBeVisible();
  expect(screen.queryByText('Subscribe')).toBeNull();
});
