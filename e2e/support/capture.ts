import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { App } from './app';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 320, height: 640 };
const MAX_HEIGHT = 4000;
const SETTLE_MS = 300;
const LIGHT_BACKGROUND = 'rgb(242, 242, 247)';

async function saveImage(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  // A color scheme or size change takes one frame to arrive and one to render.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
  });
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, animations: 'disabled' });
}

/** Saves the whole scrolling content, by growing the viewport to its height. */
async function saveFullImage(page: Page, name: string, size = PHONE_SIZE): Promise<void> {
  await page.setViewportSize(size);
  const overflow = await page.evaluate(() => {
    const views = document.querySelectorAll('[data-testid="screen-scroll"]');
    return Math.max(0, ...Array.from(views, (view) => view.scrollHeight - view.clientHeight));
  });
  await page.setViewportSize({ ...size, height: Math.min(MAX_HEIGHT, size.height + overflow) });
  await saveImage(page, name);
  await page.setViewportSize(PHONE_SIZE);
}

/** A browser has no system text size, so this scales the text as `Text` does on a phone at 200%. */
async function setLargeText(page: Page, isLarge: boolean): Promise<void> {
  await page.evaluate((shouldScale) => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] *, input, textarea'),
    ];
    const styles = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, size: parseFloat(fontSize), height: parseFloat(lineHeight) };
    });
    for (const { element, fontFamily, size, height } of styles) {
      if (!fontFamily.includes('Inter') || element.closest('[role="tablist"], [role="img"]'))
        continue;
      const scale = shouldScale
        ? size >= 22 || element.closest('[data-testid="segment"]')
          ? 1.3
          : 2
        : 1 / Number(element.dataset.scale ?? 1);
      element.dataset.scale = String(scale);
      element.style.fontSize = `${size * scale}px`;
      element.style.lineHeight = `${height * scale}px`;
    }
    // `TileRow` and `WrapCell` widen by the font scale, which a browser reports as 1.
    const cellSelector = '[data-testid="tile"], [data-testid="wrap-cell"]';
    for (const { style } of document.querySelectorAll<HTMLElement>(cellSelector)) {
      style.flexBasis = `${parseFloat(style.flexBasis) * (shouldScale ? 2 : 0.5)}px`;
    }
  }, isLarge);
}

/** Switches the scheme and waits until it is rendered. The switch is repeated if it was missed. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const hasLightBackground = (): Promise<boolean> =>
    page.evaluate(
      (color) =>
        [...document.querySelectorAll('div')].some(
          (view) => view.checkVisibility() && getComputedStyle(view).backgroundColor === color,
        ),
      LIGHT_BACKGROUND,
    );
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect.poll(hasLightBackground, { timeout: 3000 }).toBe(colorScheme === 'light');
  }).toPass({ timeout: 30_000 });
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // These two concern an HTML page and a hardware keyboard, not a phone app.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(serious, `Accessibility of ${name}`).toEqual([]);
}

/**
 * Saves `<name>-light.png` and `<name>-dark.png` at 390×844 and `<name>-full.png` at full length.
 * A main screen is also saved 320 wide and with large text. `QUICK=1` skips the accessibility check.
 */
export async function captureScreen(
  { page }: App,
  name: string,
  { isMain = false } = {},
): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    await saveImage(page, `${name}-${colorScheme}`);
    if (!process.env.QUICK) await checkAccessibility(page, `${name}-${colorScheme}`);
  }
  await saveFullImage(page, `${name}-full`);
  if (!isMain) return;
  await saveFullImage(page, `${name}-narrow`, SMALL_PHONE_SIZE);
  await setLargeText(page, true);
  await saveFullImage(page, `${name}-large-text`);
  await setLargeText(page, false);
}

/** Saves the last shared PDF as `<name>.pdf` and returns its page count. */
export async function capturePdf({ page }: App, name: string): Promise<number> {
  const html = await page.waitForFunction(() => window.evenbill.fakes.sharing.pdfs.pop()?.html);
  const printPage = await page.context().newPage();
  await printPage.setContent(String(await html.jsonValue()));
  const pdf = await printPage.pdf({ path: `${OUTPUT_DIRECTORY}/${name}.pdf`, format: 'Letter' });
  await printPage.close();
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}
