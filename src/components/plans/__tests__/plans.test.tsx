import { act, screen } from '@testing-library/react-native';

import { listPlans } from '@/db/plans';
import { bills } from '@/db/schema/bills';
import type { SampleSetName } from '@dev/samples';
import {
  chooseMenuAction,
  createTestServices,
  pressButton,
  renderApp,
  selectDate,
  selectOption,
  typeText,
} from '@dev/testing/render-app';

async function openEditor() {
  const services = await createTestServices();
  const app = await renderApp(services);
  await pressButton('Add a plan');
  await typeText('Plan name', 'Lakeside PPO');
  await typeText('Deductible', '$1,500');
  await typeText('Out-of-pocket max', '6000');
  await typeText('Coinsurance', '20');
  return { services, app };
}

test('saves the picked plan type and start date', async () => {
  const { services } = await openEditor();
  await selectOption('Plan type', 'hmo');
  await pressButton('More');
  await selectDate('Plan year starts', '2027-07-01');
  await pressButton('Save');
  expect(listPlans(services.database)).toMatchObject([{ type: 'hmo', startDate: '2027-07-01' }]);
});

test('closes after saving without asking to discard', async () => {
  const { services, app } = await openEditor();
  await pressButton('Save');
  expect([app.getPathname(), services.dialogs.confirmations]).toEqual(['/', []]);
});

test('shows an invalid value beside its field and saves nothing', async () => {
  const { services } = await openEditor();
  await typeText('Coinsurance', '120');
  await pressButton('Save');
  expect(screen.getByText('Enter a whole number from 0 to 100')).toBeOnTheScreen();
  expect(listPlans(services.database)).toEqual([]);
});

test('keeps typed text when the user declines to discard it', async () => {
  const { services } = await openEditor();
  services.dialogs.answer = false;
  await pressButton('Cancel');
  expect(screen.getByDisplayValue('Lakeside PPO')).toBeOnTheScreen();
});

async function openPlan(samples: SampleSetName[]) {
  const services = await createTestServices(['onboarded', ...samples]);
  await renderApp(services, `/plans/${listPlans(services.database)[0]!.id}`);
  return services;
}

test('the calculator shows what is owed while offline', async () => {
  const services = await openPlan(['plan']);
  await act(() => services.network.setOnline(false));
  await typeText('Price of the care', '1,400');
  expect(screen.getByText('$760.00')).toBeOnTheScreen();
});

test('"Same plan this year?" copies an ended plan with nothing met', async () => {
  const services = await openPlan(['endedPlan']);
  await pressButton('Same plan this year?');
  expect(listPlans(services.database)).toMatchObject([
    { year: 2027, deductibleMetCents: 0 },
    { year: 2026, deductibleMetCents: 900_00 },
  ]);
});

test('deleting a plan keeps its bills', async () => {
  const services = await openPlan(['plan', 'bills']);
  const listBillPlans = () => services.database.select({ planId: bills.planId }).from(bills).all();
  const expected = listBillPlans().map(() => ({ planId: null }));
  await chooseMenuAction('More actions', /Delete plan/);
  expect([listPlans(services.database), listBillPlans()]).toEqual([[], expected]);
});

test('a declined confirmation keeps the plan', async () => {
  const services = await openPlan(['plan']);
  services.dialogs.answer = false;
  await chooseMenuAction('More actions', /Delete plan/);
  expect([services.dialogs.confirmations.length, listPlans(services.database).length]).toEqual([
    1, 1,
  ]);
});

test('Home points to last year’s FSA money during its grace period', async () => {
  await renderApp(await createTestServices(['onboarded', 'endedPlan']));
  expect(
    screen.getByRole('button', { name: /\$640 left in your 2026 FSA.*Mar 15/ }),
  ).toBeOnTheScreen();
});
