import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { EOB_AMOUNT_KEYS, type EobAmountKey, type EobLine, type EobTotals } from '@/domain/eob';
import { spacing } from '@/libs/theme';

import { AMOUNT_LABELS, formatAmount, getLineDetail, getLineTitle } from './wording';

type AmountGridProps = { amounts: EobTotals; unverifiedKeys?: readonly EobAmountKey[] };

/** Four columns where they fit; two rows of two with long amounts or large text. */
function AmountGrid({ amounts, unverifiedKeys = [] }: AmountGridProps): ReactElement {
  const renderCell = (key: EobAmountKey): ReactElement => {
    const isUnverified = unverifiedKeys.includes(key);
    const color = key === 'youOweCents' ? 'primary' : 'text';
    return (
      <Column key={key} gap="xxs" style={styles.cell}>
        <Caption>{AMOUNT_LABELS[key]}</Caption>
        <Text variant="label" color={isUnverified ? 'warning' : color} style={styles.amount}>
          {formatAmount(amounts[key])}
        </Text>
        {isUnverified && <Badge tone="warning" label="Check" />}
      </Column>
    );
  };
  return (
    <Row wrap gap="sm" align="flex-start">
      {[EOB_AMOUNT_KEYS.slice(0, 2), EOB_AMOUNT_KEYS.slice(2)].map((keys) => (
        <Row key={keys[0]} gap="sm" align="flex-start" style={styles.pair}>
          {keys.map(renderCell)}
        </Row>
      ))}
    </Row>
  );
}

type LineRowProps = { line: EobLine; isDuplicate: boolean; onPress?: () => void };

function LineRow({ line, isDuplicate, onPress }: LineRowProps): ReactElement {
  const detail = getLineDetail(line);
  const content = (
    <Column gap="sm" style={styles.row}>
      <Row align="flex-start">
        <Column gap="xxs" fill>
          <Text variant="rowTitle">{getLineTitle(line)}</Text>
          <Row wrap gap="xs">
            {detail !== '' && <Caption>{detail}</Caption>}
            {line.isDenied && <Badge tone="danger" label="Denied" />}
            {isDuplicate && <Badge tone="danger" label="Duplicate" />}
            {(line.billedCents ?? 0) < 0 && <Badge label="Reversed" />}
            {line.source === 'model' && <Badge tone="violet" label="Read by AI" />}
            {line.source === 'user' && <Badge tone="blue" label="Edited" />}
          </Row>
        </Column>
        {onPress && <Icon name="create-outline" color="secondaryText" size="smallIcon" />}
      </Row>
      <AmountGrid amounts={line} unverifiedKeys={line.unverifiedKeys} />
    </Column>
  );
  if (!onPress) return content;
  return (
    <Touchable accessibilityHint="Edits this line" onPress={onPress}>
      {content}
    </Touchable>
  );
}

type Props = {
  lines: readonly EobLine[];
  totals: EobTotals;
  duplicateIndexes: ReadonlySet<number>;
  /** Omit it while the lines cannot be edited. */
  onEditLine?: (index: number) => void;
};

export function LineTable({ lines, totals, duplicateIndexes, onEditLine }: Props): ReactElement {
  return (
    <ListCard>
      {lines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          isDuplicate={duplicateIndexes.has(index)}
          onPress={onEditLine && (() => onEditLine(index))}
        />
      ))}
      {lines.length > 1 && (
        <Column gap="sm" style={styles.row}>
          <Text variant="amount">Total</Text>
          <AmountGrid amounts={totals} />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  pair: { flexGrow: 1, flexBasis: '45%' },
  cell: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
});
