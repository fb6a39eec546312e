import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Disclosure } from '@/components/ui/disclosure';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { getYear } from '@/domain/calendar-date';
import type { PlanDraft } from '@/domain/plan';
import { useToday } from '@/hooks/clock';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { useCreatePlan, usePlan } from '@/hooks/plans';

import { CopayFields } from './copay-fields';
import { AccountFields, CoverageKindFields, DetailFields } from './detail-fields';
import { EssentialFields } from './essential-fields';
import { FamilyFields, OutOfNetworkFields } from './limit-fields';
import { planFormSchema, toPlanFormValues } from './plan-form';

export function PlanEditorScreen(): ReactElement {
  const plan = usePlan(useLocalSearchParams<{ id?: string }>().id);
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(planFormSchema),
    defaultValues: toPlanFormValues(plan ?? { year: getYear(today) }),
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const createPlan = useCreatePlan();
  function savePlan(draft: PlanDraft): void {
    createPlan.mutate(draft, { onSuccess: () => leaveScreen() });
  }
  return (
    <SheetScreen title="New plan" onSave={handleSubmit(savePlan)}>
      <EssentialFields control={control} />
      <CoverageKindFields control={control} />
      <Disclosure>
        <DetailFields control={control} />
        <CopayFields control={control} />
        <FamilyFields control={control} />
        <OutOfNetworkFields control={control} />
        <AccountFields control={control} />
      </Disclosure>
    </SheetScreen>
  );
}
