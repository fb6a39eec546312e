import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import type { Database } from '@/db/database';
import { appeals } from '@/db/schema/appeals';
import { bills } from '@/db/schema/bills';
import { documents } from '@/db/schema/documents';
import { plans } from '@/db/schema/plans';
import { toolResults } from '@/db/schema/results';
import { TOOL_IDS } from '@/domain/tool';
import { HOUSEHOLD } from '@dev/samples';
import {
  advanceTime,
  createTestServices,
  pressButton,
  renderApp,
  type TestServices,
} from '@dev/testing/render-app';

type RecordTable =
  typeof appeals | typeof bills | typeof documents | typeof plans | typeof toolResults;
type RouteCase = {
  /** `{plan}`, `{bill}`, `{document}`, `{appeal}` and `{result}` stand for a record's ID. */
  path: string;
  expectedText: string | RegExp;
};

const RECORD_TABLES: Record<string, RecordTable> = {
  plan: plans,
  bill: bills,
  document: documents,
  appeal: appeals,
  result: toolResults,
};

/** Keyed by the route's file in `src/app`. */
const ROUTES: Record<string, RouteCase> = {
  '(sheets)/appeal/decision': { path: '/appeal/decision?id={appeal}', expectedText: 'Cancel' },
  '(sheets)/appeal/details': { path: '/appeal/details?id={appeal}', expectedText: 'Cancel' },
  '(sheets)/appeal/letter': { path: '/appeal/letter?id={appeal}', expectedText: 'Edit letter' },
  '(sheets)/appeal/sent': { path: '/appeal/sent?id={appeal}', expectedText: 'Cancel' },
  '(sheets)/bill-editor': { path: '/bill-editor?id={bill}', expectedText: 'Cancel' },
  '(sheets)/call': { path: '/call?billId={bill}', expectedText: 'Cancel' },
  '(sheets)/call-outcome': { path: '/call-outcome?billId={bill}', expectedText: 'Cancel' },
  '(sheets)/document-editor': { path: '/document-editor?id={document}', expectedText: 'Cancel' },
  '(sheets)/line-item-editor': { path: '/line-item-editor?billId={bill}', expectedText: 'Cancel' },
  '(sheets)/paywall': { path: '/paywall', expectedText: /Premium/ },
  '(sheets)/plan-editor': { path: '/plan-editor?id={plan}', expectedText: 'Cancel' },
  '(sheets)/profile': { path: '/profile', expectedText: 'Cancel' },
  '(sheets)/region': { path: '/region', expectedText: 'Cancel' },
  '(tabs)/bills': { path: '/bills', expectedText: 'Documents' },
  '(tabs)/index': { path: '/', expectedText: 'Plans' },
  '(tabs)/saved': { path: '/saved', expectedText: 'Saved' },
  '(tabs)/settings': { path: '/settings', expectedText: 'Settings' },
  '+not-found': { path: '/unknown', expectedText: 'This page isn’t here' },
  'appeals/[id]': { path: '/appeals/{appeal}', expectedText: 'Letter' },
  backup: { path: '/backup', expectedText: /passphrase|password/i },
  'bills/[id]': { path: '/bills/{bill}', expectedText: 'Line items' },
  'call-script/[id]': { path: '/call-script/{result}', expectedText: /Next/ },
  capture: { path: '/capture', expectedText: /photo/i },
  'documents/[id]': { path: '/documents/{document}', expectedText: /text/i },
  onboarding: { path: '/onboarding', expectedText: 'Records stay on this phone' },
  'plans/[id]': { path: '/plans/{plan}', expectedText: 'Terms' },
  'plans/index': { path: '/plans', expectedText: /PPO/ },
  privacy: { path: '/privacy', expectedText: /phone/ },
  restore: { path: '/restore', expectedText: /backup/i },
  'results/[id]': { path: '/results/{result}', expectedText: 'Record the outcome' },
  'tools/[tool]': { path: '/tools/coverage', expectedText: 'Run' },
};

function listRouteFiles(): string[] {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\.tsx$/, ''));
}

function resolvePath(path: string, database: Database): string {
  return path.replace(/\{(\w+)\}/, (_match, name: string) => {
    const table = RECORD_TABLES[name]!;
    return database.select({ id: table.id }).from(table).get()!.id;
  });
}

async function pushRoute(path: string): Promise<void> {
  await act(() => router.push(path));
  await advanceTime();
}

/** The household has no result, so a path that needs one follows a run of the negotiator. */
async function openRoute(services: TestServices, path: string): Promise<void> {
  if (!path.includes('{result}')) {
    await renderApp(services, resolvePath(path, services.database));
    return;
  }
  await renderApp(services, '/tools/negotiator');
  await pressButton('Run');
  await pushRoute(resolvePath(path, services.database));
}

function getTopPresentation(): string {
  const screens = screen.container.queryAll(({ props }) => 'stackPresentation' in props);
  return screens.at(-1)?.props.stackPresentation;
}

// Selects the header defaults of iOS 26 and later.
jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => true }));

let consoleError: jest.SpyInstance;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});
afterEach(() => consoleError.mockRestore());

test('ROUTES has a case for every file in src/app', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(listRouteFiles().sort());
});

test.each(Object.entries(ROUTES))('%s renders without a console error', async (file, route) => {
  const services = await createTestServices(file === 'onboarding' ? [] : HOUSEHOLD);
  await openRoute(services, route.path);
  expect(screen.queryAllByText(route.expectedText).length).toBeGreaterThan(0);
  expect(consoleError).not.toHaveBeenCalled();
});

test.each(TOOL_IDS)('the form of the %s tool renders without a console error', async (tool) => {
  await renderApp(await createTestServices(HOUSEHOLD), `/tools/${tool}`);
  expect(screen.getByRole('button', { name: /^(Run|Continue)$/ })).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});

test('an editor is a form sheet on iOS, and on Android a modal that a drag cannot close', async () => {
  await renderApp(await createTestServices(), '/plan-editor');
  expect(getTopPresentation()).toBe(Platform.OS === 'ios' ? 'formSheet' : 'modal');
});

test('a screen opened above a sheet has a Close button on iOS, where a modal has no back button', async () => {
  await renderApp(await createTestServices(), '/plan-editor');
  await pushRoute('/capture');
  expect(screen.queryAllByRole('button', { name: 'Close' })).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('a screen that replaces a sheet is pushed', async () => {
  await renderApp(await createTestServices(), '/plan-editor');
  await act(() => router.dismissTo('/plans'));
  expect(getTopPresentation()).toBe('push');
});

test('the header is opaque, so it does not cover the content', async () => {
  await renderApp(await createTestServices(), '/plans');
  const headers = screen.container.queryAll(({ type }) => type === 'RNSScreenStackHeaderConfig');
  expect(headers.at(-1)?.props.translucent).toBe(false);
});
