import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getDayOfMonth, getMonthNumber, getYear } from '../../domain/dates/calendar-date';
import type { NotificationPermissionStatus, ReminderScheduler } from '../services/reminder-scheduler';
import { deviceClock } from './device-clock';

const IS_ANDROID = Platform.OS === 'android';
const CHANNEL_ID = 'reminders';
// Neither platform delivers a request whose time has passed when it reaches the native scheduler.
const MIN_DELAY_MS = 5000;

// Without a handler, a notification that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channel if it is missing. Resolves to true when the user has turned the channel off. */
async function isChannelBlocked(): Promise<boolean> {
  if (!IS_ANDROID) return false;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Expiring documents and day limits',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermissionStatus(): Promise<NotificationPermissionStatus> {
  if (await isChannelBlocked()) return 'denied';
  // Android 13 reports the status `denied` before the first prompt, and `granted: true` with that status when the
  // runtime permission is held but notifications are disabled.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function buildTrigger(fireAt: number): Notifications.NotificationTriggerInput {
  const { DATE, CALENDAR } = Notifications.SchedulableTriggerInputTypes;
  const isImmediate = fireAt < deviceClock.getTimestamp() + MIN_DELAY_MS;
  if (IS_ANDROID) return isImmediate ? { channelId: CHANNEL_ID } : { type: DATE, date: fireAt, channelId: CHANNEL_ID };
  if (isImmediate) return null;
  // Date components without a time zone are matched against local time, whereas DATE is a fixed instant.
  const { date, hour, minute } = deviceClock.getTimeZone().toWallClockTime(fireAt);
  return { type: CALENDAR, year: getYear(date), month: getMonthNumber(date), day: getDayOfMonth(date), hour, minute };
}

export const deviceReminderScheduler: ReminderScheduler = {
  pausesUnusedApps: IS_ANDROID,
  async schedule(id, fireAt, title, body) {
    if ((await getPermissionStatus()) !== 'granted') return 'off';
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: buildTrigger(fireAt),
    });
    return 'scheduled';
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
  async getScheduledIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },
  getPermissionStatus,
  async requestPermission() {
    if (await isChannelBlocked()) return 'denied';
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
    return getPermissionStatus();
  },
  subscribeToTaps(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      // The library retains the last response, and would report it again to the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
  dismissDelivered: Notifications.dismissAllNotificationsAsync,
};
