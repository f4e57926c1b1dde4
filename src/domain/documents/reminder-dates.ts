import { type CalendarDate, fromDayNumber, toDayNumber } from '../dates/calendar-date';
import type { WallClockTime } from '../dates/time-zone';
import { parseWholeNumber } from '../text/parse-whole-number';
import { type DocumentFields, MAX_REMINDER_OFFSET_DAYS } from './document';

/** The local hour at which a reminder fires. */
export const REMINDER_HOUR = 9;

interface ReminderDate {
  offsetDays: number;
  date: CalendarDate;
}

/** Returns one date for each distinct offset, past ones included, earliest first. Empty without an `expiryDate`. */
export function getReminderDates({
  expiryDate,
  reminderOffsetsDays,
}: Pick<DocumentFields, 'expiryDate' | 'reminderOffsetsDays'>): ReminderDate[] {
  if (expiryDate === null) return [];
  const expiryDay = toDayNumber(expiryDate);
  return normalizeOffsets(reminderOffsetsDays).map((offsetDays) => ({
    offsetDays,
    date: fromDayNumber(expiryDay - offsetDays),
  }));
}

/** Removes duplicates and sorts in descending order. */
export function normalizeOffsets(offsetsDays: readonly number[]): number[] {
  return [...new Set(offsetsDays)].sort((first, second) => second - first);
}

/** A reminder dated today is upcoming only before `REMINDER_HOUR`. */
export function isReminderUpcoming(date: CalendarDate, now: Pick<WallClockTime, 'date' | 'hour'>): boolean {
  return date > now.date || (date === now.date && now.hour < REMINDER_HOUR);
}

/** Returns null unless `text` is an integer from 0 to `MAX_REMINDER_OFFSET_DAYS`. */
export function parseOffsetDays(text: string): number | null {
  const offsetDays = parseWholeNumber(text);
  return offsetDays <= MAX_REMINDER_OFFSET_DAYS ? offsetDays : null;
}
