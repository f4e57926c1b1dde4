import { type CalendarDate, MIN_DATE, addDays, fromDayNumber, toDayNumber } from '../../dates/calendar-date';
import type { DayInterval } from '../../dates/day-interval';
import { getEffectiveExitDate } from '../../stays/stay';
import { findLowestInteger } from './binary-search';
import {
  type CountableStay,
  type DayLimit,
  type DayUsage,
  type LimitScope,
  type StaySelection,
  type UsageSegment,
  getUncountedDayCount,
} from './day-limit';

/** Tests whether presence that ends on `exitDay` and presence that begins on `entryDay` are different visits. */
type SeparationTest = (exitDay: number, entryDay: number) => boolean;

/** Stays by entry date. */
type StayIndex = Map<CalendarDate, CountableStay[]>;

/**
 * Creates a limit on the length of each visit. Stays that overlap or touch are one visit, unless a stay in another
 * country is recorded between them. The date of a same-day border run then belongs to both visits.
 */
export function createVisitLimit(scope: LimitScope, maxDayCount: number): DayLimit {
  const maxLength = maxDayCount + getUncountedDayCount(scope);
  return {
    ...scope,
    maxDayCount,
    getWindowStartDay: () => toDayNumber(MIN_DATE),
    findHistoryStartDate: (stays, date) => findChainStartDate(scope, stays, date),
    createUsage(selection): DayUsage {
      const isSeparated = createSeparationTest(scope, selection);
      const visits = groupIntoVisits(selection.countedStays, isSeparated);

      function getRemainingDayCount(day: number, addedStay?: DayInterval): number {
        const joinedVisit = addedStay && joinVisits(addedStay, visits, isSeparated);
        const isInJoinedVisit = joinedVisit && joinedVisit.startDay <= day && day <= joinedVisit.endDay;
        const visit = isInJoinedVisit ? joinedVisit : visits[findVisitIndex(visits, day)];
        return visit && visit.startDay <= day ? maxLength - (day - visit.startDay + 1) : maxDayCount;
      }

      return {
        segments: visits,
        getRemainingDayCount,
        isOverLimit: (day, addedStay) => getRemainingDayCount(day, addedStay) < 0,
      };
    },
  };
}

/** Follows touching stays back from `date`, and returns the day before the first of them. */
function findChainStartDate(scope: LimitScope, stays: readonly CountableStay[], date: CalendarDate): CalendarDate {
  const latestFirst = stays
    .filter((stay) => scope.countryStartDates.has(stay.countryCode))
    .map((stay) => ({ entryDate: stay.entryDate, exitDate: stay.exitDate ?? date }))
    .sort((first, second) => Number(first.exitDate < second.exitDate) - Number(first.exitDate > second.exitDate));
  let startDate = addDays(date, -1);
  for (const { entryDate, exitDate } of latestFirst) {
    if (exitDate < startDate) break;
    if (entryDate <= startDate) startDate = addDays(entryDate, -1);
  }
  return startDate;
}

function createSeparationTest(scope: LimitScope, { allStays, openExitDate }: StaySelection): SeparationTest {
  let staysElsewhere: StayIndex | undefined;
  return (exitDay, entryDay) => {
    if (entryDay < exitDay) return false;
    if (entryDay > exitDay + 1) return true;
    const index = (staysElsewhere ??= indexStaysElsewhere(scope, allStays));
    const returnDate = fromDayNumber(entryDay);
    return [fromDayNumber(exitDay), returnDate].some((date) =>
      index.get(date)?.some((stay) => getEffectiveExitDate(stay, openExitDate) <= returnDate),
    );
  };
}

function indexStaysElsewhere(scope: LimitScope, stays: readonly CountableStay[]): StayIndex {
  const index: StayIndex = new Map();
  for (const stay of stays) {
    if (scope.countryStartDates.has(stay.countryCode)) continue;
    const sameDateStays = index.get(stay.entryDate);
    if (sameDateStays) sameDateStays.push(stay);
    else index.set(stay.entryDate, [stay]);
  }
  return index;
}

function groupIntoVisits(stays: readonly DayInterval[], isSeparated: SeparationTest): UsageSegment[] {
  const sortedStays = [...stays].sort(
    (first, second) => first.startDay - second.startDay || first.endDay - second.endDay,
  );
  const visits: UsageSegment[] = [];
  for (const { startDay, endDay } of sortedStays) {
    const visit = visits.at(-1);
    if (visit && !isSeparated(visit.endDay, startDay)) visit.endDay = Math.max(visit.endDay, endDay);
    else visits.push({ startDay, endDay, dependencyStartDay: startDay - 1 });
  }
  return visits;
}

/** Returns the index of the first visit that ends on or after `day`. */
function findVisitIndex(visits: readonly DayInterval[], day: number): number {
  return findLowestInteger(0, visits.length - 1, (index) => (visits[index]?.endDay ?? day) >= day);
}

/** Returns the visit that `stay` forms with the visits that it overlaps or touches. */
function joinVisits(stay: DayInterval, visits: readonly DayInterval[], isSeparated: SeparationTest): DayInterval {
  let { startDay, endDay } = stay;
  for (let index = findVisitIndex(visits, stay.startDay - 1); index < visits.length; index++) {
    const visit = visits[index];
    if (!visit || visit.startDay > stay.endDay + 1) break;
    if (isSeparated(visit.endDay, stay.startDay) || isSeparated(stay.endDay, visit.startDay)) continue;
    startDay = Math.min(startDay, visit.startDay);
    endDay = Math.max(endDay, visit.endDay);
  }
  return { startDay, endDay };
}
