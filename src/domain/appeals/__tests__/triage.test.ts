import { findAdjustmentCodes, getAdjustmentCode } from '../adjustment-codes';
import type { Appeal } from '../appeal';
import { getContacts } from '../contacts';
import { getEnclosureChecklist } from '../enclosures';
import { getTriageSteps } from '../triage';
import { createAppeal } from './fixtures';

function getFirstStep(overrides: Partial<Appeal>) {
  return getTriageSteps(createAppeal(overrides))[0];
}

describe('adjustment codes', () => {
  it.each(['CO-50', 'co 50', ' CO50 ', 'CO–050'])('reads "%s" as CO-50', (text) => {
    expect(getAdjustmentCode(text)).toMatchObject({ label: 'CO-50', reason: 'medical_necessity' });
  });

  it('does not treat a deductible as a denial', () => {
    expect(getAdjustmentCode('PR-1')?.isDenial).toBe(false);
  });

  it('does not know a retired code', () => {
    expect(getAdjustmentCode('CO-62')).toBeUndefined();
  });

  it('finds each code in a notice once', () => {
    const codes = findAdjustmentCodes('PR-242 applies. CARC 197. See PR-242 and OA B13.');
    expect(codes.map(({ label }) => label)).toEqual(['PR-242', '197', 'OA-B13']);
  });

  it('ignores addresses and amounts', () => {
    expect(findAdjustmentCodes('Denver, CO 80202. San Juan, PR 00901. PR 50.00')).toEqual([]);
  });
});

describe('getTriageSteps', () => {
  it('sends a coding error to the billing office for a corrected claim', () => {
    expect(getFirstStep({ reason: 'coding' })).toMatchObject({
      title: 'Ask for a corrected claim',
      call: { party: 'the billing office' },
    });
  });

  it('says that a CO denial is usually not the patient’s debt', () => {
    expect(getFirstStep({ adjustmentCode: 'CO-197' })?.title).toBe('This is usually not your debt');
  });

  it.each(['waiting', 'urgent'] as const)('offers a 72-hour call for %s care', (careStatus) => {
    expect(getFirstStep({ careStatus })?.call?.script.join(' ')).toContain('72 hours');
  });

  it('promises no 72-hour appeal under Original Medicare', () => {
    const appeal = createAppeal({ coverageSource: 'original_medicare', careStatus: 'urgent' });
    expect(JSON.stringify(getTriageSteps(appeal))).not.toContain('72');
  });

  it('gives the ten-day date for keeping Medicaid services', () => {
    expect(getFirstStep({ coverageSource: 'medicaid', careStatus: 'ending' })?.title).toContain(
      'Jan 18, 2027',
    );
  });

  it('warns that external review does not cover a plain exclusion', () => {
    expect(getFirstStep({ level: 'external', reason: 'excluded' })?.body).toContain('exclusion');
  });
});

describe('getContacts', () => {
  it.each([
    ['employer', 'self_funded', ['U.S. Department of Labor']],
    ['employer', 'insured', ['U.S. Department of Labor', 'Your state insurance department']],
    ['individual', 'unknown', ['Your state insurance department', 'Health Insurance Marketplace']],
    ['medicare_advantage', 'unknown', ['Medicare']],
    ['medicaid', 'unknown', []],
  ] as const)('for %s, %s', (coverageSource, funding, expected) => {
    const contacts = getContacts(createAppeal({ coverageSource, funding }));
    expect(contacts.map(({ name }) => name)).toEqual(expected);
  });

  it('adds the No Surprises Help Desk for an emergency', () => {
    expect(getContacts(createAppeal({ reason: 'emergency' }))).toContainEqual(
      expect.objectContaining({ phone: '800-985-3059' }),
    );
  });
});

describe('getEnclosureChecklist', () => {
  it('starts with only the denial notice checked', () => {
    const checklist = getEnclosureChecklist(createAppeal());
    expect(checklist.map(({ isChecked }) => isChecked)).toEqual([true, false, false, false]);
  });

  it('lists an enclosure that the user added', () => {
    expect(getEnclosureChecklist(createAppeal({ enclosures: ['Photos'] })).at(-1)).toMatchObject({
      label: 'Photos',
      isChecked: true,
    });
  });
});
