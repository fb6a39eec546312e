import { completeStatement, type EobLine, type EobStatement, type ExtractedLine } from '..';
import { createExtraction, createLine, createStatement } from './fixtures';

const TEXT = 'Office visit 99214 $250.00 less 70.00, plan paid $144.00. Lab S95.00 6O.00';

function createDocument(overrides: Partial<EobStatement> = {}): {
  text: string;
  parsed: EobStatement;
} {
  return { text: TEXT, parsed: createStatement({ lines: [createLine()], ...overrides }) };
}

function completeFirstLine(extracted: Partial<ExtractedLine>): EobLine | undefined {
  const extraction = createExtraction([{ parsedIndex: 0, ...extracted }]);
  return completeStatement(createDocument(), extraction).lines[0];
}

describe('the lines of completeStatement', () => {
  it('are the parser’s lines before the model answers', () => {
    expect(completeStatement(createDocument(), null).lines).toEqual([createLine()]);
  });

  it('keep a parsed amount that the model contradicts', () => {
    expect(completeFirstLine({ billedCents: 0 })?.billedCents).toBe(250_00);
  });

  it('take a missing amount that is printed in the document', () => {
    expect(completeFirstLine({ planPaidCents: 144_00 })).toMatchObject({
      planPaidCents: 144_00,
      unverifiedKeys: [],
    });
  });

  it('accept amounts derived from a printed discount and payment', () => {
    const line = completeFirstLine({
      allowedCents: 180_00,
      planPaidCents: 144_00,
      youOweCents: 36_00,
    });
    expect(line?.unverifiedKeys).toEqual([]);
  });

  it('mark an amount that is neither printed nor derived', () => {
    const line = completeFirstLine({ planPaidCents: 144_00, youOweCents: 41_00 });
    expect(line?.unverifiedKeys).toEqual(['youOweCents']);
  });

  it('mark two invented amounts that only agree with each other', () => {
    const line = completeFirstLine({
      allowedCents: 200_00,
      planPaidCents: 144_00,
      youOweCents: 56_00,
    });
    expect(line?.unverifiedKeys).toEqual(['allowedCents', 'youOweCents']);
  });

  it('drop a code that the document does not print', () => {
    expect(completeFirstLine({ code: '99215' })?.code).toBeUndefined();
  });

  it('include a missed line whose amounts have OCR confusions', () => {
    const extraction = createExtraction([{ billedCents: 95_00, planPaidCents: 60_00 }]);
    expect(completeStatement(createDocument(), extraction).lines[1]).toMatchObject({
      source: 'model',
      unverifiedKeys: [],
    });
  });

  it('exclude new lines when the parsed lines match the printed total', () => {
    const document = createDocument({ totalBilledCents: 250_00 });
    expect(
      completeStatement(document, createExtraction([{ billedCents: 95_00 }])).lines,
    ).toHaveLength(1);
  });

  it('exclude a parsed line that the model repeats without its index', () => {
    const extraction = createExtraction([{ billedCents: 250_00 }]);
    expect(completeStatement(createDocument(), extraction).lines).toHaveLength(1);
  });

  it('are the user’s lines after an edit', () => {
    const lines = [createLine({ billedCents: 99_00, source: 'user' })];
    expect(completeStatement(createDocument(), createExtraction([]), { lines }).lines).toBe(lines);
  });
});

describe('the amount owed of completeStatement', () => {
  it('is the printed total, whatever the model says', () => {
    const extraction = createExtraction([], { youOweCents: 0 });
    expect(completeStatement(createDocument({ youOweCents: 36_00 }), extraction)).toMatchObject({
      youOweCents: 36_00,
      youOweOrigin: 'document',
    });
  });

  it('is the sum of the lines without a printed total', () => {
    const lines = [createLine({ youOweCents: 30_00 }), createLine({ youOweCents: 15_00 })];
    expect(completeStatement(createDocument({ lines }), null)).toMatchObject({
      youOweCents: 45_00,
      youOweOrigin: 'calculated',
    });
  });

  it('is unverified when only the model states it', () => {
    const extraction = createExtraction([], { youOweCents: 12_34 });
    expect(completeStatement(createDocument(), extraction).youOweOrigin).toBe('unverified');
  });

  it('is unknown, not zero, when nothing states it', () => {
    expect(completeStatement(createDocument(), null).youOweCents).toBeUndefined();
  });

  it('is the user’s correction over the printed total', () => {
    const document = createDocument({ youOweCents: 536_00 });
    expect(completeStatement(document, null, { youOweCents: 36_00 }).youOweCents).toBe(36_00);
  });
});
