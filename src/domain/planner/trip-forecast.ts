import {
  type CalendarDate,
  type DateRange,
  addDays,
  addYears,
  countDays,
  getDayDifference,
  getLaterDate,
} from '../dates/calendar-date';
import type { RuleInstance } from '../rules/rule-instance';
import { forecastRule } from '../rules/rule-templates';
import { areStaysOverlapping } from '../stays/overlaps';
import { type Stay, getEffectiveExitDate, isPlannedStay } from '../stays/stay';

/** The longest allowed stay for each entry date from `startDate` to `endDate`. */
export interface TripForecast extends DateRange {
  maxStayDayCounts: readonly number[];
}

/** Covers the entry dates from `startDate` to the last one that a new stay may have, a year from `today`. */
export function createTripForecast(
  rule: RuleInstance,
  stays: readonly Stay[],
  today: CalendarDate,
  startDate = today,
): TripForecast {
  const endDate = addYears(today, 1);
  const dayCount = countDays(startDate, endDate);
  return { startDate, endDate, maxStayDayCounts: forecastRule(rule, stays, { today, startDate, dayCount }) };
}

/** Returns undefined for an `entryDate` outside the forecast. */
export function getMaxStayDayCount(forecast: TripForecast, entryDate: CalendarDate): number | undefined {
  return forecast.maxStayDayCounts[getDayDifference(forecast.startDate, entryDate)];
}

/** Returns the first date from `fromDate` on that allows a stay of `tripDayCount` days. */
export function findEarliestEntryDate(
  forecast: TripForecast,
  tripDayCount: number,
  fromDate = forecast.startDate,
): CalendarDate | null {
  const fromIndex = getDayDifference(forecast.startDate, fromDate);
  const entryIndex = forecast.maxStayDayCounts.findIndex(
    (maxStayDayCount, index) => index >= fromIndex && maxStayDayCount >= tripDayCount,
  );
  return entryIndex < 0 ? null : addDays(forecast.startDate, entryIndex);
}

/** Like `findEarliestEntryDate`, but skips each date on which the trip would overlap one of `stays`. */
export function findEarliestSeparateEntryDate(
  forecast: TripForecast,
  tripDayCount: number,
  stays: readonly Stay[],
  today: CalendarDate,
): CalendarDate | null {
  let entryDate = findEarliestEntryDate(forecast, tripDayCount);
  while (entryDate !== null) {
    const overlappingStay = findOverlappingStay(stays, entryDate, tripDayCount, today);
    if (!overlappingStay) break;
    const fromDate = getLaterDate(getEffectiveExitDate(overlappingStay, today), addDays(entryDate, 1));
    entryDate = findEarliestEntryDate(forecast, tripDayCount, fromDate);
  }
  return entryDate;
}

/** Returns the first of `stays` that the trip overlaps. An ongoing stay is skipped, because it is assumed to end today. */
export function findOverlappingStay(
  stays: readonly Stay[],
  entryDate: CalendarDate,
  tripDayCount: number,
  today: CalendarDate,
): Stay | undefined {
  const trip = { entryDate, exitDate: getExitDate(entryDate, tripDayCount) };
  return stays.find(
    (stay) => areStaysOverlapping(trip, stay, today) && (stay.exitDate !== null || isPlannedStay(stay, today)),
  );
}

/** Returns the length of the longest stay that can start within `range`. */
export function getLongestDayCount(forecast: TripForecast, range: DateRange = forecast): number {
  const startIndex = Math.max(0, getDayDifference(forecast.startDate, range.startDate));
  return Math.max(0, ...forecast.maxStayDayCounts.slice(startIndex, countDays(forecast.startDate, range.endDate)));
}

export function getExitDate(entryDate: CalendarDate, tripDayCount: number): CalendarDate {
  return addDays(entryDate, tripDayCount - 1);
}
