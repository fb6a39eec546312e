import { formatDate } from '../calendar-date';
import { getAdjustmentCode } from './adjustment-codes';
import { MEDICAL_JUDGMENT_REASONS, type AppealDraft } from './appeal';
import { calculateContinuationDeadline } from './deadlines';
import { getRegime, PRIVATE_REGIMES } from './levels';
import { REASON_STEPS, type TriageStep } from './triage-steps';

type TriageInputs = Pick<
  AppealDraft,
  | 'coverageSource'
  | 'employerType'
  | 'level'
  | 'reason'
  | 'adjustmentCode'
  | 'careStatus'
  | 'denialDate'
>;

const EXPEDITED_SCRIPT = [
  'I’m requesting an expedited appeal, starting with this call. Waiting could seriously harm the patient’s health.',
  'Please confirm that you will decide within 72 hours.',
  'Where can the doctor fax a supporting statement today?',
];

function getCareSteps(appeal: TriageInputs): TriageStep[] {
  const regime = getRegime(appeal);
  const { careStatus, level } = appeal;
  if (careStatus === 'received') return [];

  const steps: TriageStep[] = [];
  const isMedicare = regime === 'medicare_advantage' || regime === 'original_medicare';
  if (careStatus === 'ending' && isMedicare && level === 'first') {
    steps.push({
      title: 'You may have only until noon tomorrow',
      body: 'If nursing facility, home health or rehab care is ending, call the reviewer named on the notice by noon of the day after you got it. If that has passed, call anyway.',
      priority: 'urgent',
    });
  }
  const continuationDeadline = calculateContinuationDeadline(appeal);
  if (continuationDeadline) {
    steps.push({
      title: `Ask by ${formatDate(continuationDeadline)} to keep the care going`,
      body: 'You have 10 days from the notice, or until the care stops if that is later. If you lose the appeal, you may owe the cost.',
      priority: 'urgent',
      call: {
        party: 'your plan',
        script: ['I’m appealing, and I want these services to continue until it is decided.'],
      },
    });
  }
  if (regime === 'original_medicare') return steps;

  const isUrgent = careStatus === 'urgent';
  const guarantee = regime === 'contract' ? 'Most plans then decide' : 'A decision is then due';
  steps.push({
    title: isUrgent ? 'Call now for a 72-hour appeal' : 'If waiting could do harm, appeal by phone',
    body: `Ask for an expedited appeal, and have the doctor confirm that it is urgent. ${guarantee} within 72 hours.`,
    priority: isUrgent ? 'urgent' : 'first',
    call: { party: 'your plan', script: EXPEDITED_SCRIPT },
  });
  return steps;
}

function getCodeSteps({ adjustmentCode }: TriageInputs): TriageStep[] {
  const adjustment = getAdjustmentCode(adjustmentCode);
  if (!adjustment) return [];
  const { label, group, code, meaning, isDenial } = adjustment;
  if (group === 'CO') {
    const script = [
      `My insurer’s notice shows code ${label}, a contractual obligation. Please confirm that I don’t owe this amount.`,
      'Will you correct or appeal the claim with the insurer?',
      'Please hold my account and send me a corrected statement.',
    ];
    const body = `Code ${label} assigns this amount to the provider, not to you. Call them before you pay it.`;
    const call = { party: 'the billing office', script };
    return [{ title: 'This is usually not your debt', body, priority: 'first', call }];
  }
  if (code === '227') {
    const body = 'The claim is on hold until you answer the insurer’s questions.';
    const script = ['What information do you need from me, and can I give it now?'];
    const call = { party: 'your plan', script };
    return [{ title: 'The insurer is waiting for you', body, priority: 'first', call }];
  }
  if (isDenial) return [];
  const body = `Code ${label}: ${meaning.toLowerCase()}. Appeal if the amount is wrong, or if the care should have been free.`;
  return [{ title: 'This code is not a denial', body, priority: 'first' }];
}

function getLevelSteps(appeal: TriageInputs): TriageStep[] {
  if (appeal.level === 'first') return [REASON_STEPS[appeal.reason]];
  const regime = getRegime(appeal);
  const isReviewLimited =
    appeal.level === 'external' &&
    PRIVATE_REGIMES.includes(regime) &&
    !MEDICAL_JUDGMENT_REASONS.includes(appeal.reason);
  if (!isReviewLimited) return [];
  return [
    {
      title: 'Check that this denial qualifies',
      body: 'Federal external review covers medical judgment, surprise bills and canceled coverage, but not eligibility or a plain exclusion. Your final denial says if you qualify.',
      priority: 'first',
    },
  ];
}

/** Returns what to do before, or instead of, mailing the letter, most pressing first. */
export function getTriageSteps(appeal: TriageInputs): TriageStep[] {
  return [...getCareSteps(appeal), ...getCodeSteps(appeal), ...getLevelSteps(appeal)];
}
