import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { MissingRecord } from '@/components/ui/missing-record';
import type { Appeal } from '@/domain/appeals';
import { useAppeal } from '@/hooks/appeals';

export type AppealProps = { appeal: Appeal };

/** Renders `screen` with the appeal that the route's `id` names. */
export function AppealRoute({
  screen: AppealComponent,
}: {
  screen: ComponentType<AppealProps>;
}): ReactElement {
  const appeal = useAppeal(useLocalSearchParams<{ id: string }>().id);
  if (!appeal) return <MissingRecord noun="appeal" />;
  return <AppealComponent key={appeal.id} appeal={appeal} />;
}
