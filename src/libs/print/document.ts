import type { Html } from './html';

export type PrintBlock =
  | { kind: 'summary'; label: string; figure: string; caption?: string }
  | { kind: 'heading'; text: string }
  /** Line breaks in `text` are kept. */
  | { kind: 'paragraph'; text: string }
  | { kind: 'note'; text: string }
  | { kind: 'notice'; title: string; text: string }
  /** Model text. */
  | { kind: 'markdown'; text: string }
  | { kind: 'rows'; rows: readonly { label: string; detail?: string; value: string }[] }
  /** Every column after the first is right-aligned. */
  | { kind: 'table'; header: string[]; rows: readonly string[][]; footer?: string[] }
  | { kind: 'list'; items: readonly string[]; isNumbered?: boolean }
  | { kind: 'checklist'; items: readonly { text: string; detail?: string; isChecked: boolean }[] }
  /** Side by side in a PDF, one after the other in copied text. */
  | { kind: 'columns'; columns: readonly (readonly PrintBlock[])[] }
  /** Markup such as a chart, with the `text` that Copy uses in its place. */
  | { kind: 'html'; html: Html; text: string };

export type PrintDocument = {
  title: string;
  subtitle?: string;
  /** A letter is printed without the title, the app's name and the guidance line. */
  isLetter?: boolean;
  blocks: readonly PrintBlock[];
};
