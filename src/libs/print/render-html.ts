import { GUIDANCE_LINE } from '@/domain/tool';

import { markdownParser } from '../markdown';
import type { PrintBlock, PrintDocument } from './document';
import { html, type Html } from './html';
import { PRINT_STYLESHEET } from './stylesheet';

/** Blocks every script and remote resource, whatever the text contains. */
const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

function renderDetail(detail: string | undefined): Html {
  return html`${detail && html`<div class="note">${detail}</div>`}`;
}

function renderTableRow(cells: readonly (string | Html)[]): Html {
  // prettier-ignore
  return html`<tr>${cells.map((cell) => html`<td>${cell}</td>`)}</tr>`;
}

// prettier-ignore
function renderBlock(block: PrintBlock): Html {
  switch (block.kind) {
    case 'summary':
      return html`<div class="summary">${block.label}<div class="figure">${block.figure}</div>${block.caption}</div>`;
    case 'heading':
      return html`<h2>${block.text}</h2>`;
    case 'paragraph':
      return html`<p class="text">${block.text}</p>`;
    case 'note':
      return html`<p class="note">${block.text}</p>`;
    case 'notice':
      return html`<div class="notice"><b>${block.title}</b><br>${block.text}</div>`;
    case 'markdown':
      return { markup: markdownParser.render(block.text) };
    case 'rows':
      return html`<table>${block.rows.map(({ label, detail, value }) =>
        renderTableRow([html`${label}${renderDetail(detail)}`, html`<b>${value}</b>`]))}</table>`;
    case 'table':
      return html`<table>
        <thead><tr>${block.header.map((cell) => html`<th>${cell}</th>`)}</tr></thead>
        <tbody>${block.rows.map(renderTableRow)}</tbody>
        <tfoot>${block.footer && renderTableRow(block.footer)}</tfoot>
      </table>`;
    case 'list': {
      const items = block.items.map((item) => html`<li>${item}</li>`);
      return block.isNumbered ? html`<ol>${items}</ol>` : html`<ul>${items}</ul>`;
    }
    case 'checklist':
      return html`<ul class="checklist">${block.items.map(({ text, detail, isChecked }) =>
        html`<li><span class="box">${isChecked && '✓'}</span><div>${text}${renderDetail(detail)}</div></li>`)}</ul>`;
    case 'columns':
      return html`<div class="columns">${block.columns.map((column) => html`<div>${column.map(renderBlock)}</div>`)}</div>`;
    case 'html':
      return block.html;
  }
}

// prettier-ignore
export function renderPrintHtml({ title, subtitle, isLetter, blocks }: PrintDocument): string {
  const header = html`<header><div><h1>${title}</h1>${renderDetail(subtitle)}</div><span class="brand">Evenbill</span></header>`;
  const footer = html`<footer class="note">${GUIDANCE_LINE}</footer>`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
        <title>${title}</title>
        <style>${{ markup: PRINT_STYLESHEET }}</style>
      </head>
      <body class="${isLetter && 'letter'}">${!isLetter && header}${blocks.map(renderBlock)}${!isLetter && footer}</body>
    </html>`.markup;
}
