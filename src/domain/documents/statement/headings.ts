import type { SourceLine } from '../text/source';
import { isLabelWord } from '../text/vocabulary';
import { getHeadingPhrase, selectReadings } from './heading-readings';
import { findRoles, isTitle, splitWords, type Role } from './roles';

export type Header = {
  /** Each reading lists the roles of the amount columns, from left to right. */
  readings: Role[][];
  hasUnits: boolean;
  /** False for a strip of totals, whose headings name only amounts. */
  hasDescriptionColumn: boolean;
  /** True when the date, code and description follow the amounts. */
  isTextLast: boolean;
  /** True when the headings take several lines, so that their order is a guess. */
  isWrapped: boolean;
  /** True when the last heading on one of the lines names the patient's share, or starts to. */
  endsWithShare: boolean;
  /** True for the plan year's running totals, which are not part of the claim. */
  isYearToDate: boolean;
};

const MAX_HEADING_LENGTH = 300;
const MAX_HEADING_LINES = 40;
const MIN_ROLE_COUNT = 4;
const DESCRIPTION_COLUMN_PATTERN =
  /\b(?:desc\w*|services?|procedures?|proc|(?<!remark |reason )code|cpt|hcpcs|item|dos|drug|medication|treatment|activity|details?|(?<!due |statement )date)\b/;
/** A sentence can consist of the words of headings. */
const SENTENCE_PATTERN = /\b(?:you were|this is|or were)\b/i;
/** A payment column under the insurer's own name, which no vocabulary can list. */
const PAYER_HEADING_PATTERN = /^(?:[a-z]+ ){1,2}(?:pays|paid)$/i;

/** True when `text` has no value in it and consists mostly of the words of headings. */
export function isHeadingLine(text: string): boolean {
  if (
    text.length > MAX_HEADING_LENGTH ||
    /\d\d(?!%)(?<!icd-?10)|:(?<!\b(?:from|to):) ?[a-z\d]|[a-z]{3}\.$(?<!amt\.|amts\.|adj\.|ins\.|resp\.)/i.test(
      text,
    )
  )
    return false;
  if (PAYER_HEADING_PATTERN.test(text)) return true;
  const words = splitWords(text).filter((word) => !/^\d/.test(word));
  const labelWordCount = words.filter(isLabelWord).length;
  if (labelWordCount >= words.length * 0.7) return words.length > 0;
  // Translations and a payer's name add words that no vocabulary lists.
  const isMostlyLabels =
    labelWordCount >= words.length * 0.4 && !/[,.]|\b(?:the|is|are|and|or)\b/i.test(text);
  return (
    isMostlyLabels &&
    labelWordCount > MIN_ROLE_COUNT &&
    new Set(findRoles(words.join(' ')).map(({ role }) => role)).size >= MIN_ROLE_COUNT
  );
}

/** Reads consecutive heading lines. Returns undefined when they do not head a table of amounts. */
export function readHeader(headingLines: SourceLine[]): Header | undefined {
  const allLines = headingLines
    .slice(-MAX_HEADING_LINES)
    .filter(({ text }) => !SENTENCE_PATTERN.test(text));
  const titleCount = allLines.findIndex(
    ({ text }, index) => !isTitle(text) || index === allLines.length - 1,
  );
  const lines = allLines.slice(titleCount);
  const phrase = splitWords(lines.map((line) => line.text).join(' ')).join(' ');
  const roles = findRoles(phrase);
  const descriptionIndex = phrase.search(DESCRIPTION_COLUMN_PATTERN);
  const hasDescriptionColumn = descriptionIndex >= 0;
  const isPaymentStub =
    roles.some(({ role }) => role === 'amountDue') && /\b(?:date|account)\b/.test(phrase);
  const minRoleCount = hasDescriptionColumn || isPaymentStub ? 1 : 2;
  if (roles.length < minRoleCount) return undefined;

  const readings = selectReadings(lines, minRoleCount);
  if (readings.length === 0) return undefined;
  return {
    readings,
    hasDescriptionColumn,
    isTextLast: descriptionIndex > roles[roles.length - 1]!.startIndex,
    isYearToDate:
      /\b(?:annual|ytd|(?:year|applied|used|met) to date)\b/.test(phrase) &&
      !/\b(?:services?|code|desc\w*)\b/.test(phrase),
    isWrapped: lines.length > 1,
    endsWithShare: lines.some(
      ({ text }) =>
        findRoles(getHeadingPhrase(text)).at(-1)?.role === 'youOweCents' ||
        / (?:your?|patient)$/i.test(text),
    ),
    hasUnits: /\b(?:qty|quantity|units?)\b/.test(phrase),
  };
}
