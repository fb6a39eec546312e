import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import type { TokenStore } from '@/api/client';
import type { Dialogs, Services, Sharing } from '@/services/types';

import { createFakes } from '../fakes';
import { addDevMenu } from '../menu/dev-menu';
import { insertSampleSets } from '../samples';
import { createDevApiClient, runTarget } from '../server-address';
import type { LaunchOptions } from './automation';
import { openBrowserDatabase, openScratchDatabase } from './database';
import { BrowserDatePicker } from './date-picker';
import { BrowserTabs } from './tabs';

const TOKEN_KEY = 'evenbill.token';
const SEEDED_KEY = 'evenbill.seeded';

const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
};

const dialogs: Dialogs = {
  confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
};

async function openPrintPreview(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

const sharing: Sharing = {
  sharePdf: ({ html }) => openPrintPreview(html),
  printHtml: openPrintPreview,
  copyText: (text) => navigator.clipboard.writeText(text),
  openUrl: async (url) => void window.open(url),
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
};

export async function createBrowserServices(): Promise<Services> {
  const options: LaunchOptions | undefined = window.evenbillOptions;
  if (options?.isDatabaseBroken) throw new Error('Launch option isDatabaseBroken is set');

  // A multiline input grows with its text on a phone. The picker that overlays a field keeps 1%
  // opacity for TalkBack, which in a browser shows as faint text.
  const styleRules = 'textarea{field-sizing:content} select{opacity:0!important}';
  document.head.insertAdjacentHTML('beforeend', `<style>${styleRules}</style>`);

  const fakes = createFakes();
  if (options?.now) fakes.clock.now = new Date(options.now);
  runTarget.scenario = options?.scenario ?? null;
  window.addEventListener('online', () => fakes.network.setOnline(true));
  window.addEventListener('offline', () => fakes.network.setOnline(false));

  const controls = { Tabs: BrowserTabs, DatePicker: BrowserDatePicker };
  const services: Services = {
    ...fakes,
    // Under Playwright the fakes record dialogs and shares, and the dev menu stays out of pictures.
    ...(options ? { controls } : { controls: addDevMenu(controls), dialogs, sharing }),
    database: await openBrowserDatabase(),
    openScratchDatabase,
    createId: randomUUID,
    api: createDevApiClient({
      host: window.location.hostname,
      ports: options?.ports,
      fetch: (url, init) => window.fetch(url, init),
      tokenStore,
    }),
  };

  if (options?.samples && localStorage.getItem(SEEDED_KEY) === null) {
    insertSampleSets(services, options.samples);
    localStorage.setItem(SEEDED_KEY, 'true');
  }
  performance.mark('evenbill:services-ready');
  window.evenbill = { fakes, services, router, runTarget };
  return services;
}
