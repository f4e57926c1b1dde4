import { type CalendarDate, type DateRange, MIN_DATE, fromDayNumber } from '../../dates/calendar-date';
import { type DayInterval, mergeIntervals } from '../../dates/day-interval';
import { findLowestInteger } from './binary-search';
import { type CountableStay, type DayLimit, type DayUsage, type UsageSegment, selectStays } from './day-limit';

/** Returns the first day of `segment` that is over the limit, or the day after the segment when none is. */
export function findSegmentOverstayDay(usage: DayUsage, segment: UsageSegment): number {
  // Passing the segment selects its own visit on a date that two visits share.
  const isOverLimit = (day: number): boolean => usage.isOverLimit(day, segment);
  if (!isOverLimit(segment.endDay)) return segment.endDay + 1;
  return findLowestInteger(segment.startDay, segment.endDay, isOverLimit);
}

export function findOverstayIntervals(usage: DayUsage): DayInterval[] {
  return mergeIntervals(
    usage.segments.map((segment) => ({ startDay: findSegmentOverstayDay(usage, segment), endDay: segment.endDay })),
  );
}

/** Returns every run of recorded days, past or planned, that is over `limit`. An ongoing stay ends on `today`. */
export function findOverstays(limit: DayLimit, stays: readonly CountableStay[], today: CalendarDate): DateRange[] {
  const usage = limit.createUsage(selectStays(limit, stays, { fromDate: MIN_DATE, openExitDate: today }));
  return findOverstayIntervals(usage).map(({ startDay, endDay }) => ({
    startDate: fromDayNumber(startDay),
    endDate: fromDayNumber(endDay),
  }));
}

/** Returns the first of `days` that is over the limit when `addedStay` is counted too. */
export function findFirstOverstayDay(usage: DayUsage, days: DayInterval, addedStay: DayInterval): number | null {
  for (let day = days.startDay; day <= days.endDay; day++) {
    if (usage.isOverLimit(day, addedStay)) return day;
  }
  return null;
}
