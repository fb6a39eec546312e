import { listLabelings, type Labeling } from './labelings';
import {
  findLimitValues,
  NETWORK_VOCABULARY,
  TIER_VOCABULARY,
  type LimitKind,
  type LimitValue,
  type Network,
  type Tier,
} from './limit-tokens';

/** The amounts of one limit: a deductible or an out-of-pocket maximum. */
export type LimitAmounts = {
  individualCents?: number;
  familyCents?: number;
  outOfNetworkCents?: number;
};

type Reading = { amounts: LimitAmounts; penalty: number; isValid: boolean };

const MAX_FAMILY_RATIO = 3.5;
const MAX_VALUE_COUNT = 16;
const REPEATED_CELL_PENALTY = 0.75;
const MISSING_CELL_PENALTY = 1.5;
/** Breaks ties: a family limit is nearly always 2, 2.5 or 3 times the individual one. */
const UNEVEN_RATIO_PENALTY = 0.1;
/** A valid reading is not trusted when an invalid one fits the wording better by more than this. */
const MAX_EXTRA_PENALTY = 1.5;
/** "$500/1,000" omits the second dollar sign. */
const UNSIGNED_PAIR_PATTERN = /(\$[\d,]{3,6} ?\/ ?)(?=\d{3,5}\b)/g;

/** True unless both amounts are known and `familyCents` is not 1 to about 3 times the other. */
export function isFamilyPlausible(individualCents?: number, familyCents?: number): boolean {
  if (individualCents === undefined || familyCents === undefined) return true;
  return familyCents >= individualCents && familyCents <= individualCents * MAX_FAMILY_RATIO;
}

/** Fills the grid of tiers and networks. An unlabeled value is an individual's, in network. */
function createReading(
  values: LimitValue[],
  tiers: Labeling<Tier>,
  networks: Labeling<Network>,
): Reading {
  const getCell = (tier: Tier, network: Network): LimitValue[] =>
    values.filter(
      (_, index) =>
        (tiers.labels[index] ?? 'individual') === tier &&
        (networks.labels[index] ?? 'in') === network,
    );
  const individual = getCell('individual', 'in');
  const family = getCell('family', 'in');
  const outIndividual = getCell('individual', 'out');
  const outFamily = getCell('family', 'out');
  const individualCents = individual[0]?.cents;
  const familyCents = family[0]?.cents;
  const outOfNetworkCents = outIndividual[0]?.cents;

  // A later value in the same cell is a costlier network or plan, so it cannot be lower.
  const hasLowerRepeat = [individual, family].some((cell) =>
    cell.some(
      (value) =>
        tiers.labels[values.indexOf(value)] && (value.cents ?? Infinity) < (cell[0]?.cents ?? 0),
    ),
  );
  // More family amounts than individual ones: the first can be a tier with an unknown name.
  const isFamilyAmbiguous =
    family.length > Math.max(1, individual.length) && family[1]?.cents !== familyCents;
  // Three prices for one person in one network are a choice of plans.
  const isPlanList = new Set(individual.map(({ cents }) => cents)).size > 2;
  const repeatCount = [individual, family, outIndividual, outFamily].filter(
    (cell) => cell.length > 1,
  ).length;
  const hasMissingCell =
    outFamily.length > 0 && individual.length > 0 && (!family[0] || !outIndividual[0]);
  const isRatioUneven = individualCents && familyCents && (familyCents * 2) % individualCents !== 0;
  return {
    amounts: {
      individualCents,
      familyCents: isFamilyAmbiguous ? undefined : familyCents,
      outOfNetworkCents: outIndividual.length === 1 ? outOfNetworkCents : undefined,
    },
    penalty:
      tiers.penalty +
      networks.penalty +
      repeatCount * REPEATED_CELL_PENALTY +
      (hasMissingCell ? MISSING_CELL_PENALTY : 0) +
      (isRatioUneven ? UNEVEN_RATIO_PENALTY : 0),
    isValid:
      !hasLowerRepeat &&
      !isPlanList &&
      isFamilyPlausible(individualCents, familyCents) &&
      isFamilyPlausible(outOfNetworkCents, outFamily[0]?.cents) &&
      (outOfNetworkCents ?? Infinity) >= (individualCents ?? 0),
  };
}

function findLowestPenalty(readings: Reading[]): number {
  return Math.min(...readings.map(({ penalty }) => penalty));
}

/**
 * Reads one limit from lower-case `segment`, under the column headings in `heading`. It tries every
 * way to attach the markers to the values, and returns what the best valid readings agree on.
 */
export function readLimitAmounts(segment: string, kind: LimitKind, heading = ''): LimitAmounts {
  const text = segment.replace(UNSIGNED_PAIR_PATTERN, '$1$$');
  const values = findLimitValues(text, kind);
  if (values.length === 0 || values.length > MAX_VALUE_COUNT) return {};
  const tierLabelings = listLabelings(text, values, heading, TIER_VOCABULARY);
  const networkLabelings = listLabelings(text, values, heading, NETWORK_VOCABULARY);
  const readings = tierLabelings.flatMap((tiers) =>
    networkLabelings.map((networks) => createReading(values, tiers, networks)),
  );
  const validReadings = readings.filter(({ isValid }) => isValid);
  const lowestPenalty = findLowestPenalty(validReadings);
  if (lowestPenalty > findLowestPenalty(readings) + MAX_EXTRA_PENALTY) return {};

  const best = validReadings.filter(({ penalty }) => penalty === lowestPenalty);
  const getAgreedCents = (field: keyof LimitAmounts): number | undefined => {
    const [cents, ...others] = best.map(({ amounts }) => amounts[field]);
    return others.every((other) => other === cents) ? cents : undefined;
  };
  return {
    individualCents: getAgreedCents('individualCents'),
    familyCents: getAgreedCents('familyCents'),
    outOfNetworkCents: getAgreedCents('outOfNetworkCents'),
  };
}
