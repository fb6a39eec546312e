import { expect, test } from '../support/app';
import { capturePdf, captureScreen } from '../support/capture';

test('estimator', async ({ app }) => {
  await app.open('/tools/estimator', { samples: ['plan'] });
  await captureScreen(app, 'estimator/form', { isMain: true });
  await app.press('Knee MRI');
  await app.fill('Your quote', '1,900');
  await app.runTool();
  await captureScreen(app, 'estimator/result', { isMain: true });
  await app.press('Share PDF');
  expect(await capturePdf(app, 'estimator/result')).toBe(1);
});

test('estimator without a plan', async ({ app }) => {
  await app.open('/tools/estimator');
  await app.press('Screening colonoscopy');
  await app.runTool();
  await captureScreen(app, 'estimator/result-without-plan');
  await app.navigate('/tools/estimator');
  await app.fill('What care do you need?', 'Something for my back');
  await app.runTool();
  await captureScreen(app, 'estimator/result-unpriced');
});

test('estimator streaming and stopped', async ({ app }) => {
  await app.open('/tools/estimator', { samples: ['plan'], scenario: 'timeout' });
  await app.press('Knee MRI');
  await app.press('Run');
  await expect(app.getText('Estimating the price…')).toBeVisible();
  await captureScreen(app, 'estimator/result-streaming');
  await app.press('Stop');
  await captureScreen(app, 'estimator/result-stopped');
});
