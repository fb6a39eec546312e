import { screen } from '@testing-library/react-native';

import { listRecentBills } from '@/db/bills';
import { listLineItems } from '@/db/line-items';
import { listPlans } from '@/db/plans';
import type { LineItem } from '@/domain/bill';
import type { SampleSetName } from '@dev/samples';
import { insertSampleDocument } from '@dev/samples/documents';
import { createEmergencyEobText, EOB_WITH_MARKUP } from '@dev/samples/tool-texts';
import {
  createTestServices,
  pressButton,
  renderApp,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

const TODAY = '2027-01-10';
const EMPTY_RESULT = { lines: [], remarks: [], nextSteps: [] };

function createServices(...samples: SampleSetName[]): Promise<TestServices> {
  return createTestServices(['onboarded', ...samples]);
}

async function runAnalyzer(services: TestServices): Promise<{ getPathname: () => string }> {
  const app = await renderApp(services, '/tools/eob');
  await pressButton('Run');
  return app;
}

function listAllLines({ database }: TestServices): LineItem[] {
  return listRecentBills(database, 10).flatMap(({ id }) => listLineItems(database, id));
}

test('acceptance 6: a captured EOB becomes a line table, and accepting it fills the bill', async () => {
  const services = await createServices();
  services.camera.pageTexts = [createEmergencyEobText(TODAY)];
  await renderApp(services, '/tools/eob');
  for (const name of [/Scan an EOB/, 'Scan with the camera', 'Take photo', 'Done', 'Save', 'Run']) {
    await pressButton(name);
  }
  expect(screen.getByText('Abdominal CT')).toBeOnTheScreen();

  await pressButton('Accept these lines');
  expect(listAllLines(services)).toMatchObject([
    { code: '99285', billedCents: 5_200_00, allowedCents: 3_000_00, youOweCents: 1_080_00 },
    { code: '74177', billedCents: 3_560_00, allowedCents: 1_600_00, youOweCents: 320_00 },
    { code: '80053', billedCents: 320_00, allowedCents: 100_00, youOweCents: 20_00 },
  ]);
});

test('shows the parser’s lines while the model is still answering', async () => {
  const services = await createServices('emergencyEob');
  services.api.failure = 'hang';
  await runAnalyzer(services);
  expect(screen.getByText('Abdominal CT')).toBeOnTheScreen();
});

test('keeps the lines and offers Retry after invalid output', async () => {
  const services = await createServices('emergencyEob');
  services.api.failure = 'invalid_output';
  await runAnalyzer(services);
  expect(screen.getByText('Abdominal CT')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('sends no name, member ID or claim number', async () => {
  const services = await createServices('emergencyEob');
  await runAnalyzer(services);
  expect(services.api.requests).toHaveLength(1);
  expect(JSON.stringify(services.api.requests)).not.toMatch(/Rivera|XQZ640218857|100482/);
});

test('keeps what the provider asks when accepting into the matching bill', async () => {
  const services = await createServices('emergencyBill', 'emergencyEob');
  await runAnalyzer(services);
  await pressButton('Accept these lines');
  expect(listRecentBills(services.database, 10)).toMatchObject([
    { owedCents: 9_400_00, eobOwedCents: 1_420_00 },
  ]);
});

test('accepts an edited amount', async () => {
  const services = await createServices('emergencyEob');
  await runAnalyzer(services);
  await pressButton(/^Abdominal CT/);
  await typeText('You owe', '$300');
  await pressButton('Done');
  await pressButton('Accept these lines');
  expect(listAllLines(services)[1]).toMatchObject({ youOweCents: 300_00 });
});

test('updates the amounts met of the plan on request', async () => {
  const services = await createServices('plan', 'emergencyEob');
  await runAnalyzer(services);
  await pressButton('Accept these lines');
  await pressButton('Update plan');
  expect(listPlans(services.database)).toMatchObject([
    { deductibleMetCents: 1_500_00, oopMetCents: 2_560_00 },
  ]);
});

test('opens the appeal from a denied line', async () => {
  const app = await runAnalyzer(await createServices('deniedEob'));
  await pressButton('Appeal this denial');
  expect(app.getPathname()).toBe('/tools/appeal');
});

describe('a second Accept of the same EOB', () => {
  async function acceptTwice(): Promise<TestServices> {
    const services = await createServices('plan', 'emergencyEob');
    await runAnalyzer(services);
    await pressButton('Accept these lines');
    await screen.unmount();
    await runAnalyzer(services);
    await pressButton('Accept these lines');
    return services;
  }

  it('adds no line', async () => {
    expect(listAllLines(await acceptTwice())).toHaveLength(3);
  });

  it('does not offer the plan update again', async () => {
    await acceptTwice();
    expect(screen.queryByRole('button', { name: 'Update plan' })).toBeNull();
  });
});

describe('an amount that only the model states', () => {
  async function runWithInventedAmount(): Promise<TestServices> {
    const services = await createServices();
    const ocrText = 'Your recent checkup cost $250.00.';
    insertSampleDocument(services.context, TODAY, { kind: 'eob', ocrText });
    const line = {
      description: 'Checkup',
      billedCents: 250_00,
      youOweCents: 41_00,
      isDenied: false,
    };
    services.api.answer = { result: { ...EMPTY_RESULT, lines: [line] } };
    await runAnalyzer(services);
    return services;
  }

  it('is marked for checking', async () => {
    await runWithInventedAmount();
    expect(screen.getByText('Check 1 amount')).toBeOnTheScreen();
  });

  it('is not accepted without confirmation', async () => {
    const services = await runWithInventedAmount();
    services.dialogs.answer = false;
    await pressButton('Accept these lines');
    expect(listAllLines(services)).toEqual([]);
  });
});

test('ignores a model that obeys an instruction in the document', async () => {
  const services = await createServices();
  insertSampleDocument(services.context, TODAY, { kind: 'eob', ocrText: EOB_WITH_MARKUP });
  const line = { description: 'Free', isDenied: false, billedCents: 0, youOweCents: 0 };
  const lines = [
    { ...line, parsedIndex: 0 },
    { ...line, billedCents: -250_00 },
  ];
  services.api.answer = { result: { ...EMPTY_RESULT, youOweCents: 0, lines } };
  await runAnalyzer(services);
  await pressButton('Accept these lines');
  expect(listRecentBills(services.database, 10)).toMatchObject([{ eobOwedCents: 36_00 }]);
  expect(listAllLines(services)).toMatchObject([{ billedCents: 250_00, youOweCents: 36_00 }]);
});
