import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createTimeZone } from '../../domain/dates/time-zone';
import { deviceClock } from './device-clock';
import { deviceReminderScheduler } from './device-reminder-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[notificationHandler]] = Notifications.setNotificationHandler.mock.calls;

const NOW = Date.parse('2027-01-11T12:00:00Z');
const NINE_IN_TOKYO = Date.parse('2027-12-05T00:00:00Z');
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function buildResponse(identifier) {
  return { notification: { request: { identifier } } };
}

async function scheduleAndGetTrigger(fireAt) {
  await deviceReminderScheduler.schedule('id', fireAt, 'Title', 'Body');
  return Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(deviceClock, 'getTimestamp').mockReturnValue(NOW);
  jest.spyOn(deviceClock, 'getTimeZone').mockReturnValue(createTimeZone('Asia/Tokyo'));
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.HIGH });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

test('shows a notification that fires while the app is open', async () => {
  expect(await notificationHandler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('uses the reminder id as the request identifier', async () => {
  const result = await deviceReminderScheduler.schedule('id', NINE_IN_TOKYO, 'Title', 'Body');

  expect(result).toBe('scheduled');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: 'id', content: { title: 'Title', body: 'Body', sound: true } }),
  );
});

test('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });

  const result = await deviceReminderScheduler.schedule('id', NINE_IN_TOKYO, 'Title', 'Body');

  expect(result).toBe('off');
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('lists the identifiers of pending requests', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'first' },
    { identifier: 'second' },
  ]);

  expect(await deviceReminderScheduler.getScheduledIds()).toEqual(['first', 'second']);
});

test.each([
  ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['Android 13 with notifications disabled', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ['a grant', GRANTED, 'granted'],
])('maps the permission response of %s', async (_, response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceReminderScheduler.getPermissionStatus()).toBe(expectedStatus);
});

test('returns the status that follows the prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  });

  expect(await deviceReminderScheduler.requestPermission()).toBe('granted');
});

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('launch'));
  const listener = jest.fn();

  deviceReminderScheduler.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['launch']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports and clears a tap while the app is running', () => {
  const listener = jest.fn();
  deviceReminderScheduler.subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse('tapped'));

  expect(listener.mock.calls).toEqual([['tapped']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('removes the native listener on unsubscribe', () => {
  deviceReminderScheduler.subscribeToTaps(jest.fn())();

  expect(Notifications.addNotificationResponseReceivedListener.mock.results[0].value.remove).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('uses local date components, with a one-based month and no time zone', async () => {
    const trigger = await scheduleAndGetTrigger(NINE_IN_TOKYO);

    expect(trigger).toEqual({ type: 'calendar', year: 2027, month: 12, day: 5, hour: 9, minute: 0 });
  });

  test.each([-1000, 0, 4000])('uses the null trigger for a delay of %i ms', async (delayMs) => {
    expect(await scheduleAndGetTrigger(NOW + delayMs)).toBeNull();
  });

  test('creates no channel', async () => {
    await deviceReminderScheduler.requestPermission();

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
} else {
  test('uses a date trigger on the reminders channel', async () => {
    const trigger = await scheduleAndGetTrigger(NINE_IN_TOKYO);

    expect(trigger).toEqual({ type: 'date', date: NINE_IN_TOKYO, channelId: 'reminders' });
  });

  test.each([-1000, 0, 4000])('uses the channel trigger for a delay of %i ms', async (delayMs) => {
    expect(await scheduleAndGetTrigger(NOW + delayMs)).toEqual({ channelId: 'reminders' });
  });

  test('creates the channel before the prompt', async () => {
    await deviceReminderScheduler.requestPermission();

    const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelCallOrder).toBeLessThan(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]);
  });

  test('reports denied when the user has turned the channel off', async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });

    expect(await deviceReminderScheduler.getPermissionStatus()).toBe('denied');
  });
}
