import type { SavedDocument } from '../../document';
import { createEmptyPlan, type Plan } from '../../plan';
import { prefillAppeal } from '../prefill';
import { PROFILE } from './fixtures';

function createPlan(year: number): Plan {
  const timestamps = { createdAt: '', updatedAt: '' };
  return { ...createEmptyPlan(year), ...timestamps, id: `plan-${year}`, insurer: 'Lakeside' };
}

function prefillFromText(ocrText: string, plans: Plan[] = [], profile = PROFILE) {
  const links = { planId: null, billId: null, imagePaths: [], createdAt: '' };
  const document: SavedDocument = { ...links, id: 'notice', kind: 'denial', title: '', ocrText };
  return prefillAppeal({ document, plans, profile });
}

describe('prefillAppeal', () => {
  it('reads the reason, date, window and claim number', () => {
    const text =
      'Date of notice: 01/08/2027\nClaim number: 26-448120\nThe service was not medically necessary. You may appeal within 60 days of this notice.';
    expect(prefillFromText(text)).toMatchObject({
      reason: 'medical_necessity',
      denialDate: '2027-01-08',
      noticeWindowDays: 60,
      claimNumber: '26-448120',
    });
  });

  it('leaves the denial date empty when only the date of service is printed', () => {
    expect(prefillFromText('Date of service: 01/22/2026\nDenied.').denialDate).toBeNull();
  });

  it('selects the plan that covered the date of service', () => {
    const text = 'Date of notice: 01/08/2027\nDate of service: 12/02/2026';
    expect(prefillFromText(text, [createPlan(2027), createPlan(2026)]).planId).toBe('plan-2026');
  });

  it('selects a plan from another year when the notice names its insurer', () => {
    const text = 'LAKESIDE\nDate of notice: 12/18/2026';
    expect(prefillFromText(text, [createPlan(2027)]).planId).toBe('plan-2027');
  });

  it('takes Medicare Advantage from the notice when the saved plan is an employer’s', () => {
    const text = 'Date of notice: 01/08/2027\nAppeal to your Medicare Advantage plan.';
    expect(prefillFromText(text, [createPlan(2027)]).coverageSource).toBe('medicare_advantage');
  });

  it.each([
    ['medicare_advantage', 'medicare_advantage'],
    ['employer', 'other'],
  ] as const)(
    'after a %s plan has ended, defaults to the coverage %s',
    (coverageSource, expected) => {
      const plan = { ...createPlan(2026), coverageSource };
      expect(prefillFromText('Date of notice: 01/08/2027', [plan]).coverageSource).toBe(expected);
    },
  );

  it.each([
    ['Evergreen is a Medicare Advantage plan.', 'medicare_advantage'],
    ['Medicare Summary Notice', 'original_medicare'],
    ['Your Medicaid health plan', 'medicaid'],
    ['Form approved by the Centers for Medicare & Medicaid Services', 'other'],
  ])('without a plan, takes the coverage source from "%s"', (text, expected) => {
    expect(prefillFromText(text).coverageSource).toBe(expected);
  });

  it.each([
    ['Requested Service:\n- CPT 72148 (MRI Lumbar Spine)', 'MRI Lumbar Spine'],
    ['We did not pay for: 11102 skin biopsy, $286.00', 'skin biopsy'],
    ['Description of Service: Office visit 99213, diagnosis R10.31', 'Office visit'],
    ['We found that the lumbar spine MRI you had was denied.', 'lumbar spine MRI'],
    ['Your request for speech therapy was denied.', 'speech therapy'],
    ['Date of service: 01/22/2026', ''],
    ['You may file a request for external review.', ''],
    ['Send your request for an appeal, in writing.', ''],
  ])('names the service in "%s"', (text, expected) => {
    expect(prefillFromText(text).service).toBe(expected);
  });

  it('notices that the patient is someone else', () => {
    expect(prefillFromText('Patient name: Mia Rivera')).toMatchObject({
      patientRelation: 'other',
      patientName: 'Mia Rivera',
    });
  });

  it.each([
    ['Dear Jordan Rivera,', 'other'],
    ['Dear Mia Rivera,', 'self'],
    ['Dear Ms. Rivera,', 'self'],
    ['Dear Plan Member,', 'self'],
  ])('without a profile name, compares the patient with "%s"', (salutation, expected) => {
    const text = `Patient name: Mia Rivera\n${salutation}`;
    expect(prefillFromText(text, [], { ...PROFILE, name: '' }).patientRelation).toBe(expected);
  });

  it('recognizes the user’s name without its accent', () => {
    expect(prefillFromText('Patient name: JOSE A RIVERA').patientRelation).toBe('self');
  });
});
