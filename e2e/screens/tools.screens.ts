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

test('EOB analyzer', async ({ app }) => {
  await app.open('/tools/eob', { samples: ['profile', 'plan', 'emergencyBill', 'emergencyEob'] });
  await captureScreen(app, 'eob/form');
  await app.runTool();
  await captureScreen(app, 'eob/result', { isMain: true });
  await app.press('Share PDF');
  await capturePdf(app, 'eob/result');
  await app.press(/^Abdominal CT/);
  await captureScreen(app, 'eob/line-editor');
  await app.press('Close');
  await app.press('Accept these lines');
  await app.getButton('Update plan').scrollIntoViewIfNeeded();
  await captureScreen(app, 'eob/accepted');
});

test('EOB with a denial', async ({ app }) => {
  await app.open('/tools/eob', { samples: ['deniedEob'] });
  await app.runTool();
  await captureScreen(app, 'eob/denied');
});

test('tools without records', async ({ app }) => {
  await app.open('/tools/eob');
  await captureScreen(app, 'eob/form-empty');
  await app.navigate('/tools/negotiator');
  await captureScreen(app, 'negotiator/form-empty');
});

test('negotiator', async ({ app }) => {
  await app.open('/tools/negotiator', { samples: ['plan', 'emergencyBill'] });
  await app.fill('Your EOB says', '1420');
  await app.fill('What you can afford', '100');
  await captureScreen(app, 'negotiator/form', { isMain: true });
  await app.runTool();
  await captureScreen(app, 'negotiator/result', { isMain: true });
  await app.press('Share PDF');
  await capturePdf(app, 'negotiator/result');
  await app.press('Open the call script');
  await app.press('Next');
  await captureScreen(app, 'negotiator/call', { isMain: true });
  await app.page.goBack();
  await app.press('Record the outcome');
  await app.press('We agreed');
  await captureScreen(app, 'negotiator/outcome');
  await app.press('Save');
  await captureScreen(app, 'negotiator/settled');

  await app.page.goBack();
  await app.fill('Your EOB says', '');
  await app.select('Insurance', 'I didn’t use insurance');
  await app.runTool();
  await captureScreen(app, 'negotiator/self-pay');
});

test('EOB read by the model', async ({ app }) => {
  const line = {
    description: 'Inpatient stay with heart and lung transplant, including intensive care',
    billedCents: 10_000_000_00,
    allowedCents: 8_250_000_00,
    youOweCents: 6_000_00,
    isDenied: false,
  };
  const done = {
    tool: 'eob',
    result: { lines: [line], remarks: [], nextSteps: [] },
    entitlement: { premium: false, expiresAt: null, runsToday: 1, freeRunsUsed: 1 },
  };
  // The mock server invents no amount, so this answer is supplied here.
  await app.page.route('**/v1/runs', (route) =>
    route.fulfill({
      contentType: 'text/event-stream',
      body: `event: done\ndata: ${JSON.stringify(done)}\n\n`,
    }),
  );
  await app.open('/tools/eob', { samples: ['unreadableEob'] });
  await captureScreen(app, 'eob/form-unreadable');
  await app.runTool();
  await captureScreen(app, 'eob/unverified', { isMain: true });
});

test('failed runs', async ({ app }) => {
  await app.open('/tools/negotiator', {
    samples: ['plan', 'emergencyBill'],
    scenario: 'provider-failure',
  });
  await app.runTool();
  await captureScreen(app, 'negotiator/failed');
  await app.navigate('/tools/mental_health');
  await app.press('Is online therapy covered?');
  await app.runTool();
  await captureScreen(app, 'mental-health/failed');
});
