import { expect, test } from './support/app';

test('plans FSA money on December 10 and stays right on January 10', async ({ app, page }) => {
  await app.open('/', { samples: ['plan'], now: '2026-12-10T10:00' });
  await app.press('Year-end');
  await app.press('I lose what is left');
  await app.runTool();
  await expect(app.getText('Use it by Dec 31, 2026, or you lose it.')).toBeVisible();
  await expect(app.getText('Glasses or contacts')).toBeVisible();
  await app.press('Use $640 of your FSA');

  await page.addInitScript(() => {
    window.evenbillOptions = { now: '2027-01-10T10:00' };
  });
  await page.reload();

  await expect(app.getText('New care no longer counts.')).toBeVisible({ timeout: 45_000 });
  await expect(page.getByRole('checkbox', { name: 'Use $640 of your FSA' })).toBeChecked();
  await expect(app.getText('Glasses or contacts')).toBeHidden();
});
