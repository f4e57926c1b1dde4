import { isReminderUpcoming } from '../../domain/documents/reminder-dates';
import type { Journal, JournalChanges } from '../../domain/journal';
import { formatReminder } from '../../domain/reminders/format-reminder';
import { toNotifiedState } from '../../domain/reminders/notified-state';
import { planReminders } from '../../domain/reminders/plan-reminders';
import type { PlannedReminder } from '../../domain/reminders/planned-reminder';
import type { Reminder } from '../../domain/reminders/reminder';
import { applyElapsedReminders, areRowsEqual, diffRows } from '../../domain/reminders/reminder-rows';
import type { RuleStatus } from '../../domain/rules/rule-status';
import type { ReminderScheduler } from '../../infrastructure/services/reminder-scheduler';
import type { Application } from '../application';
import { commitChanges, getJournal } from '../journal-store';
import { type ReminderClock, createReminderClock } from './reminder-clock';
import { getReminderStore } from './reminder-store';

// iOS retains at most 64 pending notification requests.
const MAX_SCHEDULED_COUNT = 60;

export interface ReconcilerState {
  /** False until every request has been made again: Android still lists a request whose alarm it has cancelled. */
  areRequestsTrusted: boolean;
  /** True from the time the lock is turned on until the notifications that name records have been removed. */
  isDismissalPending: boolean;
  /** Null when the time zone may have changed. */
  reminderClock: ReminderClock | null;
}

/** Makes the system's notification requests and the reminder rows match the plan. Calls must not overlap. */
export async function reconcileReminders(application: Application, state: ReconcilerState): Promise<void> {
  const { clock, reminderScheduler } = application.services;
  const permissionStatus = await reminderScheduler.getPermissionStatus();
  const requestIds = new Set(await reminderScheduler.getScheduledIds());
  const isGranted = permissionStatus === 'granted';

  const { areRequestsTrusted, isDismissalPending } = state;
  const reminderClock = (state.reminderClock ??= createReminderClock(clock));
  const timestamp = clock.getTimestamp();
  const now = reminderClock.toWallClockTime(timestamp);
  const journal = applyElapsedReminders(getJournal(application), timestamp, isGranted);
  const plan = planReminders(journal, now);
  getReminderStore(application).setState({ permissionStatus, plan });

  const storedRowsById = new Map(journal.reminders.map((row) => [row.id, row]));
  const firedRows = journal.reminders.filter(({ status }) => status === 'fired');
  const upcomingRows = plan.upcoming.slice(0, isGranted ? MAX_SCHEDULED_COUNT : 0).map((reminder) => {
    // A pending reminder whose local time was skipped by a time zone change keeps its instant.
    const skippedRow = isReminderUpcoming(reminder.date, now) ? undefined : storedRowsById.get(reminder.id);
    return buildRow(reminder, skippedRow?.fireAt ?? reminderClock.getFireAt(reminder.date), journal);
  });

  // Android can deliver an hour late, so the request of a fired row is left to run unless its text must be removed.
  const retainedIds = new Set([...upcomingRows, ...(isDismissalPending ? [] : firedRows)].map(({ id }) => id));
  for (const id of requestIds) {
    if (!retainedIds.has(id)) await cancelRequest(reminderScheduler, id);
  }

  const rowsById = new Map(firedRows.map((row) => [row.id, row]));
  for (const row of upcomingRows) {
    const isCurrent = areRequestsTrusted && requestIds.has(row.id) && areRowsEqual(storedRowsById.get(row.id), row);
    const isScheduled = isCurrent || (await scheduleRequest(reminderScheduler, row));
    rowsById.set(row.id, isScheduled ? row : { ...row, status: 'cancelled' });
  }
  state.areRequestsTrusted = true;

  if (isDismissalPending) {
    await reminderScheduler.dismissDelivered();
    state.isDismissalPending = false;
  }

  const notifiedStatuses = new Map(plan.notifiedStatuses);
  for (const alert of isGranted ? plan.alerts : []) {
    const row = buildRow(alert, timestamp, journal);
    const isDelivered = await scheduleRequest(reminderScheduler, row);
    rowsById.set(row.id, { ...row, status: isDelivered ? 'fired' : 'cancelled' });
    if (isDelivered) notifiedStatuses.set(alert.sourceId, alert.status);
  }

  await commitResult(application, [...rowsById.values()], notifiedStatuses);
}

function buildRow(reminder: PlannedReminder, fireAt: number, { settings }: Journal): Reminder {
  const { id, sourceType, sourceId } = reminder;
  const { title, body } = formatReminder(reminder, settings.lockEnabled);
  return { id, sourceType, sourceId, fireAt, notificationId: id, status: 'scheduled', title, body };
}

/** Resolves to false when the scheduler refuses or rejects. An earlier request with the same id is then cancelled. */
async function scheduleRequest(scheduler: ReminderScheduler, { id, fireAt, title, body }: Reminder): Promise<boolean> {
  const result = await scheduler.schedule(id, fireAt, title, body).catch(() => 'failed');
  if (result !== 'scheduled') await cancelRequest(scheduler, id);
  return result === 'scheduled';
}

/** A request that cannot be cancelled stays in `getScheduledIds`, so the next reconciliation tries again. */
function cancelRequest(scheduler: ReminderScheduler, id: string): Promise<void> {
  return scheduler.cancel(id).catch(() => undefined);
}

async function commitResult(
  application: Application,
  rows: readonly Reminder[],
  notifiedStatuses: ReadonlyMap<string, RuleStatus>,
): Promise<void> {
  // The user may have edited a rule since it was planned, so only lastNotifiedState is written to the current one.
  function buildChanges({ reminders, ruleInstances }: Journal): JournalChanges {
    const upserted = ruleInstances.flatMap((rule) => {
      const status = notifiedStatuses.get(rule.id);
      const lastNotifiedState = status ? toNotifiedState(status) : rule.lastNotifiedState;
      return lastNotifiedState === rule.lastNotifiedState ? [] : { ...rule, lastNotifiedState };
    });
    return { reminders: diffRows(reminders, rows), ruleInstances: upserted.length > 0 ? { upserted } : undefined };
  }

  const { reminders, ruleInstances } = buildChanges(getJournal(application));
  if (reminders ?? ruleInstances) await commitChanges(application, buildChanges);
}
