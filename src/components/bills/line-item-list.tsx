import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { LineItemDraft } from '@/domain/bill';
import { getSignedCents, type BillFinding, type FindingKind } from '@/domain/bills';
import type { CalendarDate } from '@/domain/calendar-date';
import { formatMoney } from '@/domain/money';
import { useToday } from '@/hooks/clock';
import type { Tone } from '@/libs/theme';

import { SEVERITY_TONES } from './finding-notice';
import { describeLine, getLineTitle, LINE_FLAG_LABELS } from './wording';

const PAGE_SIZE = 25;

const FINDING_LABELS: Partial<Record<FindingKind, string>> = {
  duplicate: LINE_FLAG_LABELS.duplicate,
  line_arithmetic: 'Doesn’t add up',
  denied_line: 'Denied',
  balance_bill: 'Balance bill',
  other_insurer: 'Second insurer',
};

function listBadges(line: LineItemDraft, findings: BillFinding[]): [string, Tone][] {
  const tonesByLabel = new Map<string, Tone>();
  if (line.isCredit) tonesByLabel.set('Credit', 'success');
  if (line.flag && line.flag !== 'none') tonesByLabel.set(LINE_FLAG_LABELS[line.flag], 'warning');
  for (const { kind, severity } of findings) {
    const label = FINDING_LABELS[kind];
    if (label) tonesByLabel.set(label, SEVERITY_TONES[severity]);
  }
  return [...tonesByLabel];
}

type Props = {
  lines: readonly LineItemDraft[];
  billDate: CalendarDate | null;
  findings: readonly BillFinding[];
  onPress?: (index: number) => void;
};

/** A hospital stay has hundreds of lines, so they are rendered a page at a time. */
export function LineItemList({ lines, billDate, findings, onPress }: Props): ReactElement {
  const today = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const hiddenCount = lines.length - limit;
  return (
    <ListCard>
      {lines.slice(0, limit).map((line, index) => {
        const badges = listBadges(
          line,
          findings.filter(({ lineIndexes }) => lineIndexes.includes(index)),
        );
        return (
          <ListRow
            key={index}
            title={getLineTitle(line)}
            subtitle={describeLine(line, billDate, today)}
            badge={
              badges.length > 0 &&
              badges.map(([label, tone]) => <Badge key={label} label={label} tone={tone} />)
            }
            amount={formatMoney(getSignedCents(line, line.billedCents))}
            onPress={onPress && (() => onPress(index))}
          />
        );
      })}
      {hiddenCount > 0 && (
        <ListRow
          title="Show more lines"
          titleColor="primary"
          value={`${hiddenCount} left`}
          trailing={null}
          onPress={() => setLimit(limit * 2)}
        />
      )}
    </ListCard>
  );
}
