import { parseBenefitSummary } from '..';

const DEDUCTIBLE_QUESTION = 'What is the overall deductible?';
const MAXIMUM_QUESTION = 'What is the out-of-pocket limit for this plan?';
const DEDUCTIBLES = { deductibleCents: 900_00, familyDeductibleCents: 1_800_00 };
const MAXIMUMS = { oopMaxCents: 4_100_00, familyOopMaxCents: 8_200_00 };

describe('the wording of a limit', () => {
  it.each([
    'Individual: $900 in-network, $2,100 out-of-network. Family: $1,800 in-network, $4,200 out-of-network.',
    'Out-of-network: $2,100 person / $4,200 family. In-network: $900 person / $1,800 family.',
    '$900 member / $1,800 family in-network; $2,100 member / $4,200 family out-of-network',
    'Tier 1: $900 single / $1,800 family; Tier 2: $1,400 single / $2,800 family; Non-network: $2,100 single / $4,200 family',
    'Individual / Family In-network: $900 / $1,800 Out-of-network: $2,100 / $4,200',
  ])('separates tiers and networks in %j', (answer) => {
    expect(parseBenefitSummary(`${DEDUCTIBLE_QUESTION} ${answer}`)).toMatchObject({
      ...DEDUCTIBLES,
      outOfNetworkDeductibleCents: 2_100_00,
    });
  });

  it.each([
    '$900 per member, $1,300 for two people, $1,800 per family',
    'Self only: $900; individual within a family: $1,300; family: $1,800',
    '$900 (subscriber), $1,800 (family)',
    '$900 person / $1,800 family for in-network and out-of-network care',
    '$900 person / $1,800 family. Your employer contributes $300 person / $600 family.',
    'Medical: $900 person / $1,800 family.\nPharmacy: $150 person /\n$300 family.',
  ])('has one individual and one family amount in %j', (answer) => {
    expect(parseBenefitSummary(`${DEDUCTIBLE_QUESTION} ${answer}`)).toMatchObject(DEDUCTIBLES);
  });

  it('is blank when the family amount is below the individual one', () => {
    const text = `${DEDUCTIBLE_QUESTION} $9,000 individual / $1,800 family`;
    expect(parseBenefitSummary(text).deductibleCents).toBeUndefined();
  });

  it('has no family amount when a tier with an unknown name precedes it', () => {
    const text = `${DEDUCTIBLE_QUESTION} $900 person / $1,300 duo / $1,800 family`;
    expect(parseBenefitSummary(text).familyDeductibleCents).not.toBe(1_300_00);
  });

  it('does not take the second amount of a pair whose first is illegible', () => {
    const text = `${MAXIMUM_QUESTION} e4 tnn/persn or $8,200/fmly`;
    expect(parseBenefitSummary(text).oopMaxCents).toBeUndefined();
  });
});

describe('the federal form', () => {
  it('has an answer that starts above its centered question', () => {
    const text = `Important Questions Answers
In-network: $900 person /
What is the overall $1,800 family. Out-of-network:
deductible? $2,100 person / $4,200 family`;
    expect(parseBenefitSummary(text)).toMatchObject(DEDUCTIBLES);
  });

  it('has an answer whose lines alternate with the explanation', () => {
    const text = `What is the out-of-pocket $4,100 person / $8,200 for covered services. If you have other family
limit for this plan? family members in this plan, they have to meet`;
    expect(parseBenefitSummary(text)).toMatchObject(MAXIMUMS);
  });

  it('does not take the row above as the start of the maximum', () => {
    const text = `${DEDUCTIBLE_QUESTION} $0
Are there other deductibles for specific services? Yes. $600 person / $1,200 family
${MAXIMUM_QUESTION} $4,100 person / $8,200 family`;
    expect(parseBenefitSummary(text)).toMatchObject(MAXIMUMS);
  });

  it('has a maximum after the drug deductible in a column of answers', () => {
    const text = `${DEDUCTIBLE_QUESTION}
Are there other deductibles for specific services?
${MAXIMUM_QUESTION}
$900 person / $1,800 family
Yes. $500 for drugs.
$4,100 person / $8,200 family
Premiums.`;
    expect(parseBenefitSummary(text)).toMatchObject({ ...DEDUCTIBLES, ...MAXIMUMS });
  });
});

describe('a table of limits', () => {
  it('has network headings on separate lines', () => {
    const text =
      'In-network care\nOut-of-network care\nDeductible\nSingle\n$900\n$2,100\nFamily\n$1,800\n$4,200';
    expect(parseBenefitSummary(text)).toMatchObject(DEDUCTIBLES);
  });

  it('has a column for each member of a family', () => {
    const text =
      'Self-only  Each member  Entire family\nOut-of-pocket maximum $4,100 $4,100 $8,200';
    expect(parseBenefitSummary(text)).toMatchObject(MAXIMUMS);
  });

  it("ends a limit at the next row's label", () => {
    const text = 'Out-of-pocket max (individual/family)\n$4,100/$8,200\nWellness exam\n$0';
    expect(parseBenefitSummary(text)).toMatchObject(MAXIMUMS);
  });

  it.each([
    'Deductible options $500, $1,000, $2,500',
    'In-network Out-of-network In-network Out-of-network\nDeductible $900 $2,100 $1,500 $3,000',
    'Some tiers have a $150 drug deductible',
  ])('has no general deductible in %j', (text) => {
    expect(parseBenefitSummary(text).deductibleCents).toBeUndefined();
  });
});

it.each([
  'Annual deductible\nYou pay a $20 copay for an office visit.\nPer individual\n$900',
  'Annual deductible $900\nNon-PPO provider additional annual deductible $50',
  'Individual deductible\n$310.00 spent of $900.00',
])('takes no other amount for the deductible in %j', (text) => {
  expect([900_00, undefined]).toContain(parseBenefitSummary(text).deductibleCents);
});
