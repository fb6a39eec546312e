import { createFakePdf, createFakePhoto } from '../../dev/fakes/pickers';
import { createSampleTexts } from '../../dev/samples/pages';
import type { PickedFile } from '../../src/services/capture';
import { test, type App } from '../support/app';
import { captureScreen } from '../support/capture';

const { bill, eob, denial } = createSampleTexts('2027-01-10');

async function chooseFiles(app: App, files: PickedFile[]): Promise<void> {
  await app.page.evaluate((picked) => (window.evenbill.fakes.pickers.files = picked), files);
  await app.press(/^Choose a file/);
}

test('capture with the camera', async ({ app }) => {
  await app.open('/', { samples: ['plan'] });
  await app.navigate('/capture');
  await captureScreen(app, 'capture/start', { isMain: true });
  await app.press('Scan with the camera');
  await app.press('Take photo');
  await captureScreen(app, 'capture/camera');
  await app.press('Take photo');
  await app.press('Done');
  await captureScreen(app, 'capture/review', { isMain: true });
  await app.press('View photo');
  await captureScreen(app, 'capture/photo');
  await app.press('Close');
  await app.press('Page actions');
  await captureScreen(app, 'capture/page-actions');
  await app.press('Close');
  await app.press('Add page');
  await captureScreen(app, 'capture/add-page');
  await app.page.evaluate(() => (window.evenbill.fakes.textRecognizer.delayMs = 60_000));
  await chooseFiles(app, [eob, denial].map(createFakePhoto));
  await captureScreen(app, 'capture/reading');
});

test('capture problems', async ({ app }) => {
  await app.open();
  await app.page.evaluate(() => (window.evenbill.fakes.camera.permission = 'blocked'));
  await app.navigate('/capture');
  await captureScreen(app, 'capture/camera-denied');
  await chooseFiles(app, [
    createFakePdf({ pageTexts: [''] }, 'Scan 2027-01-04.pdf'),
    createFakePdf({ pageTexts: [], isDamaged: true }),
    { ...createFakePdf({ pageTexts: [bill] }, 'Hospital records.pdf'), byteCount: 9e7 },
  ]);
  await captureScreen(app, 'capture/refused-files');
  await chooseFiles(app, [createFakePdf({ pageTexts: [bill], password: '0412' })]);
  await app.fill('PDF password', '1234');
  await app.press('Unlock');
  await captureScreen(app, 'capture/password');
  await app.press('Skip file');
  await chooseFiles(app, [createFakePhoto('')]);
  await captureScreen(app, 'capture/no-text');
  await app.press('Page actions');
  await app.press(/Delete page/);
  await app.page.evaluate(() => (window.evenbill.fakes.textRecognizer.isReady = false));
  await chooseFiles(app, [createFakePhoto(bill)]);
  await captureScreen(app, 'capture/recognizer-not-ready');
  await app.page.evaluate(() => (window.evenbill.fakes.files.isFull = true));
  await app.press('Try again');
  await captureScreen(app, 'capture/storage-full');
  await app.press('Add page');
  await chooseFiles(app, [createFakePdf({ pageTexts: Array(34).fill(eob) })]);
  await captureScreen(app, 'capture/too-many-pages');
});

test('documents', async ({ app }) => {
  await app.open('/bills', { samples: ['documents', 'scannedDocument'] });
  await app.press('Documents');
  await captureScreen(app, 'documents/list', { isMain: true });
  await app.press(/2 pages/);
  await captureScreen(app, 'documents/viewer', { isMain: true });
  await app.press('View page 1');
  await captureScreen(app, 'documents/page');
  await app.press('Close');
  await app.press('Edit');
  await captureScreen(app, 'documents/editor');
});

test('no documents, and the profile', async ({ app }) => {
  await app.open('/bills', { samples: ['profile'] });
  await app.press('Documents');
  await captureScreen(app, 'documents/empty');
  await app.navigate('/profile');
  await captureScreen(app, 'profile/editor', { isMain: true });
});
