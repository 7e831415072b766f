import type { PermissionGate } from './permission';

/** What a tap on a notification opens. */
export type NotificationTarget =
  | { type: 'today' }
  | { type: 'reminders' }
  | { type: 'toOrder' }
  | { type: 'customer'; customerId: string }
  | { type: 'ticket'; ticketId: string }
  | { type: 'inventoryItem'; sku: string };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same ID. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** An ISO 8601 timestamp in the future. */
  triggerAt: string;
}

/** Local notifications. Without the permission, the system displays none of them. */
export interface Notifications extends PermissionGate {
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Returns the notifications that have not triggered yet, as they were scheduled. */
  listScheduled(): Promise<ScheduledNotification[]>;
  cancelScheduled(id: string): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the displayed ones. */
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` once for each tap, starting with an unhandled earlier tap such as the one that
   * launched the app. Subscribe when navigation is ready. Returns the unsubscribe function.
   */
  watchTaps(listener: (target: NotificationTarget) => void): () => void;
}
