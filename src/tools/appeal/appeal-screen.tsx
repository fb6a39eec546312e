import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';

import type { AppealProps } from '@/components/appeals/appeal-route';
import { AppealView } from '@/components/appeals/appeal-view';
import { MissingRecord } from '@/components/ui/missing-record';
import { updateAppeal } from '@/db/appeals';
import { updateResult, type ToolResult } from '@/db/results';
import {
  collectSuppliedFacts,
  formatArgument,
  getLatestLevel,
  mergeSuggestedCodes,
  screenArgument,
  type AppealDraft,
} from '@/domain/appeals';
import { isUnfinished } from '@/domain/tool';
import { useAppeals } from '@/hooks/appeals';
import { useDatabaseMutation } from '@/hooks/database';
import { useResult } from '@/hooks/results';

import { useRunManager } from '../run/run-context';
import { useRunText } from '../run/run-explanation';
import { useToolRun } from '../run/use-tool-run';
import { appealLogic, type AppealRunState } from './logic';
import { RunStatus } from './run-status';

/** Streams the screened argument into the letter, and stores it when the run is done. */
function AppealWithRun({ appeal, result }: AppealProps & { result: ToolResult }): ReactElement {
  const manager = useRunManager();
  const run = useToolRun(appealLogic, result);
  const text = useRunText(run);
  const { input, output } = run;
  const supplied = useMemo(() => collectSuppliedFacts(input.appeal, input.noticeText), [input]);
  const argument = useMemo(() => screenArgument(text, supplied), [text, supplied]);
  const isUnapplied = run.status === 'done' && !(result.state as AppealRunState).isApplied;

  const applyRun = useDatabaseMutation((context, changes: Partial<AppealDraft>) => {
    updateAppeal(context, { id: appeal.id, changes });
    updateResult(context, { id: run.id, changes: { state: { isApplied: true } } });
  });
  const storeArgument = useEffectEvent(() =>
    applyRun.mutate({
      // Not the live text, which can trail the stored text by one render.
      argument: screenArgument(run.text, supplied),
      evidenceTips: output?.evidenceTips ?? [],
      suggestedCodes: mergeSuggestedCodes(appeal.suggestedCodes, output?.suggestedCodes ?? []),
    }),
  );
  useEffect(() => {
    if (isUnapplied) storeArgument();
  }, [isUnapplied]);

  const isWriting = isUnfinished(run.status) || isUnapplied;
  return (
    <AppealView
      appeal={isWriting && argument.length > 0 ? { ...appeal, argument } : appeal}
      run={{
        result,
        isWriting,
        status: <RunStatus run={run} partialArgument={formatArgument(argument)} />,
        stop: () => manager.stop(run.id),
      }}
    />
  );
}

export function AppealScreen({ appeal }: AppealProps): ReactElement {
  const result = useResult(appeal.resultId);
  if (!result) return <AppealView appeal={appeal} />;
  return <AppealWithRun key={result.id} appeal={appeal} result={result} />;
}

/** A run in Saved or Recent opens the appeal that it belongs to. */
export function AppealResultScreen({ result }: { result: ToolResult }): ReactElement {
  const appeals = useAppeals();
  const appeal = appeals.find(({ resultId }) => resultId === result.id);
  if (!appeal) return <MissingRecord noun="appeal" />;
  return <AppealScreen appeal={getLatestLevel(appeal, appeals)} />;
}
