import { useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from './bottom-sheet';
import { IconButton, type Action } from './button';
import { ListCard } from './card';
import { ListRow } from './list-row';

export type MenuAction = Required<Action> & { subtitle?: string; isDestructive?: boolean };

type MenuProps = { title: string; actions: readonly MenuAction[] };

export function ActionSheet({
  title,
  actions,
  isVisible,
  onClose,
}: MenuProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const pendingAction = useRef<MenuAction | null>(null);

  function runPendingAction(): void {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.onPress();
  }

  function selectAction(action: MenuAction): void {
    pendingAction.current = action;
    onClose();
    // iOS cannot present an alert or share sheet until this modal has been dismissed.
    if (Platform.OS !== 'ios') runPendingAction();
  }

  return (
    <BottomSheet title={title} isVisible={isVisible} onClose={onClose} onDismiss={runPendingAction}>
      <ListCard>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.subtitle}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}

/** The "…" button with its sheet of actions. */
export function ActionMenu({
  label = 'More actions',
  ...menu
}: MenuProps & { label?: string }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton label={label} icon="ellipsis-horizontal" onPress={() => setIsVisible(true)} />
      <ActionSheet {...menu} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}
