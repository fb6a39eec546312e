import { calculatePercentage, formatMoney, formatMoneyShort, parseAmount } from '../money';

test.each(['$1,500', '1500', ' 1,500.00 ', '$ 1500.', '1500.0'])('parses %j as $1,500', (text) => {
  expect(parseAmount(text)).toBe(150_000);
});

test.each([
  ['.5', 50],
  ['19.99', 1999],
  ['1.1', 110],
])('parses the fraction of %j exactly', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(['', '$', '.', '-5', '1,50', '1.500', '12abc', '1e3', '1.500,00'])(
  'rejects %j',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

test('formats the largest amount with separators', () => {
  expect(formatMoney(1_000_000_000)).toBe('$10,000,000.00');
});

test('the short format keeps cents that are not zero', () => {
  expect([formatMoneyShort(60_000), formatMoneyShort(60_050)]).toEqual(['$600', '$600.50']);
});

test('a percentage rounds half up', () => {
  expect(calculatePercentage(5, 10)).toBe(1);
});
