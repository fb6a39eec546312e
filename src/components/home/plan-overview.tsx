import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EndedPlanNotice } from '@/components/plans/ended-plan-notice';
import { openPlanEditor } from '@/components/plans/plan-labels';
import { PlanProgressCard } from '@/components/plans/plan-progress-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCurrentPlan } from '@/hooks/plans';
import { radius, spacing } from '@/libs/theme';

export function PlanOverview(): ReactElement {
  const plan = useCurrentPlan();
  if (plan) {
    return (
      <>
        <Touchable onPress={() => router.push(`/plans/${plan.id}`)}>
          <PlanProgressCard plan={plan} />
        </Touchable>
        <EndedPlanNotice plan={plan} />
      </>
    );
  }
  return (
    <Card color="summary" style={styles.card}>
      <Icon name="shield-checkmark" color="onSummary" size="heroIcon" />
      <Column gap="xs">
        <Text variant="headline" color="onSummary" role="heading">
          Add your insurance plan to get started
        </Text>
        <Text color="onSummary">
          Three numbers from your plan summary are enough. Your records stay on this phone.
        </Text>
      </Column>
      <Button label="Add a plan" variant="onSummary" onPress={openPlanEditor} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.xl, borderRadius: radius.summary } });
