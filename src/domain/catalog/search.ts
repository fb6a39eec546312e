import { CATALOG } from './catalog';
import type { CatalogService } from './service';
import { createWordMatcher, tokenizeText, type WordMatches } from './vocabulary';

/** Bounds the work per keystroke on a long description. */
const MAX_QUERY_WORDS = 12;

/** One name or alias of a service. */
type Phrase = { service: CatalogService; words: string[] };

const PHRASES: Phrase[] = CATALOG.flatMap((service) =>
  [service.name, ...service.aliases].map((text) => ({ service, words: tokenizeText(text) })),
);
const matchWord = createWordMatcher([...new Set(PHRASES.flatMap(({ words }) => words))]);

/** Scores mainly by the typed words that `phrase` contains, then by how little else it has. */
function scorePhrase(phrase: Phrase, queryMatches: WordMatches[]): number {
  let similarity = 0;
  for (const matches of queryMatches) {
    let bestSimilarity = 0;
    for (const word of phrase.words)
      bestSimilarity = Math.max(bestSimilarity, matches.get(word) ?? 0);
    similarity += bestSimilarity;
  }
  return similarity + (0.5 * similarity) / phrase.words.length;
}

/** Returns up to `limit` services for partial or misspelled `query`, best first. */
export function searchServices(query: string, limit = 5): CatalogService[] {
  const queryMatches = tokenizeText(query).slice(0, MAX_QUERY_WORDS).map(matchWord);
  const ranked = PHRASES.map((phrase) => ({ phrase, score: scorePhrase(phrase, queryMatches) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
  const minScore = (ranked[0]?.score ?? 0) * 0.6;
  const services = ranked
    .filter(({ score }) => score >= minScore)
    .map(({ phrase }) => phrase.service);
  return [...new Set(services)].slice(0, limit);
}

/**
 * Returns the one service that `text` names, or undefined when it names none or several.
 * Stricter than `searchServices`, because the match selects a copay without a tap: a misspelled
 * word matches nothing (`cystoscopy` is two edits from `colposcopy`), and a preventive service
 * matches only when `text` says nothing else ("screening colonoscopy for bleeding" is not $0).
 */
export function matchService(text: string): CatalogService | undefined {
  const typedWords = tokenizeText(text);
  const contained = PHRASES.filter(
    ({ service, words }) =>
      words.every((word) => typedWords.includes(word)) &&
      (!service.isPreventive || words.length === typedWords.length),
  ).sort((first, second) => second.words.length - first.words.length);

  const [longest] = contained;
  const isUnambiguous = contained.every(
    ({ service, words }) =>
      service === longest?.service || words.every((word) => longest?.words.includes(word)),
  );
  return isUnambiguous ? longest?.service : undefined;
}
