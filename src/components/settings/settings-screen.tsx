import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LockRow } from '@/components/lock/lock-switch-card';
import { MANAGE_SUBSCRIPTION_URL } from '@/components/paywall/subscription';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { TabScreen } from '@/components/ui/tab-screen';
import { Caption } from '@/components/ui/text';
import { useProfile } from '@/hooks/profile';
import { useSettings } from '@/hooks/settings';
import { useSharing } from '@/hooks/sharing';

import { DeleteDataRow } from './delete-data-row';
import { UsageCard } from './usage-card';

export function SettingsScreen(): ReactElement {
  const { state, zip } = useSettings();
  const { name } = useProfile();
  const { openUrl } = useSharing();
  return (
    <TabScreen title="Settings">
      <UsageCard />
      <ListCard>
        <ListRow
          icon="person"
          tone="blue"
          title="Your details"
          subtitle={name || 'For your letters, and never sent'}
          onPress={() => router.push('/profile')}
        />
        <ListRow
          icon="location"
          tone="blue"
          title="Region"
          subtitle={[state, zip].filter(Boolean).join(' ') || 'For prices and help near you'}
          onPress={() => router.push('/region')}
        />
        <ListRow
          icon="card"
          tone="blue"
          title="Manage subscription"
          subtitle="In your store account"
          trailing={<Icon name="open-outline" color="secondaryText" size="smallIcon" />}
          onPress={() => openUrl(MANAGE_SUBSCRIPTION_URL)}
        />
      </ListCard>
      <Section title="Privacy">
        <ListCard>
          <LockRow />
          <ListRow
            icon="shield-checkmark"
            title="How your data is handled"
            subtitle="What stays here, and what is sent"
            onPress={() => router.push('/privacy')}
          />
        </ListCard>
      </Section>
      <Section title="Your records">
        <ListCard>
          <ListRow
            icon="share"
            tone="violet"
            title="Make a backup"
            subtitle="To keep, or to move to a new phone"
            onPress={() => router.push('/backup')}
          />
          <ListRow
            icon="download"
            tone="violet"
            title="Restore from a backup"
            subtitle="Replaces the records on this phone"
            onPress={() => router.push('/restore')}
          />
          <DeleteDataRow />
        </ListCard>
      </Section>
      <Notice
        tone="neutral"
        title="Guidance, not legal or medical advice"
        message="Evenbill can be wrong. Verify amounts and deadlines with your insurer or provider."
      />
      <Caption align="center">Evenbill {Constants.expoConfig?.version}</Caption>
    </TabScreen>
  );
}
