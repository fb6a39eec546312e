import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Separator } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import type { AmountRange, PharmacyPrice } from '@/domain/prescription';
import { radius, sizes, useColors, type ColorName } from '@/libs/theme';

import { formatRange, PHARMACY_LABELS } from './wording';

type PriceRowProps = {
  label: string;
  value: string;
  range: AmountRange;
  scaleCents: number;
  color: ColorName;
};

function PriceRow({ label, value, range, scaleCents, color }: PriceRowProps): ReactElement {
  const colors = useColors();
  return (
    <Column gap="xs" accessible>
      <Row wrap gap="xs" justify="space-between">
        <Text>{label}</Text>
        <Text variant="bodyStrong">{value}</Text>
      </Row>
      <View style={[styles.track, { backgroundColor: colors.fill }]}>
        <View style={{ flexGrow: range.lowCents }} />
        <View
          style={[
            styles.range,
            { flexGrow: range.highCents - range.lowCents, backgroundColor: colors[color] },
          ]}
        />
        <View style={{ flexGrow: scaleCents - range.highCents }} />
      </View>
    </Column>
  );
}

type Props = { prices: readonly PharmacyPrice[]; pricePaidCents: number; productName?: string };

/** Draws each kind of pharmacy's price range and the user's own price on one scale. */
export function PharmacyChart({ prices, pricePaidCents, productName }: Props): ReactElement {
  const scaleCents = Math.max(pricePaidCents, ...prices.map((price) => price.highCents));
  return (
    <Card gap="lg">
      <Caption>{`${productName ?? 'Your drug'} · cash price a fill · AI estimate`}</Caption>
      {prices.map((price) => (
        <PriceRow
          key={price.kind}
          label={PHARMACY_LABELS[price.kind]}
          value={formatRange(price)}
          range={price}
          scaleCents={scaleCents}
          color="primary"
        />
      ))}
      <Separator />
      <PriceRow
        label="You pay now"
        value={formatMoney(pricePaidCents)}
        range={{ lowCents: pricePaidCents, highCents: pricePaidCents }}
        scaleCents={scaleCents}
        color="violet"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.dot, flexDirection: 'row', borderRadius: radius.pill },
  range: { flexBasis: sizes.dot, borderRadius: radius.pill },
});
