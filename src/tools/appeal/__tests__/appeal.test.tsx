import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createTherapyDenialText } from '@dev/samples/denial-texts';
import {
  advanceTime,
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
import { updateProfile } from '@/db/profile';
import type { Appeal } from '@/domain/appeals';
import { EMPTY_BILL } from '@/domain/bill';
import { addCalendarDays, toCalendarDate, toLocalTime } from '@/domain/calendar-date';

const THERAPY_DENIAL_DATE = '2026-10-12';

function getLetter() {
  return within(screen.getByTestId('appeal-letter'));
}

function getReminderDates(services: TestServices): string[] {
  return services.reminders.scheduled.map(({ fireAt }) => toCalendarDate(fireAt));
}

async function pressRadio(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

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

/** Opens the sample appeal, denied on 2026-12-18 and due on 2027-06-16. */
async function openAppeal(
  changes: Partial<Appeal> = {},
  prepare?: (services: TestServices) => void,
): Promise<TestServices> {
  const services = await createTestServices(['onboarded', 'profile', 'appeal']);
  const { id } = listAppeals(services.database)[0]!;
  updateAppeal(services.context, { id, changes });
  services.reminders.permission = 'granted';
  prepare?.(services);
  await renderApp(services, `/appeals/${id}`);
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

describe('the letter', () => {
  it('opens the empty name field instead of sharing', async () => {
    const services = await openAppeal({}, ({ context }) => updateProfile(context, { name: '' }));
    await pressButton('Share PDF');

    expect(screen.getByLabelText('Your name')).toHaveProp('autoFocus', true);
    expect(services.sharing.pdfs).toEqual([]);
  });

  it('opens the section with a blank instead of sharing', async () => {
    const services = await openAppeal({ letterEdits: { argument: "For [Patient's Name]." } });
    await pressButton('Share PDF');

    expect(screen.getByText("Replace [Patient's Name] before you share")).toBeOnTheScreen();
    expect(services.sharing.pdfs).toEqual([]);
  });

  it('exports symbols and accents intact, and markup as text', async () => {
    const services = await openAppeal({ letterEdits: { argument: 'José: BMI ≥ 35, § 4(c) <b>' } });
    await pressButton('Share PDF');

    expect(services.sharing.pdfs[0]?.html).toContain('José: BMI ≥ 35, § 4(c) &#60;b&#62;');
  });

  it('saves an edit while the editor is still open', async () => {
    const services = await openAppeal();
    await pressButton('Edit letter');
    await typeText('Opening', 'A new opening.');
    await advanceTime();

    expect(listAppeals(services.database)[0]?.letterEdits).toEqual({ opening: 'A new opening.' });
  });

  it('explains a citation on tap', async () => {
    await openAppeal();
    await fireEvent.press(screen.getByRole('link', { name: '(29 CFR 2560.503-1(h)(2)(iii))' }));

    expect(screen.getByText('Your claim file is free')).toBeOnTheScreen();
  });
});

describe('follow-through', () => {
  it('moves the reminders with an edited deadline', async () => {
    const services = await openAppeal();
    await pressButton('Why this date?');
    await selectDate('Send by', '2027-03-01');

    expect(getReminderDates(services)).toEqual(['2027-02-15', '2027-02-26']);
  });

  it('removes the reminders with the appeal', async () => {
    const services = await openAppeal();
    await chooseMenuAction('More actions', /Delete appeal/);

    expect(getReminderDates(services)).toEqual([]);
  });

  it('opens the appeal from a notification', async () => {
    const services = await createTestServices(['onboarded', 'appeal']);
    services.reminders.permission = 'granted';
    await renderApp(services);
    await act(() => services.reminders.tapReminder(services.reminders.scheduled[0]!.path));
    await advanceTime();

    expect(screen.getByText('Send by June 16, 2027')).toBeOnTheScreen();
  });

  it('offers the system settings when notifications are denied', async () => {
    const services = await openAppeal({}, ({ reminders }) => (reminders.permission = 'denied'));
    await pressButton('Open Settings');

    expect(services.sharing.openedUrls).toEqual(['app-settings:']);
  });

  it('says what to do after the deadline', async () => {
    await openAppeal({ denialDate: '2026-06-01' });

    expect(screen.getByText(/^Send it anyway/)).toBeOnTheScreen();
  });

  it('replaces the filing reminders with a reply reminder once sent', async () => {
    const services = await openAppeal();
    await pressButton('Mark as sent');
    await pressRadio('Fax');
    await pressButton('Save');

    expect(getReminderDates(services)).toEqual(['2027-03-12']);
  });

  it('offers an overdue letter after the reply deadline', async () => {
    const services = await openAppeal({
      denialDate: '2026-09-01',
      sentDate: '2026-10-01',
      sendMethod: 'fax',
    });
    await pressButton('Share follow-up letter');

    expect(services.sharing.pdfs[0]?.html).toContain('no later than November 30, 2026');
  });

  it('shows the amount recovered after a win', async () => {
    await openAppeal({ sentDate: '2026-12-20', sendMethod: 'fax' });
    await pressButton('Add decision');
    await pressRadio('Approved');
    await selectDate('Date on the decision letter', '2027-01-08');
    await pressButton('Save');

    expect(screen.getByText('$1,850.00 recovered')).toBeOnTheScreen();
  });

  it('opens external review with its own deadline after a loss', async () => {
    await openAppeal({ sentDate: '2026-12-20', sendMethod: 'fax' });
    await pressButton('Add decision');
    await pressRadio('Denied');
    await pressRadio('External review');
    await selectDate('Date on the decision letter', '2027-01-08');
    await pressButton('Save');

    expect(screen.getByText('Send by May 8, 2027')).toBeOnTheScreen();
  });

  it('opens the call editor from a call script', async () => {
    await openAppeal({ reason: 'coding' });
    await chooseMenuAction(/Ask for a corrected claim/, /Log this call/);

    expect(screen.getByLabelText('Reference number')).toBeOnTheScreen();
  });

  it('logs a call with its reference number', async () => {
    await openAppeal();
    await pressRadio('Timeline');
    await pressButton('Log a call');
    await typeText('Reference number', 'I-4471');
    await pressButton('Save');

    expect(screen.getByText('Reference I-4471')).toBeOnTheScreen();
  });
});
