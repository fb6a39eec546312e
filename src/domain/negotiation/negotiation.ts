import { findUnsupportedAmounts, removeUnlistedCitations } from '../model-text';
import { findProtections, type Protection } from './protections';
import { buildScript } from './script';
import { calculateTarget } from './target';
import type { NegotiationAdvice, NegotiationCase, NegotiationTarget, ScriptStep } from './types';

export type Negotiation = NegotiationTarget & { protections: Protection[]; steps: ScriptStep[] };

/** A reply is read aloud, so it may hold no citation and no amount that the script lacks. */
function isSupportedByScript(reply: string, script: readonly string[]): boolean {
  const hasCitation = removeUnlistedCitations(reply) !== reply.trim();
  return !hasCitation && findUnsupportedAmounts(reply, script).length === 0;
}

function addModelPushback(steps: ScriptStep[], advice: NegotiationAdvice): ScriptStep[] {
  const script = steps.map(({ say }) => say);
  return steps.map((step) => {
    const modelPushback = advice.pushback
      .filter(({ stepId, reply }) => stepId === step.id && isSupportedByScript(reply, script))
      .map(({ objection, reply }) => ({ objection, reply, isFromModel: true }));
    return { ...step, pushback: [...step.pushback, ...modelPushback] };
  });
}

/** Prepares the call. With null `advice` the result is complete, only without the model's part. */
export function prepareNegotiation(
  negotiationCase: NegotiationCase,
  advice: NegotiationAdvice | null,
): Negotiation {
  const target = calculateTarget(negotiationCase, advice);
  const protections = findProtections(negotiationCase);
  const steps = buildScript({ ...negotiationCase, ...target, protections });
  return { ...target, protections, steps: advice ? addModelPushback(steps, advice) : steps };
}
