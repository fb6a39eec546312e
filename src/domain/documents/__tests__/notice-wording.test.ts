import { parseBenefitSummary, parseDenial, suggestDocumentKind } from '..';

describe('the denial reason', () => {
  it.each([
    ['medical_necessity', 'The notes do not establish that a second scan is medically necessary.'],
    ['medical_necessity', 'You could have been treated at a lower level of care.'],
    ['prior_authorization', 'We were not notified of this admission.'],
    ['prior_authorization', 'This scan must be approved before it is done.'],
    ['out_of_network', "The lab isn't in our network."],
    ['out_of_network', 'We do not cover non-emergency care from out-of-network providers.'],
    ['experimental', 'There is not enough evidence that this test improves outcomes.'],
    ['coding', 'This is included in the payment for a service that was already paid.'],
    ['timely_filing', "Your provider didn't send the claim in time."],
    ['step_therapy', 'We cover this drug only after you have tried methotrexate.'],
    ['eligibility', "You weren't covered on that day."],
    ['excluded', 'Wigs are excluded, regardless of medical necessity.'],
    ['excluded', 'Wigs are not covered. You may include a letter of medical necessity.'],
  ])('is %s in %j', (expected, text) => {
    expect(parseDenial(text).denialReason).toBe(expected);
  });

  it('is not the rule that introduces it', () => {
    const text = 'Reason: This drug requires prior authorization. Step therapy was not met.';
    expect(parseDenial(text).denialReason).toBe('step_therapy');
  });

  it("comes from the decision, not from the provider's network status", () => {
    const text = 'Provider: Mercy (out-of-network).\nWe denied this claim as a duplicate.';
    expect(parseDenial(text).denialReason).toBe('duplicate');
  });
});

describe('the appeal window', () => {
  it.each([
    'You may petition for review within one hundred and eighty (180) days.',
    "If you don't agree with us, write to us within 180 days.",
    'To appeal, complete and return the enclosed form within 180 days.',
    'If your claim was denied you may send a request for review within 180 days.',
    'If you disagree, send the records within 45 days or file an appeal within 180 days.',
  ])('is read from %j', (text) => {
    expect(parseDenial(text).appealWindowDays).toBe(180);
  });

  it.each([
    "We'll write to you within 30 days of getting your appeal.",
    'Please allow 30 days for appeal processing.',
    'To request an external review, you must file within 120 days.',
    'You may file a civil rights grievance within 60 days.',
    'Appeals must be filed within 90 days of the date of service.',
  ])('is blank in %j', (text) => {
    expect(parseDenial(text).appealWindowDays).toBeUndefined();
  });

  it('becomes a deadline when it is one year', () => {
    const text = 'Date: 03/04/2026\nYou may appeal within one year.';
    expect(parseDenial(text).appealDeadline).toBe('2027-03-04');
  });
});

describe('the notice date', () => {
  it.each([
    'March 4, 2026\nDate of denial: 01/02/2026',
    'Decision date: 03/02/2026\nLetter date: 03/04/2026',
    'Claims Team\nWed, Mar 4, 2026 at 2:30 PM',
    'Acme Health\nPO Box 12, Austin, TX 78701 March 4, 2026',
  ])('is read from %j', (header) => {
    expect(parseDenial(`${header}\nYour claim was denied.`).denialDate).toBe('2026-03-04');
  });

  it("is not a birth date below the patient's name", () => {
    expect(parseDenial('Patient: Ann Lee\n01/02/1980\nClaim denied.').denialDate).toBeUndefined();
  });
});

describe('a summary of benefits', () => {
  it.each([
    'Part D deductible $250\nMedical deductible $800',
    'Hospital stay: $250 deductible per admission\nAnnual deductible $800',
    'Out-of-Network Benefits\nDeductible $4,000\nIn-Network Benefits\nDeductible $800',
    'INN DED IND/FAM $800/$1600',
  ])('has the general deductible in %j', (text) => {
    expect(parseBenefitSummary(text).deductibleCents).toBe(800_00);
  });

  it('does not take the tier for two people as the family tier', () => {
    const text = 'Deductible: $1,000 employee / $2,000 employee + spouse / $3,000 family';
    expect(parseBenefitSummary(text).familyDeductibleCents).toBe(3_000_00);
  });

  it('reads a row past a note that names the deductible', () => {
    const text = 'Individual Family\nOut-of-pocket maximum $2,500 (same as deductible) $5,000';
    expect(parseBenefitSummary(text).familyOopMaxCents).toBe(5_000_00);
  });

  it('is suggested as its kind without a title', () => {
    const text = 'Deductible $800\nOut-of-pocket maximum $4,000\nThe plan pays 80%.';
    expect(suggestDocumentKind(text)).toBe('sbc');
  });
});

describe('text that is not part of the decision', () => {
  it('takes no notice date from the stamp of a fax machine', () => {
    const text =
      '06/12/2026 09:15 FAX 3305550100 P.001\nLakeview Health\nJune 8, 2026\nDear member,';
    expect(parseDenial(text).denialDate).toBe('2026-06-08');
  });

  it('takes no reason from an unchecked box', () => {
    const text =
      'Your request is denied.\n☐ It is not medically necessary.\n☒ It is experimental, so\n☐ Other';
    expect(parseDenial(text).reasonText).toContain('experimental');
    expect(parseDenial(text.replace('experimental', 'excluded')).denialReason).toBe('excluded');
  });

  it('takes no service date from the records that the reviewer cites', () => {
    const text = 'We denied the brace. The notes from your visit on May 4, 2026 show no injury.';
    expect(parseDenial(text).serviceDate).toBeUndefined();
  });

  it('reads the window below a line that names a responsibility', () => {
    const text = 'Your responsibility: $90.00\nTo appeal, tell us within 180 days.';
    expect(parseDenial(text).appealWindowDays).toBe(180);
  });

  it('takes no reason from what the decision is not about', () => {
    const text = 'Hearing aids are excluded. This is not a judgment about medical necessity.';
    expect(parseDenial(text).denialReason).toBe('excluded');
  });

  it('takes no duplicate from a condition on the amount owed', () => {
    expect(
      parseDenial('Denied. You may owe (if not already paid): $40.00').denialReason,
    ).toBeUndefined();
  });
});
