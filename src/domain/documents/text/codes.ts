import { repairDigits } from './ocr-repair';

const CODE_LENGTH = 5;
const PROCEDURE_CODE = String.raw`(\d{4}[\dFTU]|[A-EGHJ-MP-V][\dO]{4}|\d[\dOIl]{4})`;
/** A side, a component, a rental or an ambulance's origin and destination, printed without a space. */
const JOINED_MODIFIER = String.raw`(?:LT|RT|TC|NU|RR|QW|(?<=A0\d{3})[A-Z]{2})\b`;
const LABELED_CODE_PATTERN = new RegExp(
  String.raw`\b(?:cpt|hcpcs|cdt|procedure|proc)(?:/hcpcs)?(?: codes?)?[\s:#(-]{0,4}${PROCEDURE_CODE}\b`,
  'gi',
);
const CODE_PATTERN = new RegExp(
  String.raw`(?<![\w$.,#]|(?<!cpt|hcpcs)-)${PROCEDURE_CODE}(?:(?=${JOINED_MODIFIER})|(?!\w))(?![.,]\d|-\d{3})`,
  'gi',
);
const MODIFIER_PATTERN =
  /^(?:[-:]?([A-Z\d]{2})\b|[ ,(]{1,2}(?:mod(?:ifier)?:? ?([A-Z\d]{2})\b|(LT|RT|TC|G[NOPTQ]|X[EPSU]|QW|NU|RR|[FT][1-9A]|E[1-4])\b|(2[456]|5[0-9]|7[6-9]|9[15])(?= [A-Z]{3})))/i;
/** A ZIP code follows a state; an identifier follows its label; a house number precedes a street. */
const NON_CODE_PREFIX_PATTERN =
  /(?:, [A-Z]{2}|\b(?:box|zip|suite|group|account|acct|claim|member|invoice|id|mrn|npi|rx|ref|number|no)[.:# ]{0,3}) ?$/i;
const STREET_PATTERN =
  /^(?: \w+){1,3} (?:st|street|rd|road|ave|avenue|blvd|drive|lane|way|pkwy)\b/i;
const DIAGNOSIS_CODE_PATTERN =
  /\b([A-TV-Z]\d\d\.[\dX][\dA-Z]{0,3})\b|\b(?:diagnosis|icd-?10|dx)(?: codes?)?[\s:(]{1,3}([A-TV-Z]\d\d)\b(?!\.\d)/gi;

export type ProcedureCode = { code: string; modifier?: string; matchedText: string };

function repairCode(printed: string): string {
  if (/^\d+$/.test(printed)) return printed;
  return (
    printed[0]!.toUpperCase() + repairDigits(printed.slice(1).replace(/[iL]/g, 'l')).toUpperCase()
  );
}

/** Returns the CPT, HCPCS and dental codes in `text`, in printed order. */
export function findProcedureCodes(text: string): ProcedureCode[] {
  const codes: ProcedureCode[] = [];
  if (text.length < CODE_LENGTH) return codes;
  if (!/\d/.test(text)) return codes;
  for (let match = CODE_PATTERN.exec(text); match; match = CODE_PATTERN.exec(text)) {
    const before = text.slice(Math.max(0, match.index - 12), match.index);
    const after = text.slice(match.index + CODE_LENGTH, match.index + 45);
    if (NON_CODE_PREFIX_PATTERN.test(before) || STREET_PATTERN.test(after)) continue;
    if (!/\d.*\d.*\d/.test(match[0])) continue;
    const modifier = MODIFIER_PATTERN.exec(after);
    codes.push({
      code: repairCode(match[0]),
      modifier: modifier?.slice(1).find(Boolean)?.toUpperCase(),
      matchedText: match[0] + (modifier?.[0] ?? ''),
    });
  }
  return codes;
}

/** Returns the codes that `text` labels as procedure codes, as in `CPT 72148`. */
export function findLabeledProcedureCodes(text: string): string[] {
  return [...text.matchAll(LABELED_CODE_PATTERN)].map((match) => repairCode(match[1]!));
}

export function findDiagnosisCodes(text: string): string[] {
  const codes = [...text.matchAll(DIAGNOSIS_CODE_PATTERN)]
    .map((match) => (match[1] ?? match[2]!).toUpperCase())
    // `S75.00` is a misread `$75.00` far more often than an injury code, which has a final letter.
    .filter((code) => !/^S\d\d\.\d\d$/.test(code));
  return [...new Set(codes)];
}
