import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { getAppealStatus, getAppealTitle } from '@/domain/appeals';
import { formatMoney } from '@/domain/money';
import { useToday } from '@/hooks/clock';

import type { AppealProps } from './appeal-route';
import { openAppeal } from './navigation';
import { describeProgress, STAGE_BADGES } from './wording';

export function AppealRow({ appeal }: AppealProps): ReactElement {
  const today = useToday();
  const cents = appeal.recoveredCents ?? appeal.amountCents;
  return (
    <ListRow
      title={getAppealTitle(appeal)}
      subtitle={describeProgress(appeal, today)}
      badge={<Badge {...STAGE_BADGES[getAppealStatus(appeal, today).stage]} />}
      amount={cents === null ? undefined : formatMoney(cents)}
      onPress={() => openAppeal(appeal.id)}
    />
  );
}
