import { expect, test, type App } from '../support/app';
import { capturePdf, captureScreen } from '../support/capture';
import { addBirthYearPlans } from '../support/enrollment';

async function runDraft(app: App): Promise<void> {
  for (let step = 0; step < 3; step++) await app.press('Continue');
  await app.runTool();
}

test('enrollment form', async ({ app }) => {
  await app.open('/tools/enrollment', { samples: ['profile', 'plan', 'usageBills'] });
  await app.press('+ Sam Rivera');
  await app.press('+ Baby on the way');
  await captureScreen(app, 'enrollment/people', { isMain: true });
  await app.press('Continue');
  await captureScreen(app, 'enrollment/plans-empty');
  await app.press(/Type it in/);
  await app.fill('Your premium', '3900');
  await app.fill('Deductible', '30000');
  await app.fill('Out-of-pocket max', '26000');
  await app.fill('Coinsurance', '80');
  await captureScreen(app, 'enrollment/plan-questions');
  await app.press('Close');
  await addBirthYearPlans(app);
  await captureScreen(app, 'enrollment/plans');
  await app.press('Continue');
  await app.press('See which bills');
  await captureScreen(app, 'enrollment/care-from-bills', { isMain: true });
  await app.press(/Add expected care/);
  await captureScreen(app, 'enrollment/procedure');
  await app.press('Close');
  await app.press('Edit prices');
  await captureScreen(app, 'enrollment/prices');
  await app.press('Close');
  await app.press('Add it to my care');
  await app.press('Continue');
  await app.press('Count tax savings');
  await app.fill('Your tax rate', '24');
  await app.fill('You would add to an HSA', '9000');
  await captureScreen(app, 'enrollment/review');
  await app.runTool();
  await captureScreen(app, 'enrollment/result-family');
});

test('enrollment result', async ({ app }) => {
  await app.open('/tools/enrollment', { samples: ['enrollmentDraft'] });
  await runDraft(app);
  await captureScreen(app, 'enrollment/result', { isMain: true });
  await app.press('Share PDF');
  expect(await capturePdf(app, 'enrollment/result')).toBe(1);
  await app.press('Worst case');
  await app.press(/^HSA Saver \$/);
  await captureScreen(app, 'enrollment/result-worst');
  await app.press(/Try a different year/);
  await app.press('Remove Knee scope');
  await captureScreen(app, 'enrollment/different-year');
  await app.press('See the result');
  await app.fill('Enrollment ends', '2027-01-15');
  await app.press('Remind me to enroll');
  await app.press('Choose this plan');
  await app.press('Healthy year');
  await captureScreen(app, 'enrollment/result-edited');
});

test('enrollment extremes', async ({ app }) => {
  await app.open('/tools/enrollment', { samples: ['extremeEnrollmentDraft'] });
  await runDraft(app);
  await captureScreen(app, 'enrollment/result-extreme', { isMain: true });
  await app.press('Share PDF');
  expect(await capturePdf(app, 'enrollment/result-extreme')).toBe(1);
});
