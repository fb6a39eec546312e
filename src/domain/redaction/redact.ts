import { findContactDetails } from './contacts';
import { compileKnownValues, findKnownValues, type KnownIdentifiers } from './known-identifiers';
import { normalizeText } from './normalize';
import { PlaceholderRegistry, TOKEN_PATTERN, type Placeholders } from './placeholders';
import { getMatchSpan, mergeSpans } from './span';

export function redactTexts(
  texts: string[],
  known: KnownIdentifiers = {},
): { texts: string[]; placeholders: Placeholders } {
  const registry = new PlaceholderRegistry();
  const values = compileKnownValues({
    ...known,
    hiddenWords: [...(known.hiddenWords ?? []), ...(known.names ?? [])],
  });
  const redactedTexts = texts.map((source) => {
    const normalized = normalizeText(source);
    const spans = [
      ...findKnownValues(normalized, values),
      ...findContactDetails(normalized),
      ...Array.from(normalized.text.matchAll(TOKEN_PATTERN), (m) => getMatchSpan(m, 'HIDDEN')),
    ];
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
