import type { BILLING_OUTCOMES } from '../../dev/fakes/billing';
import { test, type App } from '../support/app';
import { captureScreen } from '../support/capture';

const PASSPHRASE = 'maple river copper lantern';

async function subscribeWithOutcome(
  app: App,
  outcome: (typeof BILLING_OUTCOMES)[number],
): Promise<void> {
  await app.page.evaluate((value) => (window.evenbill.fakes.billing.outcome = value), outcome);
  await app.press('Subscribe');
}

async function reopenPaywall(app: App): Promise<void> {
  await app.press(/Not now|Close/);
  await app.navigate('/paywall');
}

test('saved', async ({ app }) => {
  await app.open('/saved', { samples: ['listedResults'] });
  await captureScreen(app, 'saved/list', { isMain: true });
  await app.press('Actions for Knee MRI');
  await captureScreen(app, 'saved/menu');
  await app.press('Rename');
  await captureScreen(app, 'saved/rename');
  await app.press('Close');
  await app.press('Recent');
  await captureScreen(app, 'saved/recent', { isMain: true });
  await app.fill('Search results', 'dental');
  await captureScreen(app, 'saved/no-match');
  await app.navigate('/settings');
  await app.press(/Delete all data/);
  await app.getText('Add your insurance plan').waitFor();
  await app.press('Saved');
  await app.getText('All data deleted').waitFor({ state: 'hidden' });
  await captureScreen(app, 'saved/empty');
});

test('settings', async ({ app }) => {
  await app.open('/settings', { samples: ['profile'] });
  await captureScreen(app, 'settings/free', { isMain: true });
  await app.press(/Region/);
  await captureScreen(app, 'settings/region');
  await app.press('Cancel');
  await app.press(/How your data is handled/);
  await captureScreen(app, 'settings/privacy', { isMain: true });
});

test('paywall', async ({ app }) => {
  await app.open('/settings');
  await app.page.evaluate(() => (window.evenbill.fakes.billing.delayMs = 60_000));
  await app.press('Get Premium');
  await captureScreen(app, 'paywall/loading');
  await app.page.evaluate(() => (window.evenbill.fakes.billing.delayMs = 0));
  await app.page.reload();
  await app.getText('$6.99').waitFor();
  await captureScreen(app, 'paywall/offer', { isMain: true });
  for (const outcome of ['cancelled', 'refused', 'deferred', 'failed'] as const) {
    await subscribeWithOutcome(app, outcome);
    await captureScreen(app, `paywall/${outcome}`);
  }
  await app.press('Restore purchases');
  await captureScreen(app, 'paywall/nothing-to-restore');
  await app.setOnline(false);
  await captureScreen(app, 'paywall/offline');
  await app.setOnline(true);

  await app.page.route('**/v1/purchases', (route) => route.abort());
  await subscribeWithOutcome(app, 'purchased');
  await app.getText('Your purchase is safe').waitFor();
  await captureScreen(app, 'paywall/awaiting-server');
  await app.page.unroute('**/v1/purchases');
  await app.setOnline(false);
  await app.setOnline(true);
  await app.getText('You have Premium').waitFor();
  await captureScreen(app, 'paywall/premium');
  await app.navigate('/settings');
  await app.getText('runs used today').waitFor();
  await captureScreen(app, 'settings/premium');

  await app.page.evaluate(async () => {
    const { fakes, services } = window.evenbill;
    fakes.billing.devicePurchase = null;
    await services.api.submitPurchase({
      store: 'apple',
      receipt: 'fake-receipt:2027-01-04T17:00:00Z',
    });
  });
  await app.navigate('/paywall');
  await app.getText('Ended Jan 4').waitFor();
  await captureScreen(app, 'paywall/expired');
  await app.page.evaluate(() => (window.evenbill.fakes.billing.product = null));
  await reopenPaywall(app);
  await app.getText('Purchases aren’t available').waitFor();
  await captureScreen(app, 'paywall/unavailable');
});

test('backup', async ({ app }) => {
  await app.open('/settings', { samples: ['plan', 'bills', 'appeal', 'listedResults'] });
  await app.press(/Make a backup/);
  await captureScreen(app, 'backup/form', { isMain: true });
  await app.fill('Passphrase', 'short');
  await app.press('Encrypt and share');
  await captureScreen(app, 'backup/invalid');
  await app.fill('Passphrase', PASSPHRASE);
  await app.fill('Passphrase again', PASSPHRASE);
  const resumeEncryption = await app.page.evaluateHandle(() => {
    const { cipher } = window.evenbill.fakes;
    const { importKey } = cipher;
    let resume = (): void => {};
    const pause = new Promise<void>((resolve) => (resume = resolve));
    cipher.importKey = (keyBytes) => pause.then(() => importKey(keyBytes));
    return resume;
  });
  await app.press('Encrypt and share');
  await captureScreen(app, 'backup/progress');
  await resumeEncryption.evaluate((resume) => resume());
  await app.getText('Your backup is ready').waitFor();
  await captureScreen(app, 'backup/ready');

  await app.press('Done');
  await app.press(/Restore from a backup/);
  await captureScreen(app, 'restore/start');
  await app.press('Choose a file');
  await app.fill('Passphrase', 'not the passphrase');
  await app.press('Open the backup');
  await app.getText('That passphrase isn’t right').waitFor();
  await captureScreen(app, 'restore/wrong-passphrase');
  await app.fill('Passphrase', PASSPHRASE);
  await app.press('Open the backup');
  await app.getText('The file is complete').waitFor();
  await captureScreen(app, 'restore/review', { isMain: true });
  await app.page.evaluate(() => (window.evenbill.fakes.backupFiles.sharedBytes = Uint8Array.of(1)));
  await app.press('Restore this backup');
  await app.getText('Your records are restored').waitFor();
  await app.getText('Your records are restored').waitFor({ state: 'hidden' });
  await app.navigate('/restore');
  await app.press('Choose a file');
  await app.getText('This isn’t an Evenbill backup').waitFor();
  await captureScreen(app, 'restore/foreign-file');
});

test('lock', async ({ app }) => {
  const setVisibility = (state: string): Promise<void> =>
    app.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);

  await app.open('/settings', { samples: ['lockEnabled'] });
  await setVisibility('hidden');
  await captureScreen(app, 'lock/locked', { isMain: true });
  await app.page.evaluate(() =>
    Object.assign(window.evenbill.fakes.authenticator, { hasPasscode: false, isAccepted: false }),
  );
  await setVisibility('visible');
  await captureScreen(app, 'lock/no-passcode');
  await app.press('Continue without the lock');
  await captureScreen(app, 'settings/no-passcode');
});
