import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';

import { showFailure } from '@/libs/toast';
import { useServices } from '@/services/context';
import { isSystemPromptOpen } from '@/services/system-prompt';

import { useSettings, useUpdateSettings } from './settings';

/** A picker or share sheet that stays in front for longer than this no longer defers the lock. */
const SYSTEM_PROMPT_GRACE_MS = 2 * 60_000;

/** False until the system has answered. The user can change the passcode while the app is away. */
function useHasNoPasscode(): boolean {
  const { authenticator } = useServices();
  const { data } = useQuery({
    queryKey: ['passcode'],
    queryFn: () => authenticator.isAvailable(),
    refetchOnWindowFocus: 'always',
  });
  return data === false;
}

/** Returns a function that shows the system prompt. It reports a failure and never rejects. */
function useAuthenticate(): (reason: string) => Promise<boolean> {
  const { authenticator } = useServices();
  return (reason) =>
    authenticator.authenticate(reason).catch(() => {
      showFailure('Your phone couldn’t confirm it’s you. Try again.');
      return false;
    });
}

type LockSwitch = {
  isEnabled: boolean;
  hasNoPasscode: boolean;
  /** Authenticates first, and changes nothing when that fails. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
};

export function useLockSwitch(): LockSwitch {
  const { lockEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const authenticate = useAuthenticate();
  const hasNoPasscode = useHasNoPasscode();

  async function setEnabled(isEnabled: boolean): Promise<void> {
    // Without a passcode nothing can authenticate, so the lock can only be turned off.
    const isAllowed = hasNoPasscode
      ? !isEnabled
      : await authenticate(isEnabled ? 'Turn on the app lock' : 'Turn off the app lock');
    if (isAllowed) updateSettings.mutate({ lockEnabled: isEnabled });
  }

  return { isEnabled: lockEnabled, hasNoPasscode, setEnabled };
}

export type LockState = { isLocked: boolean; unlock: () => void };

/** Locks at launch and when the app goes to the background, and prompts once for each lock. */
export function useLockState(): LockState {
  const { authenticator, clock } = useServices();
  const { lockEnabled } = useSettings();
  const authenticate = useAuthenticate();
  const [needsUnlock, setNeedsUnlock] = useState(lockEnabled);
  const departure = useRef<{ time: number; isForSystemPrompt: boolean } | null>(null);

  function unlock(): void {
    void authenticate('Unlock Evenbill').then((isAuthenticated) => {
      if (isAuthenticated) setNeedsUnlock(false);
    });
  }

  function lock(): void {
    Keyboard.dismiss();
    setNeedsUnlock(true);
  }

  const handleStateChange = useEffectEvent((state: AppStateStatus) => {
    const time = clock.getNow().getTime();
    if (state === 'background') {
      departure.current = { time, isForSystemPrompt: isSystemPromptOpen() };
      if (!isSystemPromptOpen()) lock();
    } else if (state === 'active' && departure.current) {
      const isWithinGrace =
        departure.current.isForSystemPrompt &&
        time - departure.current.time < SYSTEM_PROMPT_GRACE_MS;
      departure.current = null;
      if (isWithinGrace) return;
      lock();
      unlock();
    }
  });

  const promptAtLaunch = useEffectEvent(() => {
    if (needsUnlock) unlock();
  });
  useEffect(() => promptAtLaunch(), []);

  useEffect(() => {
    authenticator.setSwitcherProtection(lockEnabled).catch(() => {
      if (lockEnabled) showFailure('Couldn’t hide Evenbill in the app switcher.');
    });
    if (!lockEnabled) return;
    const subscription = AppState.addEventListener('change', (state) => handleStateChange(state));
    return () => subscription.remove();
  }, [authenticator, lockEnabled]);

  if (needsUnlock && !lockEnabled) setNeedsUnlock(false);
  return { isLocked: needsUnlock, unlock };
}
