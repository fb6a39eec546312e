import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSettings } from '@/hooks/settings';
import { useServices } from '@/services/context';

export default function TabsLayout(): ReactElement {
  const { Tabs } = useServices().controls;
  const isOnboarded = useSettings().disclaimerAcceptedAt !== null;
  return isOnboarded ? <Tabs /> : <Redirect href="/onboarding" />;
}
