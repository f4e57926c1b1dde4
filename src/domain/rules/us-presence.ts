import { type CalendarDate, MIN_DATE, fromDayNumber, getYearRange, toDayNumber } from '../dates/calendar-date';
import { type DayInterval, mergeIntervals } from '../dates/day-interval';
import { findLowestInteger } from './counting/binary-search';
import { type CountingWindow, getStartYear, getYearStartDay } from './counting/counting-window';
import { type DayCounter, createDayCounter } from './counting/day-counter';
import { type CountableStay, selectStays } from './counting/day-limit';
import { createWindowLimit } from './counting/window-limit';

export const US_THRESHOLD_DAY_COUNT = 183;
export const US_MIN_CURRENT_YEAR_DAY_COUNT = 31;

const CALENDAR_YEAR = { startMonth: 1, startDay: 1 };

/** The days in the tax year and in each of the two years before it. */
interface YearDayCounts {
  currentYearDayCount: number;
  priorYearDayCount: number;
  secondPriorYearDayCount: number;
}

export interface UsPresenceEvaluation extends YearDayCounts {
  /** Rounded to two decimals, for display only. */
  weightedTotal: number;
  isMet: boolean;
  /** The days that can be added to the tax year without meeting the test. Negative when it is met. */
  remainingDayCount: number;
  /** The date on which the counted days meet the test. Null when they do not. */
  metDate: CalendarDate | null;
  /** The first date on which the counted days plus continued presence meet it. Null when met, or after the year. */
  limitDate: CalendarDate | null;
}

interface UsPresenceOptions {
  today: CalendarDate;
  taxYear: number;
  /** Counts up to this date. Without it, every recorded day counts, and an ongoing stay runs to `today`. */
  referenceDate?: CalendarDate;
}

export function getCalendarYear(day: number): number {
  return getStartYear(day, CALENDAR_YEAR);
}

export function getCalendarYearDays(year: number): DayInterval {
  return { startDay: getYearStartDay(year, CALENDAR_YEAR), endDay: getYearStartDay(year + 1, CALENDAR_YEAR) - 1 };
}

/** Counts the calendar year of `day` up to `day`, and the whole of the two years before it. */
function countYears(day: number, countDays: DayCounter, addedDays?: DayInterval): YearDayCounts {
  const year = getCalendarYear(day);
  const startDay = getYearStartDay(year, CALENDAR_YEAR);
  const priorStartDay = getYearStartDay(year - 1, CALENDAR_YEAR);
  return {
    currentYearDayCount: countDays(startDay, day, addedDays),
    priorYearDayCount: countDays(priorStartDay, startDay - 1, addedDays),
    secondPriorYearDayCount: countDays(getYearStartDay(year - 2, CALENDAR_YEAR), priorStartDay - 1, addedDays),
  };
}

/** Returns the weighted total in sixths of a day. In floating point, 101 + 193/3 + 106/6 is less than 183. */
function getWeightedSixths(counts: YearDayCounts): number {
  return 6 * counts.currentYearDayCount + 2 * counts.priorYearDayCount + counts.secondPriorYearDayCount;
}

function getRemainingDayCount(counts: YearDayCounts): number {
  return Math.max(
    US_MIN_CURRENT_YEAR_DAY_COUNT - 1 - counts.currentYearDayCount,
    Math.floor((6 * US_THRESHOLD_DAY_COUNT - 1 - getWeightedSixths(counts)) / 6),
  );
}

const THREE_YEAR_WINDOW: CountingWindow = {
  maxDayCount: US_THRESHOLD_DAY_COUNT - 1,
  getStartDay: (day) => getYearStartDay(getCalendarYear(day) - 2, CALENDAR_YEAR),
  getPeriodEndDay: (day) => getCalendarYearDays(getCalendarYear(day)).endDay,
  getRemainingDayCount: (day, countDays, addedDays) => getRemainingDayCount(countYears(day, countDays, addedDays)),
};

/** Tests each date in its own calendar year. A day is over this limit when the test is met on it. */
export const US_PRESENCE_LIMIT = createWindowLimit(
  // The territories (PR, GU, VI, AS and MP) are not the United States for this test.
  { countryStartDates: new Map([['US', MIN_DATE]]), excludesPermitStays: false, countsMidnights: false },
  THREE_YEAR_WINDOW,
);

export function evaluateUsPresence(
  stays: readonly CountableStay[],
  { today, taxYear, referenceDate }: UsPresenceOptions,
): UsPresenceEvaluation {
  const { startDay, endDay } = getCalendarYearDays(taxYear);
  const evaluatedDate = referenceDate ?? today;
  const { countedStays } = selectStays(US_PRESENCE_LIMIT, stays, {
    fromDate: getYearRange(taxYear).startDate,
    openExitDate: evaluatedDate,
    untilDate: referenceDate,
  });
  const countDays = createDayCounter(mergeIntervals(countedStays));
  const isMetOn = (day: number, addedDays?: DayInterval): boolean =>
    THREE_YEAR_WINDOW.getRemainingDayCount(day, countDays, addedDays) < 0;

  const counts = countYears(endDay, countDays);
  const remainingDayCount = getRemainingDayCount(counts);
  const isMet = remainingDayCount < 0;
  const evaluatedDay = toDayNumber(evaluatedDate);
  const limitDay = findLowestInteger(evaluatedDay, endDay, (day) =>
    isMetOn(endDay, { startDay: evaluatedDay, endDay: day }),
  );
  return {
    ...counts,
    weightedTotal: Math.round((getWeightedSixths(counts) * 100) / 6) / 100,
    isMet,
    remainingDayCount,
    metDate: isMet ? fromDayNumber(findLowestInteger(startDay, endDay, (day) => isMetOn(day))) : null,
    limitDate: isMet || limitDay > endDay ? null : fromDayNumber(limitDay),
  };
}
