import { createParser, type EventSourceMessage } from 'eventsource-parser';

import { ApiError } from './failure';
import type { Schemas } from './types';

type Listeners = { onChunk: () => void; onDelta: (text: string) => void };

/** Reads the events of a run until `done`. A stream that ends without `done` has failed. */
export async function readRunStream(
  stream: ReadableStream<Uint8Array>,
  { onChunk, onDelta }: Listeners,
): Promise<Schemas['DoneEvent']> {
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  const messages: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (message) => messages.push(message) });

  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onChunk();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    for (const { event, data } of messages.splice(0)) {
      if (event === 'done') return JSON.parse(data) as Schemas['DoneEvent'];
      if (event === 'error') throw new ApiError((JSON.parse(data) as Schemas['ErrorEvent']).code);
      if (event === 'delta') onDelta((JSON.parse(data) as Schemas['DeltaEvent']).text);
    }
  }
  throw new ApiError('network');
}
