import type { PlanType } from '../plan';
import { readCostSharing } from './benefits/cost-sharing';
import { readLimits } from './benefits/limits';
import { findInsurer, toNameCase } from './claim-fields';
import { findDates } from './text/dates';
import { createSource, findFirstCapture, type Source } from './text/source';
import type { ParsedBenefitSummary } from './types';

const PLAN_TYPE_PATTERNS = [/plan ?type:? ?(ppo|hmo|epo|hdhp)/, /\b(hdhp)\b/, /\b(ppo|hmo|epo)\b/];
const PERIOD_PATTERN = /(?:coverage ?period|plan ?year|benefit ?period):?\s?([^\n]{10,50})/;
const TITLE_LINE_COUNT = 6;

/** The federal form's title line is "Insurer: Plan name". */
function readPlanTitle(source: Source): Pick<ParsedBenefitSummary, 'insurer' | 'planName'> {
  const titles = source.lines
    .slice(0, TITLE_LINE_COUNT)
    .map(({ text }) => text.slice(0, 200).split(/ ?coverage (?:period|for)| ?plan ?type/i)[0]!)
    .filter((text) => text.length <= 90 && !/summary of|questions|\$|\?|deductible/i.test(text));
  const [, label, value] =
    titles.map((text) => /^([^:]{3,}): ?([a-z].+)$/i.exec(text)).find(Boolean) ?? [];
  const isInsurerLabel =
    label !== undefined && !/^(?:plan|plan name|member|patient|insurer|group|date.*)$/i.test(label);
  const planName =
    isInsurerLabel || /^plan/i.test(label ?? '')
      ? value
      : titles.find((text) =>
          /\b(?:ppo|hmo|epo|hdhp|hsa|gold|silver|bronze|platinum)\b/i.test(text),
        );
  return {
    insurer: isInsurerLabel ? toNameCase(label) : findInsurer(source),
    planName: planName && toNameCase(planName),
  };
}

/** Reads a Summary of Benefits and Coverage, or any text that states a plan's limits. */
export function parseBenefitSummary(rawText: string): ParsedBenefitSummary {
  const source = createSource(rawText);
  // Limits have no cents, so `findAmounts` would not take `S500` for `$500`.
  const text = source.text.replace(/\bS(?=\d[\dO,]{2})/gi, '$').toLowerCase();
  const frontMatter = text.slice(0, source.frontMatter.length);
  const [coverageStartDate, coverageEndDate] = findDates(
    PERIOD_PATTERN.exec(frontMatter)?.[1] ?? '',
  );
  return {
    ...readPlanTitle(source),
    planType: findFirstCapture(frontMatter.slice(0, 600), PLAN_TYPE_PATTERNS) as
      PlanType | undefined,
    coverageStartDate,
    coverageEndDate,
    ...readLimits(text),
    ...readCostSharing(text),
  };
}
