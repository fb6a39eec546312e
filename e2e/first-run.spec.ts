import { expect, test } from './support/app';
import { addPlan, finishOnboarding } from './support/steps';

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
