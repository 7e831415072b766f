import { getTableName } from 'drizzle-orm';
import debounce from 'lodash.debounce';

import { TaskQueue } from '../domain/taskQueue';
import type { Database } from '../storage/database';
import { customers } from '../storage/schema/customers';
import { reminders } from '../storage/schema/planning';
import { profiles } from '../storage/schema/profile';
import { tickets } from '../storage/schema/tickets';
import { refreshNotifications } from './refreshNotifications';
import { type NotificationServices, updateSchedule } from './updateSchedule';
import { sendWebOrderAlerts } from './webOrderAlert';

/** Collects the pages of a pull, or a burst of edits, into one update. */
const COMMIT_DELAY_MS = 1_000;
const SCHEDULE_TABLE_NAMES = [customers, profiles, reminders].map(getTableName);

/** Keeps notifications current while the app is open. Its operations run one at a time. */
export class NotificationWatcher {
  private readonly queue = new TaskQueue();
  private readonly alertAfterDelay = debounce(
    () => this.runUpdate(sendWebOrderAlerts),
    COMMIT_DELAY_MS,
  );
  private readonly rescheduleAfterDelay = debounce(
    () => this.runUpdate(updateSchedule),
    COMMIT_DELAY_MS,
  );
  private unsubscribe: (() => void) | null = null;

  constructor(
    private readonly database: Database,
    private readonly services: NotificationServices,
    private readonly isInForeground: () => boolean,
  ) {}

  start(): void {
    this.unsubscribe = this.database.subscribe((tableNames) => {
      if (tableNames.has(getTableName(tickets))) this.alertAfterDelay();
      if (SCHEDULE_TABLE_NAMES.some((name) => tableNames.has(name))) this.rescheduleAfterDelay();
    });
  }

  stop(): void {
    this.alertAfterDelay.cancel();
    this.rescheduleAfterDelay.cancel();
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  refresh(): void {
    this.runUpdate(refreshNotifications);
  }

  /** The system suspends timers in the background, so delayed work must start before that. */
  flush(): void {
    this.alertAfterDelay.flush();
    this.rescheduleAfterDelay.flush();
  }

  /** Waits for an update in progress, so that nothing is scheduled afterwards. */
  stopAndCancelAll(): void {
    this.stop();
    this.enqueueTask(() => this.services.notifications.cancelAll());
  }

  private runUpdate(update: typeof updateSchedule): void {
    this.enqueueTask(async () => {
      if (this.unsubscribe)
        await update(this.database, this.services, { canPrompt: this.isInForeground() });
    });
  }

  private enqueueTask(task: () => Promise<void>): void {
    // A failure leaves the previous schedule; the next commit or foreground repeats the work.
    this.queue.enqueue(task).catch(() => undefined);
  }
}
