import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { radius, spacing, useColors, type Tone } from '@/libs/theme';

import type { Action } from './button';
import { IconTile } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_TILE_WIDTH = 88;

type Props = { tiles: readonly (Required<Action> & { tone: Tone })[]; isCentered?: boolean };

/** Equal tiles with an icon and a label. They wrap when the system text is large. */
export function TileRow({ tiles, isCentered }: Props): ReactElement {
  const backgroundColor = useColors().surface;
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="sm" align="stretch" wrap>
      {tiles.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          testID="tile"
          aria-label={label}
          onPress={() => onPress()}
          style={[styles.tile, isCentered && styles.centered, { backgroundColor, flexBasis }]}
        >
          <IconTile name={icon} tone={tone} />
          <Text variant="label" align={isCentered ? 'center' : 'left'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  centered: { alignItems: 'center' },
});
