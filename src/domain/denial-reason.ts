export const DENIAL_REASONS = [
  'medical_necessity',
  'prior_authorization',
  'out_of_network',
  'emergency',
  'experimental',
  'coding',
  'timely_filing',
  'duplicate',
  'excluded',
  'coordination_of_benefits',
  'step_therapy',
  'preventive',
  'parity',
  'eligibility',
] as const;
export type DenialReason = (typeof DENIAL_REASONS)[number];
