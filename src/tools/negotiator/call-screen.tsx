import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/bars';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { MissingRecord } from '@/components/ui/missing-record';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Caption, Text } from '@/components/ui/text';
import type { ToolResult } from '@/db/results';
import { formatMoney } from '@/domain/money';
import { prepareNegotiation, type Pushback } from '@/domain/negotiation';
import { useResult } from '@/hooks/results';
import { playSelectionHaptic } from '@/libs/haptics';
import { radius, spacing } from '@/libs/theme';

import { useToolRun } from '../run/use-tool-run';
import { negotiatorLogic } from './logic';
import { getOutcomeHref } from './routes';

function PushbackCard({ objection, reply, isFromModel }: Pushback): ReactElement {
  return (
    <Card gap="sm">
      <Text variant="input" color="secondaryText">{`“${objection}”`}</Text>
      <Text variant="largeBody">{reply}</Text>
      {isFromModel && <Badge tone="violet" label="Suggested by AI" />}
    </Card>
  );
}

function CallScript({
  result,
  firstIndex,
}: {
  result: ToolResult;
  firstIndex: number;
}): ReactElement {
  const { input, output } = useToolRun(negotiatorLogic, result);
  const { steps, targetCents } = prepareNegotiation(input, output);
  const [index, setIndex] = useState(firstIndex);
  const step = steps[index];
  if (!step) return <MissingRecord noun="step" />;

  function showStep(nextIndex: number): void {
    playSelectionHaptic();
    setIndex(nextIndex);
  }

  const position = `Step ${index + 1} of ${steps.length}`;
  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        fill
        label="Previous"
        variant="secondary"
        disabled={index === 0}
        onPress={() => showStep(index - 1)}
      />
      {index < steps.length - 1 ? (
        <Button fill label="Next" onPress={() => showStep(index + 1)} />
      ) : (
        <Button
          fill
          label="Finish"
          onPress={() => router.replace(getOutcomeHref(input, targetCents))}
        />
      )}
    </Row>
  );
  // The key remounts the scroll view, so that each step starts at its top.
  return (
    <Screen key={index} title="On the call" footer={footer}>
      <Column gap="sm">
        <Row wrap justify="space-between" gap="xs">
          <Caption>{position}</Caption>
          <Caption>{`Your target: ${formatMoney(targetCents)}`}</Caption>
        </Row>
        <ProgressBar label={position} value={index + 1} total={steps.length} />
      </Column>
      <Card color="summary" gap="sm" style={styles.line} aria-live="polite">
        <Text variant="bodyStrong" color="onSummary" role="heading">
          {step.title}
        </Text>
        <Text variant="headline" color="onSummary">
          {step.say}
        </Text>
      </Card>
      <Section title="If they say">
        {step.pushback.map((pushback, pushbackIndex) => (
          <PushbackCard key={pushbackIndex} {...pushback} />
        ))}
      </Section>
    </Screen>
  );
}

/** The script in large type, one step at a time. */
export function CallScreen(): ReactElement {
  const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
  const result = useResult(id);
  if (result?.tool !== 'negotiator') return <MissingRecord noun="script" />;
  return <CallScript result={result} firstIndex={Number(step ?? 0)} />;
}

const styles = StyleSheet.create({ line: { padding: spacing.xl, borderRadius: radius.summary } });
