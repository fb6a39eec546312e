import { readLimitAmounts, type LimitAmounts } from './limit-amounts';
import {
  findLimitValues,
  findMarkers,
  NETWORK_VOCABULARY,
  TIER_VOCABULARY,
  type LimitKind,
} from './limit-tokens';

const OUT_OF_POCKET = String.raw`out[- ]{0,2}of[- ]{0,2}pocket`;
const LABEL_PATTERNS: Record<LimitKind, RegExp> = {
  deductible: /deductibles?|\bded\b/g,
  oopMax: new RegExp(
    String.raw`${OUT_OF_POCKET}\s?(?:expense |cost )?(?:max\w*|limit|cap\b)|max\w*\.?\s${OUT_OF_POCKET}|\boop ?(?:max\w*|limit|m\b)|\bmoop\b|payment limit|catastrophic (?:cap|limit)|(?<=annual |\n)${OUT_OF_POCKET}(?=:? ?\$)|most you (?:\w+ ){0,3}pay ${OUT_OF_POCKET}`,
    'g',
  ),
};
const NEXT_ROW_PATTERN = new RegExp(
  String.raw`\n[^\n$]{0,45}(?:deductible(?!\?)(?<!\nno (?:\w+ )?deductible)|\bded\b|${OUT_OF_POCKET}|\boopm?\b|payment limit|coinsurance|copay|premium|visit|\bmet\b|remaining|applied|drug|hsa|contribution)`,
);
/** After an amount, the label of another limit or the end of a sentence that no network continues. */
const NEXT_CLAUSE_PATTERN = new RegExp(
  String.raw`(?<=\d[^\n]{0,60})(?:deductible|${OUT_OF_POCKET}|\. (?!(?:in|out[- ]of)[- ]network:|tier \d:|family:))`,
);
/** Lines without an amount after a limit, which head the next network's section. */
const NEXT_SECTION_PATTERN = /(?<=\d[^\n]*)\n[^\n$\d]*network[^$\d]*$/;
const UNRELATED_LABEL_PATTERN =
  /\b(?:met|remaining|applied|toward|ytd|drugs?|rx|pharmacy|prescriptions?|separate|additional|funding|offset|non-?compliance|does not apply|part d|dental|vision|hospital|inpatient|emergency|admission|other|specific|after|before|then|not included)\b/;
/** Words that name other benefits or limits only to say what this limit counts. */
const SCOPE_NOTE_PATTERN =
  /\((?:same as|incl|exclud|does not include|not including|combined)[^)$]{1,120}\)|\((?![^)]{0,160}\/)[^)$]{0,80}deductible[^)$]{0,80}\)|(?<=medical) ?(?:and|&|\+|\/) ?(?:prescription(?: drugs?)?|pharmacy|drug|rx)\b/g;
/** The cost of a service, which only mentions the deductible. */
const COST_LABEL_PATTERN =
  /\d%|copay|\bded\w* ?(?:&|and|\+|\/) ?co-?ins|^(?!.*deductible.*deductible).*\bno (?:\w+ )?deductible/;
/** The first amount below the label is in a line about another benefit. */
const OTHER_BENEFIT_ROW_PATTERN =
  /^[^$]*\n(?![^\n$]*medical)[^\n$]*(?:prescription|drug|dental|vision|limited to)[^\n$]*\$/;
/** A line of its own. Without a bullet or "annual", it can be a wrapped part of a service's cost. */
const NO_DEDUCTIBLE_ROW_PATTERN = /(?:^|\n)(?:[-•*] no (?:annual )?|no annual )$/;
const YEARLY_LABEL_PATTERN = /^[^$\n]*(?:annual|year|overall|individual|family|pocket|oop)/;
const LEADING_AMOUNT_PATTERN = /\$[\d,.]+ ?(?:[a-z-]+ ){0,3}$/;
const CELL_CONTINUATION_PATTERN = /^(?:\(|per |none|unlimited|not |no |n\/a)/;
const SERVICE_DEDUCTIBLE_PATTERN = /^ (?:per|each|for each) (?:admission|visit|stay|occurrence)/;
const TIER_HEADING_PATTERN = /^(?!.*deductible).*(?:individual|single)[^]{0,20}family/m;
/** Columns for a sole member, each member of a family, and the whole family, in wrapped headings. */
const THREE_TIER_HEADING_PATTERN = /self-only[^$]*entire\sfamily|entire\sfamily[^$]*self-only/;
const THREE_TIER_HEADING = 'individual, individual in a family, family';

const SEGMENT_LENGTH = 500;
const LABEL_CONTEXT_LENGTH = 100;
const HEADING_DISTANCE = 600;
const MAX_HEADING_WORD_COUNT = 6;
const MAX_MENTIONS = 40;

function hasMarker(text: string): boolean {
  return (
    findMarkers(text, TIER_VOCABULARY).length + findMarkers(text, NETWORK_VOCABULARY).length > 0
  );
}

/** True for a line, below a limit's first amount, that is prose or has a label of its own. */
function isOtherRow(line: string): boolean {
  if (CELL_CONTINUATION_PATTERN.test(line)) return false;
  const label = line.split('$', 1)[0]!;
  return line.includes('$') ? /[a-z]{3}/.test(label) && !hasMarker(label) : !isHeadingLine(line);
}

/** Returns the text from `startIndex` to the end of the values of the label at `labelEndIndex`. */
function cutSegment(text: string, startIndex: number, labelEndIndex: number): string {
  const rest = text.slice(labelEndIndex, labelEndIndex + SEGMENT_LENGTH);
  // A label that ends a sentence does not own the next sentence's amounts.
  const ownText = /^\.\s(?!per )[a-z]/.test(rest) ? '' : rest.split(NEXT_ROW_PATTERN, 1)[0]!;
  const lines = (text.slice(startIndex, labelEndIndex) + ownText).split('\n');
  const firstAmountIndex = lines.findIndex((line) => line.includes('$'));
  if (firstAmountIndex < 0) return lines.join('\n');
  const endIndex = lines.findIndex((line, index) => index > firstAmountIndex && isOtherRow(line));
  const segment = lines.slice(0, endIndex < 0 ? undefined : endIndex).join('\n');
  const ownLines = segment.replace(NEXT_SECTION_PATTERN, '');
  return (ownLines.includes('network') ? segment : ownLines).split(NEXT_CLAUSE_PATTERN, 1)[0]!;
}

function isHeadingLine(line: string): boolean {
  if (line.length > 120 || /\$|%|\.$/.test(line) || !hasMarker(line)) return false;
  const otherWords = line
    .replace(NETWORK_VOCABULARY.pattern, '')
    .replace(TIER_VOCABULARY.pattern, '')
    .match(/[a-z]{2,}/g);
  return (otherWords?.length ?? 0) <= MAX_HEADING_WORD_COUNT;
}

/** Returns the nearest group of lines above `index` that names networks, or both tiers. */
function findHeading(text: string, index: number): string {
  const above = text.slice(Math.max(0, index - HEADING_DISTANCE), index);
  if (THREE_TIER_HEADING_PATTERN.test(above)) return THREE_TIER_HEADING;
  // Each column's heading can have its own lines, but no row of amounts comes between two of them.
  const headings = above.split(/^.*\$.*$/m).map((group) =>
    group
      .split('\n')
      .map((line) => line.split('. ').pop()!)
      .filter(isHeadingLine)
      .join('\n'),
  );
  const isHeading = (heading: string): boolean =>
    findMarkers(heading, NETWORK_VOCABULARY).length > 0 || TIER_HEADING_PATTERN.test(heading);
  return headings.filter(isHeading).pop() ?? '';
}

/** True when the network columns repeat, once for each plan of a comparison. */
function isPlanComparison(heading: string): boolean {
  const labels = findMarkers(heading, NETWORK_VOCABULARY).map(({ label }) => label);
  return /in.*out.*in.*out/.test(labels.join());
}

/** Returns the text that states the limit whose label is `match`, or undefined if it is another amount. */
function findSegment(text: string, match: RegExpExecArray): string | undefined {
  const endIndex = match.index + match[0].length;
  const after = text.slice(endIndex, endIndex + LABEL_CONTEXT_LENGTH);
  const before = text.slice(Math.max(0, match.index - LABEL_CONTEXT_LENGTH), match.index);
  const clause = before.split(/\n|[.;,] /).pop()!;
  if (SERVICE_DEDUCTIBLE_PATTERN.test(after) || /\([^)\n]{12,}$/.test(before)) return undefined;

  if (NO_DEDUCTIBLE_ROW_PATTERN.test(before) && /^\.?(?:\n|$)/.test(after)) return 'none';

  // In "a $500 deductible", the amount precedes its label.
  const leadingAmount = LEADING_AMOUNT_PATTERN.exec(clause)?.[0];
  if (leadingAmount && (/^\W*\$/.test(clause) || !/^:? ?\$/.test(after))) {
    const segment = leadingAmount + match[0] + after.split(/[,.;$\n]| and | with /, 1)[0];
    const subject = clause.slice(0, -leadingAmount.length).replace(/^.*\d/, '');
    const isUnrelated =
      UNRELATED_LABEL_PATTERN.test(subject + segment) || COST_LABEL_PATTERN.test(segment);
    return isUnrelated ? undefined : segment;
  }
  const prefix = clause.replace(/^.*(?<!tier )\d/, '');
  const segment = cutSegment(text, match.index - prefix.length, endIndex);
  const label = segment.split(/\$|\n/, 1)[0]!;
  const isUnrelated =
    UNRELATED_LABEL_PATTERN.test(label) ||
    COST_LABEL_PATTERN.test(label) ||
    OTHER_BENEFIT_ROW_PATTERN.test(segment);
  return isUnrelated ? undefined : segment;
}

/** Reads one limit from the labels in lower-case `rawText`, which is not the federal form. */
export function readLabeledLimit(rawText: string, kind: LimitKind): LimitAmounts {
  const text = rawText.replace(SCOPE_NOTE_PATTERN, '');
  // On an EOB, a bare "Deductible" is this claim's part of it.
  const isClaim = /\bclaim (?:number|no|id|#)|explanation of benefits/.test(text);
  const limit: LimitAmounts = {};
  for (const match of [...text.matchAll(LABEL_PATTERNS[kind])].slice(0, MAX_MENTIONS)) {
    const segment = findSegment(text, match);
    if (!segment || (isClaim && !YEARLY_LABEL_PATTERN.test(segment))) continue;
    if (findLimitValues(segment, kind).length === 0) continue;
    const heading = findHeading(text, text.lastIndexOf('\n', match.index) + 1);
    if (isPlanComparison(heading)) break;
    const found = readLimitAmounts(segment, kind, heading);
    // When a statement of the limit is unclear, the later mentions are not more reliable.
    if (Object.keys(found).length === 0) break;
    limit.individualCents ??= found.individualCents;
    limit.familyCents ??= found.familyCents;
    limit.outOfNetworkCents ??= found.outOfNetworkCents;
  }
  return limit;
}
