import {
  type CalendarDate,
  type DateRange,
  MIN_DATE,
  getEarlierDate,
  getLaterDate,
  getYear,
  getYearRange,
} from '../dates/calendar-date';
import { type StayDates, getEffectiveExitDate } from '../stays/stay';

/** A calendar year, or null for all time. */
export type Period = number | null;

const ALL_TIME: DateRange = { startDate: MIN_DATE, endDate: '9999-12-31' };

/** Reads a route parameter. Anything other than a four-digit year is all time. */
export function parsePeriod(text: string | undefined): Period {
  return text !== undefined && /^\d{4}$/.test(text) ? Number(text) : null;
}

export function getPeriodRange(period: Period): DateRange {
  return period === null ? ALL_TIME : getYearRange(period);
}

/** Returns the part of `period` up to `today`. The range is reversed for a future year. */
export function getElapsedRange(period: Period, today: CalendarDate): DateRange {
  const { startDate, endDate } = getPeriodRange(period);
  return { startDate, endDate: getEarlierDate(endDate, today) };
}

/** Returns the dates that `stay` shares with `range`, or null when there are none. */
export function clipStay(stay: StayDates, range: DateRange, today: CalendarDate): DateRange | null {
  const startDate = getLaterDate(stay.entryDate, range.startDate);
  const endDate = getEarlierDate(getEffectiveExitDate(stay, today), range.endDate);
  return startDate <= endDate ? { startDate, endDate } : null;
}

/**
 * Returns, newest first, each year with a logged day or with the entry date of a planned stay.
 * `sortedStays` is in `compareStays` order.
 */
export function listStayYears(sortedStays: readonly StayDates[], today: CalendarDate): number[] {
  const years = new Set<number>();
  let listedEndDate = '';
  for (const { entryDate, exitDate } of sortedStays) {
    if (exitDate !== null && exitDate <= listedEndDate) continue;
    const lastYear = getYear(getLaterDate(entryDate, getEarlierDate(exitDate ?? today, today)));
    for (let year = getYear(entryDate); year <= lastYear; year++) years.add(year);
    listedEndDate = getYearRange(lastYear).endDate;
  }
  return [...years].reverse();
}
