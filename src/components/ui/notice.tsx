import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getToneColors, spacing, type Tone } from '@/libs/theme';

import { TextButton, type Action } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warning: 'alert-circle',
  success: 'checkmark-circle',
};

type Props = {
  tone?: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
};

/** A tinted card for a warning, finding or tip. */
export function Notice({
  tone = 'warning',
  icon = DEFAULT_ICONS[tone] ?? 'information-circle',
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  const { color, tint } = getToneColors(tone);
  return (
    <Card color={tone === 'neutral' ? 'surface' : tint} style={action && styles.withAction}>
      <Row align="flex-start">
        <Icon name={icon} color={color} />
        <Column gap="xxs" fill>
          <Text variant="rowTitle" color={tone === 'neutral' ? 'text' : color}>
            {title}
          </Text>
          {message !== undefined && <Text>{message}</Text>}
          {children}
          {action && <TextButton {...action} color={tone === 'neutral' ? 'primary' : color} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ withAction: { paddingBottom: spacing.xs } });
