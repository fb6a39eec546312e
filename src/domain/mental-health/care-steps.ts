import { isPrivateCoverage, type PlanDraft } from '../plan';
import { getHelpContact } from './rights';

type PlanKind = Pick<PlanDraft, 'type' | 'coverageSource' | 'funding'>;

/** Returns the steps to a first appointment that hold for every question under `plan`. */
export function getCareSteps(plan: PlanKind): string[] {
  const { name, phone } = getHelpContact(plan);
  const isMedicareWithoutNetwork =
    plan.coverageSource === 'original_medicare' || plan.coverageSource === 'part_d';
  const steps = [
    plan.coverageSource === 'employer' &&
      'Ask HR about an employee assistance program. Many include a few free visits.',
    plan.type === 'hmo' && 'Ask your plan whether therapy needs a referral.',
    isMedicareWithoutNetwork
      ? 'Ask each therapist whether they accept Medicare and are taking new patients.'
      : 'Get three in-network therapists from your plan, and confirm the network with each.',
    !isMedicareWithoutNetwork &&
      'If none has an opening, ask the plan to cover someone out of network at your in-network cost.',
    `If you still can’t get care, contact ${name}${phone ? ` at ${phone}` : ''}.`,
  ];
  return steps.filter((step) => step !== false);
}

export function getSuggestedQuestions(plan: PlanKind | undefined): string[] {
  const hasParityRights = plan === undefined || isPrivateCoverage(plan.coverageSource);
  return [
    'How do I start therapy with my plan?',
    'What if no in-network therapist has openings?',
    hasParityRights ? 'Can my plan limit my therapy visits?' : 'Do I need approval before therapy?',
    'Is online therapy covered?',
    'Is addiction treatment covered?',
  ];
}
