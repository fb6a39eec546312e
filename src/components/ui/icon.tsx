import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, radius, sizes, useColors, type ColorName, type Tone } from '@/libs/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = {
  name: IconName;
  color?: ColorName;
  size?: 'smallIcon' | 'icon' | 'largeIcon' | 'heroIcon';
};

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color = 'text', size = 'icon' }: IconProps): ReactElement {
  return <Ionicons name={name} size={sizes[size]} color={useColors()[color]} aria-hidden />;
}

type IconTileProps = { name: IconName; tone?: Tone; isLarge?: boolean };

export function IconTile({ name, tone = 'primary', isLarge }: IconTileProps): ReactElement {
  const colors = useColors();
  const { color, tint } = getToneColors(tone);
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[tint] }]}>
      <Icon name={name} color={color} size={isLarge ? 'heroIcon' : 'icon'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.input,
    borderCurve: 'continuous',
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.largeTile, height: sizes.largeTile, borderRadius: radius.card },
});
