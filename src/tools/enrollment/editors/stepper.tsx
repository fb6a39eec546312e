import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { playSelectionHaptic } from '@/libs/haptics';
import { radius, sizes, useColors } from '@/libs/theme';

type Props = { label: string; value: number; max: number; onChange: (value: number) => void };

export function Stepper({ label, value, max, onChange }: Props): ReactElement {
  const colors = useColors();
  function changeValue(step: number): void {
    playSelectionHaptic();
    onChange(value + step);
  }
  return (
    <Row style={[styles.stepper, { backgroundColor: colors.fill }]}>
      <IconButton
        label={`Fewer ${label}`}
        icon="remove"
        color="primary"
        disabled={value === 0}
        onPress={() => changeValue(-1)}
      />
      <Text variant="amount" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        label={`More ${label}`}
        icon="add"
        color="primary"
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, borderRadius: radius.input, borderCurve: 'continuous' },
  value: { minWidth: sizes.largeIcon },
});
