import {
  type CalendarDate,
  type DateRange,
  addDays,
  addMonths,
  buildDate,
  getDayOfMonth,
  getMonthNumber,
  getWeekdayIndex,
  getYear,
} from '../dates/calendar-date';

const DAYS_PER_WEEK = 7;

export function getMonthRange(date: CalendarDate): DateRange {
  const startDate = buildDate(getYear(date), getMonthNumber(date), 1);
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

/** Returns the first date of each month that `range` touches. */
export function listMonthStartDates(range: DateRange): CalendarDate[] {
  const startDates: CalendarDate[] = [];
  for (let date = getMonthRange(range.startDate).startDate; date <= range.endDate; date = addMonths(date, 1)) {
    startDates.push(date);
  }
  return startDates;
}

/** Returns the month of `date` as weeks from Monday to Sunday, with null for the dates of other months. */
export function buildMonthWeeks(date: CalendarDate): (CalendarDate | null)[][] {
  const { startDate, endDate } = getMonthRange(date);
  const leadingCellCount = getWeekdayIndex(startDate);
  const dayCount = getDayOfMonth(endDate);
  return Array.from({ length: Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK) }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, weekdayIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addDays(startDate, dayIndex) : null;
    }),
  );
}
