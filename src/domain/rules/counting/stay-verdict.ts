import { type CalendarDate, fromDayNumber, toDayNumber } from '../../dates/calendar-date';
import type { DayInterval } from '../../dates/day-interval';
import { type Stay, isPlannedStay } from '../../stays/stay';
import { findLowestInteger } from './binary-search';
import { type CountableStay, type DayLimit, type StaySelection, findCountedStay, selectStays } from './day-limit';
import { createForecaster } from './forecast';
import { countLimit } from './limit-count';
import { findFirstOverstayDay } from './overstays';

/** A stay that is being edited. With an `id`, it replaces the recorded stay of that id. */
export interface DraftStay extends CountableStay {
  id?: string;
}

export type StayVerdict =
  /** The stay could run until `lastAllowedDate` without exceeding the limit or breaking a later stay. */
  | { kind: 'fits'; lastAllowedDate: CalendarDate }
  | { kind: 'goes_over'; overstayDate: CalendarDate }
  /** The stay is within the limit, but it makes `laterStay` exceed it from `overstayDate`. */
  | { kind: 'breaks_later_stay'; laterStay: Stay; overstayDate: CalendarDate };

/** The latest exit of an ongoing stay that leaves enough days for a planned stay. */
export interface RequiredExit {
  ongoingStay: Stay;
  exitDate: CalendarDate;
}

function judgeInterval(
  limit: DayLimit,
  selection: StaySelection<Stay>,
  interval: DayInterval,
  replacedId: string | undefined,
): StayVerdict {
  const otherStays = selection.countedStays.filter(({ stay }) => stay.id !== replacedId);
  const usage = limit.createUsage({ ...selection, countedStays: otherStays });
  const overstayDay = findFirstOverstayDay(usage, interval, interval);
  if (overstayDay !== null) return { kind: 'goes_over', overstayDate: fromDayNumber(overstayDay) };

  const forecaster = createForecaster(usage, interval.startDay);
  const causedOverstayDay = forecaster.findCausedOverstayDay(interval);
  const laterStay = causedOverstayDay === null ? undefined : findCountedStay(otherStays, causedOverstayDay)?.stay;
  if (causedOverstayDay !== null && laterStay) {
    return { kind: 'breaks_later_stay', laterStay, overstayDate: fromDayNumber(causedOverstayDay) };
  }
  const lastAllowedDay = forecaster.findLastAllowedDay(interval.startDay, interval.endDay);
  return { kind: 'fits', lastAllowedDate: fromDayNumber(lastAllowedDay) };
}

function getCountedInterval(limit: DayLimit, draft: DraftStay, today: CalendarDate): DayInterval | undefined {
  return selectStays(limit, [draft], { fromDate: draft.entryDate, openExitDate: today }).countedStays[0];
}

export function judgeDraftStay(
  limit: DayLimit,
  stays: readonly Stay[],
  draft: DraftStay,
  today: CalendarDate,
): StayVerdict | null {
  const interval = getCountedInterval(limit, draft, today);
  if (!interval) return null;
  const otherStays = stays.filter((stay) => stay.id !== draft.id);
  const selection = selectStays(limit, otherStays, { fromDate: draft.entryDate, openExitDate: today });
  return judgeInterval(limit, selection, interval, draft.id);
}

export function judgePlannedStays(
  limit: DayLimit,
  stays: readonly Stay[],
  today: CalendarDate,
): Map<string, StayVerdict> {
  const selection = selectStays(limit, stays, { fromDate: today, openExitDate: today });
  return new Map(
    selection.countedStays
      .filter(({ stay }) => isPlannedStay(stay, today))
      .map((counted) => [counted.stay.id, judgeInterval(limit, selection, counted, counted.stay.id)]),
  );
}

export function findLatestExit(
  limit: DayLimit,
  stays: readonly Stay[],
  plannedStay: DraftStay,
  today: CalendarDate,
): RequiredExit | null {
  const todayDay = toDayNumber(today);
  const planned = getCountedInterval(limit, plannedStay, today);
  if (!planned || planned.startDay <= todayDay) return null;
  const otherStays = stays.filter((stay) => stay.id !== plannedStay.id);
  const selection = selectStays(limit, otherStays, { fromDate: today, openExitDate: today });
  const openStays = selection.countedStays.filter(({ stay }) => stay.exitDate === null);
  const ongoing = findCountedStay(openStays, todayDay);
  if (!ongoing) return null;

  const countedStays = [...selection.countedStays, { ...planned, stay: plannedStay }];
  const usage = limit.createUsage({ ...selection, countedStays });
  const firstLateDay = findLowestInteger(
    todayDay,
    planned.startDay,
    (endDay) => findFirstOverstayDay(usage, planned, { startDay: ongoing.startDay, endDay }) !== null,
  );
  if (firstLateDay === todayDay || firstLateDay > planned.startDay) return null;

  const exitDate = fromDayNumber(firstLateDay - 1);
  const ownLastDate = countLimit(limit, otherStays, today).lastAllowedDate ?? today;
  return { ongoingStay: ongoing.stay, exitDate: exitDate < ownLastDate ? exitDate : ownLastDate };
}
