import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatLongDate, type CalendarDate } from '@/domain/calendar-date';
import type { Plan } from '@/domain/plan';
import { createRenewedPlan, getPlanPeriod, getPlanStatus } from '@/domain/plan-year';
import { useToday } from '@/hooks/clock';
import { useCreatePlan, usePlans } from '@/hooks/plans';
import { showSuccess } from '@/libs/toast';

import { getPlanLabel } from './plan-labels';

type Props = {
  plan: Plan;
  /** The date of care; today by default. */
  date?: CalendarDate;
  /** Receives the id of the plan that continues `plan`. */
  onRenewed?: (id: string) => void;
};

/** Offers "Same plan this year?" for an ended plan. Renders nothing for any other. */
export function EndedPlanNotice({ plan, date, onRenewed }: Props): ReactElement | null {
  const today = useToday();
  const plans = usePlans();
  const createPlan = useCreatePlan();
  const careDate = date ?? today;
  if (getPlanStatus(plan, careDate) !== 'ended') return null;

  const title = `This plan ended ${formatLongDate(getPlanPeriod(plan).endDate)}`;
  const renewal = plans.find(
    (other) => other.name === plan.name && getPlanStatus(other, careDate) === 'active',
  );
  if (renewal) {
    const onPress = (): void => onRenewed?.(renewal.id);
    return <Notice title={title} action={{ label: `Use ${getPlanLabel(renewal)}`, onPress }} />;
  }

  function renewPlan(): void {
    if (createPlan.isPending) return;
    const draft = createRenewedPlan(plan, careDate);
    // The promise, unlike a `mutate` callback, also settles after this notice has unmounted.
    createPlan.mutateAsync(draft).then(
      (id) => {
        showSuccess(`Copied to ${draft.year}. Check that the terms haven’t changed.`);
        onRenewed?.(id);
      },
      () => {},
    );
  }

  return (
    <Notice
      title={title}
      message="Deductibles start again each plan year. Copy its terms, with the amounts met back at $0."
      action={{ label: 'Same plan this year?', onPress: renewPlan }}
    />
  );
}
