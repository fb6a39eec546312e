import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BillAppeals } from '@/components/appeals/bill-appeals';
import { CallLog } from '@/components/calls/call-log';
import { BillDocuments } from '@/components/documents/bill-documents';
import { openCapture } from '@/components/documents/navigation';
import { openTool, TOOL_LISTINGS } from '@/components/run/tool-listings';
import { BillResults } from '@/components/saved/bill-results';
import { HeaderMenu, type MenuAction } from '@/components/ui/action-menu';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { MissingRecord } from '@/components/ui/missing-record';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Caption } from '@/components/ui/text';
import { TileRow } from '@/components/ui/tile-row';
import { getBillTitle, type Bill } from '@/domain/bill';
import {
  useBill,
  useBillFindings,
  useDeleteBill,
  useLineItems,
  useUpdateBill,
} from '@/hooks/bills';
import { closeScreen } from '@/libs/navigation';
import { useServices } from '@/services/context';

import { BillDetails } from './bill-details';
import { BillFindings } from './bill-findings';
import { BillSummary } from './bill-summary';
import { LineItemList } from './line-item-list';
import { openBillEditor, openLineItemEditor } from './navigation';

const BILL_TOOLS = [
  { tool: 'eob', label: 'Analyze EOB' },
  { tool: 'negotiator', label: 'Negotiate' },
  { tool: 'appeal', label: 'Appeal' },
] as const;

function BillMenu({ bill }: { bill: Bill }): ReactElement {
  const { dialogs } = useServices();
  const updateBill = useUpdateBill();
  const deleteBill = useDeleteBill();
  const { id } = bill;
  const isResolved = bill.status === 'resolved';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this bill?',
      message: 'Its line items and calls are deleted too. Its documents and appeals stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeScreen();
    deleteBill.mutate(id);
  }

  const actions: MenuAction[] = [
    { label: 'Edit bill', icon: 'pencil', onPress: () => openBillEditor({ id }) },
    { label: 'Add a document', icon: 'scan', onPress: () => openCapture({ billId: id }) },
    {
      label: isResolved ? 'Reopen' : 'Mark as resolved',
      icon: isResolved ? 'refresh' : 'checkmark-circle',
      onPress: () =>
        updateBill.mutate({ id, changes: { status: isResolved ? 'new' : 'resolved' } }),
    },
    { label: 'Delete bill', icon: 'trash', isDestructive: true, onPress: confirmDeletion },
  ];
  return <HeaderMenu title={getBillTitle(bill)} actions={actions} />;
}

function BillDetail({ bill }: { bill: Bill }): ReactElement {
  const billId = bill.id;
  const lines = useLineItems(billId);
  const findings = useBillFindings(bill);
  const addLine = (): void => openLineItemEditor({ billId });
  const tiles = BILL_TOOLS.map(({ tool, label }) => ({
    ...TOOL_LISTINGS[tool],
    label,
    onPress: () => openTool(tool, { billId }),
  }));

  return (
    <Screen title={getBillTitle(bill)} menu={<BillMenu bill={bill} />}>
      <BillSummary bill={bill} />
      {bill.status !== 'resolved' && <BillFindings bill={bill} lines={lines} findings={findings} />}
      <TileRow tiles={tiles} isCentered />
      <BillAppeals billId={billId} />
      <Section
        title="Line items"
        action={lines.length > 0 ? { label: 'Add', onPress: addLine } : undefined}
      >
        {lines.length > 0 ? (
          <LineItemList
            lines={lines}
            billDate={bill.serviceDate}
            findings={findings}
            onPress={(index) => openLineItemEditor({ billId, id: lines[index]!.id })}
          />
        ) : (
          <ListCard>
            <ListRow
              icon="add"
              title="Add a line item"
              subtitle="Only got a total? Ask the billing office for an itemized bill."
              onPress={addLine}
            />
          </ListCard>
        )}
      </Section>
      <BillDetails bill={bill} />
      <BillDocuments billId={billId} />
      <BillResults billId={billId} />
      <CallLog subject={{ billId }} />
      <Caption align="center">Checked on this phone, from amounts you confirmed</Caption>
    </Screen>
  );
}

export function BillDetailScreen(): ReactElement {
  const bill = useBill(useLocalSearchParams<{ id: string }>().id);
  return bill ? <BillDetail bill={bill} /> : <MissingRecord noun="bill" />;
}
