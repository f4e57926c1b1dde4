import type { DayInterval } from '../../dates/day-interval';

/** Counts the distinct days from `startDay` to `endDay` that are recorded or within `addedDays`. */
export type DayCounter = (startDay: number, endDay: number, addedDays?: DayInterval) => number;

/** Builds prefix sums over the span of `mergedIntervals`, so that each count takes constant time. */
export function createDayCounter(mergedIntervals: readonly DayInterval[]): DayCounter {
  const firstDay = mergedIntervals[0]?.startDay ?? 0;
  const spanLength = (mergedIntervals.at(-1)?.endDay ?? -1) - firstDay + 1;
  const prefixSums = new Int32Array(spanLength);
  let totalDayCount = 0;
  let index = 0;
  for (const { startDay, endDay } of mergedIntervals) {
    prefixSums.fill(totalDayCount, index, startDay - firstDay);
    for (index = startDay - firstDay; index <= endDay - firstDay; index++) prefixSums[index] = ++totalDayCount;
  }

  function countRecordedDaysUntil(day: number): number {
    if (day < firstDay) return 0;
    return day - firstDay < spanLength ? (prefixSums[day - firstDay] ?? 0) : totalDayCount;
  }

  return (startDay, endDay, addedDays) => {
    const recordedDayCount = countRecordedDaysUntil(endDay) - countRecordedDaysUntil(startDay - 1);
    if (!addedDays) return recordedDayCount;
    const addedStartDay = addedDays.startDay > startDay ? addedDays.startDay : startDay;
    const addedEndDay = addedDays.endDay < endDay ? addedDays.endDay : endDay;
    if (addedStartDay > addedEndDay) return recordedDayCount;
    const sharedDayCount = countRecordedDaysUntil(addedEndDay) - countRecordedDaysUntil(addedStartDay - 1);
    return recordedDayCount + (addedEndDay - addedStartDay + 1) - sharedDayCount;
  };
}
