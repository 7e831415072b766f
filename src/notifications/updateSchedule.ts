import type { Notifications, ScheduledNotification } from '../device/notifications';
import type { Database } from '../storage/database';
import { obtainPermission, type PromptOptions } from './notificationPermission';
import { planSchedule } from './schedulePlan';

/** Android can deliver an inexact alarm this late, so a just-due notification is not cancelled. */
const DELIVERY_GRACE_MS = 60 * 60_000;

export interface NotificationServices {
  notifications: Notifications;
  getCurrentTime(): Date;
}

/** Makes the pending notifications match the database. */
export async function updateSchedule(
  database: Database,
  { notifications, getCurrentTime }: NotificationServices,
  { canPrompt }: PromptOptions,
): Promise<void> {
  const plan = await database.read((reader) => planSchedule(reader, getCurrentTime()));
  const isGranted = await obtainPermission(database, notifications, {
    canPrompt: canPrompt && plan.length > 0,
  });
  await reconcileSchedule(notifications, isGranted ? plan : [], getCurrentTime().getTime());
}

async function reconcileSchedule(
  notifications: Notifications,
  plan: ScheduledNotification[],
  nowMs: number,
): Promise<void> {
  const pendingNotifications = await notifications.listScheduled();
  const plannedIds = new Set(plan.map(({ id }) => id));
  // Cancelling comes first, so that the pending count never passes the system's limit.
  for (const { id, triggerAt } of pendingNotifications) {
    const lateMs = nowMs - Date.parse(triggerAt);
    const isAwaitingDelivery = lateMs >= 0 && lateMs < DELIVERY_GRACE_MS;
    if (!plannedIds.has(id) && !isAwaitingDelivery) await notifications.cancelScheduled(id);
  }
  const pendingFingerprints = new Set(pendingNotifications.map(getFingerprint));
  for (const notification of plan) {
    const isPending = pendingFingerprints.has(getFingerprint(notification));
    // The permission prompt can stay open past a trigger time.
    if (!isPending && Date.parse(notification.triggerAt) > nowMs) {
      await notifications.scheduleNotification(notification);
    }
  }
}

/** The target's values are sorted, because native code does not preserve the order of keys. */
function getFingerprint({ id, triggerAt, title, body, target }: ScheduledNotification): string {
  return JSON.stringify([id, triggerAt, title, body, Object.values(target).sort()]);
}
