import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/libs/haptics';
import { sizes, spacing, type ColorName, type Tone } from '@/libs/theme';

import { Icon, IconTile, type IconName } from './icon';
import { Column, Row, WrapCell } from './layout';
import { Caption, Text } from './text';
import { Touchable } from './touchable';

type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Shown beside the subtitle. */
  badge?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Bold text at the right. */
  amount?: string;
  /** Shown under the amount. */
  amountBadge?: ReactNode;
  /** Secondary text at the right. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A row of a `ListCard`. The value wraps under the title when both do not fit. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  badge,
  icon,
  tone,
  leading,
  amount,
  amountBadge,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && amount === undefined && trailing === undefined;
  const content = (
    <Row style={styles.row}>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Row fill wrap style={styles.content}>
        <WrapCell>
          <Text variant="rowTitle" color={titleColor}>
            {title}
          </Text>
          {(Boolean(subtitle) || Boolean(badge)) && (
            <Row wrap style={styles.subtitle}>
              {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
              {badge}
            </Row>
          )}
        </WrapCell>
        {amount !== undefined && (
          <Column gap="xs" align="flex-end">
            <Text variant="amount">{amount}</Text>
            {Boolean(amountBadge) && <Row>{amountBadge}</Row>}
          </Column>
        )}
        {value !== undefined && <Text color="secondaryText">{value}</Text>}
      </Row>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="secondaryText" size="smallIcon" />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

type CheckRowProps = {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckRow({ title, subtitle, isChecked, onChange }: CheckRowProps): ReactElement {
  function toggleCheck(): void {
    playSelectionHaptic();
    onChange(!isChecked);
  }
  return (
    <Touchable role="checkbox" aria-label={title} aria-checked={isChecked} onPress={toggleCheck}>
      <Row style={styles.row}>
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          color={isChecked ? 'primary' : 'secondaryText'}
          size="largeIcon"
        />
        <Column gap="xxs" fill>
          <Text variant={subtitle ? 'rowTitle' : 'input'}>{title}</Text>
          {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.md },
  content: { rowGap: spacing.xxs },
  subtitle: { columnGap: spacing.sm, rowGap: spacing.xs },
});
