import { act, fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';

import { getSettings, updateSettings } from '@/db/settings';
import { runSystemPrompt } from '@/services/system-prompt';
import {
  advanceTime,
  createTestServices,
  pressButton,
  renderApp,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

const LOCK_TITLE = 'Evenbill is locked';
const PLAN_NAME = /Lakeside PPO/;

const stateListeners = new Set<(state: AppStateStatus) => void>();
let services: TestServices;

beforeEach(async () => {
  services = await createTestServices(['onboarded', 'plan', 'lockEnabled']);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
});

async function setAppState(state: AppStateStatus): Promise<void> {
  await act(() => [...stateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

async function leaveAndReturn(awayMinutes = 0): Promise<void> {
  await setAppState('background');
  services.clock.now = addMinutes(services.clock.getNow(), awayMinutes);
  await setAppState('active');
}

async function setLockSwitch(isEnabled: boolean): Promise<void> {
  await fireEvent(screen.getByLabelText('App lock'), 'valueChange', isEnabled);
  await advanceTime();
}

const isLockEnabled = () => getSettings(services.database).lockEnabled;

describe('at launch', () => {
  test('shows no record until the user is authenticated', async () => {
    services.authenticator.isAccepted = false;
    await renderApp(services);
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(PLAN_NAME)).toBeNull();
  });

  test('prompts once, and opens on success', async () => {
    await renderApp(services);
    expect(screen.getByText(PLAN_NAME)).toBeOnTheScreen();
    expect(services.authenticator.promptCount).toBe(1);
  });

  test('prompts again on Unlock', async () => {
    services.authenticator.isAccepted = false;
    await renderApp(services);
    services.authenticator.isAccepted = true;
    await pressButton('Unlock');
    expect(screen.getByText(PLAN_NAME)).toBeOnTheScreen();
  });

  test('protects the app switcher', async () => {
    await renderApp(services);
    expect(services.authenticator.isSwitcherProtected).toBe(true);
  });

  test('lets the user in when the phone no longer has a passcode', async () => {
    Object.assign(services.authenticator, { hasPasscode: false, isAccepted: false });
    await renderApp(services);
    await pressButton('Continue without the lock');
    expect(screen.getByText(PLAN_NAME)).toBeOnTheScreen();
  });
});

describe('while locked', () => {
  beforeEach(() => void (services.authenticator.isAccepted = false));

  test('a reminder opens its screen only after the unlock', async () => {
    await renderApp(services);
    await act(() => services.reminders.tapReminder('/plans'));
    await advanceTime();
    expect(screen.queryByText(PLAN_NAME)).toBeNull();
    services.authenticator.isAccepted = true;
    await pressButton('Unlock');
    expect(screen.getByText(/deductible, then 20%/)).toBeOnTheScreen();
  });

  test('a sheet opened by a link is hidden by its own screen, not only by the root', async () => {
    await renderApp(services);
    await act(() => router.push('/region'));
    await advanceTime();
    const field = screen.getByLabelText('ZIP code', { includeHiddenElements: true });
    let hiddenAncestorCount = 0;
    for (let node = field.parent; node; node = node.parent) {
      if ([node.props.style].flat().some((style) => style?.opacity === 0)) hiddenAncestorCount += 1;
    }
    expect(hiddenAncestorCount).toBe(2);
  });
});

describe('after the unlock', () => {
  async function renderUnlockedApp(path?: string): Promise<void> {
    await renderApp(services, path);
    services.authenticator.isAccepted = false;
  }

  test('locks as soon as the app is in the background', async () => {
    await renderUnlockedApp();
    await setAppState('background');
    expect(screen.queryByText(PLAN_NAME)).toBeNull();
  });

  test('keeps a half-filled form through a lock', async () => {
    await renderApp(services, '/plan-editor');
    await typeText('Plan name', 'Harbor HMO');
    await leaveAndReturn();
    expect(services.authenticator.promptCount).toBe(2);
    expect(screen.getByDisplayValue('Harbor HMO')).toBeOnTheScreen();
  });

  test('does not lock for a system alert', async () => {
    await renderUnlockedApp();
    await setAppState('inactive');
    await setAppState('active');
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('does not lock for a picker, the share sheet or the biometric prompt', async () => {
    await renderUnlockedApp();
    await runSystemPrompt(() => leaveAndReturn(1));
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('locks when a picker was left open for minutes', async () => {
    await renderUnlockedApp();
    await runSystemPrompt(() => leaveAndReturn(3));
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });
});

describe('the switch', () => {
  test.each([true, false])('authenticates, then sets the lock to %s', async (isEnabled) => {
    updateSettings(services.context, { lockEnabled: !isEnabled });
    await renderApp(services, '/settings');
    await setLockSwitch(isEnabled);
    expect(isLockEnabled()).toBe(isEnabled);
  });

  test.each([true, false])('cannot set the lock to %s unauthenticated', async (isEnabled) => {
    updateSettings(services.context, { lockEnabled: !isEnabled });
    await renderApp(services, '/settings');
    services.authenticator.isAccepted = false;
    await setLockSwitch(isEnabled);
    expect(isLockEnabled()).toBe(!isEnabled);
  });

  test('leaves the app unlocked in the background when it is off', async () => {
    await renderApp(services, '/settings');
    await setLockSwitch(false);
    await setAppState('background');
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('is replaced by an explanation on a phone without a passcode', async () => {
    updateSettings(services.context, { lockEnabled: false });
    services.authenticator.hasPasscode = false;
    await renderApp(services, '/settings');
    expect(screen.getByText('Set a passcode on this phone to use it')).toBeOnTheScreen();
  });
});
