import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLockSwitch } from '@/hooks/app-lock';
import { spacing, useColors } from '@/libs/theme';

/** The size of the same mark on the splash screen. */
const MARK_SIZE = 200;

const LOCKED_TEXT = {
  title: 'Evenbill is locked',
  message: 'Use your face, fingerprint or passcode to see your records.',
};

const NO_PASSCODE_TEXT = {
  title: 'Your phone has no passcode',
  message: 'The app lock needs one. Set it in your phone’s settings, or go on without the lock.',
};

/** Opaque, and fills its parent. */
export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const backgroundColor = useColors().summary;
  const insets = useSafeAreaInsets();
  const { hasNoPasscode, setEnabled } = useLockSwitch();
  const { title, message } = hasNoPasscode ? NO_PASSCODE_TEXT : LOCKED_TEXT;
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.xxl },
      ]}
    >
      <StatusBar style="light" />
      <Column align="center" justify="center" gap="sm" style={styles.message}>
        <Image
          aria-hidden
          source={require('../../../assets/adaptive-icon.png')}
          style={styles.mark}
        />
        <Text variant="headline" color="onSummary" align="center" role="heading">
          {title}
        </Text>
        <Text color="onSummary" align="center">
          {message}
        </Text>
      </Column>
      {hasNoPasscode ? (
        <Button
          label="Continue without the lock"
          variant="onSummary"
          onPress={() => setEnabled(false)}
        />
      ) : (
        <Button label="Unlock" icon="lock-open" variant="onSummary" onPress={onUnlock} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xxl },
  message: { flexGrow: 1, paddingBottom: spacing.xxl },
  // The image has a wide transparent margin, as Android's adaptive icons require.
  mark: { width: MARK_SIZE, height: MARK_SIZE, marginBottom: -spacing.xxl },
});
