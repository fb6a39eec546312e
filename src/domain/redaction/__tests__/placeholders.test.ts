import { redactText, restorePartialText, restoreText, splitRedactedText } from '..';

const PLACEHOLDERS = { '[NAME_1]': 'Ana $& Peña', '[MEMBER_ID_1]': 'XQZ640218857' };

describe('restoreText', () => {
  it('inserts a value literally', () => {
    expect(restoreText('Dear [NAME_1],', PLACEHOLDERS)).toBe('Dear Ana $& Peña,');
  });

  it('restores a token that was escaped for Markdown', () => {
    expect(restoreText('\\[MEMBER\\_ID\\_1\\]', PLACEHOLDERS)).toBe('XQZ640218857');
  });

  it('turns a token that the model invented into plain words', () => {
    expect(restoreText('Quote [CLAIM_7].', PLACEHOLDERS)).toBe('Quote the claim number.');
  });

  it('leaves other bracketed text alone', () => {
    expect(restoreText('[1] and [see EOB]', PLACEHOLDERS)).toBe('[1] and [see EOB]');
  });

  it('returns a token that the user typed', () => {
    const source = 'Patient: Ana Peña wrote [NAME_1]';
    const { text, placeholders } = redactText(source);
    expect(restoreText(text, placeholders)).toBe(source);
  });
});

describe('restorePartialText', () => {
  const token = '[MEMBER_ID_1]';

  it.each(Array.from({ length: token.length }, (_, length) => token.slice(0, length)))(
    'omits the truncated token "%s"',
    (prefix) => {
      expect(restorePartialText(`ID ${prefix}`, PLACEHOLDERS)).toBe('ID ');
    },
  );

  it('restores the token once it is complete', () => {
    expect(restorePartialText(`ID ${token}`, PLACEHOLDERS)).toBe('ID XQZ640218857');
  });
});

describe('splitRedactedText', () => {
  it('labels each removed value', () => {
    expect(splitRedactedText('ID: [MEMBER_ID_1].', PLACEHOLDERS)).toEqual([
      { text: 'ID: ' },
      { text: '[MEMBER_ID_1]', label: 'member ID' },
      { text: '.' },
    ]);
  });
});
