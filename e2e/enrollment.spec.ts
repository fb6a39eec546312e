import { expect, test } from './support/app';
import { addBirthYearPlans } from './support/enrollment';

test('chooses among three plans for a year with a birth', async ({ app }) => {
  await app.open();
  await app.press('Pick a plan');
  await app.press('+ Baby on the way');
  await app.press('Continue');
  await addBirthYearPlans(app);
  await app.press('Continue');
  await app.press('None');
  await app.press('Add it to my care');
  await app.press('Continue');
  await app.runTool();

  await expect(app.getText('$840 less than PPO A')).toBeVisible();
  for (const total of ['$9,600', '$10,440', '$11,340'])
    await expect(app.getText(total)).toBeVisible();
  await expect(app.getText('HDHP comes out ahead')).toBeVisible();

  await app.press('Choose this plan');
  await expect(app.getText('HDHP is in your plans')).toBeVisible();
});
