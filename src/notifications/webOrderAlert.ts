import type { LocalNotification, Notifications } from '../device/notifications';
import { formatMoney } from '../domain/money';
import { joinDetails } from '../domain/text';
import type { Database, Transaction } from '../storage/database';
import { claimNewWebOrders } from '../storage/notificationRepository';
import { getProfile } from '../storage/profileRepository';
import { obtainPermission, type PromptOptions } from './notificationPermission';

/** Shows one notification for each web order that arrived since the previous call. */
export async function sendWebOrderAlerts(
  database: Database,
  { notifications }: { notifications: Notifications },
  options: PromptOptions,
): Promise<void> {
  const alerts = await database.write(claimWebOrderAlerts);
  if (alerts.length === 0 || !(await obtainPermission(database, notifications, options))) return;
  for (const alert of alerts) await notifications.showNotification(alert);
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
