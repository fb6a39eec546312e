import { parseStatement } from '..';

describe("the plan's payment", () => {
  it.each([
    ['Medicare Paid  We Paid', '80.00  15.00'],
    ['Plan Paid  Primary Insurance Paid', '15.00  80.00'],
  ])('excludes the first payer under %j', (headings, amounts) => {
    const text = `Code  Billed  Allowed  ${headings}  You Owe\n99213  200.00  100.00  ${amounts}  5.00`;
    expect(parseStatement(text).lines).toMatchObject([
      { planPaidCents: 15_00, otherPaidCents: 80_00 },
    ]);
  });

  it('is a bare "Payment" that leaves the copay of the allowed amount', () => {
    const text = 'Code  Billed  Allowed  Copay  Payment\n99213  200.00  120.00  25.00  95.00';
    expect(parseStatement(text).lines[0]?.planPaidCents).toBe(95_00);
  });

  it('is read under "Insurance Receipts"', () => {
    const text =
      'Code  Charge  Insurance Receipts  Adjustments  You Owe\n99213  200.00  95.00  80.00  25.00';
    expect(parseStatement(text).lines[0]?.planPaidCents).toBe(95_00);
  });

  it('is not what the beneficiary paid', () => {
    const text = 'Allowed: $90.00\nPaid by beneficiary: $20.00';
    expect(parseStatement(text).totalPlanPaidCents).toBeUndefined();
  });
});

describe('the allowed amount', () => {
  it('is not derived from a discount that leaves the share unexplained', () => {
    const text = 'Code  Charge  Adjustments  You Owe\n99213  200.00  95.00  25.00';
    expect(parseStatement(text).lines[0]?.allowedCents).toBeUndefined();
  });
});

describe('the total charge', () => {
  it('is not a fee that is less than the amount owed', () => {
    const text = 'Fees charged: $15.00\nAmount due: $815.00';
    expect(parseStatement(text).totalBilledCents).toBeUndefined();
  });

  it('is not the last line, when unlabeled totals are directly below it', () => {
    const text = `Date  Code  Test  Charge  Discount  Insurance Paid  You Owe
01/05/2026  80061  Lipids  $90.00
01/05/2026  83036  A1c  $60.00
$150.00  $100.00  $40.00  $10.00`;
    expect(parseStatement(text)).toMatchObject({
      lines: [{ billedCents: 90_00 }, { billedCents: 60_00 }],
      totalBilledCents: 150_00,
    });
  });
});

describe('the amount owed', () => {
  it('is the sum of claims that each print their share twice', () => {
    const text = `Code  Billed  Allowed  Plan paid  You owe
80061  90.00  30.00  24.00  6.00
Total  90.00  30.00  24.00  6.00
You owe: $6.00
99213  200.00  100.00  80.00  20.00
Total  200.00  100.00  80.00  20.00
You owe: $20.00`;
    expect(parseStatement(text).youOweCents).toBe(26_00);
  });

  it('is the total of a strip of balances by age', () => {
    const text = 'Current  Over 30  Over 60  Over 90  Amount Due\n10.00  0.00  35.00  0.00  45.00';
    expect(parseStatement(text).youOweCents).toBe(45_00);
  });

  it('is not the amount after a missed due date', () => {
    const text = 'Amount due $70.00\nIf not paid in time, amount due is $85.00';
    expect(parseStatement(text).youOweCents).toBe(70_00);
  });
});

describe('the lines', () => {
  it('are read from a table with a column for each service', () => {
    const text = `Service date  01/05/2026  01/12/2026
Code  97110  97140
Billed  $80.00  $70.00  $150.00
You owe  $20.00  $15.00  $35.00`;
    expect(parseStatement(text).lines).toMatchObject([
      { code: '97110', serviceDate: '2026-01-05', billedCents: 80_00, youOweCents: 20_00 },
      { code: '97140', serviceDate: '2026-01-12', billedCents: 70_00, youOweCents: 15_00 },
    ]);
  });

  it("take the date in their visit's title", () => {
    const text = 'January 5, 2026 - Office visit\nService  Code  Charge\nExam  99213  $200.00';
    expect(parseStatement(text).lines[0]?.serviceDate).toBe('2026-01-05');
  });
});

it.each(['Visited on', 'Services from'])('reads the service date after %j', (label) => {
  expect(parseStatement(`${label} 01/05/2026`).serviceDate).toBe('2026-01-05');
});
