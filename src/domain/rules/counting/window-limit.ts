import { type DayInterval, mergeIntervals } from '../../dates/day-interval';
import type { CountingWindow } from './counting-window';
import { createDayCounter } from './day-counter';
import { type DayLimit, type DayUsage, type LimitScope, type UsageSegment, getUncountedDayCount } from './day-limit';

/** Creates a limit on the distinct days within a rolling or annual window. */
export function createWindowLimit(scope: LimitScope, window: CountingWindow): DayLimit {
  // When midnights are counted, presence on a day means that the previous day has counted.
  const lagDayCount = getUncountedDayCount(scope);

  function toCountedDays(stay: DayInterval): DayInterval {
    return lagDayCount === 0 ? stay : { startDay: stay.startDay, endDay: stay.endDay - lagDayCount };
  }

  function splitIntoSegments(countedIntervals: readonly DayInterval[]): UsageSegment[] {
    const segments: UsageSegment[] = [];
    for (const interval of countedIntervals) {
      let { startDay } = interval;
      while (startDay <= interval.endDay) {
        const endDay = Math.min(interval.endDay, window.getPeriodEndDay(startDay));
        segments.push({
          startDay,
          endDay: endDay + lagDayCount,
          dependencyStartDay: window.getStartDay(startDay),
        });
        startDay = endDay + 1;
      }
    }
    return segments;
  }

  function createUsage(stays: readonly DayInterval[]): DayUsage {
    const countedIntervals = mergeIntervals(stays.map(toCountedDays));
    const countDays = createDayCounter(countedIntervals);
    return {
      segments: splitIntoSegments(countedIntervals),
      getRemainingDayCount: (day, addedStay) =>
        window.getRemainingDayCount(day - lagDayCount, countDays, addedStay && toCountedDays(addedStay)),
      isOverLimit(day, addedStay) {
        // The midnight before an entry is not part of the stay.
        if (scope.countsMidnights && day === addedStay?.startDay) return false;
        const countedDay = day - lagDayCount;
        const addedDays = addedStay && toCountedDays(addedStay);
        return (
          window.getRemainingDayCount(countedDay, countDays, addedDays) < 0 &&
          countDays(countedDay, countedDay, addedDays) > 0
        );
      },
    };
  }

  return {
    ...scope,
    maxDayCount: window.maxDayCount,
    getWindowStartDay(day) {
      const countedDay = day - lagDayCount;
      // A period begins on its first day, although the latest midnight belongs to the previous period.
      return window.getPeriodEndDay(countedDay) < day ? day : window.getStartDay(countedDay);
    },
    createUsage: ({ countedStays }) => createUsage(countedStays),
  };
}
