import { countLeading } from './search';

/** Character class contents for a letter of normalized text, in any script. */
export const LETTER = 'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff';

export type NormalizedText = {
  /** No accents or invisible characters; ASCII dashes and quotes; one character per whitespace run. */
  text: string;
  /** `text` in lower case, with the same indexes. */
  lowerCaseText: string;
  /** The ascending indexes of `text` that follow a tab, or a run of characters reduced to one. */
  reducedRunEnds: number[];
  /** Maps an index of `text` to the index in the source text. */
  getSourceIndex: (index: number) => number;
};

/** From `indexes[i]` of the normalized text on, source indexes are larger by `shifts[i]`. */
type IndexShifts = { indexes: number[]; shifts: number[] };

const IRREGULAR_PATTERN = /\s{2,}|[^\n -~]|[._]{4,}|\*\*(?=:)/g;
const INVISIBLE_PATTERN = /[\u00ad\u0300-\u036f\u200b-\u200f\u2060\ufeff]/;

function normalizeFragment(fragment: string): string {
  if (fragment.length === 1 && INVISIBLE_PATTERN.test(fragment)) return '';
  if (fragment.trim() === '') return /[\n\r\f\u2028\u2029]/.test(fragment) ? '\n' : ' ';
  // Markdown closes a bold label before its colon.
  if (fragment === '**') return '';
  // A leader of dots or underscores joins a label to its value.
  if (/^[._]/.test(fragment)) return ':';
  if (/[\u2010-\u2015\u2212]/.test(fragment)) return '-';
  if (/[\u00b4\u02bc\u2018\u2019]/.test(fragment)) return "'";
  // Accented Latin letters and full-width forms decompose to their base character first.
  if (/[\u00c0-\u024f\u1e00-\u1eff\uff01-\uff5e]/.test(fragment)) {
    return fragment.normalize('NFKD').charAt(0);
  }
  return fragment;
}

function findShift({ indexes, shifts }: IndexShifts, index: number): number {
  return shifts[countLeading(indexes, (shiftIndex) => shiftIndex <= index) - 1] ?? 0;
}

/** Reduces `source` to the one spelling that the detectors match. */
export function normalizeText(source: string): NormalizedText {
  const indexShifts: IndexShifts = { indexes: [], shifts: [] };
  const replacements = new Map<string, string>();
  let shift = 0;
  const text = source.replace(IRREGULAR_PATTERN, (fragment, sourceIndex: number) => {
    let replacement = replacements.get(fragment);
    if (replacement === undefined) {
      replacement = normalizeFragment(fragment);
      replacements.set(fragment, replacement);
    }
    if (replacement.length < fragment.length || fragment === '\t') {
      indexShifts.indexes.push(sourceIndex - shift + replacement.length);
      shift += fragment.length - replacement.length;
      indexShifts.shifts.push(shift);
    }
    return replacement;
  });
  return {
    text,
    lowerCaseText: text.toLowerCase(),
    // Where every space is doubled, a run marks no column.
    reducedRunEnds: /\S[ \u00a0]\S|\t/.test(source) ? indexShifts.indexes : [],
    getSourceIndex: (index) => index + findShift(indexShifts, index),
  };
}
