import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { toast } from 'sonner-native';

import { listAppeals } from '@/db/appeals';
import { getDocument, insertDocument, listDocuments } from '@/db/documents';
import { getProfile } from '@/db/profile';
import type { SavedDocument } from '@/domain/document';
import { createFakePdf, createFakePhoto } from '@dev/fakes/pickers';
import { createSampleTexts } from '@dev/samples/pages';
import {
  advanceTime,
  chooseMenuAction,
  createTestServices,
  pressButton,
  renderApp,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

const SAMPLE_TEXTS = createSampleTexts('2027-01-10');

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function getSavedDocument(): SavedDocument | null {
  return getDocument(services.database, listDocuments(services.database)[0]?.id ?? '');
}

async function choosePhotos(...texts: string[]): Promise<void> {
  services.pickers.photos = texts.map(createFakePhoto);
  await pressButton(/Choose from your photos/);
  await advanceTime();
}

describe('the camera', () => {
  it('acceptance 5: with permission denied, capture offers the library and typed text', async () => {
    services.camera.permission = 'blocked';
    await renderApp(services, '/capture');
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Choose from your photos/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Type or paste the text/ })).toBeOnTheScreen();
  });

  it('says that access is off after the user refuses the prompt', async () => {
    services.camera.answer = 'denied';
    await renderApp(services, '/capture');
    await pressButton('Scan with the camera');
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('switches the torch on', async () => {
    await renderApp(services, '/capture');
    await pressButton('Scan with the camera');
    await pressButton('Turn the light on');
    expect(services.camera.isTorchOn).toBe(true);
  });

  it('says so when it cannot start', async () => {
    services.camera.isBroken = true;
    await renderApp(services, '/capture');
    await pressButton('Scan with the camera');
    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
  });

  it('takes several pages that are saved as one document', async () => {
    services.camera.pageTexts = ['First page', 'Second page'];
    await renderApp(services, '/capture?kind=bill&after=back');
    await pressButton('Scan with the camera');
    await pressButton('Take photo');
    await pressButton('Take photo');
    await pressButton('Done');
    await pressButton('Save');
    expect(getSavedDocument()?.ocrText).toBe('First page\n\nSecond page');
    expect([...services.files.contents.keys()]).toEqual(getSavedDocument()?.imagePaths);
  });
});

describe('checking the text', () => {
  it('reports a photo without text', async () => {
    await renderApp(services, '/capture');
    await choosePhotos('');
    expect(screen.getByText('No text found — retake or type it')).toBeOnTheScreen();
  });

  it('saves nothing while there is no text', async () => {
    await renderApp(services, '/capture?kind=denial');
    await choosePhotos('');
    await pressButton('Save');
    expect(getSavedDocument()).toBeNull();
  });

  it('disables Save while a page is being read', async () => {
    services.textRecognizer.delayMs = 5000;
    await renderApp(services, '/capture');
    await choosePhotos(SAMPLE_TEXTS.bill);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('reads the page once the recognizer is ready', async () => {
    services.textRecognizer.isReady = false;
    await renderApp(services, '/capture');
    await choosePhotos('Amount due $80.00');
    services.textRecognizer.isReady = true;
    await pressButton('Try again');
    expect(screen.getByDisplayValue('Amount due $80.00')).toBeOnTheScreen();
  });

  it('opens a protected PDF with its password', async () => {
    services.pickers.files = [createFakePdf({ pageTexts: ['Amount due'], password: '0412' })];
    await renderApp(services, '/capture');
    await pressButton(/Choose a file/);
    await typeText('PDF password', '0412');
    await pressButton('Unlock');
    expect(screen.getByDisplayValue('Amount due')).toBeOnTheScreen();
  });

  it('suggests the kind', async () => {
    await renderApp(services, '/capture');
    await choosePhotos(SAMPLE_TEXTS.eob);
    expect(screen.getByRole('radio', { name: 'EOB' })).toBeChecked();
  });

  it('asks for the kind when the text suggests none', async () => {
    await renderApp(services, '/capture');
    await choosePhotos('Hello');
    await pressButton('Save');
    expect(screen.getByText('Choose the kind of document')).toBeOnTheScreen();
  });

  it('keeps an edit when the user declines to replace it by a retake', async () => {
    services.dialogs.answer = false;
    await renderApp(services, '/capture');
    await choosePhotos('5150.00');
    await typeText('Text of page 1', '$150.00');
    await chooseMenuAction('Page actions', /Retake page/);
    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Retake page 1?' }]);
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });
});

describe('leaving', () => {
  it('keeps the pages when the user declines to discard them', async () => {
    services.dialogs.answer = false;
    await renderApp(services, '/capture');
    await choosePhotos('Amount due $80.00');
    await act(async () => router.back());
    await advanceTime();
    expect(screen.getByDisplayValue('Amount due $80.00')).toBeOnTheScreen();
  });

  it('deletes the discarded photos from the cache', async () => {
    await renderApp(services, '/capture');
    await choosePhotos('Amount due $80.00');
    await act(async () => router.back());
    await advanceTime();
    expect(services.files.deletedTemporaryUris).toEqual([services.pickers.photos[0]?.uri]);
  });
});

describe('saving', () => {
  it('follows the order that the user gave the pages', async () => {
    await renderApp(services, '/capture?kind=bill&after=back');
    await choosePhotos('second', 'first');
    await chooseMenuAction('Page actions', /Move later/);
    await pressButton('Save');
    expect(getSavedDocument()?.ocrText).toBe('first\n\nsecond');
  });

  it('asks before leaving out a page that was not read', async () => {
    await renderApp(services, '/capture?kind=bill&after=back');
    await choosePhotos('Amount due $80.00', '');
    await pressButton('Save');
    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Save with 1 page unread?' }]);
  });

  it('keeps the edit and stores nothing when the storage is full', async () => {
    await renderApp(services, '/capture?kind=bill');
    await choosePhotos('5150.00');
    await typeText('Text of page 1', '$150.00');
    services.files.isFull = true;
    await pressButton('Save');
    expect(toast.error).toHaveBeenCalledWith(expect.stringContaining('out of storage'));
    expect(screen.getByDisplayValue('$150.00')).toBeOnTheScreen();
    expect(getSavedDocument()).toBeNull();
  });

  it.each([
    ['bill', '/bill-editor'],
    ['eob', '/bill-editor'],
    ['denial', '/tools/appeal'],
    ['sbc', '/plan-editor'],
  ] as const)('continues from a typed %s to %s', async (kind, pathname) => {
    const { getPathname } = await renderApp(services, '/capture');
    await pressButton(/Type or paste the text/);
    await typeText('Text of page 1', SAMPLE_TEXTS[kind]);
    await pressButton('Save');
    expect(getPathname()).toBe(pathname);
  });

  it('starts tracking the deadline of a denial', async () => {
    await renderApp(services, '/capture?after=back');
    await choosePhotos(SAMPLE_TEXTS.denial);
    await pressButton('Save');
    expect(listAppeals(services.database)).toMatchObject([{ denialDate: '2026-12-18' }]);
  });
});

describe('a saved document', () => {
  beforeEach(async () => {
    await services.files.copyFile('data:,page', 'pages/a.jpg');
    const id = insertDocument(services.context, {
      kind: 'bill',
      title: 'Riverside Hospital',
      planId: null,
      billId: null,
      imagePaths: ['pages/a.jpg'],
      ocrText: SAMPLE_TEXTS.bill,
    });
    await renderApp(services, `/documents/${id}`);
  });

  it('shows the amount that it asks for', () => {
    expect(screen.getByText('$1,326.00')).toBeOnTheScreen();
  });

  it('shows a correction to its text', async () => {
    await pressButton('Edit');
    await typeText('Text', 'Amount due $80.00');
    await pressButton('Save');
    expect(screen.getByText('$80.00')).toBeOnTheScreen();
  });

  it('is deleted with its images', async () => {
    await chooseMenuAction('More actions', /Delete document/);
    expect(getSavedDocument()).toBeNull();
    expect(services.files.contents.size).toBe(0);
  });
});

describe('the profile', () => {
  it('saves the household without blank rows', async () => {
    await renderApp(services, '/profile');
    await pressButton('Add a person');
    await pressButton('Add a person');
    await typeText('Person 2', ' José Rivera ');
    await pressButton('Save');
    expect(getProfile(services.database).householdNames).toEqual(['José Rivera']);
  });

  it('refuses a phone number without an area code', async () => {
    await renderApp(services, '/profile');
    await typeText('Phone', '555-0100');
    await pressButton('Save');
    expect(screen.getByText('Enter the number with its area code')).toBeOnTheScreen();
  });
});
