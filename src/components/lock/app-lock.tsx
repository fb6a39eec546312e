import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useLockState, type LockState } from '@/hooks/app-lock';

import { LockScreen } from './lock-screen';

const LockContext = createContext<LockState | null>(null);

export function useLock(): LockState {
  const lockState = use(LockContext);
  if (!lockState) throw new Error('useLock requires an AppLock ancestor');
  return lockState;
}

type Props = { children: ReactNode };

/** Hides `children` without unmounting them, so a half-filled form survives the lock. */
function Concealable({ isHidden, children }: Props & { isHidden: boolean }): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      style={[styles.fill, isHidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

/** Above every open sheet and modal. iOS cannot present a `Modal` while another one is open. */
function TopLayer({ children }: Props): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="App lock"
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

export function AppLock({ children }: Props): ReactElement {
  const lockState = useLockState();
  return (
    <LockContext value={lockState}>
      <Concealable isHidden={lockState.isLocked}>{children}</Concealable>
      {lockState.isLocked && (
        <TopLayer>
          <LockScreen onUnlock={lockState.unlock} />
        </TopLayer>
      )}
    </LockContext>
  );
}

/**
 * Wraps each screen of the stack. iOS presents a sheet that a link opens during the lock above
 * `TopLayer`, and outside the view that `AppLock` hides, so the screen must lock itself.
 */
export function ScreenLock({ children }: Props): ReactElement {
  const { isLocked, unlock } = useLock();
  return (
    <View collapsable={false} style={styles.fill}>
      <Concealable isHidden={isLocked}>{children}</Concealable>
      {isLocked && <LockScreen onUnlock={unlock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
