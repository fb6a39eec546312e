import { findUnsupportedAmounts, removeUnlistedCitations } from '../model-text';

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

describe('findUnsupportedAmounts', () => {
  const SOURCES = ['You pay the first $600, then 20%.', 'Price: $1,400.00'];

  it('accepts a supplied amount in another format', () => {
    expect(findUnsupportedAmounts('Of $1400, you pay $600.00 first.', SOURCES)).toEqual([]);
  });

  it('accepts an amount from the plan fields', () => {
    expect(findUnsupportedAmounts('Your deductible is $1,500.', SOURCES, [1_500_00])).toEqual([]);
  });

  it('reports an amount that the model worked out itself, once', () => {
    expect(findUnsupportedAmounts('You owe $880. Yes, $880.', SOURCES)).toEqual([880_00]);
  });
});
