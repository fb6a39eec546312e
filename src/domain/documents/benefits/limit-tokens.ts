import { findAmounts, removeMisreadSign } from '../text/amounts';

export type LimitKind = 'deductible' | 'oopMax';

/** `other` is a tier between one person and a family, such as "employee + spouse". */
export type Tier = 'individual' | 'family' | 'other';
/** `other` is a second in-network level, such as "Tier 2". */
export type Network = 'in' | 'out' | 'other';

export type Marker<Label> = { index: number; label: Label };

/** `cents` is undefined for a value that fills a cell without an amount, such as "Unlimited". */
export type LimitValue = { index: number; cents: number | undefined };

export type Vocabulary<Label> = { pattern: RegExp; labels: (Label | undefined)[] };

/** At one index, the first entry that matches wins. An undefined label consumes a non-marker. */
function createVocabulary<Label>(entries: [Label | undefined, string][]): Vocabulary<Label> {
  return {
    pattern: new RegExp(entries.map(([, source]) => `(${source})`).join('|'), 'g'),
    labels: entries.map(([label]) => label),
  };
}

const ENROLLEE = String.raw`(?:employee|associate|subscriber|individual|member|self|\byou|\bee)`;
const PLUS = String.raw`\s?(?:\+|plus|and|&)\s?`;
/** The form's explanation, whose lines interleave with the answer beside it. */
const EXPLANATION = String.raw`(?:other|each|all|overall|own) (?:family|individual)(?: members?)?(?!:? ?\$)|(?<!\d ?/? ?(?:per )?)family member|\b\d members?\sfamily`;

export const TIER_VOCABULARY = createVocabulary<Tier>([
  [undefined, EXPLANATION],
  [
    'family',
    String.raw`${ENROLLEE}${PLUS}(?:family|dependents|(?:2|two|1|one) or more)|(?:two|2)[- ](?:person|party) ?(?:or|/) ?family|all other (?:tier|coverage)[a-z ]*(?:\([^$]{0,80}family\))?`,
  ],
  [
    'other',
    String.raw`${ENROLLEE}${PLUS}(?:spouse|one|1\b|child)|(?:two|2)[- ](?:person|people|party)|\bdouble\b|\bcouple\b|(?:individual|member|person)s?\s(?:with)?in\s(?:a\s)?family`,
  ],
  ['family', String.raw`fami[lit](?:y|ies)|\bfam\b`],
  [
    'individual',
    String.raw`individual|\bindi?v?\b|person\b|single|\bstudent(?=[:\s]+\$)|${ENROLLEE}[- ]?only|(?:employee|subscriber|member|self|\bee)(?= ?[:/;,$)]|\s\$)|(?<=(?:per|each|\d|/)\s?)(?:member|insured|enrollee|participant|employee)\b`,
  ],
]);

const OUT_OF_NETWORK = String.raw`out[-\s]{0,2}of[-\s]{0,2}(?:the )?(?:network|area|plan)|outside (?:the )?network|\bnon[-\s]{0,2}(?:network|par|preferred|plan|ppo|contract)[a-z]*|\boon\b`;
/** A marker that wraps at its hyphen has a line of the next column between its halves. */
const WRAPPED_OUT_OF_NETWORK = String.raw`\b(?:out-of-|out-|non-)\s(?!(?:of-)?pocket)[^$]{0,250}?(?:network|participating)`;
const IN_NETWORK = String.raw`(?:in[-\s]{0,2})?network|\binn\b|participating|preferred(?! (?:brand|generic))|contracted|(?:plan|ppo) ?providers?`;

export const NETWORK_VOCABULARY = createVocabulary<Network>([
  // One limit for both networks is the in-network limit.
  ['in', String.raw`(?:\bin-?|${IN_NETWORK})(?: providers?)?\s(?:and|&|or)\s(?:${OUT_OF_NETWORK})`],
  [
    'out',
    String.raw`(?:(?:tier|level) [23]\W{1,3})?(?:${OUT_OF_NETWORK})|${WRAPPED_OUT_OF_NETWORK}`,
  ],
  ['other', String.raw`(?:tier|level) (?:[23]|iii?)\b(?:\W{1,3}(?:${IN_NETWORK}))?`],
  ['in', String.raw`(?:tier|level) [1i]\b|${IN_NETWORK}`],
]);

const ZERO_WORDS = String.raw`none|no (?:annual |medical |overall )?deductible|th(?:is|e) plan (?:does not have a|has no) deductible`;
const BLANK_WORDS = String.raw`unlimited|not applicable|not covered|n/a|no (?:limit|maximum|coverage)`;
/** Only where a cell can start: the same words also occur inside sentences. */
const WORD_VALUE_PATTERN = new RegExp(
  String.raw`(?<=(?:^|[\n:?/;)\d]|network|providers?|deductible|maximum|limit|individual|family|none) ?)(?:(${ZERO_WORDS})|${BLANK_WORDS})\b`,
  'g',
);
/** In "$640 of $1,500", only the second amount is the limit; "a $20 copay" is none. */
const OTHER_AMOUNT_PATTERN =
  /^ (?:(?:[a-z]+ )?of(?= \$)|of|met|spent|used|remaining|left|applied|co-?pay(?:ment)?)\b/;
/** Before the first amount, the separator of a pair shows that the pair's first amount is illegible. */
const PAIR_SEPARATOR_PATTERN = /[a-z] or $/;
/** Above this, a leading 3, 5 or 8 is more likely a misread dollar sign than part of a limit. */
const MAX_UNSIGNED_LIMIT_CENTS = 30_000_00;

/** Returns the markers of `vocabulary` in lower-case `text`. */
export function findMarkers<Label>(text: string, vocabulary: Vocabulary<Label>): Marker<Label>[] {
  return [...text.matchAll(vocabulary.pattern)].flatMap((match) => {
    const label = vocabulary.labels[match.slice(1).findIndex(Boolean)];
    return label === undefined ? [] : [{ index: match.index, label }];
  });
}

/** Returns the values in lower-case `text`. "None" is a $0 deductible, but not a $0 maximum. */
export function findLimitValues(text: string, kind: LimitKind): LimitValue[] {
  const amounts = findAmounts(text)
    .filter(({ endIndex }) => !OTHER_AMOUNT_PATTERN.test(text.slice(endIndex, endIndex + 16)))
    .map((amount) => {
      const isSuspect =
        removeMisreadSign(amount) !== undefined && amount.cents > MAX_UNSIGNED_LIMIT_CENTS;
      return { index: amount.startIndex, cents: isSuspect ? undefined : Math.abs(amount.cents) };
    });
  const words = [...text.matchAll(WORD_VALUE_PATTERN)].map((match) => ({
    index: match.index,
    cents: match[1] && kind === 'deductible' ? 0 : undefined,
  }));
  const values = [...amounts, ...words].sort((first, second) => first.index - second.index);
  const separatorIndex = text.slice(0, values[0]?.index ?? 0).search(PAIR_SEPARATOR_PATTERN);
  return separatorIndex < 0 ? values : [{ index: 0, cents: undefined }, ...values];
}
