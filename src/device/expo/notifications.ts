import { max } from 'date-fns/max';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications, ScheduledNotification } from '../notifications';
import { createPermissionGate } from './permission';

const CHANNEL_ID = 'alerts';
/** iOS truncates a trigger date to seconds and throws unless it is in the future. */
const MIN_TRIGGER_DELAY_MS = 2_000;

/** `triggerAt` is stored as data, because iOS reads a date trigger back as a time interval. */
type NotificationData = Partial<Pick<ScheduledNotification, 'target' | 'triggerAt'>>;

/** Android 13 shows its permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alerts and reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function submitRequest(
  { id, title, body, ...data }: LocalNotification | ScheduledNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

function getData({ content }: ExpoNotifications.NotificationRequest): NotificationData {
  return content.data ?? {};
}

/** The library's default handler displays a notification while the app is in the foreground. */
export const expoNotifications: Notifications = {
  ...createPermissionGate(
    () => ExpoNotifications.getPermissionsAsync(),
    async () => {
      await createChannel();
      return ExpoNotifications.requestPermissionsAsync();
    },
  ),

  showNotification: (notification) => submitRequest(notification, { channelId: CHANNEL_ID }),

  scheduleNotification: (notification) =>
    submitRequest(notification, {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: max([notification.triggerAt, Date.now() + MIN_TRIGGER_DELAY_MS]),
      channelId: CHANNEL_ID,
    }),

  async listScheduled() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.flatMap((request) => {
      const { target, triggerAt } = getData(request);
      if (!target || !triggerAt) return [];
      const { title, body } = request.content;
      return [{ id: request.identifier, title: title ?? '', body: body ?? '', target, triggerAt }];
    });
  },

  cancelScheduled: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

  async cancelAll() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
  },

  watchTaps(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the next subscriber would receive the same tap.
      ExpoNotifications.clearLastNotificationResponse();
      const { target } = getData(response.notification.request);
      if (target) listener(target);
    }
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
