import type { IdentifierKind } from './placeholders';
import { matchAt } from './search';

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

/** Returns the matches of sticky `pattern` that start at ascending `indexes` and do not overlap. */
export function matchAtIndexes(
  text: string,
  pattern: RegExp,
  indexes: number[],
): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  let endIndex = 0;
  for (const index of indexes) {
    if (index < endIndex) continue;
    const match = matchAt(pattern, text, index);
    if (!match) continue;
    matches.push(match);
    endIndex = pattern.lastIndex;
  }
  return matches;
}

/** Sorts `spans` and unites those that overlap. Of two equal spans, the first gives the kind. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  let previous: Span | undefined;
  for (const span of spans
    .slice()
    .sort((left, right) => left.start - right.start || right.end - left.end)) {
    if (previous === undefined || span.start >= previous.end) {
      previous = span;
      merged.push(span);
    } else if (span.end > previous.end) {
      previous = { start: previous.start, end: span.end, kind: previous.kind };
      merged[merged.length - 1] = previous;
    }
  }
  return merged;
}
