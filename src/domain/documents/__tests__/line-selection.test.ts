import { parseStatement } from '..';

const TABLE = `Date Code Description Charges Insurance paid Patient balance
04/06/2026 99214 Office visit 300.00 250.00 50.00
04/06/2026 87880 Strep test 60.00 40.00 20.00`;

function listCharges(text: string): (number | undefined)[] {
  return parseStatement(text).lines.map(({ billedCents }) => billedCents);
}

describe('is not a line:', () => {
  it.each([
    ['an unlabeled row of totals', `${TABLE}\nTax ID on file 360.00 290.00 70.00`],
    [
      'a summary of the table below it',
      `Account Billed Paid Balance\nClinic care 360.00 290.00 70.00\n${TABLE}`,
    ],
    ['a claim sent to the insurer', `${TABLE}\n04/07/2026 Primary claim 360.00`],
    ['an amount in the address block', `Kent OH 44240 05/06/2026 RB2044 $70.00\n${TABLE}`],
    ['a balance split by its age', `${TABLE}\n0-30 31-60 61-90\n70.00 0.00 0.00`],
    ['the amount due beside a ZIP code', `Kent OH 44240 Total due: $70.00\n${TABLE}`],
    [
      'a year-to-date row',
      `${TABLE}\nAnnual amount Applied to date Remaining balance\nOut of pocket 4,000.00 70.00 3,930.00`,
    ],
    ['a payment stub', `${TABLE}\nTotals 360.00 290.00 70.00\nRiverbend 204417 05/06/2026 $70.00`],
  ])('%s', (_, text) => {
    expect(listCharges(text)).toEqual([300_00, 60_00]);
  });

  it('a negative amount that reverses nothing, below a heading of credits', () => {
    const text =
      'Date Code Charge Credit\n04/06/2026 99214 300.00\n05/04/2026 -250.00\nAdjustment -20.00\nAmount due 30.00';
    expect(listCharges(text)).toEqual([300_00]);
  });

  it('a prescription with payments but no charge', () => {
    const text = 'Plan paid You paid\nLisinopril 10mg $6.00 $4.00\nMetformin 500mg $9.00 $4.00';
    expect(listCharges(text)).toEqual([]);
  });
});

describe('is a line:', () => {
  it('an item without a code that continues the list, though the total differs', () => {
    expect(listCharges('99214 Office visit $300.00\nSterile gauze $12.00\nTotal $322.00')).toEqual([
      300_00, 12_00,
    ]);
  });

  it('each item that the amount due confirms after its credits', () => {
    const text =
      'Room fee $900.00\nConsult (out-of-network) $200.00\nAdjustment -$300.00\nAmount due $800.00';
    expect(listCharges(text)).toEqual([900_00, 200_00]);
  });

  it('a late fee in the table', () => {
    expect(
      listCharges('Code Description Amount\n99214 Office visit 300.00\nLate fee 25.00'),
    ).toEqual([300_00, 25_00]);
  });

  it('a row whose description names a rate', () => {
    expect(listCharges('A0425 Mileage (10 miles at $21 each) $210.00')).toEqual([210_00]);
  });

  it('each item in printed order, whether or not its charge wraps', () => {
    const text =
      '1. Description: Suture CPT 12001\nCharge: $400.00\n2. Description: Tray CPT 99070 Charge: $60.00';
    expect(listCharges(text)).toEqual([400_00, 60_00]);
  });

  it('each charge that stands beside a box of totals', () => {
    const text =
      'Room and board $900.00 Total charges $980.00\nPharmacy $80.00 Insurance paid -$600.00';
    expect(listCharges(text)).toEqual([900_00, 80_00]);
  });

  it('a row in whole dollars', () => {
    expect(listCharges('45378 Colonoscopy 1 2,100\n99070 Supplies 1 450')).toEqual([
      2_100_00, 450_00,
    ]);
  });

  it('a row below a heading that names ICD-10', () => {
    const text =
      'CPT ICD-10 Billed Allowed Plan paid You owe\n99214 J02.9 300.00 180.00 150.00 30.00';
    expect(parseStatement(text).lines[0]?.youOweCents).toBe(30_00);
  });

  it('a labeled block with an amount in a comment', () => {
    const text =
      'Line 1 CPT-99214\nBilled: $300.00\nDeductible: $0.00 (yearly deductible met: $500/$500)\nPlan paid: $150.00';
    expect(parseStatement(text).lines).toMatchObject([{ code: '99214', planPaidCents: 150_00 }]);
  });
});

describe('totals', () => {
  it('are read from the sentences of a letter', () => {
    const text =
      'Our charges were $950.00. Your plan paid $600.00, leaving a remaining balance of\n$350.00.';
    expect(parseStatement(text)).toMatchObject({ totalBilledCents: 950_00, youOweCents: 350_00 });
  });

  it('end a strip of balances whose last amount the others explain', () => {
    const text =
      'Prior balance Current charges New balance Ins. est. Please pay\n0.00 800.00 800.00 500.00 300.00';
    expect(parseStatement(text).youOweCents).toBe(300_00);
  });

  it("are the grand total when only one claim's lines are read", () => {
    const text =
      'Total charges $460.00\nClaim 1\nTotal charges $100.00\nClaim 2\n99214 Office visit $360.00\nTotal charges $360.00';
    expect(parseStatement(text).totalBilledCents).toBe(460_00);
  });

  it("are the statement's, not those of one visit's table", () => {
    const text = `Amount due $70.00\n${TABLE}\nTotals 360.00 290.00 70.00\n05/04/2026 99212 Recheck 90.00 90.00 0.00\nTotals 90.00 90.00 0.00\nPlease pay $70.00`;
    expect(parseStatement(text).youOweCents).toBe(70_00);
  });

  it.each(['Service: Ultrasound\nBilled: $410.00', 'Provider: Elm Clinic Charge: 410.00'])(
    'are the only charge in %j',
    (text) => {
      expect(parseStatement(text).totalBilledCents).toBe(410_00);
    },
  );

  it('are the portion due now, not the balance before an estimate', () => {
    const text = 'Payments 50.00\nAccount balance 900.00\nPatient portion due now 300.00';
    expect(parseStatement(text).youOweCents).toBe(300_00);
  });

  it('are not the copay that a note names', () => {
    expect(parseStatement('You pay a $45.00 copayment for each visit').youOweCents).toBeUndefined();
  });
});

it.each(['$12B.00', '$72.S0', '$1Z5.00'])('reads no amount from the start of %s', (printed) => {
  expect(parseStatement(`Amount due ${printed}`).youOweCents).toBeUndefined();
});

it('reads the copay of a numbered prescription as a line', () => {
  const text = `Description Amount
Outpatient care visit date: 02/03/2026 50.00
Copay RX:7300152 FD:02/10/2026 8.00
Total charges 58.00`;
  expect(listCharges(text)).toEqual([50_00, 8_00]);
});
