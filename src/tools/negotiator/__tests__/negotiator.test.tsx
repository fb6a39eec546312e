import { fireEvent, screen } from '@testing-library/react-native';

import { listRecentBills } from '@/db/bills';
import { listCalls } from '@/db/calls';
import type { Bill } from '@/domain/bill';
import { insertSampleDocument } from '@dev/samples/documents';
import { createEmergencyEobText } from '@dev/samples/tool-texts';
import {
  chooseMenuAction,
  createTestServices,
  pressButton,
  renderApp,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

const TODAY = '2027-01-10';

function getOnlyBill({ database }: TestServices): Bill {
  return listRecentBills(database, 1)[0]!;
}

/** Creates the $9,400 emergency bill with its $1,420 EOB linked but not accepted. */
async function createServices(): Promise<TestServices> {
  const services = await createTestServices(['onboarded', 'plan', 'emergencyBill']);
  insertSampleDocument(services.context, TODAY, {
    kind: 'eob',
    billId: getOnlyBill(services).id,
    ocrText: createEmergencyEobText(TODAY),
  });
  return services;
}

async function runNegotiator(services: TestServices): Promise<void> {
  await renderApp(services, '/tools/negotiator');
  await pressButton('Run');
}

async function recordAgreement(services: TestServices): Promise<void> {
  await runNegotiator(services);
  await pressButton('Record the outcome');
  await fireEvent.press(screen.getByLabelText('We agreed'));
  await typeText('Amount you agreed on', '1,500');
  await typeText('Reference number', 'R-7731');
  await pressButton('Save');
}

test('acceptance 9: offline, Run is disabled with "Needs a connection" and the bill can be edited', async () => {
  const services = await createServices();
  services.network.setOnline(false);
  await renderApp(services, '/tools/negotiator');
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

  await pressButton('Review the bill');
  await chooseMenuAction('More actions', /Edit bill/);
  await typeText('They ask you to pay', '9,000');
  await pressButton('Save');
  expect(getOnlyBill(services).owedCents).toBe(9_000_00);
});

test('takes the target from the bill’s EOB document', async () => {
  const services = await createServices();
  await runNegotiator(services);
  expect(services.api.requests).toMatchObject([
    { inputs: { askedCents: 9_400_00, targetCents: 1_420_00, careSetting: 'emergency' } },
  ]);
});

test('adds a payment plan for what the user can afford', async () => {
  await renderApp(await createServices(), '/tools/negotiator');
  await typeText('What you can afford', '100');
  await pressButton('Run');
  expect(screen.getByText(/\$100.00 a month, which clears it in 15 months/)).toBeOnTheScreen();
});

test('opens the call view at the tapped step, with its replies', async () => {
  await runNegotiator(await createServices());
  await pressButton(/Point to your EOB/);
  expect(screen.getByText('“That’s the balance in our system.”')).toBeOnTheScreen();
});

test('keeps the script and offers Retry after invalid output', async () => {
  const services = await createServices();
  services.api.failure = 'invalid_output';
  await runNegotiator(services);
  expect(screen.getByText('Name the No Surprises Act')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('stores an agreed amount on the bill', async () => {
  const services = await createServices();
  await recordAgreement(services);
  expect(getOnlyBill(services)).toMatchObject({ owedCents: 1_500_00, status: 'resolved' });
});

test('logs the call with the amount first asked', async () => {
  const services = await createServices();
  await recordAgreement(services);
  expect(listCalls(services.database, { billId: getOnlyBill(services).id })).toMatchObject([
    { referenceNumber: 'R-7731', notes: 'Agreed on $1,500.00. The bill asked for $9,400.00.' },
  ]);
});

test('selects a bill that is added from the form', async () => {
  await renderApp(await createTestServices(), '/tools/negotiator');
  await pressButton(/Add a bill/);
  await typeText('Provider', 'Maple Row Clinic');
  await typeText('They ask you to pay', '640');
  await pressButton('Save');
  expect(screen.getByLabelText('They ask you to pay')).toHaveDisplayValue('640');
});
