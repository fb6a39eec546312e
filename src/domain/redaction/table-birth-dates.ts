import { BIRTH_LABEL_SOURCE, DATE_SOURCE } from './dates';
import type { NormalizedText } from './normalize';
import type { Span } from './span';

const MAX_HEADING_LENGTH = 160;
/** A birth label, the headings after it, and the line break before the first line with a digit. */
const BIRTH_HEADING_PATTERN = new RegExp(
  `${BIRTH_LABEL_SOURCE}\\b[^\\d]{0,${MAX_HEADING_LENGTH}}\\n`,
  'g',
);
const SENTENCE_PATTERN = /\b(?:the|is|are|we|i|my|was|to|for)\b/;
const DATE_PATTERN = new RegExp(`\\b${DATE_SOURCE}`, 'g');

/** Returns the headings before `index`: its line, and the lines above it that are labels too. */
function getEarlierHeadings(text: string, index: number): string {
  const before = text.slice(Math.max(0, index - MAX_HEADING_LENGTH), index);
  return before.replace(before.endsWith('\n') ? /^[^]*\d.*\n/ : /^[^]*\n/, '');
}

/**
 * Finds birth dates that are not next to their labels: in a row under a row of headings, or in a
 * column of values that text recognition returned after its column of labels. The date has the
 * same position among the dates as its label has among the date labels.
 */
export function findTableBirthDates({ lowerCaseText: text }: NormalizedText): Span[] {
  return Array.from(text.matchAll(BIRTH_HEADING_PATTERN)).flatMap((heading): Span[] => {
    const earlierHeadings = getEarlierHeadings(text, heading.index);
    if (SENTENCE_PATTERN.test(heading[0])) return [];
    const valuesStart = heading.index + heading[0].length;
    const lineCount = `${earlierHeadings}${heading[0]}`.split('\n').length;
    const lines = text
      .slice(valuesStart, valuesStart + MAX_HEADING_LENGTH)
      .split('\n', lineCount - 1);
    const values = lines.join('\n').split(SENTENCE_PATTERN, 1).join('');
    const position = earlierHeadings.match(/\b(?:dates?|dos)\b/g)?.length ?? 0;
    const match = Array.from(values.matchAll(DATE_PATTERN))[position];
    if (!match || /: ?$/.test(values.slice(0, match.index))) return [];
    const start = valuesStart + match.index;
    const end = start + match[0].length;
    // A date that repeats on the next line belongs to a column of service dates.
    return text.startsWith(`\n${match[0]}`, end) ? [] : [{ start, end, kind: 'BIRTH_DATE' }];
  });
}
