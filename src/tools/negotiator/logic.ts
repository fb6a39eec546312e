import { getSignedCents } from '@/domain/bills';
import { MAX_SENT_FINDINGS, MAX_SENT_LINES } from '@/domain/limits';
import { removeUnlistedCitations } from '@/domain/model-text';
import { prepareNegotiation } from '@/domain/negotiation';

import { markText } from '../run/outgoing';
import type { RequestDraft, ToolLogic } from '../run/types';
import type { NegotiatorInput, NegotiatorState } from './types';

function buildRequest(input: NegotiatorInput): RequestDraft<'negotiator'> {
  const { targetCents, issues, steps } = prepareNegotiation(input, null);
  return {
    inputs: {
      careSetting: input.careSetting,
      insuranceStatus: input.insuranceStatus,
      askedCents: input.askedCents,
      eobOwedCents: input.eobOwedCents ?? undefined,
      targetCents,
      issues: issues
        .slice(0, MAX_SENT_FINDINGS)
        .map(({ title, detail }) => markText('What we found', `${title}. ${detail}`)),
      lines: input.lines.slice(0, MAX_SENT_LINES).map((line) => ({
        service: markText('Line on the bill', `${line.code ?? ''} ${line.description}`.trim()),
        units: line.units,
        billedCents: getSignedCents(line, line.billedCents),
      })),
      steps: steps.map(({ id, say }) => ({
        id,
        say: markText('Your script', say),
      })),
    },
    plan: input.insuranceStatus === 'self_pay' ? null : input.plan,
  };
}

export const negotiatorLogic: ToolLogic<'negotiator', NegotiatorInput, NegotiatorState> = {
  id: 'negotiator',
  getTitle: ({ provider }) => `Call ${provider}`,
  getBillId: ({ billId }) => billId,
  createState: () => ({}),
  buildRequest,
  filterText: (text) => removeUnlistedCitations(text),
};
