import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';
import { getResult, insertResult, updateResult } from '@/db/results';
import { createTestServices } from '@dev/testing/render-app';

import { Startup, type CreateServices } from '../startup';

const renderStartup = (createServices: CreateServices) =>
  render(
    <Startup createServices={createServices}>
      <Text>Ready</Text>
    </Startup>,
  );

test('a database that cannot open shows the recovery screen', async () => {
  await renderStartup(() => Promise.reject(new Error('disk I/O error')));
  expect(await screen.findByText('Evenbill couldn’t open your records')).toBeOnTheScreen();
});

test('Try again opens the services again', async () => {
  const createServices = jest
    .fn()
    .mockRejectedValueOnce(new Error('database is locked'))
    .mockResolvedValue(await createTestServices());
  await renderStartup(createServices);
  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('a run that was streaming when the app closed is failed and keeps its text', async () => {
  const services = await createTestServices();
  const fields = { title: 'MRI', billId: null, hiddenWords: [], input: {}, state: {} };
  const id = insertResult(services.context, { tool: 'coverage', ...fields });
  updateResult(services.context, { id, changes: { status: 'streaming', outputText: 'So far' } });
  await renderStartup(async () => services);
  await screen.findByText('Ready');
  expect(getResult(services.database, id)).toMatchObject({
    status: 'failed',
    outputText: 'So far',
  });
});
