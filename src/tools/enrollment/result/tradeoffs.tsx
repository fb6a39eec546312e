import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';

import { getPlanLetter } from '../request';
import type { EnrollmentRun } from '../types';

function TradeoffLine({ text, isStrength }: { text: string; isStrength: boolean }): ReactElement {
  return (
    <Row
      gap="sm"
      align="flex-start"
      accessible
      aria-label={`${isStrength ? 'For' : 'Against'}: ${text}`}
      role="group"
    >
      <Icon
        name={isStrength ? 'add-circle' : 'remove-circle'}
        color={isStrength ? 'success' : 'warning'}
      />
      <Text>{text}</Text>
    </Row>
  );
}

/** The model's strength and drawback for each plan of the input that it explained. */
export function Tradeoffs({ run }: { run: EnrollmentRun }): ReactElement | null {
  const { output, input, filterText } = run;
  if (!output) return null;
  return (
    <Card gap="lg">
      <Row gap="sm" wrap>
        <Icon name="sparkles" color="primary" size="smallIcon" />
        <Caption>Trade-offs, written by AI</Caption>
        {run.state.editedInput && <Badge label="Out of date" tone="warning" />}
      </Row>
      {input.candidates.map(({ name }, planIndex) => {
        const tradeoff = output.tradeoffs.find(({ letter }) => letter === getPlanLetter(planIndex));
        return (
          tradeoff && (
            <Column key={planIndex} gap="xs">
              <Text variant="rowTitle">{name}</Text>
              <TradeoffLine isStrength text={filterText(tradeoff.strength)} />
              <TradeoffLine isStrength={false} text={filterText(tradeoff.drawback)} />
            </Column>
          )
        );
      })}
    </Card>
  );
}
