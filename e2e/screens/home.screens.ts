import { test } from '../support/app';
import { captureScreen } from '../support/capture';

test('home', async ({ app }) => {
  await app.open();
  await captureScreen(app, 'home/empty', { isMain: true });
  await app.press('Add a plan');
  await captureScreen(app, 'plans/editor-new');
  await app.fill('Plan name', 'Lakeside PPO');
  await app.fill('Deductible', '1500');
  await app.fill('Out-of-pocket max', '6000');
  await app.fill('Coinsurance', '20');
  await app.press('More');
  await app.press('Add a copay');
  await app.fill('Copay', '20');
  await captureScreen(app, 'plans/editor-more');
  await app.press('Save');
  await captureScreen(app, 'home/plan');
});
