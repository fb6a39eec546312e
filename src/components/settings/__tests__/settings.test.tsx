import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { toast } from 'sonner-native';

import { getEntitlement } from '@/db/entitlement';
import { listPlans } from '@/db/plans';
import { countRecords } from '@/db/records';
import { getSettings } from '@/db/settings';
import { countAllRecords } from '@/domain/backup';
import { insertEveryKindOfRecord, readAllRecords } from '@dev/testing/records';
import {
  advanceTime,
  createTestServices,
  pressButton,
  renderApp,
  setEntitlement,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

const PASSPHRASE = 'maple river copper lantern';
const PREMIUM = { premium: true, expiresAt: '2027-02-09T17:00:00Z' };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices([]);
  services.reminders.permission = 'granted';
  insertEveryKindOfRecord(services.context, services.files);
});

/** Web Crypto works on another thread, which the fake timers do not wait for. */
async function waitForText(text: string | RegExp): Promise<void> {
  await screen.findByText(text, {}, { timeout: 600_000 });
  await advanceTime();
}

describe('the usage count', () => {
  test('shows the free runs left', async () => {
    setEntitlement(services, { freeRunsUsed: 1 });
    await renderApp(services, '/settings');
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('shows that the daily limit is reached', async () => {
    setEntitlement(services, { ...PREMIUM, runsToday: 100 });
    await renderApp(services, '/settings');
    expect(screen.getByText(/Daily limit reached/)).toBeOnTheScreen();
  });

  test('resets at local midnight, also offline', async () => {
    setEntitlement(services, { ...PREMIUM, runsToday: 100 });
    services.network.setOnline(false);
    await renderApp(services, '/settings');
    services.clock.now = new Date(2027, 0, 11, 0, 0);
    await advanceTime(60_000);
    expect(screen.getByText('0 of 100')).toBeOnTheScreen();
  });
});

test('saves the region', async () => {
  await renderApp(services, '/settings');
  await pressButton(/Region/);
  await typeText('State', 'tx');
  await typeText('ZIP code', '73301');
  await pressButton('Save');
  expect(getSettings(services.database)).toMatchObject({ state: 'TX', zip: '73301' });
});

test('opens the store’s subscription page', async () => {
  await renderApp(services, '/settings');
  await pressButton(/Manage subscription/);
  expect(services.sharing.openedUrls).toEqual([expect.stringMatching(/account\/subscriptions$/)]);
});

describe('Delete all data', () => {
  test('acceptance 12: returns the app to its empty state and keeps the free count', async () => {
    setEntitlement(services, { freeRunsUsed: 2 });
    services.network.setOnline(false);
    services.backupFiles.cache.set('cache/Appeal.pdf', Uint8Array.of(1));
    await renderApp(services, '/settings');
    expect(services.reminders.scheduled).not.toEqual([]);

    await pressButton(/Delete all data/);

    expect(screen.getByText(/Add your insurance plan/)).toBeOnTheScreen();
    expect({
      recordCount: countAllRecords(countRecords(services.database)),
      imageCount: services.files.contents.size,
      cachedFileCount: services.backupFiles.cache.size,
      reminders: services.reminders.scheduled,
      freeRunsUsed: getEntitlement(services.database).freeRunsUsed,
    }).toEqual({
      recordCount: 0,
      imageCount: 0,
      cachedFileCount: 0,
      reminders: [],
      freeRunsUsed: 2,
    });
  });

  test('keeps the subscription, and says so', async () => {
    setEntitlement(services, PREMIUM);
    services.network.setOnline(false);
    await renderApp(services, '/settings');
    await pressButton(/Delete all data/);
    expect(services.dialogs.confirmations[0]?.message).toContain('Your subscription, run count');
    expect(getEntitlement(services.database)).toMatchObject(PREMIUM);
  });

  test('deletes nothing when it is not confirmed', async () => {
    services.dialogs.answer = false;
    await renderApp(services, '/settings');
    await pressButton(/Delete all data/);
    expect(listPlans(services.database)).toHaveLength(1);
  });

  test('reports a file that it could not delete', async () => {
    jest.spyOn(services.storage, 'clearCache').mockImplementation(() => {
      throw new Error('Permission denied');
    });
    await renderApp(services, '/settings');
    await pressButton(/Delete all data/);
    expect(toast.error).toHaveBeenCalledWith('Some data couldn’t be deleted. Try again.');
  });
});

describe('backup', () => {
  async function submitPassphrases(passphrase: string, repeated = passphrase): Promise<void> {
    await renderApp(services, '/settings');
    await pressButton(/Make a backup/);
    await typeText('Passphrase', passphrase);
    await typeText('Passphrase again', repeated);
    await pressButton('Encrypt and share');
  }

  async function exportBackup(): Promise<void> {
    await submitPassphrases(PASSPHRASE);
    await waitForText('Your backup is ready');
    await pressButton('Done');
  }

  async function openBackup(passphrase: string, expectedText: string): Promise<void> {
    await pressButton(/Restore from a backup/);
    await pressButton('Choose a file');
    await typeText('Passphrase', passphrase);
    await pressButton('Open the backup');
    await waitForText(expectedText);
  }

  function readContents() {
    return {
      records: readAllRecords(services.database),
      images: Object.fromEntries(services.files.contents),
      reminders: services.reminders.scheduled,
    };
  }

  test('export, delete all and restore give back every record, image and reminder', async () => {
    await exportBackup();
    const contents = readContents();
    await pressButton(/Delete all data/);
    await act(() => router.navigate('/settings'));
    await openBackup(PASSPHRASE, 'The file is complete');
    await pressButton('Restore this backup');
    await waitForText('left on your deductible');
    expect(readContents()).toEqual(contents);
  });

  test('asks before replacing the records on the phone', async () => {
    await exportBackup();
    await openBackup(PASSPHRASE, 'The file is complete');
    services.dialogs.answer = false;
    await pressButton('Restore this backup');
    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Replace your records?' }]);
    expect(screen.getByText('The file is complete')).toBeOnTheScreen();
  });

  test('keeps a wrong passphrase for correction', async () => {
    await exportBackup();
    await openBackup('maple river coper lantern', 'That passphrase isn’t right');
    expect(screen.getByDisplayValue('maple river coper lantern')).toBeOnTheScreen();
  });

  test('names a foreign file before asking for a passphrase', async () => {
    services.backupFiles.sharedBytes = new TextEncoder().encode('%PDF-1.7 Statement');
    await renderApp(services, '/restore');
    await pressButton('Choose a file');
    expect(screen.getByText('This isn’t an Evenbill backup')).toBeOnTheScreen();
  });

  test.each([
    ['too short', 'too short', 'Use at least 12 characters'],
    [PASSPHRASE, 'maple river', 'These don’t match'],
  ])('does not export with "%s" and "%s"', async (passphrase, repeated, expectedError) => {
    await submitPassphrases(passphrase, repeated);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(services.backupFiles.cache.size).toBe(0);
  });

  test('shares nothing when storage is full', async () => {
    services.backupFiles.isFull = true;
    await submitPassphrases(PASSPHRASE);
    await waitForText('Couldn’t make the backup');
    expect(services.backupFiles.sharedBytes).toBeNull();
  });
});
