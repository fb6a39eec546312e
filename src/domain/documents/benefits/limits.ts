import { normalizeAnswer } from './answer-text';
import { readSegment, type LimitAmounts } from './segment';

const OUT_OF_POCKET = String.raw`out[- ]{0,2}of[- ]{0,2}pocket`;
export const ANSWER_END_PATTERN = /are\s?there|what\s?is\s?(?:not|the)|is\s?there|will\s?you/;
const NO_LIMIT_ANSWER_PATTERN = /^\s*(?:none|no|not applicable|unlimited)[.\n]/;
const SEGMENT_END_PATTERN = new RegExp(
  String.raw`\n.{0,30}(?:deductible(?!\?)|\bded\b|${OUT_OF_POCKET}|\boopm?\b|payment limit|coinsurance|copay|premium|visit|\bmet\b|remaining|applied|drug|hsa)`,
);
const UNRELATED_LINE_PATTERN =
  /\b(?:met|remaining|applied|toward|ytd|drugs?|rx|pharmacy|prescription|part d|dental|vision|hospital|inpatient|emergency|admission|other|specific|after|before|then|not included)\b/;
/** A note that names other benefits only to exclude them from the limit. */
const EXCLUSION_NOTE_PATTERN = /\((?:does not include|not including|exclud\w+) [^)]*\)/;
/** A note such as "(includes deductible)", whose label would start another limit. */
const INCLUSION_NOTE_PATTERN = /\((?:same as|incl\w*\.?) [^)$]{1,80}\)/g;
const SERVICE_DEDUCTIBLE_PATTERN = /^ (?:per|each|for each) (?:admission|visit|stay|occurrence)/;
/** Lines without an amount after a limit, which head the next network's section. */
const NEXT_SECTION_PATTERN = /\n[^\n$\d]*network[^$\d]*$/;
const SEGMENT_LENGTH = 500;
const MAX_MENTIONS = 40;

/** `noneCents` is what "None" means: no deductible is $0, but no maximum is not. */
type LimitPatterns = { question: RegExp; label: RegExp; noneCents?: number };

export const DEDUCTIBLE_PATTERNS: LimitPatterns = {
  noneCents: 0,
  question: /what\s?is\s?the\s?overall(?:\s?deductible\??)?/,
  label: /deductibles?|\bded\b/g,
};
export const OOP_MAX_PATTERNS: LimitPatterns = {
  question: new RegExp(
    String.raw`(?:what\s?is\s?the|is\s?there\s?an)\s?out[- ]{0,2}of[-\s]{0,2}(?:pocket)?(?:\s?limit)?(?:\s?(?:for\s?this\s?plan|on\s?my\s?expenses)\??)?`,
  ),
  label: new RegExp(
    String.raw`${OUT_OF_POCKET} ?(?:max\w*|limit)|max\w*\.? ${OUT_OF_POCKET}|\boop ?(?:max\w*|limit|m\b)|\bmoop\b|payment limit|catastrophic (?:cap|limit)|annual ${OUT_OF_POCKET}(?=:? ?\$)|most you (?:\w+ ){0,3}pay ${OUT_OF_POCKET}`,
    'g',
  ),
};

function cutSegment(text: string, startIndex: number, labelEndIndex: number): string {
  const rest = text.slice(labelEndIndex, labelEndIndex + SEGMENT_LENGTH);
  // A label that ends a sentence does not own the next sentence's amounts.
  const endIndex = /^\.\s[a-z]/.test(rest) ? 0 : rest.search(SEGMENT_END_PATTERN);
  const segment =
    text.slice(startIndex, labelEndIndex) + (endIndex < 0 ? rest : rest.slice(0, endIndex));
  const ownLines = segment.replace(NEXT_SECTION_PATTERN, '');
  return ownLines.includes('network') ? segment : ownLines;
}

/** Returns the nearest line above `index` that has only network or tier headings. */
function findHeading(text: string, index: number): string {
  const lines = text
    .slice(Math.max(0, index - 600), index)
    .replace(/(?<=network|individual)\n(?=(?:in|out|non|family)[a-z -]{0,12}\n)/g, ' ')
    .split('\n')
    .reverse();
  const isHeading = (line = ''): boolean =>
    line.length < 90 && !/\d|\.$/.test(line) && /network|individual.*family/.test(line);
  const lineIndex = lines.findIndex((line) => isHeading(line));
  if (lineIndex < 0) return '';
  const [heading = '', above] = lines.slice(lineIndex);
  // A section's network can be named above its tier headings.
  return !heading.includes('network') && isHeading(above) ? `${above} ${heading}` : heading;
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
  return readLabeledLimit(text.replace(INCLUSION_NOTE_PATTERN, ''), patterns);
}

function readLabeledLimit(text: string, patterns: LimitPatterns): LimitAmounts {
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
      SERVICE_DEDUCTIBLE_PATTERN.test(text.slice(endIndex, endIndex + 25)) ||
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
