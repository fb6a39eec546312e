import { useMemo, useState } from 'react';

import type { PlanFormValues } from '@/components/plans/plan-form';
import type { YearlyUsage } from '@/db/enrollment';
import { addCalendarMonths, getYear, type CalendarDate } from '@/domain/calendar-date';
import {
  ASSUMED_PRICES,
  createEmptyUsage,
  getDefaultStartDate,
  summarizeBilledUsage,
  USAGE_PRESETS,
  type BilledUsage,
  type HouseholdUsage,
} from '@/domain/enrollment';
import type { PayFrequency } from '@/domain/plan';
import { useBillsWithLines } from '@/hooks/bills';
import { useToday } from '@/hooks/clock';
import {
  useLatestUsage,
  useSaveEnrollmentDraft,
  useStoredEnrollmentDraft,
} from '@/hooks/enrollment';

import { EMPTY_TAX_VALUES, type TaxValues } from '../editors/tax-fields';

const FIRST_MEMBER_NAME = 'You';

export const STEP_IDS = ['people', 'plans', 'care', 'review'] as const;
export type StepId = (typeof STEP_IDS)[number];

export type EnrollmentDraft = {
  stepId: StepId;
  startDate: CalendarDate;
  payFrequency: PayFrequency;
  /** Form text, so that a plan read from a scan can be kept while it is incomplete. */
  candidates: PlanFormValues[];
  usage: HouseholdUsage;
  usageSource: 'preset' | 'bills' | 'record';
  tax: TaxValues;
};

export type StepProps = {
  draft: EnrollmentDraft;
  updateDraft: (changes: Partial<EnrollmentDraft>) => void;
};

type DraftUsage = Pick<EnrollmentDraft, 'usage' | 'usageSource'>;

export function hasBilledCare({ sources }: BilledUsage): boolean {
  return sources.some((source) => source.allowedCents > 0);
}

/** Summarizes the bills of the last 12 months. */
export function useBilledUsage(): BilledUsage {
  const today = useToday();
  const bills = useBillsWithLines(addCalendarMonths(today, -12), today);
  return useMemo(() => summarizeBilledUsage(bills, FIRST_MEMBER_NAME), [bills]);
}

/** A record of the same year is the user's own answer; bills are better than an older record. */
function getInitialUsage(
  year: number,
  record: YearlyUsage | null,
  billed: BilledUsage,
): DraftUsage {
  if (record && (record.year === year || !hasBilledCare(billed))) {
    return { usage: record.usage, usageSource: 'record' };
  }
  if (hasBilledCare(billed)) {
    return { usage: { members: [billed.member], prices: billed.prices }, usageSource: 'bills' };
  }
  const member = { ...createEmptyUsage(FIRST_MEMBER_NAME), ...USAGE_PRESETS.medium };
  return { usage: { members: [member], prices: ASSUMED_PRICES }, usageSource: 'preset' };
}

/** Holds the form's values, and stores them after every change. */
export function useEnrollmentDraft(billed: BilledUsage): StepProps & { resetDraft: () => void } {
  const today = useToday();
  const record = useLatestUsage();
  // Only `updateDraft` writes the stored draft, so it has this type.
  const storedDraft = useStoredEnrollmentDraft() as EnrollmentDraft | null;
  const { mutate: saveDraft } = useSaveEnrollmentDraft();

  function createDraft(): EnrollmentDraft {
    const startDate = getDefaultStartDate(today);
    return {
      stepId: 'people',
      startDate,
      payFrequency: 'biweekly',
      candidates: [],
      tax: EMPTY_TAX_VALUES,
      ...getInitialUsage(getYear(startDate), record, billed),
    };
  }

  const [draft, setDraft] = useState(() => storedDraft ?? createDraft());

  function updateDraft(changes: Partial<EnrollmentDraft>): void {
    const updatedDraft = { ...draft, ...changes };
    setDraft(updatedDraft);
    saveDraft(updatedDraft);
  }

  return { draft, updateDraft, resetDraft: () => updateDraft(createDraft()) };
}
