import type { Span } from './span';

/** Maps a token such as `[NAME_1]` to the exact text that it replaced. */
export type Placeholders = Record<string, string>;

/** `label` is present on a removed value, whose `text` is then its token. */
export type RedactedSegment = { text: string; label?: string };

const IDENTIFIER_LABELS = {
  NAME: 'name',
  ADDRESS: 'address',
  BIRTH_DATE: 'birth date',
  PHONE: 'phone number',
  EMAIL: 'email address',
  SSN: 'Social Security number',
  MEMBER_ID: 'member ID',
  GROUP: 'group number',
  CLAIM: 'claim number',
  ACCOUNT: 'account number',
  RECORD: 'record number',
  MEDICARE_ID: 'Medicare number',
  ID: 'ID number',
  HIDDEN: 'hidden word',
} as const;

export type IdentifierKind = keyof typeof IDENTIFIER_LABELS;

/** Also matches `\[NAME\_1\]`, which is how a model escapes a token in Markdown. */
const TOKEN_PATTERN = /\\?\[((?:[A-Z]{1,12}\\?_){1,3})\d{1,6}\\?\]/g;
const MAX_TOKEN_LENGTH = 52;
const TRUNCATED_TOKEN_PATTERN = /\\?\[[A-Z_\\]*\d*\\?$|\\$/;

function isIdentifierKind(kind: string): kind is IdentifierKind {
  return kind in IDENTIFIER_LABELS;
}

/** Returns the label for a token prefix such as `MEMBER_ID_`. */
function getLabel(prefix: string): string {
  const kind = prefix.replaceAll('\\', '').slice(0, -1);
  return isIdentifierKind(kind) ? IDENTIFIER_LABELS[kind] : kind.replaceAll('_', ' ').toLowerCase();
}

/** Issues numbered tokens. Equal values share a token, so the model can tell people apart. */
export class PlaceholderRegistry {
  readonly placeholders: Placeholders = {};
  private readonly tokensByValue = new Map<string, string>();
  private readonly countsByKind = new Map<IdentifierKind, number>();

  getToken(kind: IdentifierKind, value: string): string {
    const existingToken = this.tokensByValue.get(value);
    if (existingToken !== undefined) return existingToken;

    const count = (this.countsByKind.get(kind) ?? 0) + 1;
    const token = `[${kind}_${count}]`;
    this.countsByKind.set(kind, count);
    this.tokensByValue.set(value, token);
    this.placeholders[token] = value;
    return token;
  }
}

export function findTokens(text: string): Span[] {
  if (!text.includes('[')) return [];
  return Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: token, index }) => ({
    start: index,
    end: index + token.length,
    kind: 'HIDDEN',
  }));
}

/** Replaces each token with its value. A token absent from `placeholders` becomes plain words. */
export function restoreText(text: string, placeholders: Placeholders): string {
  return text.replace(
    TOKEN_PATTERN,
    (token, prefix: string) =>
      placeholders[token.replaceAll('\\', '')] ?? `the ${getLabel(prefix)}`,
  );
}

/** Restores the text streamed so far, omitting a token that the last chunk truncated. */
export function restorePartialText(text: string, placeholders: Placeholders): string {
  const truncatedLength =
    TRUNCATED_TOKEN_PATTERN.exec(text.slice(-MAX_TOKEN_LENGTH))?.[0].length ?? 0;
  return restoreText(text.slice(0, text.length - truncatedLength), placeholders);
}

/** Splits redacted `text` at its tokens. The segments concatenate to `text`. */
export function splitRedactedText(text: string, placeholders: Placeholders): RedactedSegment[] {
  const segments: RedactedSegment[] = [];
  let offset = 0;
  for (const { 0: token, 1: prefix = '', index } of text.matchAll(TOKEN_PATTERN)) {
    if (!(token in placeholders)) continue;
    if (index > offset) segments.push({ text: text.slice(offset, index) });
    segments.push({ text: token, label: getLabel(prefix) });
    offset = index + token.length;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset) });
  return segments;
}
