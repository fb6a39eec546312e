import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { useSharing } from '@/hooks/sharing';
import { spacing } from '@/libs/theme';

/** Uses the phone's dialer and messages, so it needs no connection and no run. */
export function CrisisLine(): ReactElement {
  const { openUrl } = useSharing();
  return (
    <Card color="violetTint" style={styles.card}>
      <Row wrap justify="space-between" style={styles.content}>
        <Column gap="xxs" style={styles.text}>
          <Text variant="bodyStrong" color="violet">
            In crisis? 988 can help
          </Text>
          <Caption color="text">Free, any time</Caption>
        </Column>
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
  card: { paddingVertical: spacing.sm },
  content: { rowGap: 0 },
  text: { flexShrink: 1 },
});
