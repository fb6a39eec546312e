/** The fixed wording of the federal form's first and third columns, in both of its editions. */
const QUESTIONS = [
  'what is the overall deductible?',
  'what is the out-of-pocket limit for this plan?',
  'is there an out-of-pocket limit on my expenses?',
].join('\n');
const EXPLANATIONS = [
  'generally, you must pay all of the costs from providers up to the deductible amount before this plan begins to pay. if you have other family members on the plan, each family member must meet their own individual deductible until the total amount of deductible expenses paid by all family members meets the overall family deductible.',
  'if you have other family members on the policy, the overall family deductible must be met before the plan begins to pay.',
  'the out-of-pocket limit is the most you could pay in a year for covered services. if you have other family members in this plan, they have to meet their own out-of-pocket limits until the overall family out-of-pocket limit has been met.',
  'if you have other family members in this plan, the overall family out-of-pocket limit must be met.',
  'you must pay all the costs up to the deductible amount before this plan begins to pay for covered services you use. check your policy or plan document to see when the deductible starts over (usually, but not always, january 1st). see the chart starting on page 2 for how much you pay for covered services after you meet the deductible.',
  'the out-of-pocket limit is the most you could pay during a coverage period (usually one year) for your share of the cost of covered services. this limit helps you plan for health care expenses.',
].join('\n');
/** Fewer words, such as "individual deductible", can also end a line of an answer. */
const MIN_EXPLANATION_WORD_COUNT = 3;
const MAX_LINE_WORD_COUNT = 40;

/** The page's footer, which can repeat a plan name with amounts in it. */
const FOOTER_PATTERN = /\n(?:questions: call|page \d+ of)[^]*/;
/** A separate tier for tribal providers, which is not the plan's general limit. */
const TRIBAL_TIER_PATTERN = /\$0 (?:at|for) (?:an )?(?:indian health|ihcp)/;
const CLAUSE_START_PATTERN = /(?<=[.;?]\s|\n)|(?=\bmedical:)/;
const OTHER_BENEFIT = String.raw`(?:prescription|drug|pharmacy|rx\b|brand|dental|vision|admission|penalt|contribut|hra\b|co-?insurance (?:max|limit))`;
const OTHER_BENEFIT_CLAUSE_PATTERN = new RegExp(
  String.raw`^[^$]{0,20}\b${OTHER_BENEFIT}[^$]{0,40}(?:\$|:\s$)|^[^a-z$]*\$(?:[,\d$/ ]|individual|person|member|family|per|or)*(?:for|per) ${OTHER_BENEFIT}`,
);
const GENERAL_LIMIT_PATTERN = new RegExp(
  String.raw`medical|(?:includ|combin)[^$]*${OTHER_BENEFIT}[^$]*\$`,
);

/** Matches a word that names a benefit with limits of its own. */
export const OTHER_BENEFIT_PATTERN = new RegExp(OTHER_BENEFIT);

function removeQuestion(words: string[]): string[] {
  let wordCount = 0;
  while (wordCount < words.length && QUESTIONS.includes(words.slice(0, wordCount + 1).join(' ')))
    wordCount++;
  // A lone "for" or "out-of-" is more likely the answer's word.
  return wordCount > 1 || words[0]?.endsWith('?') ? words.slice(wordCount) : words;
}

/** Removes the explanation from the end of `words`. `lineAbove` can end with its previous words. */
function removeExplanation(words: string[], lineAbove = ''): string[] {
  let endIndex = words.length;
  while (endIndex > 0 && EXPLANATIONS.includes(words.slice(endIndex - 1).join(' '))) endIndex--;
  if (words.length - endIndex < MIN_EXPLANATION_WORD_COUNT) return words;
  // The explanation never repeats a word, so a second "family" is the answer's.
  const isRepeated = lineAbove.endsWith(` ${words[endIndex]}`);
  return words.slice(0, isRepeated ? endIndex + 1 : endIndex);
}

function removeFormWording(line: string, lineAbove: string | undefined): string {
  const words = line.split(' ');
  if (words.length > MAX_LINE_WORD_COUNT) return line;
  return removeQuestion(removeExplanation(words, lineAbove)).join(' ');
}

function removeOtherBenefits(answer: string): string {
  let generalAnswer = '';
  let isContinued = false;
  for (const clause of answer.replace(TRIBAL_TIER_PATTERN, '').split(CLAUSE_START_PATTERN)) {
    const isOtherBenefit: boolean =
      !GENERAL_LIMIT_PATTERN.test(clause) &&
      ((isContinued && !clause.includes('network')) || OTHER_BENEFIT_CLAUSE_PATTERN.test(clause));
    if (!isOtherBenefit) generalAnswer += clause;
    // Another benefit's amounts run to the end of their sentence, or of the answer if they are last.
    isContinued = isOtherBenefit && (generalAnswer.includes('$') || !/[.;]\s$/.test(clause));
  }
  return generalAnswer;
}

/** Returns lower-case `answer` without the columns beside it and the limits of other benefits. */
export function normalizeAnswer(answer: string): string {
  const lines = answer
    .replace(FOOTER_PATTERN, '')
    .split('\n')
    .map((line, index, all) => removeFormWording(line, all[index - 1]));
  return removeOtherBenefits(lines.filter(Boolean).join('\n'));
}
