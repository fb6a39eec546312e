import { formatLongDate } from '../calendar-date';
import { formatMoney } from '../money';
import { formatCount } from '../plural';
import { DISPUTE_STEPS, type ScriptContext, type StepBuilder } from './dispute-steps';
import type { ScriptStep } from './types';

const createOpeningStep: StepBuilder = ({ serviceDate }) => ({
  id: 'open',
  title: 'Open the call',
  say: `Hello, I’m calling about my bill${serviceDate ? ` for care on ${formatLongDate(serviceDate)}` : ''}. May I have your name? I have some questions, so please put the account on hold for 30 days.`,
  pushback: [
    {
      objection: 'Would you like to pay today?',
      reply: 'Not yet. I’d like to be sure the amount is right first.',
    },
  ],
});

const createAssistanceStep: StepBuilder = ({ protections, targetCents }) => {
  const isAvailable = protections.some(({ kind }) => kind === 'financial_assistance');
  if (!isAvailable || targetCents === 0) return null;
  return {
    id: 'financial_assistance',
    title: 'Ask for financial assistance',
    say: 'Please send me your financial assistance policy and an application, and hold the bill while I apply.',
    pushback: [
      {
        objection: 'You probably won’t qualify.',
        reply: 'I’d still like to apply. What are the income limits, with and without insurance?',
      },
    ],
  };
};

function getTargetRequest(context: ScriptContext): string {
  const { targetCents, askedCents, insuranceStatus, eobOwedCents } = context;
  const target = formatMoney(targetCents);
  if (targetCents === 0) return 'By my records I owe nothing. Please confirm a zero balance.';
  if (insuranceStatus === 'self_pay') {
    return targetCents < askedCents
      ? `I’m paying this myself. Will you accept ${target} as payment in full?`
      : 'I’m paying this myself. What is your lowest self-pay price?';
  }
  if (targetCents === askedCents) {
    return `If ${target} turns out to be right, is there a discount for paying it promptly?`;
  }
  return eobOwedCents === null
    ? `By my records I should owe no more than ${target}. Please send a new bill once my insurer has decided.`
    : `By my records I owe ${target}. Can you confirm that as my full balance?`;
}

const createTargetStep: StepBuilder = (context) => ({
  id: 'target',
  title: 'Name your number',
  say: getTargetRequest(context),
  pushback: [
    {
      objection: 'I can’t change the amount.',
      reply: 'I understand. May I speak with a supervisor or a financial counselor who can?',
    },
  ],
});

const createBudgetStep: StepBuilder = ({ budget, targetCents }) => {
  if (budget === null || budget.cents === 0 || budget.cents >= targetCents) return null;
  const amount = formatMoney(budget.cents);
  if (budget.kind === 'lump_sum') {
    return {
      id: 'budget',
      title: 'Offer what you can pay',
      say: `Even that is more than I can afford. I can pay ${amount} today if you accept it as payment in full.`,
      pushback: [
        {
          objection: 'We can’t go that low.',
          reply: 'What is the lowest you can accept? Otherwise I’ll need a plan with no interest.',
        },
      ],
    };
  }
  const duration = formatCount(Math.ceil(targetCents / budget.cents), 'month');
  return {
    id: 'budget',
    title: 'Ask for a payment plan',
    say: `I can pay ${amount} a month, which clears it in ${duration}. Can we set that up with no interest or fees?`,
    pushback: [
      {
        objection: 'You could put it on a medical credit card.',
        reply: 'No, thank you. I’d like a plan directly with you, with no interest.',
      },
    ],
  };
};

const createConfirmationStep: StepBuilder = () => ({
  id: 'confirm',
  title: 'Get it in writing',
  say: 'Please send what we agreed in writing before I pay. What is the reference number for this call?',
  pushback: [
    {
      objection: 'It’s noted on your account.',
      reply: 'Thank you. I still need an updated statement or an email for my records.',
    },
  ],
});

const STEP_BUILDERS: readonly StepBuilder[] = [
  createOpeningStep,
  ...DISPUTE_STEPS,
  createAssistanceStep,
  createTargetStep,
  createBudgetStep,
  createConfirmationStep,
];

/** Writes the call script. Every amount and law that the user will say comes from here. */
export function buildScript(context: ScriptContext): ScriptStep[] {
  return STEP_BUILDERS.flatMap((buildStep) => buildStep(context) ?? []);
}
