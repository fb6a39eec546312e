import type { LineItemDraft } from '../bill';
import { findAppealTerms } from './denial/appeal-window';
import { findDenialReason } from './denial/reason';
import { readStatement } from './statement/read-statement';
import { createSource } from './text/source';
import type { ParsedStatement, StatementLine } from './types';

/** Reads an EOB or a bill. See docs/bills.md for the layouts and the checks. */
export function parseStatement(text: string): ParsedStatement {
  const source = createSource(text);
  const statement = readStatement(source);
  const isDenied =
    statement.lines.some((line) => line.isDenied) ||
    /\b(?:denied|denial (?:code|reason)|not paid)\b/i.test(source.frontMatter);
  return {
    ...statement,
    denialReason: isDenied ? findDenialReason(source, statement.remarks).denialReason : undefined,
    appealWindowDays: findAppealTerms(source).appealWindowDays,
  };
}

function toMagnitude(cents: number | undefined): number | null {
  return cents === undefined ? null : Math.abs(cents);
}

/** Converts parsed lines to line items. A line whose charge is unknown is omitted. */
export function toLineItemDrafts(lines: readonly StatementLine[]): LineItemDraft[] {
  return lines.flatMap(({ billedCents, ...line }) =>
    billedCents === undefined
      ? []
      : {
          code: line.code ?? null,
          modifier: line.modifier ?? null,
          description: line.description,
          serviceDate: line.serviceDate ?? null,
          units: line.units ?? 1,
          billedCents: Math.abs(billedCents),
          allowedCents: toMagnitude(line.allowedCents),
          planPaidCents: toMagnitude(line.planPaidCents),
          otherPaidCents: toMagnitude(line.otherPaidCents),
          youOweCents: toMagnitude(line.youOweCents),
          isDenied: line.isDenied,
          isCredit: billedCents < 0,
          flag: null,
        },
  );
}
