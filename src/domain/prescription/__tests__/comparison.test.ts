import type { CoverageSource } from '../../plan';
import {
  comparePrescription,
  getCashPriceNotice,
  type Alternative,
  type DrugCoverage,
  type PharmacyPrice,
  type PrescriptionComparison,
} from '..';

function createAlternative(overrides: Partial<Alternative>): Alternative {
  return {
    kind: 'same_drug',
    name: 'Generic',
    description: '',
    lowCents: 10_00,
    highCents: 30_00,
    isCashPrice: true,
    ...overrides,
  };
}

function createCoverage(coverageSource: CoverageSource): DrugCoverage {
  return { coverageSource, deductibleRemainingCents: 600_00, oopMaxCents: 6_000_00 };
}

function compareOptions(
  alternatives: Alternative[],
  pharmacyPrices: PharmacyPrice[] = [],
  coverageSource: CoverageSource = 'employer',
): PrescriptionComparison {
  return comparePrescription(
    { pricePaidCents: 120_00, refillInterval: '30', paymentMethod: 'insurance' },
    createCoverage(coverageSource),
    { alternatives, pharmacyPrices },
  );
}

describe('comparePrescription', () => {
  it('groups copay cards with assistance programs', () => {
    const { groups } = compareOptions([
      createAlternative({ kind: 'copay_card' }),
      createAlternative({ kind: 'assistance_program' }),
    ]);
    expect(groups.assistance).toHaveLength(2);
  });

  it('ranks a firm saving above a wide range, and an option without savings last', () => {
    const { groups } = compareOptions([
      createAlternative({ name: 'Expensive', lowCents: 200_00, highCents: 250_00 }),
      createAlternative({ name: 'Wide', lowCents: 1_00, highCents: 110_00 }),
      createAlternative({ name: 'Firm', lowCents: 20_00, highCents: 25_00 }),
    ]);
    expect(groups.same_drug.map(({ name }) => name)).toEqual(['Firm', 'Wide', 'Expensive']);
  });

  it.each(['different_drug', 'copay_card', 'assistance_program'] as const)(
    'never selects a %s as the best option',
    (kind) => {
      expect(compareOptions([createAlternative({ kind })]).bestOption).toBeNull();
    },
  );

  it('selects a pharmacy as the best option when it saves the most', () => {
    const pharmacy = { kind: 'mail_order', lowCents: 5_00, highCents: 9_00 } as const;
    expect(compareOptions([createAlternative({})], [pharmacy]).bestOption?.source).toEqual(
      pharmacy,
    );
  });

  it.each(['medicare_advantage', 'part_d', 'original_medicare', 'medicaid'] as const)(
    'shows no copay card savings under %s',
    (source) => {
      const { groups } = compareOptions([createAlternative({ kind: 'copay_card' })], [], source);
      expect(groups.assistance[0]).toMatchObject({ savings: null, isExcludedByCoverage: true });
    },
  );

  it('keeps assistance programs available under Medicare', () => {
    const program = createAlternative({ kind: 'assistance_program' });
    expect(compareOptions([program], [], 'part_d').groups.assistance[0]?.savings).not.toBeNull();
  });

  it('removes treatment advice from a description', () => {
    const description = 'A statin in the same class. Stop taking Crestor first.';
    const { groups } = compareOptions([createAlternative({ description })]);
    expect(groups.same_drug[0]?.description).toBe('A statin in the same class.');
  });
});

describe('getCashPriceNotice', () => {
  it('names the remaining deductible', () => {
    expect(getCashPriceNotice(createCoverage('employer'))).toContain('$600 left');
  });

  it('names the maximum once the deductible is met', () => {
    const coverage = { ...createCoverage('employer'), deductibleRemainingCents: 0 };
    expect(getCashPriceNotice(coverage)).toContain('out-of-pocket maximum');
  });
});
