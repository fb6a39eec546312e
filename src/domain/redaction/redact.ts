import { findAddresses } from './addresses';
import { findContactDetails } from './contacts';
import { findBirthDates } from './dates';
import { findIdNumbers } from './id-numbers';
import {
  compileKnownValues,
  findKnownValues,
  getWordKeys,
  type KnownIdentifiers,
  type KnownValue,
} from './known-identifiers';
import { collectNameKeys, findNameWords } from './name-words';
import { findNames } from './names';
import { normalizeText, type NormalizedText } from './normalize';
import { findTokens, PlaceholderRegistry, type Placeholders } from './placeholders';
import { findRepeatedValues } from './repeated-values';
import { mergeSpans, type Span } from './span';
import { findTableBirthDates } from './table-birth-dates';
import { splitWords, type Word } from './words';

/** One text, and what the detectors found in it without the other texts. */
type Analysis = {
  source: string;
  normalized: NormalizedText;
  words: Word[];
  spans: Span[];
  nameWords: Word[];
};

function analyzeText(source: string, knownValues: KnownValue[]): Analysis {
  const normalized = normalizeText(source);
  const words = splitWords(normalized);
  const otherSpans = [
    ...findAddresses(normalized, words),
    ...findBirthDates(normalized),
    ...findTableBirthDates(normalized),
    ...findContactDetails(normalized),
  ];
  const valueSpans = mergeSpans([...otherSpans, ...findIdNumbers(normalized, words, otherSpans)]);
  const { spans: nameSpans, nameWords } = findNames(normalized, words, valueSpans);
  const spans = [
    ...findKnownValues(normalized, knownValues),
    ...valueSpans,
    ...nameSpans,
    // Text that already looks like a token is hidden too, so that restoring is exact.
    ...findTokens(normalized.text),
  ];
  return { source, normalized, words, spans, nameWords };
}

function replaceSpans(analysis: Analysis, spans: Span[], registry: PlaceholderRegistry): string {
  const { source, normalized } = analysis;
  let output = '';
  let offset = 0;
  for (const span of mergeSpans(spans)) {
    const start = normalized.getSourceIndex(span.start);
    const end = normalized.getSourceIndex(span.end);
    output += source.slice(offset, start);
    output += span.alias ?? registry.getToken(span.kind, source.slice(start, end));
    offset = end;
  }
  return output + source.slice(offset);
}

/**
 * Replaces personal identifiers with numbered tokens. The texts share one numbering, and a name
 * or number found in one of them is removed from all.
 */
export function redactTexts(
  texts: string[],
  known: KnownIdentifiers = {},
): { texts: string[]; placeholders: Placeholders } {
  const knownValues = compileKnownValues(known);
  const analyses = texts.map((text) => analyzeText(text, knownValues));
  const nameKeys = collectNameKeys(
    (known.names ?? []).flatMap(getWordKeys).filter((key) => key.length > 1),
    analyses.flatMap(({ nameWords }) => nameWords),
  );
  const repeatedSpans = findRepeatedValues(analyses);
  const registry = new PlaceholderRegistry();
  const redactedTexts = analyses.map((analysis, index) => {
    const spans = [
      ...analysis.spans.filter(({ kind }) => kind !== 'ID'),
      ...(repeatedSpans[index] ?? []),
      ...analysis.spans.filter(({ kind }) => kind === 'ID'),
      ...findNameWords(analysis.words, nameKeys),
    ];
    return replaceSpans(analysis, spans, registry);
  });
  return { texts: redactedTexts, placeholders: registry.placeholders };
}

export function redactText(
  text: string,
  known?: KnownIdentifiers,
): { text: string; placeholders: Placeholders } {
  const { texts, placeholders } = redactTexts([text], known);
  return { text: texts.join(''), placeholders };
}
