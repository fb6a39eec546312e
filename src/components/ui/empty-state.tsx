import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/libs/theme';

import { Button, type Action } from './button';
import { IconTile, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  /** Further buttons. */
  children?: ReactNode;
};

/** A centered state with its next step: nothing yet, no match, denied or failed. */
export function EmptyState({ icon, tone, title, message, action, children }: Props): ReactElement {
  return (
    <Column gap="xl" style={styles.state}>
      <Column align="center" gap="lg">
        <IconTile name={icon} tone={tone} isLarge />
        <Column gap="xs">
          <Text variant="section" align="center" role="heading">
            {title}
          </Text>
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      <Column gap="sm">
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl * 2, paddingBottom: spacing.xxl },
});
