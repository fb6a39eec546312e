import type { ComponentType, ReactElement } from 'react';

import type { ToolParams } from '@/components/run/tool-listings';
import type { ToolResult } from '@/db/results';
import type { ToolId } from '@/domain/tool';

import { ResultScreen } from './result-screen';
import type { ToolDefinition } from './types';
import { useToolRun } from './use-tool-run';

/** A tool's two screens, with its own types erased so that one registry can hold every tool. */
export type Tool = {
  FormScreen: ComponentType<{ params: ToolParams }>;
  ResultScreen: ComponentType<{ result: ToolResult }>;
};

export function defineTool<Id extends ToolId, Input, State extends object>(
  definition: ToolDefinition<Id, Input, State>,
): Tool {
  const { Form, Result, ResultFooter, buildDocument } = definition;

  function ToolFormScreen({ params }: { params: ToolParams }): ReactElement {
    return <Form tool={definition} params={params} />;
  }

  function ToolResultScreen({ result }: { result: ToolResult }): ReactElement {
    const run = useToolRun(definition, result);
    if (!buildDocument) return <Result run={run} />;
    return (
      <ResultScreen
        run={run}
        buildDocument={() => buildDocument(run)}
        footer={ResultFooter && <ResultFooter />}
      >
        <Result run={run} />
      </ResultScreen>
    );
  }

  return { FormScreen: ToolFormScreen, ResultScreen: ToolResultScreen };
}
