import {
  ANSWER_END_PATTERN,
  DEDUCTIBLE_PATTERNS,
  findAnswerStart,
  OOP_MAX_PATTERNS,
  readLimit,
} from './limits';
import { readSegment, type LimitAmounts } from './segment';

/** The last question, at most a column heading, then the answers up to "What is not included". */
const ANSWERS_PATTERN =
  /^[^$]{0,900}\?\s(?:answers\s)?(\$[^?]{1,700}?)\b(?:premiums|why\sthis\smatters)\b/;
/** The heading of the answers, then the first of them, which is the deductible. */
const FIRST_ANSWER_PATTERN =
  /^[^$]{0,900}\?\sanswers\s((?:(?:for\s)?in-network(?:\sproviders)?:?\s)?\$[\d,]+[\s/]{1,3}(?:person|individual)[\s/]{1,3}\$[\d,]+[\s/]{1,3}family)/;
const INLINE_MAXIMUM_PATTERN =
  /(?:what is the|is there an) out-of-pocket (?:limit )?(?:yes\. )?(?:for in-network providers )?\$/;
const OTHER_DEDUCTIBLE_PATTERN = /deductible|drug|prescription|pharmacy|dental|services/;

/** True when the form's answers were extracted before or after all its questions, not beside them. */
export function areAnswersDisplaced(text: string): boolean {
  const question = DEDUCTIBLE_PATTERNS.question.exec(text);
  if (!question || findAnswerStart(text, question)) return false;
  const before = text.slice(Math.max(0, question.index - 100), question.index);
  const after = text.slice(question.index + question[0].length).trimStart();
  return /\$\d/.test(before) || after.search(ANSWER_END_PATTERN) === 0;
}

/** An amount that interrupts the wrapped question is in its row, wherever the other answers are. */
function readInlineMaximum(text: string): LimitAmounts {
  return INLINE_MAXIMUM_PATTERN.test(text) ? readLimit(text, OOP_MAX_PATTERNS) : {};
}

/** Reads the limits of a form whose questions all precede their answers, in the same order. */
export function readDisplacedLimits(text: string): {
  deductible: LimitAmounts;
  oopMax: LimitAmounts;
} {
  const questions = text.slice(text.search(DEDUCTIBLE_PATTERNS.question));
  const [first = '', ...others] =
    ANSWERS_PATTERN.exec(questions)?.[1]?.split(/\b(?:yes|no)\b/) ?? [];
  const maximums = others.filter(
    (answer) => answer.includes('$') && !OTHER_DEDUCTIBLE_PATTERN.test(answer),
  );
  return {
    deductible: readSegment(
      others.length > 0 ? first : (FIRST_ANSWER_PATTERN.exec(questions)?.[1] ?? ''),
      '',
      undefined,
    ),
    oopMax:
      maximums.length === 1 ? readSegment(maximums[0]!, '', undefined) : readInlineMaximum(text),
  };
}
