import { expect, test } from './support/app';

test('a bill and its EOB become one bill that shows the difference', async ({ app }) => {
  await app.open('/bills', { samples: ['plan', 'statements'] });
  await app.setOnline(false);
  await app.navigate('/bill-editor?documentId=bill-document');
  await app.press('Save');
  await expect(app.getText('Check your EOB before you pay')).toBeVisible();
  await app.navigate('/bill-editor?documentId=eob-document');
  await app.press('Add to that bill');
  await app.press('Save');
  await expect(app.getText('$7,980.00 more than your EOB')).toBeVisible();
  await app.navigate('/bills');
  await expect(app.getText(/^1 open bill/)).toBeVisible();
});

test('a list of 5,000 bills loads its next page on scrolling', async ({ app }) => {
  await app.open('/bills', { samples: ['manyBills'] });
  await app.getText('Clinic 1').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 500);
    await expect(app.getText(/^Clinic [6-9]\d$/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
