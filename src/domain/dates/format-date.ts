import { type CalendarDate, getDayOfMonth, getMonthNumber, getWeekdayIndex, getYear } from './calendar-date';

// Names are bundled because the output of Intl on Hermes varies by operating system.
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const SHORT_MONTH_NAMES = MONTH_NAMES.map((name) => name.slice(0, 3));
const SHORT_WEEKDAY_NAMES = WEEKDAY_NAMES.map((name) => name.slice(0, 3));

/** "11 Jan" */
export function formatDayMonth(date: CalendarDate): string {
  return `${getDayOfMonth(date)} ${SHORT_MONTH_NAMES[getMonthNumber(date) - 1]}`;
}

/** "11 Jan 2027" */
export function formatDate(date: CalendarDate): string {
  return `${formatDayMonth(date)} ${getYear(date)}`;
}

/** "11 Jan" within the year of `contextDate`, otherwise "11 Jan 2027". */
export function formatShortDate(date: CalendarDate, contextDate: CalendarDate): string {
  return getYear(date) === getYear(contextDate) ? formatDayMonth(date) : formatDate(date);
}

/** "Mon" */
export function formatWeekday(date: CalendarDate): string {
  return `${SHORT_WEEKDAY_NAMES[getWeekdayIndex(date)]}`;
}

/** "January 2027" */
export function formatMonthYear(date: CalendarDate): string {
  return `${MONTH_NAMES[getMonthNumber(date) - 1]} ${getYear(date)}`;
}

/** "10 – 30 Apr" or "20 Nov – 18 Dec". The year is omitted when both dates are in the year of `contextDate`. */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate, contextDate?: CalendarDate): string {
  if (getYear(startDate) !== getYear(endDate)) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  const endText = contextDate ? formatShortDate(endDate, contextDate) : formatDate(endDate);
  if (startDate === endDate) return endText;
  const isSameMonth = getMonthNumber(startDate) === getMonthNumber(endDate);
  return `${isSameMonth ? getDayOfMonth(startDate) : formatDayMonth(startDate)} – ${endText}`;
}
