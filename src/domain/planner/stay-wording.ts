import { getCountryName, getCountryNameInSentence } from '../countries/countries';
import { type CalendarDate, getMonthNumber, getYear } from '../dates/calendar-date';
import { MONTH_NAMES, formatMonthYear, formatShortDate } from '../dates/format-date';
import type { RuleInstance } from '../rules/rule-instance';
import { type RequiredExit, isStayCounted } from '../rules/rule-templates';
import { formatStayDates } from '../stays/format-stay';
import { type Stay, countStayDays, isPlannedStay } from '../stays/stay';
import { formatCount, formatList } from '../text/format-quantity';

/** "10 – 30 Apr · 21 days", or "From 10 Apr" without an exit date. */
export function formatStaySummary(stay: Stay, today: CalendarDate): string {
  const dates = formatStayDates(stay, today);
  return stay.exitDate === null ? dates : `${dates} · ${formatCount(countStayDays(stay, today), 'day')}`;
}

/** "Spain trip in April" or "Spain trip in April 2028" */
export function describeTrip({ countryCode, entryDate }: Stay, today: CalendarDate): string {
  const isCurrentYear = getYear(entryDate) === getYear(today);
  const month = isCurrentYear ? MONTH_NAMES[getMonthNumber(entryDate) - 1] : formatMonthYear(entryDate);
  return `${getCountryName(countryCode)} trip in ${month}`;
}

/** "Leave Portugal by 2 Feb for this trip to fit." */
export function describeRequiredExit({ ongoingStay, exitDate }: RequiredExit, today: CalendarDate): string {
  const deadline = exitDate === today ? 'today' : `by ${formatShortDate(exitDate, today)}`;
  return `Leave ${getCountryNameInSentence(ongoingStay.countryCode)} ${deadline} for this trip to fit.`;
}

/**
 * Returns what forecasts and verdicts assume about the stays without an exit date that `rule` counts, as a clause such
 * as "you leave Portugal today". Returns null when there is no such stay.
 */
export function describeAssumption(rule: RuleInstance, stays: readonly Stay[], today: CalendarDate): string | null {
  const openStays = stays.filter((stay) => stay.exitDate === null && isStayCounted(rule, stay));
  const [plannedStay, ...otherPlannedStays] = openStays.filter((stay) => isPlannedStay(stay, today));
  const ongoingCountryNames = new Set(
    openStays.filter((stay) => !isPlannedStay(stay, today)).map((stay) => getCountryNameInSentence(stay.countryCode)),
  );
  const clauses: string[] = [];
  if (ongoingCountryNames.size > 0) clauses.push(`you leave ${formatList([...ongoingCountryNames])} today`);
  if (otherPlannedStays.length > 0) clauses.push('each planned trip with no exit date lasts one day');
  else if (plannedStay) clauses.push(`your ${describeTrip(plannedStay, today)} (no exit date) lasts one day`);
  return clauses.length > 0 ? formatList(clauses) : null;
}
