import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/types';

// Loaded on demand: each module imports libraries that the other platform lacks.
async function createServices(): Promise<Services> {
  if (Platform.OS === 'web') return (await import('./browser/services')).createBrowserServices();
  return (await import('./device-services')).createDeviceServices();
}

registerRootComponent(function DevelopmentApp(): ReactElement {
  return <App createServices={createServices} />;
});
