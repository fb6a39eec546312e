import { findServiceDateRange } from './claim-dates';
import { findFirstCapture, type Source } from './text/source';
import { isLabelWord } from './text/vocabulary';
import type { ClaimFields } from './types';

const CLAIM_NUMBER_PATTERN =
  /\b(?:claim|clm|icn)(?: (?:reference|ref|control))?\.? ?(?:number(?:\(s\))?|num|nbr|no|[il1]d|#)?[\s:#.]{0,4}(?!\d{4}-\d\d-\d\d\b)((?=[a-z-]{0,12}\d)(?:[a-z\d][a-z\d-]{3,28}[a-z\d]|\d{4}(?= \d{4} \d{3}))(?: \d{3,8}(?![\w.,/-]| [a-z])){0,3})(?![\w]|[.,]\d)/i;
const STACKED_LABEL_PATTERN = /^(?:(?:[a-z]+ ){1,2}(?:name|number|no\.?|id|#)|patient|member):?$/i;
const CLAIM_COLUMN_PATTERN = /^([a-z #.]{4,80} claim (?:number|no\.?|id|#))\n([^:\n]{5,120})$/im;
const PROVIDER_PATTERN =
  /(?:^|\b(?:care|rendering|servicing|billing|treating|requesting|service) |(?<=\d ))(?:provider|facility|physician|doctor|hospital|pharmacy)(?: name)?:\s?(.{2,120})/im;
const INSURER_PATTERN =
  /\b(?:payer|insurer|carrier|insurance(?: company| carrier)?|health plan|name of plan(?=:? ))(?: name)?(?::\s?|(?<=of plan) )([a-z].{1,100})/im;
const PATIENT_PATTERNS = [
  /\bpatient(?:'s)?(?: name:?|:)\s?([^\d\n]{2,80})/i,
  /\b(?:member|customer|enrollee|beneficiary)(?: name:?|:)\s?([^\d\n]{2,80})/i,
  /^name:\s?([^\d\n]{2,80})/im,
];
const NEXT_LABEL_PATTERN =
  / (?:dates?|dob|dos|claim|account|acct|member|patient|group(?= ?(?:[:#]|n[ou]))|npi|phone|payee|medical record|mrn|id|network|policy|provider|subscriber|relationship|service|statement|guarantor|plan)\b[\w #.]{0,16}(?::|#|$(?<!plan|network))| \w+:/i;
const PROVIDER_WORD_PATTERN =
  /\b(?:hospital|clinic|cent(?:er|re)|medical|physicians?|associates|imaging|radiology|lab(?:s|oratory|oratories)?|dental|pharmacy|urgent care|surgery|anesthesia|ambulance|pediatrics|orthopa?edics?|therapy|health system|medicine|diagnostics|\w+ology)\b/i;
const INSURER_WORD_PATTERN =
  /\b(?:insurance|health ?plans?|mutual|assurance|blue ?(?:cross|shield|care)|aetna|cigna|humana|united ?health\w*|anthem|kaiser|molina|ambetter|oscar|wellcare|highmark|premera|tricare|advantage)\b/i;
const NOT_A_NAME_PATTERN =
  /[:$?]|\d{3}|\b(?:statement|bill|billing|invoice|explanation|summary|notice|charges|questions|your?|we|is|was|not|denial|denied|record|page|paid|payments?|information|necessity)\b/i;
const LETTERHEAD_LINE_COUNT = 6;

/** Converts a name printed in capitals; leaves mixed case, initialisms and suffixes alone. */
export function toNameCase(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[A-ZÀ-Þ]{2,}/g, (word) => {
    if (/^(?:MD|DO|DDS|LLC|PC|PA|II|III|IV|ER|USA|UC\w\w?|[HPE][MP]O|HDHP|HSA)$/.test(word))
      return word;
    return /^(?:OF|AND|THE)$/.test(word)
      ? word.toLowerCase()
      : word[0] + word.slice(1).toLowerCase();
  });
}

function cleanValue(value: string | undefined): string | undefined {
  const name = value?.split(NEXT_LABEL_PATTERN)[0]?.replace(/[\s,;(-]{1,5}$/, '');
  return name && /^\p{L}/u.test(name) && !name.includes(':') ? toNameCase(name) : undefined;
}

function findLetterhead(
  source: Source,
  wordPattern: RegExp,
  excluded?: RegExp,
): string | undefined {
  const name = source.lines
    .slice(0, LETTERHEAD_LINE_COUNT)
    .map(
      ({ text }) =>
        text
          .slice(0, 120)
          .split(/ - | (?:explanation of|patient statement|statement|invoice)/i)[0]!,
    )
    .find(
      (text) =>
        text.length <= 60 &&
        wordPattern.test(text) &&
        !NOT_A_NAME_PATTERN.test(text) &&
        !excluded?.test(text),
    );
  return name && toNameCase(name);
}

export function findInsurer(source: Source): string | undefined {
  return (
    cleanValue(INSURER_PATTERN.exec(source.frontMatter)?.[1]) ??
    findLetterhead(source, INSURER_WORD_PATTERN)
  );
}

function findPatientName(text: string): string | undefined {
  const name = cleanValue(findFirstCapture(text, PATIENT_PATTERNS));
  if (!name || name.split(' ').length > 6 || isLabelWord(name.toLowerCase())) return undefined;
  const [, lastName, givenNames] = /^([^,]+), (?!(?:jr|sr|ii|iii)\b)([^,]+)$/i.exec(name) ?? [];
  return lastName ? `${givenNames} ${lastName}` : name;
}

/** Reads a column of labels that text recognition returned before its column of values. */
function findStackedClaimNumber(text: string): string | undefined {
  const lines = text.split('\n');
  const labelIndex = lines.findIndex((line) => /^claim (?:number|no\.?|id|#):?$/i.test(line));
  if (labelIndex < 0) return undefined;
  const isLabel = (index: number): boolean => STACKED_LABEL_PATTERN.test(lines[index] ?? '');
  let startIndex = labelIndex;
  while (isLabel(startIndex - 1)) startIndex--;
  let endIndex = labelIndex + 1;
  while (isLabel(endIndex)) endIndex++;
  const values = lines.slice(endIndex, endIndex * 2 - startIndex);
  // A name among the numbers, or a number among the names, shows that the columns are misaligned.
  const isAligned = values.every(
    (value, index) =>
      /\d/.test(value) !== /(?:name|patient|member):?$/i.test(lines[startIndex + index]!),
  );
  const value = isAligned ? values[labelIndex - startIndex] : undefined;
  return value && CLAIM_NUMBER_PATTERN.exec(`Claim ${value}`)?.[1]?.toUpperCase();
}

/** Reads the last column of a header row, if the row below has one value for each ID label. */
function findTabularClaimNumber(text: string): string | undefined {
  const [, labels = '', values = ''] = CLAIM_COLUMN_PATTERN.exec(text) ?? [];
  const labelCount = labels.match(/\b(?:id|number|no)\b|#/gi)?.length;
  const ids = values.split(' ').filter((value) => /\d/.test(value));
  return ids.length === labelCount ? findClaimNumber(`Claim ${ids[ids.length - 1]}`) : undefined;
}

function findClaimNumber(text: string): string | undefined {
  const match = CLAIM_NUMBER_PATTERN.exec(text);
  if (!match) return undefined;
  // Below a row of labels, the first value belongs to the first label.
  const before = text.slice(Math.max(0, match.index - 30), match.index);
  const isLaterLabel =
    match[0].includes('\n') && /(?:\b(?:id|number|no|name|date)|#)[.:]?\s$/i.test(before);
  return isLaterLabel ? undefined : match[1]!.toUpperCase();
}

/** Reads the fields that statements and denials share. */
export function readClaimFields(source: Source): ClaimFields {
  const text = source.frontMatter;
  return {
    claimNumber:
      findClaimNumber(text) ?? findStackedClaimNumber(text) ?? findTabularClaimNumber(text),
    provider:
      cleanValue(PROVIDER_PATTERN.exec(text)?.[1]) ??
      findLetterhead(source, PROVIDER_WORD_PATTERN, INSURER_WORD_PATTERN),
    insurer: findInsurer(source),
    patientName: findPatientName(text),
    serviceDate: findServiceDateRange(text)?.startDate,
  };
}
