import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { RunButton } from '@/components/run/run-button';
import { TOOL_LISTINGS } from '@/components/run/tool-listings';
import { Deferred } from '@/components/ui/deferred';
import { Screen } from '@/components/ui/screen';
import { insertResult } from '@/db/results';
import type { ToolId } from '@/domain/tool';
import { useDatabaseMutation } from '@/hooks/database';
import { getFailureMessage } from '@/libs/failure-messages';
import { showFailure } from '@/libs/toast';
import type { WriteContext } from '@/db/database';

import { LivePreview } from './live-preview';
import type { PreparedRequest } from './prepare-request';
import type { ToolLogic } from './types';
import { usePrepareRequest } from './use-prepare-request';
import { useRunLauncher } from './use-run-launcher';

type Props<Id extends ToolId, Input, Values extends FieldValues, Output> = {
  tool: ToolLogic<Id, Input, object>;
  form: UseFormReturn<Values, unknown, Output>;
  /** The schema of the form's resolver. The preview uses it to read the current values. */
  schema: z.ZodType<Output, Values>;
  /** Pure. Snapshots everything that the result needs. Null when a required record is missing. */
  buildInput(values: Output): Input | null;
  /** Writes the tool's own records in the result's transaction. May return the path to open. */
  saveRecords?(context: WriteContext, run: { resultId: string; input: Input }): string | void;
  /** Opens the result in place of the default, a push. */
  openPath?(path: string): void;
  /** Shown under Run. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The screen of a tool's form: its fields, the send warning and the gated Run button. */
export function RunForm<Id extends ToolId, Input, Values extends FieldValues, Output>({
  tool,
  form,
  schema,
  buildInput,
  saveRecords,
  openPath = router.push,
  footer,
  children,
}: Props<Id, Input, Values, Output>): ReactElement {
  const { checkGate, launchRun } = useRunLauncher();
  const [hiddenWords, setHiddenWords] = useState<string[]>([]);
  const prepareInput = usePrepareRequest(tool, hiddenWords);
  // Set from the first tap until this screen is shown again, so a double tap starts one run.
  const isStarting = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isStarting.current = false;
    }, []),
  );

  const createResult = useDatabaseMutation(
    (context, input: Input) => {
      const resultId = insertResult(context, {
        tool: tool.id,
        title: tool.getTitle(input),
        billId: tool.getBillId?.(input) ?? null,
        state: tool.createState(input),
        hiddenWords,
        input,
      });
      return { resultId, path: saveRecords?.(context, { resultId, input }) || undefined };
    },
    // `launchRun` refreshes the results, after the result screen has been opened.
    saveRecords ? undefined : [],
  );

  function prepareValues(values: unknown): PreparedRequest | null {
    const parsed = schema.safeParse(values);
    const input = parsed.success ? buildInput(parsed.data) : null;
    return input === null ? null : prepareInput(input);
  }

  function reportInvalidForm(): void {
    showFailure('Check the highlighted fields');
  }

  function startRun(values: Output): void {
    if (isStarting.current) return;
    const input = buildInput(values);
    if (input === null) return reportInvalidForm();
    const prepared = prepareInput(input);
    if (prepared.isTooLong) return showFailure(getFailureMessage('input_too_long').message);

    isStarting.current = true;
    Keyboard.dismiss();
    createResult.mutateAsync(input).then(
      ({ resultId, path }) => {
        openPath(path ?? `/results/${resultId}`);
        return launchRun(resultId, prepared);
      },
      () => {
        isStarting.current = false;
      },
    );
  }

  function submitForm(): void {
    if (!checkGate()) return;
    // `handleSubmit` re-renders the form twice, so it runs only when there are errors to show.
    const parsed = schema.safeParse(form.getValues());
    if (parsed.success) startRun(parsed.data);
    else void form.handleSubmit(startRun, reportInvalidForm)();
  }

  return (
    <Screen
      title={TOOL_LISTINGS[tool.id].title}
      footer={
        <>
          <RunButton onPress={submitForm} />
          {footer}
        </>
      }
    >
      {children}
      <Deferred>
        <LivePreview
          control={form.control}
          prepareValues={prepareValues}
          hiddenWords={hiddenWords}
          onHiddenWordsChange={setHiddenWords}
        />
      </Deferred>
    </Screen>
  );
}
