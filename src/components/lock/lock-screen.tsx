import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { useLockSwitch } from '@/hooks/app-lock';
import { spacing, useColors } from '@/libs/theme';

/** Opaque, and fills its parent. */
export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const backgroundColor = useColors().background;
  const { hasNoPasscode, setEnabled } = useLockSwitch();
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
      contentContainerStyle={styles.content}
    >
      {hasNoPasscode ? (
        <EmptyState
          icon="lock-open"
          tone="warning"
          title="Your phone has no passcode"
          message="The app lock needs one. Set a passcode in your phone’s settings, or continue without the lock."
          action={{ label: 'Continue without the lock', onPress: () => setEnabled(false) }}
        />
      ) : (
        <EmptyState
          icon="lock-closed"
          title="Evenbill is locked"
          message="Use your face, fingerprint or passcode to see your records."
          action={{ label: 'Unlock', onPress: onUnlock }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
