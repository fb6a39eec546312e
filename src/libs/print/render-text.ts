import { GUIDANCE_LINE } from '@/domain/tool';

import type { PrintBlock, PrintDocument } from './document';

function appendDetail(text: string, detail: string | undefined): string {
  return detail ? `${text} (${detail})` : text;
}

function renderBlock(block: PrintBlock): (string | undefined)[] {
  switch (block.kind) {
    case 'summary':
      return [`${block.label}: ${block.figure}`, block.caption];
    case 'notice':
      return [block.title, block.text];
    case 'rows':
      return block.rows.map((row) => appendDetail(`${row.label}: ${row.value}`, row.detail));
    case 'table':
      return [block.header, ...block.rows, block.footer].map((cells) => cells?.join(' | '));
    case 'list':
      return block.items.map(
        (item, index) => `${block.isNumbered ? `${index + 1}.` : '•'} ${item}`,
      );
    case 'checklist':
      return block.items.map(({ text, detail, isChecked }) =>
        appendDetail(`${isChecked ? '[x]' : '[ ]'} ${text}`, detail),
      );
    case 'columns':
      return block.columns.flat().flatMap(renderBlock);
    default:
      return [block.text];
  }
}

/** Renders `document` for the clipboard. */
export function renderPrintText({ title, isLetter, blocks }: PrintDocument): string {
  const paragraphs = blocks.map((block) => renderBlock(block).filter(Boolean).join('\n'));
  return (isLetter ? paragraphs : [title, ...paragraphs, GUIDANCE_LINE])
    .filter(Boolean)
    .join('\n\n');
}
