/** In display order. `safety` says not to delay emergency care, so it precedes every cost. */
export const WARNING_SEVERITIES = ['safety', 'critical', 'caution', 'protection', 'note'] as const;
export type WarningSeverity = (typeof WARNING_SEVERITIES)[number];

export type CoverageWarning = {
  id:
    | 'plan_ended'
    | 'plan_not_started'
    | 'plan_renewal'
    | 'stale_amounts'
    | 'copay_before_deductible'
    | 'program_rules'
    | 'closed_network'
    | 'missing_out_of_network_terms'
    | 'balance_bill'
    | 'network_unknown'
    | 'emergency_protection'
    | 'ground_ambulance'
    | 'surprise_billing'
    | 'approval_denied'
    | 'prior_authorization'
    | 'referral'
    | 'often_excluded'
    | 'screening_or_diagnostic'
    | 'preventive_conditions'
    | 'separate_bills'
    | 'per_visit'
    | 'unknown_category';
  severity: WarningSeverity;
  title: string;
  body: string;
};
