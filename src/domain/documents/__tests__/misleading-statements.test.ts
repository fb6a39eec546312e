import { parseStatement } from '..';

function listCharges(text: string): (number | undefined)[] {
  return parseStatement(text).lines.map((line) => line.billedCents);
}

function listServiceDates(text: string): (string | undefined)[] {
  return parseStatement(text).lines.map((line) => line.serviceDate);
}

describe('the amount owed', () => {
  it.each([
    'Balance to insurance',
    'Amount due from insurance',
    'Insurance responsibility',
    'Plan responsibility',
    'Amount you do not owe',
    'Your HSA balance',
    'Beginning balance',
  ])('is not the amount labeled %j', (label) => {
    expect(parseStatement(`Total charges $500.00\n${label} $400.00`).youOweCents).toBeUndefined();
  });

  it('excludes the previous balance in a strip of totals', () => {
    const text =
      'Previous Balance  New Charges  Payments  New Balance\n$600.00  $200.00  $100.00  $700.00';
    expect(parseStatement(text).youOweCents).toBe(700_00);
  });

  it("is the current debt in a collector's notice", () => {
    const text = 'As of May 2, 2026, you owed: $900.00\nTotal amount of the debt now: $940.00';
    expect(parseStatement(text).youOweCents).toBe(940_00);
  });

  it('is read from captions that follow their amounts', () => {
    const text = '$940.00 Amount billed\n$717.00 Your plan paid\n$223.00 Amount you owe';
    expect(parseStatement(text).youOweCents).toBe(223_00);
  });

  it('is read from captions that each have an explanation', () => {
    const text =
      '$940.00\nAmount billed\nThe clinic sent us this figure.\n$223.00\nAmount you owe\nWait for a bill.';
    expect(parseStatement(text)).toMatchObject({ lines: [], youOweCents: 223_00 });
  });
});

describe('the charges', () => {
  it("exclude a payment listed under its payer's name", () => {
    const text = 'Date Description Amount\n01/04/26 99213 Visit 150.00\n01/20/26 BCBS EFT -70.00';
    expect(listCharges(text)).toEqual([150_00]);
  });

  it('exclude a row that lowers the running balance', () => {
    const text =
      'Date Description Charges Payments Balance\n01/04/26 99213 Visit 150.00 150.00\n01/20/26 Acme Mutual 70.00 80.00';
    expect(listCharges(text)).toEqual([150_00]);
  });

  it('exclude totals that share a line with a footer', () => {
    const text = `Date Code Test Charge Discount Patient owes
03/17/26 80061 Lipid panel $100.00
03/17/26 83036 A1c $50.00
Keep this invoice $150.00 $120.00 $30.00`;
    expect(listCharges(text)).toEqual([100_00, 50_00]);
  });

  it('exclude an amount below its due date', () => {
    expect(listCharges('Pay by Mar 15, 2026\n$482.10\nThank you')).toEqual([]);
  });

  it('are not the fee schedule printed beside them', () => {
    expect(listCharges('Code Description Charge Medicaid Fee\n99213 Visit 150.00 80.00')).toEqual([
      150_00,
    ]);
  });

  it('keep the sign of a reversal under a charge code heading', () => {
    const text =
      'Date Chg Code Description Qty Unit Price Amount\n07/15/26 J1885 Injection -1 48.50 48.50-';
    expect(listCharges(text)).toEqual([-48_50]);
  });
});

describe("the plan's payment", () => {
  it('is not the bare "Paid" column of a receipt', () => {
    const text = 'Date Service Fee Paid\n03/04/2026 90837 Psychotherapy $175.00 $175.00';
    expect(parseStatement(text).totalPlanPaidCents).toBeUndefined();
  });

  it('is counted once when two columns print it', () => {
    const text =
      'Service Billed Allowed Benefit Amount Amount Paid You Owe\n99283 900.00 500.00 400.00 400.00 100.00';
    expect(parseStatement(text).lines[0]?.planPaidCents).toBe(400_00);
  });
});

describe('a row with several blank cells', () => {
  const heading =
    'Code Billed Discount Allowed Plan paid Deductible Copay Coinsurance Not covered You owe';

  it('is read when only one arrangement has a share that adds up', () => {
    const [line] = parseStatement(
      `${heading}\n99213 900.00 410.00 490.00 392.00 98.00 98.00`,
    ).lines;
    expect(line).toMatchObject({ allowedCents: 490_00, planPaidCents: 392_00, youOweCents: 98_00 });
  });

  it('has no share when the plan may have paid everything', () => {
    const [line] = parseStatement(`${heading}\n99213 100.00 20.00 80.00 80.00`).lines;
    expect(line?.youOweCents).toBeUndefined();
  });
});

describe('the date of service', () => {
  it('is not the birth date in the same row', () => {
    const text = 'DOB  Date  Code  Charge\n02/03/2015  03/02/2026  99213  150.00';
    expect(listServiceDates(text)).toEqual(['2026-03-02']);
  });

  it('is not the next visit', () => {
    expect(listServiceDates('Next visit: 04/01/2026\n99213 Office visit 150.00')).toEqual([
      undefined,
    ]);
  });

  it('is the date that heads a Medicare claim', () => {
    const text = `January 21, 2026
Harbor Eye Center
Service Provided  Service Approved?  Amount Provider Charged  Medicare-Approved Amount
Eye exam (92014)  Yes  $143.00  $107.97`;
    expect(listServiceDates(text)).toEqual(['2026-01-21']);
  });
});

it.each([
  ['a plural label', 'Claim Number(s): PF77Q1200'],
  ['a column of labels', 'Member Name\nClaim Number\nMember ID\nAnn Lee\nPF77Q1200\nW118827740'],
])('reads the claim number after %s', (_layout, text) => {
  expect(parseStatement(text).claimNumber).toBe('PF77Q1200');
});

describe('a table with one cell per line', () => {
  it('keeps a row whole around its remark cell', () => {
    const text =
      'Service|Billed|Note|Allowed|Plan paid|You owe|Therapy|$250.00|B12|$140.00|$98.00|$42.00';
    expect(parseStatement(text.replaceAll('|', '\n')).lines).toMatchObject([
      { billedCents: 250_00, youOweCents: 42_00, remarkCodes: ['B12'] },
    ]);
  });

  it("reads a payment column under the insurer's name", () => {
    const text = 'Service|Fee|Savings|Acme Pays|You Pay|Eye exam|$165.00|$105.00|$50.00|$10.00';
    expect(parseStatement(text.replaceAll('|', '\n')).lines).toMatchObject([
      { billedCents: 165_00, planPaidCents: 50_00, youOweCents: 10_00 },
    ]);
  });

  it("does not give a department's total to the label below it", () => {
    const text = 'Visit|$900.00|Emergency Room Total|$900.00|Total charges|$1,200.00|Payments';
    expect(parseStatement(text.replaceAll('|', '\n')).totalBilledCents).toBe(1_200_00);
  });
});
