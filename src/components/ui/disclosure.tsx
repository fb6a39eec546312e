import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Caption, Text } from './text';
import { Touchable } from './touchable';

type Props = {
  label?: string;
  /** Names the content while it is collapsed. */
  hint?: string;
  /** Opens the content, for example when it holds a field with an error. */
  shouldOpen?: boolean;
  children: ReactNode;
};

export function Disclosure({
  label = 'More',
  hint,
  shouldOpen = false,
  children,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(shouldOpen);
  if (shouldOpen && !isOpen) setIsOpen(true);
  return (
    <Column>
      <Row gap="xs" wrap>
        <Touchable
          aria-label={label}
          aria-expanded={isOpen}
          style={styles.button}
          onPress={() => setIsOpen(!isOpen)}
        >
          <Row gap="xs">
            <Text variant="bodyStrong" color="primary">
              {label}
            </Text>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" size="smallIcon" />
          </Row>
        </Touchable>
        {hint !== undefined && !isOpen && <Caption>{hint}</Caption>}
      </Row>
      {isOpen && children}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
