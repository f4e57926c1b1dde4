import type { CountryCode } from '../../countries/countries';
import { type CalendarDate, fromDayNumber, getLaterDate, toDayNumber } from '../../dates/calendar-date';
import type { DayInterval } from '../../dates/day-interval';
import { type StayDates, getEffectiveExitDate } from '../../stays/stay';

/** The only fields of a stay that a count reads. */
export interface CountableStay extends StayDates {
  countryCode: CountryCode;
  coveredByPermit?: boolean;
}

/** Which stays and days a limit counts. */
export interface LimitScope {
  /** Maps each counted country to the first date on which it counts. */
  countryStartDates: ReadonlyMap<CountryCode, CalendarDate>;
  excludesPermitStays: boolean;
  /** True when a day counts only after its midnight has passed, so that a stay of n days counts n - 1. */
  countsMidnights: boolean;
}

/** Consecutive days of presence along which the remaining day count never increases. */
export interface UsageSegment extends DayInterval {
  /** Presence that ends before this day has no effect on the segment. */
  dependencyStartDay: number;
}

/** The count that a set of stays produces. `addedStay` is a hypothetical stay, counted as if it were recorded too. */
export interface DayUsage {
  /** All counted presence, in chronological order. */
  segments: readonly UsageSegment[];
  /** Depends only on presence up to and including `day`. Negative when the limit is exceeded. */
  getRemainingDayCount(day: number, addedStay?: DayInterval): number;
  /** True when `day` adds to the count and the remaining day count is negative. */
  isOverLimit(day: number, addedStay?: DayInterval): boolean;
}

/** The arithmetic of one rule. Counters, forecasts, verdicts and reminders are all derived from it. */
export interface DayLimit extends LimitScope {
  maxDayCount: number;
  /** Presence before the returned day has no effect on the counter on `day` or later. */
  getWindowStartDay(day: number): number;
  /** For a window of no fixed length: stays that end before the returned date have no effect from `date` on. */
  findHistoryStartDate?(stays: readonly CountableStay[], date: CalendarDate): CalendarDate;
  createUsage(selection: StaySelection): DayUsage;
}

/** The days of `stay` that a limit counts. */
export interface CountedStay<Entry extends CountableStay = CountableStay> extends DayInterval {
  stay: Entry;
}

interface SelectionBounds {
  /** The earliest date that will be evaluated. Days before its window are omitted. */
  fromDate: CalendarDate;
  /** A stay without an exit ends on this date, or on its entry date if that is later. */
  openExitDate: CalendarDate;
  /** Days after this date are omitted. */
  untilDate?: CalendarDate;
}

export interface StaySelection<Entry extends CountableStay = CountableStay> {
  countedStays: readonly CountedStay<Entry>[];
  /** Every stay that reaches the window, including those in other countries. */
  allStays: readonly Entry[];
  openExitDate: CalendarDate;
}

export function isExcludedByPermit(scope: LimitScope, stay: CountableStay): boolean {
  return scope.excludesPermitStays && stay.coveredByPermit === true;
}

/** Returns the first date of `stay` that `scope` counts, or null when it counts none. */
export function getCountedEntryDate(scope: LimitScope, stay: CountableStay): CalendarDate | null {
  const countryStartDate = scope.countryStartDates.get(stay.countryCode);
  if (countryStartDate === undefined || isExcludedByPermit(scope, stay)) return null;
  if (stay.exitDate !== null && stay.exitDate < countryStartDate) return null;
  return getLaterDate(stay.entryDate, countryStartDate);
}

/** Drops the stays that end before the window of `date`, so that a long journal is scanned only once. */
export function dropStaysBeforeWindow<Entry extends CountableStay>(
  limit: DayLimit,
  stays: readonly Entry[],
  date: CalendarDate,
): readonly Entry[] {
  const windowStartDate =
    limit.findHistoryStartDate?.(stays, date) ?? fromDayNumber(limit.getWindowStartDay(toDayNumber(date)));
  return stays.filter((stay) => stay.exitDate === null || stay.exitDate >= windowStartDate);
}

/** Converts the stays that `limit` counts to day numbers. */
export function selectStays<Entry extends CountableStay>(
  limit: DayLimit,
  stays: readonly Entry[],
  { fromDate, openExitDate, untilDate }: SelectionBounds,
): StaySelection<Entry> {
  const windowStartDay = limit.getWindowStartDay(toDayNumber(fromDate));
  const untilDay = untilDate === undefined ? Infinity : toDayNumber(untilDate);
  const countedStays: CountedStay<Entry>[] = [];
  const allStays = dropStaysBeforeWindow(limit, stays, fromDate);
  for (const stay of allStays) {
    const entryDate = getCountedEntryDate(limit, stay);
    if (entryDate === null) continue;
    const startDay = Math.max(toDayNumber(entryDate), windowStartDay);
    const endDay = Math.min(toDayNumber(getEffectiveExitDate(stay, openExitDate)), untilDay);
    if (startDay <= endDay) countedStays.push({ stay, startDay, endDay });
  }
  return { countedStays, allStays, openExitDate };
}

/** Selects the days that the counter on `date` reads: a stay without an exit runs to it, and later days are omitted. */
export function selectStaysUntil<Entry extends CountableStay>(
  limit: DayLimit,
  stays: readonly Entry[],
  date: CalendarDate,
): StaySelection<Entry> {
  return selectStays(limit, stays, { fromDate: date, openExitDate: date, untilDate: date });
}

/** Returns the stay that contains `day` and has the latest entry. */
export function findCountedStay<Entry extends CountableStay>(
  countedStays: readonly CountedStay<Entry>[],
  day: number,
): CountedStay<Entry> | undefined {
  let result: CountedStay<Entry> | undefined;
  for (const candidate of countedStays) {
    if (candidate.startDay > day || candidate.endDay < day) continue;
    if (!result || candidate.stay.entryDate >= result.stay.entryDate) result = candidate;
  }
  return result;
}

/** Returns the number of days of a stay that do not count: its last day when midnights are counted. */
export function getUncountedDayCount(scope: LimitScope): number {
  return scope.countsMidnights ? 1 : 0;
}
