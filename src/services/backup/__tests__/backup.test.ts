import { concatBytes } from '@noble/hashes/utils.js';
import { sql } from 'drizzle-orm';

import { getEntitlement, saveEntitlement } from '@/db/entitlement';
import { getPendingPurchase, savePendingPurchase } from '@/db/pending-purchase';
import { SCHEMA_VERSION } from '@/db/records';
import { getResult } from '@/db/results';
import { getSettings, updateSettings } from '@/db/settings';
import type { ProgressListener } from '@/domain/backup';
import { INITIAL_ENTITLEMENT } from '@/domain/entitlement';
import { createFakeAccountServices } from '@dev/fakes/account';
import { FakeClock } from '@dev/fakes/device';
import { FakeFiles } from '@dev/fakes/files';
import { insertListedResult } from '@dev/samples/account';
import { createSampleLine, insertSampleBill } from '@dev/samples/bills';
import { insertSampleDocument } from '@dev/samples/documents';
import { createTestContext, openScratchDatabase, TEST_NOW } from '@dev/testing/database';
import {
  insertEveryKindOfRecord,
  insertScannedDocument,
  readAllRecords,
} from '@dev/testing/records';

import { exportBackup } from '../export-backup';
import { createFrameWriter } from '../frames';
import { createHeader } from '../header';
import { openBackup } from '../open-backup';
import { restoreBackup } from '../restore-backup';

const PASSPHRASE = 'José’s copper lantern';
const HEADER_BYTES = 49;
const URI = 'cache/picked';
const ignoreProgress: ProgressListener = () => {};

type Phone = Awaited<ReturnType<typeof createPhone>>;

async function createPhone() {
  const context = await createTestContext();
  const files = new FakeFiles();
  return {
    ...createFakeAccountServices(files),
    context,
    files,
    openScratchDatabase,
    database: context.db,
    createId: context.createId,
    clock: new FakeClock(TEST_NOW),
  };
}

async function createFilledPhone(): Promise<Phone> {
  const phone = await createPhone();
  insertEveryKindOfRecord(phone.context, phone.files);
  return phone;
}

function readContents({ database, files }: Phone) {
  const images = Array.from(files.contents, ([path, bytes]) => [path, Buffer.from(bytes)] as const);
  return {
    records: readAllRecords(database),
    images: Object.fromEntries(images.map(([path, bytes]) => [path, bytes.toString('base64')])),
  };
}

async function exportBytes(phone: Phone): Promise<Uint8Array> {
  const { uri } = await exportBackup(phone, { passphrase: PASSPHRASE, onProgress: ignoreProgress });
  return phone.backupFiles.cache.get(uri)!;
}

function openBytes(phone: Phone, bytes: Uint8Array, passphrase = PASSPHRASE) {
  phone.backupFiles.cache.set(URI, bytes);
  return openBackup(phone, { uri: URI, passphrase, onProgress: ignoreProgress });
}

async function restoreBytes(phone: Phone, bytes: Uint8Array, onProgress = ignoreProgress) {
  await restoreBackup(phone, { backup: await openBytes(phone, bytes), onProgress });
}

/** Returns a correctly encrypted file with the given manifest fields and frames. */
async function encryptFrames(manifest: object, frames: string[] = []): Promise<Uint8Array> {
  const { cipher, backupFiles } = await createPhone();
  const options = { cipher, passphrase: PASSPHRASE, onProgress: ignoreProgress };
  const { key, headerBytes } = await createHeader(options);
  const writer = backupFiles.createFile('custom');
  const writeFrame = createFrameWriter(writer, key);
  const defaults = {
    schemaVersion: SCHEMA_VERSION,
    createdAt: TEST_NOW,
    chunks: [],
    imagePaths: [],
  };
  await writer.write(headerBytes);
  for (const text of [JSON.stringify({ ...defaults, ...manifest }), ...frames]) {
    await writeFrame(new TextEncoder().encode(text));
  }
  writer.close();
  return backupFiles.cache.get(writer.uri)!;
}

function flipByte(bytes: Uint8Array, index: number): Uint8Array {
  return bytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ 0xff : byte));
}

let oldPhone: Phone;
let backupBytes: Uint8Array;

beforeAll(async () => {
  oldPhone = await createFilledPhone();
  saveEntitlement(oldPhone.context, { ...INITIAL_ENTITLEMENT, premium: true });
  savePendingPurchase(oldPhone.context, { store: 'apple', receipt: 'old-receipt' });
  backupBytes = await exportBytes(oldPhone);
});

describe('a round trip', () => {
  test('is tested with rows in every table', () => {
    const emptyTables = Object.entries(readAllRecords(oldPhone.database))
      .filter(([, rows]) => rows.length === 0)
      .map(([table]) => table);
    expect(emptyTables).toEqual([]);
  });

  test('gives a new phone every record and image', async () => {
    const phone = await createPhone();
    await restoreBytes(phone, backupBytes);
    expect(readContents(phone)).toEqual(readContents(oldPhone));
  });

  test('leaves none of the records and images that it replaces', async () => {
    const phone = await createFilledPhone();
    await restoreBytes(phone, backupBytes);
    expect(readContents(phone)).toEqual(readContents(oldPhone));
  });

  test('holds at 1,000 bills and 200 images', async () => {
    const [source, target] = [await createFilledPhone(), await createPhone()];
    for (let index = 0; index < 1000; index += 1) {
      const lines = [createSampleLine('99213', 'Office visit', 100_00 + index)];
      insertSampleBill(source.context, { provider: `Clinic ${index}` }, lines);
    }
    for (let index = 0; index < 20; index += 1) {
      insertScannedDocument(source.context, source.files, { imageCount: 10, imageBytes: 50_000 });
    }
    await restoreBytes(target, await exportBytes(source));
    expect(readContents(target)).toEqual(readContents(source));
  });

  test('carries neither the entitlement nor a receipt', async () => {
    const phone = await createPhone();
    await restoreBytes(phone, backupBytes);
    expect(getEntitlement(phone.database)).toEqual(INITIAL_ENTITLEMENT);
    expect(getPendingPurchase(phone.database)).toBeNull();
  });

  test('keeps the app lock of the phone that it is restored on', async () => {
    const phone = await createPhone();
    updateSettings(phone.context, { lockEnabled: true });
    await restoreBytes(phone, backupBytes);
    expect(getSettings(phone.database).lockEnabled).toBe(true);
  });

  test('turns a run that was streaming into a failed one', async () => {
    const [source, target] = [await createPhone(), await createPhone()];
    const id = insertListedResult(source.context, { status: 'streaming', outputText: 'Partial' });
    await restoreBytes(target, await exportBytes(source));
    expect(getResult(target.database, id)).toMatchObject({
      status: 'failed',
      outputText: 'Partial',
    });
  });

  test('succeeds when an image file has been lost', async () => {
    const [source, target] = [await createFilledPhone(), await createPhone()];
    source.files.deleteFile([...source.files.contents.keys()][0]!);
    await restoreBytes(target, await exportBytes(source));
    expect(readContents(target)).toEqual(readContents(source));
  });

  test('accepts the passphrase as another keyboard types it', async () => {
    const opening = openBytes(await createPhone(), backupBytes, "Jose\u0301's  copper lantern ");
    await expect(opening).resolves.toMatchObject({ counts: { plans: 1 } });
  });
});

describe('the exported file', () => {
  test('has no readable record or table name', () => {
    expect(Buffer.from(backupBytes).toString('latin1')).not.toMatch(/Lakeside|Jordan|line_items/);
  });

  test('has a new salt each time', async () => {
    const secondBytes = await exportBytes(oldPhone);
    expect(secondBytes.slice(9, 25)).not.toEqual(backupBytes.slice(9, 25));
  });

  test('is deleted when writing it fails', async () => {
    const phone = await createFilledPhone();
    phone.backupFiles.isFull = true;
    await expect(exportBytes(phone)).rejects.toThrow('No space left');
    expect(phone.files.deletedTemporaryUris).toEqual(['cache/Evenbill-2027-01-10.evenbill']);
  });
});

describe('opening', () => {
  async function expectRejection(bytes: Uint8Array, code: string, passphrase?: string) {
    await expect(openBytes(await createPhone(), bytes, passphrase)).rejects.toMatchObject({ code });
  }

  test('changes nothing on the phone', async () => {
    const phone = await createFilledPhone();
    const contents = readContents(phone);
    await openBytes(phone, backupBytes);
    expect(readContents(phone)).toEqual(contents);
  });

  test('rejects a wrong passphrase', () =>
    expectRejection(backupBytes, 'wrong_passphrase', PASSPHRASE.toLowerCase()));

  test.each(['', '%PDF-1.7 Statement of account'])('rejects the foreign file "%s"', (text) =>
    expectRejection(new TextEncoder().encode(text), 'foreign_file'),
  );

  test('rejects a newer file format', () =>
    expectRejection(flipByte(backupBytes, 8), 'newer_version'));

  test('rejects a newer schema', async () =>
    expectRejection(await encryptFrames({ schemaVersion: SCHEMA_VERSION + 1 }), 'newer_version'));

  test.each([
    ['the salt', 10],
    ['the passphrase verifier', 30],
    ['a frame length', HEADER_BYTES],
    ['the manifest', HEADER_BYTES + 40],
    ['the last image', -100],
  ])('reports a changed byte in %s as damage', (_part, index) =>
    expectRejection(
      flipByte(backupBytes, index < 0 ? backupBytes.length + index : index),
      'damaged_file',
    ),
  );

  const imageFrameBytes = 4 + 12 + 2000 + 16;

  test.each([
    ['inside the header', 20],
    ['inside the last frame', -1],
    ['between two frames', -imageFrameBytes],
  ])('reports a file cut short %s as damage', (_part, end) =>
    expectRejection(backupBytes.slice(0, end), 'damaged_file'),
  );

  test('reports two swapped frames as damage', () => {
    const swappedBytes = concatBytes(
      backupBytes.slice(0, -2 * imageFrameBytes),
      backupBytes.slice(-imageFrameBytes),
      backupBytes.slice(-2 * imageFrameBytes, -imageFrameBytes),
    );
    return expectRejection(swappedBytes, 'damaged_file');
  });

  test('rejects rows for the entitlement table', async () => {
    const chunk = { table: 'entitlement', columns: ['id', 'premium', 'freeRunsUsed', 'runsToday'] };
    await expectRejection(
      await encryptFrames({ chunks: [chunk] }, ['[[1,1,0,0]]']),
      'damaged_file',
    );
  });

  test('rejects an image outside the image directory', async () => {
    const bytes = await encryptFrames({ imagePaths: ['pages/../SQLite/evenbill.db'] }, ['image']);
    await expectRejection(bytes, 'damaged_file');
  });

  test('rejects a document that refers to a file outside the image directory', async () => {
    const source = await createPhone();
    const imagePaths = ['SQLite/evenbill.db'];
    insertSampleDocument(source.context, '2027-01-10', { kind: 'bill', imagePaths });
    await expectRejection(await exportBytes(source), 'damaged_file');
  });
});

describe('a restore that fails midway leaves the old data whole', () => {
  let phone: Phone;
  let oldContents: ReturnType<typeof readContents>;

  beforeEach(async () => {
    phone = await createFilledPhone();
    oldContents = readContents(phone);
  });

  test('when the second image cannot be written', async () => {
    const fillStorage = () => (phone.files.isFull = phone.files.contents.size > 2);
    await expect(restoreBytes(phone, backupBytes, fillStorage)).rejects.toThrow('No space left');
    expect(readContents(phone)).toEqual(oldContents);
  });

  test('when the last table cannot be written', async () => {
    phone.database.run(
      sql`CREATE TRIGGER fail_insert BEFORE INSERT ON usage_records BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );
    await expect(restoreBytes(phone, backupBytes)).rejects.toThrow('usage_records');
    expect(readContents(phone)).toEqual(oldContents);
  });

  test('when it is cancelled after the last image', async () => {
    const cancelAtEnd: ProgressListener = ({ fraction }) => {
      if (fraction === 1) throw new Error('Cancelled');
    };
    await expect(restoreBytes(phone, backupBytes, cancelAtEnd)).rejects.toThrow('Cancelled');
    expect(readContents(phone)).toEqual(oldContents);
  });
});
