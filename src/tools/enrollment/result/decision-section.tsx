import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ReminderSwitch } from '@/components/reminders/reminder-switch';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chips';
import { DateSelect } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Caption } from '@/components/ui/text';
import { formatLongDate } from '@/domain/calendar-date';
import { getEnrollmentReminders, rankOutcomes, type Comparison } from '@/domain/enrollment';
import { getPlanPeriod } from '@/domain/plan-year';
import type { Reminder } from '@/domain/reminder';
import { useCreatePlan, usePlan } from '@/hooks/plans';
import { useStoreReminders } from '@/hooks/result-reminders';
import { playSuccessHaptic } from '@/libs/haptics';
import { useServices } from '@/services/context';

import type { EnrollmentRun, EnrollmentState } from '../types';

type Props = { run: EnrollmentRun; comparison: Comparison };

function EnrollmentDeadline({ run }: { run: EnrollmentRun }): ReactElement {
  const { clock } = useServices();
  const storeReminders = useStoreReminders(run.id);
  const { enrollmentDeadline, hasReminders } = run.state;

  function listReminders({ enrollmentDeadline: deadline }: EnrollmentState): Reminder[] {
    const path = `/results/${run.id}`;
    return deadline ? getEnrollmentReminders({ id: run.id, path, deadline }, clock.getNow()) : [];
  }

  function updateState(changes: Partial<EnrollmentState>): void {
    const state = { ...run.state, ...changes };
    run.updateState(changes);
    storeReminders(state.hasReminders ? listReminders(state) : []);
  }

  return (
    <ListCard>
      <DateSelect
        label="Enrollment ends"
        variant="row"
        placeholder="Add a reminder"
        value={enrollmentDeadline}
        onChange={(date) => updateState({ enrollmentDeadline: date })}
      />
      {enrollmentDeadline !== null && (
        <ReminderSwitch
          title="Remind me to enroll"
          isOn={hasReminders}
          reminders={listReminders(run.state)}
          onChange={(isOn) => updateState({ hasReminders: isOn })}
        />
      )}
    </ListCard>
  );
}

function PlanChoice({ run, comparison }: Props): ReactElement {
  const createPlan = useCreatePlan();
  const chosenPlan = usePlan(run.state.chosenPlanId);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { plan, planIndex } = comparison.outcomes[selectedIndex ?? -1] ?? comparison.winner;

  if (chosenPlan) {
    return (
      <Notice
        tone="success"
        title={`${chosenPlan.name} is in your plans`}
        message={`It starts ${formatLongDate(getPlanPeriod(chosenPlan).startDate)}. You still need to enroll with your employer or insurer.`}
        action={{ label: 'View plan', onPress: () => router.push(`/plans/${chosenPlan.id}`) }}
      />
    );
  }

  function choosePlan(): void {
    createPlan.mutate(plan, {
      onSuccess(chosenPlanId) {
        playSuccessHaptic();
        run.updateState({ chosenPlanId });
      },
    });
  }

  return (
    <>
      <ChipGroup
        wrap
        label="Plan to choose"
        options={rankOutcomes(comparison.outcomes, 'expected').map((outcome) => ({
          value: String(outcome.planIndex),
          label: outcome.plan.name,
        }))}
        value={String(planIndex)}
        onChange={(value) => setSelectedIndex(Number(value))}
      />
      <Button
        label="Choose this plan"
        icon="checkmark"
        isLoading={createPlan.isPending}
        onPress={choosePlan}
      />
      <Caption align="center">
        Saves it with a start date of {formatLongDate(getPlanPeriod(plan).startDate)}.{'\n'}It
        doesn’t enroll you.
      </Caption>
    </>
  );
}

export function DecisionSection({ run, comparison }: Props): ReactElement {
  return (
    <Section title="Decide">
      <PlanChoice run={run} comparison={comparison} />
      <EnrollmentDeadline run={run} />
    </Section>
  );
}
