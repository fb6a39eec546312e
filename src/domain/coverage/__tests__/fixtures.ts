import { getService } from '../../catalog';
import { createEmptyPlan, type PlanDraft } from '../../plan';
import {
  createScenario,
  EMPTY_CALL_ANSWERS,
  type CallAnswers,
  type CoverageControls,
  type CoverageQuery,
  type Scenario,
} from '..';

export type ScenarioOptions = {
  /** A catalog id, or null for free text. */
  serviceId?: string | null;
  plan?: Partial<PlanDraft>;
  query?: Partial<CoverageQuery>;
  answers?: Partial<CallAnswers>;
  controls?: CoverageControls;
};

export const OUT_OF_NETWORK_TERMS = {
  deductibleCents: 500_00,
  deductibleMetCents: 0,
  oopMaxCents: 12_000_00,
  oopMetCents: 0,
  coinsurancePct: 40,
};

/** Defaults to a knee MRI in network on a 2027 PPO: $900 of $1,500 met, then 20%. */
export function buildScenario({
  serviceId = 'knee-mri',
  ...options
}: ScenarioOptions = {}): Scenario {
  const service = getService(serviceId);
  const query: CoverageQuery = {
    procedure: service?.name ?? 'Cystoscopy',
    serviceId,
    category: service?.category ?? 'other',
    plan: {
      ...createEmptyPlan(2027),
      deductibleCents: 1_500_00,
      deductibleMetCents: 900_00,
      oopMaxCents: 6_000_00,
      oopMetCents: 1_140_00,
      coinsurancePct: 20,
      amountsMetDate: '2027-03-01',
      ...options.plan,
    },
    network: 'in',
    quoteCents: null,
    serviceDate: '2027-03-10',
    careSetting: null,
    today: '2027-03-10',
    ...options.query,
  };
  return createScenario(query, { ...EMPTY_CALL_ANSWERS, ...options.answers }, options.controls);
}
