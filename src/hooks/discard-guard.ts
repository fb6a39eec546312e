import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { closeScreen } from '@/libs/navigation';
import { useServices } from '@/services/context';
import type { Confirmation } from '@/services/types';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before a screen with unsaved changes closes. Returns the function that leaves without
 * asking, for use after a save; its `navigate` argument defaults to closing the screen.
 */
export function useDiscardGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const { dialogs } = useServices();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, async ({ repeat }) => {
    const isConfirmed = await dialogs.confirm(DISCARD_CONFIRMATION);
    if (!isConfirmed) return;
    setIsLeaving(true);
    repeat();
  });

  return (navigate = closeScreen) => {
    setIsLeaving(true);
    disablePrevention();
    navigate();
  };
}

/** Returns a function that asks whether to discard changes, for an editor that is not a route. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { dialogs } = useServices();
  return () => dialogs.confirm(DISCARD_CONFIRMATION);
}
