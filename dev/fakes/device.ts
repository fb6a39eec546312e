import type { Reminder } from '@/domain/reminder';
import type {
  Clock,
  Confirmation,
  Dialogs,
  Network,
  ReminderPermission,
  Reminders,
  Sharing,
} from '@/services/types';

export class FakeClock implements Clock {
  /** Null follows the real time. */
  constructor(public now: Date | null = null) {}

  getNow(): Date {
    return this.now ?? new Date();
  }
}

export class FakeNetwork implements Network {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

export class FakeDialogs implements Dialogs {
  answer = true;
  readonly confirmations: Confirmation[] = [];

  async confirm(confirmation: Confirmation): Promise<boolean> {
    this.confirmations.push(confirmation);
    return this.answer;
  }
}

export class FakeReminders implements Reminders {
  permission: ReminderPermission = 'undetermined';
  /** What the user answers to the permission prompt. */
  answer: ReminderPermission = 'granted';
  scheduled: readonly Reminder[] = [];
  private tapListener: ((path: string) => void) | null = null;

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<ReminderPermission> {
    if (this.permission === 'undetermined') this.permission = this.answer;
    return this.permission;
  }

  async replaceAll(reminders: readonly Reminder[]): Promise<void> {
    this.scheduled = reminders;
  }

  subscribeToTaps(listener: (path: string) => void): () => void {
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  }

  tapReminder(path: string): void {
    this.tapListener?.(path);
  }
}

export class FakeSharing implements Sharing {
  readonly pdfs: { title: string; html: string }[] = [];
  readonly printedHtml: string[] = [];
  readonly openedUrls: string[] = [];
  clipboardText = '';

  async sharePdf(document: { title: string; html: string }): Promise<void> {
    this.pdfs.push(document);
  }

  async printHtml(html: string): Promise<void> {
    this.printedHtml.push(html);
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.openedUrls.push('app-settings:');
  }
}
