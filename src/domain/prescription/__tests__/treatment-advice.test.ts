import { removeTreatmentAdvice } from '..';

describe('removeTreatmentAdvice', () => {
  it.each([
    'Stop taking Crestor.',
    'Switch to atorvastatin.',
    'You should switch to atorvastatin 2.5 mg.',
    'You can safely skip doses on weekends.',
    'Split the 40 mg tablets in half.',
    'Consider cutting the pills in half.',
    '- Take atorvastatin instead.',
    'We recommend stopping Crestor.',
  ])('removes "%s"', (sentence) => {
    expect(removeTreatmentAdvice(`Prices vary. ${sentence}`)).toBe('Prices vary.');
  });

  it.each([
    'Do not stop taking your medicine.',
    'Ask your prescriber whether atorvastatin suits you.',
    'Switch to a mail-order pharmacy.',
    'Stop by the counter and ask for the cash price.',
    'The generic costs about $12.50 a month.',
    'First paragraph.\n\nSecond paragraph.',
  ])('keeps "%s"', (text) => {
    expect(removeTreatmentAdvice(text)).toBe(text);
  });
});
