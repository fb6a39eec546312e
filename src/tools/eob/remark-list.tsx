import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Caption, Text } from '@/components/ui/text';
import type { ExplainedRemark } from '@/domain/eob';
import { sizes, spacing } from '@/libs/theme';

import { getRemarkNote, REMARKS_TITLE } from './wording';

export function RemarkList({
  remarks,
}: {
  remarks: readonly ExplainedRemark[];
}): ReactElement | null {
  if (remarks.length === 0) return null;
  return (
    <Section title={REMARKS_TITLE}>
      <ListCard>
        {remarks.map((remark) => {
          const note = getRemarkNote(remark);
          return (
            <Row key={remark.code} align="flex-start" style={styles.row}>
              <View style={styles.code}>
                <Badge tone="blue" label={remark.code} />
              </View>
              <Column gap="xxs" fill>
                <Text>{remark.meaning}</Text>
                {note !== undefined && <Caption>{note}</Caption>}
              </Column>
            </Row>
          );
        })}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  code: { minWidth: sizes.addButton },
});
