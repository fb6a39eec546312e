import {
  createTestServices,
  advanceTime,
  pressButton,
  renderApp,
  selectDate,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertDocument } from '@/db/documents';
import { getEnrollmentDraft, getLatestUsage } from '@/db/enrollment';
import { listPlans } from '@/db/plans';

const FORM_PATH = '/tools/enrollment';
const SUMMARY_TEXT = 'What is the overall deductible? $2,000 individual / $4,000 family';

async function openForm(
  ...samples: NonNullable<Parameters<typeof createTestServices>[0]>
): Promise<TestServices> {
  const services = await createTestServices(['onboarded', ...samples]);
  await renderApp(services, FORM_PATH);
  return services;
}

async function runDraft(): Promise<void> {
  for (let step = 0; step < 3; step++) await pressButton('Continue');
  await pressButton('Run');
}

async function openResult(): Promise<TestServices> {
  const services = await openForm('enrollmentDraft');
  await runDraft();
  return services;
}

async function reopenForm(): Promise<void> {
  await act(() => router.replace('/'));
  await advanceTime();
  await act(() => router.push(FORM_PATH));
  await advanceTime();
}

describe('the form', () => {
  test('needs two plans to continue', async () => {
    await openForm();
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('resumes its draft', async () => {
    await openForm();
    await pressButton('+ Partner');
    await reopenForm();
    expect(screen.getByRole('button', { name: 'Remove Partner' })).toBeOnTheScreen();
  });

  test('asks about a yearly premium entered per paycheck', async () => {
    await openForm();
    await pressButton('Continue');
    await pressButton(/Type it in/);
    await typeText('Your premium', '3,900');
    expect(screen.getByText(/That is \$101,400 a year/)).toBeOnTheScreen();
  });

  test('rejects a copy that keeps another plan’s name', async () => {
    await openForm('enrollmentDraft');
    await pressButton('Continue');
    await pressButton(/Copy HSA Saver/);
    await typeText('Plan name', 'HSA Saver');
    await pressButton('Done');
    expect(screen.getByText('Another plan has this name')).toBeOnTheScreen();
  });

  test('takes the terms of a saved plan', async () => {
    await openForm('plan');
    await pressButton('Continue');
    await pressButton(/Lakeside PPO/);
    await pressButton('Done');
    expect(screen.getByText('$4,940 a year · $1,500 deductible')).toBeOnTheScreen();
  });

  test('takes the terms of a scanned summary, and asks for the premium', async () => {
    const services = await createTestServices();

    insertDocument(services.context, {
      kind: 'sbc',
      title: 'Silver summary',
      planId: null,
      billId: null,
      imagePaths: [],
      ocrText: SUMMARY_TEXT,
    });
    await renderApp(services, FORM_PATH);
    await pressButton('Continue');
    await pressButton(/Silver summary/);
    await pressButton('Done');
    expect(screen.getByLabelText('Deductible')).toHaveDisplayValue('2,000');
    expect(screen.getByText('Enter your premium, or 0')).toBeOnTheScreen();
  });

  test('returns from the scanner with the summary added', async () => {
    await openForm();
    await pressButton('Continue');
    await pressButton(/Scan a summary of benefits/);
    await pressButton(/Type or paste the text/);
    await typeText('Text of page 1', SUMMARY_TEXT);
    await pressButton('Save');
    expect(screen.getByText('Tap to check and finish')).toBeOnTheScreen();
  });

  test('fills in care from saved bills without the duplicate', async () => {
    await openForm('usageBills', 'plan');
    await pressButton('Continue');
    for (const name of ['First', 'Second']) {
      await pressButton(/Your saved plan/);
      await typeText('Plan name', name);
      await pressButton('Done');
    }
    await pressButton('Continue');
    expect(screen.getByText('$1,278 of care a year')).toBeOnTheScreen();
  });
});

describe('a run', () => {
  test('sends no plan name or typed description of care', async () => {
    const { api } = await openResult();
    expect(JSON.stringify(api.requests)).not.toMatch(/Standard|Saver|Premier|Knee/);
  });

  test('stores the usage as a record', async () => {
    const { database } = await openResult();
    expect(getLatestUsage(database)).toMatchObject({
      year: 2027,
      usage: { members: [{ visits: 4 }] },
    });
  });

  test('clears the draft', async () => {
    expect(getEnrollmentDraft((await openResult()).database)).toBeNull();
  });

  test('keeps the candidates out of the user’s plans', async () => {
    expect(listPlans((await openResult()).database)).toEqual([]);
  });

  test('keeps the calculated recommendation when it fails', async () => {
    const { api } = await openForm('enrollmentDraft');
    api.failure = 'invalid_output';
    await runDraft();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText(/\$330 less than HSA Saver/)).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('draws the chart with a text equivalent', async () => {
    await openResult();
    const chart = screen.getByRole('img', { name: /Under \$3,000 of care: HSA Saver costs least/ });
    await fireEvent(screen.getByTestId('cost-plot'), 'layout', {
      nativeEvent: { layout: { width: 326 } },
    });
    expect(chart).toHaveTextContent(/Your year/);
  });

  test('recomputes offline without a run, and marks the explanation out of date', async () => {
    const { api, network } = await openResult();
    await act(() => network.setOnline(false));
    await pressButton(/Try a different year/);
    await pressButton('Remove Knee scope');
    await pressButton('See the result');
    expect(screen.getByText(/\$1,358 less than Standard PPO/)).toBeOnTheScreen();
    expect(screen.getAllByText('Out of date')).toHaveLength(2);
    expect(api.requests).toHaveLength(1);
  });

  test('recomputes after a change to a plan', async () => {
    await openResult();
    await pressButton(/^HSA Saver/);
    await pressButton('Change this plan’s terms');
    await typeText('Employer HSA money', '1,100');
    await pressButton('Done');
    expect(screen.getByText('It’s a tie')).toBeOnTheScreen();
  });

  test('saves the chosen plan with its start date', async () => {
    const { database } = await openResult();
    await pressButton('Choose this plan');
    expect(listPlans(database)).toMatchObject([{ name: 'Standard PPO', startDate: '2027-01-01' }]);
  });

  test('schedules the enrollment reminder', async () => {
    const { reminders } = await openResult();
    await selectDate('Enrollment ends', '2027-01-15');
    await fireEvent(screen.getByLabelText('Remind me to enroll'), 'valueChange', true);
    await advanceTime();
    expect(reminders.scheduled).toMatchObject([{ fireAt: new Date(2027, 0, 12, 9) }]);
  });

  test('escapes a plan name in the chart of the PDF', async () => {
    const { sharing } = await openResult();
    await pressButton(/^HSA Saver/);
    await pressButton('Change this plan’s terms');
    await typeText('Plan name', '<img src=x>');
    await pressButton('Done');
    await pressButton('Share PDF');
    expect(sharing.pdfs[0]?.html).toMatch(/<text[^>]*>&#60;img src=x&#62;<\/text>/);
  });
});
