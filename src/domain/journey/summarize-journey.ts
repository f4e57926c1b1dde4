import type { CountryCode } from '../countries/countries';
import { type CalendarDate, fromDayNumber, getDayDifference, toDayNumber } from '../dates/calendar-date';
import { type DayInterval, countDaysWithin, mergeIntervals } from '../dates/day-interval';
import type { Stay } from '../stays/stay';
import { type Period, clipStay, getElapsedRange } from './period';

export interface CountryTotal {
  countryCode: CountryCode;
  /** Distinct days. */
  dayCount: number;
  /** Touching or overlapping stays are one visit. */
  visitCount: number;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface JourneySummary {
  /** Ordered by `dayCount`, then by `lastDate`, both descending. */
  countryTotals: CountryTotal[];
  visitCount: number;
  /** Distinct days in any country. */
  loggedDayCount: number;
  /** The sum of the country totals, which exceeds `loggedDayCount` when countries share a day. */
  countryDayCount: number;
}

/** Counts the days of `stays` that lie within `period` and are not after `today`. */
export function summarizeJourney(stays: readonly Stay[], period: Period, today: CalendarDate): JourneySummary {
  const range = getElapsedRange(period, today);
  const intervals: DayInterval[] = [];
  const intervalsByCountryCode = new Map<CountryCode, DayInterval[]>();
  for (const stay of stays) {
    const dates = clipStay(stay, range, today);
    if (!dates) continue;
    const interval = { startDay: toDayNumber(dates.startDate), endDay: toDayNumber(dates.endDate) };
    intervals.push(interval);
    const countryIntervals = intervalsByCountryCode.get(stay.countryCode);
    if (countryIntervals) countryIntervals.push(interval);
    else intervalsByCountryCode.set(stay.countryCode, [interval]);
  }

  const bounds = { startDay: toDayNumber(range.startDate), endDay: toDayNumber(range.endDate) };
  const countryTotals = [...intervalsByCountryCode]
    .map(([countryCode, countryIntervals]) => buildCountryTotal(countryCode, countryIntervals, bounds))
    .sort((first, second) => second.dayCount - first.dayCount || getDayDifference(first.lastDate, second.lastDate));
  return {
    countryTotals,
    visitCount: countryTotals.reduce((sum, total) => sum + total.visitCount, 0),
    loggedDayCount: countDaysWithin(mergeIntervals(intervals), bounds),
    countryDayCount: countryTotals.reduce((sum, total) => sum + total.dayCount, 0),
  };
}

/** `intervals` is not empty and lies within `bounds`. */
function buildCountryTotal(countryCode: CountryCode, intervals: DayInterval[], bounds: DayInterval): CountryTotal {
  const visits = mergeIntervals(intervals);
  return {
    countryCode,
    dayCount: countDaysWithin(visits, bounds),
    visitCount: visits.length,
    firstDate: fromDayNumber((visits[0] ?? bounds).startDay),
    lastDate: fromDayNumber((visits.at(-1) ?? bounds).endDay),
  };
}
