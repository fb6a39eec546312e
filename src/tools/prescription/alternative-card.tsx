import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card, Separator } from '@/components/ui/card';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import type { AlternativeKind, ComparedAlternative } from '@/domain/prescription';
import type { Tone } from '@/libs/theme';

import { describeMissingSavings, formatRange, listSavings } from './wording';

const KIND_TILES: Record<AlternativeKind, { name: IconName; tone: Tone }> = {
  same_drug: { name: 'medkit', tone: 'primary' },
  different_drug: { name: 'chatbubbles', tone: 'blue' },
  copay_card: { name: 'card', tone: 'violet' },
  assistance_program: { name: 'heart', tone: 'violet' },
};

type Props = { alternative: ComparedAlternative; isBest: boolean };

export function AlternativeCard({ alternative, isBest }: Props): ReactElement {
  const { kind, name, description, savings, isCashPrice, isExcludedByCoverage } = alternative;
  const isProgram = kind === 'copay_card' || kind === 'assistance_program';
  const payment = isCashPrice ? 'in cash' : 'through your plan';
  const price = `About ${formatRange(alternative)} a fill ${isProgram ? 'if you qualify' : payment}`;
  return (
    <Card>
      <Row>
        <IconTile {...KIND_TILES[kind]} />
        <Column gap="xxs" fill>
          <Text variant="rowTitle">{name}</Text>
          {!isExcludedByCoverage && <Caption>{price}</Caption>}
        </Column>
      </Row>
      {description !== '' && <Text>{description}</Text>}
      {isBest && <Badge tone="success" label="Start here" />}
      {savings === null && <Badge tone="warning" label={describeMissingSavings(alternative)} />}
      {savings && (
        <>
          <Separator />
          <Row wrap align="flex-start">
            {listSavings(savings).map(({ label, value }) => (
              <Column key={label} gap="xxs" style={styles.saving}>
                <Caption>{label}</Caption>
                <Text variant="amount" color="success">
                  {value}
                </Text>
              </Column>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  saving: { flexGrow: 1, flexShrink: 1, minWidth: '35%' },
});
