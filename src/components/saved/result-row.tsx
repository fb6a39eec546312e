import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TOOL_LISTINGS } from '@/components/run/tool-listings';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import type { ResultListing } from '@/db/result-listings';
import { formatShortDate, toCalendarDate, type CalendarDate } from '@/domain/calendar-date';
import { isUnfinished, type ResultStatus } from '@/domain/tool';

function openResult(id: string): void {
  router.push({ pathname: '/results/[id]', params: { id } });
}

function getStatusBadge(status: ResultStatus): ReactElement | null {
  if (status === 'failed') return <Badge label="Didn’t finish" tone="warning" />;
  return isUnfinished(status) ? <Badge label="In progress" tone="blue" /> : null;
}

type Props = { result: ResultListing; today: CalendarDate; hasChevron?: boolean };

export function ResultRow({ result, today, hasChevron = true }: Props): ReactElement {
  const { label, icon, tone } = TOOL_LISTINGS[result.tool];
  const date = toCalendarDate(new Date(result.createdAt));
  return (
    <ListRow
      title={result.title}
      subtitle={`${label} · ${date === today ? 'Today' : formatShortDate(date, today)}`}
      badge={getStatusBadge(result.status)}
      icon={icon}
      tone={tone}
      trailing={hasChevron ? undefined : null}
      onPress={() => openResult(result.id)}
    />
  );
}
