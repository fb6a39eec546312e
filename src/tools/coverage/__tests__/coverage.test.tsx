import { act, fireEvent, screen } from '@testing-library/react-native';

import { insertPlan, listPlans } from '@/db/plans';
import { createSamplePlan } from '@dev/samples/plans';
import {
  advanceTime,
  createTestServices,
  pressButton,
  renderApp,
  selectDate,
  selectOption,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

const PROCEDURE_FIELD = 'What care do you need?';

async function openForm(procedure = 'Knee MRI', services?: TestServices): Promise<TestServices> {
  services ??= await createTestServices(['onboarded', 'profile', 'plan']);
  await renderApp(services, '/tools/coverage');
  await typeText(PROCEDURE_FIELD, procedure);
  return services;
}

async function enterQuote(text = '1,400'): Promise<void> {
  await pressButton('More');
  await typeText('Quoted price', text);
}

async function runWithQuote(services?: TestServices): Promise<TestServices> {
  services = await openForm('Knee MRI', services);
  await enterQuote();
  await pressButton('Run');
  return services;
}

async function pressChoice(role: 'radio' | 'checkbox', name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
}

/** Expects the summary card, whose three texts are adjacent, to state `figure`. */
function expectAnswer(figure: string): void {
  const card = screen.getByText(/^You would pay (about|at least)$/).parent!.parent!;
  expect(card).toHaveTextContent(figure, { exact: false });
}

describe('form', () => {
  test('suggests a service for misspelled text', async () => {
    await openForm('kne mir');
    await pressButton(/^Knee MRI/);
    expect(screen.getByLabelText(PROCEDURE_FIELD)).toHaveDisplayValue('Knee MRI');
  });

  test('sends nothing for text under 3 characters', async () => {
    const { api } = await openForm('CT');
    await pressButton('Run');
    expect(screen.getByText('Describe the care in at least 3 characters')).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  test('applies the copay of the kind of care chosen for free text', async () => {
    await openForm('Rheumatology consult');
    await selectOption('Kind of care', 'specialist');
    await pressButton('Run');
    expectAnswer('$50');
  });

  test('uses the amount met from the form without changing the plan', async () => {
    const { database } = await openForm();
    await enterQuote();
    await typeText('Deductible met', '1500');
    await pressButton('Run');
    expectAnswer('$280.00');
    expect(listPlans(database)[0]?.deductibleMetCents).toBe(900_00);
  });

  test('questions an amount met above the deductible', async () => {
    await openForm();
    await pressButton('More');
    await typeText('Deductible met', '9000');
    expect(screen.getByText('That is more than your $1,500 deductible')).toBeOnTheScreen();
  });

  test('the date of care selects the plan for that year', async () => {
    const services = await createTestServices(['onboarded', 'plan']);
    insertPlan(
      services.context,
      createSamplePlan('2028-01-01', { deductibleCents: 0, deductibleMetCents: 0 }),
    );
    await openForm('Knee MRI', services);
    await enterQuote();
    await selectDate('Date of care', '2028-02-01');
    await pressButton('Run');
    expectAnswer('$280.00');
  });

  test('sends neither the patient’s name nor the plan’s', async () => {
    const { api } = await openForm('Knee MRI for Maya Rivera on Lakeside PPO');
    await pressButton('Run');
    expect(api.requests).toHaveLength(1);
    expect(JSON.stringify(api.requests)).not.toMatch(/Maya|Rivera|Lakeside/);
  });
});

describe('result', () => {
  test('shows the share of a quote with its arithmetic', async () => {
    await runWithQuote();
    expectAnswer('$760.00');
    expect(screen.getByText('20% of the remaining $800.00')).toBeOnTheScreen();
  });

  test('shows the rule while the model has given no price', async () => {
    const { api } = await openForm();
    api.failure = 'hang';
    await pressButton('Run');
    expect(screen.getAllByText('You pay the first $600, then 20%')[0]).toBeOnTheScreen();
  });

  test('turns the model’s prices into the user’s range', async () => {
    await openForm();
    await pressButton('Run');
    expect(screen.getByText('Likely $440 to $1,008')).toBeOnTheScreen();
  });

  test('keeps the calculated share when the model’s output is invalid', async () => {
    const services = await createTestServices(['onboarded', 'plan']);
    services.api.failure = 'invalid_output';
    await runWithQuote(services);
    expectAnswer('$760.00');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('flags an amount that the model worked out itself', async () => {
    const services = await createTestServices(['onboarded', 'plan']);
    services.api.answer = { text: 'You will owe $280.' };
    await runWithQuote(services);
    expect(screen.getByText(/The AI wrote \$280, which we didn’t calculate/)).toBeOnTheScreen();
  });

  test('discloses an ended plan and ignores its amounts met', async () => {
    await runWithQuote(await createTestServices(['onboarded', 'endedPlan']));
    expectAnswer('$1,400.00');
    expect(screen.getByText('This plan ended Dec 31, 2026')).toBeOnTheScreen();
  });

  test('escapes typed markup in the PDF', async () => {
    const { sharing } = await openForm('<img src=x> scan');
    await pressButton('Run');
    await pressButton('Share PDF');
    expect(sharing.pdfs[0]?.html).toContain('&#60;img src=x&#62; scan');
  });
});

describe('controls', () => {
  test('the price control recalculates offline and uses no run', async () => {
    const { api, network } = await runWithQuote();
    await act(() => network.setOnline(false));
    await typeText('Try another price', '2,000');
    expectAnswer('$880.00');
    expect(api.requests).toHaveLength(1);
  });

  test('next plan year starts the deductible over', async () => {
    await runWithQuote();
    await pressChoice('radio', /^Next plan year, In network/);
    expectAnswer('$1,400.00');
  });

  test('out of network is a lower bound', async () => {
    await runWithQuote();
    await pressChoice('radio', 'Out of network');
    expect(screen.getByText('You would pay at least')).toBeOnTheScreen();
  });

  test('a change marks the explanation as out of date', async () => {
    await runWithQuote();
    await typeText('Try another price', '2,000');
    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });

  test('an edited plan applies only after the user accepts it', async () => {
    await runWithQuote(await createTestServices(['onboarded', 'hmoPlan']));
    await pressButton(/more things to know$/);
    await pressButton('Update my plan');
    await typeText('Coinsurance', '50');
    await pressButton('Save');
    expectAnswer('$760.00');
    await pressButton('Update the figures');
    expectAnswer('$1,000.00');
  });
});

describe('before you book', () => {
  async function recordPrice(text: string): Promise<void> {
    await pressButton(/Call the provider/);
    await typeText('Their price', text);
    await pressButton('Done');
  }

  test('a recorded price replaces the quote and the price control', async () => {
    await runWithQuote();
    await typeText('Try another price', '2,000');
    await recordPrice('950');
    expectAnswer('$670.00');
  });

  test('a recorded price ticks its question', async () => {
    await runWithQuote();
    await recordPrice('950');
    expect(
      screen.getByRole('checkbox', { name: 'What is the price with your plan?' }),
    ).toBeChecked();
  });

  test('a refused approval shows the full price and offers an appeal', async () => {
    await runWithQuote();
    await pressButton(/Call your insurer/);
    await pressChoice('radio', 'Approval refused');
    await pressButton('Done');
    expectAnswer('$1,400.00');
    expect(screen.getByRole('button', { name: 'Start an appeal' })).toBeOnTheScreen();
  });

  test('the PDF carries the reference number', async () => {
    const { sharing } = await runWithQuote();
    await pressButton(/Call your insurer/);
    await typeText('Reference number', 'R-448120');
    await pressButton('Done');
    await pressButton('Share PDF');
    expect(sharing.pdfs[0]?.html).toContain('Reference number: R-448120');
  });
});
