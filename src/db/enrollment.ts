import { desc, eq } from 'drizzle-orm';

import type { HouseholdUsage } from '@/domain/enrollment';

import type { Database, WriteContext } from './database';
import { enrollmentDraft, usageRecords } from './schema/enrollment';
import { SINGLETON_ID } from './schema/settings';

export type YearlyUsage = { year: number; usage: HouseholdUsage };

/** Returns the usage of the latest year that has records. */
export function getLatestUsage(db: Database): YearlyUsage | null {
  const records = db
    .select()
    .from(usageRecords)
    .orderBy(desc(usageRecords.year), usageRecords.position)
    .all();
  const [latest] = records;
  if (!latest) return null;
  const members = records
    .filter((record) => record.year === latest.year)
    .map(({ id, year, position, prices, ...member }) => member);
  return { year: latest.year, usage: { members, prices: latest.prices } };
}

export function replaceUsage({ db, createId }: WriteContext, { year, usage }: YearlyUsage): void {
  const { members, prices } = usage;
  db.delete(usageRecords).where(eq(usageRecords.year, year)).run();
  db.insert(usageRecords)
    .values(
      members.map((member, position) => ({ ...member, id: createId(), year, position, prices })),
    )
    .run();
}

export function getEnrollmentDraft(db: Database): object | null {
  return db.select().from(enrollmentDraft).get()?.content ?? null;
}

export function saveEnrollmentDraft({ db }: WriteContext, content: object): void {
  db.insert(enrollmentDraft)
    .values({ id: SINGLETON_ID, content })
    .onConflictDoUpdate({ target: enrollmentDraft.id, set: { content } })
    .run();
}

export function deleteEnrollmentDraft({ db }: WriteContext): void {
  db.delete(enrollmentDraft).run();
}
