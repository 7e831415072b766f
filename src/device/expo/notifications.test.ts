import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ScheduledNotification } from '../notifications';
import { expoNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = ExpoNotifications as unknown as Record<keyof typeof ExpoNotifications, jest.Mock>;

const BIRTHDAY: ScheduledNotification = {
  id: 'dates:2027-03-10',
  title: 'Birthday today',
  body: 'Priya Chandra',
  target: { type: 'today' },
  triggerAt: '2027-03-10T15:00:00.000Z',
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date('2027-03-01T00:00:00.000Z') });
  library.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
});

it('treats the "denied" status of a fresh Android install as requestable', async () => {
  expect(await expoNotifications.getPermission()).toBe('requestable');
});

it('creates the channel before the prompt, on Android only', async () => {
  let channelCount = -1;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = library.setNotificationChannelAsync.mock.calls.length;
    return { granted: true, canAskAgain: true };
  });
  await expoNotifications.requestPermission();
  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

it('schedules a one-off date trigger that carries the channel', async () => {
  await expoNotifications.scheduleNotification(BIRTHDAY);
  expect(library.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'dates:2027-03-10',
    trigger: { type: 'date', date: new Date('2027-03-10T15:00:00.000Z'), channelId: 'alerts' },
  });
});

it('postpones a trigger date that iOS would truncate into the past', async () => {
  jest.setSystemTime(new Date('2027-03-10T14:59:59.900Z'));
  await expoNotifications.scheduleNotification(BIRTHDAY);
  expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toEqual(
    new Date('2027-03-10T15:00:01.900Z'),
  );
});

it('lists a notification as it was scheduled when iOS reports an interval trigger', async () => {
  await expoNotifications.scheduleNotification(BIRTHDAY);
  const [request] = library.scheduleNotificationAsync.mock.lastCall;
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { type: 'timeInterval', seconds: 60 } },
  ]);
  expect(await expoNotifications.listScheduled()).toEqual([BIRTHDAY]);
});

it('delivers the tap that launched the app to the first subscriber only', () => {
  const request = { content: { data: { target: { type: 'toOrder' } } } };
  library.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  expoNotifications.watchTaps(listener);
  expoNotifications.watchTaps(listener);
  expect(listener.mock.calls).toEqual([[{ type: 'toOrder' }]]);
});
