import { watchReminders } from '../src/application/reminders/reminder-reconciler';
import { createTestServices, launchTestApplication } from './node/create-test-services';

/** Lets every deferred reconciliation run. Requires fake timers. */
export function flushReconciliation() {
  return jest.advanceTimersByTimeAsync(200);
}

/** Launches the application layer on `services` and reconciles. Calling it again is a relaunch. */
export async function launchAndWatch(services) {
  const application = await launchTestApplication(services);
  const stopWatching = watchReminders(application);
  await flushReconciliation();
  return { application, services, scheduler: services.reminderScheduler, stopWatching };
}

/** Seeds a journal from `options` (see `TestOptions`) and calls `launchAndWatch`. */
export async function startWatching({ permissionStatus = 'granted', ...options } = {}) {
  const services = await createTestServices(options);
  services.reminderScheduler.permissionStatus = permissionStatus;
  return launchAndWatch(services);
}

/** Brings the app to the foreground, at `hour` on `date` when one is given, and reconciles. */
export async function resumeApp({ appLifecycle, clock }, date, hour) {
  appLifecycle.setState('background');
  if (date) clock.advanceTo(date, hour);
  appLifecycle.setState('active');
  await flushReconciliation();
}

/** Returns the local time of each notification, as "2027-01-21 09:00". */
export function formatFireTimes({ clock }, notifications) {
  const timeZone = clock.getTimeZone();
  return notifications.map(({ fireAt }) => {
    const { date, hour, minute } = timeZone.toWallClockTime(fireAt);
    return `${date} ${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
  });
}

export function getScheduledTimes(services) {
  return formatFireTimes(services, services.reminderScheduler.getScheduled());
}
