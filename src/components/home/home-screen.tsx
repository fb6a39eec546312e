import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NextDeadlineRow } from '@/components/appeals/next-deadline-row';
import { RecentBills } from '@/components/bills/recent-bills';
import { Chip } from '@/components/ui/chips';
import { TabScreen } from '@/components/ui/tab-screen';

import { LeftoverFsaRow } from './leftover-fsa-row';
import { PlanOverview } from './plan-overview';
import { PremiumBanner } from './premium-banner';
import { ToolGrid } from './tool-grid';

export function HomeScreen(): ReactElement {
  return (
    <TabScreen
      title="Home"
      accessory={<Chip label="Plans" onPress={() => router.push('/plans')} />}
    >
      <PlanOverview />
      <NextDeadlineRow />
      <LeftoverFsaRow />
      <ToolGrid />
      <PremiumBanner />
      <RecentBills />
    </TabScreen>
  );
}
