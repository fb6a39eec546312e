import Fuse from 'fuse.js/basic';

const STOP_WORDS = new Set(
  `a an and at both for get i in left my need of on or right the to with`.split(' '),
);
const MIN_FUZZY_LENGTH = 4;
const MAX_FUZZY_LENGTH_DIFFERENCE = 2;

/** The similarity of a typed word to a catalog word, by how it matched. */
const SIMILARITY = { exact: 1, prefix: 0.85, fuzzy: 0.7 };

export type WordMatches = Map<string, number>;

/** Splits `text` into unique lowercase singular words, without stop words. */
export function tokenizeText(text: string): string[] {
  const words = text
    .toLowerCase()
    .replace(/\bx[\s-]+ray/g, 'xray')
    .replace(/['’.]/g, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && !STOP_WORDS.has(word))
    .map((word) => (word.length > 3 ? word.replace(/([^s])s$/, '$1') : word));
  return [...new Set(words)];
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Returns a function that maps a typed word to the similar entries of `words`. */
export function createWordMatcher(words: readonly string[]): (typedWord: string) => WordMatches {
  function findMisspelledWords(typedWord: string): string[] {
    // Fuse counts swapped letters as two edits, too many for a short word such as `mir`.
    const letters = sortLetters(typedWord);
    const transposed = words.filter(
      (word) =>
        word.length === typedWord.length &&
        word[0] === typedWord[0] &&
        sortLetters(word) === letters,
    );
    if (transposed.length > 0 || typedWord.length < MIN_FUZZY_LENGTH) return transposed;

    // Fuse matches substrings, so without the length filter `knee` would match any long word
    // that contains three of its letters in order.
    const candidates = words.filter(
      (word) => Math.abs(word.length - typedWord.length) <= MAX_FUZZY_LENGTH_DIFFERENCE,
    );
    const results = new Fuse(candidates, {
      threshold: 0.3,
      ignoreLocation: true,
      includeScore: true,
    }).search(typedWord);
    return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
  }

  return (typedWord) => {
    const completions = words.filter((word) => word.startsWith(typedWord));
    if (completions.length === 0) {
      return new Map(findMisspelledWords(typedWord).map((word) => [word, SIMILARITY.fuzzy]));
    }
    return new Map(
      completions.map((word) => [word, word === typedWord ? SIMILARITY.exact : SIMILARITY.prefix]),
    );
  };
}
