import type { LegalRight } from './legal-right';
import { findPrintedAmounts } from './printed-amounts';

const SENTENCE_PATTERN = /(?:[^.!?\n]|[.!?](?=\S))+[.!?]*[ \t]*/g;
const CITATION_PATTERN = /(?:\bUSC|\bCFR|§)[\s§]*(\d[\w.-]*\w|\d)?/g;

/** Removes each sentence of `text` that `shouldRemove` selects, keeping the line breaks. */
export function removeSentences(text: string, shouldRemove: (sentence: string) => boolean): string {
  return text
    .replace(SENTENCE_PATTERN, (sentence) => (shouldRemove(sentence) ? '' : sentence))
    .trim();
}

export function containsCitation(text: string): boolean {
  return /\bU\.?S\.?C\b|\bC\.?F\.?R\b|§/.test(text);
}

/** Removes each sentence that cites a statute or regulation that none of `rights` cites. */
export function removeUnlistedCitations(text: string, rights: readonly LegalRight[] = []): string {
  const listedSections = new Set(
    rights.flatMap(({ citation }) => citation?.match(/\d[\w.-]{2,}/g) ?? []),
  );
  // The periods of these abbreviations would end a sentence.
  const normalized = text.replace(/\bU\.S\.C\.?/g, 'USC').replace(/\bC\.F\.R\.?/g, 'CFR');
  return removeSentences(normalized, (sentence) =>
    [...sentence.matchAll(CITATION_PATTERN)].some(
      ([, section = '']) => !listedSections.has(section),
    ),
  );
}

/** Returns the cents of each amount in `text` that is in neither `sourceTexts` nor `sourceCents`. */
export function findUnsupportedAmounts(
  text: string,
  sourceTexts: readonly string[],
  sourceCents: readonly number[] = [],
): number[] {
  const supported = new Set([...sourceCents, ...findPrintedAmounts(sourceTexts.join('\n'))]);
  return [...findPrintedAmounts(text)].filter((cents) => !supported.has(cents));
}
