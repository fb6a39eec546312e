import type { NormalizedText } from './normalize';
import { isQuantity } from './number-shapes';
import type { IdentifierKind } from './placeholders';
import type { Span } from './span';
import type { Word } from './words';

type SearchedText = { normalized: NormalizedText; words: Word[]; spans: Span[] };

const MIN_VALUE_LENGTH = 5;
const MAX_VALUE_LENGTH = 32;
const MAX_VALUE_WORD_COUNT = 5;
/** Names are repeated word by word, and a ZIP code can equal a procedure code. */
const EXCLUDED_KINDS: IdentifierKind[] = ['NAME', 'ADDRESS', 'HIDDEN'];

/**
 * Finds, in each text, further occurrences of the numbers that a label identified in any text,
 * such as the account number on a payment stub.
 */
export function findRepeatedValues(texts: SearchedText[]): Span[][] {
  const kindsByValue = new Map<string, IdentifierKind>();
  const firstWords = new Set<string>();
  for (const { normalized, spans } of texts) {
    for (const { start, end, kind } of spans) {
      const length = end - start;
      if (length < MIN_VALUE_LENGTH || length > MAX_VALUE_LENGTH) continue;
      if (EXCLUDED_KINDS.includes(kind)) continue;
      const value = normalized.lowerCaseText.slice(start, end);
      // `ID` is the kind of a value without a label, so any other kind replaces it.
      if ((kindsByValue.get(value) ?? 'ID') !== 'ID') continue;
      kindsByValue.set(value, kind);
      firstWords.add(value.split(/[\W_]/, 1).join(''));
    }
  }

  return texts.map(({ normalized: { lowerCaseText }, words }) => {
    const spans: Span[] = [];
    for (let index = 0; index < words.length; index += 1) {
      const word = words[index];
      if (!word || !firstWords.has(word.key)) continue;
      const { start } = word;
      for (let offset = 0; offset < MAX_VALUE_WORD_COUNT; offset += 1) {
        const end = words[index + offset]?.end ?? start;
        const kind = kindsByValue.get(lowerCaseText.slice(start, end));
        if (kind) spans.push({ start, end, kind });
      }
    }
    return spans.filter((span) => !isQuantity(lowerCaseText, span));
  });
}
