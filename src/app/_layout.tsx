import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Toaster } from 'sonner-native';

import { RecoveryScreen } from '@/components/app/recovery-screen';
import { RootStack } from '@/components/app/root-stack';
import { AppLock } from '@/components/lock/app-lock';
import { useEntitlementSync } from '@/hooks/entitlement';
import { useReminderSync, useReminderTaps } from '@/hooks/reminders';
import { typography, useColors } from '@/libs/theme';
import { RunProvider } from '@/tools/run/run-context';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Your saved records are safe on this phone."
      onRetry={retry}
    />
  );
}

function BackgroundSync(): null {
  useEntitlementSync();
  useReminderSync();
  useReminderTaps();
  return null;
}

export default function RootLayout(): ReactElement {
  const backgroundColor = useColors().toast;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <RunProvider>
          <AppLock>
            <RootStack />
          </AppLock>
        </RunProvider>
        <BackgroundSync />
        <Toaster
          position="top-center"
          visibleToasts={1}
          toastOptions={{ style: { backgroundColor }, titleStyle: typography.bodyStrong }}
        />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
