import { useSyncExternalStore, type ReactElement } from 'react';

import { ExplanationCard } from '@/components/run/explanation-card';
import { RunFailure } from '@/components/run/run-failure';
import { isUnfinished, type ToolId } from '@/domain/tool';

import { useRunManager } from './run-context';
import type { ToolRun } from './types';

export type RunProgress = Pick<
  ToolRun<ToolId, unknown, object>,
  'id' | 'status' | 'error' | 'text' | 'filterText' | 'retry'
>;

/** Returns the streamed text so far. Only the calling component re-renders as it grows. */
export function useRunText(run: RunProgress): string {
  const manager = useRunManager();
  const liveText = useSyncExternalStore(manager.subscribe, () => manager.getLiveText(run.id));
  return liveText === null ? run.text : run.filterText(liveText);
}

/** The cause of a failed run with Retry. Renders nothing in any other status. */
export function RunFailureNotice({ run }: { run: RunProgress }): ReactElement | null {
  return run.status === 'failed' ? <RunFailure code={run.error} onRetry={run.retry} /> : null;
}

type Props = { run: RunProgress; title?: string; isOutdated?: boolean };

/** The model's text: waiting, streaming, complete or unfinished. */
export function RunExplanation({
  run,
  title = 'In plain words',
  isOutdated = false,
}: Props): ReactElement | null {
  const text = useRunText(run);
  const isWriting = isUnfinished(run.status);
  if (text === '' && !isWriting) return null;

  let badge: string | undefined;
  if (run.status === 'failed') badge = 'Unfinished';
  else if (isOutdated) badge = 'Out of date';
  return <ExplanationCard title={title} text={text} isWriting={isWriting} badge={badge} />;
}
