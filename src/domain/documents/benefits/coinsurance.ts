import type { BenefitCategory } from '../../plan';
import type { ParsedBenefitSummary } from '../types';
import type { ServiceRow } from './service-rows';

type Coinsurance = Pick<ParsedBenefitSummary, 'coinsurancePct' | 'outOfNetworkCoinsurancePct'>;

/** The member's share in network, then out of network. */
type Rates = [number?, number?];

const LABELED_PATTERN =
  /^[-•* ]*(?:in-network |your |member )?co-?insurance(?: \(.{0,30}\))?(?::| =)?\s(you pay |plan pays )?(\d{1,3}) ?%(?:(?:\n|[^\n\d]{0,30})(\d{1,3}) ?%)?/m;
/** The cells of both networks are adjacent in every reading order. */
const ADJACENT_CELLS_PATTERN =
  /(?<![\d/] ?)(\d{1,2}) ?%[ ;,]*(?:co-?ins|after ded)[a-z ,./]{0,30}\s(?=(\d{1,2}) ?%[ ;,]*(?:co-?ins|after ded))/g;
const OUT_OF_NETWORK_PATTERN =
  /out[-\s]{0,2}of[-\s]{0,2}network|non-?\s?(?:network|par|preferred\sprov|ppo|plan)/;
/** Services that often have a rate of their own. */
const OWN_RATE_CATEGORIES: BenefitCategory[] = ['generic_drug', 'brand_drug', 'equipment', 'other'];
const MAX_MEMBER_PCT = 50;
const MIN_VOTE_COUNT = 2;

/** Returns the value that more than half of `values` have, if it occurs often enough. */
function findMajority(values: number[]): number | undefined {
  return values.find((value) => {
    const voteCount = values.filter((other) => other === value).length;
    return voteCount >= MIN_VOTE_COUNT && voteCount * 2 > values.length;
  });
}

function readLabeledRates(text: string): Rates {
  const [, payer, first, second] = LABELED_PATTERN.exec(text) ?? [];
  if (first === undefined || Number(first) > 100) return [];
  const isPlanShare = payer === 'plan pays ' || (!payer && Number(first) > MAX_MEMBER_PCT);
  const toMemberPct = (percent: string): number =>
    isPlanShare ? 100 - Number(percent) : Number(percent);
  // In "You pay 20%, the plan pays 80%", the second percentage is not another network's.
  const hasSecondRate = Number(second) <= 100 && Number(first) + Number(second) !== 100;
  return [toMemberPct(first), hasSecondRate ? toMemberPct(second!) : undefined];
}

function readChartRates(chart: string, rows: ServiceRow[]): Rates {
  const pairs = [...chart.matchAll(ADJACENT_CELLS_PATTERN)]
    .map((match) => [Number(match[1]), Number(match[2])] as const)
    .filter(([inNetwork, outOfNetwork]) => inNetwork < outOfNetwork);
  const readColumn = (column: number): number[] =>
    rows
      .filter(({ isAligned, category }) => isAligned && !OWN_RATE_CATEGORIES.includes(category))
      .flatMap(({ costs }) => (costs[column]?.text.endsWith('%') ? [costs[column].text] : []))
      .map((percent) => parseInt(percent, 10));
  return [
    findMajority(pairs.map(([inNetwork]) => inNetwork)) ??
      findMajority(readColumn(0).filter((percent) => percent <= MAX_MEMBER_PCT)),
    findMajority(pairs.map(([, outOfNetwork]) => outOfNetwork)),
  ];
}

/** Reads the plan's general coinsurance from its label in `text`, or else from the `chart`. */
export function readCoinsurance(text: string, chart: string, rows: ServiceRow[]): Coinsurance {
  // The federal form has no such label: there, "coinsurance" starts a line only where a cell wraps.
  const labeledRates = /services\syou\smay\sneed/.test(text) ? [] : readLabeledRates(text);
  const [coinsurancePct, outOfNetworkCoinsurancePct] =
    labeledRates.length > 0 ? labeledRates : readChartRates(chart, rows);
  // Without an out-of-network column, the second rate is another plan's.
  return OUT_OF_NETWORK_PATTERN.test(text)
    ? { coinsurancePct, outOfNetworkCoinsurancePct }
    : { coinsurancePct };
}
