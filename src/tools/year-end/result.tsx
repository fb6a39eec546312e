import type { ReactElement } from 'react';

import { ChecklistSection } from '@/components/checklist/checklist-section';
import { ReminderSwitch } from '@/components/reminders/reminder-switch';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Caption } from '@/components/ui/text';
import { formatLongDate } from '@/domain/calendar-date';
import type { Reminder } from '@/domain/reminder';
import { getYearEndReminders, listYearEndSteps } from '@/domain/year-end';
import { useToday } from '@/hooks/clock';
import { useUpdatePlan } from '@/hooks/plans';
import { useStoreReminders } from '@/hooks/result-reminders';
import { useServices } from '@/services/context';

import { ResultScreen } from '../run/result-screen';
import { RunExplanation } from '../run/run-explanation';
import { getCurrentOutlook, isExplanationOutdated, listCurrentIdeas } from './current-outlook';
import { buildYearEndDocument } from './document';
import { HsaSection } from './hsa-section';
import { ResetSection } from './reset-section';
import { RiskCard } from './risk-card';
import { StepList } from './step-list';
import type { YearEndRun, YearEndState } from './types';
import { getQuestions, IDEAS_TITLE } from './wording';

/** Renders its own `ResultScreen`, because the screen and the PDF both depend on today's date. */
export function YearEndResult({ run }: { run: YearEndRun }): ReactElement {
  const today = useToday();
  const { clock } = useServices();
  const storeReminders = useStoreReminders(run.id);
  const updatePlan = useUpdatePlan();
  const { input, state } = run;
  const outlook = getCurrentOutlook(run, today);
  const steps = listYearEndSteps(outlook);
  const ideas = listCurrentIdeas(run, outlook);

  function listReminders(nextState: YearEndState): Reminder[] {
    const nextSteps = listYearEndSteps(getCurrentOutlook({ input, state: nextState }, today));
    const checklist = { id: run.id, path: `/results/${run.id}`, steps: nextSteps };
    return getYearEndReminders({ ...checklist, checkedIds: nextState.checkedIds }, clock.getNow());
  }

  function updateChecklist(changes: Partial<YearEndState>): void {
    const nextState = { ...state, ...changes };
    run.updateState(changes);
    storeReminders(nextState.hasReminders ? listReminders(nextState) : []);
  }

  function updateBalance(fsaBalanceCents: number): void {
    updateChecklist({ fsaBalanceCents });
    updatePlan.mutate({ id: input.planId, changes: { fsaBalanceCents } });
  }

  return (
    <ResultScreen run={run} buildDocument={() => buildYearEndDocument(run, today)}>
      <RiskCard outlook={outlook} onBalanceChange={updateBalance} />
      {outlook.planStatus === 'ended' && (
        <Notice
          tone="blue"
          title="This plan year has ended"
          message={`${input.plan.name} ran until ${formatLongDate(outlook.planEndDate)}. Its deductible has reset.`}
        />
      )}
      {steps.length > 0 && (
        <Section title="Your checklist">
          <StepList
            steps={steps}
            today={today}
            checkedIds={state.checkedIds}
            onChange={(checkedIds) => updateChecklist({ checkedIds })}
          />
          <ListCard>
            <ReminderSwitch
              title="Remind me"
              isOn={state.hasReminders}
              reminders={listReminders(state)}
              onChange={(hasReminders) => updateChecklist({ hasReminders })}
            />
          </ListCard>
        </Section>
      )}
      <Caption align="center">Calculated on this phone for {formatLongDate(today)}</Caption>
      {outlook.planStatus !== 'ended' && <ResetSection run={run} outlook={outlook} />}
      {outlook.hsa && <HsaSection hsa={outlook.hsa} today={today} />}
      <RunExplanation run={run} isOutdated={isExplanationOutdated(run, outlook)} />
      {ideas.length > 0 && (
        <Section title={IDEAS_TITLE}>
          <ListCard>
            {ideas.map(({ title, detail }, index) => (
              <ListRow key={index} icon="bulb" tone="violet" title={title} subtitle={detail} />
            ))}
          </ListCard>
          <Caption>Suggested by AI. Your FSA administrator decides what qualifies.</Caption>
        </Section>
      )}
      <ChecklistSection
        {...getQuestions(run)}
        onChange={(checkedQuestions) => run.updateState({ checkedQuestions })}
      />
    </ResultScreen>
  );
}
