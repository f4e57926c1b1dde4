import * as Notifications from 'expo-notifications';

import type { NotificationPermissionStatus, ReminderScheduler } from '../services/reminder-scheduler';

function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const deviceReminderScheduler: ReminderScheduler = {
  async schedule(id, fireAt, title, body) {
    if (!(await Notifications.getPermissionsAsync()).granted) return 'off';
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt },
    });
    return 'scheduled';
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
  getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),
  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      listener(notification.request.identifier),
    );
    return () => subscription.remove();
  },
  dismissDelivered: Notifications.dismissAllNotificationsAsync,
};
