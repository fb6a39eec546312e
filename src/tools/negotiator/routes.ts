import type { Href } from 'expo-router';

export function getCallHref(resultId: string, stepIndex: number): Href {
  return { pathname: '/call-script/[id]', params: { id: resultId, step: stepIndex } };
}

export function getOutcomeHref({ billId }: { billId: string }, targetCents: number): Href {
  return { pathname: '/call-outcome', params: { billId, targetCents } };
}
