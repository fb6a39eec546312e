import { screen, within } from '@testing-library/react-native';

import { createTestServices, renderApp, type TestServices } from '@dev/testing/render-app';
import { listAppeals, updateAppeal } from '@/db/appeals';
import type { Appeal } from '@/domain/appeals';
import { toCalendarDate } from '@/domain/calendar-date';

export function getLetter(): ReturnType<typeof within> {
  return within(screen.getByTestId('appeal-letter'));
}

export function getReminderDates(services: TestServices): string[] {
  return services.reminders.scheduled.map(({ fireAt }) => toCalendarDate(fireAt));
}

/** Opens the sample appeal, denied on 2026-12-18 and due on 2027-06-16. */
export async function openAppeal(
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
