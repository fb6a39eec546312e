import { findAmounts } from '../text/amounts';
import type { Source } from '../text/source';

/** A noun needs one of these words before its amount. Without one it is a label, not a sentence. */
const LINKING_WORD = String.raw`(?: (?:a|at|for|in|is|now|of|the|to|us|was|were|you|amount|total|totaled|totaling|came|comes)\b)`;
const AMOUNT = String.raw`(\$[\d,.]{1,14}|\b[\d,]{1,9}\.\d\d\b\.?)(?![\d,.-]| ?/| (?:cr|credit|per|each|an?|if)\b)`;
const CHARGE_PATTERN = new RegExp(
  String.raw`\b(?<!\b(?:be|not|never) )(?:billed|charged|charges${LINKING_WORD})${LINKING_WORD}{0,4} ${AMOUNT}`,
  'gi',
);
const SHARE_NOUN = String.raw`(?:responsible|your (?:share|portion|responsibility)|(?:your|due|remaining|outstanding|unpaid|account|a) balance|(?:amount|balance) due)`;
const SHARE_PATTERN = new RegExp(
  String.raw`\b(?<!\b(?:not|no|if|minimum) )(?:you (?:still |now |may )?owe|${SHARE_NOUN}${LINKING_WORD})${LINKING_WORD}{0,4} ${AMOUNT}`,
  'gi',
);
const SHARE_LAST_PATTERN = new RegExp(
  String.raw`${AMOUNT} (?:this )?is (?:the amount you owe|your (?:share|portion|responsibility)|now due|past due)|${AMOUNT} remains (?:unpaid|due)`,
  'gi',
);

function findOnlyAmount(text: string, pattern: RegExp): number | undefined {
  const amounts = new Set(
    Array.from(text.matchAll(pattern), (match) => findAmounts(match[1] ?? match[2]!)[0]?.cents),
  );
  return amounts.size === 1 ? [...amounts][0] : undefined;
}

/** Reads the totals of a letter that states them in sentences. Each must have a single value. */
export function readProseTotals({ frontMatter }: Source): {
  totalBilledCents?: number;
  youOweCents?: number;
} {
  const text = frontMatter.replace(/\n/g, ' ');
  const totalBilledCents = findOnlyAmount(text, CHARGE_PATTERN);
  const youOweCents =
    findOnlyAmount(text, SHARE_PATTERN) ?? findOnlyAmount(text, SHARE_LAST_PATTERN);
  const isPartialCharge = findAmounts(text).some(
    ({ cents }) => cents > (totalBilledCents ?? Infinity),
  );
  return { totalBilledCents: isPartialCharge ? undefined : totalBilledCents, youOweCents };
}
