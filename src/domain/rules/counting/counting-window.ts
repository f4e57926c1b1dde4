import { MS_PER_DAY } from '../../dates/calendar-date';
import type { DayInterval } from '../../dates/day-interval';
import type { DayCounter } from './day-counter';

const MEAN_YEAR_DAY_COUNT = 365.2425;

/** The days that are counted against a maximum on any given day. */
export interface CountingWindow {
  maxDayCount: number;
  /** The earliest day that affects the count on `day`. */
  getStartDay(day: number): number;
  /** The last day before the count resets, or Infinity when it never does. */
  getPeriodEndDay(day: number): number;
  getRemainingDayCount(day: number, countDays: DayCounter, addedDays?: DayInterval): number;
}

interface YearStart {
  /** 1 to 12. */
  startMonth: number;
  startDay: number;
}

export function getYearStartDay(year: number, { startMonth, startDay }: YearStart): number {
  return Date.UTC(year, startMonth - 1, startDay) / MS_PER_DAY;
}

/** Returns the calendar year of the latest `yearStart` on or before `day`. */
export function getStartYear(day: number, yearStart: YearStart): number {
  let year = 1971 + Math.floor(day / MEAN_YEAR_DAY_COUNT);
  while (getYearStartDay(year, yearStart) > day) year--;
  return year;
}

export function createRollingWindow(maxDayCount: number, windowDayCount: number): CountingWindow {
  return {
    maxDayCount,
    getStartDay: (day) => day - windowDayCount + 1,
    getPeriodEndDay: () => Infinity,
    getRemainingDayCount: (day, countDays, addedDays) =>
      maxDayCount - countDays(day - windowDayCount + 1, day, addedDays),
  };
}

export function createAnnualWindow(maxDayCount: number, yearStart: YearStart): CountingWindow {
  const getStartDay = (day: number): number => getYearStartDay(getStartYear(day, yearStart), yearStart);
  return {
    maxDayCount,
    getStartDay,
    getPeriodEndDay: (day) => getYearStartDay(getStartYear(day, yearStart) + 1, yearStart) - 1,
    getRemainingDayCount: (day, countDays, addedDays) => maxDayCount - countDays(getStartDay(day), day, addedDays),
  };
}
