import { redactText } from '..';
import { LETTERS } from './fixtures/letters';
import { compareRedaction, stripMarks } from './fixtures/marked-text';
import { STATEMENTS } from './fixtures/statements';
import { TEXTS_WITH_IDENTIFIERS, TEXTS_WITHOUT_IDENTIFIERS } from './fixtures/typed-texts';

const DOCUMENTS = Object.entries({ ...STATEMENTS, ...LETTERS });
const EXACT_MATCH = { leakedWords: [], lostWords: [] };

const LAYOUT_VARIANTS: Record<string, (text: string) => string> = {
  'as printed': (text) => text,
  'with CRLF line ends': (text) => text.replaceAll('\n', '\r\n'),
  'with CR line ends': (text) => text.replaceAll('\n', '\r'),
  'with blank lines': (text) => text.replaceAll('\n', ' \n\n  '),
  'with doubled spaces': (text) => text.replaceAll(' ', '  '),
  'with tabs': (text) => text.replace(/ +/g, '\t'),
  'with no-break spaces': (text) => text.replaceAll(' ', '\u00a0'),
  'with no space after a colon': (text) => text.replaceAll(': ', ':'),
  'with a line break after a colon': (text) => text.replaceAll(': ', ':\n'),
  'with typographic punctuation': (text) => text.replaceAll("'", '’').replaceAll('-', '‑'),
  'with decomposed accents': (text) => text.normalize('NFD'),
};
const CASE_VARIANTS: Record<string, (text: string) => string> = {
  'in upper case': (text) => text.toUpperCase(),
  'in lower case': (text) => text.toLowerCase(),
};

function redactMarkedText(markedText: string): ReturnType<typeof compareRedaction> {
  return compareRedaction(markedText, redactText(stripMarks(markedText)));
}

describe.each(Object.entries({ ...LAYOUT_VARIANTS, ...CASE_VARIANTS }))(
  'a document %s, without a profile',
  (_variant, transform) => {
    it.each(DOCUMENTS)('loses its identifiers and nothing else: %s', (_title, markedText) => {
      expect(redactMarkedText(transform(markedText))).toEqual(EXACT_MATCH);
    });
  },
);

describe('typed text, without a profile', () => {
  it.each(TEXTS_WITH_IDENTIFIERS)('loses its identifiers and nothing else: %s', (markedText) => {
    expect(redactMarkedText(markedText)).toEqual(EXACT_MATCH);
  });

  it.each(TEXTS_WITHOUT_IDENTIFIERS)('is unchanged: %s', (text) => {
    expect(redactText(text).text).toBe(text);
  });
});
