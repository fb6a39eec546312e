import { splitWords } from './roles';

/** The last word of a heading's first line, and the first word of its second line. */
const PAIR_PATTERN = new RegExp(
  `^(?:${[
    '(?:amount|amt|total|providers?|doctor) (?:billed|charged?|charges|allowed|paid|covered|not)',
    '(?:network|plan|providers?|contract|ppo|your|member|fee) (?:savings|discounts?|adjust\\w*|adj|rate|allowance)',
    '(?:plans?|we|medicare|insurance|ins|carrier|fund|dental|other) (?:paid|pays|payments?|share|approved|ins\\w*)',
    '(?:you|your|patient|member|subscriber) (?:owes?|pay|paid|payments?|share|resp\\w*|costs?|balance|copay\\w*|coins\\w*|ded\\w*)',
    '(?:not|non) (?:covered|allowed|paid)|co (?:pay\\w*|ins\\w*)|to (?:ded\\w*|copay)',
    '(?:reason|remark|proc|procedure|service|message|billing|cpt) codes?',
    'of service|service (?:dates?|description|type)|paid (?:at|by)|covered by|by (?:your|plan|health|ins\\w*)',
    '(?:billed|charge|submit\\w*|allowed|approved|eligible|covered|ineligible|discount|ded\\w*|pay|copay|coins\\w*|balance|payment|paid) (?:amount|amt|charges?|fee|applied)',
  ].join('|')})$`,
);
/** A payer's own name is in no list, so any word may precede these. */
const WEAK_PAIR_PATTERN = / (?:paid|pays)$/;
const MAX_WORD_COUNT = 30;

function scorePair(pair: string): number {
  return PAIR_PATTERN.test(pair) ? 2 : Number(WEAK_PAIR_PATTERN.test(pair));
}

/**
 * Restores the reading order of headings that wrap onto a second line, when spacing no longer shows
 * their columns. It keeps each line's order and joins as many known pairs of words as it can.
 */
export function interleaveHeadings(topLine: string, bottomLine: string): string {
  const top = splitWords(topLine).slice(-MAX_WORD_COUNT);
  const bottom = splitWords(bottomLine).slice(-MAX_WORD_COUNT);
  const pairScores = top.map((first) => bottom.map((second) => scorePair(`${first} ${second}`)));
  // `best[row][column]` is the highest score of the words from those indexes on.
  const best = Array.from({ length: top.length + 1 }, () =>
    Array<number>(bottom.length + 1).fill(0),
  );
  for (let row = top.length - 1; row >= 0; row--) {
    for (let column = bottom.length - 1; column >= 0; column--) {
      const paired = pairScores[row]![column]! + best[row + 1]![column + 1]!;
      best[row]![column] = Math.max(paired, best[row + 1]![column]!, best[row]![column + 1]!);
    }
  }

  const words: string[] = [];
  let row = 0;
  let column = 0;
  while (row < top.length && column < bottom.length) {
    const score = pairScores[row]![column]!;
    if (score > 0 && best[row]![column] === score + best[row + 1]![column + 1]!)
      words.push(top[row++]!, bottom[column++]!);
    else if (best[row]![column] === best[row]![column + 1]) words.push(bottom[column++]!);
    else words.push(top[row++]!);
  }
  return [...words, ...bottom.slice(column), ...top.slice(row)].join(' ');
}
