import type { Notifications } from '../device/notifications';
import type { Database, Transaction } from '../storage/database';
import { defineLocalValue, getLocalValue, setLocalValue } from '../storage/localValues';

/** Android allows a second prompt after a refusal; only the settings screen uses it. */
const HAS_REQUESTED_PERMISSION = defineLocalValue('hasRequestedNotificationPermission', false);

export interface PromptOptions {
  /** Set it in the foreground, to request the permission once there is a notification to show. */
  canPrompt?: boolean;
}

/** Returns whether the permission is granted. Prompts at most once per database. */
export async function obtainPermission(
  database: Database,
  notifications: Notifications,
  { canPrompt = false }: PromptOptions,
): Promise<boolean> {
  const permission = await notifications.getPermission();
  const shouldPrompt =
    canPrompt && permission === 'requestable' && (await database.write(claimPermissionPrompt));
  return (shouldPrompt ? await notifications.requestPermission() : permission) === 'granted';
}

/** Returns true the first time only. */
async function claimPermissionPrompt(transaction: Transaction): Promise<boolean> {
  if (await getLocalValue(transaction, HAS_REQUESTED_PERMISSION)) return false;
  await setLocalValue(transaction, HAS_REQUESTED_PERMISSION, true);
  return true;
}
