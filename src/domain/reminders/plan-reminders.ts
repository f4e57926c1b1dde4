import type { WallClockTime } from '../dates/time-zone';
import type { TravelDocument } from '../documents/document';
import { getReminderDates, isReminderUpcoming } from '../documents/reminder-dates';
import type { Journal } from '../journal';
import { type RuleStatus, isWorseStatus } from '../rules/rule-status';
import { listEnabledRules } from '../rules/rule-templates';
import { getWorstStatus } from './notified-state';
import type { DocumentReminder, PlannedReminder, ReminderPlan, RuleReminder } from './planned-reminder';
import { buildReminderId } from './reminder-id';
import { getRuleOutlook } from './rule-outlook';

/** Derives every expected reminder from `journal`, which is the result of `applyElapsedReminders` at `now`. */
export function planReminders(journal: Journal, now: Pick<WallClockTime, 'date' | 'hour'>): ReminderPlan {
  const rowStatusesById = new Map(journal.reminders.map(({ id, status }) => [id, status]));

  // A time zone change can move the local time across REMINDER_HOUR in either direction. The row decides then, so
  // that a reminder is neither repeated nor dropped.
  function isUpcoming({ id, date }: PlannedReminder): boolean {
    const rowStatus = rowStatusesById.get(id);
    return rowStatus === 'scheduled' || (rowStatus !== 'fired' && isReminderUpcoming(date, now));
  }

  const upcoming: PlannedReminder[] = [];
  const alerts: RuleReminder[] = [];
  const notifiedStatuses = new Map<string, RuleStatus>();

  for (const rule of listEnabledRules(journal.ruleInstances)) {
    const { alert, reminders } = getRuleOutlook(rule, journal.stays, now.date);
    const ruleReminders = reminders.filter(isUpcoming);
    upcoming.push(...ruleReminders);

    const status = alert?.status ?? 'green';
    const notifiedStatus = getWorstStatus([rule.lastNotifiedState]);
    notifiedStatuses.set(rule.id, isWorseStatus(notifiedStatus, status) ? status : notifiedStatus);
    const isDueLaterToday = ruleReminders.some((reminder) => reminder.date === now.date && reminder.status === status);
    if (alert && isWorseStatus(status, notifiedStatus) && !isDueLaterToday) alerts.push(alert);
  }

  upcoming.push(...journal.documents.flatMap(listDocumentReminders).filter(isUpcoming));
  upcoming.sort((first, second) => (first.date < second.date ? -1 : Number(first.date > second.date)));
  return { upcoming, alerts, notifiedStatuses };
}

function listDocumentReminders(travelDocument: TravelDocument): DocumentReminder[] {
  const { id: sourceId, title: documentTitle } = travelDocument;
  return getReminderDates(travelDocument).map(({ date, offsetDays }) => ({
    id: buildReminderId({ sourceType: 'document', sourceId, date, threshold: String(offsetDays) }),
    sourceType: 'document',
    sourceId,
    date,
    documentTitle,
    offsetDays,
  }));
}
