import { test } from '../support/app';
import { captureScreen } from '../support/capture';

test('onboarding', async ({ app }) => {
  await app.open('/', { samples: [] });
  await captureScreen(app, 'onboarding/welcome', { isMain: true });
  await app.press('I understand');
  await app.fill('ZIP code', '442');
  await app.press('Get started');
  await captureScreen(app, 'onboarding/setup', { isMain: true });
});

test('a first plan', async ({ app }) => {
  await app.open();
  await captureScreen(app, 'home/empty', { isMain: true });
  await app.press('Plans');
  await captureScreen(app, 'plans/list-empty');
  await app.press('Add a plan');
  await captureScreen(app, 'plans/editor-new', { isMain: true });
  await app.fill('Coinsurance', '80');
  await app.press('Save');
  await captureScreen(app, 'plans/editor-errors');
  await app.press('Deductible');
  await captureScreen(app, 'plans/definition');
});

test('a household', async ({ app }) => {
  await app.open('/', { samples: ['profile', 'endedPlan', 'plan', 'bills', 'appeal'] });
  await captureScreen(app, 'home/household', { isMain: true });
  await app.press('Plans');
  await captureScreen(app, 'plans/list');
  await app.press(/2027 · \$1,500/);
  await app.fill('Price of the care', '1,400');
  await captureScreen(app, 'plans/detail', { isMain: true });
  await app.press('Edit');
  await app.press('More');
  await captureScreen(app, 'plans/editor-more');
});

test('an ended plan', async ({ app }) => {
  await app.open('/', { samples: ['endedPlan'] });
  await captureScreen(app, 'home/ended-plan');
});

test('extreme values', async ({ app }) => {
  await app.open('/', { samples: ['extremePlan'] });
  await captureScreen(app, 'home/extreme', { isMain: true });
  await app.press(/Consolidated/);
  await app.fill('Price of the care', '10,000,000');
  await captureScreen(app, 'plans/detail-extreme', { isMain: true });
});

test('recovery', async ({ app }) => {
  await app.open('/', { isDatabaseBroken: true });
  await captureScreen(app, 'app/recovery');
});
