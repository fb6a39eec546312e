import type { ToolInputs, ToolOutput } from '@/api/types';
import { formatMoney, parseAmount } from '@/domain/money';

import type { Sample, SampleRequest } from '../sample-types';

type Inputs = ToolInputs<'eob'>;
type Output = ToolOutput<'eob'>;

const ROW_PATTERN = /^(?!total)(?:(\d{5}) )?(\D+?)((?: +\$[\d,]+\.\d\d){4})/gim;
const REMARK_PATTERN = /^(?:Remark )?\*?([A-Z]{1,2}\d{1,3}): *(.+)$/gm;

/** Reads rows of the form `code description billed allowed paid owed` that the app missed. */
function findMissedLines({ documentText, parsedLines }: Inputs): Output['lines'] {
  return [...documentText.matchAll(ROW_PATTERN)]
    .map(([, code, description = '', amounts = '']) => {
      const [billedCents, allowedCents, planPaidCents, youOweCents] = amounts
        .trim()
        .split(/ +/)
        .map((amount) => parseAmount(amount) ?? undefined);
      const lineAmounts = { billedCents, allowedCents, planPaidCents, youOweCents };
      return { ...lineAmounts, code, description: description.slice(-120), isDenied: false };
    })
    .filter((line) => parsedLines.every((parsed) => parsed.billedCents !== line.billedCents));
}

export function buildSample({ inputs }: SampleRequest<Inputs>): Sample {
  const remarks = [...inputs.documentText.matchAll(REMARK_PATTERN)]
    .slice(0, 20)
    .map(([, code = '', meaning = '']) => ({ code, meaning: meaning.slice(0, 240) }));
  const opening =
    inputs.youOweCents === undefined
      ? 'Your share is what is left of the allowed amount after your plan paid.'
      : `Your insurer says you owe **${formatMoney(inputs.youOweCents)}** for this claim. That is what is left after its discount and payment.`;
  const result: Output = {
    lines: findMissedLines(inputs),
    remarks,
    nextSteps: [
      'Compare this EOB with the provider’s bill.',
      'Check that you received each service on that date.',
      'Pay no more than the amount on this EOB.',
    ],
  };
  return {
    text: [
      opening,
      inputs.findings.length > 0 && 'Look at the flagged issues before you pay anything.',
      // Quoting the document lets a test check that its markup reaches the screen inert.
      remarks[0] && `Your insurer adds: ${remarks[0].meaning}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
    result,
  };
}
