import type { CalendarDate } from '../../src/domain/dates/calendar-date';
import { type TimeZone, createTimeZone } from '../../src/domain/dates/time-zone';
import type { Clock } from '../../src/infrastructure/services/clock';

/** A clock that moves only when told to. It starts at noon on `today` in `timeZoneName`. */
export class FakeClock implements Clock {
  /** Assigning it simulates the user changing the clock: monotonic time is unaffected. */
  timestamp: number;
  private monotonicMs = 0;

  constructor(
    today: CalendarDate,
    public timeZoneName = 'UTC',
  ) {
    this.timestamp = this.getTimeZone().toTimestamp(today, 12);
  }

  getTimestamp(): number {
    return this.timestamp;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getTimeZone(): TimeZone {
    return createTimeZone(this.timeZoneName);
  }

  advanceBy(durationMs: number): void {
    this.timestamp += durationMs;
    this.monotonicMs += durationMs;
  }

  advanceTo(date: CalendarDate, hour = 12): void {
    this.advanceBy(this.getTimeZone().toTimestamp(date, hour) - this.timestamp);
  }
}
