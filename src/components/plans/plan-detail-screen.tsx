import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentRow } from '@/components/documents/document-row';
import { openTool } from '@/components/run/tool-listings';
import { HeaderMenu, type MenuAction } from '@/components/ui/action-menu';
import { ListCard } from '@/components/ui/card';
import { MissingRecord } from '@/components/ui/missing-record';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Caption } from '@/components/ui/text';
import { formatDate } from '@/domain/calendar-date';
import type { Plan } from '@/domain/plan';
import { useDocuments } from '@/hooks/documents';
import { useDeletePlan, usePlan } from '@/hooks/plans';
import { closeScreen } from '@/libs/navigation';
import { useServices } from '@/services/context';

import { EndedPlanNotice } from './ended-plan-notice';
import { openPlanEditor } from './plan-labels';
import { PlanProgressCard } from './plan-progress-card';
import { PlanTermsList } from './plan-terms-list';
import { ShareCalculator } from './share-calculator';

function PlanDetail({ plan }: { plan: Plan }): ReactElement {
  const { dialogs } = useServices();
  const deletePlan = useDeletePlan();
  const documents = useDocuments({ planId: plan.id, kinds: ['sbc'] });
  const editPlan = (): void => openPlanEditor({ id: plan.id });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${plan.name}?`,
      message: 'Its bills and documents stay on this phone, without a plan.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeScreen();
    deletePlan.mutate(plan.id);
  }

  const actions: MenuAction[] = [
    { label: 'Edit plan', icon: 'pencil', onPress: editPlan },
    {
      label: 'Check coverage',
      icon: 'shield-checkmark',
      onPress: () => openTool('coverage', { planId: plan.id }),
    },
    { label: 'Delete plan', icon: 'trash', isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <Screen title={plan.name} menu={<HeaderMenu title={plan.name} actions={actions} />}>
      <PlanProgressCard plan={plan} />
      {plan.amountsMetDate !== null && (
        <Caption align="center">Amounts met as of {formatDate(plan.amountsMetDate)}</Caption>
      )}
      <EndedPlanNotice plan={plan} onRenewed={(id) => router.replace(`/plans/${id}`)} />
      <ShareCalculator plan={plan} />
      <Section title="Terms" action={{ label: 'Edit', onPress: editPlan }}>
        <PlanTermsList plan={plan} />
      </Section>
      {documents.length > 0 && (
        <Section title="Documents">
          <ListCard>
            {documents.map((document) => (
              <DocumentRow key={document.id} document={document} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}

export function PlanDetailScreen(): ReactElement {
  const plan = usePlan(useLocalSearchParams<{ id: string }>().id);
  return plan ? <PlanDetail plan={plan} /> : <MissingRecord noun="plan" />;
}
