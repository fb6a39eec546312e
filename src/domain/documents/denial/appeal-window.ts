import { isCalendarDate, type CalendarDate } from '../../calendar-date';
import { DATE_SOURCE } from '../text/dates';
import { repairDigits } from '../text/ocr-repair';
import type { Source } from '../text/source';

export type AppealTerms = {
  appealWindowDays?: number;
  appealWindowMonths?: number;
  appealDeadline?: CalendarDate;
};

type Term = AppealTerms & { startIndex: number; endIndex: number };

const NUMBERS_BY_WORD: Record<string, number> = {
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
  /(day|month)(?<=\b((?:([1-9l][\dol]{0,2})\)?|(hundred (?:and )?(?:twenty|eighty)|forty[- ]five|sixty[- ]five|four|six|twelve|thirty|sixty|ninety))[\s-]?(?:calendar[\s-])?)(?:day|month))s?\b/g;
const DEADLINE_PATTERN = new RegExp(
  String.raw`\b(?:by|before|than|until|deadline(?: to appeal)?(?: is)?|due):?\s(${DATE_SOURCE})`,
  'g',
);
const APPEAL_PATTERN =
  /appeal|reconsideration|redetermination|(?:request|ask for) (?:an? )?(?:\w+ )?review|review (?:of )?(?:this|our|the) (?:decision|denial)|disagree|dispute/;
const FILING_PATTERN =
  /\b(?:file|filed|submit\w*|request\w*|write|send|ask|received?|deadline|you have|do so)\b/;
/** The plan's time to answer, and windows for something other than the appeal. */
const OTHER_WINDOW_PATTERN =
  /\b(?:we|plan|insurer) (?:will|must|shall|have|has|usually|normally|generally)\b(?! (?:receive|get|accept))|\b(?:decid\w+|respon[ds]\w*|acknowledg\w+|answer\w*|notif(?:y|ied)|resolved?|completed?|reviewed|processed|takes?|copies|copy|pay|payment due|resubmit\w*|corrected claim|peer|supply|return|lawsuit|civil action|continue|continuation|keep (?:getting|receiving|your)|extend\w*|extension|claims? (?:must|was|were))\b|(?<!appeal |review |of |with )\b(?:a|our|its) (?:\w+ )?decision (?:\w+ ){0,4}(?:within|in) ?$|\b(?:last|past|previous|every|first) $|decision will|decisions? (?:is|are) (?:made|issued)/;
/** The shorter window for continued benefits. Its condition can be in an earlier clause. */
const CONTINUED_BENEFITS_PATTERN =
  /\b(?:keep|continue) (?:\w+ ){0,3}(?:services|benefits|care|treatment)\b|\b(?:services|benefits|aid) (?:to continue|continuing|paid pending)/;
/** The answer to an appeal recounts the window that the appeal met or missed. */
const PAST_WINDOW_PATTERN =
  /^(?:because |since )?(?:(?:you|we) (?:filed|submitted|sent|received|did not)|(?:your|the|this) appeal was)\b/;
const LATER_LEVEL_PATTERN = /second[- ]level|level (?:2|two|ii)\b|second appeal/;
/** These windows count only when the notice prints none for a member's standard appeal. */
const SPECIAL_APPEAL_PATTERN =
  /^(?:\w+ )?(?:providers?|physicians?|doctors?) (?:must|may|can|ha(?:s|ve))|^(?!.*standard).*\b(?:expedited|fast|urgent) appeal/;
const WINDOW_QUESTION_PATTERN = /how long do (?:i|you) have to (?:file an )?appeal\?\s$/;
const EXTERNAL_PATTERN = /external|independent|fair hearing|state hearing/;
const CONTEXT_LENGTH = 200;
const MAX_TERMS = 200;

/** Ranks a window by its sentence: 0 is an appeal by name; undefined is not the user's window. */
function rankContext(before: string, after: string): number | undefined {
  const sentenceBefore = before
    .split(/[.!?;]\s|\n[-•*]/)
    .pop()!
    .replace(/\n/g, ' ');
  const sentenceAfter = after
    .split(/[.!?;](?:\s|$)|\n[-•*]|\n[\w ]{1,30}:| (?:or|and) (?:you|we) /)[0]!
    .replace(/\n/g, ' ');
  // In "you have 60 days to appeal, and we answer in 30 days", each window has its own clause.
  const clause = sentenceBefore
    .split(/,? (?:and|but|or) (?=we |you |the plan )|, (?=you |we )|: (?=you )/)
    .pop()!;
  const purpose = /^[^,]{0,60}? ?\bto (\w+(?: \w+){0,3})/.exec(sentenceAfter)?.[1] ?? '';
  const sentence = `${sentenceBefore} ${sentenceAfter}`;
  if (OTHER_WINDOW_PATTERN.test(clause) || OTHER_WINDOW_PATTERN.test(purpose)) return undefined;
  if (CONTINUED_BENEFITS_PATTERN.test(sentenceBefore)) return undefined;
  if (PAST_WINDOW_PATTERN.test(clause.trimStart())) return undefined;
  if (
    EXTERNAL_PATTERN.test(`${clause} ${purpose}`) ||
    /^ (?:supply|trial|of (?:\w+ )?(?:therapy|treatment|care))/.test(after)
  )
    return undefined;
  if (LATER_LEVEL_PATTERN.test(sentence) && !/first[- ]level/.test(clause)) return 2;
  if (APPEAL_PATTERN.test(sentence)) return SPECIAL_APPEAL_PATTERN.test(clause) ? 2 : 0;
  if (sentenceBefore === '' && WINDOW_QUESTION_PATTERN.test(before)) return 0;
  return FILING_PATTERN.test(sentence) && APPEAL_PATTERN.test(before) ? 1 : undefined;
}

function readWindow(match: RegExpExecArray): Term {
  const { 1: unit, 2: prefix = '', 3: digits, 4: words, index } = match;
  const range = { startIndex: index - prefix.length, endIndex: index + match[0].length };
  const count = digits
    ? Number(repairDigits(digits))
    : NUMBERS_BY_WORD[words!.replace(/-| and /, ' ')];
  if (unit === 'month') return { ...range, appealWindowMonths: count };
  return count && count >= 10 && count <= 730 ? { ...range, appealWindowDays: count } : range;
}

function readDeadline({ 0: matchedText, 1: date = '', index }: RegExpExecArray): Term {
  const endIndex = index + matchedText.length;
  const appealDeadline = isCalendarDate(date) ? date : undefined;
  return { startIndex: endIndex - date.length, endIndex, appealDeadline };
}

/** Finds the time that the user has to appeal, among the other deadlines that a notice prints. */
export function findAppealTerms(source: Source): AppealTerms {
  const text = source.text.toLowerCase();
  if (!APPEAL_PATTERN.test(text)) return {};
  const terms = [
    ...[...text.matchAll(WINDOW_PATTERN)].slice(0, MAX_TERMS).map(readWindow),
    ...[...text.matchAll(DEADLINE_PATTERN)].slice(0, MAX_TERMS).map(readDeadline),
  ];
  const candidates = terms.flatMap((term) => {
    const rank = rankContext(
      text.slice(Math.max(0, term.startIndex - CONTEXT_LENGTH), term.startIndex),
      text.slice(term.endIndex, term.endIndex + CONTEXT_LENGTH),
    );
    return rank === undefined ? [] : { ...term, rank };
  });
  candidates.sort((first, second) => first.rank - second.rank);
  const window = candidates.find((term) => term.appealWindowDays ?? term.appealWindowMonths);
  return {
    appealWindowDays: window?.appealWindowDays,
    appealWindowMonths: window?.appealWindowMonths,
    appealDeadline: candidates.find((term) => term.appealDeadline)?.appealDeadline,
  };
}
