import { parseBenefitSummary, parseDenial } from '..';

const DEDUCTIBLE_QUESTION = 'What is the overall deductible?';
const MAXIMUM_QUESTION = 'What is the out-of-pocket limit for this plan?';

describe('a denial', () => {
  it('has no appeal window when it recounts one that was met', () => {
    const text = 'You submitted this appeal within 60 days. The denial stands.';
    expect(parseDenial(text).appealWindowDays).toBeUndefined();
  });

  it('has the one charge that a sentence names', () => {
    const text = 'The scan, billed at $2,100.00, is not covered.';
    expect(parseDenial(text).totalBilledCents).toBe(2_100_00);
  });

  it.each(['It is charged at $40.00 per unit.', 'One was billed $40.00 and one cost $70.00.'])(
    'has no total charge in %j',
    (text) => {
      expect(parseDenial(text).totalBilledCents).toBeUndefined();
    },
  );
});

describe('a summary of benefits', () => {
  it('keeps each network apart when the first has no deductible', () => {
    const text = `${DEDUCTIBLE_QUESTION} In-network: none. Out-of-network: individual $600 / family $1,200`;
    expect(parseBenefitSummary(text)).toMatchObject({
      deductibleCents: 0,
      outOfNetworkDeductibleCents: 600_00,
    });
  });

  it("does not take the other network's maximum when the first has none", () => {
    const text = `${MAXIMUM_QUESTION} In-network: not applicable. Out-of-network: $9,000`;
    expect(parseBenefitSummary(text).oopMaxCents).toBeUndefined();
  });

  it.each(['Pharmacy: $900 per person. $4,000 per person.', '$900 for drugs; $4,000 for medical'])(
    'skips the drug maximum in %j',
    (answer) => {
      expect(parseBenefitSummary(`${MAXIMUM_QUESTION} ${answer}`).oopMaxCents).toBe(4_000_00);
    },
  );

  it('is read when its question is between the lines of the two networks', () => {
    const text = `Answers\n$800 person In-network\n${DEDUCTIBLE_QUESTION}\n$2,400 person Out-of-network`;
    expect(parseBenefitSummary(text).deductibleCents).toBe(800_00);
  });

  it('applies a lone "family" only to the amount beside it', () => {
    expect(parseBenefitSummary(`${DEDUCTIBLE_QUESTION} $700 / $1,400 family`)).toMatchObject({
      deductibleCents: 700_00,
      familyDeductibleCents: 1_400_00,
    });
  });

  it('has a maximum with a space after its thousands separator', () => {
    const text = 'The most you pay out of pocket is $4, 250 per person.';
    expect(parseBenefitSummary(text).oopMaxCents).toBe(4_250_00);
  });
});
