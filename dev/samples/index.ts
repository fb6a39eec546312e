import { toCalendarDate } from '@/domain/calendar-date';
import { writeDatabase } from '@/hooks/database';
import type { Services } from '@/services/types';

import { accountSamples } from './account';
import { appealSamples } from './appeals';
import { billSamples } from './bills';
import { coverageSamples } from './coverage';
import { documentSamples } from './documents';
import { enrollmentSamples } from './enrollment';
import { planSamples } from './plans';
import { toolSamples } from './tools';
import type { InsertSamples } from './types';

const SAMPLE_SETS = {
  ...planSamples,
  ...billSamples,
  ...documentSamples,
  ...appealSamples,
  ...coverageSamples,
  ...enrollmentSamples,
  ...toolSamples,
  ...accountSamples,
};

export type SampleSetName = keyof typeof SAMPLE_SETS;

/** The sample household of the dev menu. */
export const HOUSEHOLD: SampleSetName[] = [
  'onboarded',
  'profile',
  'plan',
  'bills',
  'documents',
  'appeal',
  'therapyDenial',
  'emergencyBill',
  'emergencyEob',
  'enrollmentDraft',
];

export function insertSampleSets(
  services: Pick<Services, 'database' | 'clock' | 'createId'>,
  names: readonly SampleSetName[],
): void {
  const today = toCalendarDate(services.clock.getNow());
  writeDatabase(services, (context) => {
    for (const name of names) {
      const insertSamples: InsertSamples = SAMPLE_SETS[name];
      insertSamples(context, today);
    }
  });
}
