import { expect, test } from '../support/app';
import { capturePdf, captureScreen } from '../support/capture';

test('year-end in December', async ({ app }) => {
  await app.open('/tools/year_end', { samples: ['plan'], now: '2026-12-10T10:00' });
  await app.press('I lose what is left');
  await captureScreen(app, 'year-end/form', { isMain: true });
  await app.press('More');
  await app.press('I have an HSA');
  await app.fill('HSA balance', '2150');
  await app.fill('Added for 2026', '3000');
  await captureScreen(app, 'year-end/form-more');
  await app.runTool();
  await app.press('Book any care you have put off');
  await app.press('Remind me');
  await captureScreen(app, 'year-end/result', { isMain: true });
  await app.press('Share PDF');
  expect(await capturePdf(app, 'year-end/result')).toBe(1);
  await app.press('Update my balance');
  await captureScreen(app, 'year-end/balance');
});

test('year-end in January', async ({ app }) => {
  await app.open('/tools/year_end', { samples: ['endedPlan'] });
  await app.press('I lose what is left');
  await captureScreen(app, 'year-end/form-ended');
  await app.runTool();
  await captureScreen(app, 'year-end/result-january');
});

test('year-end without a plan', async ({ app }) => {
  await app.open('/tools/year_end');
  await captureScreen(app, 'year-end/form-empty');
});
