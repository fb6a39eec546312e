import { useMemo, type ReactElement } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';

import { SendWarning } from '@/components/run/send-warning';
import { Notice } from '@/components/ui/notice';
import { useDebouncedValue } from '@/hooks/debounced-value';
import { getFailureMessage } from '@/libs/failure-messages';

import type { PreparedRequest } from './prepare-request';

const TYPING_PAUSE_MS = 200;

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  prepareValues(values: unknown): PreparedRequest | null;
  hiddenWords: string[];
  onHiddenWordsChange(words: string[]): void;
};

/** Shows what the form would send now. Redaction waits for a pause in typing. */
export function LivePreview<Values extends FieldValues, Output>({
  control,
  prepareValues,
  ...hiding
}: Props<Values, Output>): ReactElement {
  const values = useWatch({ control });
  const current = useMemo(() => ({ values, prepareValues }), [values, prepareValues]);
  const settled = useDebouncedValue(current, TYPING_PAUSE_MS);
  const prepared = useMemo(() => settled.prepareValues(settled.values), [settled]);
  return (
    <>
      {prepared?.isTooLong && <Notice tone="danger" {...getFailureMessage('input_too_long')} />}
      <SendWarning preview={prepared?.preview ?? null} {...hiding} />
    </>
  );
}
