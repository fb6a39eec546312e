import { screen } from '@testing-library/react-native';

import { listPlans } from '@/db/plans';
import {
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
