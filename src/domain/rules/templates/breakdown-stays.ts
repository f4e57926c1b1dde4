import { type DayInterval, mergeIntervals } from '../../dates/day-interval';
import type { Stay } from '../../stays/stay';
import { type CountedStay, type DayLimit, getUncountedDayCount, isExcludedByPermit } from '../counting/day-limit';
import type { BreakdownStay } from '../rule-breakdown';

/** Returns one row per stay, newest first. */
export function listBreakdownStays(limit: DayLimit, countedStays: readonly CountedStay<Stay>[]): BreakdownStay[] {
  return countedStays
    .map(({ stay, startDay, endDay }) => ({
      stay,
      dayCount: endDay - startDay + 1 - getUncountedDayCount(limit),
      isExcluded: isExcludedByPermit(limit, stay),
    }))
    .reverse();
}

/** Returns a note when the rows add up to more than the count, because they share days. */
export function explainSharedDays(limit: DayLimit, countedStays: readonly CountedStay<Stay>[]): string[] {
  const intervals = countedStays.map(({ startDay, endDay }) => ({
    startDay,
    endDay: endDay - getUncountedDayCount(limit),
  }));
  const hasSharedDays = sumLengths(intervals) > sumLengths(mergeIntervals(intervals));
  return hasSharedDays ? ['A day that belongs to two stays counts once.'] : [];
}

function sumLengths(intervals: readonly DayInterval[]): number {
  return intervals.reduce((sum, { startDay, endDay }) => sum + endDay - startDay + 1, 0);
}
