import { DOCUMENT_KINDS, type DocumentKind } from '../document';
import { createSource } from './text/source';

const SAMPLE_LENGTH = 6_000;
const MIN_SCORE = 2;

/** Each phrase adds its weight to a kind. A title outweighs the vocabulary that kinds share. */
const SIGNALS: Record<DocumentKind, [RegExp, number][]> = {
  eob: [
    [
      /^.{0,40}(?:explanation of (?:\w+ ){0,2}benefits|medicare summary notice|remittance advice|\beob\b)/m,
      6,
    ],
    [/not a bill/, 3],
    [/\b(?:allowed|plan paid|plan pays|eligible amount|network savings)\b/, 2],
    [/\bclaim\b/, 1],
  ],
  bill: [
    [/\b(?:amount|balance|total|payment) due|please pay|pay this amount/, 4],
    [
      /^(?:\w+ )?bill\b|itemized|invoice|(?:patient|billing|account|payment) (?:statement|summary)|guarantor|receipt/,
      3,
    ],
    [/\btotal (?:charges|billed)|\bdue date|\bacc(?:oun)?t\b/, 2],
  ],
  denial: [
    [
      /adverse (?:benefit )?determination|notice of (?:denial|non-?coverage|action)|denial (?:reason|notice|letter|of)|reason for denial/,
      5,
    ],
    [
      /\bden(?:ied|ying)\b|not medically necessary|(?:unable to|cannot|can't|did not)\s(?:approve|pay|cover)/,
      3,
    ],
    [/\bappeal|reconsideration|grievance/, 2],
    [/^dear\b/m, 1],
  ],
  sbc: [
    [/summary ?of ?benefits|overall ?deductible|benefit summary|schedule of benefits/, 7],
    [/coverage ?period|plan ?type/, 2],
    [/out.of.pocket (?:limit|max)/, 2],
    // Only a claim names what was billed.
    [
      /^(?![\s\S]*\b(?:billed|charge[ds]|you owe|claim (?:number|no|id|#)))(?=[\s\S]*deductible)[\s\S]*out.of.pocket/,
      4,
    ],
  ],
};

/** Suggests what `text` is. Returns undefined when nothing in it tells. */
export function suggestDocumentKind(text: string): DocumentKind | undefined {
  const sample = createSource(text.slice(0, SAMPLE_LENGTH)).text.toLowerCase();
  const scores = DOCUMENT_KINDS.map((kind) =>
    SIGNALS[kind].reduce(
      (score, [pattern, weight]) => score + (pattern.test(sample) ? weight : 0),
      0,
    ),
  );
  const bestScore = Math.max(...scores);
  return bestScore >= MIN_SCORE ? DOCUMENT_KINDS[scores.indexOf(bestScore)] : undefined;
}
