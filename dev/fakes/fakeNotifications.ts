import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
  ScheduledNotification,
} from '../../src/device/notifications';
import { FakePermissionGate } from './fakePermissionGate';

type TapListener = (target: NotificationTarget) => void;

export class FakeNotifications extends FakePermissionGate implements Notifications {
  /** Every notification that was displayed, in order. */
  readonly shown: LocalNotification[] = [];
  readonly scheduled = new Map<string, ScheduledNotification>();
  private readonly listeners = new Set<TapListener>();
  private unhandledTarget: NotificationTarget | null = null;

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') this.shown.push(notification);
  }

  async scheduleNotification(notification: ScheduledNotification): Promise<void> {
    this.scheduled.set(notification.id, notification);
  }

  async listScheduled(): Promise<ScheduledNotification[]> {
    return [...this.scheduled.values()];
  }

  async cancelScheduled(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.scheduled.clear();
  }

  watchTaps(listener: TapListener): () => void {
    this.listeners.add(listener);
    if (this.unhandledTarget) listener(this.unhandledTarget);
    this.unhandledTarget = null;
    return () => this.listeners.delete(listener);
  }

  /** Without a listener, this simulates the tap that launches the app. */
  emitTap(target: NotificationTarget): void {
    if (this.listeners.size === 0) this.unhandledTarget = target;
    this.listeners.forEach((listener) => listener(target));
  }
}
