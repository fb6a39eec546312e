import fc from 'fast-check';

import { redactText, restorePartialText, restoreText, splitRedactedText } from '..';
import { LETTERS } from './fixtures/letters';
import { stripMarks } from './fixtures/marked-text';
import { STATEMENTS } from './fixtures/statements';

const PARAMETERS = { seed: 20270110, numRuns: 1000 };
const FRAGMENTS = [
  ...stripMarks(Object.values({ ...STATEMENTS, ...LETTERS }).join('\n')).split(/(\s+)/),
  ...['[NAME_1]', '[NAME_', '1]', '\\', '[', '\r\n', '\u0301', '\u200b', 'İ', '😀', '\ud83d', '@'],
];

/** Shuffled document fragments reach the detectors; arbitrary code points reach normalization. */
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 80, size: 'max' }),
);
const anyValues = fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...FRAGMENTS)));
const anyKnownIdentifiers = fc.record({
  names: anyValues,
  addresses: anyValues,
  memberIds: anyValues,
  hiddenWords: anyValues,
});

it('restoring after redacting returns the original', () => {
  const property = fc.property(anyText, anyKnownIdentifiers, (source, known) => {
    const { text, placeholders } = redactText(source, known);
    expect(restoreText(text, placeholders)).toBe(source);
  });
  fc.assert(property, PARAMETERS);
});

it('the preview segments concatenate to the outgoing text', () => {
  const property = fc.property(anyText, (source) => {
    const { text, placeholders } = redactText(source);
    const segments = splitRedactedText(text, placeholders);
    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });
  fc.assert(property, PARAMETERS);
});

it('a stream cut anywhere restores to a prefix of the original', () => {
  const property = fc.property(anyText, fc.nat(), (source, cut) => {
    const { text, placeholders } = redactText(source);
    const restored = restorePartialText(text.slice(0, cut % (text.length + 1)), placeholders);
    expect(source.slice(0, restored.length)).toBe(restored);
  });
  fc.assert(property, PARAMETERS);
});

it('a labelled member ID never survives', () => {
  const memberId = fc.stringMatching(/^[A-Z]{0,3}[1-9]\d{5,11}(-0\d)?$/);
  const label = fc.constantFrom('Member ID: ', 'ID# ', 'SUBSCRIBER NO.\n', 'my member id is ');
  const property = fc.property(label, memberId, (prefix, value) => {
    expect(Object.values(redactText(`${prefix}${value}\nCopay $20`).placeholders)).toEqual([value]);
  });
  fc.assert(property, PARAMETERS);
});

it('a line item survives under any header line', () => {
  const header = fc.constantFrom('Patient: Li Na', 'Claim 22083117', 'Kent, OH 44240', 'Account');
  const code = fc.stringMatching(/^[0-9AGJ]\d{4}(-(25|59|LT))?$/);
  const amount = fc.nat(1_000_000_000).map((cents) => (cents / 100).toFixed(2));
  const property = fc.property(header, code, amount, (headerLine, procedureCode, billed) => {
    const lineItem = `${procedureCode} Office visit 03/04/2026 ${billed} $${billed}`;
    expect(redactText(`${headerLine}\n${lineItem}`).text).toContain(lineItem);
  });
  fc.assert(property, PARAMETERS);
});
