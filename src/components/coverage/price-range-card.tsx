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
  { key: 'lowCents', label: 'Low', align: 'left' },
  { key: 'typicalCents', label: 'Typical', align: 'center' },
  { key: 'highCents', label: 'High', align: 'right' },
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
      <Row wrap gap="sm" align="flex-start">
        {POINTS.map(({ key, label, align }) => (
          <Column key={key} accessible gap="xxs" style={styles.point}>
            <Caption align={align}>{label}</Caption>
            <Text variant="amount" align={align}>
              {formatMoneyRounded(range[key])}
            </Text>
            {shareRange && (
              <Caption color="primary" align={align}>
                You pay {formatMoneyRounded(shareRange[key])}
              </Caption>
            )}
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ point: { flexGrow: 1, flexShrink: 1 } });
