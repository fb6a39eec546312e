import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { Disclosure } from '@/components/ui/disclosure';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { getBillTitle } from '@/domain/bill';
import { formatDate } from '@/domain/calendar-date';
import type { BilledUsage, BillSource } from '@/domain/enrollment';
import { formatMoneyShort } from '@/domain/money';
import { formatCount } from '@/domain/plural';

import { UsageEditor } from '../editors/usage-editor';
import { setItem } from '../set-item';
import { hasBilledCare, type StepProps } from './draft';

function describeSource({
  bill,
  duplicateCount,
  preventiveCount,
  unpricedCount,
}: BillSource): string {
  return [
    bill.serviceDate && formatDate(bill.serviceDate),
    bill.lines.length === 0 && 'no line items',
    duplicateCount > 0 && `${formatCount(duplicateCount, 'duplicate')} left out`,
    preventiveCount > 0 && `${formatCount(preventiveCount, 'free screening')} left out`,
    unpricedCount > 0 && `${formatCount(unpricedCount, 'line')} with no allowed amount`,
  ]
    .filter(Boolean)
    .join(' · ');
}

type Props = StepProps & { billed: BilledUsage };

function SourceNotice({ draft, updateDraft, billed }: Props): ReactElement | null {
  const { usage, usageSource } = draft;

  function applyBills(): void {
    const members = setItem(usage.members, 0, billed.member);
    updateDraft({ usage: { members, prices: billed.prices }, usageSource: 'bills' });
  }

  if (usageSource === 'bills') {
    const billCount = billed.sources.filter((source) => source.allowedCents > 0).length;
    return (
      <Notice
        tone="primary"
        icon="receipt"
        title={`Filled in from ${formatCount(billCount, 'bill')}`}
        message="The last 12 months, at allowed amounts, all under “You”. Remove what won’t happen again."
      />
    );
  }
  const action = hasBilledCare(billed)
    ? { label: 'Use my bills instead', onPress: applyBills }
    : undefined;
  if (usageSource === 'preset' && !action) return null;
  const title =
    usageSource === 'record'
      ? 'Filled in from your last comparison'
      : 'Filled in with a typical year';
  return <Notice tone="primary" icon="time" title={title} action={action} />;
}

export function CareStep(props: Props): ReactElement {
  const { draft, updateDraft, billed } = props;
  const hasSources =
    billed.sources.length > 0 && (draft.usageSource === 'bills' || !hasBilledCare(billed));
  return (
    <>
      <SourceNotice {...props} />
      {hasSources && (
        <Disclosure
          label={hasBilledCare(billed) ? 'See which bills' : 'Why your bills weren’t used'}
        >
          <ListCard>
            {billed.sources.map((source) => (
              <ListRow
                key={source.bill.id}
                title={getBillTitle(source.bill)}
                subtitle={describeSource(source)}
                amount={formatMoneyShort(source.allowedCents)}
              />
            ))}
          </ListCard>
        </Disclosure>
      )}
      <UsageEditor usage={draft.usage} onChange={(usage) => updateDraft({ usage })} />
    </>
  );
}
