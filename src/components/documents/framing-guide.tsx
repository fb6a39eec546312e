import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, useColors } from '@/libs/theme';

const CORNERS =
  'M2 40V16A14 14 0 0 1 16 2h24M300 2h24a14 14 0 0 1 14 14v24M338 400v24a14 14 0 0 1-14 14h-24M40 438H16a14 14 0 0 1-14-14v-24';

/** The corners of a US Letter page, as large as fits over the camera preview. */
export function FramingGuide(): ReactElement {
  const { onSummary } = useColors();
  return (
    <View style={styles.guide}>
      <Svg width="100%" height="100%" viewBox="0 0 340 440" aria-hidden>
        <Path d={CORNERS} fill="none" stroke={onSummary} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', inset: spacing.lg, pointerEvents: 'none' },
});
