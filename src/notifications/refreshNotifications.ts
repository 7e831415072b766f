import type { Database } from '../storage/database';
import type { PromptOptions } from './notificationPermission';
import { type NotificationServices, updateSchedule } from './updateSchedule';
import { sendWebOrderAlerts } from './webOrderAlert';

/** Call it only after the first sync. */
export async function refreshNotifications(
  database: Database,
  services: NotificationServices,
  options: PromptOptions = {},
): Promise<void> {
  await sendWebOrderAlerts(database, services, options);
  await updateSchedule(database, services, options);
}
