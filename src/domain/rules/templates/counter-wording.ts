import { getCountryName } from '../../countries/countries';
import type { CalendarDate } from '../../dates/calendar-date';
import { formatShortDate } from '../../dates/format-date';
import { formatStayDates } from '../../stays/format-stay';
import type { Stay } from '../../stays/stay';
import { formatCount } from '../../text/format-quantity';
import { type DayLimit, getCountedEntryDate } from '../counting/day-limit';
import { type PlannedStayOutlook, type StayOverstay, getPlannedStayOutlook } from '../counting/planned-stay-outlook';
import type { EvaluationDates } from '../rule-template';

export const NO_SPARE_DAYS = 'No days to spare';

/** `exempt` is presence in a counted country under a permit. */
export type Presence = 'inside' | 'outside' | 'exempt';

/** A counted stay that ends on `date` is left behind when an uncounted stay begins on that date. */
export function getPresence(limit: DayLimit, stays: readonly Stay[], date: CalendarDate): Presence {
  const currentStays = stays.filter((stay) => (stay.exitDate ?? date) >= date && stay.entryDate <= date);
  const continuingStays = currentStays.filter((stay) => stay.exitDate !== date);
  const hasMovedOn = continuingStays.some((stay) => stay.entryDate === date);
  const activeStays = hasMovedOn ? continuingStays : currentStays;
  const isCounted = (stay: Stay): boolean => {
    const countedEntryDate = getCountedEntryDate(limit, stay);
    return countedEntryDate !== null && countedEntryDate <= date;
  };
  if (activeStays.some(isCounted)) return 'inside';
  return activeStays.some((stay) => isCounted({ ...stay, coveredByPermit: false })) ? 'exempt' : 'outside';
}

/** Returns an empty outlook for a past date, because the stays after it have already happened. */
export function getOutlook(
  limit: DayLimit,
  stays: readonly Stay[],
  { today, referenceDate = today }: EvaluationDates,
): PlannedStayOutlook {
  if (referenceDate < today) return { protection: null, nextOverstay: null };
  return getPlannedStayOutlook(limit, stays, referenceDate);
}

/** "today" or "that day" */
export function describeReferenceDay({ today, referenceDate = today }: EvaluationDates): string {
  return referenceDate === today ? 'today' : 'that day';
}

/** "If you enter today" */
export function describeEntry(presence: Presence, dates: EvaluationDates): string {
  return `${presence === 'exempt' ? 'If a short stay starts' : 'If you enter'} ${describeReferenceDay(dates)}`;
}

/** "Leave by" or "If you enter today, leave by" */
export function describeDeadline(presence: Presence, dates: EvaluationDates): string {
  return presence === 'inside' ? 'Leave by' : `${describeEntry(presence, dates)}, leave by`;
}

export function formatDaysLeft(remainingDayCount: number): string {
  return remainingDayCount > 0 ? `${formatCount(remainingDayCount, 'day')} left` : 'No days left';
}

function describeStay(stay: Stay, today: CalendarDate): string {
  const dates = formatStayDates(stay, today).replace(/^(From|Since)/, (word) => word.toLowerCase());
  return `Your ${getCountryName(stay.countryCode)} trip (${dates})`;
}

export function describeProtectedStay(stay: Stay, today: CalendarDate): string {
  return `${describeStay(stay, today)} needs the remaining days.`;
}

export function describeOverstay(
  { stay, overstayDate }: StayOverstay,
  overLimitPhrase: string,
  today: CalendarDate,
): string {
  return `${describeStay(stay, today)} ${overLimitPhrase} from ${formatShortDate(overstayDate, today)}.`;
}

export function lowercaseFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
