import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { openCapture } from '@/components/documents/navigation';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { MissingRecord } from '@/components/ui/missing-record';
import { Section } from '@/components/ui/section';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { SwitchField } from '@/components/ui/switch-row';
import { EMPTY_BILL, type Bill, type LineItem } from '@/domain/bill';
import { checkBill, mergeStatement, type BillContent } from '@/domain/bills';
import type { CalendarDate } from '@/domain/calendar-date';
import type { SavedDocument } from '@/domain/document';
import { parseStatement, type ParsedStatement } from '@/domain/documents';
import { findPlanForDate } from '@/domain/plan-year';
import { formatCount } from '@/domain/plural';
import { useBill, useLineItems, useSaveBill } from '@/hooks/bills';
import { useToday } from '@/hooks/clock';
import { useConfirmDiscard, useDiscardGuard } from '@/hooks/discard-guard';
import { useDocument, useDocuments } from '@/hooks/documents';
import { useNewRecord } from '@/hooks/new-record';
import { usePlans } from '@/hooks/plans';
import { playSuccessHaptic } from '@/libs/haptics';

import { BillFields } from './bill-fields';
import { billFormSchema, toBillFormValues, type BillFormOutput } from './bill-form';
import { LineItemList } from './line-item-list';
import type { BillEditorParams } from './navigation';
import { MatchingBillNotice, OmittedLinesNotice, ReadingNotices } from './reading-notices';

type Props = {
  saved: Bill | null;
  savedLines: LineItem[];
  document: SavedDocument | null;
  returnsToCaller: boolean;
};

function readInitialContent({
  saved,
  savedLines,
  document,
}: Props): BillContent & { statement?: ParsedStatement } {
  const content = { bill: saved ?? EMPTY_BILL, lines: savedLines };
  if (!document) return content;
  const statement = parseStatement(document.ocrText);
  return {
    ...mergeStatement(content, statement, document.kind === 'bill' ? 'bill' : 'eob'),
    statement,
  };
}

/** A scan replaces the form's values, so typed ones need the user's consent first. */
function ScanRow({ isDirty }: { isDirty: boolean }): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  async function scanBill(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) openCapture({ kind: 'bill', returnsToCaller: true });
  }
  return (
    <ListCard>
      <ListRow
        icon="scan"
        tone="blue"
        title="Scan the bill"
        subtitle="Optional. It fills in the amounts and lines."
        onPress={scanBill}
      />
    </ListCard>
  );
}

function BillEditor(props: Props): ReactElement {
  const { saved, document, returnsToCaller } = props;
  const confirmDiscard = useConfirmDiscard();
  const plans = usePlans();
  const today = useToday();
  const [{ bill, lines, statement }] = useState(() => readInitialContent(props));
  const findPlanId = (date: CalendarDate | null): string =>
    findPlanForDate(plans, date ?? today)?.id ?? '';
  const { control, handleSubmit, formState, resetField, getFieldState } = useForm({
    resolver: zodResolver(billFormSchema),
    defaultValues: toBillFormValues(
      saved ? bill : { ...bill, planId: findPlanId(bill.serviceDate) },
    ),
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveBill = useSaveBill();
  const [serviceDate, hasReadLines] = useWatch({ control, name: ['serviceDate', 'hasReadLines'] });
  const canAddLines = statement !== undefined && statement.lines.length > 0 && lines.length > 0;

  // The service date selects the plan of a new bill, until the user chooses one.
  const selectPlanForDate = useEffectEvent((date: CalendarDate | null) => {
    if (!saved && !getFieldState('planId').isDirty)
      resetField('planId', { defaultValue: findPlanId(date) });
  });
  useEffect(() => selectPlanForDate(serviceDate), [serviceDate]);

  async function switchToBill(id: string): Promise<void> {
    if (!formState.isDirty || (await confirmDiscard())) router.setParams({ id });
  }

  function submitBill({ hasReadLines: shouldSaveLines, ...draft }: BillFormOutput): void {
    const input = {
      id: saved?.id,
      bill: draft,
      lines: canAddLines && shouldSaveLines ? lines : undefined,
      documentId: document?.id,
    };
    saveBill.mutate(input, {
      onSuccess: (id) => {
        playSuccessHaptic();
        const shouldOpenBill = !returnsToCaller && (!saved || document !== null);
        leaveScreen(shouldOpenBill ? () => router.dismissTo(`/bills/${id}`) : undefined);
      },
    });
  }

  return (
    <SheetScreen
      title={saved ? 'Edit bill' : 'New bill'}
      isSaving={saveBill.isPending}
      onSave={handleSubmit(submitBill)}
    >
      {!saved && !document && <ScanRow isDirty={formState.isDirty} />}
      {statement && <ReadingNotices statement={statement} />}
      {statement?.serviceDate && !saved && (
        <MatchingBillNotice
          statement={statement}
          serviceDate={statement.serviceDate}
          onSelect={switchToBill}
        />
      )}
      <BillFields control={control} />
      {canAddLines && (
        <Section title="Line items">
          <ListCard>
            <SwitchField
              control={control}
              name="hasReadLines"
              title={`Save ${formatCount(lines.length, 'line')} with this bill`}
              subtitle="You can correct any line afterward."
            />
          </ListCard>
          {hasReadLines && (
            <LineItemList
              lines={lines}
              billDate={bill.serviceDate}
              findings={checkBill(bill, lines)}
            />
          )}
        </Section>
      )}
      {statement && <OmittedLinesNotice statement={statement} />}
    </SheetScreen>
  );
}

export function BillEditorScreen(): ReactElement {
  const { id, documentId, after } = useLocalSearchParams<BillEditorParams>();
  const saved = useBill(id);
  const savedLines = useLineItems(id);
  const [scannedId, setScannedId] = useState<string>();
  useNewRecord(useDocuments({ kinds: ['bill', 'eob'] }), setScannedId);
  const document = useDocument(documentId ?? scannedId);
  if (id && !saved) return <MissingRecord noun="bill" />;
  return (
    <BillEditor
      key={`${id}:${document?.id}`}
      saved={saved}
      savedLines={savedLines}
      document={document}
      returnsToCaller={after === 'back'}
    />
  );
}
