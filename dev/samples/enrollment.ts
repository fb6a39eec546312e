import { toPlanFormValues } from '@/components/plans/plan-form';
import { saveBill } from '@/db/bills';
import type { WriteContext } from '@/db/database';
import { saveEnrollmentDraft } from '@/db/enrollment';
import { EMPTY_BILL, type LineItemDraft } from '@/domain/bill';
import { addCalendarMonths, getYear, type CalendarDate } from '@/domain/calendar-date';
import {
  ASSUMED_PRICES,
  createEmptyUsage,
  getDefaultStartDate,
  USAGE_PRESETS,
  type MemberUsage,
} from '@/domain/enrollment';
import { MAX_AMOUNT_CENTS } from '@/domain/money';
import type { PlanDraft } from '@/domain/plan';
import { EMPTY_TAX_VALUES } from '@/tools/enrollment/editors/tax-fields';
import type { EnrollmentDraft } from '@/tools/enrollment/form/draft';

import type { SampleSets } from './types';

type Candidate = Partial<PlanDraft>;

const CANDIDATES: Candidate[] = [
  {
    name: 'Standard PPO',
    premiumCents: 100_00,
    deductibleCents: 800_00,
    oopMaxCents: 3_500_00,
    coinsurancePct: 20,
  },
  {
    name: 'HSA Saver',
    type: 'hdhp',
    premiumCents: 60_00,
    deductibleCents: 3_450_00,
    oopMaxCents: 6_000_00,
    coinsurancePct: 20,
    employerHsaCents: 750_00,
  },
  {
    name: 'Premier PPO',
    premiumCents: 210_00,
    deductibleCents: 500_00,
    oopMaxCents: 2_500_00,
    coinsurancePct: 10,
  },
];

const EXTREME_CANDIDATE: Candidate = {
  name: 'Consolidated Midwestern Teachers and Municipal Employees Choice Plus Advantage PPO',
  premiumCents: 10_00,
  deductibleCents: MAX_AMOUNT_CENTS - 2,
  oopMaxCents: MAX_AMOUNT_CENTS - 1,
  coinsurancePct: 30,
  employerHsaCents: 3_000_00,
};

const MEMBER: MemberUsage = {
  ...createEmptyUsage('You'),
  ...USAGE_PRESETS.medium,
  expectedProcedures: [
    { label: 'Knee scope', category: 'outpatient_surgery', allowedCents: 4_660_00, count: 1 },
  ],
};

function insertDraft(context: WriteContext, today: CalendarDate, candidates: Candidate[]): void {
  const startDate = getDefaultStartDate(today);
  const base = { year: getYear(startDate), premiumFrequency: 'biweekly' } as const;
  const draft: EnrollmentDraft = {
    stepId: 'people',
    startDate,
    payFrequency: base.premiumFrequency,
    candidates: candidates.map((candidate) => toPlanFormValues({ ...base, ...candidate })),
    usage: { members: [MEMBER], prices: ASSUMED_PRICES },
    usageSource: 'preset',
    tax: EMPTY_TAX_VALUES,
  };
  saveEnrollmentDraft(context, draft);
}

function createLine(code: string, description: string, allowedCents: number): LineItemDraft {
  return {
    code,
    description,
    allowedCents,
    billedCents: allowedCents * 2,
    modifier: null,
    serviceDate: null,
    units: 1,
    planPaidCents: null,
    youOweCents: null,
    isCredit: false,
    flag: null,
  };
}

export const enrollmentSamples = {
  enrollmentDraft: (context, today) => insertDraft(context, today, CANDIDATES),
  extremeEnrollmentDraft: (context, today) =>
    insertDraft(context, today, [...CANDIDATES, EXTREME_CANDIDATE]),
  usageBills: (context, today) => {
    const visit = createLine('99213', 'Office visit', 128_00);
    const bills = [
      { provider: 'Kent Family Medicine', lines: [visit, visit] },
      { provider: 'Northside Imaging', lines: [createLine('73721', 'Knee MRI', 1_150_00)] },
    ];
    bills.forEach(({ provider, lines }, index) => {
      const serviceDate = addCalendarMonths(today, -2 - index);
      saveBill(context, {
        bill: { ...EMPTY_BILL, provider, serviceDate, status: 'resolved' },
        lines,
      });
    });
  },
} satisfies SampleSets;
