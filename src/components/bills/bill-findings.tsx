import type { ReactElement } from 'react';

import { Disclosure } from '@/components/ui/disclosure';
import { Notice } from '@/components/ui/notice';
import type { Bill, LineItem } from '@/domain/bill';
import { joinGapWithDuplicate, type BillFinding } from '@/domain/bills';
import { useUpdateLineItems } from '@/hooks/bills';
import { showSuccess } from '@/libs/toast';

import { FindingNotice } from './finding-notice';

const VISIBLE_FINDING_COUNT = 2;

/** Says which checks passed, so that missing data is not mistaken for a correct bill. */
function describePassedChecks({ owedCents, eobOwedCents }: Bill, hasLines: boolean): string {
  const isComparable = owedCents !== null && eobOwedCents !== null;
  const missing = eobOwedCents === null ? 'your EOB' : 'the provider’s bill';
  return [
    hasLines && 'No duplicates or math errors in the lines.',
    isComparable
      ? 'The bill asks no more than your EOB.'
      : `Add ${missing} to compare the two before you pay.`,
  ]
    .filter(Boolean)
    .join(' ');
}

type Props = { bill: Bill; lines: LineItem[]; findings: BillFinding[] };

export function BillFindings({ bill, lines, findings }: Props): ReactElement {
  const updateLineItems = useUpdateLineItems();
  if (findings.length === 0) {
    const isChecked = lines.length > 0 || (bill.owedCents !== null && bill.eobOwedCents !== null);
    return isChecked ? (
      <Notice
        tone="success"
        title="No problems found"
        message={describePassedChecks(bill, lines.length > 0)}
      />
    ) : (
      <Notice
        tone="neutral"
        title="Nothing to check yet"
        message="Add the line items or your EOB, and Evenbill looks for duplicates and math errors."
      />
    );
  }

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
          ? { label: 'Not a duplicate', onPress: () => dismissDuplicate(finding) }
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
