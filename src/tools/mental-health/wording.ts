import type { CostShare } from '@/domain/cost-share';
import {
  COURSE_VISIT_COUNT,
  type ParityComparison,
  type TherapyCost,
} from '@/domain/mental-health';
import { formatMoney } from '@/domain/money';
import { BENEFIT_CATEGORY_LABELS } from '@/domain/plan';

export const CRISIS_TITLE = 'You don’t have to handle this alone';
export const CRISIS_MESSAGE =
  'Call or text 988 to reach a counselor now, free, with or without insurance. If someone is in immediate danger, call 911.';

export const PARITY_TITLE = 'Compared with medical care';

type CostRow = { label: string; detail: string; value: string };

function describeShare(share: CostShare): string {
  if (share.notCoveredCents > 0) return 'Your kind of plan usually pays nothing';
  if (share.youOweCents === 0) return 'Your plan pays all of it';
  const parts = [
    share.deductibleCents > 0 && 'deductible',
    share.copayCents > 0 && 'copay',
    share.coinsuranceCents > 0 && `${share.coinsurancePct}% coinsurance`,
  ];
  return `Your ${parts.filter(Boolean).join(' and ')}`;
}

export function listParityRows({
  therapy,
  medical,
}: ParityComparison): { label: string; value: string }[] {
  return [therapy, ...medical].map(({ category, terms }) => ({
    label: BENEFIT_CATEGORY_LABELS[category],
    value: terms,
  }));
}

export function listCostRows(cost: TherapyCost): CostRow[] {
  const { nextVisit, visitCostsCents, courseCents, outOfNetworkVisit } = cost;
  const lastVisitCents = visitCostsCents.at(-1) ?? nextVisit.youOweCents;
  const rows = [
    {
      label: 'Your next visit',
      detail: describeShare(nextVisit),
      value: formatMoney(nextVisit.youOweCents),
    },
    lastVisitCents !== nextVisit.youOweCents && {
      label: `From visit ${visitCostsCents.indexOf(lastVisitCents) + 1}`,
      detail: 'Your plan pays more as you reach its limits',
      value: formatMoney(lastVisitCents),
    },
    {
      label: `${COURSE_VISIT_COUNT} weekly visits`,
      detail: 'If all fall in this plan year',
      value: formatMoney(courseCents),
    },
    outOfNetworkVisit !== null && {
      label: 'One visit out of network',
      detail: `${describeShare(outOfNetworkVisit)}. The therapist may charge more.`,
      value: formatMoney(outOfNetworkVisit.youOweCents),
    },
  ];
  return rows.filter((row) => row !== false);
}
