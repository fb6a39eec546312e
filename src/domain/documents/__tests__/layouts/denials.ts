import type { ParsedDenial } from '../../types';
import type { Layout } from './layout';

export const DENIAL_LAYOUTS: Layout<ParsedDenial>[] = [
  {
    name: 'a letter with an appeals address',
    text: `Harbor Mutual Insurance
400 Pier Street, Tacoma, WA 98401
November 12, 2026
Patient: Imani Okafor   Claim number: HM-2026-551902
Provider: Cascade Imaging Center
Date of service: October 20, 2026
Amount billed: $2,150.00
Dear Ms. Okafor:
We denied your claim for CPT 70553 because the records do not show that the scan was
medically necessary for diagnosis G43.909.
We will decide your appeal within 30 days. You have 180 calendar days from the date of
this letter to file an appeal. Send it to:
Harbor Mutual Appeals Unit
P.O. Box 7710
Tacoma, WA 98402-7710
Fax: (253) 555-0188
If we uphold the denial, you may request an external review within 4 months.`,
    expected: {
      denialDate: '2026-11-12',
      denialReason: 'medical_necessity',
      appealWindowDays: 180,
      appealDeadline: undefined,
      claimNumber: 'HM-2026-551902',
      insurer: 'Harbor Mutual Insurance',
      provider: 'Cascade Imaging Center',
      patientName: 'Imani Okafor',
      serviceDate: '2026-10-20',
      amountAtStakeCents: 2150_00,
      appealsAddress: 'Harbor Mutual Appeals Unit\nP.O. Box 7710\nTacoma, WA 98402-7710',
      appealsFax: '(253) 555-0188',
      procedureCodes: ['70553'],
      diagnosisCodes: ['G43.909'],
    },
  },
  {
    name: 'a drug denial with a trial period',
    text: `Notice of Denial of Medicare Part D Drug Coverage
Date: 01/05/2027
Why did we deny your request?
Your plan requires step therapy. You must first try a 90-day supply of metformin.
You have the right to ask us for an appeal within 65 calendar days after the date of this notice.
Standard appeals are decided in 7 days.`,
    expected: { denialDate: '2027-01-05', denialReason: 'step_therapy', appealWindowDays: 65 },
  },
  {
    name: 'a refused authorization request',
    text: `Determination date: 2026-08-19
Your doctor's request for prior authorization of a spinal fusion is denied. The surgery does not meet our clinical criteria.
Appeals must be received within one hundred eighty (180) days.`,
    expected: {
      denialDate: '2026-08-19',
      denialReason: 'medical_necessity',
      appealWindowDays: 180,
    },
  },
  {
    name: 'an experimental treatment with a printed deadline',
    text: `Date of birth: 04/02/1971
Letter date: 9 March 2026
Proton therapy is considered investigational for your condition and is denied.
Appeal deadline: September 5, 2026`,
    expected: {
      denialDate: '2026-03-09',
      denialReason: 'experimental',
      appealDeadline: '2026-09-05',
      appealWindowDays: undefined,
    },
  },
  {
    name: 'a late claim whose filing limit is not the appeal window',
    text: `Denial date: 07/01/2026
Claim ID 884102937 was denied because it was submitted after the filing deadline. Claims must be filed within 90 days of service.
If you disagree, you may appeal within 120 days.`,
    expected: { denialReason: 'timely_filing', appealWindowDays: 120, claimNumber: '884102937' },
  },
  {
    name: 'only an adjustment code',
    text: `Claim denied. Notice date 05/11/2026. Reason code CO-22.`,
    expected: {
      denialDate: '2026-05-11',
      denialReason: 'coordination_of_benefits',
      appealWindowDays: undefined,
    },
  },
  {
    name: 'an exclusion, with other reasons in the appeal rights',
    text: `Date: April 2, 2026
We denied your claim. Hearing aids are excluded from your plan.
If the denial was based on medical necessity or an experimental treatment, you can ask for the criteria.
You may request copies of your file within 30 days.
How to appeal
Submit your written request within 180 days.`,
    expected: { denialReason: 'excluded', appealWindowDays: 180 },
  },
  {
    name: 'a Medicaid notice with a shorter window to keep services',
    text: `Notice of Adverse Benefit Determination
Mail date: 10/06/2026
We denied more speech therapy because it is not medically necessary.
To keep getting services during your appeal, ask within 10 days.
You must ask for an appeal within 60 days of this notice.
You can ask for a State fair hearing within 120 days after our appeal decision.`,
    expected: { denialDate: '2026-10-06', appealWindowDays: 60 },
  },
  {
    name: 'a window in months',
    text: `Notice date: January 31, 2026
Your claim is denied because your coverage ended on December 31, 2025.
Ask us for reconsideration within six months.`,
    expected: {
      denialReason: 'eligibility',
      appealWindowDays: undefined,
      appealDeadline: '2026-07-31',
    },
  },
  {
    name: 'two levels of appeal',
    text: `Denial notice
Date of service:
03/02/2026
This claim is denied as a duplicate of a claim that we already paid.
A second-level appeal is due within 45 days of our first decision. File your first appeal within 180 days.`,
    expected: { denialDate: undefined, denialReason: 'duplicate', appealWindowDays: 180 },
  },
  {
    name: 'a missing modifier',
    text: `Date issued: 06-15-2026
Denial reason: The procedure code is inconsistent with the modifier used.
Your provider may resubmit a corrected claim within 30 days. You have a 90-day appeal period.`,
    expected: { denialDate: '2026-06-15', denialReason: 'coding', appealWindowDays: 90 },
  },
  {
    name: 'a final denial that offers only external review',
    text: `Date: 12/01/2026
We reviewed your appeal received on 11/02/2026 and upheld the denial. The provider is not in our network.
You may request an independent external review within 120 days.`,
    expected: {
      denialDate: '2026-12-01',
      denialReason: 'out_of_network',
      appealWindowDays: undefined,
    },
  },
  {
    name: 'a denial with no stated reason',
    text: `Your claim was denied. Call us with any questions within 30 days.`,
    expected: { denialDate: undefined, denialReason: undefined, appealWindowDays: undefined },
  },
  {
    name: 'a precertification that was not obtained',
    text: `Meridian Health Plan   Feb. 3, 2026
RE: Denial of claim 7710-2241-09
Dear member,
Precertification for this inpatient stay was not obtained, so the claim is denied.
We must receive your appeal no later than 180 days after you get this letter, and we will respond within 60 days.`,
    expected: {
      denialDate: '2026-02-03',
      denialReason: 'prior_authorization',
      appealWindowDays: 180,
      claimNumber: '7710-2241-09',
    },
  },
  {
    name: 'one denied line among paid ones',
    text: `Notice of denial
Statement date: 10/03/2026
Date  Code  Service  Billed  Allowed  Plan paid  You owe  Remark
09/15/2026  99204  Office visit  420.00  270.00  210.00  60.00
09/15/2026  95810  Sleep study  2,100.00  0.00  0.00  2,100.00  N4
N4 - This service needs prior approval and none is on file.`,
    expected: {
      denialReason: 'prior_authorization',
      amountAtStakeCents: 2100_00,
      procedureCodes: ['95810'],
    },
  },
  {
    name: 'a Medicare notice with its deadline on the next line',
    text: `Notice of denial
Date of This Notice September 16, 2026
The information provided does not support the need for this service.
We must receive your appeal by:
January 14, 2027`,
    expected: {
      denialDate: '2026-09-16',
      denialReason: 'medical_necessity',
      appealDeadline: '2027-01-14',
    },
  },
  {
    name: 'a reason that the letter rules out',
    text: `Your claim is denied. This service is not a covered benefit. This decision is not about medical necessity.
You may appeal this decision within 180 days.`,
    expected: { denialReason: 'excluded', appealWindowDays: 180 },
  },
  {
    name: 'a form to return before the appeal window ends',
    text: `Your claim is denied. Return the coordination of benefits form within 45 days or you may appeal within 180 days.`,
    expected: { denialReason: 'coordination_of_benefits', appealWindowDays: 180 },
  },
];
