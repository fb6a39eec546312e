import type { Placeholders } from '@/domain/redaction';

/** Everything in a request, worded for the user. */
export type SendPreview = {
  /** Redacted, exactly as sent. */
  texts: { label: string; text: string }[];
  /** The numbers and choices. */
  values: string[];
  placeholders: Placeholders;
};

export type PreviewRow = { kind: 'heading' | 'text' | 'value'; text: string };

/** Splits `text` at white space into pieces of about `length` characters, keeping tokens whole. */
export function splitText(text: string, length: number): string[] {
  return text.match(new RegExp(`\\S[^]{0,${length}}\\S*`, 'g')) ?? [];
}

const ROW_LENGTH = 400;

/** Flattens `preview` into short rows, so a list can virtualize a long document. */
export function listPreviewRows({ texts, values }: SendPreview): PreviewRow[] {
  const rows: PreviewRow[] = [];
  texts.forEach(({ label, text }, index) => {
    if (label !== texts[index - 1]?.label) rows.push({ kind: 'heading', text: label });
    for (const piece of text.split(/\r?\n/).flatMap((line) => splitText(line, ROW_LENGTH))) {
      rows.push({ kind: 'text', text: piece });
    }
  });
  if (values.length > 0) rows.push({ kind: 'heading', text: 'Amounts and choices' });
  return [...rows, ...values.map((text): PreviewRow => ({ kind: 'value', text }))];
}
