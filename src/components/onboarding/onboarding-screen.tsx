import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LockSwitchCard } from '@/components/lock/lock-switch-card';
import { Button, TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ScreenBody } from '@/components/ui/screen';
import { Caption, Text } from '@/components/ui/text';
import { useUpdateSettings } from '@/hooks/settings';
import { radius, sizes, spacing, useColors } from '@/libs/theme';
import { useServices } from '@/services/context';

import { RegionFields, regionSchema } from './region-fields';

function Heading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="sm" style={styles.heading}>
      <Text variant="pageTitle" role="heading">
        {title}
      </Text>
      <Text variant="input" color="secondaryText">
        {message}
      </Text>
    </Column>
  );
}

function WelcomeStep({ onAccept }: { onAccept: () => void }): ReactElement {
  return (
    <ScreenBody footer={<Button label="I understand" onPress={onAccept} />}>
      <Row style={styles.brand}>
        <Image source={require('./app-icon.png')} style={styles.icon} aria-hidden />
        <Text variant="headline" color="primary">
          Evenbill
        </Text>
      </Row>
      <Heading
        title={'Pay what you owe.\nNot a cent more.'}
        message="Understand medical charges, contest denials and lower your costs."
      />
      <ListCard>
        <ListRow
          icon="calculator"
          title="See the arithmetic"
          subtitle="Amounts and deadlines are calculated from your plan. AI explains them."
        />
        <ListRow
          icon="document-text"
          tone="blue"
          title="Push back with confidence"
          subtitle="Appeal letters, call scripts and reminders, ready to use."
        />
        <ListRow
          icon="lock-closed"
          tone="violet"
          title="Records stay on this phone"
          subtitle="No account and no tracking. You see every word before it’s sent."
        />
      </ListCard>
      <Notice
        tone="primary"
        title="Guidance, not legal or medical advice"
        message="Always verify with your insurer or provider."
      />
    </ScreenBody>
  );
}

function SetupStep({ onBack }: { onBack: () => void }): ReactElement {
  const { clock } = useServices();
  const updateSettings = useUpdateSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(regionSchema),
    defaultValues: { state: '', zip: '' },
  });
  const finishSetup = handleSubmit((region) =>
    updateSettings.mutate({ ...region, disclaimerAcceptedAt: clock.getNow().toISOString() }),
  );
  return (
    <ScreenBody footer={<Button label="Get started" onPress={finishSetup} />}>
      <TextButton label="Back" icon="chevron-back" onPress={onBack} />
      <Heading title="Make it yours" message="All optional. You can change these in Settings." />
      <RegionFields control={control} />
      <Caption>Used for local price estimates and to point you to your state’s help.</Caption>
      <LockSwitchCard />
      <ListCard>
        <ListRow
          icon="download"
          tone="blue"
          title="Restore from a backup"
          subtitle="If you used Evenbill on another phone"
          onPress={() => router.push('/restore')}
        />
      </ListCard>
    </ScreenBody>
  );
}

export function OnboardingScreen(): ReactElement {
  const [isNoticeAccepted, setIsNoticeAccepted] = useState(false);
  const backgroundColor = useColors().background;
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.screen, { backgroundColor, paddingTop }]}>
      {isNoticeAccepted ? (
        <SetupStep onBack={() => setIsNoticeAccepted(false)} />
      ) : (
        <WelcomeStep onAccept={() => setIsNoticeAccepted(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  brand: { marginTop: spacing.xxl },
  icon: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.input },
  heading: { marginVertical: spacing.sm },
});
