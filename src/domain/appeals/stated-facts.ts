import { getMonthNumber, MONTH_NAME_SOURCE } from '../month-names';
import { parseAmount } from '../money';
import type { Concern } from './appeal';

/** A checkable detail in a text. Two spellings of one detail share a key. */
type StatedFact = Concern & {
  key: string;
  /** Less specific keys that this detail also supports, such as the month of a date. */
  impliedKeys: string[];
};

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' ',
  );

const MONTH = `${MONTH_NAME_SOURCE}\\b\\.?`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?\\b';
const YEAR = '(?:,? (\\d{4})\\b)?';
const UNIT = '(hour|day|week|month|year|visit|session|time|dose|percent|%|mg)';

type FactKeys = Pick<StatedFact, 'key' | 'impliedKeys'>;
type FactRule = { kind: Concern['kind']; pattern: RegExp; getKeys: (groups: string[]) => FactKeys };

function createKeys(key: string, ...impliedKeys: string[]): FactKeys {
  return { key, impliedKeys };
}

function getDateKeys(monthText = '', day = '', yearText = ''): FactKeys {
  const month = Number(monthText) || getMonthNumber(monthText);
  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  const formatKey = (dayPart: string, yearPart: string) =>
    `date:${yearPart}-${month}-${Number(dayPart)}`;
  return createKeys(
    formatKey(day, year),
    formatKey(day, ''),
    formatKey('', year),
    formatKey('', ''),
    `number:${year}`,
  );
}

function parseCount(text = ''): number {
  return Number(text) || NUMBER_WORDS.indexOf(text.toLowerCase()) + 1;
}

/** Applied in order; each match is hidden from the rules after it. */
const FACT_RULES: FactRule[] = [
  {
    kind: 'date',
    pattern: /\b(\d{4})-(\d{2})-(\d{2})\b/g,
    getKeys: ([year, month, day]) => getDateKeys(month, day, year),
  },
  {
    kind: 'date',
    pattern: /\b(\d{1,2})[/-](\d{1,2})[/-](\d{4}|\d{2})\b/g,
    getKeys: ([month, day, year]) => getDateKeys(month, day, year),
  },
  {
    kind: 'date',
    pattern: new RegExp(`\\b${MONTH} ${DAY}${YEAR}`, 'gi'),
    getKeys: ([month, day, year]) => getDateKeys(month, day, year),
  },
  {
    kind: 'date',
    pattern: new RegExp(`\\b${DAY} (?:of )?${MONTH}${YEAR}`, 'gi'),
    getKeys: ([day, month, year]) => getDateKeys(month, day, year),
  },
  {
    // Case-sensitive, so that the verbs "may" and "march" are not months.
    kind: 'date',
    pattern: new RegExp(`\\b${MONTH}(?! I\\b)(?: of)?${YEAR}`, 'g'),
    getKeys: ([month, year]) => getDateKeys(month, '', year),
  },
  {
    kind: 'amount',
    pattern: /\$ ?(\d+(?:,\d{3})*(?:\.\d{1,2})?)|\b(\d+(?:,\d{3})*(?:\.\d{2}\b|(?= dollars)))/g,
    getKeys: ([prefixed, bare = '']) => createKeys(`amount:${parseAmount(prefixed ?? bare)}`),
  },
  {
    kind: 'amount',
    pattern: /\b([a-z-]+ dollars)\b/gi,
    getKeys: ([words = '']) => createKeys(`amount:${words.toLowerCase()}`),
  },
  {
    kind: 'code',
    pattern: /\b([A-Z]\d{2}(?:\.\w{1,4}|\d{2})?|\d{4}[\dFTU])\b/g,
    getKeys: ([code = '']) => createKeys(`code:${code}`),
  },
  {
    kind: 'claim',
    pattern: new RegExp(`\\b(\\d+(?:\\.\\d+)?|${NUMBER_WORDS.join('|')})[ -]?${UNIT}s?`, 'gi'),
    getKeys: ([count, unit = '']) =>
      createKeys(
        `count:${parseCount(count)}:${unit.toLowerCase().replace('%', 'percent')}`,
        `number:${parseCount(count)}`,
      ),
  },
  {
    kind: 'claim',
    pattern: /(\d+(?:[.,]\d+)*)/g,
    getKeys: ([digits = '']) => createKeys(`number:${digits.replace(/,/g, '')}`),
  },
];

/** Returns the dates, amounts, medical codes and other numbers in `text`. */
export function findStatedFacts(text: string): StatedFact[] {
  const facts: StatedFact[] = [];
  let remainingText = text.replace(/\s+/g, ' ');
  for (const { kind, pattern, getKeys } of FACT_RULES) {
    for (const [match, ...groups] of remainingText.matchAll(pattern)) {
      facts.push({ kind, text: match.replace(/\.$/, ''), ...getKeys(groups) });
    }
    remainingText = remainingText.replace(pattern, ' | ');
  }
  return facts;
}
