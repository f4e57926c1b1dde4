import { type CalendarDate, type DateRange, addDays, toDayNumber } from '../dates/calendar-date';
import { createRollingWindow } from './counting/counting-window';
import { type CountableStay, selectStaysUntil } from './counting/day-limit';
import { type ForecastOptions, createForecaster, forecastStays } from './counting/forecast';
import { type LimitCount, countLimit } from './counting/limit-count';
import { findOverstays } from './counting/overstays';
import { createWindowLimit } from './counting/window-limit';
import { SCHENGEN_START_DATES } from './schengen-area';

const MAX_DAY_COUNT = 90;
export const SCHENGEN_WINDOW_DAY_COUNT = 180;

export const SCHENGEN_LIMIT = createWindowLimit(
  // Schengen Borders Code, Article 6(2): days under a residence permit or long-stay visa are not counted.
  { countryStartDates: SCHENGEN_START_DATES, excludesPermitStays: true, countsMidnights: false },
  createRollingWindow(MAX_DAY_COUNT, SCHENGEN_WINDOW_DAY_COUNT),
);

interface SchengenEvaluation extends LimitCount {
  /** The first date after the reference date that allows a stay of one day. */
  earliestEntryDate: CalendarDate;
  /** The first date after the reference date that allows a stay of 90 days. */
  earliestFullStayDate: CalendarDate;
}

/** A stay without an exit runs to `referenceDate`. Recorded days after it are ignored. */
export function evaluateSchengen(
  stays: readonly CountableStay[],
  { referenceDate }: { referenceDate: CalendarDate },
): SchengenEvaluation {
  const nextDay = toDayNumber(referenceDate) + 1;
  const usage = SCHENGEN_LIMIT.createUsage(selectStaysUntil(SCHENGEN_LIMIT, stays, referenceDate));
  // An absence of one window clears the count, so both searches succeed.
  const maxStayDayCounts = createForecaster(usage, nextDay).getMaxStayDayCounts(nextDay, SCHENGEN_WINDOW_DAY_COUNT);
  const findEarliestDate = (stayDayCount: number): CalendarDate =>
    addDays(referenceDate, 1 + maxStayDayCounts.findIndex((dayCount) => dayCount >= stayDayCount));
  return {
    ...countLimit(SCHENGEN_LIMIT, stays, referenceDate),
    earliestEntryDate: findEarliestDate(1),
    earliestFullStayDate: findEarliestDate(MAX_DAY_COUNT),
  };
}

/** Returns every run of recorded days, past or planned, whose window holds more than 90. */
export function findSchengenOverstays(
  stays: readonly CountableStay[],
  { today }: { today: CalendarDate },
): DateRange[] {
  return findOverstays(SCHENGEN_LIMIT, stays, today);
}

/**
 * Returns, for each entry date, the longest stay that is within the limit on each of its days and turns no later
 * recorded day into an overstay.
 */
export function forecastSchengen(stays: readonly CountableStay[], options: ForecastOptions): number[] {
  return forecastStays(SCHENGEN_LIMIT, stays, options);
}
