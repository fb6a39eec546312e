import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { formatMoneyShort } from '@/domain/money';
import { getPlanStatus, type PlanStatus } from '@/domain/plan-year';
import { useToday } from '@/hooks/clock';
import { usePlans } from '@/hooks/plans';
import type { Tone } from '@/libs/theme';

import { openPlanEditor } from './plan-labels';

const STATUS_BADGES: Record<PlanStatus, { label: string; tone: Tone }> = {
  active: { label: 'Current', tone: 'primary' },
  upcoming: { label: 'Not started', tone: 'blue' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function PlanListScreen(): ReactElement {
  const plans = usePlans();
  const today = useToday();
  return (
    <Screen
      title="Plans"
      footer={<Button label="Add a plan" icon="add" onPress={openPlanEditor} />}
    >
      {plans.length === 0 && (
        <EmptyState
          icon="shield-checkmark"
          title="No plans yet"
          message="Add your deductible, maximum and coinsurance to see what care would cost you."
        />
      )}
      {plans.map((plan) => {
        const badge = STATUS_BADGES[getPlanStatus(plan, today)];
        return (
          <ListCard key={plan.id}>
            <ListRow
              icon="shield-checkmark"
              tone={badge.tone}
              title={plan.name}
              subtitle={`${plan.year} · ${formatMoneyShort(plan.deductibleCents)} deductible, then ${plan.coinsurancePct}%`}
              badge={<Badge {...badge} />}
              onPress={() => router.push(`/plans/${plan.id}`)}
            />
          </ListCard>
        );
      })}
    </Screen>
  );
}
