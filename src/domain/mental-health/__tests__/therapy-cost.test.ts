import { calculateTherapyCost } from '..';
import { createCopay, createPlan } from './fixtures';

describe('calculateTherapyCost', () => {
  it('charges the mental health copay for every visit', () => {
    const plan = createPlan({ copays: [createCopay('mental_health', 30_00)] });
    expect(calculateTherapyCost(plan, 150_00).courseCents).toBe(360_00);
  });

  it('charges the full price until the deductible is met, then coinsurance', () => {
    const cost = calculateTherapyCost(createPlan({ deductibleMetCents: 1_300_00 }), 150_00);
    expect(cost.visitCostsCents.slice(0, 3)).toEqual([150_00, 70_00, 30_00]);
  });

  it('stops charging at the out-of-pocket maximum', () => {
    const plan = createPlan({ deductibleMetCents: 1_500_00, oopMetCents: 5_950_00 });
    expect(calculateTherapyCost(plan, 150_00).courseCents).toBe(50_00);
  });

  it('advances an aggregate family deductible', () => {
    const family = {
      deductibleCents: 4_000_00,
      deductibleMetCents: 3_850_00,
      oopMaxCents: 8_000_00,
      oopMetCents: 3_850_00,
      isEmbedded: false,
    };
    const cost = calculateTherapyCost(createPlan({ family }), 150_00);
    expect(cost.visitCostsCents.slice(0, 2)).toEqual([150_00, 30_00]);
  });

  it('charges the full price out of network under an HMO', () => {
    const cost = calculateTherapyCost(createPlan({ type: 'hmo' }), 150_00);
    expect(cost.outOfNetworkVisit?.notCoveredCents).toBe(150_00);
  });

  it('leaves the out-of-network cost unknown for a PPO without those terms', () => {
    expect(calculateTherapyCost(createPlan(), 150_00).outOfNetworkVisit).toBeNull();
  });
});
