import type { FailureCode } from '@/api/failure';
import { DAILY_RUN_LIMIT } from '@/domain/entitlement';
import { MAX_RUN_CHARACTERS } from '@/domain/limits';

export type FailureMessage = { title: string; message: string };

const OUR_FAULT: FailureMessage = {
  title: 'Something went wrong on our side',
  message: 'Try again in a moment.',
};

const OUTDATED_APP: FailureMessage = {
  title: 'Our service couldn’t read this request',
  message: 'Check what you entered and that Evenbill is up to date, then try again.',
};

const TOO_LONG: FailureMessage = {
  title: 'This is too long to send',
  message: `A run can carry up to ${MAX_RUN_CHARACTERS.toLocaleString('en-US')} characters. Shorten the text or leave out pages you don’t need.`,
};

const FAILURE_MESSAGES: Record<FailureCode, FailureMessage> = {
  network: { title: 'Couldn’t reach Evenbill', message: 'Check your connection and try again.' },
  timeout: { title: 'The answer timed out', message: 'Nothing arrived for 30 seconds.' },
  stopped: { title: 'You stopped this answer', message: 'What arrived so far is kept.' },
  app_closed: {
    title: 'Evenbill closed before the answer finished',
    message: 'What arrived so far is kept.',
  },
  premium_required: {
    title: 'You’ve used your free runs',
    message: 'Premium unlocks every AI tool. Your records and calculations stay free.',
  },
  daily_limit_reached: {
    title: 'Daily limit reached',
    message: `You’ve used today’s ${DAILY_RUN_LIMIT} runs. You get more at midnight.`,
  },
  too_many_concurrent_runs: {
    title: 'Other answers are still being written',
    message: 'Let one finish, then try again.',
  },
  too_many_aborted_runs: {
    title: 'Too many answers were stopped today',
    message: 'You can run tools again tomorrow.',
  },
  too_many_failed_runs: {
    title: 'Too many answers failed today',
    message: 'We’re sorry. You can run tools again tomorrow.',
  },
  too_many_devices: {
    title: 'Too many new phones on this network',
    message: 'Try again in an hour, or switch between Wi-Fi and mobile data.',
  },
  free_runs_paused: {
    title: 'Free runs are paused for today',
    message: 'We’ve had more than we can offer. Try again tomorrow, or get Premium.',
  },
  provider_unavailable: { title: 'The AI service is busy', message: 'Try again in a moment.' },
  provider_timeout: { title: 'The AI service took too long', message: 'Try again in a moment.' },
  provider_refused: {
    title: 'The AI service declined to answer',
    message: 'Try again, or go back and reword what you entered.',
  },
  output_limit_reached: {
    title: 'The answer was cut short',
    message: 'Try again, or go back and send less text.',
  },
  invalid_output: {
    title: 'The answer didn’t pass our checks',
    message: 'Don’t rely on any unfinished text here. Try again.',
  },
  invalid_receipt: {
    title: 'The store didn’t confirm this purchase',
    message: 'Try Restore purchases.',
  },
  purchases_unavailable: {
    title: 'Purchases aren’t available right now',
    message: 'Try again later.',
  },
  input_too_long: TOO_LONG,
  request_too_large: TOO_LONG,
  server_error: OUR_FAULT,
  service_unavailable: OUR_FAULT,
  invalid_token: OUR_FAULT,
  invalid_request: OUTDATED_APP,
  not_found: OUTDATED_APP,
  method_not_allowed: OUTDATED_APP,
  length_required: OUTDATED_APP,
  unsupported_media_type: OUTDATED_APP,
};

/** Returns the user's words for `code`. A code from a newer server gets the general message. */
export function getFailureMessage(code: string | null): FailureMessage {
  return FAILURE_MESSAGES[code as FailureCode] ?? OUR_FAULT;
}
