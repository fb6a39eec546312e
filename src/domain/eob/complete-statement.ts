import type { LineAmounts, ParsedStatement, StatementLine } from '../documents';
import { findPrintedAmounts } from '../printed-amounts';
import { sumStatementLines } from './totals';
import {
  EOB_AMOUNT_KEYS,
  type EobEdits,
  type EobExtraction,
  type EobLine,
  type EobStatement,
  type ExtractedLine,
} from './types';
import { findUnverifiedKeys } from './verification';

type Source = { text: string; printedAmounts: ReadonlySet<number> };

function completeLine(
  parsed: StatementLine,
  extracted: ExtractedLine | undefined,
  source: Source,
): EobLine {
  const suggested: LineAmounts = {};
  for (const key of EOB_AMOUNT_KEYS) {
    const cents = extracted?.[key];
    if (parsed[key] === undefined && cents !== undefined) suggested[key] = cents;
  }
  const printedCode =
    extracted?.code && source.text.includes(extracted.code) ? extracted.code : undefined;
  return {
    ...parsed,
    ...suggested,
    description: parsed.description || (extracted?.description ?? ''),
    code: parsed.code ?? printedCode,
    source: 'parser',
    unverifiedKeys: findUnverifiedKeys(parsed, suggested, source.printedAmounts),
  };
}

function createModelLine(extracted: ExtractedLine, source: Source): EobLine {
  const emptyLine = {
    description: '',
    serviceDate: extracted.serviceDate,
    remarkCodes: [],
    isDenied: extracted.isDenied,
  };
  return { ...completeLine(emptyLine, extracted, source), source: 'model' };
}

/** Returns the model's new lines, unless the parser's lines already account for the claim. */
function findMissedLines(
  parsed: ParsedStatement,
  extractedLines: readonly ExtractedLine[],
): ExtractedLine[] {
  const parsedTotalCents = sumStatementLines(parsed.lines, 'billedCents');
  if (parsedTotalCents !== undefined && parsedTotalCents === parsed.totalBilledCents) return [];

  // A model may repeat a parser's line without its index, which would double the charge.
  const referencedIndexes = new Set(extractedLines.map((line) => line.parsedIndex));
  const unreferencedAmounts = parsed.lines
    .filter((_, index) => !referencedIndexes.has(index))
    .map((line) => line.billedCents);
  return extractedLines.filter((line) => {
    if (line.parsedIndex !== undefined || line.billedCents === undefined) return false;
    const repeatedIndex = unreferencedAmounts.indexOf(line.billedCents);
    if (repeatedIndex >= 0) unreferencedAmounts.splice(repeatedIndex, 1);
    return repeatedIndex < 0;
  });
}

function mergeLines(
  parsed: ParsedStatement,
  extractedLines: readonly ExtractedLine[],
  source: Source,
): EobLine[] {
  const extractedByIndex = new Map(extractedLines.map((line) => [line.parsedIndex, line]));
  return [
    ...parsed.lines.map((line, index) => completeLine(line, extractedByIndex.get(index), source)),
    ...findMissedLines(parsed, extractedLines).map((line) => createModelLine(line, source)),
  ];
}

type YouOwe = Pick<EobStatement, 'youOweCents' | 'youOweOrigin'>;

/** Falls back from the lines' sum to the model's total, for a document whose total was not read. */
function inferYouOwe(
  lines: readonly EobLine[],
  modelCents: number | undefined,
  source: Source,
): YouOwe {
  const lineTotalCents = sumStatementLines(lines, 'youOweCents');
  if (lineTotalCents !== undefined) {
    const isUnverified = lines.some((line) => line.unverifiedKeys.includes('youOweCents'));
    return {
      youOweCents: Math.max(0, lineTotalCents),
      youOweOrigin: isUnverified ? 'unverified' : 'calculated',
    };
  }
  if (modelCents === undefined) return {};
  const youOweOrigin = source.printedAmounts.has(modelCents) ? 'document' : 'unverified';
  return { youOweCents: modelCents, youOweOrigin };
}

function getStatedYouOwe(parsed: ParsedStatement, edits: EobEdits): YouOwe | undefined {
  if (edits.youOweCents !== undefined) {
    return { youOweCents: edits.youOweCents, youOweOrigin: 'user' };
  }
  if (parsed.youOweCents === undefined) return undefined;
  return { youOweCents: parsed.youOweCents, youOweOrigin: 'document' };
}

/**
 * Combines the three readings of an EOB. The user's edits come first, then the parser's values;
 * the model only fills gaps, so text in the document that misleads it overrides nothing.
 */
export function completeStatement(
  document: { text: string; parsed: ParsedStatement },
  extraction: EobExtraction | null,
  edits: EobEdits = {},
): EobStatement {
  const { text, parsed } = document;
  const source = { text, printedAmounts: findPrintedAmounts(text) };
  const lines = edits.lines ?? mergeLines(parsed, extraction?.lines ?? [], source);
  const modelDeductibleCents = extraction?.deductibleCents ?? NaN;
  const printedDeductibleCents = source.printedAmounts.has(modelDeductibleCents)
    ? modelDeductibleCents
    : undefined;
  return {
    ...parsed,
    ...(getStatedYouOwe(parsed, edits) ?? inferYouOwe(lines, extraction?.youOweCents, source)),
    lines,
    deductibleCents: sumStatementLines(lines, 'deductibleCents') ?? printedDeductibleCents,
  };
}
