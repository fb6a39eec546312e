export type Settings = {
  /** A two-letter code. */
  state: string | null;
  zip: string | null;
  lockEnabled: boolean;
  /** Null until onboarding is complete. */
  disclaimerAcceptedAt: string | null;
};

export const INITIAL_SETTINGS: Settings = {
  state: null,
  zip: null,
  lockEnabled: false,
  disclaimerAcceptedAt: null,
};
