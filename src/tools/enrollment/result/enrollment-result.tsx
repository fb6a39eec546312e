import { useMemo, useState, type ReactElement } from 'react';

import { ChecklistSection } from '@/components/checklist/checklist-section';
import { toPlanFormValues } from '@/components/plans/plan-form';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { toOptions } from '@/components/ui/options';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SummaryCard } from '@/components/ui/summary-card';
import { Caption } from '@/components/ui/text';
import { getYear } from '@/domain/calendar-date';
import {
  comparePlans,
  describeRecommendation,
  type ComparisonInput,
  type Scenario,
} from '@/domain/enrollment';

import { RunExplanation } from '../../run/run-explanation';
import { CandidateSheet } from '../editors/candidate-sheet';
import { getChecklist } from '../checklist';
import { setItem } from '../set-item';
import type { EnrollmentRun } from '../types';
import { describeBasis, describeHsaReduction, describeScenario, SCENARIO_LABELS } from '../wording';
import { CostChart } from './cost-chart';
import { DecisionSection } from './decision-section';
import { PlanRanking } from './plan-ranking';
import { BreakEvenSection, EarlyCashSection } from './risk-sections';
import { Tradeoffs } from './tradeoffs';
import { UsageSheet } from './usage-sheet';

export function EnrollmentResult({ run }: { run: EnrollmentRun }): ReactElement {
  const isEdited = run.state.editedInput !== null;
  const input = run.state.editedInput ?? run.input;
  const comparison = useMemo(() => comparePlans(input), [input]);
  const [scenario, setScenario] = useState<Scenario>('expected');
  const [isEditingUsage, setIsEditingUsage] = useState(false);
  const [editedPlanIndex, setEditedPlanIndex] = useState<number | null>(null);
  const editedPlan = input.candidates[editedPlanIndex ?? -1];
  const { caption, headline, sentence } = describeRecommendation(comparison);
  const hsaReduction = describeHsaReduction(comparison, input);

  function editInput(changes: Partial<ComparisonInput>): void {
    run.updateState({ editedInput: { ...input, ...changes } });
  }

  return (
    <>
      <SummaryCard label={caption} figure={headline} caption={sentence} />
      <SegmentedControl
        label="Kind of year"
        options={toOptions(SCENARIO_LABELS)}
        value={scenario}
        onChange={setScenario}
      />
      <CostChart comparison={comparison} scenario={scenario} />
      <PlanRanking comparison={comparison} scenario={scenario} onEdit={setEditedPlanIndex} />
      <Caption align="center">
        {describeScenario(comparison, scenario)} {describeBasis(input)}.
      </Caption>
      {hsaReduction !== null && (
        <Notice tone="blue" title="Not all of your HSA money counts" message={hsaReduction} />
      )}
      <ListCard>
        <ListRow
          icon="options"
          title="Try a different year"
          subtitle="Works offline and uses no run"
          onPress={() => setIsEditingUsage(true)}
        />
        {isEdited && (
          <ListRow
            icon="arrow-undo"
            tone="warning"
            title="Undo my changes"
            subtitle="Back to the numbers the AI explained"
            trailing={null}
            onPress={() => run.updateState({ editedInput: null })}
          />
        )}
      </ListCard>
      <BreakEvenSection comparison={comparison} />
      <EarlyCashSection comparison={comparison} />
      <RunExplanation run={run} title="Why" isOutdated={isEdited} />
      <Tradeoffs run={run} />
      <ChecklistSection
        {...getChecklist(run, comparison)}
        onChange={(checkedItems) => run.updateState({ checkedItems })}
      />
      <DecisionSection run={run} comparison={comparison} />
      {isEditingUsage && (
        <UsageSheet
          usage={input.usage}
          comparison={comparison}
          onChange={(usage) => editInput({ usage })}
          onClose={() => setIsEditingUsage(false)}
        />
      )}
      {editedPlan && editedPlanIndex !== null && (
        <CandidateSheet
          values={toPlanFormValues(editedPlan)}
          context={{ year: getYear(input.startDate), isFamily: input.usage.members.length > 1 }}
          usedNames={input.candidates.filter((plan) => plan !== editedPlan).map(({ name }) => name)}
          onSave={(plan) =>
            editInput({ candidates: setItem(input.candidates, editedPlanIndex, plan) })
          }
          onClose={() => setEditedPlanIndex(null)}
        />
      )}
    </>
  );
}
