import { findClaimNumber } from './claim-number';
import { findServiceDate } from './service-date';
import { findFirstCapture, type Source } from './text/source';
import { isLabelWord } from './text/vocabulary';
import type { ClaimFields } from './types';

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

/** Reads the fields that statements and denials share. */
export function readClaimFields(source: Source): ClaimFields {
  const text = source.frontMatter;
  return {
    claimNumber: findClaimNumber(text),
    provider:
      cleanValue(PROVIDER_PATTERN.exec(text)?.[1]) ??
      findLetterhead(source, PROVIDER_WORD_PATTERN, INSURER_WORD_PATTERN),
    insurer: findInsurer(source),
    patientName: findPatientName(text),
    serviceDate: findServiceDate(text),
  };
}
