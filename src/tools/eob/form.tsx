import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeDocument } from '@/components/documents/document-row';
import { openCapture } from '@/components/documents/navigation';
import { RecordField } from '@/components/records/record-field';
import { ToolIntro, type Benefit } from '@/components/records/tool-intro';
import { Notice } from '@/components/ui/notice';
import { Term } from '@/components/ui/term';
import { Caption } from '@/components/ui/text';
import { parseStatement, type ParsedStatement } from '@/domain/documents';
import { findMatchingBill } from '@/domain/eob';
import { formatMoney } from '@/domain/money';
import { formatCount } from '@/domain/plural';
import { useBill, useBillOptions } from '@/hooks/bills';
import { useToday } from '@/hooks/clock';
import { useDocument, useDocuments } from '@/hooks/documents';
import { usePlanForCare } from '@/hooks/plan-for-care';

import { RunForm } from '../run/run-form';
import type { ToolFormProps } from '../run/types';
import type { EobInput } from './types';

const schema = z.object({ documentId: z.string().min(1, 'Add the EOB that you want explained') });

const BENEFITS: Benefit[] = [
  { icon: 'pie-chart', title: 'What you owe, and why', subtitle: 'Line by line, in plain words' },
  { icon: 'search', title: 'A check for errors', subtitle: 'Duplicates, denials and wrong math' },
  {
    icon: 'receipt',
    title: 'Its lines on your bill',
    subtitle: 'To compare with what the provider asks',
  },
];

function ReadingNotice({
  parsed,
  documentId,
}: {
  parsed: ParsedStatement;
  documentId: string;
}): ReactElement {
  const action = {
    label: 'Check the text',
    onPress: () => router.push(`/documents/${documentId}`),
  };
  if (parsed.lines.length === 0) {
    return (
      <Notice
        tone="blue"
        title="We couldn’t find the lines on this phone"
        message="The AI will read them. Any amount that isn’t in your document will be marked."
        action={action}
      />
    );
  }
  const total =
    parsed.youOweCents === undefined ? '' : `It says you owe ${formatMoney(parsed.youOweCents)}. `;
  return (
    <Notice
      tone="primary"
      icon="checkmark-circle"
      title={`${formatCount(parsed.lines.length, 'line')} read on this phone`}
      message={`${total}Run to see why, and whether it adds up.`}
      action={action}
    />
  );
}

export function EobForm({ tool, params }: ToolFormProps<'eob', EobInput>): ReactElement {
  const today = useToday();
  const documents = useDocuments({ kinds: ['eob'] });
  // From a bill, another bill's EOB must not be preselected.
  const suggested = documents.find(({ billId }) => !params.billId || billId === params.billId);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { documentId: params.documentId ?? suggested?.id ?? '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'documentId' });
  const document = useDocument(field.value);
  const parsed = useMemo(() => document && parseStatement(document.ocrText), [document]);
  const linkedBill = useBill(params.billId ?? document?.billId);
  const bills = useBillOptions();
  const bill = linkedBill ?? (parsed && findMatchingBill(bills, parsed));
  const plan = usePlanForCare(bill?.planId ?? document?.planId, parsed?.serviceDate);

  function buildInput(): EobInput | null {
    if (!document || !parsed) return null;
    return {
      documentId: document.id,
      text: document.ocrText,
      parsed,
      billId: bill?.id ?? null,
      askedCents: bill?.owedCents ?? null,
      plan,
    };
  }

  return (
    <RunForm tool={tool} form={form} schema={schema} buildInput={buildInput}>
      <RecordField
        label="EOB"
        icon="reader"
        options={documents.map((option) => ({
          id: option.id,
          title: option.title,
          subtitle: describeDocument(option, today),
        }))}
        selectedId={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        addAction={{
          label: 'Scan an EOB',
          subtitle: 'Take a photo, pick a file or type it',
          icon: 'scan',
          onPress: () => openCapture({ kind: 'eob', billId: params.billId, returnsToCaller: true }),
        }}
      />
      {document && parsed ? (
        <ReadingNotice parsed={parsed} documentId={document.id} />
      ) : (
        <>
          <Term id="eob">
            <Caption>It comes from your insurer and says “This is not a bill”</Caption>
          </Term>
          <ToolIntro benefits={BENEFITS} />
        </>
      )}
    </RunForm>
  );
}
