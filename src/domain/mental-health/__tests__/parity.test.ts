import { compareParity } from '..';
import { createCopay, createPlan } from './fixtures';

const MEDICAL_COPAYS = [createCopay('primary_care', 25_00), createCopay('specialist', 50_00)];

describe('compareParity', () => {
  it.each([
    [25_00, 'no_higher'],
    [50_00, 'between'],
    [50_01, 'higher'],
  ])('rates a therapy copay of %i cents as %s', (cents, expectedVerdict) => {
    const plan = createPlan({ copays: [...MEDICAL_COPAYS, createCopay('mental_health', cents)] });
    expect(compareParity(plan, 150_00).verdict).toBe(expectedVerdict);
  });

  it('reports a deductible that applies to therapy alone', () => {
    const copays = [...MEDICAL_COPAYS, createCopay('mental_health', 25_00, true)];
    expect(compareParity(createPlan({ copays }), 150_00).verdict).toBe(
      'deductible_only_for_therapy',
    );
  });

  it('finds no difference when every visit uses coinsurance', () => {
    expect(compareParity(createPlan(), 150_00).verdict).toBe('no_higher');
  });

  it('raises no concern when the therapy copay was not entered', () => {
    const plan = createPlan({ copays: MEDICAL_COPAYS });
    expect(compareParity(plan, 150_00).verdict).toBe('therapy_copay_missing');
  });

  it('raises no concern when the medical copays were not entered', () => {
    const plan = createPlan({ copays: [createCopay('mental_health', 60_00)] });
    expect(compareParity(plan, 150_00).verdict).toBe('medical_copays_missing');
  });

  it('omits the deductible from the terms of a plan without one', () => {
    expect(compareParity(createPlan({ deductibleCents: 0 }), 150_00).therapy.terms).toBe('20%');
  });
});
