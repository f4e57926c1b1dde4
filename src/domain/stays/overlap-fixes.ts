import { type CalendarDate, getLaterDate } from '../dates/calendar-date';
import { findOverlappingStays } from './overlaps';
import type { Stay, StayDates } from './stay';

/** Replaces the dates of `Overlap.earlierStay` with `parts`, each of which copies its other fields. */
export interface OverlapFix {
  kind: 'end' | 'split';
  parts: StayDates[];
}

export interface Overlap {
  /** The stay that a fix changes. It can be the one being saved. */
  earlierStay: Stay;
  /** The stays that begin during `earlierStay`, oldest first. */
  laterStays: [Stay, ...Stay[]];
  /** In the order in which they are offered. */
  fixes: OverlapFix[];
  /** Further stays that overlap the one being saved, and that no fix changes. */
  unresolvedStayCount: number;
}

/** Describes how `stay`, which is about to be saved, overlaps `sortedStays`. Returns null when it overlaps none. */
export function findOverlap(stay: Stay, sortedStays: readonly Stay[], today: CalendarDate): Overlap | null {
  const overlappingStays = findOverlappingStays(stay, sortedStays, today);
  const earlierStay = overlappingStays.findLast((other) => other.entryDate <= stay.entryDate);
  if (earlierStay) return buildOverlap(earlierStay, [stay], overlappingStays.length - 1);
  const [firstStay, ...otherStays] = overlappingStays;
  return firstStay ? buildOverlap(stay, [firstStay, ...otherStays], 0) : null;
}

/**
 * Finds an ongoing stay during which a planned stay has since begun. A stay that was last saved on or after its entry
 * date is skipped, because it has already been through the overlap warning.
 */
export function findUnreviewedOverlap(
  sortedStays: readonly Stay[],
  today: CalendarDate,
  wasSavedBeforeEntry: (stay: Stay) => boolean,
): Overlap | null {
  const ongoingIndex = sortedStays.findIndex((stay) => stay.exitDate === null);
  if (ongoingIndex === -1) return null;
  let ongoingStay = sortedStays[ongoingIndex] as Stay;
  for (const stay of sortedStays.slice(ongoingIndex + 1)) {
    if (stay.entryDate > today) break;
    if (wasSavedBeforeEntry(stay)) return buildOverlap(ongoingStay, [stay], 0);
    if (stay.exitDate === null) ongoingStay = stay;
  }
  return null;
}

function buildOverlap(earlierStay: Stay, laterStays: Overlap['laterStays'], unresolvedStayCount: number): Overlap {
  return { earlierStay, laterStays, fixes: listFixes(earlierStay, laterStays), unresolvedStayCount };
}

function listFixes(earlierStay: Stay, laterStays: Overlap['laterStays']): OverlapFix[] {
  const [nextStay] = laterStays;
  const endFix: OverlapFix = {
    kind: 'end',
    parts: [{ entryDate: earlierStay.entryDate, exitDate: nextStay.entryDate }],
  };
  const splitFix: OverlapFix = { kind: 'split', parts: splitAround(earlierStay, laterStays) };

  if (earlierStay.exitDate === null) {
    if (nextStay.exitDate === null) return [endFix];
    return earlierStay.stayType === 'residence' ? [splitFix, endFix] : [endFix, splitFix];
  }
  // Ending a stay whose recorded exit is after the trip would lose the days that follow the trip.
  if (nextStay.exitDate !== null && earlierStay.exitDate > nextStay.exitDate) return [splitFix];
  // With equal entry dates neither stay is the earlier one, as when a stay is entered twice.
  return earlierStay.entryDate === nextStay.entryDate ? [] : [endFix];
}

/** Returns the parts of `stay` that lie outside `trips`. Each part shares its travel days with the adjacent trips. */
function splitAround(stay: StayDates, trips: readonly StayDates[]): StayDates[] {
  const parts: StayDates[] = [];
  let entryDate = stay.entryDate;
  for (const trip of trips) {
    if (parts.length === 0 || trip.entryDate > entryDate) parts.push({ entryDate, exitDate: trip.entryDate });
    if (trip.exitDate === null) return parts;
    entryDate = getLaterDate(entryDate, trip.exitDate);
  }
  if (stay.exitDate === null || stay.exitDate > entryDate) parts.push({ entryDate, exitDate: stay.exitDate });
  return parts;
}
