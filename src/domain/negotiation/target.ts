import { checkBill, getLineName, type BillFinding, type FindingKind } from '../bills';
import { calculatePercentage, sumCents } from '../money';
import { getCeiling, getTotalCharges, type Ceiling } from './ceiling';
import { isLimitedToNetworkShare } from './protections';
import type {
  IssueKind,
  LineConcern,
  NegotiationAdvice,
  NegotiationCase,
  NegotiationIssue,
  NegotiationTarget,
} from './types';

/** Only the insurer can fix these, so they are raised on the call but lower no target. */
const INSURER_ISSUE_KINDS: Partial<Record<FindingKind, IssueKind>> = {
  denied_line: 'denied_line',
  line_arithmetic: 'insurer_error',
  statement_arithmetic: 'insurer_error',
  plan_terms: 'insurer_error',
};

/** Takes the issue's savings from what is left above `floorCents`, so none is counted twice. */
function addIssue(
  target: NegotiationTarget,
  issue: NegotiationIssue,
  floorCents = 0,
): NegotiationTarget {
  const savingsCents = Math.max(0, Math.min(issue.savingsCents, target.targetCents - floorCents));
  return {
    targetCents: target.targetCents - savingsCents,
    issues: [...target.issues, { ...issue, savingsCents }],
  };
}

function applyCeiling(target: NegotiationTarget, { cents, ...text }: Ceiling): NegotiationTarget {
  if (target.targetCents <= cents) return target;
  return addIssue(target, { ...text, savingsCents: Infinity, origin: 'calculated' }, cents);
}

function createIssue(
  { lines }: NegotiationCase,
  finding: BillFinding,
  overrides: Pick<NegotiationIssue, 'kind' | 'savingsCents'> & { title?: string },
): NegotiationIssue {
  const line = lines[finding.lineIndexes[0] ?? -1];
  return {
    title: finding.title,
    detail: finding.explanation,
    origin: 'calculated',
    lineName: line && getLineName(line),
    ...overrides,
  };
}

function findBillProblems(negotiationCase: NegotiationCase): BillFinding[] {
  const { serviceDate, totalCents, askedCents, eobOwedCents, lines, plan } = negotiationCase;
  return checkBill({ serviceDate, totalCents, owedCents: askedCents, eobOwedCents }, lines, plan);
}

/** Returns the indexes of a duplicate group without its largest line, which is assumed genuine. */
function getCopyIndexes({ lines }: NegotiationCase, finding: BillFinding): number[] {
  const getBilledCents = (index: number): number => lines[index]?.billedCents ?? 0;
  return [...finding.lineIndexes].sort((a, b) => getBilledCents(b) - getBilledCents(a)).slice(1);
}

function calculateLocalTarget(
  negotiationCase: NegotiationCase,
  findings: readonly BillFinding[],
): NegotiationTarget {
  const { askedCents, eobOwedCents, lines } = negotiationCase;
  const duplicates = findings.filter(({ kind }) => kind === 'duplicate');
  const copyIndexes = duplicates.flatMap((finding) => getCopyIndexes(negotiationCase, finding));
  const isInEobShare = (finding: BillFinding): boolean =>
    finding.lineIndexes.every((index) => lines[index]?.youOweCents !== null);
  const toDuplicateIssue = (finding: BillFinding, savingsCents: number): NegotiationIssue =>
    createIssue(negotiationCase, finding, {
      kind: 'duplicate',
      title: 'Charged twice',
      savingsCents,
    });
  let target: NegotiationTarget = { targetCents: askedCents, issues: [] };

  // A duplicate that the insurer never saw explains part of the gap to the EOB. Without an EOB,
  // the patient saves only their fraction of the charge.
  const shareRatio =
    eobOwedCents === null ? askedCents / (getTotalCharges(negotiationCase) || 1) : 1;
  for (const finding of duplicates.filter((entry) => !isInEobShare(entry))) {
    const issue = toDuplicateIssue(finding, Math.round(finding.amountCents * shareRatio));
    target = addIssue(target, issue, eobOwedCents ?? 0);
  }

  // The EOB's share includes the line issues below, so they lower the target further. Any other
  // ceiling already excludes them, and applying it first would count them twice.
  const ceiling = getCeiling(negotiationCase);
  if (ceiling?.kind === 'above_eob') {
    // The bill's screen shows the whole gap, so a smaller amount here needs its reason.
    const note = target.targetCents < askedCents ? ' This is the rest of the gap.' : '';
    target = applyCeiling(target, { ...ceiling, detail: ceiling.detail + note });
  }

  for (const finding of findings) {
    const isOnCopy = finding.lineIndexes.some((index) => copyIndexes.includes(index));
    const insurerIssueKind = INSURER_ISSUE_KINDS[finding.kind];
    if (finding.kind === 'duplicate' && isInEobShare(finding)) {
      target = addIssue(target, toDuplicateIssue(finding, finding.savingsCents));
    } else if (finding.kind === 'balance_bill' && !isOnCopy) {
      const savingsCents = isLimitedToNetworkShare(negotiationCase) ? finding.savingsCents : 0;
      target = addIssue(
        target,
        createIssue(negotiationCase, finding, { kind: 'balance_bill', savingsCents }),
      );
    } else if (insurerIssueKind && finding.severity !== 'info' && !isOnCopy) {
      target = addIssue(
        target,
        createIssue(negotiationCase, finding, { kind: insurerIssueKind, savingsCents: 0 }),
      );
    }
  }
  return ceiling ? applyCeiling(target, ceiling) : target;
}

/** Adds an issue from the model, leaving a target in whole dollars: an estimate has no cents. */
function addEstimate(
  target: NegotiationTarget,
  issue: Omit<NegotiationIssue, 'origin'>,
): NegotiationTarget {
  const { savingsCents } = issue;
  const oddCents = savingsCents > 0 ? Math.max(0, target.targetCents - savingsCents) % 100 : 0;
  return addIssue(target, { ...issue, savingsCents: savingsCents + oddCents, origin: 'model' });
}

/** Keeps one concern per charge, and none for a credit or a line that is already a duplicate. */
function selectConcerns(
  { lines }: NegotiationCase,
  findings: readonly BillFinding[],
  concerns: readonly LineConcern[],
): LineConcern[] {
  const usedIndexes = new Set(
    findings.flatMap(({ kind, lineIndexes }) => (kind === 'duplicate' ? lineIndexes : [])),
  );
  return concerns.filter(({ lineIndex }) => {
    const isEligible = lines[lineIndex]?.isCredit === false && !usedIndexes.has(lineIndex);
    usedIndexes.add(lineIndex);
    return isEligible;
  });
}

/**
 * Works from the amount asked down to what is really owed. The model's price estimates lower the
 * target only for a self-pay bill with no ceiling: under insurance the plan's price decides.
 */
export function calculateTarget(
  negotiationCase: NegotiationCase,
  advice: NegotiationAdvice | null,
): NegotiationTarget {
  const findings = findBillProblems(negotiationCase);
  let target = calculateLocalTarget(negotiationCase, findings);
  if (advice === null) return target;

  const { lines, insuranceStatus, askedCents } = negotiationCase;
  const isPriceNegotiable = insuranceStatus === 'self_pay' && getCeiling(negotiationCase) === null;
  const shareRatio = askedCents / (getTotalCharges(negotiationCase) || 1);
  const concerns = selectConcerns(negotiationCase, findings, advice.concerns);
  for (const { lineIndex, reason, fairPriceCents } of concerns) {
    const line = lines[lineIndex];
    if (!line) continue;
    const excessCents = line.billedCents - (fairPriceCents ?? line.billedCents);
    target = addEstimate(target, {
      kind: 'line_concern',
      title: getLineName(line),
      detail: reason,
      savingsCents: isPriceNegotiable ? Math.round(excessCents * shareRatio) : 0,
      lineName: getLineName(line),
    });
  }

  // A discount and a fair price are two routes to the same lower bill, so the larger one counts.
  const discountPct = isPriceNegotiable ? (advice.selfPayDiscountPct ?? 0) : 0;
  const concernCents = sumCents(
    target.issues.map((issue) => (issue.kind === 'line_concern' ? issue.savingsCents : 0)),
  );
  const discountCents = calculatePercentage(target.targetCents + concernCents, discountPct);
  if (discountCents <= concernCents) return target;
  return addEstimate(target, {
    kind: 'self_pay_discount',
    title: 'Self-pay discount',
    detail: `Providers like this one often take about ${discountPct}% off for paying directly.`,
    savingsCents: discountCents - concernCents,
  });
}
