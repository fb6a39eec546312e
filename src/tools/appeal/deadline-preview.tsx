import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { TriageList } from '@/components/appeals/triage-list';
import { DEADLINE_ORIGINS, describeShortDeadline } from '@/components/appeals/wording';
import { Notice } from '@/components/ui/notice';
import { calculateFilingDeadline, formatDaysLeft, getTriageSteps } from '@/domain/appeals';
import { countDaysBetween, formatLongDate } from '@/domain/calendar-date';
import { useToday } from '@/hooks/clock';

import { windowDaysSchema, type AppealFormControl, type AppealFormValues } from './form-schema';

type Props = { control: AppealFormControl; hasNotice: boolean };

/** The deadline and the first steps, as the form now stands. */
export function DeadlinePreview({ control, hasNotice }: Props): ReactElement | null {
  const today = useToday();
  const values = useWatch({ control, compute: (current: AppealFormValues) => current });
  const { denialDate } = values;
  if (!denialDate) {
    if (!hasNotice) return null;
    return (
      <Notice
        icon="alarm"
        title="We couldn’t find the notice’s date"
        message="Your deadline counts from it, not from the day of your care. Choose it above."
      />
    );
  }

  const noticeWindowDays = windowDaysSchema.safeParse(values.noticeWindowDays).data ?? null;
  const deadline = calculateFilingDeadline({ ...values, denialDate, noticeWindowDays });
  const steps = getTriageSteps({ ...values, denialDate });
  const daysLeft = deadline ? countDaysBetween(today, deadline.date) : 0;
  return (
    <>
      {deadline && (
        <Notice
          tone={daysLeft < 0 ? 'danger' : 'primary'}
          icon="alarm"
          title={`${daysLeft < 0 ? 'Was due' : 'Send by'} ${formatLongDate(deadline.date)}`}
          message={`${formatDaysLeft(daysLeft)}. ${
            deadline.laterLegalDate
              ? describeShortDeadline(deadline.laterLegalDate)
              : `${DEADLINE_ORIGINS[deadline.basis]}.`
          }`}
        />
      )}
      <TriageList steps={steps.filter(({ priority }) => priority !== 'supporting')} />
    </>
  );
}
