import type { Schemas } from '@/api/types';
import type { SendPreview } from '@/components/run/send-preview';
import { formatDate } from '@/domain/calendar-date';
import { MAX_REQUEST_BYTES, MAX_RUN_CHARACTERS } from '@/domain/limits';
import { NO_MAXIMUM_CENTS, type PlanDraft } from '@/domain/plan';
import type { Profile } from '@/domain/profile';
import {
  getKnownIdentifiers,
  redactTexts,
  type KnownIdentifiers,
  type Placeholders,
} from '@/domain/redaction';
import type { ToolId } from '@/domain/tool';

import { describeValue } from './describe-value';
import { mapLeaves, OutgoingDate, OutgoingText } from './outgoing';
import type { RequestDraft } from './types';

export type PreparedRequest = {
  request: Schemas['RunRequest'];
  placeholders: Placeholders;
  preview: SendPreview;
  isTooLong: boolean;
};

type Privacy = {
  profile: Profile;
  /** The saved plans. A text may name any of them, whichever one the run uses. */
  plans: readonly Pick<PlanDraft, 'name'>[];
  hiddenWords: string[];
};

/** NUL and unpaired surrogates, which PDF text can contain and the server rejects. */
const INVALID_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/gu;
const PLAN_ALIAS_PATTERN = /^plan [a-z]$/i;

function toPlanFields(plan: PlanDraft): Schemas['PlanFields'] {
  return {
    type: plan.type,
    coverageSource: plan.coverageSource,
    funding: plan.funding,
    year: plan.year,
    deductibleCents: plan.deductibleCents,
    deductibleMetCents: plan.deductibleMetCents,
    oopMaxCents: plan.oopMaxCents === NO_MAXIMUM_CENTS ? null : plan.oopMaxCents,
    oopMetCents: plan.oopMetCents,
    coinsurancePct: plan.coinsurancePct,
  };
}

/** Maps the name of the run's plan to `Plan A`, and the name of any other to `Plan B`. */
function getPlanAliases(
  plan: PlanDraft | null | undefined,
  savedPlans: Privacy['plans'],
): Record<string, string> {
  // A plan that is itself named "Plan A" must not rewrite the aliases in a calculated text.
  const otherNames = savedPlans
    .map(({ name }) => name)
    .filter((name) => !PLAN_ALIAS_PATTERN.test(name));
  return {
    ...Object.fromEntries(otherNames.map((name) => [name, 'Plan B'])),
    ...(plan && { [plan.name]: 'Plan A' }),
  };
}

function mergeIdentifiers<Id extends ToolId>(
  { plan, identifiers = {} }: RequestDraft<Id>,
  { profile, plans, hiddenWords }: Privacy,
): KnownIdentifiers {
  const known: KnownIdentifiers = { ...getKnownIdentifiers(profile), hiddenWords };
  const { replacements, ...lists } = identifiers;
  for (const key of Object.keys(lists) as (keyof typeof lists)[]) {
    known[key] = [...(known[key] ?? []), ...(lists[key] ?? [])];
  }
  return { ...known, replacements: { ...getPlanAliases(plan, plans), ...replacements } };
}

/** Counts as the server does: every string of `inputs`, choices and dates included. */
function countCharacters(inputs: unknown): number {
  let characterCount = 0;
  mapLeaves(inputs, (leaf) => {
    if (typeof leaf === 'string') characterCount += leaf.length;
  });
  return characterCount;
}

/** The only place that builds a run request. It redacts every text and lists what is sent. */
export function prepareRequest<Id extends ToolId>(
  tool: Id,
  draft: RequestDraft<Id>,
  privacy: Privacy,
): PreparedRequest {
  const planFields = draft.plan ? toPlanFields(draft.plan) : undefined;
  const sources: OutgoingText[] = [];
  const values: string[] = [];
  mapLeaves({ ...draft.inputs, planFields }, (leaf, path) => {
    if (leaf instanceof OutgoingDate) values.push(`${leaf.label}: ${formatDate(leaf.text)}`);
    else if (leaf instanceof OutgoingText) sources.push(leaf);
    else if (leaf !== null && leaf !== undefined) values.push(describeValue(path, leaf));
  });

  const { texts, placeholders } = redactTexts(
    sources.map((source) => source.text.replace(INVALID_CHARACTER_PATTERN, '')),
    mergeIdentifiers(draft, privacy),
  );
  let textIndex = 0;
  const inputs = mapLeaves(draft.inputs, (leaf) => {
    if (leaf instanceof OutgoingDate) return leaf.text;
    return leaf instanceof OutgoingText ? texts[textIndex++] : leaf;
  });
  // `Outgoing` guarantees that `inputs` now has the shape that the API declares for `tool`.
  const request = { tool, inputs, planFields } as Schemas['RunRequest'];

  const labelledTexts = sources.map(({ label }, index) => ({ label, text: texts[index] ?? '' }));
  return {
    request,
    placeholders,
    preview: { texts: labelledTexts.filter(({ text }) => text !== ''), values, placeholders },
    isTooLong:
      countCharacters(inputs) > MAX_RUN_CHARACTERS ||
      new TextEncoder().encode(JSON.stringify(request)).length > MAX_REQUEST_BYTES,
  };
}
