import { parseStatement, suggestDocumentKind, toLineItemDrafts } from '..';
import { sumLineAmounts } from '../../bills';

function listWarningKinds(text: string): string[] {
  return parseStatement(text).warnings.map(({ kind }) => kind);
}

describe('misread amounts', () => {
  const dollarSignAsFive = '99213 Office visit 5150.00\nTotal $150.00';
  const extraZero = 'Surgery $60000.00\nTotal $6000.00';
  const lostCents = 'Gauze 1.25\nTape 2.00\nTotal: 3';

  it.each([dollarSignAsFive, extraZero, lostCents])('warns of a mismatch in %j', (text) => {
    expect(listWarningKinds(text)).toContain('total_mismatch');
  });

  it.each([dollarSignAsFive, extraZero])('leaves the inflated line blank in %j', (text) => {
    expect(parseStatement(text).lines.map((line) => line.billedCents)).toEqual([undefined]);
  });

  it('leaves a total that lost its cents blank', () => {
    expect(parseStatement(lostCents).totalBilledCents).toBeUndefined();
  });

  it('leaves an amount due blank when the payments show its first digit is a dollar sign', () => {
    const text = 'Total charges $905.00\nInsurance paid $825.00\nAmount due 580.00';
    expect(parseStatement(text).youOweCents).toBeUndefined();
  });

  it('leaves a cell blank when its row adds up without the first digit', () => {
    const text = 'Code Billed Allowed Plan paid You owe\n99213 $950.00 $100.00 $80.00 520.00';
    expect(parseStatement(text).lines[0]?.youOweCents).toBeUndefined();
  });

  it('keeps the amounts of a row that really does not add up', () => {
    const text = 'Code Billed Allowed Plan paid You owe\n99213 $150.00 $100.00 $80.00 $45.00';
    expect(parseStatement(text).lines[0]).toMatchObject({
      planPaidCents: 80_00,
      youOweCents: 45_00,
    });
  });

  it('leaves the amount due blank when the stub disagrees with the summary', () => {
    expect(parseStatement('Amount due $80.00\nAmount due $30.00').youOweCents).toBeUndefined();
  });
});

describe('amounts', () => {
  it('joins a label to the amount on the next line', () => {
    expect(parseStatement('Amount due\n$80.00').youOweCents).toBe(80_00);
  });

  it('pairs no labels with amounts when one amount is missing', () => {
    const text = 'Total charges\nAdjustments\nAmount due\n$205.00\n$125.00';
    expect(parseStatement(text).youOweCents).toBeUndefined();
  });

  it('nets a reversal against its charges', () => {
    const { lines } = parseStatement('75710 68.80\n75710 (68.80)\n75710 68.80');
    expect(sumLineAmounts(toLineItemDrafts(lines), 'billedCents')).toBe(68_80);
  });

  it('adds the deductible and the coinsurance into the share of a line', () => {
    const text = 'Code Billed Deductible Coinsurance\nB4154 328.50 110.00 5.13';
    expect(parseStatement(text).lines[0]?.youOweCents).toBe(115_13);
  });

  it('does not take a diagnosis code for an amount', () => {
    expect(
      parseStatement('99213 Office visit, diagnosis S72.00 $150.00').lines[0]?.billedCents,
    ).toBe(150_00);
  });

  it('does not take a ZIP code for a procedure code', () => {
    expect(parseStatement('Kent, OH 44240 $150.00').lines).toEqual([]);
  });
});

describe('dates and numbers', () => {
  it.each([
    '3/4/26',
    '03-04-2026',
    '03.04.2026',
    '2026/03/04',
    'March 4th, 2026',
    '4 Mar 2026',
    '04-MAR-26',
  ])('reads the date %s', (date) => {
    expect(parseStatement(`Date of service: ${date}`).serviceDate).toBe('2026-03-04');
  });

  it('leaves an impossible date blank', () => {
    expect(parseStatement('Date of service: 02/30/2026').serviceDate).toBeUndefined();
  });

  it('leaves an ambiguous date blank in a document that puts the day first', () => {
    const text = 'Statement date: 25/03/2026\nDate of service: 04/03/2026';
    expect(parseStatement(text).serviceDate).toBeUndefined();
  });

  it('does not take the first value under a row of labels for the claim number', () => {
    expect(parseStatement('Member ID  Claim number\nW4471902  88120447').claimNumber).toBe(
      '88120447',
    );
  });
});

describe('toLineItemDrafts', () => {
  it('marks a negative line as a credit with a positive amount', () => {
    const [draft] = toLineItemDrafts(parseStatement('75710 (68.80)').lines);
    expect(draft).toMatchObject({ billedCents: 68_80, isCredit: true });
  });

  it('omits a line whose charge is unknown', () => {
    expect(toLineItemDrafts([{ description: 'Visit', remarkCodes: [], isDenied: false }])).toEqual(
      [],
    );
  });
});

it('suggests no kind for unrelated text', () => {
  expect(suggestDocumentKind('Eggs, milk and two lemons')).toBeUndefined();
});
