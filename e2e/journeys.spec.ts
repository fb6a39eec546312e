import { createMedicareDenialText, createTherapyDenialText } from '../dev/samples/denial-texts';
import { createEmergencyBillText, createEmergencyEobText } from '../dev/samples/tool-texts';
import { expect, test, type App } from './support/app';
import { addBirthYearPlans } from './support/enrollment';
import { fillPlanForm, finishOnboarding, restartAt, returnToTabs, scanPage } from './support/steps';

// Each journey starts from a fresh install and presses only what is on screen. Journey 7 is in
// account.spec.ts.

const TODAY = '2027-01-10';
const SENDER_ADDRESS = '418 Larkspur Court\nKent, OH 44240';

function getReminderDays({ page }: App): Promise<string[]> {
  return page.evaluate(() =>
    window.evenbill.fakes.reminders.scheduled.map(({ fireAt }) => fireAt.toDateString()),
  );
}

test('journey 1: a family PPO prices a knee MRI without a quote', async ({ app }) => {
  await finishOnboarding(app);
  await app.press('Add a plan');
  await fillPlanForm(app);
  await app.press('More');
  await app.press('This plan covers a family');
  await app.fill('Family deductible', '3000');
  await app.fill('Family maximum', '12000');
  await app.fill('Family deductible met', '2800');
  await app.press('Save');
  await expect(app.getText('left on the family deductible')).toBeVisible();
  await expect(app.getText('$2,800 of $3,000 met')).toBeVisible();

  await app.press('Coverage');
  await app.fill('What care do you need?', 'knee mri');
  await app.runTool();
  // The family's last $200, then 20% of the other $900 of the sample's $1,100 price.
  await expect(app.getText(/^\$380$/)).toBeVisible();
  await expect(app.getText('Sample answer from the mock server')).toBeVisible();

  await returnToTabs(app);
  await expect(app.getText('2 free runs left')).toBeVisible();
});

test('journey 2: a child’s therapy denial goes from a scan to external review', async ({ app }) => {
  await finishOnboarding(app);

  await test.step('the scan fills the form, and no identifier leaves the phone', async () => {
    await app.press('Appeal');
    await app.press(/^Add the denial letter/);
    await scanPage(app, createTherapyDenialText(TODAY));
    await expect(app.getText('Send by April 10, 2027')).toBeVisible();
    await expect(app.getField('Patient’s name')).toHaveValue('Maya Rivera');
    await app.select('Patient', 'My child');
    const request = app.page.waitForRequest((sent) => sent.url().endsWith('/v1/runs'));
    await app.runTool();
    expect((await request).postData()).not.toMatch(/Maya|Jordan|Rivera|XQZ640218857|551907/);
    await expect(app.getText('I write on behalf of my child, Maya Rivera.')).toBeVisible();
  });

  await test.step('the appeal asks for what was skipped, and is sent', async () => {
    await app.press('Choose your coverage');
    await app.select('Coverage', 'Through a job');
    await app.press('Save without running');
    await expect(app.getText(/29 CFR 2560/)).toBeVisible();
    await app.press(/^Fill in 2 details/);
    await app.fill('Your name', 'Jordan Rivera');
    await app.fill('Your mailing address', SENDER_ADDRESS);
    await app.press('Save');
    await app.press('Mark as sent');
    await app.press('Save');
    await expect(app.getText('Decision due by March 16, 2027')).toBeVisible();
  });

  await test.step('a loss two months later starts the external review', async () => {
    await restartAt(app, '2027-03-10T10:00');
    await app.press(/Mar 16/);
    await app.press('Add decision');
    await app.press('Denied');
    await app.press('External review');
    await app.fill('Date on the decision letter', '2027-03-05');
    await app.press('Save');
    await expect(app.getText('Send by July 5, 2027')).toBeVisible();
    await expect(app.getText('I request an independent external review')).toBeVisible();
    // The fake's notification permission does not survive a restart.
    await app.press('Turn on reminders');
    await expect.poll(() => getReminderDays(app)).toEqual(['Mon Jun 21 2027', 'Fri Jul 02 2027']);
  });
});

test('journey 3: a Medicare Advantage denial becomes a letter under Medicare’s rules', async ({
  app,
}) => {
  await finishOnboarding(app);
  await app.press(/^No bills yet/);
  await scanPage(app, createMedicareDenialText(TODAY));
  await expect(app.getText('The letter names Jordan Rivera. Is that you?')).toBeVisible();
  await app.runTool();
  await expect(app.getText('Send by March 14, 2027')).toBeVisible();

  await app.press(/^Fill in 2 details/);
  await app.fill('Your mailing address', SENDER_ADDRESS);
  await app.press('Save');
  await app.press('Share PDF');
  const pdf = await app.page.waitForFunction(() => window.evenbill.fakes.sharing.pdfs[0]?.html);
  expect(await pdf.jsonValue()).toContain('Jordan Rivera');
  expect(await pdf.jsonValue()).toContain('42 CFR 422.582');
  expect(await pdf.jsonValue()).not.toMatch(/ERISA|29 CFR/);
});

test('journey 4: three plans are compared for a year with a birth', async ({ app }) => {
  await finishOnboarding(app);
  await app.press('Pick a plan');
  await app.press('+ Baby on the way');
  await app.press('Continue');
  await addBirthYearPlans(app);
  await app.press('Continue');
  await app.press('None');
  await app.press('Continue');
  await expect(app.getText('The birth isn’t counted yet')).toBeVisible();
  await app.press('Add the birth');
  await app.press('Add it to my care');
  await app.press('Continue');
  await app.runTool();

  await expect(app.getText('$840 less than PPO A')).toBeVisible();
  for (const total of ['$9,600', '$10,440', '$11,340'])
    await expect(app.getText(total)).toBeVisible();
  await app.press('Choose this plan');
  await returnToTabs(app);
  await expect(app.getText('HDHP · 2027')).toBeVisible();
});

test('journey 5: a $9,400 bill is checked against its $1,420 EOB and negotiated', async ({
  app,
}) => {
  await finishOnboarding(app);
  await app.press(/^No bills yet/);
  await scanPage(app, createEmergencyBillText(TODAY));
  await expect(app.getField('They ask you to pay')).toHaveValue('9,400');
  await app.press('Save');

  await app.press('Analyze EOB');
  await app.press(/^Scan an EOB/);
  await scanPage(app, createEmergencyEobText(TODAY));
  await app.runTool();
  await expect(app.getText('Your bill asks $7,980.00 more')).toBeVisible();
  await app.press('Accept these lines');

  await returnToTabs(app);
  await app.press(/^Mercy General Hospital.*\$7,980\.00 over your EOB/);
  // Home has a button of the same name until the bill has opened.
  await expect(app.getText('Line items')).toBeVisible();
  await app.press('Negotiate');
  await app.runTool();
  await app.press('Open the call script');
  await expect(app.getText('Your target: $1,420.00')).toBeVisible();
  await expect(app.getText('Suggested by AI')).toBeVisible();
  while (await app.getButton('Next').isVisible()) await app.press('Next');
  await app.press('Finish');
  await app.press('We agreed');
  await app.press('Save');
  await expect(app.getText('You saved $7,980.00')).toBeVisible();

  await returnToTabs(app);
  await expect(app.getButton(/^Mercy General Hospital.*\$1,420\.00/)).toBeVisible();
});

test('journey 6: an FSA plan from December 10 stays right on January 10', async ({ app }) => {
  await finishOnboarding(app, { now: '2026-12-10T10:00' });
  await app.press('Year-end');
  await app.press(/^Add your plan/);
  await fillPlanForm(app);
  await app.press('Save');
  await app.fill('Left in your FSA', '640');
  await app.press('I lose what is left');
  await app.runTool();
  await expect(app.getText('Use it by Dec 31, 2026, or you lose it.')).toBeVisible();
  await expect(app.getText('Glasses or contacts')).toBeVisible();
  await app.press('Use $640 of your FSA');

  await restartAt(app, `${TODAY}T10:00`);
  await expect(app.getText('This plan ended December 31, 2026')).toBeVisible();
  await app.press('Same plan this year?');
  await expect(app.getText('$0 of $1,500 met')).toBeVisible();

  await app.press('Year-end');
  await app.press(/^Year-end plan for 2026/);
  await expect(app.getText('New care no longer counts.')).toBeVisible();
  await expect(app.page.getByRole('checkbox', { name: 'Use $640 of your FSA' })).toBeChecked();
  await expect(app.getText('Glasses or contacts')).toBeHidden();
});
