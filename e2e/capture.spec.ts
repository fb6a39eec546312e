import { createEmergencyBillText } from '../dev/samples/tool-texts';
import { expect, test } from './support/app';
import { scanPage } from './support/steps';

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

test('a bill scanned from the negotiator returns to it selected', async ({ app }) => {
  await app.open('/tools/negotiator');
  await app.press(/^Add a bill/);
  await app.press(/^Scan the bill/);
  await scanPage(app, createEmergencyBillText('2027-01-10'));
  await expect(app.getText('Save 4 lines with this bill')).toBeVisible();
  await app.press('Save');
  await expect(app.getText('Jan 4, 2027 · $9,400.00')).toBeVisible();
});
