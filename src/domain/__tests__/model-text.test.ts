import { removeUnlistedCitations } from '../model-text';

const RIGHTS = [{ title: 'Parity', detail: '', citation: '29 USC 1185a; 42 USC 300gg-115(b)' }];

describe('removeUnlistedCitations', () => {
  it.each(['Parity applies under 29 USC 1185a.', 'See 42 USC § 300gg-115(b).'])(
    'keeps "%s"',
    (text) => {
      expect(removeUnlistedCitations(text, RIGHTS)).toBe(text);
    },
  );

  it.each(['The act, 42 U.S.C. § 9999, says so.', 'See 29 C.F.R. 2590.712 too.', 'See § 1185.'])(
    'removes "%s"',
    (sentence) => {
      expect(removeUnlistedCitations(`Ask your plan. ${sentence}`, RIGHTS)).toBe('Ask your plan.');
    },
  );
});
