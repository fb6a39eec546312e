import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import type { LegalRight } from '@/domain/legal-right';
import { spacing } from '@/libs/theme';

export function RightsList({ rights }: { rights: readonly LegalRight[] }): ReactElement {
  return (
    <ListCard>
      {rights.map(({ title, detail, citation }) => (
        <Row key={title} align="flex-start" style={styles.row}>
          <Icon name="shield-checkmark" color="primary" />
          <Column gap="xxs" fill>
            <Text variant="rowTitle">{title}</Text>
            <Text color="secondaryText">{detail}</Text>
            {citation !== null && <Caption color="primary">{citation}</Caption>}
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
