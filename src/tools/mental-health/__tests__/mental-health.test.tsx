import { fireEvent, screen } from '@testing-library/react-native';

import { insertPlan } from '@/db/plans';
import { createSamplePlan } from '@dev/samples/plans';
import {
  createTestServices,
  pressButton,
  renderApp,
  setEntitlement,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

function createServices(): Promise<TestServices> {
  return createTestServices(['onboarded', 'profile', 'plan']);
}

async function askQuestion(
  services: TestServices,
  question = 'Is therapy covered?',
): Promise<void> {
  await renderApp(services, '/tools/mental_health');
  await typeText('Your question', question);
  await pressButton('Run');
}

test.each([
  ['Call 988', 'tel:988'],
  ['Text 988', 'sms:988'],
])('"%s" works offline with no runs left', async (buttonName, expectedUrl) => {
  const services = await createServices();
  setEntitlement(services, { freeRunsUsed: 3 });
  services.network.setOnline(false);
  await renderApp(services, '/tools/mental_health');
  await pressButton(buttonName);
  expect(services.sharing.openedUrls).toEqual([expectedUrl]);
});

test('shows the crisis notice before a run when the question suggests danger', async () => {
  await renderApp(await createServices(), '/tools/mental_health');
  await typeText('Your question', 'I keep thinking about suicide');
  expect(screen.getByText(/Call or text 988 to reach a counselor/)).toBeOnTheScreen();
});

test('fills the question from a suggestion', async () => {
  await renderApp(await createServices(), '/tools/mental_health');
  await fireEvent.press(screen.getByLabelText('Is online therapy covered?'));
  expect(screen.getByDisplayValue('Is online therapy covered?')).toBeOnTheScreen();
});

test('sends no request without a plan', async () => {
  const services = await createTestServices();
  await askQuestion(services);
  expect(screen.getByText('Add your plan to see what therapy costs')).toBeOnTheScreen();
  expect(services.api.requests).toEqual([]);
});

test('removes a household name from the question', async () => {
  const services = await createServices();
  await askQuestion(services, 'Can Maya Rivera see a therapist?');
  expect(JSON.stringify(services.api.requests)).not.toMatch(/Maya|Rivera/);
});

test('shows the rights of the plan’s coverage source', async () => {
  await askQuestion(await createServices());
  expect(screen.getByText('Equal terms with medical care')).toBeOnTheScreen();
});

test('calculates no therapy cost from a Part D plan', async () => {
  const services = await createTestServices();
  insertPlan(services.context, createSamplePlan('2027-01-01', { coverageSource: 'part_d' }));
  await askQuestion(services);
  expect(screen.getByText('Part D covers medicine, not therapy')).toBeOnTheScreen();
  expect(screen.queryByText('What therapy costs you')).toBeNull();
});

test('shows no law that only the model cites', async () => {
  const services = await createServices();
  services.api.answer = { text: 'Ask your plan first. It must pay under 42 U.S.C. § 9999.' };
  await askQuestion(services);
  expect(screen.getByText('Ask your plan first.')).toBeOnTheScreen();
});

test('keeps the visit cost and the 988 line, and offers Retry, after invalid output', async () => {
  const services = await createServices();
  services.api.failure = 'invalid_output';
  await askQuestion(services);
  expect(screen.getAllByText('$25.00')).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
