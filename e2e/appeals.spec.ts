import { createTherapyDenialText } from '../dev/samples/denial-texts';
import { expect, test, type App } from './support/app';

function getReminderDays({ page }: App): Promise<string[]> {
  return page.evaluate(() =>
    window.evenbill.fakes.reminders.scheduled.map(({ fireAt }) => fireAt.toDateString()),
  );
}

test('a child’s therapy denial goes from the notice to external review', async ({ app, page }) => {
  await app.open('/tools/appeal', { samples: ['profile', 'endedPlan'] });
  await app.press(/^Add the denial letter/);
  await app.press(/^Type or paste the text/);
  await app.fill('Text of page 1', createTherapyDenialText('2027-01-10'));
  await app.press('Save');
  await expect(app.getText('Send by April 10, 2027')).toBeVisible();
  await app.select('Patient', 'My child');

  const request = page.waitForRequest((sent) => sent.url().endsWith('/v1/runs'));
  await app.runTool();
  expect((await request).postData()).not.toMatch(/Maya|Jordan|Rivera|XQZ640218857|551907/);
  await expect(app.getText('I write on behalf of my child, Maya Rivera.')).toBeVisible();
  await expect(app.getText('1 legal claim left out')).toBeVisible();

  await app.press('Mark as sent');
  await app.fill('Date sent', '2026-11-20');
  await app.press('Save');
  await expect(app.getText('Decision due by January 24, 2027')).toBeVisible();

  await app.press('Add decision');
  await app.press('Denied');
  await app.press('External review');
  await app.fill('Date on the decision letter', '2027-01-06');
  await app.press('Save');
  await expect(app.getText('Send by May 6, 2027')).toBeVisible();
  await expect(app.getText('I request an independent external review')).toBeVisible();
  await expect.poll(() => getReminderDays(app)).toEqual(['Thu Apr 22 2027', 'Mon May 03 2027']);
});

test('a saved Medicare Advantage denial becomes a PDF in three taps', async ({ app, page }) => {
  await app.open('/', { samples: ['profile', 'medicareDenial'] });
  await app.press('Appeal');
  await app.press('Run');
  await expect(app.getText('Send by March 14, 2027')).toBeVisible();
  await app.press('Share PDF');

  const pdf = await page.waitForFunction(() => window.evenbill.fakes.sharing.pdfs[0]?.html);
  expect(await pdf.jsonValue()).toContain('42 CFR 422.582');
  expect(await pdf.jsonValue()).not.toMatch(/ERISA|29 CFR/);
});
