import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import {
  findNextDeadline,
  formatDaysLeft,
  getAppealTitle,
  type DatedStatus,
} from '@/domain/appeals';
import { formatShortDate } from '@/domain/calendar-date';
import { useAppeals } from '@/hooks/appeals';
import { useToday } from '@/hooks/clock';

import { openAppeal } from './navigation';
import { STAGE_BADGES } from './wording';

const TITLE_PREFIXES: Record<DatedStatus['stage'], string> = {
  unsent: 'Send your appeal by',
  late: 'Your appeal was due',
  waiting: 'Expect a decision by',
  overdue: 'Decision was due',
};

export function NextDeadlineRow(): ReactElement | null {
  const today = useToday();
  const next = findNextDeadline(useAppeals(), today);
  if (!next) return null;
  const { appeal, status } = next;
  return (
    <ListCard>
      <ListRow
        icon="alarm"
        tone={STAGE_BADGES[status.stage].tone}
        title={`${TITLE_PREFIXES[status.stage]} ${formatShortDate(status.dueDate, today)}`}
        subtitle={`${appeal.provider || getAppealTitle(appeal)} · ${formatDaysLeft(status.daysLeft)}`}
        onPress={() => openAppeal(appeal.id)}
      />
    </ListCard>
  );
}
