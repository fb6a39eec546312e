import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { nativeControls } from '@/components/app/controls';
import { createNativeServices } from '@/services/native';
import type { Services } from '@/services/types';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${apiUrl}"`);
}

const createServices = (): Promise<Services> =>
  createNativeServices({ apiUrl, controls: nativeControls });

registerRootComponent(function ProductionApp(): ReactElement {
  return <App createServices={createServices} />;
});
