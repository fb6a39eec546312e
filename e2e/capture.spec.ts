import { expect, test } from './support/app';

test('a photographed bill becomes a bill with its duplicate flagged', async ({ app }) => {
  await app.open('/', { samples: ['plan'] });
  await app.navigate('/capture');
  await app.press('Scan with the camera');
  await app.press('Take photo');
  await app.press('Done');
  await expect(app.getText('This looks like a bill.')).toBeVisible();
  await app.press('Save');
  await expect(app.getText('New bill')).toBeVisible();
  await app.press('Save');
  await expect(app.page).toHaveURL(/\/bills\/./);
  await expect(app.getText('Duplicate')).toBeVisible();
});
