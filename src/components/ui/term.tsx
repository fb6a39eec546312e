import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { TERMS, type TermId } from '@/domain/terms';
import { spacing } from '@/libs/theme';

import { BottomSheet } from './bottom-sheet';
import { Icon } from './icon';
import { Text } from './text';

/** Extends a one-line label to a 44-point target without changing its layout. */
const HIT_SLOP = 13;

/** Wraps a label that names an insurance term. A tap opens the definition. */
export function Term({ id, children }: { id: TermId; children: ReactNode }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const { name, definition } = TERMS[id];
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint="Shows a definition"
        hitSlop={HIT_SLOP}
        style={({ pressed }) => [styles.term, pressed && styles.pressed]}
        onPress={() => setIsVisible(true)}
      >
        {children}
        <Icon name="help-circle-outline" color="secondaryText" size="smallIcon" />
      </Pressable>
      {isVisible && (
        <BottomSheet isVisible title={name} onClose={() => setIsVisible(false)}>
          <Text variant="input">{definition}</Text>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  term: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
  },
  pressed: { opacity: 0.6 },
});
