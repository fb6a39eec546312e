export type Scenario = {
  chunkLength: number;
  chunkIntervalMs: number;
  /** The sample text is repeated to exactly this many characters. */
  textLength?: number;
  /** Ends the stream halfway through the text. */
  interruption?: 'silence' | 'error' | 'disconnect';
  /** Answers with this HTTP error instead of a stream. */
  httpError?: { status: number; code: string };
};

const SUCCESS: Scenario = { chunkLength: 32, chunkIntervalMs: 15 };

/** A request selects one with the path prefix `/scenario/<name>`; the default is `ok`. */
export const SCENARIOS: Record<string, Scenario> = {
  ok: SUCCESS,
  slow: { chunkLength: 12, chunkIntervalMs: 250 },
  long: { chunkLength: 40, chunkIntervalMs: 20, textLength: 20_000 },
  timeout: { ...SUCCESS, interruption: 'silence' },
  'provider-failure': { ...SUCCESS, interruption: 'error' },
  disconnect: { ...SUCCESS, interruption: 'disconnect' },
  '402': { ...SUCCESS, httpError: { status: 402, code: 'premium_required' } },
  '429': { ...SUCCESS, httpError: { status: 429, code: 'daily_limit_reached' } },
  '500': { ...SUCCESS, httpError: { status: 500, code: 'server_error' } },
};
