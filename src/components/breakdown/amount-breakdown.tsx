import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LegendDot, StackedBar } from '@/components/ui/bars';
import { Card } from '@/components/ui/card';
import { Row, WrapCell } from '@/components/ui/layout';
import { Term } from '@/components/ui/term';
import { Caption, Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import type { TermId } from '@/domain/terms';
import { spacing, type ColorName } from '@/libs/theme';

export type BreakdownRow = {
  title: string;
  detail?: string;
  cents: number;
  /** Replaces the formatted `cents`. */
  amountText?: string;
  color: ColorName;
  term?: TermId;
  badge?: ReactNode;
};

export function LegendRow({
  title,
  detail,
  cents,
  amountText,
  color,
  term,
  badge,
}: BreakdownRow): ReactElement {
  const titleText = <Text variant="rowTitle">{title}</Text>;
  return (
    <Row>
      <LegendDot color={color} />
      <Row fill wrap style={styles.content}>
        <WrapCell>
          {term ? <Term id={term}>{titleText}</Term> : titleText}
          {detail !== undefined && <Caption>{detail}</Caption>}
          {badge}
        </WrapCell>
        {amountText !== '' && <Text variant="amount">{amountText ?? formatMoney(cents)}</Text>}
      </Row>
    </Row>
  );
}

/** One amount split into parts: a stacked bar above its legend. `children` follow the legend. */
export function AmountBreakdown({
  rows,
  children,
}: {
  rows: readonly BreakdownRow[];
  children?: ReactNode;
}): ReactElement {
  return (
    <Card>
      <StackedBar
        label={rows.map(({ title, cents }) => `${title}: ${formatMoney(cents)}`).join('. ')}
        segments={rows.map(({ cents, color }) => ({ value: cents, color }))}
      />
      {rows.map((row, index) => (
        <LegendRow key={index} {...row} />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { rowGap: spacing.xxs },
});
