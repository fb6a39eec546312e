import { parseBenefitSummary, parseDenial, parseStatement, suggestDocumentKind } from '..';
import { BENEFIT_SUMMARY_LAYOUTS } from './layouts/benefit-summaries';
import { BILL_LAYOUTS } from './layouts/bills';
import { DENIAL_LAYOUTS } from './layouts/denials';
import { EOB_LAYOUTS } from './layouts/eobs';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const DATE_PATTERN = /\b(\d\d)\/(\d\d)\/(\d{4})\b/g;

/** Spellings that must not change any field. */
const VARIANTS: Record<string, (text: string) => string> = {
  'as written': (text) => text,
  'with Windows line ends': (text) => text.replace(/\n/g, '\r\n'),
  'with blank lines and indentation': (text) => text.replace(/\n/g, ' \n\n  '),
  'with single spaces': (text) => text.replace(/ +/g, ' '),
  'with double spaces': (text) => text.replace(/ /g, '  '),
  'with tabs between cells': (text) => text.replace(/ {2,}/g, '\t'),
  'with non-breaking spaces': (text) => text.replace(/ /g, '\u00a0'),
  'with ISO dates': (text) => text.replace(DATE_PATTERN, '$3-$1-$2'),
  'with month names': (text) =>
    text.replace(
      DATE_PATTERN,
      (_, month, day, year) => `${MONTHS[month - 1]} ${Number(day)}, ${year}`,
    ),
};

/** Unlike `toMatchObject`, treats an expected `undefined` as a field that must be blank. */
function pickExpectedFields(actual: unknown, expected: unknown): unknown {
  if (Array.isArray(actual) && Array.isArray(expected)) {
    return actual.map((item, index) => pickExpectedFields(item, expected[index]));
  }
  if (typeof actual !== 'object' || typeof expected !== 'object' || !actual || !expected)
    return actual;
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [
      key,
      pickExpectedFields(Reflect.get(actual, key), value),
    ]),
  );
}

function lowerCaseValues(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value).toLowerCase());
}

describe.each([
  { kind: 'eob', parse: parseStatement, layouts: EOB_LAYOUTS },
  { kind: 'bill', parse: parseStatement, layouts: BILL_LAYOUTS },
  { kind: 'denial', parse: parseDenial, layouts: DENIAL_LAYOUTS },
  { kind: 'sbc', parse: parseBenefitSummary, layouts: BENEFIT_SUMMARY_LAYOUTS },
])('$kind', ({ kind, parse, layouts }) => {
  describe.each<{ name: string; text: string; expected: object }>(layouts)(
    '$name',
    ({ name, text, expected }) => {
      it.each(Object.entries(VARIANTS))('is read %s', (_, rewrite) => {
        expect(pickExpectedFields(parse(rewrite(text)), expected)).toEqual(expected);
      });

      // A misread character depends on its case: `l` resembles 1, and `L` does not.
      if (!name.startsWith('misread')) {
        it.each([text.toUpperCase(), text.toLowerCase()])(
          'is read in one case (%#)',
          (casedText) => {
            const actual = pickExpectedFields(parse(casedText), expected);
            expect(lowerCaseValues(actual)).toEqual(lowerCaseValues(expected));
          },
        );
      }

      it('is suggested as its kind', () => {
        expect(suggestDocumentKind(text)).toBe(kind);
      });
    },
  );
});
