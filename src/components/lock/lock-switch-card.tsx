import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useLockSwitch } from '@/hooks/app-lock';

/** A row of a `ListCard`: the app lock's switch, or why this phone cannot have the lock. */
export function LockRow(): ReactElement {
  const { isEnabled, hasNoPasscode, setEnabled } = useLockSwitch();
  if (hasNoPasscode && !isEnabled) {
    return (
      <ListRow
        icon="lock-open"
        tone="neutral"
        title="App lock"
        subtitle="Set a passcode on this phone to use it"
      />
    );
  }
  return (
    <SwitchRow
      icon="lock-closed"
      title="App lock"
      subtitle="Face, fingerprint or passcode"
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}

export function LockSwitchCard(): ReactElement {
  return (
    <ListCard>
      <LockRow />
    </ListCard>
  );
}
