import { getSignedCents } from '@/domain/bills';
import { removeUnlistedCitations } from '@/domain/model-text';
import { prepareNegotiation } from '@/domain/negotiation';

import { markText } from '../run/outgoing';
import type { RequestDraft, ToolLogic } from '../run/types';
import type { NegotiatorInput, NegotiatorState } from './types';

// The server's limits. The calculation on the phone still covers every line and issue.
const MAX_SENT_LINES = 200;
const MAX_SENT_ISSUES = 20;
const MAX_SERVICE_LENGTH = 120;
const MAX_SENTENCE_LENGTH = 600;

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
        .slice(0, MAX_SENT_ISSUES)
        .map(({ title, detail }) =>
          markText('What we found', `${title}. ${detail}`.slice(0, MAX_SENTENCE_LENGTH)),
        ),
      lines: input.lines.slice(0, MAX_SENT_LINES).map((line) => ({
        service: markText(
          'Line on the bill',
          `${line.code ?? ''} ${line.description}`.trim().slice(0, MAX_SERVICE_LENGTH),
        ),
        units: line.units,
        billedCents: getSignedCents(line, line.billedCents),
      })),
      steps: steps.map(({ id, say }) => ({
        id,
        say: markText('Your script', say.slice(0, MAX_SENTENCE_LENGTH)),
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
