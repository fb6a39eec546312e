import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { Startup, type CreateServices } from '@/components/app/startup';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

const PRELOAD_DELAY_MS = 500;

/** Evaluates the tools' modules after launch, so that the first tap on a tool does not. */
function ToolPreloader(): null {
  useEffect(() => {
    const timer = setTimeout(() => routes('./tools/[tool].tsx'), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}

export function App({ createServices }: { createServices: CreateServices }): ReactElement {
  return (
    <Startup createServices={createServices}>
      <ExpoRoot context={routes} />
      <ToolPreloader />
    </Startup>
  );
}
