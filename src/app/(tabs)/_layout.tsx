import type { ReactElement } from 'react';

import { useServices } from '@/services/context';

export default function TabsLayout(): ReactElement {
  const { Tabs } = useServices().controls;
  return <Tabs />;
}
