import { FUNCTION_WORDS, GENERAL_WORDS, INSURANCE_WORDS, MEDICAL_WORDS } from './common-words';
import { AMBIGUOUS_GIVEN_NAMES, AMBIGUOUS_SURNAMES, GIVEN_NAMES, SURNAMES } from './name-words';

export type WordClass =
  | 'function'
  | 'common'
  | 'number'
  | 'initial'
  | 'given'
  | 'surname'
  | 'ambiguousGiven'
  | 'ambiguousSurname'
  | 'unknown';

const INFLECTION_PATTERN = /(?:ies|ied|es|s|ed|ing|ly)$/;
const MIN_STEM_LENGTH = 3;
const CONTRACTION_PATTERN = /'(?:t|m|d|ve|ll|re)$/;
/** Endings of medical terms, generic drug names and abstract nouns, matched from the end. */
const TECHNICAL_SUFFIX_PATTERN =
  /(?<=tomy|scop(?:y|ic)|plasty|graph(?:y|ic)|[dilmo]ogram|itis|[oya]sis|emia|algia|plasia|olog(?:y|ist)|opathy|therapy|metry|hamine|ated|centesis|tripsy|[iu]mab|nib|[aio]pril|sartan|statin|olol|azole|cillin|m[iy]cin|cycline|floxacin|etine|faxine|[ai]pine|idine|formin|[ua]tide|flozin|gliptin|[sd]one|opram|ze?pam|zolam|[sz]ide|phrine|xaban|triptan|vir|[st]ions?|ments?|ical|ility|ness|[at]tive|able)/y;
const MIN_TECHNICAL_LENGTH = 7;
/** Prefixes and endings that only names have. */
const NAME_AFFIX_PATTERN =
  /^(?:mc[a-z]{3}|o'[a-z]{3}|abd[eiu]l|oluwa|chukwu|.{6,}$(?<=[a-z]{3}(?:[cs]ki|wska|wicz|czyk|[eo]vi[ct]c?h|enko|escu|poulos|akis|sson|q[uv]ist|zadeh|shvili|swamy|murthy|preet|jeet)))/;
/** A scan turns a letter of a word into 0, 1 or 5, as in `Bish0p`. */
const MISREAD_WORD_PATTERN = /^[a-z]+[015][a-z]+(?:0[a-z]+)?$|^[015][a-z']{4,}$/;

const WORD_LISTS: [string, WordClass][] = [
  [FUNCTION_WORDS, 'function'],
  [`${GENERAL_WORDS} ${INSURANCE_WORDS} ${MEDICAL_WORDS}`, 'common'],
  [GIVEN_NAMES, 'given'],
  [SURNAMES, 'surname'],
  [AMBIGUOUS_GIVEN_NAMES, 'ambiguousGiven'],
  [AMBIGUOUS_SURNAMES, 'ambiguousSurname'],
];
const CLASSES_BY_WORD = new Map<string, WordClass>();
for (const [list, wordClass] of WORD_LISTS) {
  for (const word of list.trim().split(/\s+/)) CLASSES_BY_WORD.set(word, wordClass);
}

const MEDICAL_WORD_SET = new Set(MEDICAL_WORDS.trim().split(/\s+/));

function hasTechnicalSuffix(word: string): boolean {
  TECHNICAL_SUFFIX_PATTERN.lastIndex = word.length;
  return TECHNICAL_SUFFIX_PATTERN.test(word);
}

function isInflectedCommonWord(word: string): boolean {
  const stem = word.replace(INFLECTION_PATTERN, '');
  if (stem === word || stem.length < MIN_STEM_LENGTH) return false;
  // `submitted`, `referring`
  const undoubledStem = /(?:ed|ing)$/.test(word) ? stem.replace(/(.)\1$/, '$1') : stem;
  return [stem, undoubledStem, `${stem}e`, `${stem}y`].some(
    (base) => CLASSES_BY_WORD.get(base) === 'common',
  );
}

/** Classifies `word`, which is normalized and in lower case. */
export function classifyWord(word: string): WordClass {
  const listedClass = CLASSES_BY_WORD.get(word);
  if (listedClass !== undefined && word.length > 1) return listedClass;
  if (/\d/.test(word)) {
    if (!MISREAD_WORD_PATTERN.test(word)) return 'number';
    return classifyWord(word.replaceAll('0', 'o').replace('1', 'l').replace('5', 's'));
  }
  if (word.length === 1) return 'initial';
  if (CONTRACTION_PATTERN.test(word)) return 'function';
  if (NAME_AFFIX_PATTERN.test(word)) return 'surname';
  const isTechnical = word.length >= MIN_TECHNICAL_LENGTH && hasTechnicalSuffix(word);
  return isTechnical || isInflectedCommonWord(word) ? 'common' : 'unknown';
}

/** Whether a word of this class has no meaning other than, possibly, a name. */
export function isDistinctive(wordClass: WordClass): boolean {
  return wordClass === 'given' || wordClass === 'surname' || wordClass === 'unknown';
}

/** Whether a word of this class is ordinary language, and so not part of a name or street. */
export function isVocabulary(wordClass: WordClass): boolean {
  return wordClass === 'function' || wordClass === 'common';
}

/** Whether lower-case `word` names anatomy, a condition, a service or a drug. */
export function isMedicalWord(word: string): boolean {
  if (MEDICAL_WORD_SET.has(word)) return true;
  return !CLASSES_BY_WORD.has(word) && hasTechnicalSuffix(word);
}
