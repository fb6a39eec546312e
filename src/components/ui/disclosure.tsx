import { useState, type ReactElement, type ReactNode } from 'react';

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
      <Touchable
        aria-label={label}
        accessibilityHint={hint}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Row gap="xs" wrap>
          <Text variant="bodyStrong" color="primary">
            {label}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" size="smallIcon" />
          {hint !== undefined && !isOpen && <Caption>{hint}</Caption>}
        </Row>
      </Touchable>
      {isOpen && children}
    </Column>
  );
}
