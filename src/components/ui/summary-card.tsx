import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, type TextVariant } from '@/libs/theme';

import { Card, Separator } from './card';
import { Column, Row } from './layout';
import { Text } from './text';

type Props = {
  label?: string;
  /** The answer: one amount, name or short sentence. */
  figure: string;
  /** Follows the figure on its line, as in "$600 left on your deductible". */
  suffix?: string;
  caption?: string;
  /** Shown at the top right, such as a `Badge` with the tone `onSummary`. */
  accessory?: ReactNode;
  children?: ReactNode;
};

function getFigureVariant(figure: string): TextVariant {
  // An amount cannot wrap, so it must fit a small phone at the largest text size.
  const canWrap = /[ –]/.test(figure);
  if (figure.length <= (canWrap ? 13 : 10)) return 'figure';
  return figure.length <= 60 ? 'headline' : 'section';
}

/** The one accent card of a screen. Its content uses the color `onSummary`. */
export function SummaryCard({
  label,
  figure,
  suffix,
  caption,
  accessory,
  children,
}: Props): ReactElement {
  return (
    <Card color="summary" style={styles.card}>
      <Column gap="xxs">
        {(label !== undefined || accessory !== undefined) && (
          <Row justify="space-between">
            {label !== undefined && (
              <Text variant="caption" color="onSummary">
                {label}
              </Text>
            )}
            {accessory}
          </Row>
        )}
        <Row align="baseline" wrap style={styles.figure}>
          <Text variant={getFigureVariant(figure)} color="onSummary">
            {figure}
          </Text>
          {suffix !== undefined && <Text color="onSummary">{suffix}</Text>}
        </Row>
        {caption !== undefined && <Text color="onSummary">{caption}</Text>}
      </Column>
      {children}
    </Card>
  );
}

/** Secondary figures under a rule, inside a `SummaryCard`. */
export function SummaryStats({
  stats,
}: {
  stats: readonly { label: string; value: string }[];
}): ReactElement {
  return (
    <>
      <Separator color="onSummaryTrack" />
      <Row wrap align="flex-start">
        {stats.map(({ label, value }) => (
          <Column key={label} gap="xxs" style={styles.stat}>
            <Text variant="caption" color="onSummary">
              {label}
            </Text>
            <Text variant="amount" color="onSummary">
              {value}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radius.summary },
  figure: { columnGap: spacing.sm, rowGap: 0 },
  stat: { flexGrow: 1, flexShrink: 1 },
});
