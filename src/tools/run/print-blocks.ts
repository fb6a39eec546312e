import type { PrintBlock } from '@/libs/print/document';

import type { RunProgress } from './run-explanation';

/** Prints the model's text under `title`. Unfinished text is unchecked, so it is left out. */
export function buildExplanationBlocks(
  run: Pick<RunProgress, 'status' | 'text'>,
  title = 'In plain words',
): PrintBlock[] {
  if (run.status !== 'done' || run.text === '') return [];
  return [
    { kind: 'heading', text: `${title} (written by AI)` },
    { kind: 'markdown', text: run.text },
  ];
}
