import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { fetch } from 'expo/fetch';

import { createApiClient } from '@/api/client';
import { prepareDatabase } from '@/db/database';

import type { ScratchDatabase } from '../account';
import type { Controls, Services } from '../types';
import { createNativeAccountServices } from './account';
import { createNativeCaptureServices } from './capture';
import { createDatabase } from './database';
import { nativeDialogs } from './dialogs';
import { nativeNetwork } from './network';
import { createNativeReminders } from './reminders';
import { nativeSharing } from './sharing';
import { nativeTokenStore } from './token-store';

type Options = { apiUrl: string; controls: Controls };

async function openScratchDatabase(): Promise<ScratchDatabase> {
  const client = await openDatabaseAsync(':memory:', { useNewConnection: true });
  return { database: createDatabase(client), close: () => client.closeSync() };
}

/** Rejects when the database cannot be opened or migrated. It never deletes the database. */
export async function createNativeServices({ apiUrl, controls }: Options): Promise<Services> {
  const database = createDatabase(await openDatabaseAsync('evenbill.db'));
  await prepareDatabase(database);
  return {
    ...createNativeAccountServices(),
    ...createNativeCaptureServices(),
    database,
    openScratchDatabase,
    createId: randomUUID,
    api: createApiClient({ baseUrl: apiUrl, fetch, tokenStore: nativeTokenStore }),
    clock: { getNow: () => new Date() },
    network: nativeNetwork,
    dialogs: nativeDialogs,
    reminders: createNativeReminders(),
    sharing: nativeSharing,
    controls,
  };
}
