import { getAdjustmentCode, GROUP_CODE_MEANINGS } from '../appeals';
import type { Remark } from '../documents';
import type { EobExtraction } from './types';

export type ExplainedRemark = {
  code: string;
  meaning: string;
  /** Who is responsible for the amount, for a standard code with a group. */
  note: string | null;
  source: 'table' | 'model' | 'document' | 'unknown';
};

function explainRemark(remark: Remark, modelMeaning: string | undefined): ExplainedRemark {
  const { code, text } = remark;
  const standard = getAdjustmentCode(code);
  // Without its group, `1` or `45` may be the insurer's own footnote number.
  if (standard?.group) {
    const note = GROUP_CODE_MEANINGS[standard.group];
    return { code, meaning: standard.meaning, note, source: 'table' };
  }
  if (modelMeaning) return { code, meaning: modelMeaning, note: null, source: 'model' };
  if (text) return { code, meaning: text, note: null, source: 'document' };
  return { code, meaning: 'Ask your insurer what this code means.', note: null, source: 'unknown' };
}

/** Explains each remark code that the document prints. A code that only the model names is dropped. */
export function explainRemarks(
  document: { text: string; remarks: readonly Remark[] },
  modelRemarks: EobExtraction['remarks'],
): ExplainedRemark[] {
  const remarksByCode = new Map(document.remarks.map((remark) => [remark.code, remark]));
  const words = new Set(document.text.split(/[^\w-]+/));
  for (const { code } of modelRemarks) {
    if (!remarksByCode.has(code) && words.has(code)) remarksByCode.set(code, { code });
  }
  return [...remarksByCode.values()].map((remark) =>
    explainRemark(remark, modelRemarks.find(({ code }) => code === remark.code)?.meaning),
  );
}
