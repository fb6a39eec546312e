import { formatLetterText, type Letter } from '@/domain/appeals';
import { formatLongDate } from '@/domain/calendar-date';
import type { PrintDocument } from '@/libs/print/document';
import { html, type Html } from '@/libs/print/html';

// A print engine without page margin boxes omits the page numbers.
const LETTER_STYLE = html`<style>
  @page {
    @bottom-center {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font:
        9pt Georgia,
        'Noto Serif',
        serif;
    }
  }
  .unbroken {
    break-inside: avoid;
  }
  .letter .letterhead {
    padding-bottom: 8pt;
    border-bottom: 0.75pt solid;
    margin-bottom: 14pt;
  }
  .letterhead b {
    font-size: 14pt;
  }
  .signature {
    display: block;
    margin-top: 28pt;
  }
</style>`;

function renderLines(lines: readonly (string | Html)[]): Html[] {
  return lines.map((line, index) => html`${index > 0 && html`<br />`}${line}`);
}

function renderParagraph(text: string): Html {
  return html`<p class="text">${text}</p>`;
}

function renderLetter(letter: Letter): Html {
  const [senderName, ...senderAddress] = letter.senderLines;
  const details = letter.details.map(({ label, value }) => `${label}: ${value}`);
  const enclosures = letter.enclosures.map((label) => html`<li>${label}</li>`);
  return html`${LETTER_STYLE}
    <p class="letterhead"><b>${senderName}</b><br />${senderAddress.join(' · ')}</p>
    <p>${formatLongDate(letter.date)}</p>
    ${letter.recipientLines.length > 0 && html`<p>${renderLines(letter.recipientLines)}</p>`}
    <p>${renderLines([html`<b>Re: ${letter.subject}</b>`, ...details])}</p>
    ${[letter.salutation, ...letter.paragraphs.slice(0, -1)].map(renderParagraph)}
    <div class="unbroken">
      ${letter.paragraphs.slice(-1).map(renderParagraph)}
      <p>Sincerely,<span class="signature">${letter.signature}</span></p>
      ${
        enclosures.length > 0 &&
        html`<b>Enclosures</b>
          <ol>
            ${enclosures}
          </ol>`
      }
    </div>`;
}

export function toPrintDocument(letter: Letter): PrintDocument {
  return {
    title: letter.title,
    isLetter: true,
    blocks: [{ kind: 'html', html: renderLetter(letter), text: formatLetterText(letter) }],
  };
}
