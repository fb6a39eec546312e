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
