import { expect, test, type App } from './support/app';

async function finishOnboarding(app: App) {
  await app.open('/', { samples: [] });
  await app.press('I understand');
  await app.press('Get started');
}

async function addPlan(app: App) {
  await app.press('Add a plan');
  await app.fill('Plan name', 'Lakeside PPO');
  await app.fill('Deductible', '1,500');
  await app.fill('Out-of-pocket max', '6000');
  await app.fill('Coinsurance', '20');
  await app.fill('Deductible met so far', '900');
  await app.press('Save');
  await expect(app.getText('left on your deductible')).toBeVisible();
}

test('acceptance 1: a fresh install shows no bills and the prompt to add a plan', async ({
  app,
}) => {
  await finishOnboarding(app);
  await expect(app.getText('Add your insurance plan to get started')).toBeVisible();
  await expect(app.getText('No bills yet')).toBeVisible();
});

test('acceptance 2: a saved plan is in Plan List after a restart', async ({ app, page }) => {
  await finishOnboarding(app);
  await addPlan(app);
  await page.reload();
  await app.press('Plans');
  await expect(app.getText('$1,500 deductible, then 20%')).toBeVisible();
});

test('a newcomer adds a plan and streams a knee MRI answer through Django', async ({ app }) => {
  await finishOnboarding(app);
  await addPlan(app);
  await app.press('Coverage');
  await app.fill('What care do you need?', 'Knee MRI');
  await app.press('More');
  await app.fill('Quoted price', '1400');
  await app.runTool();
  await expect(app.getText('$760.00')).toBeVisible();
  await expect(app.getText('Sample answer from the mock server')).toBeVisible();
  await app.page.goto('/');
  await expect(app.getText('2 free runs left')).toBeVisible();
});

test('a run that is open when the app closes keeps its text and offers Retry', async ({
  app,
  page,
}) => {
  await app.open('/tools/coverage', { samples: ['plan'], scenario: 'timeout' });
  await app.fill('What care do you need?', 'Knee MRI');
  await app.press('Run');
  await expect(app.getText('Sample answer from the mock server')).toBeVisible();
  // The text is stored once a second.
  await page.waitForTimeout(1500);
  await page.reload();
  await expect(app.getText('Evenbill closed before the answer finished')).toBeVisible();
  await expect(app.getText('Sample answer from the mock server')).toBeVisible();
});
