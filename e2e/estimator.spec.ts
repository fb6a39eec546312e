import { expect, test } from './support/app';

test('the estimator places a quote on a range streamed through Django', async ({ app }) => {
  await app.open('/', { samples: ['plan', 'profile'] });
  await app.press('Fair price');
  await app.press('Knee MRI');
  await app.fill('Your quote', '1,900');
  await app.runTool();

  await expect(app.getText('Typical price near 44240')).toBeVisible();
  await expect(app.getText('Your quote is about $800 above typical')).toBeVisible();
  await expect(app.getText('You would pay about $860.00')).toBeVisible();
});
