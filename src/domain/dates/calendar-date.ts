/** A date without a time or time zone, formatted `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

/** An inclusive range of dates. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const MS_PER_DAY = 86_400_000;
export const MIN_DATE: CalendarDate = '1900-01-01';
export const MAX_FUTURE_YEAR_COUNT = 100;

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the number of days since 1970-01-01. ECMAScript parses a date-only string as UTC. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Checks the components itself, because `Date.parse` rolls 2027-02-30 over, and on Hermes also 2027-13-01. */
export function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  const month = getMonthNumber(text);
  const day = getDayOfMonth(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(getYear(text), month);
}

function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / MS_PER_DAY;
}

/** Formats the components without validating them. `month` is 1 to 12. */
export function buildDate(year: number, month: number, day: number): CalendarDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January to 12 for December. */
export function getMonthNumber(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getYearRange(year: number): DateRange {
  return { startDate: buildDate(year, 1, 1), endDate: buildDate(year, 12, 31) };
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps the day to the length of the target month: one month after 31 January is the end of February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const monthEnd = new Date(Date.UTC(getYear(date), getMonthNumber(date) + monthCount, 0));
  const day = Math.min(getDayOfMonth(date), monthEnd.getUTCDate());
  return buildDate(monthEnd.getUTCFullYear(), monthEnd.getUTCMonth() + 1, day);
}

export function addYears(date: CalendarDate, yearCount: number): CalendarDate {
  return addMonths(date, yearCount * 12);
}

/** Returns `endDate - startDate` in days, which is negative when `endDate` is earlier. */
export function getDayDifference(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Counts both `startDate` and `endDate`. Returns 0 for a reversed range. */
export function countDays(startDate: CalendarDate, endDate: CalendarDate): number {
  return Math.max(0, getDayDifference(startDate, endDate) + 1);
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** Returns the latest date that an exit or expiry field accepts. */
export function getMaxDate(today: CalendarDate): CalendarDate {
  return addYears(today, MAX_FUTURE_YEAR_COUNT);
}
