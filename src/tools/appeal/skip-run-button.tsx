import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TextButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';

type Props = { isEditing: boolean; disabled: boolean; onPress: () => void };

/** Hidden while typing, when a taller footer would cover the field on a small phone. */
export function SkipRunButton({ isEditing, ...button }: Props): ReactElement | null {
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
  return (
    <Row justify="center">
      <TextButton
        label={isEditing ? 'Save without running' : 'Continue without AI, free'}
        {...button}
      />
    </Row>
  );
}
