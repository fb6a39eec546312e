import { listFirmPriceSteps } from '..';

function listTitles(...parameters: Parameters<typeof listFirmPriceSteps>): string[] {
  return listFirmPriceSteps(...parameters).map(({ title }) => title);
}

test('tells the user not to wait for a price in an emergency', () => {
  expect(listTitles('emergency', true)[0]).toBe('Don’t wait for a price');
});

test('omits the insurer when the user has no plan', () => {
  expect(listTitles('imaging', false)).not.toContain('Ask your insurer for its rate');
});

test('omits hospital price lists for a drug', () => {
  expect(listTitles('brand_drug', true)).not.toContain('Look on the hospital’s website');
});

test('warns an insured user that cash may not count toward the deductible', () => {
  expect(listFirmPriceSteps('imaging', true).at(-1)?.detail).toContain(
    'may not count toward your deductible',
  );
});
