import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { TextButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { EOB_AMOUNT_KEYS, type EobAmountKey, type EobLine, type EobTotals } from '@/domain/eob';
import { spacing } from '@/libs/theme';

import { AMOUNT_LABELS, formatAmount, getLineDetail, getLineTitle } from './wording';

const COLLAPSED_LINE_COUNT = 12;

type AmountGridProps = {
  amounts: EobTotals;
  unverifiedKeys?: readonly EobAmountKey[];
  widestText: string;
};

/** Returns a text as wide as the table's widest cell. Tabular digits all have one width. */
function getWidestText(rows: readonly EobTotals[]): string {
  return rows
    .flatMap((row) => EOB_AMOUNT_KEYS.map((key) => formatAmount(row[key])))
    .reduce((widest, text) => (text.length > widest.length ? text : widest), '$0,000.00')
    .replace(/\d/g, '0');
}

/** Four columns where they fit; two rows of two with long amounts or large text. */
function AmountGrid({ amounts, unverifiedKeys = [], widestText }: AmountGridProps): ReactElement {
  const renderCell = (key: EobAmountKey): ReactElement => {
    const isUnverified = unverifiedKeys.includes(key);
    const color = key === 'youOweCents' ? 'primary' : 'text';
    return (
      <View key={key} style={styles.cell}>
        {/* Gives every cell one minimum width, so that all rows align and wrap alike. */}
        <Text aria-hidden variant="label" style={[styles.amount, styles.spacer]}>
          {widestText}
        </Text>
        <Caption>{AMOUNT_LABELS[key]}</Caption>
        <Text variant="label" color={isUnverified ? 'warning' : color} style={styles.amount}>
          {formatAmount(amounts[key])}
        </Text>
        {isUnverified && <Badge tone="warning" label="Check" />}
      </View>
    );
  };
  return (
    <Row wrap gap="sm" align="flex-start">
      {[EOB_AMOUNT_KEYS.slice(0, 2), EOB_AMOUNT_KEYS.slice(2)].map((keys) => (
        <Row key={keys[0]} wrap gap="sm" align="flex-start" style={styles.pair}>
          {keys.map(renderCell)}
        </Row>
      ))}
    </Row>
  );
}

type LineRowProps = {
  line: EobLine;
  isDuplicate: boolean;
  widestText: string;
  onPress?: () => void;
};

function LineRow({ line, isDuplicate, widestText, onPress }: LineRowProps): ReactElement {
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
      <AmountGrid amounts={line} unverifiedKeys={line.unverifiedKeys} widestText={widestText} />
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
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);
  const widestText = getWidestText([...visibleLines, totals]);
  return (
    <ListCard>
      {visibleLines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          widestText={widestText}
          isDuplicate={duplicateIndexes.has(index)}
          onPress={onEditLine && (() => onEditLine(index))}
        />
      ))}
      {visibleLines.length < lines.length && (
        <TextButton label={`Show all ${lines.length} lines`} onPress={() => setIsExpanded(true)} />
      )}
      {lines.length > 1 && (
        <Column gap="sm" style={styles.row}>
          <Text variant="amount">Total</Text>
          <AmountGrid amounts={totals} widestText={widestText} />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  pair: { flexGrow: 1, flexShrink: 1 },
  cell: { flexGrow: 1 },
  spacer: { height: 0, opacity: 0 },
  amount: { fontVariant: ['tabular-nums'] },
});
