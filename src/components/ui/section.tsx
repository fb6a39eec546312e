import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/libs/theme';

import { TextButton, type Action } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

type Props = { title: string; action?: Action; children?: ReactNode };

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <Column style={styles.section}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {action && <TextButton {...action} isTrailing />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xxs },
  header: { minHeight: sizes.touchTarget, marginBottom: -spacing.md },
});
