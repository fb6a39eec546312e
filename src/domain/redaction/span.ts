import type { IdentifierKind } from './placeholders';

/** A half-open range of text to remove. With `alias`, that text replaces it instead of a token. */
export type Span = { start: number; end: number; kind: IdentifierKind; alias?: string };

/** Returns the span of `value`, a suffix of `match`; by default the span of the whole match. */
export function getMatchSpan(match: RegExpExecArray, kind: IdentifierKind, value = match[0]): Span {
  const end = match.index + match[0].length;
  return { start: end - value.length, end, kind };
}

/** Returns a span for each match of `pattern`: its first group if it has one, which must be last. */
export function findPatternSpans(text: string, pattern: RegExp, kind: IdentifierKind): Span[] {
  return Array.from(text.matchAll(pattern), (match) => getMatchSpan(match, kind, match[1]));
}

/** Sorts `spans` and unites those that overlap. Of two equal spans, the first gives the kind. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  const sorted = [...spans].sort((left, right) => left.start - right.start || right.end - left.end);
  for (const span of sorted) {
    const previous = merged.at(-1);
    if (previous === undefined || span.start >= previous.end) {
      merged.push(span);
    } else if (span.end > previous.end) {
      merged[merged.length - 1] = { start: previous.start, end: span.end, kind: previous.kind };
    }
  }
  return merged;
}
