import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { Startup, type CreateServices } from '@/components/app/startup';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

export function App({ createServices }: { createServices: CreateServices }): ReactElement {
  return (
    <Startup createServices={createServices}>
      <ExpoRoot context={routes} />
    </Startup>
  );
}
