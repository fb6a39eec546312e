import { findAmounts, removeMisreadSign } from '../text/amounts';

/** The amounts of one limit: a deductible or an out-of-pocket maximum. */
export type LimitAmounts = {
  individualCents?: number;
  familyCents?: number;
  outOfNetworkCents?: number;
};

/** `startsClause` is true when punctuation separates the marker from the amount before it. */
type Marker = { index: number; isSecond: boolean; startsClause: boolean };

const TIER_PATTERN =
  /(family|families|\bfam\b)|individual|\bindv?\b|person|single|self[- ]?only|(?:employee|\bee)[- ]only|employee(?= ?[:/;,$])|(?:per|each) ?member/g;
/** Captures a tier between one person and a family, whose amount is neither of the two. */
const MIDDLE_TIER_PATTERN =
  /((?:employee|\bee|self|individual)\s?(?:\+|plus|and|&)\s?(?:spouse|one|1\b|child)|(?:two|2)[- ](?:person|party))|family|individual|single|self|employee|\bee\b/g;
const NETWORK_PATTERN =
  /(out[- ]{0,2}of[- ]{0,2}network|non[- ]{0,2}(?:network|participating|preferred|plan|ppo)|\boon\b)|network|\binn\b|participating|preferred|plan ?providers?/g;
const NO_LIMIT_PATTERN =
  /^[\s:?]*(?:none|no deductible|th(?:is|e) plan (?:does not have a|has no) deductible)\b/;
const WORD_VALUE_PATTERN = /\b(?:none|unlimited|not applicable|n\/a|no (?:limit|maximum))\b/;
/** Above this, a leading 3, 5 or 8 is more likely a misread dollar sign than part of a limit. */
const MAX_UNSIGNED_LIMIT_CENTS = 30_000_00;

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
  const hasMiddleTier = findMarkers(segment, MIDDLE_TIER_PATTERN).some(({ isSecond }) => isSecond);
  const isMiddleTier = hasMiddleTier ? assign(MIDDLE_TIER_PATTERN) : [];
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
        !isMiddleTier[index] &&
        Boolean(isFamily[index]) === family &&
        Boolean(isOutOfNetwork[index]) === outOfNetwork,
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
