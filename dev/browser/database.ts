import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmModule from 'sql.js/dist/sql-wasm-browser.wasm';

import { prepareDatabase, type Database } from '@/db/database';
import type { ScratchDatabase } from '@/services/account';

const STORAGE_KEY = 'evenbill.database';

const sqlJsLoading = initSqlJs({ locateFile: () => Asset.fromModule(wasmModule).uri });

export async function openScratchDatabase(): Promise<ScratchDatabase> {
  const client = new (await sqlJsLoading).Database();
  return { database: drizzle(client), close: () => client.close() };
}

/** Opens SQLite in memory. Its bytes stay in localStorage between page loads, one per character. */
export async function openBrowserDatabase(): Promise<Database> {
  const sqlJs = await sqlJsLoading;
  const stored = localStorage.getItem(STORAGE_KEY) ?? '';
  const client = new sqlJs.Database(Uint8Array.from(stored, (byte) => byte.charCodeAt(0)));
  const database = drizzle(client);
  await prepareDatabase(database);

  window.addEventListener('pagehide', () => {
    const bytes = Array.from(client.export(), (byte) => String.fromCharCode(byte));
    localStorage.setItem(STORAGE_KEY, bytes.join(''));
  });
  return database;
}
