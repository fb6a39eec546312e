import { parseBenefitSummary, parseDenial, parseStatement } from '..';

describe('an EOB', () => {
  it('reads headings that end with their meaning in parentheses', () => {
    const text =
      'Service Charges Due to your doctor (max allowed) Plan paid Your share of the cost (coinsurance) Your total cost\nVisit 300.00 200.00 160.00 40.00 40.00';
    expect(parseStatement(text).lines).toMatchObject([
      { allowedCents: 200_00, coinsuranceCents: 40_00, youOweCents: 40_00 },
    ]);
  });

  it('reads "Covered By Plan" as the allowed amount when a payment rate follows', () => {
    const text =
      'Code Charge Covered By Plan Deductible Balance Paid At Payment Amount\n99214 300.00 200.00 50.00 150.00 80% 120.00';
    expect(parseStatement(text).lines).toMatchObject([
      { allowedCents: 200_00, planPaidCents: 120_00 },
    ]);
  });

  it('reads "Submitted Fee" as one heading', () => {
    const text =
      'Code Submitted Fee Accepted Fee Allowance Deductible Plan Pays Patient Pays\nD1110 95.00 70.00 70.00 0.00 70.00 0.00';
    expect(parseStatement(text).lines).toMatchObject([{ planPaidCents: 70_00, youOweCents: 0 }]);
  });

  it('excludes the totals of the calendar year', () => {
    const text =
      'Code Billed Plan Paid You Owe\n99213 100.00 80.00 20.00\nTotals for 2026 900.00 720.00 180.00';
    expect(parseStatement(text)).toMatchObject({ totalBilledCents: 100_00, youOweCents: 20_00 });
  });

  it.each([
    ['03/02-03/05/2026', '2026-03-02'],
    ['12/30-01/02/27', '2026-12-30'],
  ])('uses the start of the range %s as the service date', (range, serviceDate) => {
    const text = `Date Code Charge\n${range} 99232 240.00`;
    expect(parseStatement(text).lines).toMatchObject([{ serviceDate }]);
  });
});

describe('a bill', () => {
  it("reads a line's balance after the patient's payment as the amount owed", () => {
    const text = 'Date Service Fee Paid Balance\n03/02/2026 90837 Therapy $180.00 $50.00 $130.00';
    expect(parseStatement(text).lines).toMatchObject([{ youOweCents: 130_00 }]);
  });

  it('reads "Adjusted" between payment columns as the discount', () => {
    const text =
      'Code Charge Ins Paid Adjusted You Paid Balance\n99213 200.00 90.00 80.00 0.00 30.00';
    expect(parseStatement(text).lines).toMatchObject([{ discountCents: 80_00 }]);
  });

  it.each([
    'Settle by 04/01/2026 and you pay\n$90.00',
    'A check went out for\n$90.00 on 04/01/2026.',
  ])('does not read the wrapped sentence %j as a line', (text) => {
    expect(parseStatement(text).lines).toEqual([]);
  });

  it('does not read a ZIP code as a procedure code', () => {
    const text = '14 ELM ST\nSALEM OR 97301\nAmount billed: $310.00\nYou owe: $310.00';
    expect(parseStatement(text)).toMatchObject({ lines: [], totalBilledCents: 310_00 });
  });

  it('does not read a heading as the patient name', () => {
    expect(parseStatement('Member name Member ID\nAda Obi K7712044').patientName).toBeUndefined();
  });
});

describe('a claim number', () => {
  it.each([
    ['Patient\nClaim number\nAda Obi\n77120448', '77120448'],
    ['Claim no. 4410 2207 118', '4410 2207 118'],
  ])('is read from %j', (text, claimNumber) => {
    expect(parseStatement(text).claimNumber).toBe(claimNumber);
  });

  it('is undefined when the row below its header lacks a value', () => {
    expect(parseStatement('Member ID  Claim number\nW4471902').claimNumber).toBeUndefined();
  });
});

describe('a denial', () => {
  it('skips the window for continued benefits', () => {
    const text =
      'To keep your benefits during the appeal, you must call within 10 days. You have 60 days to appeal.';
    expect(parseDenial(text).appealWindowDays).toBe(60);
  });

  it('reads a window that answers a question', () => {
    expect(parseDenial('How long do I have to appeal? 90 days.').appealWindowDays).toBe(90);
  });

  it('reads an unlabeled letter date below a labeled date', () => {
    expect(parseDenial('DOB: 05/06/1970\nApril 2, 2026\nDear member,').denialDate).toBe(
      '2026-04-02',
    );
  });

  it('reads a charge that precedes "claim"', () => {
    expect(parseDenial('We denied your $615.00 claim.').totalBilledCents).toBe(615_00);
  });

  it('classifies a drug that must be tried first as step therapy', () => {
    expect(parseDenial('You must first try lisinopril.').denialReason).toBe('step_therapy');
  });
});

describe('a summary of benefits', () => {
  it('reads a maximum whose label excludes drugs', () => {
    const text = 'Out-of-pocket maximum (excludes Part D drugs)\n$4,500 in-network';
    expect(parseBenefitSummary(text).oopMaxCents).toBe(4_500_00);
  });

  it('reads a maximum inside its wrapped question when the deductible is displaced', () => {
    const text =
      '$250\nWhat is the overall deductible?\nWhat is the out-of-pocket $4,500 individual\nlimit for this plan?';
    expect(parseBenefitSummary(text).oopMaxCents).toBe(4_500_00);
  });

  it('reads a column of answers that ends at the next column heading', () => {
    const text =
      'What is the overall deductible?\nAre there other deductibles?\nAnswers\n$900 individual\nNo.\nWhy This Matters';
    expect(parseBenefitSummary(text).deductibleCents).toBe(900_00);
  });
});
