import type { ReactElement } from 'react';

import { openCapture } from '@/components/documents/navigation';
import { Disclosure } from '@/components/ui/disclosure';
import { Notice } from '@/components/ui/notice';
import type { Bill, LineItem } from '@/domain/bill';
import { joinGapWithDuplicate, type BillFinding } from '@/domain/bills';
import { useUpdateLineItems } from '@/hooks/bills';
import { showSuccess } from '@/libs/toast';

import { FindingNotice } from './finding-notice';

const VISIBLE_FINDING_COUNT = 2;

/** Shown without findings. Only a bill that was compared with its EOB is called fine. */
function CheckStatus({ bill, hasLines }: { bill: Bill; hasLines: boolean }): ReactElement {
  const lineResult = hasLines ? 'The lines show no duplicates or math errors. ' : '';
  if (bill.owedCents !== null && bill.eobOwedCents !== null) {
    return (
      <Notice
        tone="success"
        title="No problems found"
        message={`${lineResult}The bill asks no more than your EOB.`}
      />
    );
  }
  const isEobMissing = bill.eobOwedCents === null;
  return (
    <Notice
      tone="blue"
      title={isEobMissing ? 'Check your EOB before you pay' : 'Wait for the provider’s bill'}
      message={
        lineResult +
        (isEobMissing
          ? 'Your insurer’s explanation of benefits says what you really owe.'
          : 'An EOB is not a bill. When one arrives, it should ask for no more than this.')
      }
      action={{
        label: isEobMissing ? 'Add your EOB' : 'Add the bill',
        onPress: () => openCapture({ billId: bill.id, kind: isEobMissing ? 'eob' : 'bill' }),
      }}
    />
  );
}

type Props = { bill: Bill; lines: LineItem[]; findings: BillFinding[] };

export function BillFindings({ bill, lines, findings }: Props): ReactElement {
  const updateLineItems = useUpdateLineItems();
  if (findings.length === 0) return <CheckStatus bill={bill} hasLines={lines.length > 0} />;

  function dismissDuplicate({ lineIndexes }: BillFinding): void {
    const ids = lineIndexes.map((index) => lines[index]!.id);
    updateLineItems.mutate(
      { ids, changes: { flag: 'none' } },
      { onSuccess: () => showSuccess('Marked as separate services') },
    );
  }

  const notices = joinGapWithDuplicate(findings).map((finding) => (
    <FindingNotice
      key={`${finding.kind}:${finding.lineIndexes.join()}`}
      finding={finding}
      action={
        finding.kind === 'duplicate'
          ? { label: 'Mark as not a duplicate', onPress: () => dismissDuplicate(finding) }
          : undefined
      }
    />
  ));
  const hiddenNotices = notices.slice(VISIBLE_FINDING_COUNT);
  return (
    <>
      {notices.slice(0, VISIBLE_FINDING_COUNT)}
      {hiddenNotices.length > 0 && (
        <Disclosure label={`${hiddenNotices.length} more to check`}>{hiddenNotices}</Disclosure>
      )}
    </>
  );
}
