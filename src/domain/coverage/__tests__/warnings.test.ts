import { CATALOG } from '../../catalog';
import { getCoverageWarnings, type CoverageWarning } from '..';
import { buildScenario, OUT_OF_NETWORK_TERMS, type ScenarioOptions } from './fixtures';

type WarningCase = [id: CoverageWarning['id'], condition: string, options: ScenarioOptions];

function getWarnings(options: ScenarioOptions): CoverageWarning[] {
  return getCoverageWarnings(buildScenario(options), 1_400_00);
}

const OUT = { network: 'out' } as const;
const COPAY = { label: 'MRI', cents: 40_00, category: 'imaging', afterDeductible: false } as const;

test.each<WarningCase>([
  ['plan_ended', 'last year’s plan', { plan: { year: 2026 } }],
  ['plan_not_started', 'next year’s plan', { plan: { year: 2028 } }],
  ['plan_renewal', 'a service next year', { query: { serviceDate: '2028-02-01' } }],
  ['stale_amounts', 'amounts 31 days old', { plan: { amountsMetDate: '2027-02-07' } }],
  ['stale_amounts', 'undated amounts in March', { plan: { amountsMetDate: null } }],
  ['copay_before_deductible', 'an HDHP copay', { plan: { type: 'hdhp', copays: [COPAY] } }],
  ['program_rules', 'Medicare Advantage', { plan: { coverageSource: 'medicare_advantage' } }],
  ['program_rules', 'Medicaid', { plan: { coverageSource: 'medicaid' } }],
  ['closed_network', 'an HMO out of network', { plan: { type: 'hmo' }, query: OUT }],
  ['closed_network', 'an EPO out of network', { plan: { type: 'epo' }, query: OUT }],
  ['missing_out_of_network_terms', 'a PPO without them', { query: OUT }],
  [
    'balance_bill',
    'an unknown allowed amount',
    { plan: { outOfNetwork: OUT_OF_NETWORK_TERMS }, query: OUT },
  ],
  ['network_unknown', 'an unknown network', { query: { network: 'unknown' } }],
  ['emergency_protection', 'an emergency visit', { serviceId: 'emergency-visit' }],
  ['emergency_protection', 'an air ambulance', { serviceId: 'air-ambulance' }],
  ['ground_ambulance', 'an ambulance ride', { serviceId: 'ground-ambulance' }],
  ['surprise_billing', 'surgery', { serviceId: 'knee-replacement' }],
  ['surprise_billing', 'a scan at a hospital', { query: { careSetting: 'hospital_outpatient' } }],
  ['prior_authorization', 'an MRI', {}],
  [
    'prior_authorization',
    'free-text surgery',
    { serviceId: null, query: { category: 'outpatient_surgery' } },
  ],
  [
    'prior_authorization',
    'a pending approval',
    { serviceId: 'ekg', answers: { approval: 'pending' } },
  ],
  ['approval_denied', 'a refused approval', { answers: { approval: 'denied' } }],
  ['referral', 'a specialist on an HMO', { serviceId: 'dermatology-visit', plan: { type: 'hmo' } }],
  ['often_excluded', 'LASIK', { serviceId: 'lasik' }],
  ['screening_or_diagnostic', 'a screening', { serviceId: 'screening-mammogram' }],
  ['screening_or_diagnostic', 'a diagnostic test', { serviceId: 'diagnostic-mammogram' }],
  ['preventive_conditions', 'a physical', { serviceId: 'annual-physical' }],
  ['separate_bills', 'an MRI', {}],
  [
    'separate_bills',
    'a visit at a hospital',
    { serviceId: 'specialist-visit', query: { careSetting: 'hospital_outpatient' } },
  ],
  ['per_visit', 'physical therapy', { serviceId: 'physical-therapy' }],
  [
    'unknown_category',
    'free text on a plan with copays',
    { serviceId: null, plan: { copays: [COPAY] } },
  ],
])('raises %s for %s', (id, _condition, options) => {
  expect(getWarnings(options).map((warning) => warning.id)).toContain(id);
});

test.each<WarningCase>([
  [
    'plan_ended',
    'a service inside the ended year',
    { plan: { year: 2026 }, query: { serviceDate: '2026-11-02' } },
  ],
  ['stale_amounts', 'amounts 30 days old', { plan: { amountsMetDate: '2027-02-08' } }],
  [
    'stale_amounts',
    'an amount recorded today',
    {
      plan: { amountsMetDate: null },
      answers: { deductibleMetCents: 0, recordedOn: '2027-03-10' },
    },
  ],
  [
    'closed_network',
    'an emergency',
    { serviceId: 'emergency-visit', plan: { type: 'hmo' }, query: OUT },
  ],
  [
    'network_unknown',
    'a recorded network',
    { query: { network: 'unknown' }, answers: { network: 'in' } },
  ],
  ['ground_ambulance', 'an air ambulance', { serviceId: 'air-ambulance' }],
  ['surprise_billing', 'an office', { serviceId: 'vasectomy', query: { careSetting: 'office' } }],
  ['prior_authorization', 'a recorded approval', { answers: { approval: 'approved' } }],
  [
    'prior_authorization',
    'a scan in an emergency room',
    { query: { careSetting: 'emergency_room' } },
  ],
  ['referral', 'a PPO', { serviceId: 'dermatology-visit' }],
  ['referral', 'a gynecologist', { serviceId: 'gynecology-visit', plan: { type: 'hmo' } }],
])('omits %s for %s', (id, _condition, options) => {
  expect(getWarnings(options).map((warning) => warning.id)).not.toContain(id);
});

test('names the cost of a screening that is billed as diagnostic', () => {
  expect(getWarnings({ serviceId: 'screening-colonoscopy' })[0]?.body).toContain(
    'you would pay about $760',
  );
});

test('puts the most severe warning first', () => {
  expect(
    getWarnings({ plan: { amountsMetDate: null }, answers: { approval: 'pending' } })[0]?.title,
  ).toBe('Wait for the approval');
});

test.each(['medicare_advantage', 'original_medicare', 'medicaid'] as const)(
  'claims no private-plan protection for %s',
  (coverageSource) => {
    const warnings = CATALOG.flatMap(({ id }) =>
      getWarnings({ serviceId: id, plan: { coverageSource }, query: OUT }),
    );
    expect(
      warnings.filter(({ title, body }) =>
        /federal law|the law limits|protected/i.test(title + body),
      ),
    ).toEqual([]);
  },
);

test('never states that a service is covered', () => {
  const warnings = CATALOG.flatMap(({ id }) => getWarnings({ serviceId: id }));
  expect(warnings.filter(({ title, body }) => /\bcovered\b/i.test(title + body))).toEqual([]);
});

test('puts the advice not to delay emergency care before every cost warning', () => {
  expect(getWarnings({ serviceId: 'emergency-visit', plan: { year: 2026 } })[0]?.id).toBe(
    'emergency_protection',
  );
});
