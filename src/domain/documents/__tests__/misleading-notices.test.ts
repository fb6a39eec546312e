import { parseBenefitSummary, parseDenial } from '..';

describe('the appeal window', () => {
  it.each([
    ["the provider's window", 'Providers must file an appeal within 90 days.'],
    ['the window for an expedited appeal', 'For an expedited appeal, call within 10 days.'],
    ['the time to acknowledge', 'An appeal acknowledgement is mailed within 15 days.'],
  ])('is not %s', (_kind, sentence) => {
    const text = `Claim denied. ${sentence} You may appeal within 180 days.`;
    expect(parseDenial(text).appealWindowDays).toBe(180);
  });
});

describe('the notice date', () => {
  it.each(['Expiration Date', 'Surgery Date', 'Original denial date'])('is not the %j', (label) => {
    expect(parseDenial(`${label}: 02/20/2026\nClaim denied.`).denialDate).toBeUndefined();
  });

  it("is the letter's date when the letter upholds an earlier denial", () => {
    const text = 'March 3, 2026\nYour claim was denied on 01/05/2026. We uphold that decision.';
    expect(parseDenial(text).denialDate).toBe('2026-03-03');
  });

  it("is read from an e-mail's header", () => {
    const text = 'Sent: Tuesday, January 13, 2026 4:12 PM\nYour claim was denied.';
    expect(parseDenial(text).denialDate).toBe('2026-01-13');
  });
});

describe('a summary of benefits', () => {
  it('has a $0 deductible when the answer is "None", whatever its explanation names', () => {
    const text = 'What is the overall deductible? None.\nYou still pay a $40 copay.';
    expect(parseBenefitSummary(text).deductibleCents).toBe(0);
  });

  it('has a $0 deductible when a sentence says so', () => {
    const text = 'Medical deductible This plan does not have a deductible.';
    expect(parseBenefitSummary(text).deductibleCents).toBe(0);
  });

  it('has no maximum when the answer is "None"', () => {
    const text = 'What is the out-of-pocket limit for this plan? None.';
    expect(parseBenefitSummary(text).oopMaxCents).toBeUndefined();
  });

  it('is read when an answer starts one line above its question', () => {
    const text =
      'Answers\nNetwork: $1,750 Individual /\nWhat is the overall $3,500 Family\ndeductible?';
    expect(parseBenefitSummary(text).deductibleCents).toBe(1_750_00);
  });

  it('is read when all the questions precede the answers', () => {
    const text = `What is the overall deductible?
Are there other deductibles for specific services?
Is there an out-of-pocket limit on my expenses?
What is not included in the out-of-pocket limit?
$800 person / $1,600 family
Yes, $150 for brand drugs.
Yes, $5,200 person / $10,400 family
Premiums and penalties.`;
    expect(parseBenefitSummary(text)).toMatchObject({
      deductibleCents: 800_00,
      oopMaxCents: 5_200_00,
    });
  });
});
