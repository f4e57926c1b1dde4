import type { CalendarDate } from '../dates/calendar-date';
import { type Stay, type StayDates, getEffectiveExitDate } from './stay';

/** True when the only shared date is one stay's recorded exit and the other's entry. */
function isTravelDayShared(first: StayDates, second: StayDates): boolean {
  return first.exitDate === second.entryDate || second.exitDate === first.entryDate;
}

/** A stay without an exit ends at max(entry, today). A shared travel day is not an overlap. */
export function areStaysOverlapping(first: StayDates, second: StayDates, today: CalendarDate): boolean {
  return (
    first.entryDate <= getEffectiveExitDate(second, today) &&
    second.entryDate <= getEffectiveExitDate(first, today) &&
    !isTravelDayShared(first, second)
  );
}

/** Returns the other stays that overlap `stay`, in the order of `stays`. */
export function findOverlappingStays(stay: Stay, stays: readonly Stay[], today: CalendarDate): Stay[] {
  return stays.filter((other) => areStaysOverlapping(other, stay, today) && other.id !== stay.id);
}

/** Returns the other stays that share a travel day with `stay`. */
export function findAdjoiningStays(stay: Stay, stays: readonly Stay[]): Stay[] {
  return stays.filter((other) => isTravelDayShared(stay, other) && other.id !== stay.id);
}
