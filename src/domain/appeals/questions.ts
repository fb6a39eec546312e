/** The server's `QUESTION_IDS` lists the same values. */
export const QUESTION_IDS = [
  'authorization_history',
  'clinician_opinion',
  'daily_impact',
  'disagreement',
  'emergency_advice',
  'enrollment_history',
  'filing_history',
  'limit_applied',
  'network_search',
  'other_coverage',
  'plan_wording',
  'provider_choice',
  'provider_response',
  'separate_service',
  'symptoms',
  'treatment_history',
  'visit_purpose',
] as const;

export type Question = {
  id: (typeof QUESTION_IDS)[number];
  label: string;
  example: string;
  /** Introduces the answer in the letter when there is no model argument. */
  leadIn: string;
};

export const TREATMENT_HISTORY: Question = {
  id: 'treatment_history',
  label: 'What has already been tried?',
  example: 'Six weeks of physical therapy, with no relief',
  leadIn: 'What has already been tried',
};
export const CLINICIAN_OPINION: Question = {
  id: 'clinician_opinion',
  label: 'Why does the doctor say it’s needed?',
  example: 'In your own words, what you were told',
  leadIn: 'Why it was recommended',
};
export const DAILY_IMPACT: Question = {
  id: 'daily_impact',
  label: 'What happens without it?',
  example: 'How work, school, sleep or daily life is affected',
  leadIn: 'The effect of going without it',
};
export const PROVIDER_RESPONSE: Question = {
  id: 'provider_response',
  label: 'What did the billing office tell you?',
  example: 'They said they would fix the claim and resend it',
  leadIn: 'What the provider’s billing office told me',
};
