import type { CountryCode } from '../countries/countries';
import { type CalendarDate, type DateRange, addDays } from '../dates/calendar-date';
import { type Stay, getEffectiveExitDate, isPlannedStay } from '../stays/stay';
import { type Period, getPeriodRange } from './period';

/** Consecutive dates between two stays that no stay contains. */
export interface Gap extends DateRange {
  previousCountryCode: CountryCode;
  nextCountryCode: CountryCode;
}

/**
 * Returns the gaps that intersect `period`, newest first and not clipped to it. Planned stays are ignored.
 * `sortedStays` is in `compareStays` order.
 */
export function findGaps(sortedStays: readonly Stay[], period: Period, today: CalendarDate): Gap[] {
  const range = getPeriodRange(period);
  const gaps: Gap[] = [];
  let latest: { exitDate: CalendarDate; countryCode: CountryCode } | undefined;
  for (const stay of sortedStays) {
    if (isPlannedStay(stay, today)) break;
    if (latest && stay.entryDate > latest.exitDate && stay.entryDate > range.startDate) {
      if (latest.exitDate >= range.endDate) break;
      const startDate = addDays(latest.exitDate, 1);
      if (startDate < stay.entryDate) {
        const endDate = addDays(stay.entryDate, -1);
        gaps.push({ startDate, endDate, previousCountryCode: latest.countryCode, nextCountryCode: stay.countryCode });
      }
    }
    const exitDate = getEffectiveExitDate(stay, today);
    if (!latest || exitDate >= latest.exitDate) latest = { exitDate, countryCode: stay.countryCode };
  }
  return gaps.reverse();
}
