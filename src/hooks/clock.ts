import { useQuery } from '@tanstack/react-query';

import { toCalendarDate, type CalendarDate } from '@/domain/calendar-date';
import { useServices } from '@/services/context';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the local date. It updates after midnight and on return to the foreground. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  const getToday = (): CalendarDate => toCalendarDate(clock.getNow());
  return useQuery({
    queryKey: ['today'],
    queryFn: getToday,
    initialData: getToday,
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  }).data;
}
