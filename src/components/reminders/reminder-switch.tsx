import type { ReactElement } from 'react';

import { TextButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatShortDate, toCalendarDate } from '@/domain/calendar-date';
import type { Reminder } from '@/domain/reminder';
import { useToday } from '@/hooks/clock';
import { useReminderPermission } from '@/hooks/reminders';
import { useServices } from '@/services/context';

type Props = {
  title: string;
  isOn: boolean;
  /** The upcoming reminders, soonest first, whether or not they are on. */
  reminders: readonly Reminder[];
  onChange: (isOn: boolean) => void;
};

/** A row of a `ListCard` that turns a result's reminders on, and asks for permission. */
export function ReminderSwitch({ title, isOn, reminders, onChange }: Props): ReactElement {
  const today = useToday();
  const { sharing } = useServices();
  const { permission, requestPermission } = useReminderPermission();

  if (permission === 'denied') {
    return (
      <ListRow
        icon="notifications-off"
        tone="warning"
        title="Reminders are off"
        subtitle="Allow notifications to get them."
        trailing={<TextButton label="Settings" onPress={() => sharing.openSystemSettings()} />}
      />
    );
  }

  async function changeReminders(shouldRemind: boolean): Promise<void> {
    onChange(shouldRemind);
    if (shouldRemind && permission !== 'granted') await requestPermission();
  }

  const [next] = reminders;
  const nextDate = next && formatShortDate(toCalendarDate(next.fireAt), today);
  const status = isOn ? `Next on ${nextDate}` : '14 and 3 days before';
  return (
    <SwitchRow
      icon="notifications"
      title={title}
      subtitle={next ? status : 'No dates left to remind you of'}
      value={isOn}
      onChange={changeReminders}
    />
  );
}
