import { isCalendarDate, type CalendarDate } from '../../calendar-date';
import { DATE_SOURCE } from '../text/dates';
import { repairDigits } from '../text/ocr-repair';
import type { Source } from '../text/source';
import { APPEAL_PATTERN, rankContext, RANKS } from './window-context';

export type AppealTerms = {
  appealWindowDays?: number;
  appealWindowMonths?: number;
  appealDeadline?: CalendarDate;
};

type Term = AppealTerms & { startIndex: number; endIndex: number };

const NUMBERS_BY_WORD: Record<string, number> = {
  one: 1,
  two: 2,
  four: 4,
  six: 6,
  twelve: 12,
  thirty: 30,
  'forty five': 45,
  sixty: 60,
  'sixty five': 65,
  ninety: 90,
  'hundred twenty': 120,
  'hundred eighty': 180,
};
/** Starts at the unit and looks back for the count, which is several times faster than the reverse. */
const WINDOW_PATTERN =
  /(day|month|year)(?<=\b((?:([1-9l][\dol]{0,2})\)?|(hundred[\s-](?:and\s)?(?:twenty|eighty)|forty[\s-]five|sixty[\s-]five|one|two|four|six|twelve|thirty|sixty|ninety))[\s-]?(?:\(?calendar\)?[\s-])?)(?:day|month|year))s?\b/g;
const DEADLINE_PATTERN = new RegExp(
  String.raw`\b(?:by|before|than|until|deadline(?: (?:to|for) (?:\w+ ){0,2}appeals?)?(?:\sis)?|last day to (?:\w+ ){0,3}appeal(?:\sis)?|due|appeal due date):?\s(${DATE_SOURCE})`,
  'g',
);
const CONTEXT_LENGTH = 200;
const MAX_TERMS = 200;

function readWindow(match: RegExpExecArray): Term {
  const { 1: unit, 2: prefix = '', 3: digits, 4: words, index } = match;
  const range = { startIndex: index - prefix.length, endIndex: index + match[0].length };
  const count = digits
    ? Number(repairDigits(digits))
    : NUMBERS_BY_WORD[words!.replace(/[\s-](?:and\s)?/, ' ')];
  if (unit === 'month') return { ...range, appealWindowMonths: count };
  if (unit === 'year')
    return count && count <= 2 ? { ...range, appealWindowMonths: count * 12 } : range;
  return count && count >= 10 && count <= 730 ? { ...range, appealWindowDays: count } : range;
}

function readDeadline({ 0: matchedText, 1: date = '', index }: RegExpExecArray): Term {
  const endIndex = index + matchedText.length;
  const appealDeadline = isCalendarDate(date) ? date : undefined;
  return { startIndex: endIndex - date.length, endIndex, appealDeadline };
}

/** Returns the first of the best-ranked `terms` in `text`. */
function selectTerm(text: string, terms: Term[]): Term | undefined {
  let best: { term: Term; rank: number } | undefined;
  for (const term of terms) {
    const rank = rankContext(
      text.slice(Math.max(0, term.startIndex - CONTEXT_LENGTH), term.startIndex),
      text.slice(term.endIndex, term.endIndex + CONTEXT_LENGTH),
    );
    if (rank === RANKS.filing) return term;
    if (rank !== undefined && rank < (best?.rank ?? Infinity)) best = { term, rank };
  }
  return best?.term;
}

/** Finds the time that the user has to appeal, among the other deadlines that a notice prints. */
export function findAppealTerms(source: Source): AppealTerms {
  const text = source.text.toLowerCase();
  if (!APPEAL_PATTERN.test(text)) return {};
  const windows = [...text.matchAll(WINDOW_PATTERN)]
    .slice(0, MAX_TERMS)
    .map(readWindow)
    .filter((term) => term.appealWindowDays ?? term.appealWindowMonths);
  const deadlines = [...text.matchAll(DEADLINE_PATTERN)]
    .slice(0, MAX_TERMS)
    .map(readDeadline)
    .filter((term) => term.appealDeadline);
  const window = selectTerm(text, windows);
  return {
    appealWindowDays: window?.appealWindowDays,
    appealWindowMonths: window?.appealWindowMonths,
    appealDeadline: selectTerm(text, deadlines)?.appealDeadline,
  };
}
