import type { CalendarDate } from '../domain/dates/calendar-date';
import type { Application } from './application';

export function toLocalDate({ services }: Application, timestamp: number): CalendarDate {
  return services.clock.getTimeZone().toWallClockTime(timestamp).date;
}
