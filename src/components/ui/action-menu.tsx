import { useNavigation } from 'expo-router';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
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
export function ActionMenu({ label, ...menu }: MenuProps & { label: string }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton label={label} icon="ellipsis-horizontal" onPress={() => setIsVisible(true)} />
      <ActionSheet {...menu} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}

/**
 * Puts the "…" button in the native header. The sheet stays in the screen: Android re-attaches
 * the header's views on each update, which closes a modal among them without `onRequestClose`.
 */
export function HeaderMenu(menu: MenuProps): ReactElement {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          label="More actions"
          icon="ellipsis-horizontal"
          onPress={() => setIsVisible(true)}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation]);

  return <ActionSheet {...menu} isVisible={isVisible} onClose={() => setIsVisible(false)} />;
}
