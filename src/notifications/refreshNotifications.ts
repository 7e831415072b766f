import type {
  LocalNotification,
  Notifications,
  ScheduledNotification,
} from '../device/notifications';
import { formatMoney } from '../domain/money';
import { joinDetails } from '../domain/text';
import type { Database, Transaction } from '../storage/database';
import { defineLocalValue, getLocalValue, setLocalValue } from '../storage/localValues';
import { claimNewWebOrders } from '../storage/notificationRepository';
import { getProfile } from '../storage/profileRepository';
import { planSchedule } from './schedulePlan';

/** Android can deliver an inexact alarm this late, so a just-due notification is not cancelled. */
const DELIVERY_GRACE_MS = 60 * 60_000;

/** Android allows a second prompt after a refusal; only the settings screen uses it. */
const HAS_REQUESTED_PERMISSION = defineLocalValue('hasRequestedNotificationPermission', false);

export interface NotificationServices {
  notifications: Notifications;
  getCurrentTime(): Date;
}

export interface RefreshOptions {
  /** Set it in the foreground, to ask for the permission once there is something to show. */
  canPrompt?: boolean;
}

/** Call this and its two parts only after the first sync. */
export async function refreshNotifications(
  database: Database,
  services: NotificationServices,
  options: RefreshOptions = {},
): Promise<void> {
  await announceWebOrders(database, services, options);
  await updateSchedule(database, services, options);
}

export async function announceWebOrders(
  database: Database,
  { notifications }: NotificationServices,
  { canPrompt = false }: RefreshOptions,
): Promise<void> {
  const alerts = await database.write(claimWebOrderAlerts);
  if (alerts.length === 0 || !(await obtainPermission(database, notifications, canPrompt))) return;
  for (const alert of alerts) await notifications.showNotification(alert);
}

/** Makes the pending notifications match the database. */
export async function updateSchedule(
  database: Database,
  { notifications, getCurrentTime }: NotificationServices,
  { canPrompt = false }: RefreshOptions,
): Promise<void> {
  const plan = await database.read((reader) => planSchedule(reader, getCurrentTime()));
  const isGranted = await obtainPermission(database, notifications, canPrompt && plan.length > 0);
  await reconcileSchedule(notifications, isGranted ? plan : [], getCurrentTime().getTime());
}

/** Returns whether the permission is granted. */
async function obtainPermission(
  database: Database,
  notifications: Notifications,
  canPrompt: boolean,
): Promise<boolean> {
  const permission = await notifications.getPermission();
  const shouldPrompt =
    canPrompt && permission === 'requestable' && (await database.write(claimPermissionPrompt));
  return (shouldPrompt ? await notifications.requestPermission() : permission) === 'granted';
}

async function claimWebOrderAlerts(transaction: Transaction): Promise<LocalNotification[]> {
  const orders = await claimNewWebOrders(transaction);
  if (!(await getProfile(transaction)).isWebOrderAlertEnabled) return [];
  return orders.map(({ id, number, customerName, totalCents }) => ({
    id: `webOrder:${id}`,
    title: 'New web order',
    body: joinDetails(customerName, formatMoney(totalCents), number),
    target: { type: 'ticket', ticketId: id },
  }));
}

/** Returns true the first time only. */
async function claimPermissionPrompt(transaction: Transaction): Promise<boolean> {
  if (await getLocalValue(transaction, HAS_REQUESTED_PERMISSION)) return false;
  await setLocalValue(transaction, HAS_REQUESTED_PERMISSION, true);
  return true;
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
