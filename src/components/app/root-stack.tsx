import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  useRootNavigationState,
  type NativeStackNavigationOptions,
} from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenLock, useLock } from '@/components/lock/app-lock';
import { IconButton } from '@/components/ui/button';
import { useSettings } from '@/hooks/settings';
import { closeScreen } from '@/libs/navigation';
import { radius, typography, useColors } from '@/libs/theme';

type StackRoute = { key?: string; name: string };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  // Android's form sheet closes on a drag even with unsaved changes, so it gets a full screen.
  presentation: Platform.OS === 'android' ? 'modal' : 'formSheet',
  headerShown: false,
  sheetAllowedDetents: [1],
  sheetGrabberVisible: true,
  sheetCornerRadius: radius.summary,
};

/** iOS cannot push onto a sheet. It presents the screen as a modal, which has no back button. */
const ABOVE_SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerLeft:
    Platform.OS === 'ios'
      ? () => <IconButton label="Close" icon="close" onPress={closeScreen} />
      : undefined,
};

function isSheet(route: StackRoute): boolean {
  return route.name.startsWith('(sheets)');
}

function getPresentationOptions(
  route: StackRoute,
  stackRoutes: readonly StackRoute[],
): NativeStackNavigationOptions {
  if (isSheet(route)) return SHEET_OPTIONS;
  const routeIndex = stackRoutes.findIndex(({ key }) => key === route.key);
  const isAboveSheet = stackRoutes.some((other, index) => index < routeIndex && isSheet(other));
  return isAboveSheet ? ABOVE_SHEET_OPTIONS : {};
}

/** Every route in `app/(sheets)` is a sheet; the others are pushed. */
export function RootStack(): ReactElement {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isMotionReduced = useReducedMotion();
  const { isLocked } = useLock();
  const isOnboarded = useSettings().disclaimerAcceptedAt !== null;
  // The root state has one route, which holds this stack.
  const stackRoutes = useRootNavigationState().routes[0]?.state?.routes ?? [];

  const { primary, background, text } = colors;
  // This component renders on each navigation, and a new theme would re-render every screen.
  const theme = useMemo(
    () => ({
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, text, card: background },
    }),
    [baseTheme, primary, background, text],
  );
  const { fontFamily, fontSize } = typography.rowTitle;
  const screenOptions: NativeStackNavigationOptions = {
    title: '',
    animation: isMotionReduced ? 'fade' : 'default',
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerTintColor: text,
    // The default on iOS 26 and later is a transparent header that covers the top of the content.
    headerTransparent: false,
    // The native header is outside `ScreenLock`, and a title can name a provider or a procedure.
    headerTitle: isLocked ? '' : undefined,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily, fontSize },
  };

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenLayout={({ children }) => <ScreenLock>{children}</ScreenLock>}
        screenOptions={({ route }) => ({
          ...screenOptions,
          ...getPresentationOptions(route, stackRoutes),
        })}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Evenbill' }} />
        <Stack.Protected guard={!isOnboarded} redirectTo="(tabs)">
          <Stack.Screen name="onboarding" options={{ headerShown: false, title: 'Welcome' }} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
