/** An inclusive range of day numbers. */
export interface DayInterval {
  startDay: number;
  endDay: number;
}

/** Returns sorted, disjoint intervals. Overlapping and adjacent intervals are joined, and reversed ones dropped. */
export function mergeIntervals(intervals: readonly DayInterval[]): DayInterval[] {
  const sortedIntervals = intervals
    .filter((interval) => interval.startDay <= interval.endDay)
    .sort((first, second) => first.startDay - second.startDay);
  const mergedIntervals: DayInterval[] = [];
  let current: DayInterval | undefined;
  for (const { startDay, endDay } of sortedIntervals) {
    if (current && startDay <= current.endDay + 1) {
      if (endDay > current.endDay) current.endDay = endDay;
    } else {
      current = { startDay, endDay };
      mergedIntervals.push(current);
    }
  }
  return mergedIntervals;
}

/** Counts the days of `mergedIntervals` that lie within `bounds`. */
export function countDaysWithin(mergedIntervals: readonly DayInterval[], bounds: DayInterval): number {
  let dayCount = 0;
  for (const { startDay, endDay } of mergedIntervals) {
    if (endDay < bounds.startDay || startDay > bounds.endDay) continue;
    dayCount += Math.min(endDay, bounds.endDay) - Math.max(startDay, bounds.startDay) + 1;
  }
  return dayCount;
}
