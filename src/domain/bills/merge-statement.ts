import type { BillDraft, LineItemDraft } from '../bill';
import { toLineItemDrafts, type ParsedStatement } from '../documents';
import { sumLineAmounts } from './line-amounts';

export type BillContent = { bill: BillDraft; lines: LineItemDraft[] };

export type StatementKind = 'bill' | 'eob';

function isCompatible(first: string | null, second: string | null): boolean {
  return first === null || second === null || first.toUpperCase() === second.toUpperCase();
}

function isSameService(saved: LineItemDraft, read: LineItemDraft): boolean {
  return (
    saved.isCredit === read.isCredit &&
    isCompatible(saved.code, read.code) &&
    isCompatible(saved.modifier, read.modifier) &&
    isCompatible(saved.serviceDate, read.serviceDate)
  );
}

/** The insurer's figures come from the EOB; the bill only fills those that are unknown. */
function mergeLine(saved: LineItemDraft, read: LineItemDraft, kind: StatementKind): LineItemDraft {
  const [preferred, fallback] = kind === 'eob' ? [read, saved] : [saved, read];
  return {
    ...saved,
    code: saved.code ?? read.code,
    modifier: saved.modifier ?? read.modifier,
    description: saved.description || read.description,
    serviceDate: saved.serviceDate ?? read.serviceDate,
    billedCents: fallback.billedCents,
    allowedCents: preferred.allowedCents ?? fallback.allowedCents,
    planPaidCents: preferred.planPaidCents ?? fallback.planPaidCents,
    otherPaidCents: preferred.otherPaidCents ?? fallback.otherPaidCents,
    youOweCents: preferred.youOweCents ?? fallback.youOweCents,
    isDenied: preferred.isDenied,
  };
}

/** Pairs each read line with at most one saved line, so that a duplicate stays visible. */
function mergeLines(
  savedLines: readonly LineItemDraft[],
  readLines: LineItemDraft[],
  kind: StatementKind,
): { merged: LineItemDraft[]; unmatched: LineItemDraft[] } {
  const merged = [...savedLines];
  const usedIndexes = new Set<number>();
  const pairLines = (
    lines: LineItemDraft[],
    isMatch: (saved: LineItemDraft, read: LineItemDraft) => boolean,
  ): LineItemDraft[] =>
    lines.filter((read) => {
      const index = savedLines.findIndex(
        (saved, savedIndex) =>
          !usedIndexes.has(savedIndex) && isMatch(saved, read) && isSameService(saved, read),
      );
      if (index < 0) return true;
      usedIndexes.add(index);
      merged[index] = mergeLine(savedLines[index]!, read, kind);
      return false;
    });
  const unequal = pairLines(readLines, (saved, read) => saved.billedCents === read.billedCents);
  const unmatched = pairLines(unequal, (saved, read) => saved.code !== null && read.code !== null);
  return { merged, unmatched };
}

/**
 * Adds what was read from a bill or an EOB to `content`. An EOB never changes what the provider
 * asks for, and merging the same statement again changes nothing.
 */
export function mergeStatement(
  { bill, lines }: BillContent,
  statement: ParsedStatement,
  kind: StatementKind,
): BillContent {
  const { merged, unmatched } = mergeLines(lines, toLineItemDrafts(statement.lines), kind);
  const shared = {
    ...bill,
    provider: bill.provider || (statement.provider ?? ''),
    serviceDate: bill.serviceDate ?? statement.serviceDate ?? null,
    denied: bill.denied || statement.lines.some((line) => line.isDenied && line.youOweCents),
  };
  if (kind === 'bill') {
    return {
      bill: {
        ...shared,
        dueDate: statement.dueDate ?? bill.dueDate,
        totalCents: statement.totalBilledCents ?? bill.totalCents,
        owedCents: statement.youOweCents ?? bill.owedCents,
      },
      lines: [...merged, ...unmatched],
    };
  }

  // An EOB may group the same charges differently; adding its lines would count them twice.
  const isItemized =
    bill.owedCents !== null &&
    lines.length > 0 &&
    sumLineAmounts(lines, 'billedCents') === bill.totalCents;
  return {
    bill: {
      ...shared,
      totalCents: bill.totalCents ?? statement.totalBilledCents ?? null,
      eobOwedCents: statement.youOweCents ?? bill.eobOwedCents,
    },
    lines: isItemized ? merged : [...merged, ...unmatched],
  };
}
