import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { formatDaysLeft, getAppealStatus, getAppealTitle, getLevelRule } from '@/domain/appeals';
import { formatShortDate } from '@/domain/calendar-date';
import { formatMoney } from '@/domain/money';
import { useToday } from '@/hooks/clock';

import type { AppealProps } from './appeal-route';
import { openAppeal } from './navigation';
import { STAGE_BADGES } from './wording';

export function AppealRow({ appeal }: AppealProps): ReactElement {
  const today = useToday();
  const status = getAppealStatus(appeal, today);
  const { label, tone } = STAGE_BADGES[status.stage];
  const isLaterLevelDue = status.stage === 'unsent' && appeal.level !== 'first';
  const cents = appeal.recoveredCents ?? appeal.amountCents;

  function describeTiming(): string {
    if (status.dueDate === null) {
      return formatShortDate(appeal.outcomeDate ?? appeal.denialDate, today);
    }
    if (status.stage === 'waiting') return `Reply by ${formatShortDate(status.dueDate, today)}`;
    return formatDaysLeft(status.daysLeft);
  }

  return (
    <ListRow
      title={getAppealTitle(appeal)}
      subtitle={describeTiming()}
      badge={<Badge tone={tone} label={isLaterLevelDue ? getLevelRule(appeal).label : label} />}
      amount={cents === null ? undefined : formatMoney(cents)}
      onPress={() => openAppeal(appeal.id)}
    />
  );
}
