import { useState, type ReactElement, type ReactNode } from 'react';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  label?: string;
  /** Opens the content, for example when it holds a field with an error. */
  shouldOpen?: boolean;
  children: ReactNode;
};

export function Disclosure({ label = 'More', shouldOpen = false, children }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(shouldOpen);
  if (shouldOpen && !isOpen) setIsOpen(true);
  return (
    <Column>
      <Touchable aria-label={label} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row gap="xs">
          <Text variant="bodyStrong" color="primary">
            {label}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" size="smallIcon" />
        </Row>
      </Touchable>
      {isOpen && children}
    </Column>
  );
}
