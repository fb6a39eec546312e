import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { ScriptStep } from '@/domain/negotiation';
import { radius, sizes, useColors } from '@/libs/theme';

function StepNumber({ value }: { value: number }): ReactElement {
  return (
    <View style={[styles.number, { backgroundColor: useColors().primaryTint }]}>
      <Text variant="label" color="primary">
        {value}
      </Text>
    </View>
  );
}

type Props = { steps: readonly ScriptStep[]; onOpenStep: (index: number) => void };

export function ScriptList({ steps, onOpenStep }: Props): ReactElement {
  return (
    <ListCard>
      {steps.map(({ id, title, say }, index) => (
        <ListRow
          key={id}
          leading={<StepNumber value={index + 1} />}
          title={title}
          subtitle={say}
          onPress={() => onOpenStep(index)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: sizes.largeIcon,
    minHeight: sizes.largeIcon,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
