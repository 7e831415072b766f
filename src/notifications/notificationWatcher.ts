import { getTableName } from 'drizzle-orm';

import { TaskQueue } from '../domain/taskQueue';
import type { Database } from '../storage/database';
import { customers } from '../storage/schema/customers';
import { reminders } from '../storage/schema/planning';
import { profiles } from '../storage/schema/profile';
import { tickets } from '../storage/schema/tickets';
import { type NotificationServices, refreshNotifications } from './refreshNotifications';

/** Collects the pages of a pull, or a burst of edits, into one refresh. */
const COMMIT_DELAY_MS = 1_000;
const SOURCE_TABLE_NAMES = [customers, profiles, reminders, tickets].map(getTableName);

/** Keeps notifications current while the app is open. Its operations run one at a time. */
export class NotificationWatcher {
  private readonly queue = new TaskQueue();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | null = null;

  constructor(
    private readonly database: Database,
    private readonly services: NotificationServices,
  ) {}

  start(): void {
    this.unsubscribe = this.database.subscribe((tableNames) => {
      if (!SOURCE_TABLE_NAMES.some((name) => tableNames.has(name))) return;
      clearTimeout(this.timer);
      this.timer = setTimeout(() => this.refresh(), COMMIT_DELAY_MS);
    });
  }

  stop(): void {
    clearTimeout(this.timer);
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  refresh(): void {
    this.enqueue(async () => {
      if (!this.unsubscribe) return;
      await refreshNotifications(this.database, this.services, { canPrompt: true });
    });
  }

  /** Waits for a refresh in progress, so that nothing is scheduled afterwards. */
  stopAndCancelAll(): void {
    this.stop();
    this.enqueue(() => this.services.notifications.cancelAll());
  }

  private enqueue(task: () => Promise<void>): void {
    // A failure leaves the previous schedule; the next commit or foreground repeats the work.
    this.queue.enqueue(task).catch(() => undefined);
  }
}
