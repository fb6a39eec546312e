import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/bars';
import { Column } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';

import { STEP_IDS, type StepId } from './draft';

const HEADINGS: Record<StepId, { title: string; hint: string }> = {
  people: { title: 'Who is covered?', hint: 'Your answers are saved as you go.' },
  plans: {
    title: 'Which plans?',
    hint: 'Add two to four. They stay out of your own plans until you choose one.',
  },
  care: {
    title: 'What care do you expect?',
    hint: 'Leave out checkups and screenings: they are free in network.',
  },
  review: {
    title: 'Ready to compare',
    hint: 'You can change your care and the plans afterwards, for free.',
  },
};

export function StepHeader({ stepId }: { stepId: StepId }): ReactElement {
  const stepNumber = STEP_IDS.indexOf(stepId) + 1;
  const position = `Step ${stepNumber} of ${STEP_IDS.length}`;
  return (
    <Column gap="md">
      <ProgressBar label={position} value={stepNumber} total={STEP_IDS.length} />
      <Column gap="xxs">
        <Caption>{position}</Caption>
        <Text variant="headline" role="heading">
          {HEADINGS[stepId].title}
        </Text>
        <Text color="secondaryText">{HEADINGS[stepId].hint}</Text>
      </Column>
    </Column>
  );
}
