import { randomBytes } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Database, WriteContext } from '@/db/database';
import { replaceResultReminders } from '@/db/result-reminders';
import { enrollmentDraft, usageRecords } from '@/db/schema/enrollment';
import { SINGLETON_ID } from '@/db/schema/settings';
import { toCalendarDate } from '@/domain/calendar-date';
import { ASSUMED_PRICES } from '@/domain/enrollment';

import type { FakeFiles } from '../fakes/files';
import { insertListedResult } from '../samples/account';
import { appealSamples } from '../samples/appeals';
import { billSamples } from '../samples/bills';
import { insertSampleDocument } from '../samples/documents';
import { planSamples } from '../samples/plans';
import type { InsertSamples } from '../samples/types';

type Rows = Record<string, unknown[]>;

/** Reads every table of the user's records, without the code that backup and deletion use. */
export function readAllRecords(db: Database): Rows {
  const names = db.values<[string]>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table'
        AND name NOT IN ('__drizzle_migrations', 'entitlement', 'pending_purchase')`,
  );
  return Object.fromEntries(
    names.map(([name]) => [
      name,
      db.all(sql`SELECT * FROM ${sql.identifier(name)} ORDER BY rowid`),
    ]),
  );
}

/** Inserts a scanned document whose images are random bytes. */
export function insertScannedDocument(
  context: WriteContext,
  files: FakeFiles,
  { imageCount = 2, imageBytes = 2000 } = {},
): void {
  const imagePaths = Array.from({ length: imageCount }, () => `pages/${context.createId()}.jpg`);
  for (const path of imagePaths) files.contents.set(path, Uint8Array.from(randomBytes(imageBytes)));
  insertSampleDocument(context, toCalendarDate(new Date(context.now)), { kind: 'eob', imagePaths });
}

/** Puts rows in every table. A test fails when a new table is missing here. */
export function insertEveryKindOfRecord(context: WriteContext, files: FakeFiles): void {
  const { db, now, createId } = context;
  const sampleSets: InsertSamples[] = [
    planSamples.onboarded,
    planSamples.profile,
    planSamples.plan,
    billSamples.bills,
    appealSamples.appealStages,
  ];
  for (const insertSamples of sampleSets) insertSamples(context, toCalendarDate(new Date(now)));
  db.insert(enrollmentDraft)
    .values({ id: SINGLETON_ID, content: { stepIndex: 1 } })
    .run();
  insertScannedDocument(context, files);
  const resultId = insertListedResult(context, { title: 'José’s “MRI” ≥ 35 🩻\n\\ "quoted"' });
  const reminder = { date: '2027-03-01', title: 'A date is coming up', body: 'Open Evenbill' };
  replaceResultReminders(context, { resultId, reminders: [reminder] });
  db.insert(usageRecords)
    .values({
      id: createId(),
      year: 2027,
      position: 0,
      name: 'Jordan',
      visits: 3,
      specialistVisits: 1,
      therapyVisits: 0,
      prescriptionsMonthly: 1,
      brandPrescriptionsMonthly: 0,
      expectedProcedures: [],
      prices: ASSUMED_PRICES,
    })
    .run();
}
