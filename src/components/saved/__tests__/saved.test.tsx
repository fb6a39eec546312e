import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listResults } from '@/db/result-listings';
import { insertListedResult } from '@dev/samples/account';
import { insertSampleBill } from '@dev/samples/bills';
import {
  advanceTime,
  chooseMenuAction,
  createTestServices,
  pressButton,
  renderApp,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

async function openSaved(): Promise<TestServices> {
  const services = await createTestServices(['onboarded', 'listedResults']);
  await renderApp(services, '/saved');
  return services;
}

async function pressOption(name: string): Promise<void> {
  await fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

function listShownTitles(): string[] {
  return screen
    .queryAllByLabelText(/^Actions for /)
    .map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''));
}

async function runCoverage(services: TestServices): Promise<void> {
  await renderApp(services, '/tools/coverage');
  await typeText('What care do you need?', 'Knee MRI');
  await pressButton('Run');
  await act(() => router.dismissTo('/saved'));
  await advanceTime();
}

test('offers the tools when there is no result', async () => {
  const app = await renderApp(await createTestServices(), '/saved');
  await pressButton('Choose a tool');
  expect(app.getPathname()).toBe('/');
});

test('filters by tool', async () => {
  await openSaved();
  await pressOption('Drug savings');
  expect(listShownTitles()).toEqual(['Atorvastatin 20 mg']);
});

test('searches by name', async () => {
  await openSaved();
  await typeText('Search results', 'riverside call');
  expect(listShownTitles()).toEqual(['Riverside Hospital call']);
});

test('offers the other list when a search finds nothing', async () => {
  await openSaved();
  await typeText('Search results', 'midwestern');
  await pressButton('Search Recent');
  expect(listShownTitles()).toEqual([expect.stringContaining('Midwestern')]);
});

test('renames a result', async () => {
  await openSaved();
  await chooseMenuAction('Actions for Knee MRI', /Rename$/);
  await typeText('Name', 'Left knee');
  await pressButton('Done');
  expect(listShownTitles()[0]).toBe('Left knee');
});

test('moves a recent result to Saved', async () => {
  await openSaved();
  await pressOption('Recent');
  await chooseMenuAction('Actions for Colonoscopy near 44240', /Save$/);
  await pressButton('Done');
  expect(listShownTitles()).not.toContain('Colonoscopy near 44240');
});

test.each([
  [true, 0],
  [false, 1],
])('deletes a result only if confirmed (%s)', async (isConfirmed, expectedCount) => {
  const services = await openSaved();
  services.dialogs.answer = isConfirmed;
  await chooseMenuAction('Actions for Weekly therapy', /Delete$/);
  expect(listResults(services.database, { tool: 'mental_health' })).toHaveLength(expectedCount);
});

test('drops the filter of a tool whose last result is deleted', async () => {
  await openSaved();
  await pressOption('Mental health');
  await chooseMenuAction('Actions for Weekly therapy', /Delete$/);
  expect(listShownTitles()).toContain('Knee MRI');
});

test('reopens a result offline', async () => {
  const services = await createTestServices(['onboarded', 'plan']);
  services.api.answer = { text: 'An MRI usually needs approval first.' };
  await runCoverage(services);
  await act(() => services.network.setOnline(false));
  await pressButton(/Coverage · Today/);
  expect(screen.getByText(/usually needs approval first/)).toBeOnTheScreen();
});

test('reopens a failed result with its partial text and Retry', async () => {
  const services = await createTestServices(['onboarded', 'plan']);
  Object.assign(services.api, { failure: 'timeout', partialText: 'An MRI usually' });
  await runCoverage(services);
  await pressButton(/Didn’t finish/);
  expect(screen.getByText(/An MRI usually/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('lists a bill’s own results on the bill', async () => {
  const services = await createTestServices();
  const billId = insertSampleBill(services.context, { provider: 'Riverside Hospital' });
  insertListedResult(services.context, { billId, title: 'Call script', tool: 'negotiator' });
  insertListedResult(services.context, { title: 'Other script', tool: 'negotiator' });
  await renderApp(services, `/bills/${billId}`);
  expect(screen.getAllByText(/ script$/).map(({ children }) => children[0])).toEqual([
    'Call script',
  ]);
});
