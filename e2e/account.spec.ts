import { createTherapyDenialText } from '../dev/samples/denial-texts';
import { App, expect, test } from './support/app';
import { addPlan, finishOnboarding, returnToTabs, scanPage } from './support/steps';

const PASSPHRASE = 'maple river copper lantern';

async function fillCoverageForm(app: App, procedure: string): Promise<void> {
  await app.press('Coverage');
  await app.fill('What care do you need?', procedure);
}

async function runCoverage(app: App, procedure: string): Promise<void> {
  await fillCoverageForm(app, procedure);
  await app.runTool();
  await expect(app.getText('Sample answer from the mock server')).toBeVisible();
  await returnToTabs(app);
}

async function exportBackup(app: App): Promise<number[]> {
  await app.press(/^Make a backup/);
  await app.fill('Passphrase', PASSPHRASE);
  await app.fill('Passphrase again', PASSPHRASE);
  await app.press('Encrypt and share');
  await expect(app.getText('Your backup is ready')).toBeVisible();
  return app.page.evaluate(() => Array.from(window.evenbill.fakes.backupFiles.sharedBytes!));
}

test('journey 7: a user runs out of free runs, subscribes, goes offline and moves to a new phone', async ({
  app,
  browser,
}) => {
  await finishOnboarding(app);
  await addPlan(app);
  await app.press(/^No bills yet/);
  await scanPage(app, createTherapyDenialText('2027-01-10'));
  await app.press('Continue without AI, free');
  await expect(app.getText('Reminder set for March 27')).toBeVisible();
  await returnToTabs(app);

  await test.step('three free runs lead to the Paywall', async () => {
    for (const procedure of ['Knee MRI', 'Colonoscopy', 'Chest X-ray']) {
      await runCoverage(app, procedure);
    }
    await fillCoverageForm(app, 'Sleep study');
    await app.press('Run');
    await expect(app.getText('No free runs left')).toBeVisible();
  });

  await test.step('a purchase returns to the filled-in form, and a fourth run works', async () => {
    await app.press('Subscribe');
    await expect(app.getField('What care do you need?')).toHaveValue('Sleep study');
    await app.runTool();
    await expect(app.getText('Sample answer from the mock server')).toBeVisible();
  });

  const backupBytes = await test.step('Premium and backup work offline', async () => {
    await app.setOnline(false);
    await returnToTabs(app);
    await app.press('Settings');
    await expect(app.getText('4 of 100')).toBeVisible();
    return exportBackup(app);
  });
  const purchase = await app.page.evaluate(() => window.evenbill.fakes.billing.accountPurchase);

  const newPhone = new App(await browser.newPage());
  await newPhone.open('/', { samples: [] });
  await newPhone.page.evaluate(
    (transfer) => {
      window.evenbill.fakes.backupFiles.sharedBytes = Uint8Array.from(transfer.backupBytes);
      window.evenbill.fakes.billing.accountPurchase = transfer.purchase;
    },
    { backupBytes, purchase },
  );

  await test.step('the new phone restores the records and their reminders', async () => {
    await newPhone.press('I understand');
    await newPhone.press(/Restore from a backup/);
    await newPhone.press('Choose a file');
    await newPhone.fill('Passphrase', PASSPHRASE);
    await newPhone.press('Open the backup');
    await newPhone.press('Restore this backup');
    await expect(newPhone.getText('left on your deductible')).toBeVisible();
    await newPhone.page.waitForFunction(() => window.evenbill.fakes.reminders.scheduled.length > 0);
    await newPhone.press('Saved');
    await expect(newPhone.getText('Sleep study')).toBeVisible();
  });

  await test.step('Premium comes from the store, not from the backup', async () => {
    await newPhone.press('Settings');
    await newPhone.press('Get Premium');
    await newPhone.press('Restore purchases');
    await expect(newPhone.getText('runs used today')).toBeVisible();
  });
});

test('the 101st run of a day shows that the daily limit is reached', async ({ app, page }) => {
  await app.open('/settings', { samples: ['plan'] });
  await app.press('Get Premium');
  await app.press('Subscribe');
  await expect(app.getText('runs used today')).toBeVisible();
  await app.press('Home');
  const firstRequest = page.waitForRequest(
    (request) => request.url().endsWith('/v1/runs') && request.method() === 'POST',
  );
  await runCoverage(app, 'Knee MRI');

  // These bypass the cached count, so it is the server that refuses the next run.
  await page.evaluate(
    async (body) => {
      const options = { onDelta() {}, stopSignal: new AbortController().signal };
      const runTool = () => window.evenbill.services.api.streamRun(body, options);
      for (let runCount = 1; runCount < 100; runCount += 3) {
        await Promise.all([runTool(), runTool(), runTool()]);
      }
    },
    (await firstRequest).postDataJSON(),
  );

  await fillCoverageForm(app, 'Colonoscopy');
  await app.runTool();
  await expect(app.getText('Daily limit reached')).toBeVisible();
});

test('a first launch offline registers the device once it is online', async ({ app, page }) => {
  await page.route('**/v1/**', (route) => route.abort());
  await app.open('/', { samples: ['plan'] });
  await app.setOnline(false);
  await expect(app.getText('left on your deductible')).toBeVisible();

  await page.unroute('**/v1/**');
  const registration = page.waitForResponse((reply) => reply.url().endsWith('/v1/devices'));
  await app.setOnline(true);
  expect((await registration).status()).toBe(201);
});

test('Premium survives a device token that the server no longer knows', async ({ app, page }) => {
  await app.open('/settings');
  await app.press('Get Premium');
  await app.press('Subscribe');
  await expect(app.getText('runs used today')).toBeVisible();

  await page.evaluate(() => localStorage.setItem('evenbill.token', 'unknown-token'));
  const purchase = page.waitForResponse((reply) => reply.url().endsWith('/v1/purchases'));
  await app.setOnline(false);
  await app.setOnline(true);
  expect(await (await purchase).json()).toMatchObject({ premium: true });
});

test('the Saved tab loads further pages of 5,000 results as it scrolls', async ({ app, page }) => {
  await app.open('/saved', { samples: ['manyListedResults'] });
  const list = page.getByTestId('result-list');
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(app.getText(/Nov \d+, 2026/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});
