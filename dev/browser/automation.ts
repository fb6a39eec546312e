import type { router } from 'expo-router';

import type { Services } from '@/services/types';

import type { Fakes } from '../fakes';
import type { Ports } from '../ports';
import type { SampleSetName } from '../samples';
import type { runTarget } from '../server-address';

/** Set by Playwright before the page loads. */
export type LaunchOptions = {
  /** Written at the first launch only, so a reload shows what the test stored. */
  samples?: SampleSetName[];
  /** A local time such as `2027-01-10T10:00`. */
  now?: string;
  scenario?: string;
  ports?: Ports;
  isDatabaseBroken?: boolean;
};

export type AutomationHandle = {
  fakes: Fakes;
  services: Services;
  router: typeof router;
  runTarget: typeof runTarget;
};

declare global {
  interface Window {
    evenbillOptions?: LaunchOptions;
    evenbill: AutomationHandle;
  }
}
