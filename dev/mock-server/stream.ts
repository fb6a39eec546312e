import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildAnswer } from './answers';
import type { Protocol } from './protocols';
import type { Scenario } from './scenarios';

function splitIntoChunks(sampleText: string, scenario: Scenario): string[] {
  const { textLength, chunkLength, interruption } = scenario;
  const text = textLength
    ? sampleText.padEnd(textLength, `\n\n${sampleText}`).slice(0, textLength)
    : sampleText;
  // The `u` flag keeps surrogate pairs together.
  const chunks = text.match(new RegExp(`.{1,${chunkLength}}`, 'gsu')) ?? [];
  return interruption ? chunks.slice(0, Math.ceil(chunks.length / 2)) : chunks;
}

export async function streamAnswer(
  response: ServerResponse,
  { json, protocol, scenario }: { json: string; protocol: Protocol; scenario: Scenario },
): Promise<void> {
  const body = protocol.parseBody(json);
  const { text, result } = buildAnswer(body);

  response.writeHead(200, { 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-store' });
  for (const chunk of splitIntoChunks(text, scenario)) {
    if (response.destroyed) return;
    response.write(protocol.encodeText(chunk));
    await sleep(scenario.chunkIntervalMs);
  }

  switch (scenario.interruption) {
    case 'silence':
      return; // The connection stays open until the client times out.
    case 'disconnect':
      response.destroy();
      return;
    case 'error':
      response.end(protocol.errorFrame);
      return;
    default:
      response.end(protocol.encodeResult(body.tool, result));
  }
}
