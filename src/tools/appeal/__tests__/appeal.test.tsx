import { act, screen } from '@testing-library/react-native';

import { EMPTY_BILL } from '@/domain/bill';
import { createTherapyDenialText } from '@dev/samples/denial-texts';
import {
  chooseMenuAction,
  createTestServices,
  pressButton,
  renderApp,
  selectDate,
  selectOption,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';
import { listAppeals, updateAppeal } from '@/db/appeals';
import { getBill, insertBill } from '@/db/bills';
import { insertDocument } from '@/db/documents';
import { addCalendarDays, toLocalTime } from '@/domain/calendar-date';

import { getLetter, getReminderDates, openAppeal } from './helpers';

const THERAPY_DENIAL_DATE = '2026-10-12';

async function openForm(noticeText?: string): Promise<TestServices> {
  const services = await createTestServices(['onboarded', 'profile', 'plan']);
  insertDocument(services.context, {
    kind: 'denial',
    title: 'Denial',
    ocrText: noticeText ?? createTherapyDenialText('2027-01-10'),
    planId: null,
    billId: null,
    imagePaths: [],
  });
  await renderApp(services, '/tools/appeal');
  return services;
}

describe('starting an appeal', () => {
  it('schedules the reminders as soon as a denial with a date is saved', async () => {
    const services = await createTestServices();
    services.reminders.permission = 'granted';
    await renderApp(services, '/capture?kind=denial');
    await pressButton(/Type or paste the text/);
    await typeText('Text of page 1', createTherapyDenialText('2027-01-10'));
    await pressButton('Save');

    expect(getReminderDates(services)).toEqual(['2027-03-27', '2027-04-07']);
  });

  it('keeps what was typed when a notice is added afterwards', async () => {
    await renderApp(await createTestServices(), '/tools/appeal');
    await typeText('What was denied?', 'language therapy');
    await pressButton(/Add the denial letter/);
    await pressButton(/Type or paste the text/);
    await typeText('Text of page 1', createTherapyDenialText('2027-01-10'));
    await pressButton('Save');

    expect(screen.getByLabelText('Claim number')).toHaveDisplayValue('26-551907');
    expect(screen.getByLabelText('What was denied?')).toHaveDisplayValue('language therapy');
  });

  it('takes the amount from a bill, and marks the bill as appealing', async () => {
    const services = await createTestServices();
    const bill = { ...EMPTY_BILL, provider: 'Northside Imaging', owedCents: 185_000 };
    const billId = insertBill(services.context, bill);
    await renderApp(services, `/tools/appeal?billId=${billId}`);
    await selectDate('Denied on', '2027-01-08');
    await typeText('What was denied?', 'knee MRI');
    await pressButton('Continue without AI, free');

    expect(screen.getByText('$1,850.00')).toBeOnTheScreen();
    expect(getBill(services.database, billId)?.status).toBe('appealing');
  });

  it('opens the appeal that a bill already has', async () => {
    const services = await createTestServices(['onboarded', 'appeal']);
    const billId = insertBill(services.context, { ...EMPTY_BILL, provider: 'Northside Imaging' });
    const { id } = listAppeals(services.database)[0]!;
    updateAppeal(services.context, { id, changes: { billId } });
    const { getPathname } = await renderApp(services, `/tools/appeal?billId=${billId}`);

    expect(getPathname()).toBe(`/appeals/${id}`);
  });

  it('keeps the letter’s edits when the denial details are changed', async () => {
    await openAppeal({ letterEdits: { argument: 'My own argument.' } });
    await chooseMenuAction('More actions', /Edit denial details/);
    await selectOption('Coverage', 'medicaid');
    await pressButton('Save without running');

    expect(screen.getByText('Send by February 16, 2027')).toBeOnTheScreen();
    expect(getLetter().getByText('My own argument.')).toBeOnTheScreen();
  });
});

describe('generating an appeal', () => {
  it('acceptance 10: adds the name locally and schedules a reminder 166 days after the denial', async () => {
    const services = await openForm();
    await pressButton('Run');

    expect(getLetter().getByText(/^Sincerely,\sJordan Rivera$/)).toBeOnTheScreen();
    expect(services.reminders.scheduled[0]?.fireAt).toEqual(
      toLocalTime(addCalendarDays(THERAPY_DENIAL_DATE, 166), 9),
    );
    expect(services.api.requests).toHaveLength(1);
    expect(JSON.stringify(services.api.requests)).not.toMatch(/Jordan|Maya|Rivera/i);
  });

  it('sends no member ID or claim number, even from a typed answer', async () => {
    const services = await openForm();
    await typeText('What has already been tried?', 'I called about XQZ640218857 and 26-551907.');
    await pressButton('Run');

    expect(JSON.stringify(services.api.requests)).toMatch(/I called about/);
    expect(JSON.stringify(services.api.requests)).not.toMatch(/XQZ640218857|551907/);
  });

  it('sends the coverage source', async () => {
    const services = await openForm();
    await selectOption('Coverage', 'medicare_advantage');
    await pressButton('Run');

    expect(services.api.requests[0]?.inputs).toMatchObject({
      coverageSource: 'medicare_advantage',
    });
  });

  it('asks for a missing denial date and sends nothing', async () => {
    const services = await openForm('Date of service: 01/02/2027\nNot medically necessary.');
    await pressButton('Run');

    expect(screen.getByText('Choose the date printed on the notice')).toBeOnTheScreen();
    expect(services.api.requests).toEqual([]);
  });

  it('keeps an invented statute and date out of the shared PDF', async () => {
    const services = await openForm();
    await pressButton('Run');
    await pressButton('Share PDF');

    expect(services.sharing.pdfs[0]?.html).toContain('does not take account of');
    expect(services.sharing.pdfs[0]?.html).not.toMatch(/Fairness Act|9999|March 3, 2024/);
  });

  it('adds a held sentence once the user confirms it', async () => {
    await openForm();
    await pressButton('Run');
    await pressButton('True, add it');

    expect(getLetter().getByText(/March 3, 2024/)).toBeOnTheScreen();
  });

  it('shares the letter while the stream is still open', async () => {
    const services = await openForm();
    services.api.failure = 'hang';
    await pressButton('Run');
    await pressButton('Share PDF');

    expect(services.sharing.pdfs[0]?.html).toContain('I am appealing the October 12, 2026 denial');
    await pressButton('Stop');
  });

  it('shares the letter after the stream has failed', async () => {
    const services = await openForm();
    services.api.failure = 'provider_unavailable';
    await pressButton('Run');
    await pressButton('Share PDF');

    expect(services.sharing.pdfs[0]?.html).toContain('I dispute this finding.');
  });

  it('keeps an edit through Retry', async () => {
    const services = await openForm();
    services.api.failure = 'provider_unavailable';
    await pressButton('Run');
    await pressButton('Edit letter');
    await typeText('Your argument', 'My own argument.');
    await pressButton('Done');
    services.api.failure = null;
    await pressButton('Retry');

    expect(services.api.requests).toHaveLength(2);
    expect(getLetter().getByText('My own argument.')).toBeOnTheScreen();
  });

  it('saves the appeal and its reminders offline, without a run', async () => {
    const services = await openForm();
    await act(() => services.network.setOnline(false));
    await pressButton('Continue without AI, free');

    expect(getReminderDates(services)).toEqual(['2027-03-27', '2027-04-07']);
    expect(services.api.requests).toEqual([]);
  });
});
