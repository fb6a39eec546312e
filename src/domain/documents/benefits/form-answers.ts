import { normalizeAnswer, OTHER_BENEFIT_PATTERN } from './answer-text';
import { findLimitValues, type LimitKind } from './limit-tokens';

/**
 * The answers on the federal form. An answer is undefined when `text` lacks its question, and empty
 * when it cannot be located.
 */
export type FormAnswers = Partial<Record<LimitKind, string>>;

const DEDUCTIBLE_QUESTION_PATTERN = /what\s?is\s?the\s?overall|overall\s?deductible\s?\?/;
/** The question wraps, so its answer can interrupt it after any word. */
const MAXIMUM_QUESTION_PATTERN =
  /(?:what\s?is\s?the|is\s?there\s?an)(?:\s?out[-\s]{0,2}of|(?!\soverall)(?=[^?]{0,250}\nout[- ]of[-\s]{1,2}pocket))/;
const OTHER_QUESTION = String.raw`are\s?there|what\s?is\s?not|is\s?there\s?an\s?overall|will\s?you|does\s?this\s?plan`;
const YES_OR_NO = String.raw`\byes\b|\bno\b(?=[.,;\n]| you\b| there\b)`;
/** The last words of each cell in the row above the maximum's. */
const OTHER_DEDUCTIBLES_END = String.raw`services\s?\?|specific\s(?:services\.|deductibles)|(?:for|\n)\s?these\sservices`;

const COLUMN_HEADING_PATTERN = /^[^]*(?:important\s?questions|answers)/;
const DEDUCTIBLE_END_PATTERN = new RegExp(
  `${OTHER_QUESTION}|${MAXIMUM_QUESTION_PATTERN.source}|${YES_OR_NO}`,
);
const DISPLACED_END_PATTERN = new RegExp(String.raw`${YES_OR_NO}|(?<=\$[^?]*)why\sthis\smatters`);
const ANSWER_BOUNDARY_PATTERN = new RegExp(
  `(?=${OTHER_QUESTION}|${YES_OR_NO})|${OTHER_DEDUCTIBLES_END}`,
);
/** The answer to "What is not included in the out-of-pocket limit?", or the text after the table. */
const ANSWERS_END_PATTERN = /premium|balance.bill|fixed\sdollar|services\syou\smay\sneed/;

const HEADING_DISTANCE = 900;
const ANSWER_LENGTH = 900;
const TABLE_LENGTH = 3_500;
/** An amount below this is a deductible for one service, not a yearly maximum. */
const MIN_MAXIMUM_CENTS = 400_00;

function cutAt(text: string, endPattern: RegExp): string {
  const endIndex = text.search(endPattern);
  return endIndex < 0 ? text : text.slice(0, endIndex);
}

/** Returns the deductible's answer, and the index in `text` at which the later answers can start. */
function findDeductibleAnswer(
  text: string,
  questionIndex: number,
): { answer: string; endIndex: number } {
  // The question is centered in its row, so a tall answer starts above it.
  const before = text.slice(Math.max(0, questionIndex - HEADING_DISTANCE), questionIndex);
  const above = before.slice(COLUMN_HEADING_PATTERN.exec(before)?.[0].length ?? before.length);
  const table = text.slice(questionIndex, questionIndex + TABLE_LENGTH);
  const beside = cutAt(table.slice(0, ANSWER_LENGTH), DEDUCTIBLE_END_PATTERN);
  const besideEndIndex = questionIndex + beside.length;
  if (findLimitValues(above + beside, 'deductible').length > 0)
    return { answer: above + beside, endIndex: besideEndIndex };

  // Read column by column, the first answer follows several questions and ends at the second answer.
  const columns = cutAt(table, DISPLACED_END_PATTERN);
  const answerIndex = columns.lastIndexOf('?') + 1;
  const isDisplaced = columns !== table && !columns.slice(0, answerIndex).includes('$');
  return isDisplaced
    ? { answer: columns.slice(answerIndex), endIndex: questionIndex + columns.length }
    : { answer: '', endIndex: columns.includes('\n$') ? text.length : besideEndIndex };
}

function canStartMaximum(answer: string): boolean {
  const [value] = findLimitValues(answer, 'oopMax');
  const firstClause = cutAt(answer.slice(value?.index), /\.\s|combined|includ/);
  const clauseStart = answer.slice(0, value?.index).split(/\.\s/).pop()!;
  return (
    (value?.cents ?? 0) >= MIN_MAXIMUM_CENTS &&
    (clauseStart.includes('medical') || !OTHER_BENEFIT_PATTERN.test(clauseStart + firstClause))
  );
}

/** No word separates the other deductibles from the maximum when the answers form one column. */
function removeLeadingBenefit(answer: string): string {
  const [sentence = ''] = /^[^$]*\$[^]*?\.\n/.exec(answer) ?? [];
  return canStartMaximum(answer) ? answer : answer.slice(sentence.length);
}

/** `startIndex` is the end of the deductible's answer, which can be after `questionIndex`. */
function findMaximumAnswer(text: string, questionIndex: number, startIndex: number): string {
  const splitIndex = Math.max(questionIndex, startIndex);
  const before = text.slice(Math.max(startIndex, splitIndex - ANSWER_LENGTH), splitIndex);
  const after = cutAt(text.slice(splitIndex, splitIndex + TABLE_LENGTH), ANSWERS_END_PATTERN);
  const [beside = '', ...later] = after.split(ANSWER_BOUNDARY_PATTERN);
  if (questionIndex >= startIndex) {
    const above = before.split(ANSWER_BOUNDARY_PATTERN).pop()!;
    // Only the older question, "Is there...", is answered with "Yes".
    const isOtherAnswer =
      (above.startsWith('yes') && !beside.startsWith('is')) ||
      (above.includes('$') && !canStartMaximum(above));
    const answer = (isOtherAnswer ? '' : above) + beside;
    if (findLimitValues(answer, 'oopMax').length > 0) return answer;
    if (later[0]?.startsWith('yes') && later[0].includes('$')) return later[0];
  }
  const candidates = [beside, ...later].map(removeLeadingBenefit).filter(canStartMaximum);
  return candidates.length === 1 ? candidates[0]! : '';
}

/**
 * Locates the two limits in lower-case `text`. However the table's cells were ordered, the answers
 * keep their own order, and the explanations beside them have no amounts.
 */
export function findFormAnswers(text: string): FormAnswers {
  const deductibleIndex = text.search(DEDUCTIBLE_QUESTION_PATTERN);
  const maximumIndex = text.search(MAXIMUM_QUESTION_PATTERN);
  const deductible = deductibleIndex < 0 ? undefined : findDeductibleAnswer(text, deductibleIndex);
  const startIndex =
    deductible && deductibleIndex < maximumIndex ? deductible.endIndex : maximumIndex;
  return {
    deductible: deductible && normalizeAnswer(deductible.answer),
    oopMax:
      maximumIndex < 0
        ? undefined
        : normalizeAnswer(findMaximumAnswer(text, maximumIndex, startIndex)),
  };
}
