import type { ParsedBenefitSummary } from '../../types';
import type { Layout } from './layout';

const INDIVIDUAL = { deductibleCents: 1500_00, oopMaxCents: 6000_00 };
const LIMITS = { ...INDIVIDUAL, familyDeductibleCents: 3000_00, familyOopMaxCents: 12000_00 };
const OUT_OF_NETWORK = { outOfNetworkDeductibleCents: 4000_00, outOfNetworkOopMaxCents: 15000_00 };

export const BENEFIT_SUMMARY_LAYOUTS: Layout<ParsedBenefitSummary>[] = [
  {
    name: 'the federal form with its chart of services',
    text: `Summary of Benefits and Coverage: What this Plan Covers & What You Pay for Covered Services
Harbor Mutual: Choice Silver 1500   Coverage Period: 07/01/2026 - 06/30/2027
Coverage for: Individual + Family | Plan Type: PPO
What is the overall deductible?
In-network: $1,500 individual / $3,000 family. Out-of-network: $4,000 individual / $8,000 family.
Are there services covered before you meet your deductible?
Yes. Preventive care and primary care. There is a $100 drug deductible.
What is the out-of-pocket limit for this plan?
In-network: $6,000 individual / $12,000 family. Out-of-network: $15,000 individual / $30,000 family.
Do you need a referral to see a specialist? No.
All copayment and coinsurance costs shown in this chart are after your deductible has been met, if a deductible applies.
Common Medical Event  Services You May Need  Network Provider  Out-of-Network Provider
Primary care visit to treat an injury or illness  $30 copay/visit; deductible does not apply  40% coinsurance
Specialist visit  $60 copay/visit  40% coinsurance
Preventive care/screening/immunization  No charge  40% coinsurance
Diagnostic test (x-ray, blood work)  20% coinsurance  40% coinsurance
Imaging (CT/PET scans, MRIs)  20% coinsurance  40% coinsurance
Emergency room care  20% coinsurance  20% coinsurance
About these Coverage Examples
The plan's overall deductible $1,500
Specialist copayment $60`,
    expected: {
      ...LIMITS,
      ...OUT_OF_NETWORK,
      planType: 'ppo',
      coverageStartDate: '2026-07-01',
      coverageEndDate: '2027-06-30',
      coinsurancePct: 20,
      outOfNetworkCoinsurancePct: 40,
      copays: [
        {
          category: 'primary_care',
          cents: 30_00,
          afterDeductible: false,
          label: 'Primary care visit',
        },
        { category: 'specialist', cents: 60_00, afterDeductible: true, label: 'Specialist visit' },
      ],
    },
  },
  {
    name: 'questions interleaved with their answers',
    text: `Summary of Benefits and Coverage
What is the overall  $1,500 individual /  Generally, you must pay all of the costs from providers
deductible?  $3,000 family  up to the deductible amount before this plan begins to pay.
What is the out-of-pocket  $6,000 individual /  The out-of-pocket limit is the most you could pay in a year
limit for this plan?  $12,000 family  for covered services.`,
    expected: INDIVIDUAL,
  },
  {
    name: 'the family amount first',
    text: `Summary of Benefits and Coverage
What is the overall deductible? Family $3,000; Individual $1,500
What is the out-of-pocket limit for this plan? $12,000 per family, $6,000 per person`,
    expected: LIMITS,
  },
  {
    name: 'out-of-network amounts first',
    text: `Summary of Benefits and Coverage
What is the overall deductible?
Non-participating providers: $4,000 person. Participating providers: $1,500 person.
What is the out-of-pocket limit for this plan?
$15,000 out-of-network, $6,000 in-network`,
    expected: { ...INDIVIDUAL, ...OUT_OF_NETWORK },
  },
  {
    name: 'an employer’s table with network columns',
    text: `Benefit summary
Plan feature   In-Network   Out-of-Network
Annual deductible (individual)   $1,500   $4,000
Annual deductible (family)   $3,000   $8,000
Out-of-pocket maximum (individual)   $6,000   $15,000
Out-of-pocket maximum (family)   $12,000   $30,000
Coinsurance   80%   60%`,
    expected: { ...LIMITS, ...OUT_OF_NETWORK, coinsurancePct: 20, outOfNetworkCoinsurancePct: 40 },
  },
  {
    name: 'tiers as rows under each limit',
    text: `Benefit summary
In-Network   Out-of-Network
Calendar year deductible
Individual   $1,500   $4,000
Family   $3,000   $8,000
Out-of-pocket maximum
Individual   $6,000   $15,000
Family   $12,000   $30,000`,
    expected: { ...LIMITS, ...OUT_OF_NETWORK },
  },
  {
    name: 'both tiers in one cell',
    text: `Benefit summary
Prescription deductible: $200
Deductible (Individual/Family): $1,500/$3,000
Max out-of-pocket (Individual/Family): $6,000/$12,000
Coinsurance: 30%`,
    expected: { ...LIMITS, coinsurancePct: 30 },
  },
  {
    name: 'no deductible and no maximum',
    text: `Summary of Benefits and Coverage
What is the overall deductible? $0
Are there other deductibles for specific services? Yes. $250 for drugs.
What is the out-of-pocket limit for this plan? Not applicable.
What is not included in the out-of-pocket limit? Penalties of $500.`,
    expected: { deductibleCents: 0, oopMaxCents: undefined },
  },
  {
    name: 'limits in a sentence',
    text: `Benefit summary. This plan has a $1,500 deductible and a $6,000 out-of-pocket maximum.`,
    expected: INDIVIDUAL,
  },
  {
    name: 'progress toward each limit',
    text: `Benefit summary
Individual deductible: $900.00 of $1,500.00
Deductible remaining: $600.00
Individual out-of-pocket limit: $1,140.00 of $6,000.00`,
    expected: INDIVIDUAL,
  },
  {
    name: 'misread characters',
    text: `Summary of Benefits and Coverage
What is the overall deductib1e? S1,5OO individual / $3,OOO family
What is the out-of-pocket limit for this plan? $6,O00 individual / $l2,000 family`,
    expected: LIMITS,
  },
  {
    name: 'a deductible above the maximum',
    text: `Summary of Benefits and Coverage
What is the overall deductible? 51,500 individual
What is the out-of-pocket limit for this plan? $6,000 individual`,
    expected: { deductibleCents: undefined },
  },
  {
    name: 'all questions before all answers',
    text: `Summary of Benefits and Coverage
What is the overall deductible?
What is the out-of-pocket limit for this plan?
$1,500 individual
$6,000 individual`,
    expected: { deductibleCents: undefined, oopMaxCents: undefined },
  },
  {
    name: 'a separate tier for tribal providers',
    text: `Summary of Benefits and Coverage
What is the overall deductible? $0 at Indian Health Care Provider (IHCP); or $1,500 individual / $3,000 family`,
    expected: { deductibleCents: 1500_00 },
  },
];
