import { test } from '../support/app';
import { captureScreen } from '../support/capture';

test('the shared run', async ({ app, page }) => {
  const setScenario = (scenario: string | null) =>
    page.evaluate((name) => (window.evenbill.runTarget.scenario = name), scenario);

  await app.open('/tools/coverage', { samples: ['profile', 'plan'], scenario: 'timeout' });
  await app.fill(
    'What care do you need?',
    'Knee MRI for Maya at Northside, member ID XQZ640218857',
  );
  await app.press('Review everything that’s sent');
  await page.getByRole('dialog').getByText('Northside,', { exact: true }).click();
  await captureScreen(app, 'run/review', { isMain: true });
  await app.press('Done');
  await app.setOnline(false);
  await captureScreen(app, 'run/offline');
  await app.setOnline(true);

  await app.press('Run');
  await app.getText('Sample answer').waitFor();
  await captureScreen(app, 'run/streaming');
  await app.press('Stop');
  await captureScreen(app, 'run/stopped');
  for (const scenario of ['500', '429', 'disconnect']) {
    await setScenario(scenario);
    await app.press('Retry');
    await page.waitForTimeout(1000);
    await captureScreen(app, `run/failed-${scenario}`);
  }

  await setScenario(null);
  await app.press('Retry');
  await app.getText('Written by AI').waitFor();
  await app.press('Save');
  await captureScreen(app, 'run/save');
  await app.press('Done');
  await app.press('More actions');
  await captureScreen(app, 'run/menu');
});
