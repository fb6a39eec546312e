import { formatLongDate, isCalendarDate } from '../../calendar-date';
import { DENIAL_REASONS, type DenialReason } from '../../denial-reason';
import { DATE_SOURCE } from '../text/dates';
import type { Source } from '../text/source';
import type { ParsedDenial, Remark } from '../types';
import {
  EXCLUSION_PATTERNS,
  EXPLICIT_PATTERNS,
  IMPLICIT_PATTERNS,
  NOT_COVERED_PATTERNS,
  type ReasonPatterns,
} from './reason-patterns';

const CODES_BY_REASON: Partial<Record<DenialReason, string[]>> = {
  medical_necessity: ['50', '150', '151'],
  prior_authorization: ['197', '198', '39', '288'],
  out_of_network: ['242', '279'],
  emergency: ['40'],
  experimental: ['55', '56'],
  coding: ['4', '5', '11', '16', '227', '252'],
  timely_filing: ['29'],
  duplicate: ['18', 'B13'],
  excluded: ['96', '204', '167', '119'],
  coordination_of_benefits: ['22', '109'],
  preventive: ['49'],
  eligibility: ['26', '27', '31', '177', '200'],
};

type StatedReason = Pick<ParsedDenial, 'denialReason' | 'reasonText'>;

const REASON_LABEL_PATTERN =
  /\b(?:(?:reasons?|basis|rationale)\sfor\s(?:the\s|our\s|this\s)?(?:denial|decision|determination)(?: \(.{0,30}\))?:?|(?:reasons?(?:\(s\))?|rationale|explanation|because):|(?:denial reason|reason(?= code))(?: code)?(?: [a-z]{0,3}-?\d+(?=:))?:?|why\b.{0,50}\?|^why\b.{0,40}\b(?:denied|not paid|decision)$)\s?(?=(.{4,400}(?:\n.{1,300}){0,5}))/gim;
/** A bare reason code, or the next field of the header. */
const CODE_OR_FIELD_PATTERN =
  /^\S*\d\S*$|^(?:\w+ )?(?:reasons?|rationale|provider|facility|claim|member|patient|date|service|amount)\b[\w ]{0,20}:/i;
/** A sentence that announces the decision, as opposed to a header field or a quoted rule. */
const DECISION_PATTERN =
  /\b(?:because|denied|denying|deny|due to|determined|unable to|cannot|can't|not (?:be )?(?:approved?|pa(?:y|id)))\b/;
/** Appeal rights and definitions name reasons without giving one. */
const BOILERPLATE_PATTERN =
  /^(?:if|for example)\b|\bif (?:the|your|our|this) (?:\w+ )?(?:denial|decision|determination|claim)|external review|independent (?:medical )?review|right to|you (?:may|can) (?:also )?(?:request|ask|include|submit)|(?<!this )\bmeans\b|network status|\bnot (?:about|based on|a (?:decision|determination|judge?ment))|\b(?:your|an|the) appeal (?:must|should)/;
/** A form lists every reason, and marks the ones that apply. */
const UNCHECKED_OPTION_PATTERN = /(?:[☐□]|\[ ?\])[^☐□☒☑[\n]*/g;
/** In the order of their reliability. */
const PATTERN_TIERS = [
  EXPLICIT_PATTERNS,
  EXCLUSION_PATTERNS,
  IMPLICIT_PATTERNS,
  NOT_COVERED_PATTERNS,
];
const ALL_PATTERNS = PATTERN_TIERS.flat();
const MAX_LABELS = 4;
const MAX_LABELED_SENTENCES = 3;
const MAX_LABEL_SEARCH_LENGTH = 12_000;
/** A letter gives its reason on the first page; the rest is appeal rights and required notices. */
const MAX_BODY_LENGTH = 4_000;
/** A sentence end, or a line end beside a label, a bullet or the salutation. */
const SENTENCE_END_PATTERN =
  /\s(?<=[.!?]\s)(?<!\b(?:dr|st|mr|ms|mrs)\.\s)|\n(?:(?<=(?:\d|^dear .{1,40}[,:])\n)|(?=[-•*]|[\w ]{1,30}:|dear )|(?=we )(?<=^[\w ]{1,30}: .{1,50}\n))/im;
const MAX_SENTENCE_LENGTH = 400;

export function classifyDenialCode(code: string): DenialReason | undefined {
  const number = /^(?:CO|PR|OA|PI)-(\w+)$/.exec(code)?.[1];
  return DENIAL_REASONS.find((reason) => number && CODES_BY_REASON[reason]?.includes(number));
}

function classifySentence(text: string, patterns: ReasonPatterns): DenialReason | undefined {
  const lowerText = text.toLowerCase();
  return patterns.find(([, pattern]) => pattern.test(lowerText))?.[0];
}

export function classifyDenialText(text: string): DenialReason | undefined {
  return classifySentence(text, ALL_PATTERNS);
}

function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_END_PATTERN)
    .map((sentence) => sentence.slice(-MAX_SENTENCE_LENGTH).replace(/\n/g, ' '));
}

function formatReasonText(sentence: string | undefined): string | undefined {
  return sentence?.replace(new RegExp(DATE_SOURCE, 'g'), (date) =>
    isCalendarDate(date) ? formatLongDate(date) : date,
  );
}

function isStatement(sentence: string): boolean {
  return !BOILERPLATE_PATTERN.test(sentence.toLowerCase());
}

/** Returns the first sentences after each label, without a line that is only a code. */
function listLabeledSentences(text: string): string[] {
  return [...text.matchAll(REASON_LABEL_PATTERN)]
    .slice(0, MAX_LABELS)
    .flatMap((match) => splitSentences(match[1]!).slice(0, MAX_LABELED_SENTENCES))
    .filter((sentence) => !CODE_OR_FIELD_PATTERN.test(sentence))
    .filter(isStatement);
}

function findReasonIn(sentences: string[], tiers: ReasonPatterns[]): StatedReason | undefined {
  for (const patterns of tiers) {
    for (const sentence of sentences) {
      const denialReason = classifySentence(sentence, patterns);
      if (denialReason) return { denialReason, reasonText: formatReasonText(sentence) };
    }
  }
  return undefined;
}

/** Finds the reason under its label, then in a remark, then in the body of the letter. */
export function findDenialReason(source: Source, remarks: Remark[]): StatedReason {
  const text = source.text.slice(0, MAX_LABEL_SEARCH_LENGTH).replace(UNCHECKED_OPTION_PATTERN, '');
  const labeled = listLabeledSentences(text);
  const stated = [...new Set([...labeled, ...remarks.flatMap((remark) => remark.text ?? [])])];
  const body = splitSentences(text.slice(0, MAX_BODY_LENGTH)).filter(isStatement);
  const decisions = body.filter((sentence) => DECISION_PATTERN.test(sentence.toLowerCase()));
  const otherSentences = body.filter((sentence) => !decisions.includes(sentence));
  const coded = remarks.find(({ code }) => classifyDenialCode(code));
  const fromCode = coded && {
    denialReason: classifyDenialCode(coded.code),
    reasonText: coded.text ?? labeled[0],
  };
  return (
    findReasonIn(stated, [EXPLICIT_PATTERNS]) ??
    fromCode ??
    findReasonIn(stated, [EXCLUSION_PATTERNS]) ??
    findReasonIn(decisions, [EXPLICIT_PATTERNS]) ??
    findReasonIn(stated, [IMPLICIT_PATTERNS]) ??
    findReasonIn(otherSentences, [EXPLICIT_PATTERNS]) ??
    findReasonIn([...stated, ...body], PATTERN_TIERS.slice(1)) ?? {
      reasonText: formatReasonText(labeled[0]),
    }
  );
}
