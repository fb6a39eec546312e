import type { NormalizedText } from './normalize';
import { matchAt } from './search';
import type { Word } from './words';

/**
 * What the text before a word says about it.
 * - `person`: a form label or title; whatever follows is a name.
 * - `party`: a label or greeting that a person or an organization follows.
 * - `subject`: a label that a person, a drug or a service follows.
 * - `prose`: an introduction in a sentence, which ordinary words follow just as often.
 */
const NAME_CUES = ['person', 'party', 'subject', 'prose'] as const;
export type NameCue = (typeof NAME_CUES)[number];

const PERSON_ROLE =
  'pat[il1]ent|pt|(?:m|rn)e(?:m|rn)ber|subscriber|insured|guarantor|enrollee|beneficiary|claimant|policy ?holder|(?:card|account) ?holder|dependent|employee|customer|client|spouse|parent|guardian|child|party|person|sponsor|participant|recipient|applicant|appellant|paciente|miembro';
const PARTY_ROLE =
  'provider|physician|doctor|dentist|surgeon|therapist|prescriber|clinician|attending|(?:ordering|referring)(?: md)?|rendering|pcp|reviewer|director|representative|rep|agent|contact|manager|payee|signature|signed|attn|attention|cc|by';
const RELATION =
  'son|daughter|child|kid|baby|teen(?:ager)?|wife|husband|spouse|partner|fiancee?|(?:boy|girl)?friend|mother|father|mom|dad|brother|sister|aunt|uncle|niece|nephew|cousin|(?:grand|step)(?:son|daughter|child|mother|father|ma|pa)|year[ -]old|dependent|representative|caregiver|doctor|therapist|counselor|psychiatrist|prescriber|physician|surgeon|nurse|manager|agent';
const NAME_LABEL = `(?:${PERSON_ROLE}|first|last|middle|full)(?:'?s|\\(s\\))? ?na(?:m|rn)e|name of (?:${PERSON_ROLE})`;
const LABEL_END = '(?: ?\\([a-z ,.]{1,24}\\))? ?[:;|\\n][ \\n|*]{0,3}';

const CUE_SOURCES: Record<NameCue, string[]> = {
  person: [
    `(?:${NAME_LABEL})(?:${LABEL_END}|[ -]{1,3})`,
    `(?:${PERSON_ROLE})(?:\\(s\\))? ?:[ \\n|*]{0,3}`,
    '(?:mr|mrs|ms|mx|miss|dr|sra|prof)(?:\\.\\s?| )',
    // `s` is the end of a possessive, as in `my son's name is`.
    "(?:my|his|her|their|s) (?:full |first |last )?name(?: is|'s) ",
    '(?:(?:guardian|parent)(?:s|\\(s\\))?|estate|behalf) of:?[ \\n]',
  ],
  party: [
    `(?:${PARTY_ROLE})(?: name)? ?:[ \\n|*]{0,3}`,
    `(?:${PERSON_ROLE}|provider|physician) ?(?:[\\n|-][ |]{0,2})`,
    `na(?:m|rn)e${LABEL_END}`,
    '(?<![^\\n])name ',
    'dear,?[ \\n]|hi |hello |estimad[oa] |(?:good (?:morning|afternoon)|welcome back),? ',
    'baby (?:boy|girl) ',
    '(?:spoke|talked) (?:with|to) ',
    '(?:signed|reviewed|ordered|referred|seen|performed) by ',
    '(?:sincerely|regards|respectfully|cordially|truly|yours|thanks|thank you|best)(?:,[ \\n]|\\n)',
    '(?:c/o|s/|attn\\.?|(?:prepared|statement|summary|notice|report|results|ledger|invoice|receipt) for|(?:bill(?:ed)?|ship|issued) to):?[ \\n]',
    '(?<![^\\n])services? for:? (?!.{1,60} (?:is|are|was|were) )',
  ],
  subject: ['(?:re|to|from|for) ?:[ \\n]?', '(?<![^\\n])for ', '(?:details?|totals?) for '],
  prose: [
    `(?:${RELATION})(?:,| is| was| named| called)? \\(?`,
    `(?:${PERSON_ROLE})(?: is)? `,
    "(?:i am|i'?m|this is) |(?:hi|hello), ",
    '(?:provided|rendered|addressed) to ',
  ],
};

const CUE_GROUPS = NAME_CUES.map((cue) => `(${CUE_SOURCES[cue].join('|')})`);
/** Matches backwards from a word, since few words of a document could start a name. */
const CUE_PATTERN = new RegExp(`(?<=\\b(?:${CUE_GROUPS.join('|')}))`, 'y');
const LITERAL_CUE_WORDS = new Set(CUE_GROUPS.join(' ').match(/[a-z]{2,}|[os]/g));
/** The last words of cues that `CUE_SOURCES` does not spell out in one piece. */
const VARIABLE_CUE_WORD_PATTERN =
  /^(?:pat.ent|(?:m|rn)e(?:m|rn)ber|i'?m|estimad.|fiance|teenager|grand|step|(?:boy|girl)fr|.*(?:na(?:m|rn)e|holder)$)/;
/** `Plan name:` and `Drug:` label things, not people. */
export const THING_LABEL_PATTERN =
  /(?:plan|drug|medication|brand|generic|group|test|procedure|service|product|insurance|insurer|company|facility|pharmacy|payer|network|description|diagnosis|prescription|rx|employer)$/;
/** In mixed-case text these capitals mean multiple sclerosis, magnetic resonance, delayed release. */
const ABBREVIATION_PATTERN = /^(?:MS|MR|DR)\.? ?[A-Z]?[a-z]/;

/** Rules out most words at a fraction of the cost of `CUE_PATTERN`. */
function canEndCue({ key }: Word): boolean {
  return LITERAL_CUE_WORDS.has(key) || VARIABLE_CUE_WORD_PATTERN.test(key);
}

/** Returns the strongest cue that ends directly before `words[wordIndex]`. */
export function findNameCue(
  { text, lowerCaseText }: NormalizedText,
  words: Word[],
  wordIndex: number,
): NameCue | undefined {
  const word = words[wordIndex];
  const previous = words[wordIndex - 1];
  if (!word || !previous) return undefined;
  if (!canEndCue(previous) && (word.gap === ' ' || !/[:)]/.test(word.gap))) return undefined;
  const endIndex = word.start;
  const cueTexts = matchAt(CUE_PATTERN, lowerCaseText, endIndex)?.slice(1);
  if (!cueTexts) return undefined;
  const cueText = cueTexts.join('');
  const index = endIndex - cueText.length;
  const before = lowerCaseText.slice(Math.max(0, index - 14), index);
  if (cueText.startsWith('na') && THING_LABEL_PATTERN.test(before.trimEnd())) return undefined;
  if (ABBREVIATION_PATTERN.test(text.slice(index, index + 6))) return undefined;
  return NAME_CUES[cueTexts.indexOf(cueText)];
}
