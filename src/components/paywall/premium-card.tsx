import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOOL_LISTINGS } from '@/components/run/tool-listings';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { SummaryCard } from '@/components/ui/summary-card';
import { DAILY_RUN_LIMIT } from '@/domain/entitlement';
import { TOOL_IDS } from '@/domain/tool';
import { radius, useColors } from '@/libs/theme';

type Props = { status: string; figure: string; suffix?: string };

export function PremiumCard({ status, figure, suffix }: Props): ReactElement {
  const backgroundColor = useColors().onSummaryTint;
  return (
    <SummaryCard
      label="Evenbill Premium"
      accessory={<Badge label={status} tone="onSummary" />}
      figure={figure}
      suffix={suffix}
      caption={`Every AI tool, up to ${DAILY_RUN_LIMIT} runs a day.`}
    >
      <Row gap="xs">
        {TOOL_IDS.map((tool) => (
          <View key={tool} style={[styles.tool, { backgroundColor }]}>
            <Icon name={TOOL_LISTINGS[tool].icon} color="onSummary" size="smallIcon" />
          </View>
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
