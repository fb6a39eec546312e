import { expect, test, type App } from '../support/app';
import { capturePdf, captureScreen } from '../support/capture';

async function openChecker(app: App, procedure: string): Promise<void> {
  await app.navigate('/tools/coverage');
  await app.fill('What care do you need?', procedure);
}

test('coverage with a quote', async ({ app }) => {
  await app.open('/tools/coverage', { samples: ['plan'] });
  await captureScreen(app, 'coverage/form-empty', { isMain: true });
  await app.fill('What care do you need?', 'kne mri');
  await captureScreen(app, 'coverage/form-suggestions');
  await app.press(/^Knee MRI/);
  await app.press('More');
  await app.fill('Quoted price', '1,400');
  await captureScreen(app, 'coverage/form-more');
  await app.runTool();
  await captureScreen(app, 'coverage/result', { isMain: true });
  await app.press('Out of network');
  await captureScreen(app, 'coverage/result-out-of-network');
  await app.press(/^Call your insurer/);
  await captureScreen(app, 'coverage/call-script');
  await app.press('In network');
  await app.press('Approved');
  await app.fill('Spoke with', 'Dana');
  await app.fill('Reference number', 'R-448120');
  await captureScreen(app, 'coverage/call-answers');
  await app.press('The provider');
  await app.fill('Their price', '950');
  await captureScreen(app, 'coverage/call-provider');
  await app.press('Save answers');
  await captureScreen(app, 'coverage/result-answered');
  await app.press('Share PDF');
  expect(await capturePdf(app, 'coverage/result')).toBe(1);
});

test('coverage without a quote', async ({ app }) => {
  await app.open('/', { samples: ['plan'] });
  await openChecker(app, 'Knee MRI');
  await app.runTool();
  await captureScreen(app, 'coverage/result-estimated', { isMain: true });
  await openChecker(app, 'Screening colonoscopy');
  await app.runTool();
  await captureScreen(app, 'coverage/result-preventive');
  await openChecker(app, 'Emergency room visit');
  await app.runTool();
  await captureScreen(app, 'coverage/result-emergency');
});
