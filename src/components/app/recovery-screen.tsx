import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { spacing, useColors } from '@/libs/theme';

type Props = { title: string; message: string; onRetry: () => void };

/** Needs no provider, so it can render when the services or a route have failed. */
export function RecoveryScreen({ title, message, onRetry }: Props): ReactElement {
  const backgroundColor = useColors().background;
  return (
    <ScrollView style={{ backgroundColor }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="construct"
        tone="warning"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
