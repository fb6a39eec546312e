import { expect, test } from './support/app';

test('a saved denial becomes a PDF in three taps', async ({ app, page }) => {
  await app.open('/', { samples: ['profile', 'medicareDenial'] });
  await app.press('Appeal');
  await app.press('Run');
  await expect(app.getText('Send by March 14, 2027')).toBeVisible();
  await app.press('Share PDF');

  const pdf = await page.waitForFunction(() => window.evenbill.fakes.sharing.pdfs[0]?.html);
  expect(await pdf.jsonValue()).toContain('skin biopsy');
});
