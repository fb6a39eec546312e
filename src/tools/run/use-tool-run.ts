import { useCallback, useMemo, useRef, useState } from 'react';

import type { ToolOutput } from '@/api/types';
import type { ToolResult } from '@/db/results';
import { containsCitation } from '@/domain/model-text';
import type { ToolId } from '@/domain/tool';
import { useUpdateResult } from '@/hooks/results';

import { mapLeaves } from './outgoing';
import type { ToolLogic, ToolRun } from './types';
import { usePrepareRequest } from './use-prepare-request';
import { useRunLauncher } from './use-run-launcher';

/** Types the JSON columns of `result`, which `tool` wrote. Key the caller by `result.id`. */
export function useToolRun<Id extends ToolId, Input, State extends object>(
  tool: ToolLogic<Id, Input, State>,
  result: ToolResult,
): ToolRun<Id, Input, State> {
  const { checkGate, launchRun } = useRunLauncher();
  const { mutate: updateResult } = useUpdateResult();
  const [state, setState] = useState(result.state as State);
  // Two updates in one event must both apply, before React has rendered the first.
  const latestState = useRef(state);
  const { id, title, isSaved, status, error, createdAt, hiddenWords } = result;
  const input = result.input as Input;
  const prepareInput = usePrepareRequest(tool, hiddenWords);
  const filterText = (text: string): string => tool.filterText?.(text, input) ?? text;
  // A citation in a structured field is screened like one in the streamed text.
  const output = useMemo(
    () =>
      mapLeaves(result.structured, (leaf) =>
        typeof leaf === 'string' && containsCitation(leaf)
          ? (tool.filterText?.(leaf, input) ?? leaf)
          : leaf,
      ) as ToolOutput<Id> | null,
    [result.structured, tool, input],
  );
  // Stable, so that a memoized result view skips the renders that storing the change causes.
  const updateState = useCallback(
    (changes: Partial<State>) => {
      latestState.current = { ...latestState.current, ...changes };
      setState(latestState.current);
      updateResult({ id, changes: { state: latestState.current } });
    },
    [id, updateResult],
  );

  return {
    id,
    title,
    isSaved,
    status,
    error,
    createdAt,
    input,
    state,
    text: filterText(result.outputText),
    filterText,
    output,
    updateState,
    retry() {
      if (checkGate()) void launchRun(id, prepareInput(input));
    },
  };
}
