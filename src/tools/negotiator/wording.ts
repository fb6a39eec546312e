import { formatMoney } from '@/domain/money';
import type {
  BillCareSetting,
  InsuranceStatus,
  Negotiation,
  NegotiationCase,
} from '@/domain/negotiation';

export const BILL_CARE_SETTING_LABELS: Record<BillCareSetting, string> = {
  emergency: 'Emergency room',
  hospital: 'Hospital or surgery center',
  office: 'Office, clinic or lab',
  ground_ambulance: 'Ground ambulance',
  air_ambulance: 'Air ambulance',
};

export const INSURANCE_STATUS_LABELS: Record<InsuranceStatus, string> = {
  in: 'In network',
  out: 'Out of network',
  unknown: 'Not sure of the network',
  self_pay: 'I didn’t use insurance',
};

export const ISSUES_TITLE = 'What to raise';
export const SCRIPT_TITLE = 'Your script';
export const PROTECTIONS_TITLE = 'Your rights';
export const COACHING_TITLE = 'Before you call';

function describeTargetOrigin(negotiationCase: NegotiationCase, negotiation: Negotiation): string {
  const { eobOwedCents, insuranceStatus, askedCents } = negotiationCase;
  if (negotiation.issues.some((issue) => issue.origin === 'model' && issue.savingsCents > 0)) {
    return 'Includes AI estimates; verify with the provider';
  }
  if (eobOwedCents === null && insuranceStatus !== 'self_pay') {
    return 'Calculated without an EOB. Wait for it before you pay.';
  }
  if (negotiation.targetCents === askedCents) {
    return 'We found no saving to count on. You can still ask for help paying.';
  }
  return eobOwedCents === null ? 'Calculated from your bill' : 'Calculated from your bill and EOB';
}

export function getHeadline(
  negotiationCase: NegotiationCase,
  negotiation: Negotiation,
): { label: string; figure: string; caption: string } {
  return {
    label: 'Aim to pay no more than',
    figure: formatMoney(negotiation.targetCents),
    caption: describeTargetOrigin(negotiationCase, negotiation),
  };
}

export function listStats(
  { askedCents }: NegotiationCase,
  { targetCents }: Negotiation,
): { label: string; value: string }[] {
  return [
    { label: 'They ask', value: formatMoney(askedCents) },
    { label: 'You could save', value: formatMoney(askedCents - targetCents) },
  ];
}
