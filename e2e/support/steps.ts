import type { LaunchOptions } from '../../dev/browser/automation';
import { expect, type App } from './app';

/** Launches a fresh install with no records, and skips every optional onboarding field. */
export async function finishOnboarding(app: App, options: LaunchOptions = {}): Promise<void> {
  await app.open('/', { ...options, samples: [] });
  await app.press('I understand');
  await app.press('Get started');
}

/** Fills the essential fields of the open plan editor. */
export async function fillPlanForm(app: App): Promise<void> {
  await app.fill('Plan name', 'Lakeside PPO');
  await app.fill('Deductible', '1,500');
  await app.fill('Out-of-pocket max', '6000');
  await app.fill('Coinsurance', '20');
  await app.fill('Deductible met so far', '900');
}

/** Adds the first plan from Home. */
export async function addPlan(app: App): Promise<void> {
  await app.press('Add a plan');
  await fillPlanForm(app);
  await app.press('Save');
  await expect(app.getText('left on your deductible')).toBeVisible();
}

/** Photographs a page of `text` from the open capture screen, and saves the document. */
export async function scanPage(app: App, text: string): Promise<void> {
  await app.page.evaluate(
    (pageText) => (window.evenbill.fakes.camera.pageTexts = [pageText]),
    text,
  );
  await app.press('Scan with the camera');
  await app.press('Take photo');
  await app.press('Done');
  await app.press('Save');
  await expect(app.page).not.toHaveURL(/\/capture/);
}

/** Presses the header's Back button until a tab is showing. */
export async function returnToTabs(app: App): Promise<void> {
  const backButton = app.page.getByRole('link', { name: /back$/ }).filter({ visible: true });
  await expect(async () => {
    if (await backButton.isVisible()) await backButton.click();
    await expect(app.page.getByRole('tablist')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

/** Restarts the app on Home with the clock at `now`, keeping its records. */
export async function restartAt(app: App, now: string): Promise<void> {
  await app.page.addInitScript((time) => (window.evenbillOptions = { now: time }), now);
  await app.page.goto('/');
  await app.page.getByRole('tablist').waitFor({ timeout: 45_000 });
}
