import { formatLongDate, isCalendarDate } from '../../calendar-date';
import { DENIAL_REASONS, type DenialReason } from '../../denial-reason';
import { DATE_SOURCE } from '../text/dates';
import type { Source } from '../text/source';
import type { ParsedDenial, Remark } from '../types';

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

const AUTHORIZATION = String.raw`(?:(?:prior|pre|advance)[- ]?(?:auth\w*|approval|cert\w*|notification)|authorization|referral)`;

/** A sentence may mention several topics; the more specific reason comes first. */
const REASON_PATTERNS: [DenialReason, RegExp][] = [
  [
    'step_therapy',
    /step[- ]therapy|formulary|fail[- ]first|must first try (?!.{0,30}(?:therapy|conservative))|drug list|\b(?:not|n't) (?:yet )?tried (?!.{0,30}(?:therapy|conservative)).{1,40} first|(?:try|tried|trial of)\b.{0,60}\b(?:preferred|generic|lower[- ]cost|first[- ]line) (?:\w+ )?(?:drug|medic|alternative|agent|product)/,
  ],
  ['experimental', /experimental|investigational|unproven/],
  ['emergency', /prudent lay|non-?emergen|\b(?:not|n't)\b(?: \w+){0,5} emergen/],
  [
    'prior_authorization',
    new RegExp(
      String.raw`\b(?:no|nobody|without|lack of|absence of|missing|not (?:get|obtain|receive|request|have|find)\w*|fail\w* to \w+|requires?|required|needs?|needed)\b(?: \w+){0,3} ${AUTHORIZATION}|${AUTHORIZATION}\S*(?: \S+){0,7}? (?:not (?:been )?(?:obtained|requested|received|on file)|never|absent|missing|required|expired|exceeded)|not (?:been )?(?:pre-?)?(?:authorized|certified)|not approved in advance`,
    ),
  ],
  [
    'timely_filing',
    /timely[- ]filing|untimely|filing (?:limit|deadline|period|window)|time limit for filing|(?:filed|submitted|received|sent)(?: \w+){0,2} (?:too late|late|after the (?:\S+ ){0,2}(?:deadline|limit))/,
  ],
  ['duplicate', /duplicate|already (?:been )?(?:paid|processed)|previously (?:paid|processed)/],
  [
    'coordination_of_benefits',
    /coordination of benefits|(?:other|another) (?:health )?(?:insur\w*|plan|payer|coverage|carrier)\b.{0,40}\b(?:primary|first|responsible)|primary (?:insurer|payer|carrier)|covered by another/,
  ],
  [
    'eligibility',
    /coverage (?:\w+ ){0,2}(?:terminated|ended|lapsed|not (?:active|in effect))|\b(?:member|patient|you) (?:was|were|is|are) (?:not |in)(?:eligible|enrolled|covered)|not (?:eligible|enrolled|covered) on the date|no active coverage|before (?:your )?coverage (?:began|started)|prior to coverage/,
  ],
  [
    'medical_necessity',
    /(?:not|n't)\b(?: \w+){0,5} medically (?:necessary|needed|appropriate|indicated)|medical necessity|medically unnecessary|not support the need|not reasonable and necessary|not meet\b.{0,40}\b(?:criteria|guidelines?|medical policy)|criteria (?:\w+ ){0,3}not (?:been )?met/,
  ],
  [
    'out_of_network',
    /out[- ]of[- ]network|non-?(?:participating|network|contracted)|(?:not in|outside(?: of)?|not part of) (?:\S+ ){0,3}network|not (?:a |an )?(?:in-)?(?:network|participating)/,
  ],
  ['parity', /\bparity\b/],
  [
    'coding',
    /\bcod(?:e|es|ing)\b.{0,40}\b(?:invalid|incorrect|inconsistent|error|not match|not support|missing)|(?:invalid|incorrect|missing|wrong|incomplete) (?:\w+ ){0,2}(?:code|modifier|information)|lacks information|billing error|bundled|corrected claim/,
  ],
  [
    'preventive',
    /(?:not|n't)\b(?: \w+){0,4} preventive|(?:screening|preventive).{0,60}\b(?:billed|coded|processed) as diagnostic|diagnostic,? (?:rather than|not|instead of) (?:a )?(?:preventive|screening)/,
  ],
];
/** Most denials say "not covered", so this is tried last. */
const EXCLUSION_PATTERN =
  /exclu(?:ded|sion|des)|not a (?:covered )?benefit|not a covered|(?:plan|policy) does not cover|not covered (?:under|by)|non-?covered service|cosmetic|benefit (?:maximum|limit)|visit limit/;
const REASON_LABEL_PATTERN =
  /\b(?:reasons? for (?:the |our |this )?(?:denial|decision|determination)(?: \(.{0,30}\))?:?|(?:denial )?reasons?:|denial reason|rationale:|why\b.{0,50}\?)\s?(.{4,300}(?:\n.{1,300}){0,2})/i;
/** Appeal rights and definitions name reasons without giving one. */
const BOILERPLATE_PATTERN =
  /^if\b|\bif (?:the|your|our|this) (?:\w+ )?(?:denial|decision|determination|claim)|external review|right to|you (?:may|can) (?:request|ask)|\bmeans\b|network status|\bnot (?:about|based on|a (?:decision|determination))/;
const MAX_SEARCH_LENGTH = 12_000;
const MAX_SENTENCE_LENGTH = 400;

export function classifyDenialCode(code: string): DenialReason | undefined {
  const number = /^(?:CO|PR|OA|PI)-(\w+)$/.exec(code)?.[1];
  return DENIAL_REASONS.find((reason) => number && CODES_BY_REASON[reason]?.includes(number));
}

function classifySpecificText(text: string): DenialReason | undefined {
  const lowerText = text.toLowerCase();
  return REASON_PATTERNS.find(([, pattern]) => pattern.test(lowerText))?.[0];
}

export function classifyDenialText(text: string): DenialReason | undefined {
  return (
    classifySpecificText(text) ??
    (EXCLUSION_PATTERN.test(text.toLowerCase()) ? 'excluded' : undefined)
  );
}

/** Splits at sentence ends, and at line ends that a label or a bullet follows. */
function splitSentences(text: string): string[] {
  return text
    .split(/(?<=[.!?])\s|(?<=\d|^dear .{1,40},)\n|\n(?=[-•*]|[\w ]{1,30}:|dear )/im)
    .map((sentence) => sentence.slice(-MAX_SENTENCE_LENGTH).replace(/\n/g, ' '));
}

function formatReasonText(sentence: string | undefined): string | undefined {
  return sentence?.replace(new RegExp(DATE_SOURCE, 'g'), (date) =>
    isCalendarDate(date) ? formatLongDate(date) : date,
  );
}

/** Finds the reason under its label, then in a remark, then in the body of the letter. */
export function findDenialReason(
  source: Source,
  remarks: Remark[],
): Pick<ParsedDenial, 'denialReason' | 'reasonText'> {
  const text = source.text.slice(0, MAX_SEARCH_LENGTH);
  const labeled = splitSentences(REASON_LABEL_PATTERN.exec(text)?.[1] ?? '').slice(0, 2);
  const stated = [...labeled, ...remarks.flatMap((remark) => remark.text ?? [])];
  const body = splitSentences(text).filter(
    (sentence) => !BOILERPLATE_PATTERN.test(sentence.toLowerCase()),
  );
  const findIn = (
    sentences: string[],
    classify: typeof classifyDenialText,
  ): Pick<ParsedDenial, 'denialReason' | 'reasonText'> | undefined => {
    const sentence = sentences.find((candidate) => classify(candidate));
    return sentence
      ? { denialReason: classify(sentence), reasonText: formatReasonText(sentence) }
      : undefined;
  };
  const coded = remarks.find(({ code }) => classifyDenialCode(code));
  const fromCode = coded && {
    denialReason: classifyDenialCode(coded.code),
    reasonText: coded.text ?? labeled[0],
  };
  return (
    findIn(stated, classifySpecificText) ??
    fromCode ??
    findIn(
      stated.filter((sentence) => /exclu|cosmetic/i.test(sentence)),
      classifyDenialText,
    ) ??
    findIn(body, classifySpecificText) ??
    findIn([...stated, ...body], classifyDenialText) ?? {
      reasonText: formatReasonText(labeled[0] || undefined),
    }
  );
}
