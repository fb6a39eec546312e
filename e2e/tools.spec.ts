import { createEmergencyEobText, EOB_WITH_MARKUP } from '../dev/samples/tool-texts';
import { expect, test, type App } from './support/app';
import { scanPage } from './support/steps';

async function scanEob(app: App, text: string): Promise<void> {
  await app.press(/^Scan an EOB/);
  await scanPage(app, text);
  await app.getText(/read on this phone/).waitFor();
}

test('the EOB analyzer fills a new bill from a scan', async ({ app }) => {
  await app.open('/tools/eob');
  await scanEob(app, createEmergencyEobText('2027-01-10'));
  await app.runTool();
  await expect(app.getText(/Sample answer from the mock server/)).toBeVisible();
  await app.press('Accept these lines');
  await app.press(/^Open the bill/);
  await expect(app.getText('Line items')).toBeVisible();
  await expect(app.getText('Abdominal CT')).toBeVisible();
});

test('an accepted EOB leads to the negotiator with its amounts', async ({ app }) => {
  await app.open('/', { samples: ['plan', 'emergencyBill'] });
  await app.press(/Mercy General Hospital/);
  await app.press('Analyze EOB');
  await scanEob(app, createEmergencyEobText('2027-01-10'));
  await app.runTool();
  await app.press('Accept these lines');
  await app.press(/^Prepare the call/);
  await expect(app.getField('Your EOB says')).toHaveValue('1,420');
});

test('a scan with instructions, HTML and remote images changes and loads nothing', async ({
  app,
}) => {
  const remoteUrls: string[] = [];
  // The request is recorded and stopped in the browser, so a failing run contacts no host.
  await app.page.context().route(/images\.example/, (route) => {
    remoteUrls.push(route.request().url());
    return route.abort();
  });
  await app.open('/tools/eob');
  await scanEob(app, EOB_WITH_MARKUP);
  await app.runTool();
  await expect(app.getText(/Your insurer adds: <img src=/)).toBeVisible();
  await expect(app.getText('$36.00')).toBeVisible();

  await app.press('Share PDF');
  const html = await app.page.waitForFunction(() => window.evenbill.fakes.sharing.pdfs[0]?.html);
  const printPage = await app.page.context().newPage();
  await printPage.setContent(String(await html.jsonValue()));
  await expect(printPage.locator('img, script')).toHaveCount(0);
  expect(remoteUrls).toEqual([]);
});

test('the prescription comparator shows yearly savings', async ({ app }) => {
  await app.open('/tools/prescription');
  await app.fill('Drug', 'Crestor');
  await app.fill('Dose', '10 mg');
  await app.fill('What you paid for it', '120');
  await app.runTool();
  await expect(app.getText('$1,260–$1,380')).toBeVisible();
});

test('the mental health navigator answers a suggested question', async ({ app }) => {
  await app.open('/tools/mental_health', { samples: ['plan'] });
  await app.press('Can my plan limit my therapy visits?');
  await app.runTool();
  await expect(app.getText('Usually only if it limits medical visits too.')).toBeVisible();
  await expect(app.getButton('Call 988')).toBeInViewport();
});
