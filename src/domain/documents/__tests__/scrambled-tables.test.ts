import { parseStatement } from '..';
import { createAmounts } from './layouts/layout';

const VISIT_ROW = '04/06/2026 99214 Office visit 300.00 120.00 180.00 150.00 30.00';
const TEST_ROW = '04/06/2026 87880 Strep test 60.00 35.00 25.00 20.00 5.00';
const LINES = [createAmounts(300, 180, 150, 30), createAmounts(60, 25, 20, 5)];

describe('headings that wrap out of order', () => {
  it('places the columns by arithmetic when the share is the last heading', () => {
    const headings =
      'Date of Amount Plan Amount Your Plan Amount You\nService Billed Discounts Allowed Paid Owe';
    expect(parseStatement([headings, VISIT_ROW, TEST_ROW].join('\n')).lines).toMatchObject(LINES);
  });

  it('places the columns from a printed share', () => {
    const headings =
      'Date of Allowed Paid Discount Member\nService Charge Amount Amount Amount Amount';
    const text = [headings, VISIT_ROW, TEST_ROW, 'Total you owe: $35.00'].join('\n');
    expect(parseStatement(text).lines).toMatchObject(LINES);
  });

  it('keeps only the charge when nothing tells the payment from the share', () => {
    const headings = 'Date of Copay Paid Discount\nService Charge Allowed Amount Amount';
    const [line] = parseStatement([headings, VISIT_ROW, TEST_ROW].join('\n')).lines;
    expect([line?.billedCents, line?.planPaidCents, line?.youOweCents]).toEqual([
      300_00,
      undefined,
      undefined,
    ]);
  });

  it('places a sparse row by the row of totals', () => {
    const text = [
      'Service Submitted Plan Deductible Other Plan You',
      'type charges allowance amount insurance paid owe',
      'Office visit 200.00 110.00 88.00 22.00',
      'Knee x-ray 90.00 40.00 32.00 8.00',
      'Totals 290.00 150.00 0.00 120.00 30.00 0.00',
    ].map((line, index) =>
      index < 2
        ? line
            .split(' ')
            .map((word) => word.padEnd(12))
            .join('')
        : line,
    );
    expect(parseStatement(text.join('\n')).lines).toMatchObject([
      { planPaidCents: 22_00 },
      { planPaidCents: 8_00 },
    ]);
  });

  it('takes a rate between the charge and the payment for the allowed amount', () => {
    const text = 'Code Billed Rate Plan paid You owe\n99214 300.00 180.00 150.00 30.00';
    expect(parseStatement(text).lines).toMatchObject([LINES[0]!]);
  });

  it('takes no column for the charge that another exceeds', () => {
    const headings = 'Date of Copay Paid Discount\nService Charge Allowed Amount Amount';
    const text = ['Amount charged $205.00', headings, VISIT_ROW, TEST_ROW].join('\n');
    expect([300_00, undefined]).toContain(parseStatement(text).lines[0]?.billedCents);
  });

  it('keeps the position of a cell printed as .00', () => {
    const text = 'Code Billed Allowed Plan paid You owe\n99214 300.00 180.00 .00 180.00';
    expect(parseStatement(text).lines).toMatchObject([createAmounts(300, 180, 0, 180)]);
  });

  it('pairs the words of two lines of headings that have lost their alignment', () => {
    const headings =
      'Date of Amount Network Paid by Copay Not\nService Charged Savings Plan Covered';
    const text = `${headings}\n04/06/2026 300.00 120.00 150.00 30.00 0.00`;
    expect(parseStatement(text).lines).toMatchObject([LINES[0]!]);
  });

  it('reads a row that takes two lines, like its headings', () => {
    const text =
      'Date Code Charged Allowed\nDescription Plan paid You owe\n04/06/2026 99214 300.00 180.00\nOffice visit 150.00 30.00';
    expect(parseStatement(text).lines).toMatchObject([
      { ...LINES[0], description: 'Office visit' },
    ]);
  });

  it('takes no copay for the allowed amount when the payment is reduced', () => {
    const headings =
      'Date of Copay Paid Member You\nService Charge Allowed Amount Amount Amount Owe';
    const text = `${headings}\n04/06/2026 99214 300.00 180.00 147.00 30.00 0.00 30.00`;
    expect(parseStatement(text).lines[0]?.allowedCents).not.toBe(30_00);
  });

  it('takes no payment from an order that puts a rate after it', () => {
    const text =
      'Description\nCharges Plan\nPaid by\nDeductible\nRate\nOwe\n99214\n300.00\n180.00\n150.00\n30.00\n30.00';
    expect(parseStatement(text).lines[0]?.planPaidCents).not.toBe(180_00);
  });

  it('rejoins a hyphenated heading', () => {
    const text = 'Code Billed Allowed Plan paid Coinsur-\nance\n99214 300.00 180.00 144.00 36.00';
    expect(parseStatement(text).lines[0]?.coinsuranceCents).toBe(36_00);
  });

  it('takes a question for a column without amounts', () => {
    const text =
      'Code Approved? Charged Approved Plan paid You owe\n99214 Yes 300.00 180.00 150.00 30.00';
    expect(parseStatement(text).lines).toMatchObject([LINES[0]!]);
  });
});

describe('a column that is recognized apart from its table', () => {
  it('gives each line its code', () => {
    const text =
      'Itemized\n99214\n87880\nOffice visit $300.00\nStrep test $60.00\nTotal charges $360.00';
    expect(parseStatement(text).lines).toMatchObject([{ code: '99214' }, { code: '87880' }]);
  });

  it('gives no line a code when there are fewer codes than lines', () => {
    const text =
      'Itemized\n99214\n87880\nSeen today\nOffice visit $300.00\nGauze $5.00\nStrep test $60.00\nTotal charges $365.00';
    expect(parseStatement(text).lines.map(({ code }) => code)).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  it('reads the charges that sum to the amount below them, and the totals after it', () => {
    const text = [
      'Description',
      'Office visit',
      'Strep test',
      'Total charges',
      'Insurance payments',
      'Amount due',
      'Qty',
      'Amount',
      '$300.00',
      '$60.00',
      '$360.00',
      '-$290.00',
      '$70.00',
    ];
    expect(parseStatement(text.join('\n'))).toMatchObject({
      lines: [
        { description: 'Office visit', billedCents: 300_00 },
        { description: 'Strep test', billedCents: 60_00 },
      ],
      totalBilledCents: 360_00,
      youOweCents: 70_00,
    });
  });

  it('reads a row across a percentage that has no sign', () => {
    const text = 'Code\nCharged\nAllowed\nPct\nPlan paid\n97110\n130.00\n70.00\n80\n56.00';
    expect(parseStatement(text).lines).toMatchObject([createAmounts(130, 70, 56)]);
  });

  it('takes a stack of two totals for no column', () => {
    const text =
      'Code\n99214\n87880\nCharge\n$300.00\n$60.00\nTotal charges\nAmount due\n$360.00\n$360.00';
    expect(parseStatement(text)).toMatchObject({ totalBilledCents: 360_00, youOweCents: 360_00 });
  });

  it('rejoins cents that are recognized as lines of their own', () => {
    expect(parseStatement('Total charges\n1,300\n00\nBalance due\n1,040\n25').youOweCents).toBe(
      1_040_25,
    );
  });

  it('gives a code in parentheses to the line above it', () => {
    const text =
      'Service\nCharge\nOffice visit\n$300.00\n(code 99214)\nStrep test\n$60.00\n(code 87880)';
    expect(parseStatement(text).lines).toMatchObject([{ code: '99214' }, { code: '87880' }]);
  });
});
