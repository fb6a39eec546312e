import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useSharing } from '@/hooks/sharing';
import { spacing } from '@/libs/theme';

/** Uses the phone's dialer and messages, so it needs no connection and no run. */
export function CrisisLine(): ReactElement {
  const { openUrl } = useSharing();
  return (
    <Card color="violetTint" style={styles.card}>
      <Row wrap justify="space-between" style={styles.content}>
        <Text variant="bodyStrong" color="violet">
          988 crisis line
        </Text>
        <Row gap="lg">
          <TextButton
            label="Call"
            accessibilityLabel="Call 988"
            icon="call"
            color="violet"
            onPress={() => void openUrl('tel:988')}
          />
          <TextButton
            label="Text"
            accessibilityLabel="Text 988"
            icon="chatbubble"
            color="violet"
            onPress={() => void openUrl('sms:988')}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  content: { rowGap: 0 },
});
