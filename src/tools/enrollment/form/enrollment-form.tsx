import type { ReactElement } from 'react';

import { TOOL_LISTINGS } from '@/components/run/tool-listings';
import { Button, TextButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Caption } from '@/components/ui/text';
import { MIN_CANDIDATE_COUNT, sumHouseholdCare, type ComparisonInput } from '@/domain/enrollment';
import { formatMoneyRounded } from '@/domain/money';
import { formatCount } from '@/domain/plural';
import { useConfirmDiscard } from '@/hooks/discard-guard';

import type { ToolFormProps } from '../../run/types';
import { candidateSchema } from '../editors/candidate-schema';
import { CareStep } from './care-step';
import { STEP_IDS, useBilledUsage, useEnrollmentDraft, type EnrollmentDraft } from './draft';
import { PeopleStep } from './people-step';
import { PlansStep } from './plans-step';
import { ReviewStep } from './review-step';
import { StepHeader } from './step-header';

/** Returns what is missing before the plans can be compared. */
function findCandidateProblem({ candidates }: EnrollmentDraft): string | undefined {
  const incomplete = candidates.find((values) => !candidateSchema.safeParse(values).success);
  if (incomplete) return `Finish ${incomplete.name} to continue`;
  const missingCount = MIN_CANDIDATE_COUNT - candidates.length;
  return missingCount > 0 ? `Add ${formatCount(missingCount, 'more plan')} to continue` : undefined;
}

export function EnrollmentForm({
  tool,
}: ToolFormProps<'enrollment', ComparisonInput>): ReactElement {
  const billed = useBilledUsage();
  const confirmDiscard = useConfirmDiscard();
  const { resetDraft, ...step } = useEnrollmentDraft(billed);
  const { draft, updateDraft } = step;
  const { stepId } = draft;
  if (stepId === 'review') return <ReviewStep tool={tool} {...step} />;

  async function startOver(): Promise<void> {
    if (await confirmDiscard()) resetDraft();
  }

  function moveSteps(offset: number): void {
    updateDraft({ stepId: STEP_IDS[STEP_IDS.indexOf(stepId) + offset] ?? stepId });
  }

  const problem = stepId === 'plans' ? findCandidateProblem(draft) : undefined;
  const careTotal = `${formatMoneyRounded(sumHouseholdCare(draft.usage))} of care a year`;
  const footnote = stepId === 'care' ? careTotal : problem;
  return (
    <Screen
      key={stepId}
      title={TOOL_LISTINGS.enrollment.title}
      footer={
        <>
          <Row gap="sm" align="stretch">
            {stepId !== 'people' && (
              <Button fill label="Previous" variant="secondary" onPress={() => moveSteps(-1)} />
            )}
            <Button
              fill
              label="Continue"
              disabled={problem !== undefined}
              onPress={() => moveSteps(1)}
            />
          </Row>
          {footnote !== undefined && <Caption align="center">{footnote}</Caption>}
        </>
      }
    >
      <StepHeader stepId={stepId} />
      {stepId === 'people' && <PeopleStep {...step} />}
      {stepId === 'plans' && <PlansStep {...step} />}
      {stepId === 'care' && <CareStep {...step} billed={billed} />}
      {stepId === 'people' && draft.candidates.length > 0 && (
        <TextButton label="Start over" color="danger" onPress={startOver} />
      )}
    </Screen>
  );
}
