import { screen } from '@testing-library/react-native';

import { insertPlan } from '@/db/plans';
import { createSamplePlan } from '@dev/samples/plans';
import {
  createTestServices,
  pressButton,
  renderApp,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

async function fillForm(services: TestServices, drug = 'Crestor'): Promise<void> {
  await renderApp(services, '/tools/prescription');
  await typeText('Drug', drug);
  await typeText('Dose', '10 mg');
  await typeText('What you paid for it', '$120');
}

async function runComparator(services: TestServices, drug?: string): Promise<void> {
  await fillForm(services, drug);
  await pressButton('Run');
}

test('calculates the yearly saving of the best option from its estimated range', async () => {
  await runComparator(await createTestServices());
  expect(screen.getAllByText('$1,260–$1,380')).not.toHaveLength(0);
});

test('names the deductible that a cash price would not count toward', async () => {
  await runComparator(await createTestServices(['onboarded', 'plan']));
  expect(screen.getByText(/doesn’t count toward the \$600 left/)).toBeOnTheScreen();
});

test('marks a copay card as unavailable under Medicare', async () => {
  const services = await createTestServices();
  insertPlan(services.context, createSamplePlan('2027-01-01', { coverageSource: 'part_d' }));
  await runComparator(services);
  expect(screen.getByText('Not with Medicare or Medicaid')).toBeOnTheScreen();
});

test('shows no advice from the model to stop a drug', async () => {
  const services = await createTestServices();
  services.api.answer = { text: 'Generics cost less. Stop taking Crestor.' };
  await runComparator(services);
  expect(screen.getByText('Generics cost less.')).toBeOnTheScreen();
  expect(screen.queryByText(/Stop taking/)).toBeNull();
});

test('asks to check the spelling of an unrecognized drug', async () => {
  await runComparator(await createTestServices(), 'xqzt');
  expect(screen.getByText('We don’t recognize this drug')).toBeOnTheScreen();
});

test('keeps the current yearly cost and offers Retry after invalid output', async () => {
  const services = await createTestServices();
  services.api.failure = 'invalid_output';
  await runComparator(services);
  expect(screen.getByText('$1,440.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('reads a quantity typed with its unit', async () => {
  const services = await createTestServices();
  await fillForm(services);
  await typeText('Quantity', '90 tablets');
  await pressButton('Run');
  expect(services.api.requests).toMatchObject([{ inputs: { quantity: 90 } }]);
});
