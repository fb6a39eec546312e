import { sumCents } from '../../money';
import { findProcedureCodes } from '../text/codes';
import { joinText, MAX_ROW_TEXT_LINES, type Block, type LabeledAmount } from './reader-state';
import { classifyLabel, isTitle, type Label } from './roles';

/** The last heading of a strip of balances, such as "Current 30 Days 60 Days Total Due". */
const LAST_HEADING_PATTERN =
  /\s(?:please pay|pay this amount|(?:total|amount|balance|patient) due|(?:total|patient|account) balance)$/i;
const MIN_STRIP_LENGTH = 3;
const DUE_LABEL_PATTERN = /\b(?:(?:total|amount|balance) due|pay this amount|please pay):? $/i;

/** After an amount, these words make it a rate, whatever its label. */
const RATE_PATTERN = /^(?: per | ?\/ ?)(?:unit|visit|session|dose|mile|hour|day|month)\b/i;

/** In "You pay a $45 copay", the amount is one part of the share. */
const PART_PATTERN = /^ (?:co-?pay(?:ment)?|coinsurance|deductible)(?= [a-z]{2,3} [a-z]|\.?$)/i;

function hasCode(text: string): boolean {
  return findProcedureCodes(text).length > 0;
}

function pairLabels(
  labels: (Label | undefined)[],
  block: Block,
  leadText: string,
): LabeledAmount[] {
  const labeledAmounts: LabeledAmount[] = [];
  labels.forEach((label, index) => {
    if (!label) return;
    const { role, isTotal, isSubtotal } = label;
    labeledAmounts.push({
      role,
      isTotal,
      isSubtotal,
      amount: block.amounts[index]!,
      leadText: index === 0 ? leadText : '',
    });
  });
  return labeledAmounts;
}

/** Reads the last amount of a strip of balances, if the amounts before it come to it. */
export function readBalanceStrip({ lead, line, amounts }: Block): LabeledAmount[] {
  if (!line.isAmountOnly || amounts.length < MIN_STRIP_LENGTH) return [];
  const headings = joinText(lead.slice(-amounts.length));
  const label = /\bcurrent|\b[36]0\b/i.test(headings)
    ? classifyLabel(LAST_HEADING_PATTERN.exec(headings)?.[0] ?? '')
    : undefined;
  if (!label) return [];
  const amount = amounts[amounts.length - 1]!;
  const earlierCents = amounts.slice(0, -1).map(({ cents }) => cents);
  const [balanceCents = 0, estimateCents = 0] = earlierCents.slice(-2);
  // A strip of overdue amounts can leave out the current one.
  const isConfirmed =
    sumCents(earlierCents) === amount.cents ||
    (!/current|0-30/i.test(headings) && sumCents(earlierCents) < amount.cents) ||
    balanceCents - Math.abs(estimateCents) === amount.cents;
  return isConfirmed ? [{ ...label, amount, leadText: '' }] : [];
}

/** Reads amounts whose labels are on the lines above them, one label a line. */
export function readStackedLabels(block: Block): LabeledAmount[] {
  const { lead, line, amounts } = block;
  if (!line.isAmountOnly || lead.length < amounts.length) return [];
  const labels: Label[] = [];
  for (const { text } of lead.slice(-amounts.length).reverse()) {
    const label = classifyLabel(text);
    if (!label || hasCode(text)) return [];
    labels.unshift(label);
  }

  // With more labels than amounts, it is unknown which amount is missing.
  const above = lead.slice(0, -amounts.length).slice(-MAX_ROW_TEXT_LINES);
  const extraLine = above[above.length - 1];
  const extraRole =
    extraLine?.isHeading && !isTitle(extraLine.text)
      ? classifyLabel(extraLine.text)?.role
      : undefined;
  const hasExtraLabel =
    extraRole !== undefined && extraRole !== 'generic' && extraRole !== 'ignored';
  return hasExtraLabel ? [] : pairLabels(labels, block, joinText(above));
}

/** Reads a line on which each amount follows its own label. */
export function readInlineLabels(block: Block): LabeledAmount[] {
  const labelTexts = block.line.gaps.slice(0, -1);
  const firstText = labelTexts[0]!;
  const secondText = labelTexts[1];
  if (block.line.isAmountOnly) return [];
  if (secondText !== undefined && !/[a-z]{3}/i.test(secondText)) return [];
  const isService = hasCode(firstText);
  if (isService && secondText === undefined) {
    // A ZIP code in the next column of the page looks like a service's code.
    const dueText = DUE_LABEL_PATTERN.exec(firstText)?.[0];
    return dueText ? pairLabels([classifyLabel(dueText)], block, '') : [];
  }

  const labels = labelTexts.map((text, index): Label | undefined => {
    const label = classifyLabel(text);
    if (!label) return undefined;
    const after = block.line.gaps[index + 1]!;
    if (RATE_PATTERN.test(after)) return { ...label, role: 'unitPrice' };
    const partName = label.role === 'youOweCents' ? PART_PATTERN.exec(after)?.[0] : undefined;
    return partName ? classifyLabel(partName) : label;
  });
  // In "99213 Office visit Billed $150.00 Paid $90.00", the first label is the last word.
  const followsDescription = secondText !== undefined && (isService || !labels[0]);
  // In "Provider: Elm Clinic Charge: $80.00", the page has two columns of labels.
  const followsField = !labels[0] && /^[\w ]{2,20}: .* \w+: $/.test(firstText);
  if (followsDescription || followsField)
    labels[0] = classifyLabel(firstText.trim().split(' ').pop()!);
  if (labels.filter(Boolean).length < Math.min(2, labels.length)) return [];
  return pairLabels(
    labels,
    block,
    `${joinText(block.lead.slice(-MAX_ROW_TEXT_LINES))}\n${firstText}`,
  );
}
