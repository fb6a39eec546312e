import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
} from 'expo-router';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenLock, useLock } from '@/components/lock/app-lock';
import { useSettings } from '@/hooks/settings';
import { radius, typography, useColors } from '@/libs/theme';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: [1],
  sheetGrabberVisible: true,
  sheetCornerRadius: radius.summary,
};

/** Every route in `app/(sheets)` is a form sheet; the others are pushed. */
export function RootStack(): ReactElement {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isMotionReduced = useReducedMotion();
  const { isLocked } = useLock();
  const isOnboarded = useSettings().disclaimerAcceptedAt !== null;

  const { primary, background, text } = colors;
  const themeColors = { ...baseTheme.colors, primary, background, text, card: background };
  const { fontFamily, fontSize } = typography.rowTitle;
  const screenOptions: NativeStackNavigationOptions = {
    title: '',
    animation: isMotionReduced ? 'fade' : 'default',
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerTintColor: text,
    // The native header is outside `ScreenLock`, and a title can name a provider or a procedure.
    headerTitle: isLocked ? '' : undefined,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily, fontSize },
  };

  return (
    <ThemeProvider value={{ ...baseTheme, colors: themeColors }}>
      <Stack
        screenLayout={({ children }) => <ScreenLock>{children}</ScreenLock>}
        screenOptions={({ route }) =>
          route.name.startsWith('(sheets)') ? { ...screenOptions, ...SHEET_OPTIONS } : screenOptions
        }
      >
        <Stack.Protected guard={isOnboarded} redirectTo="onboarding">
          <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Evenbill' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded} redirectTo="(tabs)">
          <Stack.Screen name="onboarding" options={{ headerShown: false, title: 'Welcome' }} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
