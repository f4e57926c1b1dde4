import type { CalendarDate } from '../dates/calendar-date';
import type { Reminder } from './reminder';

export interface ReminderKey extends Pick<Reminder, 'sourceType' | 'sourceId'> {
  date: CalendarDate;
  /** The offset in days for a document, or the status for a rule. */
  threshold: string;
}

// sourceId is last because it is the only component that can contain a colon.
const REMINDER_ID_PATTERN = /^(document|rule):([^:]+):([^:]+):(.+)$/s;

/** The id is also the notification identifier, so a tap resolves to its record without a reminder row. */
export function buildReminderId({ sourceType, date, threshold, sourceId }: ReminderKey): string {
  return `${sourceType}:${date}:${threshold}:${sourceId}`;
}

export function parseReminderId(id: string): ReminderKey | null {
  const [, sourceType, date, threshold, sourceId] = REMINDER_ID_PATTERN.exec(id) ?? [];
  if (!date || !threshold || !sourceId) return null;
  return { sourceType: sourceType === 'rule' ? 'rule' : 'document', date, threshold, sourceId };
}
