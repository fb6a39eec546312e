import { test as base, type Locator, type Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/browser/automation';
import { TEST_PORTS } from '../../dev/ports';

export { expect } from '@playwright/test';

/** Drives the dev entry. Its locators match only what is visible on the top screen. */
export class App {
  constructor(readonly page: Page) {}

  /** Launches a fresh install at `path`, with onboarding done unless `samples` is given as `[]`. */
  async open(path = '/', options: LaunchOptions = {}): Promise<void> {
    const samples = options.samples?.length === 0 ? [] : ['onboarded', ...(options.samples ?? [])];
    await this.page.addInitScript(
      (launchOptions) => Object.assign(window, { evenbillOptions: launchOptions }),
      { now: '2027-01-10T10:00', ports: TEST_PORTS, ...options, samples },
    );
    const bundle = this.page.waitForResponse(/\.(bundle|js)(\?|$)/, { timeout: 0 });
    await this.page.goto(path);
    const response = await bundle;
    if (!response.ok()) {
      // The browser discards the body of a failed script, so it is requested again.
      const report = await (await this.page.request.get(response.url())).text();
      throw new Error(`Bundling failed: ${report.slice(0, 600)}`);
    }
    await this.page.getByRole('heading').first().waitFor({ state: 'attached', timeout: 45_000 });
  }

  /** Pushes `path` without reloading the page. */
  async navigate(path: string): Promise<void> {
    await this.page.evaluate((href) => window.evenbill.router.push(href), path);
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
  }

  getField(label: string): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea, select'))
      .filter({ visible: true })
      .last();
  }

  /** Presses the button, tab, chip or checkbox named `name`. */
  async press(name: string | RegExp): Promise<void> {
    const roles = ['tab', 'radio', 'checkbox', 'switch'] as const;
    await roles
      .reduce(
        (locator, role) => locator.or(this.page.getByRole(role, { name, exact: true })),
        this.page.getByRole('button', { name, exact: true }),
      )
      .filter({ visible: true })
      .last()
      .click();
  }

  /** Types into a text, money or date field. */
  async fill(label: string, text: string): Promise<void> {
    await this.getField(label).fill(text);
  }

  async select(label: string, optionLabel: string): Promise<void> {
    await this.getField(label).selectOption({ label: optionLabel });
  }

  /** Presses Run and waits for the stream to end. */
  async runTool(): Promise<void> {
    const response = this.page.waitForResponse(
      (reply) => reply.url().endsWith('/v1/runs') && reply.request().method() === 'POST',
    );
    await this.press('Run');
    await response;
    await this.getButton('Stop').waitFor({ state: 'hidden' });
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate((value) => window.evenbill.fakes.network.setOnline(value), isOnline);
  }
}

/** Adds `app`, and fails a test whose page threw an error. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('dialog', (dialog) => dialog.accept());
    await provide(new App(page));
    base.expect(errors).toEqual([]);
  },
});
