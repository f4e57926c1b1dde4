import type { CalendarDate } from '../../domain/dates/calendar-date';
import type { WallClockTime } from '../../domain/dates/time-zone';
import { REMINDER_HOUR } from '../../domain/documents/reminder-dates';
import type { Clock } from '../../infrastructure/services/clock';

/** Time conversions in one snapshot of the time zone. Each date is converted once, because Intl is slow on Hermes. */
export interface ReminderClock {
  toWallClockTime(timestamp: number): WallClockTime;
  /** Returns the timestamp of `REMINDER_HOUR` on `date`. */
  getFireAt(date: CalendarDate): number;
}

export function createReminderClock(clock: Clock): ReminderClock {
  const timeZone = clock.getTimeZone();
  const timestampsByDate = new Map<CalendarDate, number>();
  return {
    toWallClockTime: timeZone.toWallClockTime,
    getFireAt(date) {
      const fireAt = timestampsByDate.get(date) ?? timeZone.toTimestamp(date, REMINDER_HOUR);
      timestampsByDate.set(date, fireAt);
      return fireAt;
    },
  };
}
