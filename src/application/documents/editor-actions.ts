import type { CalendarDate } from '../../domain/dates/calendar-date';
import type { DocumentFields } from '../../domain/documents/document';
import { getReminderDates, isReminderUpcoming } from '../../domain/documents/reminder-dates';
import type { Application } from '../application';

export function getUpcomingReminderDates(
  { services: { clock } }: Application,
  fields: Pick<DocumentFields, 'expiryDate' | 'reminderOffsetsDays'>,
): CalendarDate[] {
  const now = clock.getTimeZone().toWallClockTime(clock.getTimestamp());
  return getReminderDates(fields)
    .map(({ date }) => date)
    .filter((date) => isReminderUpcoming(date, now));
}

export function copyDocumentNumber({ services }: Application, number: string): Promise<void> {
  return services.systemActions.copyText(number.trim());
}
