import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  createTestServices,
  pressButton,
  renderApp,
  selectDate,
  typeText,
} from '@dev/testing/render-app';
import { listAppeals } from '@/db/appeals';
import { updateProfile } from '@/db/profile';

import { getLetter, getReminderDates, openAppeal } from './helpers';

async function pressRadio(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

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

  it('shows the letter as it was sent, without an editor', async () => {
    await openAppeal();
    await pressButton('Mark as sent');
    await pressButton('Save');
    await pressRadio('Letter');

    expect(getLetter().getByText('Your copy, as sent')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit letter' })).toBeNull();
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
