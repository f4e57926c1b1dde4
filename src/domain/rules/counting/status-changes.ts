import { type CalendarDate, addDays, fromDayNumber, toDayNumber } from '../../dates/calendar-date';
import type { Stay } from '../../stays/stay';
import { type RuleStatus, getRuleStatus, isWorseStatus } from '../rule-status';
import { type DayLimit, findCountedStay, selectStays } from './day-limit';

/** One year until the latest entry, and one more for a count that resets during the stay. */
const PLANNING_DAY_COUNT = 2 * 366;

/** A date on which a stay makes the status worse than it was the day before, or begins a trip in amber or red. */
export interface StatusChange {
  stay: Stay;
  date: CalendarDate;
  status: Exclude<RuleStatus, 'green'>;
  remainingDayCount: number;
}

/** Returns the remaining day count that a counter will show on a day. */
export type RemainingDayProjection = (day: number) => number;

function getHorizonDate(limit: DayLimit, today: CalendarDate): CalendarDate {
  return addDays(today, PLANNING_DAY_COUNT + limit.maxDayCount);
}

/** Projects a counter that ignores later days, from the day before `today`. A stay without an exit never ends. */
export function projectRemainingDays(
  limit: DayLimit,
  stays: readonly Stay[],
  today: CalendarDate,
): RemainingDayProjection {
  const horizonDate = getHorizonDate(limit, today);
  const bounds = { fromDate: addDays(today, -1), openExitDate: horizonDate, untilDate: horizonDate };
  const usage = limit.createUsage(selectStays(limit, stays, bounds));
  return (day) => {
    const isBeforeFirstMidnight = limit.countsMidnights && limit.getWindowStartDay(day) === day;
    return isBeforeFirstMidnight ? limit.maxDayCount : usage.getRemainingDayCount(day);
  };
}

interface StatusChangeOptions {
  today: CalendarDate;
  warnAtDays: number;
  getRemainingDayCount: RemainingDayProjection;
}

/** Returns the first amber and the first red change of each stay from `today` on, in date order. */
export function findStayStatusChanges(
  limit: DayLimit,
  stays: readonly Stay[],
  { today, warnAtDays, getRemainingDayCount }: StatusChangeOptions,
): StatusChange[] {
  const todayDay = toDayNumber(today);
  const horizonDate = getHorizonDate(limit, today);
  const yesterday = addDays(today, -1);
  const recentStays = stays.filter((stay) => stay.exitDate === null || stay.exitDate >= yesterday);
  const bounds = { fromDate: yesterday, openExitDate: horizonDate, untilDate: horizonDate };
  const { countedStays } = selectStays(limit, recentStays, bounds);
  const changesByDay = new Map<number, StatusChange>();

  for (const { stay, startDay, endDay } of countedStays) {
    const firstDay = Math.max(startDay, todayDay);
    const isNewTrip = findCountedStay(countedStays, firstDay - 1) === undefined;
    let previousStatus = isNewTrip ? 'green' : getRuleStatus(getRemainingDayCount(firstDay - 1), warnAtDays);
    let reportedStatus: RuleStatus = 'green';
    for (let day = firstDay; day <= endDay && reportedStatus !== 'red'; day++) {
      const remainingDayCount = getRemainingDayCount(day);
      const status = getRuleStatus(remainingDayCount, warnAtDays);
      if (status !== 'green' && isWorseStatus(status, previousStatus) && isWorseStatus(status, reportedStatus)) {
        // A travel day is attributed to the stay that ends, and any other shared day to the later stay.
        const isTravelDay = day === startDay && changesByDay.has(day);
        if (!isTravelDay) {
          changesByDay.set(day, { stay, date: fromDayNumber(day), status, remainingDayCount });
          reportedStatus = status;
        }
      }
      previousStatus = status;
    }
  }
  return [...changesByDay].sort(([firstDay], [secondDay]) => firstDay - secondDay).map(([, change]) => change);
}
