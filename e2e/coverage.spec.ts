import { expect, test } from './support/app';

test('three taps from Home reach an answer streamed through Django', async ({ app }) => {
  await app.open('/', { samples: ['plan'] });
  await app.press('Coverage');
  await app.getField('What care do you need?').click();
  await app.fill('What care do you need?', 'mri of my knee');
  await app.runTool();

  await expect(app.getText(/^\$700$/)).toBeVisible();
  await expect(app.getText('Likely $440 to $1,008')).toBeVisible();
  await expect(app.getText(/Sample answer from the mock server/)).toBeVisible();
});

test('a control updates the figure before the next frame', async ({ app, page }) => {
  await app.open('/tools/coverage', { samples: ['plan'] });
  await app.press('Knee MRI');
  await app.runTool();

  const textAtNextFrame = await page
    .getByRole('radio', { name: /^Next plan year, In network/ })
    .evaluate((cell: HTMLElement) => {
      cell.click();
      return new Promise<string>((resolve) =>
        requestAnimationFrame(() => resolve(document.body.innerText)),
      );
    });

  expect(textAtNextFrame).toMatch(/In 2028\s+\$1,100/);
});

test('recorded answers survive a restart', async ({ app, page }) => {
  await app.open('/tools/coverage', { samples: ['plan'] });
  await app.press('Knee MRI');
  await app.runTool();
  await app.press(/^Call the provider/);
  await app.fill('Their price', '950');
  await app.press('Done');
  await expect(app.getText('$670.00')).toBeVisible();

  await page.reload();

  await expect(app.getText('$670.00')).toBeVisible({ timeout: 45_000 });
});
