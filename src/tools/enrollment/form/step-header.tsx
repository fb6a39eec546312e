import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/bars';
import { Column } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';

const STEPS = [
  { title: 'Who is covered?', hint: 'Your answers are saved as you go.' },
  {
    title: 'Which plans?',
    hint: 'Add two to four. They stay out of your own plans until you choose one.',
  },
  {
    title: 'What care do you expect?',
    hint: 'Leave out checkups and screenings: they are free in network.',
  },
  {
    title: 'Ready to compare',
    hint: 'You can change your care and the plans afterwards, for free.',
  },
];

export function StepHeader({ stepIndex }: { stepIndex: number }): ReactElement {
  const position = `Step ${stepIndex + 1} of ${STEPS.length}`;
  return (
    <Column gap="md">
      <ProgressBar label={position} value={stepIndex + 1} total={STEPS.length} />
      <Column gap="xxs">
        <Caption>{position}</Caption>
        <Text variant="headline" role="heading">
          {STEPS[stepIndex]?.title}
        </Text>
        <Text color="secondaryText">{STEPS[stepIndex]?.hint}</Text>
      </Column>
    </Column>
  );
}
