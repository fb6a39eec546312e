import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getEntitlement } from '@/db/entitlement';
import { getPendingPurchase, savePendingPurchase } from '@/db/pending-purchase';
import { unavailableBilling } from '@/services/native/billing';
import { createFakePurchase } from '@dev/fakes/billing';
import {
  advanceTime,
  createTestServices,
  pressButton,
  renderApp,
  setEntitlement,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

const RETRY_INTERVAL_MS = 15_000;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices(['onboarded', 'plan']);
  setEntitlement(services, { freeRunsUsed: 3 });
});

const isPremium = () => getEntitlement(services.database).premium;
const getSubscribeButton = () => screen.getByRole('button', { name: 'Subscribe' });

describe('the offer', () => {
  test('shows the store’s price, the renewal terms and the fair-use cap', async () => {
    services.billing.product = { price: '59,99 €', period: 'year' };
    await renderApp(services, '/paywall');
    expect(screen.getByText(/Renews at 59,99 € a year.*Fair use is 100 runs/)).toBeOnTheScreen();
  });

  test('cannot be bought while the price is loading', async () => {
    services.billing.delayMs = 60_000;
    await renderApp(services, '/paywall');
    expect(screen.getByRole('button', { name: 'Getting the price' })).toBeDisabled();
  });

  test('asks for the price again after the store failed', async () => {
    services.billing.isDown = true;
    await renderApp(services, '/paywall');
    services.billing.isDown = false;
    await pressButton('Try again');
    expect(screen.getByText('$6.99')).toBeOnTheScreen();
  });

  test('says that purchases are unavailable with the production billing', async () => {
    await renderApp({ ...services, billing: unavailableBilling }, '/paywall');
    expect(screen.getByText('Purchases aren’t available right now')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  test('needs a connection', async () => {
    services.network.setOnline(false);
    await renderApp(services, '/paywall');
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  test('is replaced by the subscription for a premium user', async () => {
    setEntitlement(services, { premium: true, expiresAt: '2027-02-09T17:00:00Z' });
    await renderApp(services, '/paywall');
    expect(screen.getByText('Paid through Feb 9, 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('returns offline once the cached subscription has expired', async () => {
    setEntitlement(services, { premium: true, expiresAt: '2027-01-04T17:00:00Z' });
    services.network.setOnline(false);
    await renderApp(services, '/paywall');
    expect(screen.getByText('Ended Jan 4, 2027')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('returns the user to the filled-in form', async () => {
    const app = await renderApp(services, '/tools/coverage');
    await typeText('What care do you need?', 'Knee MRI');
    await pressButton('Run');
    await pressButton('Subscribe');
    expect([app.getPathname(), isPremium()]).toEqual(['/tools/coverage', true]);
    expect(screen.getByDisplayValue('Knee MRI')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'The store declined the payment'],
    ['deferred', 'Waiting for the store'],
    ['failed', 'The store couldn’t finish'],
  ] as const)('that is %s is explained and grants nothing', async (outcome, expectedTitle) => {
    services.billing.outcome = outcome;
    await renderApp(services, '/paywall');
    await pressButton('Subscribe');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(isPremium()).toBe(false);
  });

  test('is not undone by a slower entitlement request', async () => {
    const staleEntitlement = await services.api.getEntitlement();
    const answerLate = () =>
      new Promise<typeof staleEntitlement>((resolve) =>
        setTimeout(resolve, 5000, staleEntitlement),
      );
    jest.spyOn(services.api, 'getEntitlement').mockImplementationOnce(answerLate);
    await renderApp(services, '/paywall');
    await pressButton('Subscribe');
    services.billing.devicePurchase = null;
    await advanceTime(5000);
    expect(isPremium()).toBe(true);
  });

  test('whose receipt the server refuses is explained and not kept', async () => {
    services.api.purchaseFailure = 'invalid_receipt';
    await renderApp(services, '/paywall');
    await pressButton('Subscribe');
    expect(screen.getByText('The store didn’t confirm this subscription')).toBeOnTheScreen();
    expect(getPendingPurchase(services.database)).toBeNull();
  });
});

describe('a purchase that the server did not receive', () => {
  async function subscribeWithoutServer(): Promise<void> {
    services.api.purchaseFailure = 'network';
    await renderApp(services, '/paywall');
    await pressButton('Subscribe');
    services.api.purchaseFailure = null;
    services.billing.isDown = true;
  }

  test('is not offered for sale again', async () => {
    await subscribeWithoutServer();
    expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('is retried on a tap, without a second charge', async () => {
    await subscribeWithoutServer();
    await pressButton('Turn on Premium');
    expect([isPremium(), services.billing.chargeCount]).toEqual([true, 1]);
  });

  test('is retried by itself after the Paywall has closed', async () => {
    await subscribeWithoutServer();
    await act(() => router.replace('/'));
    await advanceTime(RETRY_INTERVAL_MS);
    expect(isPremium()).toBe(true);
  });

  test('is retried at the next launch', async () => {
    savePendingPurchase(services.context, createFakePurchase());
    await renderApp(services);
    expect([isPremium(), getPendingPurchase(services.database)]).toEqual([true, null]);
  });
});

describe('an existing subscription', () => {
  test('is restored from the store account', async () => {
    services.billing.accountPurchase = createFakePurchase();
    await renderApp(services, '/paywall');
    await pressButton('Restore purchases');
    expect(isPremium()).toBe(true);
  });

  test('is reported when there is none to restore', async () => {
    await renderApp(services, '/paywall');
    await pressButton('Restore purchases');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('reaches the server at launch after the store renewed it', async () => {
    services.billing.devicePurchase = createFakePurchase();
    await renderApp(services);
    expect(isPremium()).toBe(true);
  });
});
