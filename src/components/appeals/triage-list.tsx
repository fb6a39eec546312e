import { useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Caption, Text } from '@/components/ui/text';
import type { TriageStep } from '@/domain/appeals';
import type { Tone } from '@/libs/theme';

const PRIORITY_TONES: Record<TriageStep['priority'], Tone> = {
  urgent: 'danger',
  first: 'warning',
  supporting: 'blue',
};

const CLOSING_LINE = 'May I have your name and a reference number for this call?';

type Props = { steps: readonly TriageStep[]; onLogCall?: () => void };

export function TriageRow({
  step,
  onLogCall,
}: {
  step: TriageStep;
  onLogCall?: () => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, body, priority, call } = step;

  const isLogPending = useRef(false);

  function openPendingLog(): void {
    if (isLogPending.current) onLogCall?.();
    isLogPending.current = false;
  }

  function logCall(): void {
    isLogPending.current = true;
    setIsOpen(false);
    // iOS cannot present the call editor until this modal has been dismissed.
    if (Platform.OS !== 'ios') openPendingLog();
  }

  return (
    <>
      <ListRow
        icon={call ? 'call' : 'bulb'}
        tone={PRIORITY_TONES[priority]}
        title={title}
        subtitle={call ? `What to say to ${call.party}` : 'Why this matters'}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={title}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        onDismiss={openPendingLog}
      >
        <Text>{body}</Text>
        {call && (
          <>
            <Card>
              <Text variant="label" color="secondaryText">
                Call {call.party} and say
              </Text>
              {[...call.script, CLOSING_LINE].map((line, index) => (
                <Row key={line} align="flex-start">
                  <Text variant="amount" color="primary">
                    {index + 1}
                  </Text>
                  <Text variant="input" selectable>
                    {line}
                  </Text>
                </Row>
              ))}
            </Card>
            <Caption>A call or a corrected claim doesn’t pause your appeal deadline.</Caption>
            {onLogCall && <Button variant="secondary" label="Log this call" onPress={logCall} />}
          </>
        )}
      </BottomSheet>
    </>
  );
}

/** Steps to take before the letter. Each opens its explanation and call script. */
export function TriageList({ steps, onLogCall }: Props): ReactElement | null {
  if (steps.length === 0) return null;
  return (
    <ListCard>
      {steps.map((step) => (
        <TriageRow key={step.title} step={step} onLogCall={onLogCall} />
      ))}
    </ListCard>
  );
}
