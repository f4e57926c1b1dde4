import {
  type CalendarDate,
  type DateRange,
  addDays,
  addYears,
  countDays,
  getDayDifference,
} from '../dates/calendar-date';
import type { RuleInstance } from '../rules/rule-instance';
import { forecastRule } from '../rules/rule-templates';
import type { Stay } from '../stays/stay';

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

export function getExitDate(entryDate: CalendarDate, tripDayCount: number): CalendarDate {
  return addDays(entryDate, tripDayCount - 1);
}
