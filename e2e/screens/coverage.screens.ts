import { expect, test, type App } from '../support/app';
import { capturePdf, captureScreen } from '../support/capture';

const PROCEDURE_FIELD = 'What care do you need?';

async function openChecker(app: App, procedure: string): Promise<void> {
  await app.navigate('/tools/coverage');
  await app.fill(PROCEDURE_FIELD, procedure);
}

async function expectOnePagePdf(app: App, name: string): Promise<void> {
  await app.press('Share PDF');
  expect(await capturePdf(app, name)).toBe(1);
}

test('coverage with a quote', async ({ app }) => {
  await app.open('/tools/coverage', { samples: ['plan'] });
  await captureScreen(app, 'coverage/form-empty', { isMain: true });
  await app.fill(PROCEDURE_FIELD, 'kne mri');
  await captureScreen(app, 'coverage/form-suggestions');
  await app.press(/^Knee MRI/);
  await app.press('More');
  await app.fill('Quoted price', '1,400');
  await captureScreen(app, 'coverage/form-more');
  await app.runTool();
  await captureScreen(app, 'coverage/result', { isMain: true });
  await expectOnePagePdf(app, 'coverage/result');
  await app.press('Out of network');
  await captureScreen(app, 'coverage/result-out-of-network');
  await app.press(/^Call your insurer/);
  await app.press('Approved');
  await app.fill('Allowed amount', '700');
  await app.fill('Spoke with', 'Dana');
  await app.fill('Reference number', 'R-448120');
  await captureScreen(app, 'coverage/call-insurer');
  await app.press('Done');
  await app.press(/^Call the provider/);
  await app.fill('Their price', '950');
  await captureScreen(app, 'coverage/call-provider');
  await app.press('Done');
  await captureScreen(app, 'coverage/result-answered');
  await expectOnePagePdf(app, 'coverage/result-answered');
});

test('coverage without a quote', async ({ app }) => {
  await app.open('/', { samples: ['plan'] });
  await openChecker(app, 'Knee MRI');
  await app.runTool();
  await captureScreen(app, 'coverage/result-estimated', { isMain: true });
  await openChecker(app, 'Emergency room visit');
  await app.runTool();
  await captureScreen(app, 'coverage/result-emergency');
  await openChecker(app, 'Something for my back');
  await captureScreen(app, 'coverage/form-free-text');
  await app.runTool();
  await captureScreen(app, 'coverage/result-unpriced');
});

test('coverage on an HMO', async ({ app }) => {
  await app.open('/', { samples: ['hmoPlan'] });
  await openChecker(app, 'Screening colonoscopy');
  await app.runTool();
  await captureScreen(app, 'coverage/result-preventive');
  await app.press('Out of network');
  await captureScreen(app, 'coverage/result-closed-network');
  // The most warnings and checklist items that one service raises.
  await openChecker(app, 'Weight-loss surgery');
  await app.press('Not sure');
  await app.runTool();
  await app.press(/more things to know$/);
  await captureScreen(app, 'coverage/result-many-warnings');
  await expectOnePagePdf(app, 'coverage/result-many-warnings');
});

test('coverage on an ended plan', async ({ app }) => {
  await app.open('/', { samples: ['endedPlan'] });
  await openChecker(app, 'Knee MRI');
  await captureScreen(app, 'coverage/form-ended-plan');
  await app.runTool();
  await captureScreen(app, 'coverage/result-ended-plan');
});

test('coverage on Original Medicare, at the largest price', async ({ app }) => {
  await app.open('/', { samples: ['originalMedicarePlan'] });
  await openChecker(app, 'Knee replacement');
  await app.press('More');
  await app.fill('Quoted price', '10,000,000');
  await app.runTool();
  await captureScreen(app, 'coverage/result-medicare', { isMain: true });
});

test('coverage streaming and stopped', async ({ app }) => {
  await app.open('/', { samples: ['plan'], scenario: 'timeout' });
  await openChecker(app, 'Knee MRI');
  await app.press('Run');
  await expect(app.getText('Estimating the price…')).toBeVisible();
  await captureScreen(app, 'coverage/result-streaming');
  await app.press('Stop');
  await captureScreen(app, 'coverage/result-stopped');
});

test('coverage without a plan', async ({ app }) => {
  await app.open('/tools/coverage');
  await app.press('Run');
  await captureScreen(app, 'coverage/form-errors');
});
