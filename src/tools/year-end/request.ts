import { getYearEndOutlook } from '@/domain/year-end';

import { markDate, markText } from '../run/outgoing';
import type { RequestDraft } from '../run/types';
import type { YearEndRunInput } from './types';

export function buildYearEndRequest(input: YearEndRunInput): RequestDraft<'year_end'> {
  const { fsa, hsa, ...outlook } = getYearEndOutlook(input, input.enteredOn);
  return {
    plan: input.plan,
    inputs: {
      plannedCare: markText('Care you are planning', input.plannedCare),
      today: markDate('Today', outlook.today),
      planEndDate: markDate('Plan year ends', outlook.planEndDate),
      deductibleRemainingCents: outlook.deductibleRemainingCents,
      oopRemainingCents: outlook.oopRemainingCents,
      fsa: fsa && {
        rule: fsa.rule ?? 'unknown',
        phase: fsa.phase,
        expiringCents: fsa.expiringCents,
        carryoverCents: fsa.carryoverCents,
        spendDeadline: markDate('Use the FSA by', fsa.spendDeadline),
        claimDeadline: markDate('File FSA claims by', fsa.claimDeadline),
        isClaimDeadlineAssumed: fsa.isClaimDeadlineAssumed,
      },
      hsa: hsa && {
        taxYear: hsa.taxYear,
        deadline: markDate('Add to the HSA by', hsa.deadline),
        remainingCents: hsa.remainingCents,
      },
    },
  };
}
