import { EMPTY_PROFILE, type Profile } from '../../profile';
import { getKnownIdentifiers, redactText, redactTexts } from '..';

function redactWithProfile(text: string, profile: Partial<Profile>): string {
  return redactText(text, getKnownIdentifiers({ ...EMPTY_PROFILE, ...profile })).text;
}

describe('profile values', () => {
  it('remove nothing when the profile is empty', () => {
    expect(redactWithProfile('Knee MRI, $900', {})).toBe('Knee MRI, $900');
  });

  it('remove a household name that nothing in the text announces', () => {
    expect(redactWithProfile('is ozzie covered', { householdNames: ['Ozzie Quill'] })).toBe(
      'is [NAME_1] covered',
    );
  });

  it('remove a name typed in lower case, but not the word spelled like it', () => {
    expect(redactWithProfile('does grace get a grace period', { name: 'Grace Quill' })).toBe(
      'does [NAME_1] get a grace period',
    );
  });

  it('leave a short name inside ordinary words', () => {
    const text = 'denied as not medically necessary after an inpatient stay';
    expect(redactWithProfile(text, { name: 'Ed', householdNames: ['Pat'] })).toBe(text);
  });

  it('remove a short name but not the abbreviation spelled like it', () => {
    expect(redactWithProfile('Ed had an ED visit', { name: 'Ed' })).toBe(
      '[NAME_1] had an ED visit',
    );
  });

  it.each(['José', 'JOSÉ', 'Jose', 'Jose\u0301', 'Élodie', 'élodie'])(
    'remove %s, a name that starts or ends with an accented letter',
    (name) => {
      expect(redactWithProfile(`(${name})`, { name: 'José', householdNames: ['Élodie'] })).toBe(
        '([NAME_1])',
      );
    },
  );

  it('remove a name made of ordinary words, in either order, and keep the words elsewhere', () => {
    expect(redactWithProfile('PRICE, BILL got a bill at this price', { name: 'Bill Price' })).toBe(
      '[NAME_1] got a bill at this price',
    );
  });

  it('remove a name in a script without capitals', () => {
    expect(redactWithProfile('for 王秀英 only', { name: '王秀英' })).toBe('for [NAME_1] only');
  });

  it('remove a member ID that is grouped and misread', () => {
    expect(redactWithProfile('see kq 2O4-77', { memberId: 'KQ20477' })).toBe('see [MEMBER_ID_1]');
  });

  it('keep an amount that has the digits of the member ID', () => {
    expect(redactWithProfile('$1250.00', { memberId: '1250' })).toBe('$1250.00');
  });

  it('remove an address that has no street type', () => {
    expect(redactWithProfile('at casa verde 4', { address: 'Casa Verde 4\nKent, OH 44240' })).toBe(
      'at [ADDRESS_1]',
    );
  });

  it("keep the address's ZIP code when it is a field of its own", () => {
    expect(redactWithProfile('44240', { address: '1 Elm St\nKent, OH\n44240' })).toBe('44240');
  });
});

describe('hidden words', () => {
  it('are removed as whole words, in any case, without their punctuation', () => {
    expect(redactText('HIV, hives and hiv', { hiddenWords: ['HIV,'] }).text).toBe(
      '[HIDDEN_1], hives and [HIDDEN_2]',
    );
  });

  it('are not read as regular expressions', () => {
    expect(redactText('a (b', { hiddenWords: ['.*', '(b'] }).text).toBe('a ([HIDDEN_1]');
  });
});

describe('plan aliases', () => {
  it('replace the longest plan name that matches', () => {
    const replacements = { 'Acme Gold': 'Plan A', 'Acme Gold Plus': 'Plan B' };
    expect(redactText('ACME GOLD PLUS or Acme Gold', { replacements }).text).toBe(
      'Plan B or Plan A',
    );
  });

  it('skip a plan name that is one ordinary word', () => {
    expect(redactText('Medicare rules', { replacements: { Medicare: 'Plan A' } }).text).toBe(
      'Medicare rules',
    );
  });
});

describe('redactTexts', () => {
  it('removes from every text a name found in one', () => {
    expect(redactTexts(['ask about Zorvath', 'Patient: Zorvath']).texts).toEqual([
      'ask about [NAME_1]',
      'Patient: [NAME_1]',
    ]);
  });

  it('removes from every text a number labelled in one', () => {
    expect(redactTexts(['about F58317', 'Claim #F58317']).texts).toEqual([
      'about [CLAIM_1]',
      'Claim #[CLAIM_1]',
    ]);
  });

  it('keeps a procedure code that follows a ZIP code', () => {
    expect(redactTexts(['Kent, OH 44240\n99213 Office visit']).texts).toEqual([
      '[ADDRESS_1]\n99213 Office visit',
    ]);
  });
});
