import { test } from '../support/app';
import { capturePdf, captureScreen } from '../support/capture';

test('prescription', async ({ app }) => {
  await app.open('/tools/prescription', { samples: ['plan'] });
  await app.press('Run');
  await captureScreen(app, 'prescription/form-errors');
  await app.fill('Drug', 'Crestor');
  await app.fill('Dose', '10 mg');
  await app.fill('What you paid for it', '120');
  await captureScreen(app, 'prescription/form');
  await app.runTool();
  await captureScreen(app, 'prescription/result', { isMain: true });
  await app.press('Share PDF');
  await capturePdf(app, 'prescription/result');

  await app.page.goBack();
  await app.fill('Drug', 'xqzt');
  await app.runTool();
  await captureScreen(app, 'prescription/unrecognized');
});

test('mental health', async ({ app }) => {
  await app.open('/tools/mental_health', { samples: ['plan'] });
  await captureScreen(app, 'mental-health/form', { isMain: true });
  await app.press('Can my plan limit my therapy visits?');
  await app.runTool();
  await captureScreen(app, 'mental-health/result', { isMain: true });
  await app.press('Share PDF');
  await capturePdf(app, 'mental-health/result');

  await app.page.goBack();
  await app.fill('Your question', 'I keep thinking about suicide. Is therapy covered?');
  await app.setOnline(false);
  await captureScreen(app, 'mental-health/crisis-offline');
});
