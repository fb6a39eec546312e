import type { ComponentType, ReactNode } from 'react';

import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import type { CalendarDate } from '@/domain/calendar-date';
import type { Reminder } from '@/domain/reminder';

import type { AccountServices, ScratchDatabase } from './account';
import type { CaptureServices } from './capture';

export type Clock = { getNow(): Date };

export type Network = {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type Dialogs = { confirm(confirmation: Confirmation): Promise<boolean> };

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export type Reminders = {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Makes `reminders` the complete set of scheduled notifications. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  /** Reports the path of a tapped reminder, including one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
};

export type Sharing = {
  sharePdf(document: { title: string; html: string }): Promise<void>;
  printHtml(html: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Opens an `https:`, `tel:` or `sms:` address. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
};

export type DatePickerProps = {
  label: string;
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
  /** The visible field, which opens the picker. */
  children: ReactNode;
};

/** Platform controls that exist only on a phone. */
export type Controls = { Tabs: ComponentType; DatePicker: ComponentType<DatePickerProps> };

/** Everything that the app takes from the device or the network. An entry point creates it. */
export type Services = AccountServices &
  CaptureServices & {
    /** Migrated and ready. */
    database: Database;
    openScratchDatabase(): Promise<ScratchDatabase>;
    createId(): string;
    api: ApiClient;
    clock: Clock;
    network: Network;
    dialogs: Dialogs;
    reminders: Reminders;
    sharing: Sharing;
    controls: Controls;
  };
