import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { nativeControls } from '@/components/app/controls';
import { AppProviders } from '@/components/app/providers';
import { saveEntitlement } from '@/db/entitlement';
import type { WriteContext } from '@/db/database';
import { toLocalTime } from '@/domain/calendar-date';
import type { Services } from '@/services/types';

import { createFakes, type Fakes } from '../fakes';
import { insertSampleSets, type SampleSetName } from '../samples';
import { createTestContext, openScratchDatabase, TEST_NOW } from './database';
import { FakeApi } from './fake-api';

export type TestServices = Services & Fakes & { api: FakeApi; context: WriteContext };

/** Creates fakes, the production controls and a database holding `samples`, at `TEST_NOW`. */
export async function createTestServices(
  samples: SampleSetName[] = ['onboarded'],
): Promise<TestServices> {
  const context = await createTestContext();
  const services = {
    ...createFakes(),
    context,
    database: context.db,
    openScratchDatabase,
    createId: context.createId,
    api: new FakeApi(),
    controls: nativeControls,
  };
  services.clock.now = TEST_NOW;
  insertSampleSets(services, samples);
  return services;
}

/** Sets the entitlement on the fake server and in the phone's cache. */
export function setEntitlement(
  services: TestServices,
  changes: Partial<FakeApi['entitlement']>,
): void {
  Object.assign(services.api.entitlement, changes);
  saveEntitlement(services.context, services.api.entitlement);
}

/** Runs the fake timers for `durationMs`, with the promises and renders that they start. */
export async function advanceTime(durationMs = 300): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `path`, with fake timers. */
export async function renderApp(
  services: Services,
  path = '/',
): Promise<{ getPathname: () => string }> {
  const { getPathname } = await renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return { getPathname };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Chooses the option with `value` in the picker field named `label`. */
export async function selectOption(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') await pressButton(label);
  await fireEvent(screen.getAllByLabelText(label).at(-1)!, 'valueChange', value);
  if (Platform.OS === 'ios') await pressButton(label);
  await advanceTime();
}

export async function selectDate(label: string, date: string): Promise<void> {
  await pressButton(label);
  if (Platform.OS === 'ios') {
    const [calendar] = screen.container.queryAll(({ type }) => type === 'DateTimePicker');
    await fireEvent(calendar!, 'valueChange', {}, toLocalTime(date));
    await pressButton('Done');
  } else {
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    await act(() => options.onValueChange?.({} as never, toLocalTime(date)));
    await advanceTime();
  }
}

/** On iOS the action runs when the menu has been dismissed, which Jest's Modal never reports. */
export async function chooseMenuAction(
  menuLabel: string | RegExp,
  actionName: RegExp,
): Promise<void> {
  await pressButton(menuLabel);
  const [menu] = screen.container.queryAll(({ type }) => type === 'Modal');
  const reportDismissal = menu?.props.onDismiss;
  await pressButton(actionName);
  await act(async () => reportDismissal());
  await advanceTime();
}
