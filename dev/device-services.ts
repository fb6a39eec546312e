import Constants from 'expo-constants';
import { fetch } from 'expo/fetch';

import { nativeControls } from '@/components/app/controls';
import { createNativeServices } from '@/services/native';
import { nativeTokenStore } from '@/services/native/token-store';
import type { Services } from '@/services/types';

import { FakeBilling } from './fakes/billing';
import { addDevMenu } from './menu/dev-menu';
import { createDevApiClient, getServerUrl } from './server-address';

/** The real services, talking to the computer that serves the bundle. */
export async function createDeviceServices(): Promise<Services> {
  const host = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
  const services = await createNativeServices({
    apiUrl: getServerUrl(host),
    controls: addDevMenu(nativeControls),
  });
  return {
    ...services,
    billing: new FakeBilling(),
    api: createDevApiClient({ host, fetch, tokenStore: nativeTokenStore }),
  };
}
