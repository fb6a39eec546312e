/** A separate tier for tribal providers, which is not the plan's general limit. */
const TRIBAL_TIER_PATTERN = /\$0 (?:at|for) (?:an )?(?:indian health|ihcp)/;
const CLAUSE_START_PATTERN = /(?<=[.;]\s|\n)|(?=\bmedical:)/;
const OTHER_BENEFIT = String.raw`(?:prescription|drug|pharmacy|rx\b|dental|vision)`;
const OTHER_BENEFIT_PATTERN = new RegExp(
  String.raw`^[^$]{0,20}\b${OTHER_BENEFIT}[^$]{0,40}\$|^[^a-z$]*\$[^,a-z]*(?:[,\d$/ ]|individual|person|family|per)*for ${OTHER_BENEFIT}`,
);
const NETWORK_NONE_PATTERN =
  /(?<=network(?: providers?)?:? )(?:none|no deductible)\b|\b(?:none|no deductible)(?= (?:for )?in[- ]network)/g;

/**
 * Prepares the answer to one of the form's questions: removes the limits of other benefits, and
 * writes a network's "None" as `noneCents`, so that it does not take the next network's amount.
 */
export function normalizeAnswer(answer: string, noneCents: number | undefined): string {
  const medicalAnswer = answer
    .replace(TRIBAL_TIER_PATTERN, '')
    .split(CLAUSE_START_PATTERN)
    .filter(
      (clause) => /medical|includ|combined/.test(clause) || !OTHER_BENEFIT_PATTERN.test(clause),
    )
    .join('');
  return noneCents === undefined
    ? medicalAnswer
    : medicalAnswer.replace(NETWORK_NONE_PATTERN, () => `$${noneCents / 100}`);
}
