import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import type { PriceRange } from '@/domain/coverage';
import { formatMoneyRounded } from '@/domain/money';
import { AI_ESTIMATE_LABEL } from '@/domain/tool';

import { RangeBar } from './range-bar';

const POINTS = [
  { key: 'lowCents', label: 'Low' },
  { key: 'typicalCents', label: 'Typical' },
  { key: 'highCents', label: 'High' },
] as const;
/** Leaves track beyond the highest price, so that it does not read as a limit. */
const SCALE_MARGIN = 1.1;

type Props = {
  range: PriceRange;
  /** The user's share at each price. */
  shareRange: PriceRange | null;
  quoteCents: number | null;
};

/** The model's low, typical and high price, with the user's quote and share. */
export function PriceRangeCard({ range, shareRange, quoteCents }: Props): ReactElement {
  const scaleCents = Math.max(range.highCents, quoteCents ?? 0) * SCALE_MARGIN;
  return (
    <Card>
      <Row gap="xs">
        <Icon name="sparkles" color="primary" size="smallIcon" />
        <Caption>{AI_ESTIMATE_LABEL}</Caption>
      </Row>
      <RangeBar range={range} scaleCents={scaleCents} quoteCents={quoteCents} />
      <Column gap="sm">
        {POINTS.map(({ key, label }) => (
          <Row key={key} accessible wrap align="baseline" style={styles.point}>
            <Text variant="rowTitle" style={shareRange ? styles.label : styles.fill}>
              {label}
            </Text>
            <Text variant="amount" style={shareRange && styles.fill}>
              {formatMoneyRounded(range[key])}
            </Text>
            {shareRange && (
              <Caption color="primary">You pay {formatMoneyRounded(shareRange[key])}</Caption>
            )}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { rowGap: 0 },
  label: { minWidth: '24%' },
  fill: { flexGrow: 1 },
});
