import type { Appeal } from '../appeal';
import { buildAppealLetter, formatLetterText } from '../letter';
import { collectSuppliedFacts, formatArgument, screenArgument } from '../screening';
import { createAppeal, LETTER_CONTEXT } from './fixtures';

const NOTICE_TEXT =
  'Date of service: 12/02/26. CPT 73721, billed 1,850.00. Under ERISA you may appeal within 60 days. Urgent appeals take 72 hours. See our imaging guidelines.';
const ANSWERS = { treatment_history: '6 weeks of physical therapy. BMI ≥ 35.' };

function screenText(modelText: string, overrides: Partial<Appeal> = {}) {
  const appeal = createAppeal({ answers: ANSWERS, ...overrides });
  return screenArgument(modelText, collectSuppliedFacts(appeal, NOTICE_TEXT));
}

describe('screenArgument', () => {
  it.each([
    'The Patient Fairness Act requires payment.',
    'You must pay under 42 U.S.C. § 9999.',
    'See 29 C.F.R. 2560.503-1 for my rights.',
    'Under Cal. Ins. Code 10123 this is covered.',
    'Smith v. Aetna settled this question.',
    'This denial violates ERISA.',
    'Ohio law requires this coverage.',
    'Federal rules forbid this denial.',
    'The applicable regulation requires payment.',
    "I am writing for [Patient's Name].",
  ])('removes "%s" whole', (sentence) => {
    expect(screenText(sentence)).toMatchObject([{ text: sentence, status: 'removed' }]);
  });

  it.each([
    ['I called on October 25, 2026.', 'date', 'October 25, 2026'],
    ['I called on 10/25/26.', 'date', '10/25/26'],
    ['The scan was on December 2, 2025.', 'date', 'December 2, 2025'],
    ['The pain began in March.', 'date', 'March'],
    ['The charge was $18,500.00.', 'amount', '$18,500.00'],
    ['I paid $60.', 'amount', '$60'],
    ['I paid five hundred dollars.', 'amount', 'hundred dollars'],
    ['The diagnosis is M23.205.', 'code', 'M23.205'],
    ['I had six months of therapy.', 'claim', 'six months'],
    ['My BMI is 42.', 'claim', '42'],
    ['The American College of Radiology recommends it.', 'source', 'American College'],
    ['More is at [this page](https://example.com/a).', 'source', 'https://example.com/a).'],
    ['The enclosed letter confirms it.', 'claim', 'enclosed'],
    ['This care is urgent.', 'claim', 'urgent'],
  ])('holds "%s" for confirmation', (sentence, kind, text) => {
    expect(screenText(sentence)).toMatchObject([{ status: 'held', concern: { kind, text } }]);
  });

  it.each([
    'The scan was on December 2, 2026.',
    'It was done on Dec. 2nd.',
    'You denied it in January.',
    'You denied $1,850 for code 73721.',
    'I completed six weeks of physical therapy, and my BMI is ≥ 35.',
    'Your imaging guidelines were not identified.',
    'My mother-in-law drove me, as I may not drive.',
    'My child is legally blind and struggles with emotional regulation.',
    'The MRI was medically necessary.',
  ])('accepts "%s"', (sentence) => {
    expect(screenText(sentence)).toMatchObject([{ text: sentence, status: 'accepted' }]);
  });

  it('holds a claim of medical necessity that no answer supports', () => {
    const overrides = { reason: 'prior_authorization', answers: {} } as const;
    expect(screenText('The MRI was medically necessary.', overrides)[0]?.status).toBe('held');
  });

  it('accepts a report of the insurer’s finding without any answer', () => {
    const sentence = 'You found that it was not medically necessary.';
    expect(screenText(sentence, { answers: {} })[0]?.status).toBe('accepted');
  });

  it('drops a date line, greeting and sign-off that the model wrote', () => {
    const modelText =
      'October 25, 2026\n\n**Re: Appeal.**\nDear Sir.\n\nMy knee locks.\n\nSincerely,\nA. Patient.';
    expect(screenText(modelText).map(({ text }) => text)).toEqual(['My knee locks.']);
  });

  it('omits a sentence that is still streaming', () => {
    expect(formatArgument(screenText('My knee locks. You must pay under 42'))).toBe(
      'My knee locks.',
    );
  });

  it('keeps paragraphs and rejoins wrapped lines', () => {
    expect(formatArgument(screenText('My knee\nlocks. It swells.\n\nI cannot work.'))).toBe(
      'My knee locks. It swells.\n\nI cannot work.',
    );
  });

  it('keeps an invented statute out of the letter, and its neighbors in', () => {
    const argument = screenText('My knee locks. 42 U.S.C. § 9999 applies here. It also swells.');
    const letter = formatLetterText(buildAppealLetter(createAppeal({ argument }), LETTER_CONTEXT));
    expect(letter).not.toContain('9999');
    expect(letter).toContain('It also swells.');
  });
});
