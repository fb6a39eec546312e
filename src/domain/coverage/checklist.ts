import { formatLongDate } from '../calendar-date';
import { getCareSettings } from '../catalog';
import type { CallAnswers } from './query';
import {
  formatBillers,
  getOtherBillers,
  isAuthorizationLikely,
  isReferralLikely,
} from './requirements';
import { hasNetwork, isUnplanned, type Scenario } from './scenario';

export type Contact = 'insurer' | 'provider';

type ChecklistItem = {
  /** Stored with the user's ticks: never rename one. */
  id: string;
  question: string;
  /** Who can answer. */
  contact: Contact;
  /** The question as the user would say it on the phone. */
  script: string;
};

type ConditionalItem = ChecklistItem & { isRelevant: boolean };

function listInsurerItems(scenario: Scenario): ConditionalItem[] {
  const { plan, network } = scenario;
  return [
    {
      id: 'network',
      isRelevant: hasNetwork(plan),
      contact: 'insurer',
      question: 'Is the provider in network?',
      script:
        'Are both the provider and the place where I’ll be seen in network for my exact plan?',
    },
    {
      id: 'approval',
      isRelevant: true,
      contact: 'insurer',
      question: isAuthorizationLikely(scenario)
        ? 'Does it need approval first?'
        : 'Is it part of your plan?',
      script:
        'Is this a benefit of my plan, and does it need prior authorization? If so, has one been approved?',
    },
    {
      id: 'referral',
      isRelevant: isReferralLikely(scenario),
      contact: 'insurer',
      question: 'Do you need a referral?',
      script: 'Do I need a referral from my primary care doctor, and is one on file?',
    },
    {
      id: 'deductible',
      isRelevant: true,
      contact: 'insurer',
      question: 'How much deductible have you met?',
      script: `How much of my ${network === 'out' ? 'in-network ' : ''}deductible have I met as of today?`,
    },
    {
      id: 'allowed_amount',
      isRelevant: network === 'out',
      contact: 'insurer',
      question: 'What does your plan allow for it?',
      script: 'What is your allowed amount for this out of network?',
    },
    {
      id: 'visit_limit',
      isRelevant: scenario.service?.isPerVisit === true,
      contact: 'insurer',
      question: 'Is there a limit on visits?',
      script: 'Is there a limit on visits each year, and how many have I used?',
    },
  ];
}

function listProviderItems(scenario: Scenario): ConditionalItem[] {
  const { service, query } = scenario;
  const billers = getOtherBillers(scenario);
  const settings = getCareSettings(query.category);
  const hasCheaperSetting =
    (settings.includes('freestanding_center') || settings.includes('surgery_center')) &&
    (query.careSetting === null || query.careSetting === 'hospital_outpatient');
  return [
    {
      id: 'price',
      isRelevant: true,
      contact: 'provider',
      question: 'What is the price with your plan?',
      script:
        'What are the billing codes, and what is the price under my plan? Can you send that in writing?',
    },
    {
      id: 'preventive_billing',
      isRelevant: service?.isPreventive === true || service?.counterpartId !== undefined,
      contact: 'provider',
      question: 'Will it be billed as preventive?',
      script: 'Will you bill this as preventive or as diagnostic? What would change that?',
    },
    {
      id: 'other_bills',
      isRelevant: billers.length > 0,
      contact: 'provider',
      question:
        billers.length === 1
          ? `Does the ${formatBillers(billers)} bill separately?`
          : 'Who else will send a bill?',
      script: `Does that price include the ${formatBillers(billers)}? If not, who bills me, and are they in my network?`,
    },
    {
      id: 'cheaper_setting',
      isRelevant: hasCheaperSetting,
      contact: 'provider',
      question: 'Is it cheaper outside a hospital?',
      script: 'Could this be done somewhere that doesn’t charge a hospital facility fee?',
    },
  ];
}

/** Returns the questions to settle before booking; none for an emergency, which must not wait. */
export function getChecklist(scenario: Scenario): ChecklistItem[] {
  if (isUnplanned(scenario)) return [];
  return [...listInsurerItems(scenario), ...listProviderItems(scenario)].filter(
    ({ isRelevant }) => isRelevant,
  );
}

/** Returns what to say to `contact`, in order. A question's line has its checklist item's id. */
export function getCallScript(
  scenario: Scenario,
  contact: Contact,
): { id: string; text: string }[] {
  const { procedure, serviceDate, today } = scenario.query;
  const timing = serviceDate > today ? ` for ${formatLongDate(serviceDate)}` : '';
  const purpose = contact === 'insurer' ? 'check my benefits' : 'get a price';
  const opening = `Hi, I’d like to ${purpose} before I book this${timing}: ${procedure.replace(/[.?!]+$/, '')}.`;
  const questions = getChecklist(scenario).filter((item) => item.contact === contact);
  const closing = {
    id: 'reference',
    text: 'May I have your name and a reference number for this call?',
  };
  return [
    { id: 'opening', text: opening },
    ...questions.map(({ id, script }) => ({ id, text: script })),
    ...(contact === 'insurer' ? [closing] : []),
  ];
}

/** Returns the ids of the checklist items that `answers` settles. */
export function getAnsweredItemIds(answers: CallAnswers): string[] {
  const isAnsweredById = {
    network: answers.network !== null,
    approval: answers.approval !== 'unknown' && answers.approval !== 'pending',
    deductible: answers.deductibleMetCents !== null,
    allowed_amount: answers.allowedCents !== null,
    price: answers.priceCents !== null,
  };
  return Object.entries(isAnsweredById).flatMap(([id, isAnswered]) => (isAnswered ? [id] : []));
}
