import type { WallClockTime } from '../dates/time-zone';
import type { TravelDocument } from '../documents/document';
import { getReminderDates, isReminderUpcoming } from '../documents/reminder-dates';
import type { Journal } from '../journal';
import type { DocumentReminder, ReminderPlan } from './planned-reminder';
import { buildReminderId } from './reminder-id';

/** Derives every expected reminder from `journal`, which is the result of `applyElapsedReminders` at `now`. */
export function planReminders(journal: Journal, now: WallClockTime): ReminderPlan {
  const statusesById = new Map(journal.reminders.map(({ id, status }) => [id, status]));
  // A time zone change can move the local time across REMINDER_HOUR in either direction. The row decides then, so
  // that a reminder is neither repeated nor dropped.
  const upcoming = journal.documents.flatMap(listDocumentReminders).filter(({ id, date }) => {
    const status = statusesById.get(id);
    return status === 'scheduled' || (status !== 'fired' && isReminderUpcoming(date, now));
  });
  upcoming.sort((first, second) => (first.date < second.date ? -1 : Number(first.date > second.date)));
  return { upcoming, alerts: [], notifiedStates: new Map() };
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
