import { type CalendarDate, buildDate } from './calendar-date';

const MS_PER_HOUR = 3_600_000;

export interface WallClockTime {
  date: CalendarDate;
  hour: number;
  minute: number;
}

/** Converts between timestamps (milliseconds since the epoch) and local time in one time zone. */
export interface TimeZone {
  toWallClockTime(timestamp: number): WallClockTime;
  toTimestamp(date: CalendarDate, hour: number): number;
  getUtcOffsetMs(timestamp: number): number;
}

/**
 * Creates the IANA zone `name`, or a snapshot of the system zone when `name` is undefined.
 * Hermes caches the UTC offset of `Date` until restart, whereas a new `Intl.DateTimeFormat` queries the platform.
 */
export function createTimeZone(name: string | undefined): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    ...(name && { timeZone: name }),
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });

  function toWallClockTime(timestamp: number): WallClockTime {
    const parts = formatter.formatToParts(timestamp);
    const getPart = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
    return {
      date: buildDate(getPart('year'), getPart('month'), getPart('day')),
      // With hour12 off, en-US formats the first hour of the day as 24.
      hour: getPart('hour') % 24,
      minute: getPart('minute'),
    };
  }

  function getUtcOffsetMs(timestamp: number): number {
    const { date, hour, minute } = toWallClockTime(timestamp);
    return Date.parse(date) + hour * MS_PER_HOUR + minute * 60_000 - Math.floor(timestamp / 60_000) * 60_000;
  }

  function toTimestamp(date: CalendarDate, hour: number): number {
    const utcTimestamp = Date.parse(date) + hour * MS_PER_HOUR;
    // The second lookup corrects an estimate that fell on the other side of a daylight saving transition.
    const estimate = utcTimestamp - getUtcOffsetMs(utcTimestamp);
    return utcTimestamp - getUtcOffsetMs(estimate);
  }

  return { toWallClockTime, toTimestamp, getUtcOffsetMs };
}
