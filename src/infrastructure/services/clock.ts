import type { TimeZone } from '../../domain/dates/time-zone';

export interface Clock {
  /** Returns wall-clock milliseconds since the epoch. */
  getTimestamp(): number;
  /** Returns milliseconds on a clock that the user cannot change. Its origin differs between launches. */
  getMonotonicMs(): number;
  /** Returns a snapshot of the current time zone. Reuse it within one computation, because it is slow to create. */
  getTimeZone(): TimeZone;
}
