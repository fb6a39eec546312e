import type { Source } from './text/source';
import type { Remark } from './types';

const ADJUSTMENT_CODE_PATTERN =
  /\b(CO|PR|OA|PI)[- ]?(B?\d{1,3})\b(?![.,/-]\d|%)|\b(CARC)[ :#]{1,3}(B?\d{1,3})\b/gi;
const DEFINITION_PATTERN =
  /^(?:(?:remarks?|reason|notes?|denial|message)(?: codes?)?s?:? )?[*[(]?((?:CO|PR|OA|PI)[- ]?B?\d{1,3}|[A-Z\d]{1,4})[\])]?(?: ?[-:=] ?| )([a-z].{8,})/i;
const MAX_REMARK_LENGTH = 300;

/** Returns claim adjustment codes in one spelling: `CO-45`, or `45` when no group is printed. */
export function findAdjustmentCodes(text: string): string[] {
  return [...text.matchAll(ADJUSTMENT_CODE_PATTERN)].map((match) =>
    (match[1] ? `${match[1]}-${match[2]}` : match[4]!).toUpperCase(),
  );
}

/** Returns the remark codes of a row: adjustment codes, starred codes, and codes after its amounts. */
export function findRowRemarkCodes(rowText: string, noteText: string): string[] {
  if (noteText.trim() === '' && !/\*|\b(?:CO|PR|OA|PI)/i.test(rowText)) return [];
  const starred = rowText.match(/(?<=\*)[A-Z\d]{1,4}\b/gi) ?? [];
  const notes = noteText
    .replace(ADJUSTMENT_CODE_PATTERN, ' ')
    .split(/[\s,*[\]()]+/)
    .filter(
      (word) =>
        /^(?:[A-Z]{1,3}|[A-Za-z]{0,2}\d{1,3}[A-Z]?)$/.test(word) &&
        !/^(?:YES|NO|NOT|IN|OUT)$/.test(word),
    );
  const codes = [...findAdjustmentCodes(`${rowText} ${noteText}`), ...starred, ...notes];
  return [...new Set(codes.map((code) => code.toUpperCase()))];
}

/** Lists `rowCodes` and every adjustment code in `source`, with the explanation printed for each. */
export function readRemarks(source: Source, rowCodes: string[]): Remark[] {
  const codes = new Set([...rowCodes, ...findAdjustmentCodes(source.text)]);
  if (codes.size === 0) return [];
  const textsByCode = new Map<string, string>();
  for (const { text } of source.lines) {
    const [, printedCode, explanation] =
      DEFINITION_PATTERN.exec(text.slice(0, MAX_REMARK_LENGTH)) ?? [];
    if (!printedCode || !explanation || /\d\.\d\d \S*\d\.\d\d/.test(explanation)) continue;
    const code = findAdjustmentCodes(printedCode)[0] ?? printedCode.toUpperCase();
    if (codes.has(code) && !textsByCode.has(code)) textsByCode.set(code, explanation);
  }
  return [...codes].map((code) => ({ code, text: textsByCode.get(code) }));
}
