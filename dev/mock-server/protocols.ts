import type { RunBody } from './answers';

export const FREE_ENTITLEMENT = { premium: false, expiresAt: null, runsToday: 0, freeRunsUsed: 0 };

/** The wire format of one streaming endpoint. */
export type Protocol = {
  parseBody: (json: string) => RunBody;
  encodeText: (text: string) => string;
  encodeResult: (tool: string, result: object) => string;
  errorFrame: string;
};

function encodeRunEvent(name: string, data: object): string {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

function encodeCompletionChunk(content: string, finishReason: 'stop' | null): string {
  const choice = { index: 0, delta: { content }, finish_reason: finishReason };
  return `data: ${JSON.stringify({ object: 'chat.completion.chunk', choices: [choice] })}\n\n`;
}

/** `POST /v1/runs`, as the Django server answers the app. */
export const RUN_PROTOCOL: Protocol = {
  parseBody: (json) => JSON.parse(json) as RunBody,
  encodeText: (text) => encodeRunEvent('delta', { text }),
  encodeResult: (tool, result) =>
    encodeRunEvent('done', { tool, result, entitlement: FREE_ENTITLEMENT }),
  errorFrame: encodeRunEvent('error', { code: 'provider_unavailable' }),
};

/** `POST /v1/chat/completions`, as an AI provider answers the Django server. */
export const CHAT_COMPLETIONS_PROTOCOL: Protocol = {
  parseBody: (json) => {
    const { messages } = JSON.parse(json) as { messages: { role: string; content: string }[] };
    return JSON.parse(messages.find(({ role }) => role === 'user')?.content ?? '') as RunBody;
  },
  encodeText: (text) => encodeCompletionChunk(text, null),
  encodeResult: (_tool, result) =>
    `${encodeCompletionChunk(`\n<result>${JSON.stringify(result)}</result>`, 'stop')}data: [DONE]\n\n`,
  errorFrame: `data: ${JSON.stringify({ error: { message: 'Mock provider failure' } })}\n\n`,
};
