import { screen } from '@testing-library/react-native';

import type { SampleSetName } from '@dev/samples';
import {
  createTestServices,
  pressButton,
  renderApp,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

async function openForm(samples: SampleSetName[] = ['profile', 'plan']): Promise<TestServices> {
  const services = await createTestServices(['onboarded', ...samples]);
  await renderApp(services, '/tools/estimator');
  await pressButton('Knee MRI');
  return services;
}

test('sends the ZIP from Settings, and neither the quote nor the plan’s amounts', async () => {
  const { api } = await openForm();
  await typeText('Your quote', '1,900');
  await pressButton('Run');
  expect(api.requests).toEqual([
    {
      tool: 'estimator',
      inputs: {
        procedure: 'Knee MRI',
        category: 'imaging',
        zip: '44240',
        coverageSource: 'employer',
      },
    },
  ]);
});

test('sends nothing for a ZIP of four digits', async () => {
  const { api } = await openForm();
  await typeText('ZIP code', '4424');
  await pressButton('Run');
  expect(screen.getByText('A ZIP code has 5 digits')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('marks the range as an AI estimate', async () => {
  await openForm();
  await pressButton('Run');
  expect(screen.getByLabelText('Low $440, typical $1,100, high $2,640.')).toBeOnTheScreen();
  expect(screen.getAllByText('AI estimate, verify with provider')).not.toHaveLength(0);
});

test('places a quote typed on the result on the range, without a run', async () => {
  const { api } = await openForm();
  await pressButton('Run');
  await typeText('Your quote', '3000');
  expect(screen.getByText('Your quote is above the usual range')).toBeOnTheScreen();
  expect(api.requests).toHaveLength(1);
});

test('calculates the user’s share at each place of care', async () => {
  await openForm();
  await pressButton('Run');
  const shares = screen.getAllByText(/^You pay about/);
  expect(shares.map(({ children }) => children.join(''))).toEqual([
    'You pay about $612',
    'You pay about $667',
    'You pay about $810',
  ]);
});

test('keeps the share of the quote when the model’s output is invalid', async () => {
  const { api } = await openForm();
  api.failure = 'invalid_output';
  await typeText('Your quote', '1,400');
  await pressButton('Run');
  expect(screen.getByText('You would pay about $760.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says so when the model cannot price the text', async () => {
  await openForm();
  await typeText('What care do you need?', 'Something for my back');
  await pressButton('Run');
  expect(screen.getByText('We couldn’t price that')).toBeOnTheScreen();
});

test('without a plan, hands the procedure to the coverage checker', async () => {
  await openForm([]);
  await pressButton('Run');
  await pressButton(/See what you would pay/);
  expect(screen.getByLabelText('What care do you need?')).toHaveDisplayValue('Knee MRI');
});

test('omits a sentence in which the model cites a law', async () => {
  const { api } = await openForm();
  api.answer = { text: 'Prices vary widely. Under 42 USC 9999 they are capped.' };
  await pressButton('Run');
  expect(screen.getByText('Prices vary widely.')).toBeOnTheScreen();
  expect(screen.queryByText(/9999/)).toBeNull();
});

test('escapes markup from the model in the PDF', async () => {
  const { api, sharing } = await openForm();
  const markup = '<img src=x>';
  api.answer = {
    text: markup,
    result: { settingPrices: [], includedItems: [markup], extraItems: [], suggestedCodes: [] },
  };
  await pressButton('Run');
  await pressButton('Share PDF');
  expect(sharing.pdfs[0]?.html).toContain('img src=x');
  expect(sharing.pdfs[0]?.html).not.toContain('<img');
});
