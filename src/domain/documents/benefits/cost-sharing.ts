import { BENEFIT_CATEGORY_LABELS, type BenefitCategory, type Copay } from '../../plan';
import { findAmounts } from '../text/amounts';
import type { ParsedBenefitSummary } from '../types';

type CostSharing = Pick<
  ParsedBenefitSummary,
  'copays' | 'coinsurancePct' | 'outOfNetworkCoinsurancePct'
>;

/** The rows of the federal form. A row of `other` only ends the row above it. */
const ROW_SOURCES: [BenefitCategory, string][] = [
  ['primary_care', String.raw`primary ?care|pcp`],
  ['specialist', String.raw`specialist`],
  ['lab', String.raw`diagnostic ?tests?|lab(?:oratory)? (?:work|tests?|services)`],
  ['imaging', String.raw`imaging`],
  ['generic_drug', String.raw`generic`],
  [
    'other',
    String.raw`non-? ?preferred ?brand|specialty ?drugs|preventive|physician/ ?surgeon|inpatient ?services|childbirth|home ?health|habilitation|skilled|hospice|children's|if ?you ?are ?pregnant`,
  ],
  ['brand_drug', String.raw`preferred ?brand|brand[- ]name`],
  ['outpatient_surgery', String.raw`ambulatory ?surgery`],
  ['emergency', String.raw`emergency ?room|er visit`],
  ['ambulance', String.raw`emergency ?medical\s?transportation|ambulance`],
  ['urgent_care', String.raw`urgent ?care`],
  ['hospital_stay', String.raw`hospital ?room`],
  ['mental_health', String.raw`outpatient ?services|mental ?health (?:office )?visits?`],
  ['rehabilitation', String.raw`rehabilitation|physical ?therapy`],
  ['equipment', String.raw`durable ?medical`],
];
const ROW_PATTERN = new RegExp(
  String.raw`\b(?:${ROW_SOURCES.map(([, source]) => `(${source})`).join('|')})`,
  'g',
);
const COST_PATTERN = /\$ ?\d[\d,.]{0,8}|\b\d{1,3} ?%|no ?charge|not ?covered/g;
const LABELED_COINSURANCE_PATTERN =
  /^(?:in-network |your |member )?co-?insurance(?: \(.{0,20}\))?:?\s(you pay |plan pays )?(\d{1,3}) ?%(?:(?:\n|[^\n\d]{0,30})(\d{1,3}) ?%)?/m;
const ROW_LENGTH = 200;
const MAX_ROWS = 80;

function findMostCommon(values: number[]): number | undefined {
  const countOf = (value: number): number => values.filter((other) => other === value).length;
  return [...values].sort((first, second) => countOf(second) - countOf(first))[0];
}

function readCopay(
  category: BenefitCategory,
  cellText: string,
  hasDeductibleNote: boolean,
): Copay | undefined {
  const cents = findAmounts(cellText)[0]?.cents;
  if (
    category === 'other' ||
    cents === undefined ||
    cents < 0 ||
    /^\S+ ?(?:deductible|individual|for|max)/.test(cellText)
  )
    return undefined;
  const isWaived = /deductible\s?(?:does\s?not\s?apply|waived)|no ?deductible/.test(cellText);
  const afterDeductible =
    !isWaived && (hasDeductibleNote || /after\s?(?:the )?deductible/.test(cellText));
  return { category, cents, afterDeductible, label: BENEFIT_CATEGORY_LABELS[category] };
}

/** Reads copays and coinsurance from lower-case `text`. A row's first cost is the in-network one. */
export function readCostSharing(text: string): CostSharing {
  // The chart starts after the questions and ends before the examples, which repeat its words.
  const startIndex = Math.max(0, text.search(/common\s?medical\s?event/));
  const chart = text
    .slice(startIndex)
    .split(/excluded ?services ?(?:&|and) ?other|about ?these ?coverage/)[0]!;
  const hasDeductibleNote = /all ?copayment.{0,80}after ?your ?deductible/s.test(
    text.slice(Math.max(0, startIndex - 400), startIndex + 400),
  );
  const rows = [...chart.matchAll(ROW_PATTERN)].slice(0, MAX_ROWS);
  const copays = new Map<BenefitCategory, Copay>();
  const percents: [number[], number[]] = [[], []];
  rows.forEach((match, index) => {
    const category =
      ROW_SOURCES[match.findIndex((group, groupIndex) => groupIndex > 0 && group) - 1]![0];
    const rowText = chart.slice(
      match.index,
      Math.min(match.index + ROW_LENGTH, rows[index + 1]?.index ?? Infinity),
    );
    const costs = [...rowText.matchAll(COST_PATTERN)].slice(0, 2);
    if (!costs[0] || /\?/.test(rowText.slice(0, costs[0].index))) return;
    const copay = readCopay(
      category,
      rowText.slice(costs[0].index, costs[1]?.index),
      hasDeductibleNote,
    );
    if (copay && !copays.has(category)) copays.set(category, copay);
    const isDrug = category === 'generic_drug' || category === 'brand_drug';
    const isSameCell = /(?:\band|then|plus|\+)\s$/.test(rowText.slice(0, costs[1]?.index));
    costs.forEach((cost, column) => {
      if (cost[0].endsWith('%') && !isDrug)
        percents[isSameCell ? 0 : column]!.push(parseInt(cost[0], 10));
    });
  });

  const [, payer, ...labeled] = LABELED_COINSURANCE_PATTERN.exec(text) ?? [];
  // A share above half is the plan's.
  const isPlanShare = payer === 'plan pays ' || (!payer && Number(labeled[0]) > 50);
  const [inNetwork, outOfNetwork] = labeled.map((percent) =>
    percent === undefined ? undefined : isPlanShare ? 100 - Number(percent) : Number(percent),
  );
  const toPercent = (value: number | undefined): number | undefined =>
    value !== undefined && value >= 0 && value <= 100 ? value : undefined;
  const isSplit = inNetwork !== undefined && inNetwork + (outOfNetwork ?? 0) === 100;
  return {
    copays: [...copays.values()],
    coinsurancePct: toPercent(inNetwork ?? findMostCommon(percents[0])),
    outOfNetworkCoinsurancePct: toPercent(
      (isSplit ? undefined : outOfNetwork) ?? findMostCommon(percents[1]),
    ),
  };
}
