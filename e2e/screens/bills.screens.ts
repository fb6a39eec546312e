import { test } from '../support/app';
import { captureScreen } from '../support/capture';

test('bills list and detail', async ({ app }) => {
  await app.open('/bills', { samples: ['plan', 'bills', 'extremeBill'] });
  await captureScreen(app, 'bills/list', { isMain: true });
  await app.press('Add');
  await captureScreen(app, 'bills/add');
  await app.press(/^Type in a bill/);
  await app.fill('They ask you to pay', '12x');
  await app.press('Save');
  await app.press('More');
  await captureScreen(app, 'bills/editor-errors');
  await app.press('Cancel');
  await app.press(/^Riverside Hospital/);
  await captureScreen(app, 'bills/detail', { isMain: true });
  await app.press(/^Chest X-ray/);
  await app.press('More');
  await captureScreen(app, 'bills/line-editor');
  await app.press('Cancel');
  await app.page.goBack();
  await app.press(/^Summit Anesthesia/);
  await captureScreen(app, 'bills/detail-findings');
  await app.page.goBack();
  await app.fill('Search bills', 'university');
  await app.press(/^University/);
  await captureScreen(app, 'bills/detail-extreme', { isMain: true });
  await app.page.goBack();
  await app.fill('Search bills', 'dentist');
  await captureScreen(app, 'bills/no-match');
});

test('bill from a document', async ({ app }) => {
  await app.open('/bills', { samples: ['plan', 'statements'] });
  await captureScreen(app, 'bills/empty');
  await app.navigate('/bill-editor?documentId=bill-document');
  await captureScreen(app, 'bills/editor-prefilled', { isMain: true });
  await app.press('Save');
  await captureScreen(app, 'bills/detail-no-problems');
  await app.navigate('/bill-editor?documentId=eob-document');
  await captureScreen(app, 'bills/editor-same-visit');
  await app.press('Add to that bill');
  await app.press('Save');
  await captureScreen(app, 'bills/detail-above-eob');
  await app.navigate('/bill-editor?documentId=misread-document');
  await captureScreen(app, 'bills/editor-misread');
});
