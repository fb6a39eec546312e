import { findAmounts, removeMisreadSign } from '../text/amounts';
import { normalizeAnswer } from './answer-text';

/** The amounts of one limit: a deductible or an out-of-pocket maximum. */
export type LimitAmounts = {
  individualCents?: number;
  familyCents?: number;
  outOfNetworkCents?: number;
};

/** `startsClause` is true when punctuation separates the marker from the amount before it. */
type Marker = { index: number; isSecond: boolean; startsClause: boolean };

const OUT_OF_POCKET = String.raw`out[- ]{0,2}of[- ]{0,2}pocket`;
const TIER_PATTERN =
  /(family|families)|individual|person|single|self[- ]?only|employee[- ]only|(?:per|each) ?member/g;
const NETWORK_PATTERN =
  /(out[- ]{0,2}of[- ]{0,2}network|non[- ]{0,2}(?:network|participating|preferred|plan|ppo)|\boon\b)|network|participating|preferred|plan ?providers?/g;
export const ANSWER_END_PATTERN = /are\s?there|what\s?is\s?(?:not|the)|is\s?there|will\s?you/;
const NO_LIMIT_ANSWER_PATTERN = /^\s*(?:none|no|not applicable|unlimited)[.\n]/;
const NO_LIMIT_PATTERN =
  /^[\s:?]*(?:none|no deductible|th(?:is|e) plan (?:does not have a|has no) deductible)\b/;
const WORD_VALUE_PATTERN = /\b(?:none|unlimited|not applicable|n\/a|no (?:limit|maximum))\b/;
const SEGMENT_END_PATTERN = new RegExp(
  String.raw`\n.{0,30}(?:deductible(?!\?)|${OUT_OF_POCKET}|\boop\b|coinsurance|copay|premium|visit|\bmet\b|remaining|applied|drug|hsa)`,
);
const UNRELATED_LINE_PATTERN =
  /\b(?:met|remaining|applied|toward|ytd|drugs?|rx|pharmacy|prescription|dental|other|specific|after|before|not included)\b/;
/** A note that names other benefits only to exclude them from the limit. */
const EXCLUSION_NOTE_PATTERN = /\((?:does not include|not including|exclud\w+) [^)]*\)/;
/** Above this, a leading 3, 5 or 8 is more likely a misread dollar sign than part of a limit. */
const MAX_UNSIGNED_LIMIT_CENTS = 30_000_00;
const SEGMENT_LENGTH = 500;
const MAX_MENTIONS = 40;

/** `noneCents` is what "None" means: no deductible is $0, but no maximum is not. */
type LimitPatterns = { question: RegExp; label: RegExp; noneCents?: number };

export const DEDUCTIBLE_PATTERNS: LimitPatterns = {
  noneCents: 0,
  question: /what ?is ?the ?overall(?:\s?deductible\??)?/,
  label: /deductibles?/g,
};
export const OOP_MAX_PATTERNS: LimitPatterns = {
  question: new RegExp(
    String.raw`(?:what ?is ?the|is ?there ?an)\s?out[- ]{0,2}of[-\s]{0,2}(?:pocket)?(?:\s?limit)?(?:\s?(?:for\s?this\s?plan|on\s?my\s?expenses)\??)?`,
  ),
  label: new RegExp(
    String.raw`${OUT_OF_POCKET} ?(?:max\w*|limit)|max\w*\.? ${OUT_OF_POCKET}|\boop ?(?:max\w*|limit)|\bmoop\b|most you (?:\w+ ){0,3}pay ${OUT_OF_POCKET}`,
    'g',
  ),
};

function findMarkers(text: string, pattern: RegExp): Marker[] {
  return [...text.matchAll(pattern)].map((match) => ({
    index: match.index,
    isSecond: match[1] !== undefined,
    startsClause: /[.;]\s[^$]*$/.test(text.slice(0, match.index)),
  }));
}

/**
 * Returns, for the amount at each of `indexes`, whether it is the second kind: family, or out of
 * network. Markers may precede their amounts, follow them, or head them as columns.
 * With `hasWordValue`, a word such as "Unlimited" is the first marker's value, so they are not columns.
 */
function assignMarkers(
  indexes: number[],
  markers: Marker[],
  hasWordValue: boolean,
): (boolean | undefined)[] {
  const leading = markers.filter(({ index }) => index < indexes[0]!);
  const isColumns =
    leading.length === 2 && leading[0]!.isSecond !== leading[1]!.isSecond && !hasWordValue;
  return indexes.map((amountIndex, position) => {
    if (isColumns) return leading[position % 2]!.isSecond;
    if (leading.length > 0 || markers[0]?.startsClause)
      return markers.filter(({ index }) => index < amountIndex).pop()?.isSecond;
    return markers.find(({ index }) => index > amountIndex)?.isSecond;
  });
}

/** `heading` is the line of column headings above the segment, if there is one. */
export function readSegment(
  segment: string,
  heading: string,
  noneCents: number | undefined,
): LimitAmounts {
  // In "$640 of $1,500", only the second amount is the limit.
  const amounts = findAmounts(segment).filter(
    ({ endIndex }) =>
      !/^ (?:(?:met )?of|met|remaining|left|applied)\b/.test(
        segment.slice(endIndex, endIndex + 12),
      ),
  );
  if (amounts.length === 0) {
    const isNone = NO_LIMIT_PATTERN.test(segment.replace(/^.*?deductible/, ''));
    return isNone ? { individualCents: noneCents } : {};
  }
  const indexes = amounts.map(({ startIndex }) => startIndex);
  const hasWordValue = WORD_VALUE_PATTERN.test(segment.slice(0, indexes[0]));
  const assign = (pattern: RegExp): (boolean | undefined)[] => {
    const own = findMarkers(segment, pattern);
    const headed = findMarkers(heading, pattern).map((marker) => ({ ...marker, index: -1 }));
    return assignMarkers(indexes, own.length > 0 ? own : headed, hasWordValue);
  };
  const isFamily = assign(TIER_PATTERN);
  let isOutOfNetwork = assign(NETWORK_PATTERN);
  // Two network columns that each hold an individual and a family amount.
  if (
    amounts.length === 4 &&
    isOutOfNetwork[0] !== isOutOfNetwork[1] &&
    isFamily[0] !== isFamily[1]
  ) {
    isOutOfNetwork = [0, 0, 1, 1].map((column) => isOutOfNetwork[column]);
  }
  // In "$500 / $1,000 family", the one marker belongs only to the second amount.
  const [tier, otherTier] = findMarkers(segment, TIER_PATTERN);
  const isSharedMarker = tier && !otherTier && tier.index > (indexes[1] ?? Infinity);
  if (isSharedMarker && !isOutOfNetwork[0] && !isOutOfNetwork[1]) isFamily[0] = false;
  const findCents = (family: boolean, outOfNetwork: boolean): number | undefined => {
    const amount = amounts.find(
      (_, index) =>
        Boolean(isFamily[index]) === family && Boolean(isOutOfNetwork[index]) === outOfNetwork,
    );
    const isSuspect =
      amount && removeMisreadSign(amount) !== undefined && amount.cents > MAX_UNSIGNED_LIMIT_CENTS;
    return amount && !isSuspect ? Math.abs(amount.cents) : undefined;
  };
  return {
    individualCents: findCents(false, false),
    familyCents: findCents(true, false),
    outOfNetworkCents: findCents(false, true),
  };
}

function cutSegment(text: string, startIndex: number, labelEndIndex: number): string {
  const rest = text.slice(labelEndIndex, labelEndIndex + SEGMENT_LENGTH);
  const endIndex = rest.search(SEGMENT_END_PATTERN);
  return text.slice(startIndex, labelEndIndex) + (endIndex < 0 ? rest : rest.slice(0, endIndex));
}

/** Returns the nearest line above `index` that has only network or tier headings. */
function findHeading(text: string, index: number): string {
  const lines = text
    .slice(Math.max(0, index - 600), index)
    .replace(/(?<=network|individual)\n(?=(?:in|out|non|family)[a-z -]{0,12}\n)/g, ' ')
    .split('\n')
    .reverse();
  return (
    lines.find(
      (line) => line.length < 90 && !/\d|\.$/.test(line) && /network|individual.*family/.test(line),
    ) ?? ''
  );
}

/** Returns the start of an answer that is printed one line higher than its question, or else ''. */
export function findAnswerStart(text: string, question: RegExpExecArray): string {
  const endIndex = question.index + question[0].length;
  const after = text.slice(endIndex, endIndex + 80);
  const before = text.slice(Math.max(0, question.index - SEGMENT_LENGTH), question.index);
  if (/^\s[^\n?]{0,50}out[- ]of[- ]network/.test(after) && !/in[- ]network/.test(after))
    return /\n(\$[^\n?]{1,50} in[- ]network)[^\n$?]*\n$/.exec(before)?.[1] ?? '';
  if (!/^ \$[\d,]+ ?\/? ?family/.test(after)) return '';
  return /\n([a-z :-]{0,30}\$[\d,]+ ?\/? ?(?:individual|person))[^\n$]*\n$/.exec(before)?.[1] ?? '';
}

/** Reads one limit from lower-case `text`: from the federal form's question, or else its labels. */
export function readLimit(text: string, patterns: LimitPatterns): LimitAmounts {
  const question = patterns.question.exec(text);
  if (question) {
    const endIndex = question.index + question[0].length;
    const answer = text.slice(endIndex, endIndex + SEGMENT_LENGTH).split(ANSWER_END_PATTERN)[0]!;
    // Amounts after "None." belong to the explanation beside the answer.
    const [value = ''] = NO_LIMIT_ANSWER_PATTERN.exec(answer) ?? [answer];
    const answerStart = findAnswerStart(text, question);
    return readSegment(
      answerStart + normalizeAnswer(value, patterns.noneCents),
      '',
      patterns.noneCents,
    );
  }
  // On an EOB, a bare "Deductible" is this claim's part of it.
  const isClaim = /\bclaim (?:number|no|id|#)|explanation of benefits/.test(text);
  const limit: LimitAmounts = {};
  for (const match of [...text.matchAll(patterns.label)].slice(0, MAX_MENTIONS)) {
    const endIndex = match.index + match[0].length;
    const before = text
      .slice(Math.max(0, match.index - 60), match.index)
      .split(/\n|[.;,] /)
      .pop()!;
    const isAmountFirst =
      /\$[\d,.]+ (?:[a-z-]+ ){0,2}$/.test(before) &&
      !/^:? ?\$/.test(text.slice(endIndex, endIndex + 3));
    const prefix = isAmountFirst
      ? before.slice(before.lastIndexOf('$'))
      : before.replace(/^.*\d/, '');
    const segment = isAmountFirst
      ? prefix
      : cutSegment(text, match.index - prefix.length, endIndex).split(
          new RegExp(String.raw`(?<=\d[^\n]{0,60})(?:deductible|${OUT_OF_POCKET}|\. )`),
        )[0]!;
    const label = segment.split(/\$|\n/)[0]!.replace(EXCLUSION_NOTE_PATTERN, '');
    const isYearly = /annual|year|overall|individual|family|pocket|oop/.test(label);
    if (
      UNRELATED_LINE_PATTERN.test(label) ||
      (isClaim && !isYearly) ||
      (!isAmountFirst && /\d%|copay/.test(label))
    )
      continue;
    const found = readSegment(
      segment,
      findHeading(text, match.index - before.length),
      patterns.noneCents,
    );
    limit.individualCents ??= found.individualCents;
    limit.familyCents ??= found.familyCents;
    limit.outOfNetworkCents ??= found.outOfNetworkCents;
  }
  return limit;
}
