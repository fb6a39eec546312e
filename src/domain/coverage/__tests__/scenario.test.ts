import { calculateScenarioShare, formatPlanYear } from '..';
import { buildScenario, OUT_OF_NETWORK_TERMS, type ScenarioOptions } from './fixtures';

function calculateOwed(options: ScenarioOptions, priceCents = 1_400_00): number {
  return calculateScenarioShare(buildScenario(options), priceCents).youOweCents;
}

const IMAGING_COPAY = {
  label: 'MRI',
  cents: 250_00,
  category: 'imaging',
  afterDeductible: false,
} as const;

test('charges $760 of $1,400 with $900 of a $1,500 deductible met and 20% coinsurance', () => {
  expect(calculateOwed({})).toBe(760_00);
});

describe('plan years', () => {
  test('ignores the amounts met for a service after the plan year ends', () => {
    expect(calculateOwed({ query: { serviceDate: '2028-01-01' } })).toBe(1_400_00);
  });

  test('uses the amounts met on the last day of the plan year', () => {
    expect(calculateOwed({ query: { serviceDate: '2027-12-31' } })).toBe(760_00);
  });

  test('ignores the amounts met of a plan that has already ended', () => {
    expect(calculateOwed({ plan: { year: 2026 } })).toBe(1_400_00);
  });

  test('uses an ended plan for a service inside its own year', () => {
    expect(calculateOwed({ plan: { year: 2026 }, query: { serviceDate: '2026-12-20' } })).toBe(
      760_00,
    );
  });

  test('resets the deductible when the control selects next year', () => {
    expect(calculateOwed({ controls: { planYear: 'next' } })).toBe(1_400_00);
  });

  test('lets the control move a service from next year into this one', () => {
    expect(
      calculateOwed({ query: { serviceDate: '2028-01-05' }, controls: { planYear: 'current' } }),
    ).toBe(760_00);
  });

  test('renews a July plan in July', () => {
    const { plan } = buildScenario({
      plan: { year: 2026, startDate: '2026-07-01' },
      query: { serviceDate: '2027-07-01' },
    });
    expect(formatPlanYear(plan)).toBe('2027–28');
  });
});

describe('family plans', () => {
  const limits = {
    deductibleCents: 3_000_00,
    deductibleMetCents: 900_00,
    oopMaxCents: 12_000_00,
    oopMetCents: 1_140_00,
  };

  test('an embedded plan stops at the person’s own deductible', () => {
    expect(calculateOwed({ plan: { family: { ...limits, isEmbedded: true } } })).toBe(760_00);
  });

  test('an aggregate plan needs the whole family deductible', () => {
    expect(calculateOwed({ plan: { family: { ...limits, isEmbedded: false } } })).toBe(1_400_00);
  });

  test.each([true, false])(
    'a met family deductible leaves only coinsurance when isEmbedded is %s',
    (isEmbedded) => {
      const family = { ...limits, deductibleMetCents: 3_000_00, oopMetCents: 3_000_00, isEmbedded };
      expect(calculateOwed({ plan: { family } })).toBe(280_00);
    },
  );

  test('a recorded deductible counts toward the family amount of an aggregate plan', () => {
    const plan = { family: { ...limits, isEmbedded: false } };
    expect(calculateOwed({ plan, answers: { deductibleMetCents: 3_000_00 } })).toBe(280_00);
  });
});

describe('preventive care', () => {
  test('a screening colonoscopy in network is $0', () => {
    expect(calculateOwed({ serviceId: 'screening-colonoscopy' })).toBe(0);
  });

  test('a diagnostic colonoscopy takes the usual cost share', () => {
    expect(calculateOwed({ serviceId: 'diagnostic-colonoscopy' })).toBe(760_00);
  });

  test('a screening out of network takes the usual cost share', () => {
    expect(calculateOwed({ serviceId: 'screening-colonoscopy', query: { network: 'out' } })).toBe(
      760_00,
    );
  });

  test.each(['medicare_advantage', 'original_medicare', 'medicaid', 'other'] as const)(
    'the private-plan $0 rule is not applied to %s',
    (coverageSource) => {
      expect(calculateOwed({ serviceId: 'screening-colonoscopy', plan: { coverageSource } })).toBe(
        760_00,
      );
    },
  );
});

describe('copays', () => {
  test('the copay of the service’s category replaces the deductible', () => {
    expect(calculateOwed({ plan: { copays: [IMAGING_COPAY] } })).toBe(250_00);
  });

  test('a copay after the deductible adds to it', () => {
    expect(calculateOwed({ plan: { copays: [{ ...IMAGING_COPAY, afterDeductible: true }] } })).toBe(
      850_00,
    );
  });

  test('the copay of another category is ignored', () => {
    expect(calculateOwed({ plan: { copays: [{ ...IMAGING_COPAY, category: 'lab' }] } })).toBe(
      760_00,
    );
  });
});

describe('out of network', () => {
  const query = { network: 'out' } as const;

  test('uses the out-of-network terms instead of the copay', () => {
    const plan = { outOfNetwork: OUT_OF_NETWORK_TERMS, copays: [IMAGING_COPAY] };
    expect(calculateOwed({ plan, query })).toBe(860_00);
  });

  test('adds the balance bill above the recorded allowed amount', () => {
    const plan = { outOfNetwork: OUT_OF_NETWORK_TERMS };
    expect(calculateOwed({ plan, query, answers: { allowedCents: 1_000_00 } })).toBe(1_100_00);
  });

  test('the recorded allowed amount does not change the in-network share', () => {
    expect(calculateOwed({ answers: { allowedCents: 1_000_00 } })).toBe(760_00);
  });

  test.each(['hmo', 'epo'] as const)('an %s pays nothing', (type) => {
    expect(calculateOwed({ plan: { type }, query })).toBe(1_400_00);
  });

  test('an HMO with out-of-network terms uses them', () => {
    expect(
      calculateOwed({ plan: { type: 'hmo', outOfNetwork: OUT_OF_NETWORK_TERMS }, query }),
    ).toBe(860_00);
  });

  test.each(['emergency-visit', 'air-ambulance'])('%s takes the in-network share', (serviceId) => {
    const plan = { outOfNetwork: OUT_OF_NETWORK_TERMS };
    expect(calculateOwed({ serviceId, plan, query, answers: { allowedCents: 500_00 } })).toBe(
      760_00,
    );
  });

  test('a scan in an emergency room takes the in-network share on an HMO', () => {
    expect(
      calculateOwed({ plan: { type: 'hmo' }, query: { ...query, careSetting: 'emergency_room' } }),
    ).toBe(760_00);
  });

  test('a ground ambulance can balance-bill', () => {
    const scenario = buildScenario({
      serviceId: 'ground-ambulance',
      plan: { type: 'hmo' },
      query,
      answers: { allowedCents: 1_000_00 },
    });
    expect(calculateScenarioShare(scenario, 1_400_00).balanceBillCents).toBe(400_00);
  });

  test('Original Medicare has no out-of-network side', () => {
    expect(buildScenario({ plan: { coverageSource: 'original_medicare' }, query }).network).toBe(
      'in',
    );
  });
});

describe('recorded answers', () => {
  test.each(['denied', 'excluded'] as const)('approval %s leaves the full price', (approval) => {
    expect(calculateOwed({ answers: { approval } })).toBe(1_400_00);
  });

  test('a recorded deductible replaces the plan’s amount met', () => {
    expect(calculateOwed({ answers: { deductibleMetCents: 1_500_00 } })).toBe(280_00);
  });

  test('a recorded deductible does not carry into next year', () => {
    expect(
      calculateOwed({ answers: { deductibleMetCents: 1_500_00 }, controls: { planYear: 'next' } }),
    ).toBe(1_400_00);
  });

  test('a recorded network replaces the form’s', () => {
    expect(
      buildScenario({ query: { network: 'unknown' }, answers: { network: 'out' } }).network,
    ).toBe('out');
  });
});

test('a Part D plan pays nothing for a scan', () => {
  expect(calculateOwed({ plan: { coverageSource: 'part_d' } })).toBe(1_400_00);
});
