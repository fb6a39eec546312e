import { findUnsupportedAmounts } from '..';

const SOURCES = ['You pay the first $600, then 20%.', 'Price: $1,400.00'];

test('accepts a supplied amount in another format', () => {
  expect(findUnsupportedAmounts('Of $1400, you pay $600.00 first.', SOURCES, [])).toEqual([]);
});

test('accepts an amount from the plan fields', () => {
  expect(findUnsupportedAmounts('Your deductible is $1,500.', SOURCES, [1_500_00])).toEqual([]);
});

test('reports an amount that the model worked out itself, once', () => {
  expect(findUnsupportedAmounts('You owe $880. Yes, $880.', SOURCES, [])).toEqual([880_00]);
});
