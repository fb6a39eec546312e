import { fireEvent, screen, within } from '@testing-library/react-native';

import { listRecentBills } from '@/db/bills';
import { getDocument } from '@/db/documents';
import { listLineItems } from '@/db/line-items';
import type { Bill } from '@/domain/bill';
import type { SampleSetName } from '@dev/samples';
import {
  advanceTime,
  chooseMenuAction,
  createTestServices,
  pressButton,
  renderApp,
  selectDate,
  typeText,
  type TestServices,
} from '@dev/testing/render-app';

function listSavedBills(services: TestServices): Bill[] {
  return listRecentBills(services.database, 10);
}

async function openPath(path: string, samples: SampleSetName[] = []) {
  const services = await createTestServices(['onboarded', ...samples]);
  return { services, app: await renderApp(services, path) };
}

/** Native tabs keep Home mounted, and it lists bills too. */
function getBillList() {
  return within(screen.getByTestId('bill-list'));
}

async function openDuplicateBill() {
  const opened = await openPath('/bills', ['duplicateBill']);
  await fireEvent.press(getBillList().getByRole('button', { name: /Riverside Hospital/ }));
  await advanceTime();
  return { ...opened, billId: listSavedBills(opened.services)[0]!.id };
}

describe('Bill Detail', () => {
  test('acceptance 7: both lines that share a code and a date are flagged as duplicates', async () => {
    await openDuplicateBill();
    expect(screen.getAllByRole('button', { name: /Metabolic panel.*Duplicate/ })).toHaveLength(2);
  });

  test('explains the gap to the EOB by the duplicate that causes it', async () => {
    await openDuplicateBill();
    expect(screen.getByText('$186.00 more than your EOB')).toBeOnTheScreen();
    expect(screen.getByText(/Metabolic panel is listed twice/)).toBeOnTheScreen();
  });

  test('removes the flags when the duplicate is dismissed', async () => {
    await openDuplicateBill();
    await pressButton('Mark as not a duplicate');
    expect(screen.queryByText('Duplicate')).toBeNull();
  });

  test('opens a tool with the bill', async () => {
    const { app } = await openDuplicateBill();
    await pressButton('Negotiate');
    expect(app.getPathname()).toBe('/tools/negotiator');
  });

  test('returns to an empty list after deleting the bill', async () => {
    await openDuplicateBill();
    await chooseMenuAction('More actions', /Delete bill/);
    expect(screen.getByText('Type in a bill')).toBeOnTheScreen();
  });

  test('says so when the bill does not exist', async () => {
    await openPath('/bills/unknown');
    expect(screen.getByText('This bill isn’t here')).toBeOnTheScreen();
  });
});

describe('line editor', () => {
  test('splits a code that is typed with its modifier', async () => {
    const { services, billId } = await openDuplicateBill();
    await pressButton('Add');
    await typeText('Code', 'cpt 73721-lt');
    await typeText('Billed', ' $1,400.00 ');
    await pressButton('Save');
    expect(listLineItems(services.database, billId).at(-1)).toMatchObject({
      code: '73721',
      modifier: 'LT',
      billedCents: 1400_00,
    });
  });

  test('rechecks the bill after a line is deleted', async () => {
    await openDuplicateBill();
    await fireEvent.press(screen.getAllByRole('button', { name: /Metabolic panel/ })[0]!);
    await pressButton('Delete line');
    expect(screen.getByText('$186.00 of the total isn’t itemized')).toBeOnTheScreen();
  });
});

describe('bill editor', () => {
  test('saves a blank amount as unknown', async () => {
    const { services } = await openPath('/bill-editor');
    await typeText('Provider', 'Willow Clinic');
    await typeText('They ask you to pay', '$1,500');
    await pressButton('Save');
    expect(listSavedBills(services)).toMatchObject([{ owedCents: 1500_00, totalCents: null }]);
  });

  test('rejects an amount above the limit', async () => {
    await openPath('/bill-editor');
    await typeText('Total billed', '10000000.01');
    await pressButton('Save');
    expect(screen.getByText('The most you can enter is $10,000,000')).toBeOnTheScreen();
  });

  test('selects the plan of the service date', async () => {
    await openPath('/bill-editor', ['plan', 'endedPlan']);
    await selectDate('Date of service', '2026-11-03');
    expect(screen.getByText('Lakeside PPO · 2026')).toBeOnTheScreen();
  });

  test('saves a scanned bill with its lines and links the document', async () => {
    const { services } = await openPath('/bill-editor?documentId=bill-document', ['statements']);
    await pressButton('Save');
    const billId = getDocument(services.database, 'bill-document')!.billId!;
    expect(listLineItems(services.database, billId).map(({ code }) => code)).toEqual([
      '99285',
      '74177',
    ]);
  });

  test('saves no lines when the user turns them off', async () => {
    const { services } = await openPath('/bill-editor?documentId=bill-document', ['statements']);
    await fireEvent(screen.getByLabelText('Save 2 lines with this bill'), 'valueChange', false);
    await pressButton('Save');
    expect(listLineItems(services.database, listSavedBills(services)[0]!.id)).toEqual([]);
  });

  test('names a line whose amount was misread', async () => {
    await openPath('/bill-editor?documentId=misread-document', ['statements']);
    expect(screen.getByText(/wasn’t clear for: Office visit/)).toBeOnTheScreen();
  });
});

describe('Bills tab', () => {
  test('totals the unresolved bills', async () => {
    await openPath('/bills', ['bills']);
    expect(screen.getByText('$3,049.00')).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    await openPath('/bills', ['bills']);
    await fireEvent.press(screen.getByRole('radio', { name: 'Resolved' }));
    await advanceTime();
    expect(getBillList().getByRole('button', { name: /\$/ })).toHaveTextContent(/Maple Row/);
  });

  test('says what to try when a search finds nothing', async () => {
    await openPath('/bills', ['bills']);
    await typeText('Search bills', 'dentist');
    expect(screen.getByText('No matching bills')).toBeOnTheScreen();
  });
});
