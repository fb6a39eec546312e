import type { ReactElement } from 'react';

import { SuggestedCodes } from '@/components/run/suggested-codes';
import { Deferred } from '@/components/ui/deferred';
import { Caption } from '@/components/ui/text';
import { formatDate } from '@/domain/calendar-date';

import { RunExplanation } from '../run/run-explanation';
import { checkExplanation } from './explanation';
import { CoverageFigures } from './figures';
import type { CoverageRun } from './types';

export function CoverageResult({ run }: { run: CoverageRun }): ReactElement {
  const { input, state, output, status, updateState } = run;
  const caveat = checkExplanation(run);
  return (
    <>
      <CoverageFigures
        input={input}
        state={state}
        output={output}
        status={status}
        updateState={updateState}
      />
      <Deferred>
        <RunExplanation run={run} isOutdated={caveat?.isOutdated} />
        {caveat && <Caption color="warning">{caveat.message}</Caption>}
        <SuggestedCodes codes={output?.suggestedCodes ?? []} />
        <Caption align="center">{`Checked ${formatDate(input.today)} with ${input.plan.name}`}</Caption>
      </Deferred>
    </>
  );
}
