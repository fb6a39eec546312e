import {
  advanceTime,
  createTestServices,
  pressButton,
  renderApp,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { listPlans } from '@/db/plans';
import { toCalendarDate } from '@/domain/calendar-date';

const DECEMBER_10 = new Date(2026, 11, 10, 10);
const JANUARY_10 = new Date(2027, 0, 10, 10);
const SPEND_STEP = 'Use $640 of your FSA';

/** The sample plan covers 2026, with $640 in its FSA and a grace period. */
async function openForm(now = DECEMBER_10) {
  const services = await createTestServices(['onboarded', 'endedPlan']);
  services.clock.now = now;
  return { services, ...(await renderApp(services, '/tools/year_end')) };
}

async function pressOption(role: 'radio' | 'checkbox', name: string): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function openForfeitResult() {
  const app = await openForm();
  await pressOption('radio', 'I lose what is left');
  await pressButton('Run');
  return app;
}

async function reopenInJanuary({
  services,
  getPathname,
}: Awaited<ReturnType<typeof openForm>>): Promise<void> {
  const path = getPathname();
  await screen.unmount();
  services.clock.now = JANUARY_10;
  await renderApp(services, path);
}

async function turnOnReminders(): Promise<void> {
  await fireEvent(screen.getByLabelText('Remind me'), 'valueChange', true);
  await advanceTime();
}

function listReminderDates({ reminders }: TestServices): string[] {
  return reminders.scheduled.map(({ fireAt }) => toCalendarDate(fireAt));
}

test('shows the money at risk on December 10', async () => {
  await openForfeitResult();
  expect(screen.getByText('Use it by Dec 31, 2026, or you lose it.')).toBeOnTheScreen();
});

test('finds last year’s grace period still open in January', async () => {
  await openForm(JANUARY_10);
  await pressButton('Run');
  expect(screen.getByText('Use it by Mar 15, 2027, or you lose it.')).toBeOnTheScreen();
});

test('sends the calculated dates unchanged', async () => {
  const { services } = await openForfeitResult();
  expect(services.api.requests[0]?.inputs).toMatchObject({
    today: '2026-12-10',
    fsa: { spendDeadline: '2026-12-31' },
  });
});

test('keeps a tick after a restart', async () => {
  const app = await openForfeitResult();
  await pressOption('checkbox', SPEND_STEP);
  await reopenInJanuary(app);
  expect(screen.getByRole('checkbox', { name: SPEND_STEP })).toBeChecked();
});

test('withdraws December’s spending ideas in January', async () => {
  const app = await openForfeitResult();
  expect(screen.getByText('Glasses or contacts')).toBeOnTheScreen();
  await reopenInJanuary(app);
  expect(screen.queryByText('Glasses or contacts')).toBeNull();
});

test('schedules reminders before each deadline', async () => {
  const { services } = await openForfeitResult();
  await turnOnReminders();
  expect(listReminderDates(services)).toEqual([
    '2026-12-17',
    '2026-12-28',
    '2027-03-17',
    '2027-03-28',
  ]);
});

test('cancels the reminders of a ticked step', async () => {
  const { services } = await openForfeitResult();
  await turnOnReminders();
  await pressOption('checkbox', 'Send in your FSA receipts');
  expect(listReminderDates(services)).toEqual(['2026-12-17', '2026-12-28']);
});

test('says when notifications are denied', async () => {
  const { services } = await openForfeitResult();
  services.reminders.answer = 'denied';
  await turnOnReminders();
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
});

test('updates the balance on the result and on the plan', async () => {
  const { services } = await openForfeitResult();
  await pressButton('Update my balance');
  await typeText('Left in your FSA', '200');
  await pressButton('Done');
  expect(screen.getByText('Use $200 of your FSA')).toBeOnTheScreen();
  expect(listPlans(services.database)[0]?.fsaBalanceCents).toBe(200_00);
});

test('compares another price across the reset', async () => {
  await openForfeitResult();
  await pressButton('Change price');
  await typeText('Price before insurance pays', '$3,000');
  await pressButton('Done');
  expect(screen.getByText('$720 less if you get it before the reset')).toBeOnTheScreen();
});

test('sends nothing for an invalid balance', async () => {
  const { services } = await openForm();
  await typeText('Left in your FSA', '-5');
  await pressButton('Run');
  expect(screen.getByText('The amount can’t be negative')).toBeOnTheScreen();
  expect(services.api.requests).toEqual([]);
});

test('disables Run offline', async () => {
  const services = await createTestServices(['onboarded', 'plan']);
  services.network.setOnline(false);
  await renderApp(services, '/tools/year_end');
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});
