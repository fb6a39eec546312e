import { printColors } from '../theme';

const { text, secondaryText, separator, primary } = printColors;

// Only iOS supports `-webkit-touch-callout`. It takes its margins from expo-print's options, to
// which a WebKit that honors `@page` margins would add these.
export const PRINT_STYLESHEET = `
@page { size: letter; }
@supports not (-webkit-touch-callout: none) { @page { margin: 0.75in; } }
body { margin: 0; color: ${text}; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
body.letter { margin: 0 0.25in; font: 11pt/1.3 Georgia, 'Noto Serif', 'Times New Roman', serif; }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt;
  border-bottom: 1.5pt solid ${text}; padding-bottom: 5pt; margin-bottom: 10pt; }
header h1 { margin: 0; font-size: 17pt; }
h1, h2, h3 { margin: 10pt 0 3pt; font-size: 11.5pt; break-after: avoid; }
p { margin: 0 0 5pt; orphans: 2; widows: 2; }
.letter p { margin-bottom: 9pt; }
ul, ol { margin: 0 0 5pt; padding-left: 16pt; }
table { width: 100%; border-collapse: collapse; margin-bottom: 6pt; }
tr, li, .summary, .notice { break-inside: avoid; }
th, td { padding: 3pt 0 3pt 10pt; border-bottom: 0.5pt solid ${separator}; text-align: right;
  vertical-align: top; font-variant-numeric: tabular-nums; }
th:first-child, td:first-child { padding-left: 0; text-align: left; }
th { font-size: 8.5pt; color: ${secondaryText}; }
tfoot { display: table-row-group; font-weight: bold; }
footer { break-before: avoid; margin-top: 10pt; padding-top: 5pt; border-top: 0.5pt solid ${separator}; }
.brand { color: ${primary}; font-weight: bold; white-space: nowrap; }
.text { white-space: pre-wrap; }
.note { color: ${secondaryText}; font-size: 8.5pt; }
.summary { white-space: pre-line; margin-bottom: 8pt; padding: 8pt 12pt; border: 1pt solid ${text}; border-radius: 8pt; }
.figure { font-size: 20pt; font-weight: bold; line-height: 1.2; }
.notice { margin-bottom: 5pt; padding-left: 8pt; border-left: 2pt solid ${text}; }
.columns { display: flex; gap: 18pt; font-size: 9pt; }
.columns > div { flex: 1; min-width: 0; }
.checklist { list-style: none; padding-left: 0; }
.checklist li { display: flex; gap: 6pt; margin-bottom: 3pt; }
.box { flex: none; width: 9pt; height: 9pt; margin-top: 1.5pt; border: 0.75pt solid ${text};
  border-radius: 2pt; font-size: 8pt; line-height: 9pt; text-align: center; }
`;
