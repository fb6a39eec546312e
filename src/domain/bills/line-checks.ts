import type { LineItemDraft } from '../bill';
import { formatMoney } from '../money';
import { getLineName, isWithinTolerance, TOLERANCE_CENTS, type BillFinding } from './finding';
import type { IndexedLine } from './line-amounts';

type LineFinding = Omit<BillFinding, 'lineIndexes'>;

/** A $0 payment alone is no denial: the allowed amount may have gone to the deductible. */
export function isDeniedLine(line: LineItemDraft): boolean {
  return (
    line.isDenied || (line.planPaidCents === 0 && line.allowedCents === 0 && line.billedCents > 0)
  );
}

function describeDenial(line: LineItemDraft): LineFinding {
  const isProviderLoss = line.youOweCents === 0;
  const amountCents = line.youOweCents || line.billedCents;
  return {
    kind: 'denied_line',
    severity: isProviderLoss ? 'info' : 'error',
    title: `${formatMoney(amountCents)} was not paid by your plan`,
    explanation: `${getLineName(line)} was denied${isProviderLoss ? ', and your share is $0' : ''}.`,
    nextStep: isProviderLoss
      ? 'If the provider bills you for it, show them your EOB.'
      : 'Find the reason on your EOB. You can appeal, and ask the provider to hold the bill meanwhile.',
    amountCents,
    savingsCents: 0,
  };
}

function describeBalanceBill(line: LineItemDraft, amountCents: number): LineFinding {
  return {
    kind: 'balance_bill',
    severity: 'warning',
    title: `${formatMoney(amountCents)} is above your plan’s price`,
    explanation: `${getLineName(line)}: the part your plan didn’t allow was passed on to you.`,
    nextStep: 'Ask your insurer if you owe it: in network or in an emergency, you usually don’t.',
    amountCents,
    savingsCents: amountCents,
  };
}

function describeOtherInsurer(line: LineItemDraft, amountCents: number): LineFinding {
  return {
    kind: 'other_insurer',
    severity: 'info',
    title: `Another insurer paid ${formatMoney(amountCents)}`,
    explanation: `${getLineName(line)} was partly paid by a second plan, so your share is lower.`,
    nextStep: 'Check that the provider’s bill shows both payments.',
    amountCents,
    savingsCents: 0,
  };
}

/** `gapCents` is the allowed amount minus all payments and the patient's share. */
export function describeGap(
  gapCents: number,
): Pick<BillFinding, 'title' | 'amountCents' | 'savingsCents'> {
  return {
    title: `Doesn’t add up by ${formatMoney(Math.abs(gapCents))}`,
    amountCents: Math.abs(gapCents),
    savingsCents: Math.max(0, -gapCents),
  };
}

function checkLine(line: LineItemDraft): LineFinding | undefined {
  if (isDeniedLine(line)) return describeDenial(line);
  const { billedCents, allowedCents, planPaidCents, youOweCents } = line;
  if (allowedCents === null || planPaidCents === null || youOweCents === null) return undefined;

  const otherPaidCents = line.otherPaidCents ?? 0;
  const gapCents = allowedCents - planPaidCents - otherPaidCents - youOweCents;
  // A primary insurer may have paid more than this plan allows, which is no error.
  if (otherPaidCents > 0 && (youOweCents === 0 || gapCents >= -TOLERANCE_CENTS)) {
    return describeOtherInsurer(line, otherPaidCents);
  }
  if (isWithinTolerance(gapCents, 0)) return undefined;
  if (gapCents < 0 && isWithinTolerance(-gapCents, billedCents - allowedCents)) {
    return describeBalanceBill(line, -gapCents);
  }
  return {
    ...describeGap(gapCents),
    kind: 'line_arithmetic',
    severity: 'warning',
    explanation: `${getLineName(line)}: your plan allowed ${formatMoney(allowedCents)} and paid ${formatMoney(planPaidCents)}, but your share is listed as ${formatMoney(youOweCents)}.`,
    nextStep:
      'Compare these amounts with your EOB. If they match, ask your insurer to explain the gap.',
  };
}

export function checkLines(activeLines: readonly IndexedLine[]): BillFinding[] {
  return activeLines.flatMap(({ line, index }) => {
    const finding = checkLine(line);
    return finding ? [{ ...finding, lineIndexes: [index] }] : [];
  });
}
