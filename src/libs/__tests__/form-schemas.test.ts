import { moneySchema, optionalMoneySchema, percentSchema, zipSchema } from '../form-schemas';

test('a blank optional amount is unknown, not zero', () => {
  expect(optionalMoneySchema.parse('  ')).toBeNull();
});

test.each([
  ['', 'Enter an amount'],
  ['-5', 'The amount can’t be negative'],
  ['10,000,000.01', 'The most you can enter is $10,000,000'],
  ['1.500,00', 'Enter dollars and cents, like 1,500 or 24.50'],
])('the amount %j names its cause', (text, expected) => {
  expect(moneySchema.safeParse(text).error?.issues[0]?.message).toBe(expected);
});

test.each(['20', ' 20 ', '20%', '20 %', '20.0'])('reads %j as 20 percent', (text) => {
  expect(percentSchema.parse(text)).toBe(20);
});

test.each(['101', '0.2', '-1', ''])('rejects the percentage %j', (text) => {
  expect(percentSchema.safeParse(text).success).toBe(false);
});

test('keeps the first five digits of a ZIP+4', () => {
  expect(zipSchema.parse('44240-1234')).toBe('44240');
});

test('rejects a four-digit ZIP code', () => {
  expect(zipSchema.safeParse('4424').success).toBe(false);
});
