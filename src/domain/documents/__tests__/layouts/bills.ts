import { createAmounts, type StatementLayout } from './layout';

const VISIT = { ...createAmounts(210), code: '99213' };
const SWAB = { ...createAmounts(45), code: '87880' };

export const BILL_LAYOUTS: StatementLayout[] = [
  {
    name: 'a ledger with payments among the charges',
    text: `Willow Creek Family Medicine
Statement date: 08/01/2026
Date  Description  Charges  Payments  Balance
Previous balance  0.00
06/12/2026  99213 Office visit  210.00  210.00
06/12/2026  87880 Strep test  45.00  255.00
07/02/2026  Aetna payment  -120.00  135.00
07/02/2026  Contractual adjustment  -85.00  50.00
07/10/2026  Patient payment - Visa  20.00  30.00
Current  31-60 days  61-90 days  Over 90 days
$30.00  $0.00  $0.00  $0.00
Please pay this amount: $30.00
Payment due by August 31, 2026`,
    expected: {
      lines: [VISIT, SWAB],
      youOweCents: 30_00,
      provider: 'Willow Creek Family Medicine',
      serviceDate: '2026-06-12',
      dueDate: '2026-08-31',
    },
  },
  {
    name: 'a unit price and an extended price',
    text: `Invoice
Date of service: 02/09/2026
Code  Description  Qty  Unit price  Amount
97110  Exercise therapy  3  $55.00  $165.00
97140  Manual therapy  1  $60.00  $60.00
Subtotal  $225.00
Insurance paid  -$150.00
Balance due  $75.00`,
    expected: {
      lines: [
        { billedCents: 165_00, units: 3, serviceDate: '2026-02-09' },
        { billedCents: 60_00, units: 1 },
      ],
      totalBilledCents: 225_00,
      youOweCents: 75_00,
    },
  },
  {
    name: 'departments without codes or headings',
    text: `St. Brendan Hospital
Summary of charges
Room and board ........ $6,200.00
Pharmacy .............. $1,148.20
Laboratory charges .... $912.00
Facility fee .......... $800.00
Total charges ......... $9,060.20
Insurance payments .... $7,000.00
Your balance .......... $2,060.20
Pay in full today and save $206.02, or pay $171.68 monthly.`,
    expected: {
      lines: [6200, 1148.2, 912, 800].map((dollars) => createAmounts(dollars)),
      totalBilledCents: 9060_20,
      youOweCents: 2060_20,
    },
  },
  {
    name: 'departments with subtotals',
    text: `Itemized statement
Service date  Rev code  CPT  Description  Qty  Amount
PHARMACY
01/07/2026  0250  Acetaminophen 325 mg  2  18.00
01/07/2026  0636  J1885  Ketorolac 15.00 mg  1  96.00
Total pharmacy  114.00
LABORATORY
01/07/2026  0301  82465  Total cholesterol  1  52.00
Subtotal  52.00
Total charges  166.00`,
    expected: {
      lines: [
        { billedCents: 18_00, code: undefined, units: 2 },
        { billedCents: 96_00, code: 'J1885' },
        { billedCents: 52_00, code: '82465' },
      ],
      totalBilledCents: 166_00,
      warnings: [],
    },
  },
  {
    name: 'all labels, then all amounts',
    text: `Patient statement
Total charges
Insurance payments
Adjustments
Amount due
$1,840.00
$1,100.00
$465.00
$275.00`,
    expected: { lines: [], totalBilledCents: 1840_00, youOweCents: 275_00 },
  },
  {
    name: 'a strip of totals under one line of labels',
    text: `Patient statement
Total charges   Insurance paid   Adjustments   Amount due
$1,840.00   $1,100.00   $465.00   $275.00`,
    expected: { lines: [], totalBilledCents: 1840_00, youOweCents: 275_00 },
  },
  {
    name: 'each amount above its label',
    text: `Patient statement
Thank you for choosing us.
$1,840.00
Total charges
$1,565.00
Insurance paid
$275.00
Amount due`,
    expected: { lines: [], totalBilledCents: 1840_00, youOweCents: 275_00 },
  },
  {
    name: 'a payment stub as a small table',
    text: `Patient statement
Account number   Statement date   Due date   Amount due
40021877   03/01/2026   03/31/2026   $275.00`,
    expected: {
      lines: [],
      youOweCents: 275_00,
      totalBilledCents: undefined,
      dueDate: '2026-03-31',
    },
  },
  {
    name: 'a previous balance and a minimum payment',
    text: `Patient statement
Previous balance: $400.00
New charges: $255.00
Payments: ($100.00)
Minimum amount due: $50.00
Past due: $300.00
Total amount due: $555.00`,
    expected: { lines: [], youOweCents: 555_00 },
  },
  {
    name: 'a patient payment after the patient’s share',
    text: `Patient statement
Total charges $900.00
Insurance paid $600.00
Patient responsibility $300.00
Patient payments $120.00
Balance $180.00`,
    expected: { totalBilledCents: 900_00, youOweCents: 180_00 },
  },
  {
    name: 'a posting date beside the service date',
    text: `Itemized bill
Post date  Service date  Code  Description  Charge
06/15/2026  06/12/2026  99213-25  Office visit  $210.00
06/15/2026  06/12/2026  87880  Strep test  $45.00`,
    expected: {
      lines: [
        { ...VISIT, modifier: '25', serviceDate: '2026-06-12' },
        { ...SWAB, serviceDate: '2026-06-12' },
      ],
    },
  },
  {
    name: 'December dates without a year on a January statement',
    text: `Statement date: January 9, 2027
Date  Description  Amount
12/28  99213 Office visit  210.00
Jan 2  87880 Strep test  45.00
Total due  255.00`,
    expected: {
      lines: [
        { ...VISIT, serviceDate: '2026-12-28' },
        { ...SWAB, serviceDate: '2027-01-02' },
      ],
      youOweCents: 255_00,
    },
  },
  {
    name: 'two visits, each under its own date',
    text: `Patient statement
Date of service: 06/12/2026
99213 Office visit $210.00
Date of service: 06/19/2026
99213 Office visit $210.00
Total: $420.00`,
    expected: {
      lines: [
        { ...VISIT, serviceDate: '2026-06-12' },
        { ...VISIT, serviceDate: '2026-06-19' },
      ],
      totalBilledCents: 420_00,
    },
  },
  {
    name: 'a stay of several days with undated lines',
    text: `Itemized bill
Dates of service: 06/12/2026 - 06/14/2026
99213 Office visit $210.00
Total charges $210.00`,
    expected: { lines: [{ ...VISIT, serviceDate: undefined }], serviceDate: '2026-06-12' },
  },
  {
    name: 'a numbered list with the cost below each service',
    text: `Bright Smiles Dental
Invoice
Date of Service: March 3rd, 2026
1. Periodic oral exam (D0120)
   Fee: $65.00
2. Bitewing X-rays (D0274)
   Fee: $80.00
Total Fees: $145.00
Amount Due: $145.00`,
    expected: {
      lines: [
        {
          billedCents: 65_00,
          code: 'D0120',
          description: 'Periodic oral exam',
          serviceDate: '2026-03-03',
        },
        { billedCents: 80_00, code: 'D0274' },
      ],
      totalBilledCents: 145_00,
      youOweCents: 145_00,
    },
  },
  {
    name: 'credits marked with CR and a trailing minus',
    text: `Itemized bill
Date  Code  Description  Amount
06/12/2026  99213  Office visit  210.00
06/12/2026  87880  Strep test  45.00
06/12/2026  87880  Strep test  45.00CR
06/12/2026  36415  Blood draw  20.00
06/12/2026  36415  Blood draw  20.00-
Total charges  210.00`,
    expected: {
      lines: [210, 45, -45, 20, -20].map((dollars) => createAmounts(dollars)),
      warnings: [],
    },
  },
  {
    name: 'a dash between the description and the amount',
    text: `Invoice
99213 - Office visit - $210.00
87880 - Strep test - $45.00
Total - $255.00`,
    expected: { lines: [VISIT, SWAB], totalBilledCents: 255_00 },
  },
  {
    name: 'services whose names contain the words of totals',
    text: `Itemized bill
Description  Charge
Total knee replacement  $31,000.00
Chiropractic adjustment  $75.00
Annual wellness exam  $240.00
Balance testing  $130.00
Total charges  $31,445.00`,
    expected: {
      lines: [31000, 75, 240, 130].map((dollars) => createAmounts(dollars)),
      warnings: [],
    },
  },
  {
    name: 'payments printed as negative columns',
    text: `Patient statement
Date  Service  Charges  Insurance payments  Adjustments  Patient balance
06/12/2026  99213 Office visit  $210.00  -$100.00  -$85.00  $25.00
06/12/2026  87880 Strep test  $45.00  ($20.00)  ($20.00)  $5.00
Amount due  $30.00`,
    expected: {
      lines: [createAmounts(210, 125, 100, 25), createAmounts(45, 25, 20, 5)],
      youOweCents: 30_00,
    },
  },
  {
    name: 'whole dollars typed by hand',
    text: `bill from urgent care
99213 office visit 210
87880 strep test 45
total 255
i owe 80`,
    expected: { lines: [VISIT, SWAB], totalBilledCents: 255_00, youOweCents: 80_00 },
  },
  {
    name: 'an ambulance bill with mileage',
    text: `County Ambulance Service
Invoice 2026-4471   Date of service 07/04/2026
Description  HCPCS  Quantity  Rate  Total
ALS emergency transport  A0427  1  1,450.00  1,450.00
Mileage  A0425  12.40  22.00  272.80
Total charges  1,722.80
Balance due  1,722.80`,
    expected: {
      lines: [
        { billedCents: 1450_00, code: 'A0427' },
        { billedCents: 272_80, code: 'A0425' },
      ],
      youOweCents: 1722_80,
    },
  },
  {
    name: 'a credit balance',
    text: `Patient statement
Total charges $210.00
Payments $235.00
Amount due $25.00 CR`,
    expected: { totalBilledCents: 210_00, youOweCents: undefined },
  },
  {
    name: 'a bare total after payments',
    text: `Invoice
99213 Office visit $210.00
87880 Strep test $45.00
Insurance payment -$175.00
Total $80.00`,
    expected: { lines: [VISIT, SWAB], totalBilledCents: 255_00, youOweCents: 80_00, warnings: [] },
  },
  {
    name: 'lines that really miss the total',
    text: `Itemized bill
99213 Office visit $210.00
87880 Strep test $45.00
Total charges $355.00`,
    expected: { lines: [VISIT, SWAB], totalBilledCents: 355_00 },
  },
  {
    name: 'a stub whose amount is followed by its due date',
    text: `Patient statement
Guarantor: Ines Abara   Amount due   Due date
$1,204.55   04/15/2026
Total charges   Payments & adjustments   Your balance
$8,200.00   -$6,995.45   $1,204.55`,
    expected: { lines: [], totalBilledCents: 8200_00, youOweCents: 1204_55, warnings: [] },
  },
  {
    name: 'a daily rate before the charge',
    text: `Itemized bill
Date  Description  Amount
01/02/2026  Room and board 3 days @ 2,100.00  6,300.00
Total  6,300.00`,
    expected: { lines: [{ billedCents: 6300_00, units: 3, description: 'Room and board' }] },
  },
  {
    name: 'each amount on the line below its service',
    text: `Hospital bill
Office visit (99213)
$210.00
Strep test
CPT 87880
$45.00
Total charges
$255.00`,
    expected: {
      lines: [
        { ...VISIT, description: 'Office visit' },
        { ...SWAB, description: 'Strep test' },
      ],
    },
  },
];
