import type { CalendarDate } from '../dates/calendar-date';
import { formatDateRange, formatShortDate } from '../dates/format-date';
import { type StayDates, isPlannedStay } from './stay';

/** "10 – 30 Apr", "Since 18 Dec 2026" or "From 10 Apr". The year of `contextDate` is omitted. */
export function formatStayDates(stay: StayDates, today: CalendarDate, contextDate = today): string {
  if (stay.exitDate !== null) return formatDateRange(stay.entryDate, stay.exitDate, contextDate);
  return `${isPlannedStay(stay, today) ? 'From' : 'Since'} ${formatShortDate(stay.entryDate, contextDate)}`;
}
