import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { openBill, openBillEditor } from '@/components/bills/navigation';
import { openCapture } from '@/components/documents/navigation';
import { RecordField, type RecordOption } from '@/components/records/record-field';
import { ToolIntro, type Benefit } from '@/components/records/tool-intro';
import { TextButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { getBillTitle, type Bill } from '@/domain/bill';
import { formatDate } from '@/domain/calendar-date';
import { parseStatement } from '@/domain/documents';
import { formatMoney } from '@/domain/money';
import { useBill, useBillOptions, useLineItems } from '@/hooks/bills';
import { useDocument, useDocuments } from '@/hooks/documents';
import { usePlanForCare } from '@/hooks/plan-for-care';

import { RunForm } from '../run/run-form';
import type { ToolFormProps } from '../run/types';
import { CaseFields } from './case-fields';
import {
  negotiatorSchema,
  toNegotiatorInput,
  toNegotiatorValues,
  type BillRecords,
} from './form-values';
import type { NegotiatorInput } from './types';

const BENEFITS: Benefit[] = [
  { icon: 'flag', title: 'A number to aim for', subtitle: 'Worked out from your bill and EOB' },
  {
    icon: 'chatbubbles',
    title: 'A script for the call',
    subtitle: 'With replies to their objections',
  },
  {
    icon: 'shield-checkmark',
    title: 'Your rights',
    subtitle: 'Surprise bills and hospital assistance',
  },
];

function useBillRecords(billId: string | null): BillRecords {
  const bill = useBill(billId);
  const lines = useLineItems(billId);
  const plan = usePlanForCare(bill?.planId, bill?.serviceDate);
  const [listing] = useDocuments({ kinds: ['eob'], billId: billId ?? undefined });
  const document = useDocument(bill && listing?.id);
  const eob = useMemo(() => document && parseStatement(document.ocrText), [document]);
  return { bill, lines, eob, plan };
}

function toOption(bill: Bill): RecordOption {
  const { id, serviceDate, owedCents } = bill;
  const details = [
    serviceDate && formatDate(serviceDate),
    owedCents !== null && formatMoney(owedCents),
  ];
  return { id, title: getBillTitle(bill), subtitle: details.filter(Boolean).join(' · ') };
}

type BillFormProps = Pick<ToolFormProps<'negotiator', NegotiatorInput>, 'tool'> & {
  billId: string | null;
  onBillChange: (id: string) => void;
};

function BillForm({ tool, billId, onBillChange }: BillFormProps): ReactElement {
  const bills = useBillOptions();
  const records = useBillRecords(billId);
  const { bill } = records;
  // `values` follows edits to the bill, except in the fields that the user has changed here.
  const form = useForm({
    resolver: zodResolver(negotiatorSchema),
    values: toNegotiatorValues(records),
    resetOptions: { keepDirtyValues: true },
  });
  const options = bill && !bills.some(({ id }) => id === bill.id) ? [bill, ...bills] : bills;
  return (
    <RunForm
      tool={tool}
      form={form}
      schema={negotiatorSchema}
      buildInput={(values) => toNegotiatorInput(records, values)}
    >
      <RecordField
        label="bill"
        icon="receipt"
        options={options.map(toOption)}
        selectedId={billId}
        onChange={onBillChange}
        error={form.formState.errors.billId?.message}
        addAction={{
          label: 'Add a bill',
          subtitle: 'The provider and the amount are enough',
          icon: 'add',
          onPress: () => openBillEditor({ after: 'back' }),
        }}
      />
      {bill === null && <ToolIntro benefits={BENEFITS} />}
      {bill && (
        <>
          <CaseFields control={form.control} />
          <Row wrap justify="space-between" gap="xs">
            {records.eob === null && bill.eobOwedCents === null && (
              <TextButton
                label="Scan its EOB"
                icon="scan"
                onPress={() => openCapture({ kind: 'eob', billId: bill.id, returnsToCaller: true })}
              />
            )}
            <TextButton label="Review the bill" icon="list" onPress={() => openBill(bill.id)} />
          </Row>
        </>
      )}
    </RunForm>
  );
}

export function NegotiatorForm({
  tool,
  params,
}: ToolFormProps<'negotiator', NegotiatorInput>): ReactElement {
  const latestOpenBill = useBillOptions().find(({ status }) => status !== 'resolved');
  const [billId, setBillId] = useState(params.billId ?? latestOpenBill?.id ?? null);
  // The key discards the answers given for the previous bill.
  return <BillForm key={billId} tool={tool} billId={billId} onBillChange={setBillId} />;
}
