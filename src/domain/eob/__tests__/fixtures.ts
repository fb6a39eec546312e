import type { EobExtraction, EobLine, EobStatement, ExtractedLine } from '..';

export function createLine(overrides: Partial<EobLine> = {}): EobLine {
  return {
    description: 'Office visit',
    billedCents: 250_00,
    remarkCodes: [],
    isDenied: false,
    source: 'parser',
    unverifiedKeys: [],
    ...overrides,
  };
}

export function createStatement(overrides: Partial<EobStatement> = {}): EobStatement {
  return { lines: [], remarks: [], warnings: [], ...overrides };
}

export function createExtraction(
  lines: Partial<ExtractedLine>[],
  overrides: Partial<EobExtraction> = {},
): EobExtraction {
  return {
    lines: lines.map((line) => ({ description: 'Service', isDenied: false, ...line })),
    remarks: [],
    ...overrides,
  };
}
