import { type CalendarDate, addDays } from '../dates/calendar-date';
import { formatShortDate, formatWeekday } from '../dates/format-date';
import type { RuleInstance } from '../rules/rule-instance';
import { getOverLimitPhrase, getRuleCountryCodes, getStayVerdict } from '../rules/rule-templates';
import type { Stay } from '../stays/stay';
import { formatCount } from '../text/format-quantity';
import { selectRelevantStays } from './relevant-stays';
import { describeAssumption, describeTrip } from './stay-wording';
import {
  type TripForecast,
  createTripForecast,
  findEarliestEntryDate,
  findOverlappingStay,
  getExitDate,
  getMaxStayDayCount,
} from './trip-forecast';

export interface PlannerContext {
  rule: RuleInstance;
  /** The stays that can affect `forecast`, and every later one. */
  stays: readonly Stay[];
  today: CalendarDate;
  forecast: TripForecast;
  /** A clause such as "you leave Portugal today". */
  assumption: string | null;
}

/** The planner's answer for one entry date. */
export type TripOption = { entryDate: CalendarDate; headline: string; detail: string } & (
  | { isAllowed: true; exitDate: CalendarDate }
  /** `nextEntryDate` is the first later date that allows the trip. */
  | { isAllowed: false; nextEntryDate: CalendarDate | null }
);

export function createPlannerContext(
  rule: RuleInstance,
  allStays: readonly Stay[],
  today: CalendarDate,
): PlannerContext {
  const stays = selectRelevantStays([rule], allStays, today);
  const assumption = describeAssumption(rule, stays, today);
  return { rule, stays, today, assumption, forecast: createTripForecast(rule, stays, today) };
}

/** "Mon 8 Feb" or "Sat 1 Jan 2028" */
export function formatTravelDate(date: CalendarDate, today: CalendarDate): string {
  return `${formatWeekday(date)} ${formatShortDate(date, today)}`;
}

/** Evaluates a trip of `tripDayCount` days from `entryDate`, or the longest allowed trip when that is null. */
export function getTripOption(
  context: PlannerContext,
  entryDate: CalendarDate,
  tripDayCount: number | null,
): TripOption {
  const { stays, today, forecast } = context;
  const maxStayDayCount = getMaxStayDayCount(forecast, entryDate) ?? 0;
  const lastAllowedDate = getExitDate(entryDate, maxStayDayCount);
  const protectedStay = findProtectedStay(context, entryDate, lastAllowedDate);

  const requiredDayCount = tripDayCount ?? 1;
  if (maxStayDayCount < requiredDayCount) {
    return {
      isAllowed: false,
      entryDate,
      nextEntryDate: findEarliestEntryDate(forecast, requiredDayCount, entryDate),
      headline: maxStayDayCount === 0 ? 'No days available' : `Only ${formatCount(maxStayDayCount, 'day')}`,
      detail: protectedStay
        ? `Your ${describeTrip(protectedStay, today)} needs the days that are left.`
        : `You’d be over the limit on ${formatTravelDate(addDays(lastAllowedDate, 1), today)}.`,
    };
  }

  const exitDate = getExitDate(entryDate, tripDayCount ?? maxStayDayCount);
  const overlappingStay = findOverlappingStay(stays, entryDate, tripDayCount ?? maxStayDayCount, today);
  const sentences = [`Until ${formatTravelDate(exitDate, today)}.`];
  if (exitDate < lastAllowedDate) sentences.push(`You could stay until ${formatShortDate(lastAllowedDate, today)}.`);
  if (overlappingStay) sentences.push(`It overlaps your ${describeTrip(overlappingStay, today)}.`);
  if (protectedStay && protectedStay !== overlappingStay) sentences.push(describeProtectedStay(context, protectedStay));
  return {
    isAllowed: true,
    entryDate,
    exitDate,
    headline:
      tripDayCount === null
        ? `Stay up to ${formatCount(maxStayDayCount, 'day')}`
        : `Your ${tripDayCount}-day trip fits`,
    detail: sentences.join(' '),
  };
}

/** The forecast also protects the remaining lawful days of a stay that is already over the limit. */
function describeProtectedStay({ rule, stays, today }: PlannerContext, stay: Stay): string {
  const isOverLimit = getStayVerdict(rule, stays, stay, { today })?.kind === 'goes_over';
  return `Your ${describeTrip(stay, today)} ${isOverLimit ? `already ${getOverLimitPhrase(rule)}` : 'still fits'}.`;
}

/** Returns the later stay that one more day after `lastAllowedDate` would take over the limit. */
function findProtectedStay(
  { rule, stays, today }: PlannerContext,
  entryDate: CalendarDate,
  lastAllowedDate: CalendarDate,
): Stay | undefined {
  const [countryCode = ''] = getRuleCountryCodes(rule);
  const verdict = getStayVerdict(
    rule,
    stays,
    { countryCode, entryDate, exitDate: addDays(lastAllowedDate, 1) },
    { today },
  );
  return verdict?.kind === 'breaks_later_stay' ? verdict.laterStay : undefined;
}
