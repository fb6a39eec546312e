import { act, fireEvent, screen } from '@testing-library/react-native';

import { getEntitlement } from '@/db/entitlement';
import { toolResults } from '@/db/schema/results';
import { GUIDANCE_LINE } from '@/domain/tool';
import {
  advanceTime,
  createTestServices,
  pressButton,
  renderApp,
  setEntitlement,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

const PROCEDURE_LABEL = 'What care do you need?';

/** Opens the coverage checker, filled in, after `arrange` has set up the services. */
async function openForm(arrange: (services: TestServices) => void = () => {}) {
  const services = await createTestServices(['onboarded', 'profile', 'plan']);
  arrange(services);
  const app = await renderApp(services, '/tools/coverage');
  await typeText(PROCEDURE_LABEL, 'Knee MRI');
  const listResults = () => services.database.select().from(toolResults).all();
  return { services, app, listResults };
}

async function runTool(arrange?: (services: TestServices) => void) {
  const form = await openForm(arrange);
  await pressButton('Run');
  return form;
}

describe('the gate', () => {
  test('acceptance 8: with three free runs used, Run opens the Paywall and sends nothing', async () => {
    const { services, app } = await runTool((fakes) => setEntitlement(fakes, { freeRunsUsed: 3 }));
    expect([app.getPathname(), services.api.requests]).toEqual(['/paywall', []]);
  });

  test('a 402 from the server opens the Paywall', async () => {
    const { app } = await runTool(({ api }) => (api.failure = 'premium_required'));
    expect(app.getPathname()).toBe('/paywall');
  });

  test('offline, Run is disabled and says why', async () => {
    const { services } = await openForm();
    await act(() => services.network.setOnline(false));
    expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  test('an invalid form sends nothing', async () => {
    const { services } = await openForm();
    await typeText(PROCEDURE_LABEL, 'ab');
    await pressButton('Run');
    expect(services.api.requests).toEqual([]);
  });

  test('a double tap starts one run', async () => {
    const { services } = await openForm();
    const button = screen.getByRole('button', { name: 'Run' });
    await fireEvent.press(button);
    await fireEvent.press(button);
    await advanceTime();
    expect(services.api.requests).toHaveLength(1);
  });
});

describe('the send warning', () => {
  test('counts the details that it removed', async () => {
    await openForm();
    await typeText(PROCEDURE_LABEL, 'Knee MRI for Maya, call 330-555-0199');
    await advanceTime();
    expect(screen.getByText('2 personal details removed')).toBeOnTheScreen();
  });

  test('a tapped word is not sent', async () => {
    const { services } = await openForm();
    await typeText(PROCEDURE_LABEL, 'Knee MRI at Northside');
    await advanceTime();
    await pressButton('Review everything that’s sent');
    await fireEvent.press(screen.getByText('Northside'));
    await pressButton('Done');
    await pressButton('Run');
    expect(JSON.stringify(services.api.requests)).toMatch(/Knee MRI at \[HIDDEN_1\]/);
  });
});

describe('a failed run', () => {
  test('acceptance 11: a service error shows Retry and leaves the free count unchanged', async () => {
    const { services } = await runTool(({ api }) => (api.failure = 'server_error'));
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(getEntitlement(services.database).freeRunsUsed).toBe(0);
  });

  test.each([
    ['daily_limit_reached', 'Daily limit reached'],
    ['timeout', 'The answer timed out'],
    ['network', 'Couldn’t reach Evenbill'],
    ['provider_unavailable', 'The AI service is busy'],
  ] as const)('with %s says "%s"', async (failure, title) => {
    await runTool(({ api }) => (api.failure = failure));
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('keeps the calculated part', async () => {
    await runTool(({ api }) => (api.failure = 'network'));
    expect(screen.getAllByText('You pay the first $600, then 20%')[0]).toBeOnTheScreen();
  });

  test('completes in the same result after Retry', async () => {
    const { services, listResults } = await runTool(({ api }) => (api.failure = 'network'));
    services.api.failure = null;
    await pressButton('Retry');
    expect(listResults()).toMatchObject([{ status: 'done', error: null }]);
  });

  test('keeps its partial text after Stop', async () => {
    const { listResults } = await runTool(({ api }) =>
      Object.assign(api, { failure: 'hang', partialText: 'So far' }),
    );
    await pressButton('Stop');
    expect(listResults()).toMatchObject([{ status: 'failed', outputText: 'So far' }]);
  });
});

describe('a finished run', () => {
  test('ends with the guidance line', async () => {
    await runTool();
    expect(screen.getByText(GUIDANCE_LINE)).toBeOnTheScreen();
  });

  test('is saved under the name that the user gives', async () => {
    const { listResults } = await runTool();
    await pressButton('Save');
    await typeText('Name', 'Left knee');
    await pressButton('Done');
    expect(listResults()).toMatchObject([{ title: 'Left knee', isSaved: true }]);
  });

  test('is shared as a PDF', async () => {
    const { services } = await runTool();
    await pressButton('Share PDF');
    expect(services.sharing.pdfs[0]?.html).toContain('Knee MRI');
  });

  test('drops an invented citation from a structured field', async () => {
    const description = 'Knee scan. It is free under 99 U.S.C. 123.';
    const result = { suggestedCodes: [{ system: 'CPT', code: '73721', description }] };
    await runTool(({ api }) => (api.answer = { result }));
    expect(screen.getByText('Knee scan.')).toBeOnTheScreen();
  });

  test('shows a remote image in the model’s text as text', async () => {
    const text = '![chart](https://example.com/pixel.png)';
    await runTool(({ api }) => (api.answer = { text }));
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
