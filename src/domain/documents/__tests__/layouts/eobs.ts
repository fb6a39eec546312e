import { createAmounts, type StatementLayout } from './layout';

const VISIT = createAmounts(250, 160, 128, 32);
const LAB = createAmounts(90, 40, 32, 8);
const TWO_LINES = { lines: [VISIT, LAB], totalBilledCents: 340_00, youOweCents: 40_00 };
const TWO_CODED_LINES = {
  ...TWO_LINES,
  lines: [
    { ...VISIT, code: '99214', serviceDate: '2026-05-04' },
    { ...LAB, code: '80053', serviceDate: '2026-05-06' },
  ],
};

export const EOB_LAYOUTS: StatementLayout[] = [
  {
    name: 'the patient’s share in the first column',
    text: `Explanation of Benefits
Claim No. 77-40821-A
You owe   Plan paid   Allowed   Billed   Code   Date   Service
$32.00   $128.00   $160.00   $250.00   99214   05/04/2026   Office visit
$8.00   $32.00   $40.00   $90.00   80053   05/06/2026   Metabolic panel
$40.00   $160.00   $200.00   $340.00   Totals`,
    expected: { ...TWO_CODED_LINES, claimNumber: '77-40821-A' },
  },
  {
    name: 'headings stacked on two lines',
    text: `Explanation of Benefits
                               Amount    Allowed    Plan      You
Date        Code   Service     Billed    Amount     Paid      Owe
05/04/2026  99214  Visit       250.00    160.00     128.00    32.00
05/06/2026  80053  Lab panel    90.00     40.00      32.00     8.00
Claim total                    340.00    200.00     160.00    40.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'one whole column after another',
    text: `Explanation of Benefits
Date of service
05/04/2026
05/06/2026
Code
99214
80053
Description
Office visit
Metabolic panel
Amount billed
$250.00
$90.00
$340.00
Allowed amount
$160.00
$40.00
$200.00
Plan paid
$128.00
$32.00
$160.00
You owe
$32.00
$8.00
$40.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'all headings, then the values down each column',
    text: `Explanation of Benefits
Date
Code
Billed
Allowed
Plan paid
You owe
05/04/2026
05/06/2026
99214
80053
250.00
90.00
160.00
40.00
128.00
32.00
32.00
8.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'one cell per line with a remark column',
    text: `Explanation of Benefits
Date
Service
Billed
Allowed
Plan paid
You owe
Remark
05/04/2026
Office visit
99214
$250.00
$160.00
$128.00
$32.00
D1
05/06/2026
Metabolic panel
80053
$90.00
$40.00
$32.00
$8.00
D1
Total
$340.00
$200.00
$160.00
$40.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'a list of labeled amounts for each service',
    text: `EXPLANATION OF BENEFITS
Claim #: A2026-88317
Service 1: Office visit (CPT 99214)
Date of service: 05/04/2026
Amount billed: $250.00
Allowed amount: $160.00
Plan paid: $128.00
You owe: $32.00
Service 2: Metabolic panel (CPT 80053)
Date of service: 05/06/2026
Amount billed: $90.00
Allowed amount: $40.00
Plan paid: $32.00
You owe: $8.00
Summary
Total billed: $340.00
Total you owe: $40.00`,
    expected: { ...TWO_CODED_LINES, claimNumber: 'A2026-88317' },
  },
  {
    name: 'labels inside each row',
    text: `Explanation of Benefits
05/04/2026 99214 Office visit Billed $250.00 Allowed $160.00 Paid $128.00 You owe $32.00
05/06/2026 80053 Metabolic panel Billed $90.00 Allowed $40.00 Paid $32.00 You owe $8.00
Your total responsibility is $40.00.`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'no headings, but labeled totals',
    text: `Explanation of Benefits
05/04/2026 99214 Office visit 250.00 160.00 32.00 128.00
05/06/2026 80053 Metabolic panel 90.00 40.00 8.00 32.00
Total billed 340.00
Total allowed 200.00
Total plan paid 160.00
You owe 40.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'each description above its amounts',
    text: `Explanation of Benefits
Service   Provider billed   Plan discount   Plan paid   Your share
99214 Office visit, established patient
05/04/2026   $250.00   $90.00   $128.00   $32.00
80053 Metabolic panel
05/06/2026   $90.00   $50.00   $32.00   $8.00
Totals   $340.00   $140.00   $160.00   $40.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'dashes for empty cells',
    text: `Explanation of Benefits
Date  Code  Charged  Allowed  Deductible  Copay  Coinsurance  Plan paid  Member responsibility
05/04/2026  99214  250.00  160.00  -  -  32.00  128.00  32.00
05/06/2026  80053  90.00  40.00  --  8.00  N/A  32.00  8.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'blank cells that left no trace',
    text: `Explanation of Benefits
Date  Code  Billed  Allowed  Deductible  Copay  Plan paid  You owe
05/04/2026  99214  250.00  160.00  32.00  128.00  32.00
05/06/2026  80053  90.00  40.00  8.00  32.00  8.00
Total you owe $40.00`,
    expected: {
      lines: [{ billedCents: 250_00 }, { billedCents: 90_00 }],
      youOweCents: 40_00,
    },
  },
  {
    name: 'two claims with their own totals',
    text: `Explanation of Benefits
Claim 5510023417
Date  Code  Service  Billed  Allowed  Plan paid  You owe
05/04/2026  99214  Office visit  250.00  160.00  128.00  32.00
Claim total  250.00  160.00  128.00  32.00
Claim 5510023988
Date  Code  Service  Billed  Allowed  Plan paid  You owe
05/06/2026  80053  Metabolic panel  90.00  40.00  32.00  8.00
Claim total  90.00  40.00  32.00  8.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'a summary above the table and yearly amounts below it',
    text: `Explanation of Benefits
Claim summary
Amount billed $340.00 This is what your provider charged.
Plan discounts $140.00 You saved this by staying in network.
Your plan paid $160.00
Total amount you owe the provider(s) $40.00
Date(s) of Service  Type of Service  Notes  Amount Billed  Plan Discounts  Your Plan Paid  Deductible  Copay  Coinsurance  Non-Covered  Amount You Owe
05/04/2026  Office visits  UG  $250.00  $90.00  $128.00  $0.00  $0.00  $32.00  $0.00  $32.00
05/06/2026  Laboratory services  UG  $90.00  $50.00  $32.00  $0.00  $0.00  $8.00  $0.00  $8.00
Claim Total:  $340.00  $140.00  $160.00  $0.00  $0.00  $40.00  $0.00  $40.00
Account summary
Annual amount  Applied to date  Remaining balance
In-network deductible  $1,500.00  $1,500.00  $0.00
Out of pocket  $6,000.00  $1,940.00  $4,060.00`,
    expected: TWO_LINES,
  },
  {
    name: 'a table of limits above the claim',
    text: `Explanation of Benefits
Your benefits this year   Limit   Used   Remaining
Individual in network   $1,500.00   $900.00   $600.00
Family in network   $3,000.00   $900.00   $2,100.00
Date   Service   Billed   Member rate   Plan's share   Your share
05/04/2026   Office visit 99214   250.00   160.00   128.00   32.00
05/06/2026   Metabolic panel 80053   90.00   40.00   32.00   8.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'a Medicare Summary Notice',
    text: `Medicare Summary Notice for Part B
THIS IS NOT A BILL
Total You May Be Billed $21.47
June 18, 2026
Service Provided & Billing Code  Service Approved?  Amount Provider Charged  Medicare-Approved Amount  Amount Medicare Paid  Maximum You May Be Billed  See Notes Below
Eye exam, established patient (92014)  Yes  $143.00  $107.35  $85.88  $21.47
Refraction (92015)  NO  $68.00  $0.00  $0.00  $0.00  A
Total for Claim #02-10195-592-390  $211.00  $107.35  $85.88  $21.47  B`,
    expected: {
      lines: [
        { ...createAmounts(143, 107.35, 85.88, 21.47), code: '92014', isDenied: false },
        { ...createAmounts(68, 0, 0, 0), code: '92015', isDenied: true },
      ],
      totalBilledCents: 211_00,
      youOweCents: 21_47,
      claimNumber: '02-10195-592-390',
    },
  },
  {
    name: 'a dental claim with percentages',
    text: `Dental Explanation of Benefits
Claim Number: 20260419300271
Date of Service  Tooth  Procedure  Submitted Fee  Approved Fee  Deductible  Coverage %  Plan Pays  Patient Pays
04/14/26  D1110 Cleaning  $120.00  $85.00  $0.00  100%  $85.00  $0.00
04/14/26  14  D2740 Crown  $1,350.00  $950.00  $50.00  50%  $450.00  $500.00
Totals  $1,470.00  $1,035.00  $50.00  $535.00  $500.00`,
    expected: {
      lines: [
        { ...createAmounts(120, 85, 85, 0), code: 'D1110' },
        { ...createAmounts(1350, 950, 450, 500), code: 'D2740' },
      ],
      totalBilledCents: 1470_00,
      youOweCents: 500_00,
    },
  },
  {
    name: 'a remittance with adjustment codes',
    text: `Remittance Advice
DOS  PROC  MOD  BILLED  ALLOWED  DEDUCT  COINS  PROV PD  REASON
2026-02-03  73721  LT  1400.00  620.00  100.00  104.00  416.00  CO-45
2026-02-03  73721  RT  1400.00  0.00  0.00  0.00  0.00  CO-197
CO-45: Charge exceeds the fee schedule.
CO-197: Precertification absent.`,
    expected: {
      lines: [
        {
          ...createAmounts(1400, 620, 416, 204),
          modifier: 'LT',
          remarkCodes: ['CO-45'],
          isDenied: false,
        },
        { ...createAmounts(1400, 0, 0), modifier: 'RT', remarkCodes: ['CO-197'], isDenied: true },
      ],
      denialReason: 'prior_authorization',
    },
  },
  {
    name: 'another insurer’s payment',
    text: `Explanation of Benefits
Date  Code  Billed  Allowed  Other insurance paid  Plan paid  You owe
05/04/2026  99214  250.00  160.00  100.00  50.00  10.00`,
    expected: { lines: [{ ...createAmounts(250, 160, 50, 10), otherPaidCents: 100_00 }] },
  },
  {
    name: 'one heading for copay and deductible',
    text: `Explanation of Benefits
Service  Billed  Allowed  Copay/Deductible  Plan paid
Office visit  $250.00  $160.00  $32.00  $128.00
Metabolic panel  $90.00  $40.00  $8.00  $32.00`,
    expected: TWO_LINES,
  },
  {
    name: 'a single service in sentences',
    text: `Explanation of Benefits
Your provider billed $1,900.00. The allowed amount is $740.00. Your plan paid $592.00.
You may owe $148.00. You have met $1,500.00 of your deductible.`,
    expected: { lines: [], totalBilledCents: 1900_00, youOweCents: 148_00 },
  },
  {
    name: 'a diagnosis column and a Markdown table',
    text: `# Explanation of Benefits
| Date | CPT | Diagnosis | Billed | Allowed | Insurance Paid | Patient Resp. |
|---|---|---|---|---|---|---|
| 2026-05-04 | 99214 | I48.91 | $250.00 | $160.00 | $128.00 | $32.00 |
| 2026-05-06 | 80053 | E11.65 | $90.00 | $40.00 | $32.00 | $8.00 |
| **Total** | | | **$340.00** | **$200.00** | **$160.00** | **$40.00** |`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'a table that continues on a second page',
    text: `Explanation of Benefits
Date  Code  Service  Billed  Allowed  Plan paid  You owe
05/04/2026  99214  Office visit  250.00  160.00  128.00  32.00
Page 1 of 2
Harbor Mutual, PO Box 91203, Tacoma, WA 98401
Questions? Call 800-555-0177
05/06/2026  80053  Metabolic panel  90.00  40.00  32.00  8.00
Total  340.00  200.00  160.00  40.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'a column whose heading is unknown',
    text: `Explanation of Benefits
Date  Code  Billed  Withhold  Allowed  Plan paid  You owe
05/04/2026  99214  250.00  3.00  160.00  128.00  32.00
05/06/2026  80053  90.00  1.00  40.00  32.00  8.00`,
    expected: {
      lines: [
        { billedCents: 250_00, planPaidCents: 128_00 },
        { billedCents: 90_00, planPaidCents: 32_00 },
      ],
    },
  },
  {
    name: 'values separated by semicolons',
    text: `Explanation of Benefits
Date;Code;Service;Billed;Allowed;Plan paid;You owe
05/04/2026;99214;Office visit;250.00;160.00;128.00;32.00
05/06/2026;80053;Metabolic panel;90.00;40.00;32.00;8.00`,
    expected: TWO_CODED_LINES,
  },
  {
    name: 'misread headings, dates, codes and amounts',
    text: `Explanation of Benefits
Date  Code  Service  Bi11ed  AIIowed  Plan Pald  You 0we
O5/O4/2O26  992l4  Office visit  S25O.00  $l60.00  $128,00  $ 32.00
05/06/2026  8OO53  Metabolic panel  $90.OO  $40. 00  S32.00  $8.00
T0TAL  $340.00  $200.00  $160.00  $40.00`,
    expected: TWO_CODED_LINES,
  },
];
