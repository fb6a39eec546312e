import { expect, test, type App } from '../support/app';
import { capturePdf, captureScreen } from '../support/capture';

async function openFromList(app: App, title: string): Promise<void> {
  await app.navigate('/bills');
  await app.press(/^Appeals/);
  await app.press(new RegExp(`^${title}`));
}

test('appeal from the notice to external review', async ({ app }) => {
  await app.open('/', { samples: ['profile', 'endedPlan', 'therapyDenial'] });
  await app.navigate('/tools/appeal');
  await app.select('Patient', 'My child');
  await app.fill('What has already been tried?', 'Maya has had weekly sessions since the spring.');
  await captureScreen(app, 'appeals/form', { isMain: true });
  await app.runTool();
  await captureScreen(app, 'appeals/letter', { isMain: true });
  await app.page.getByRole('link', { name: /\(h\)\(2\)\(iii\)/ }).click();
  await captureScreen(app, 'appeals/citation');
  await app.press('Close');
  await app.press('Why this date?');
  await captureScreen(app, 'appeals/deadline');
  await app.press('Close');
  await app.press('Edit letter');
  await captureScreen(app, 'appeals/letter-editor');
  await app.press('Done');
  await app.press(/^Enclosures/);
  await app.press('Letter from the treating clinician');
  await captureScreen(app, 'appeals/enclosures');
  await app.press('Share the request');
  expect(await capturePdf(app, 'appeals/clinician-request')).toBe(1);
  await app.press('Share PDF');
  await capturePdf(app, 'appeals/letter');
  await app.press('Mark as sent');
  await app.fill('Date sent', '2026-11-20');
  await captureScreen(app, 'appeals/mark-sent');
  await app.press('Save');
  await app.press('Letter');
  await captureScreen(app, 'appeals/letter-sent');
  await app.press('Timeline');
  await app.press('Log a call');
  await app.fill('Who you spoke with', 'Dana, Appeals');
  await app.fill('Reference number', 'I-88213407');
  await captureScreen(app, 'appeals/call-editor');
  await app.press('Save');
  await captureScreen(app, 'appeals/timeline', { isMain: true });
  await app.press('Add decision');
  await app.press('Denied');
  await app.press('External review');
  await app.fill('Date on the decision letter', '2027-01-06');
  await captureScreen(app, 'appeals/decision');
  await app.press('Save');
  await captureScreen(app, 'appeals/external-review');
  await app.press('Share PDF');
  await capturePdf(app, 'appeals/external-review');
});

test('appeal stages before sending', async ({ app }) => {
  await app.open('/', { samples: ['profile', 'plan', 'appeal', 'appealStages'] });
  await captureScreen(app, 'appeals/home');
  await app.navigate('/bills');
  await app.press(/^Appeals/);
  await captureScreen(app, 'appeals/list', { isMain: true });
  await openFromList(app, 'Knee MRI');
  await captureScreen(app, 'appeals/reminders-off');
  await app.press('Turn on reminders');
  await captureScreen(app, 'appeals/without-ai');
  await openFromList(app, 'Sleep study');
  await captureScreen(app, 'appeals/deadline-passed');
  await openFromList(app, 'Lab work');
  await app.press(/^This is usually not your debt/);
  await captureScreen(app, 'appeals/call-script');
  await app.press('Close');
  await openFromList(app, 'Home nursing');
  await captureScreen(app, 'appeals/care-ending');
});

test('appeal stages after sending', async ({ app }) => {
  await app.open('/', { samples: ['profile', 'appealStages'] });
  await openFromList(app, 'Emergency visit');
  await captureScreen(app, 'appeals/overdue');
  await app.press('Share follow-up letter');
  expect(await capturePdf(app, 'appeals/overdue')).toBe(1);
  await openFromList(app, 'Physical therapy');
  await captureScreen(app, 'appeals/won');
  await openFromList(app, 'Spinal injection');
  await app.press('Timeline');
  await captureScreen(app, 'appeals/history');
});

test('appeal without a profile or a finished run', async ({ app }) => {
  await app.open('/tools/appeal', { scenario: 'timeout' });
  await captureScreen(app, 'appeals/form-empty');
  await app.fill('Denied on', '2027-01-08');
  await app.select('Coverage', 'Medicare Advantage');
  await app.select('The care', 'Waiting, and it’s urgent');
  await app.fill('What was denied?', 'hip replacement');
  await app.press('More');
  await captureScreen(app, 'appeals/form-urgent');
  await app.press('Run');
  await captureScreen(app, 'appeals/streaming');
  await app.press('Stop');
  await captureScreen(app, 'appeals/stopped');
  await app.press('Share PDF');
  await captureScreen(app, 'appeals/details');
});

test('appeal with long values', async ({ app }) => {
  await app.open('/', { samples: ['profile', 'extremeAppeal'] });
  await app.press(/^Send your appeal/);
  await captureScreen(app, 'appeals/long-values', { isMain: true });
  await app.press('Share PDF');
  expect(await capturePdf(app, 'appeals/long-letter')).toBeGreaterThan(1);
});
