import { checkEob, completeStatement } from '@/domain/eob';
import { MAX_SENT_FINDINGS, MAX_SENT_LINES } from '@/domain/limits';

import { markText } from '../run/outgoing';
import type { RequestDraft } from '../run/types';
import type { EobInput } from './types';

export function buildEobRequest(input: EobInput): RequestDraft<'eob'> {
  const { text, parsed, plan } = input;
  const findings = checkEob(completeStatement(input, null), input.askedCents, plan);
  return {
    inputs: {
      documentText: markText('Your EOB', text),
      parsedLines: parsed.lines
        .slice(0, MAX_SENT_LINES)
        .map(({ billedCents, allowedCents, planPaidCents, youOweCents }) => ({
          billedCents,
          allowedCents,
          planPaidCents,
          youOweCents,
        })),
      youOweCents: parsed.youOweCents,
      findings: findings
        .slice(0, MAX_SENT_FINDINGS)
        .map(({ title }) => markText('What we found', title)),
    },
    plan,
    identifiers: {
      names: parsed.patientName ? [parsed.patientName] : [],
      claimNumbers: parsed.claimNumber ? [parsed.claimNumber] : [],
    },
  };
}
