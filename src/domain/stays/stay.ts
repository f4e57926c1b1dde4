import type { CountryCode } from '../countries/countries';
import { type CalendarDate, countDays, getLaterDate } from '../dates/calendar-date';

export const STAY_TYPES = ['tourism', 'work', 'study', 'residence', 'transit', 'other'] as const;
export type StayType = (typeof STAY_TYPES)[number];

export const STAY_TYPE_LABELS: Record<StayType, string> = {
  tourism: 'Tourism',
  work: 'Work',
  study: 'Study',
  residence: 'Residence',
  transit: 'Transit',
  other: 'Other',
};

export const MAX_CITY_COUNT = 30;

export interface StayDates {
  entryDate: CalendarDate;
  /** Null while the stay is ongoing. */
  exitDate: CalendarDate | null;
}

/** The fields that the user enters. */
export interface StayFields extends StayDates {
  countryCode: CountryCode;
  cities: string[];
  stayType: StayType;
  /** True under a residence permit or long-stay visa issued by `countryCode`. Never inferred from `stayType`. */
  coveredByPermit: boolean;
  notes: string;
}

export interface Stay extends StayFields {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export function isPlannedStay(stay: StayDates, today: CalendarDate): boolean {
  return stay.entryDate > today;
}

/** Returns the exit date, or max(entry, today) for a stay without one. */
export function getEffectiveExitDate(stay: StayDates, today: CalendarDate): CalendarDate {
  return stay.exitDate ?? getLaterDate(stay.entryDate, today);
}

export function countStayDays(stay: StayDates, today: CalendarDate): number {
  return countDays(stay.entryDate, getEffectiveExitDate(stay, today));
}

/** Orders by entry date, then exit date (ongoing last), then creation time. */
export function compareStays(first: Stay, second: Stay): number {
  if (first.entryDate !== second.entryDate) return first.entryDate < second.entryDate ? -1 : 1;
  if (first.exitDate === second.exitDate) return first.createdAt - second.createdAt;
  if (first.exitDate === null) return 1;
  return second.exitDate === null || first.exitDate < second.exitDate ? -1 : 1;
}

/** Returns the stay that contains `today` and has the latest entry. `sortedStays` is in `compareStays` order. */
export function findCurrentStay(sortedStays: readonly Stay[], today: CalendarDate): Stay | undefined {
  return sortedStays.findLast((stay) => stay.entryDate <= today && (stay.exitDate === null || stay.exitDate >= today));
}

/** Returns the stay with the latest exit date before `today`. */
export function findLatestEndedStay(stays: readonly Stay[], today: CalendarDate): Stay | undefined {
  let latestStay: Stay | undefined;
  for (const stay of stays) {
    if (stay.exitDate !== null && stay.exitDate < today && stay.exitDate >= (latestStay?.exitDate ?? ''))
      latestStay = stay;
  }
  return latestStay;
}

/** Returns the countries of `sortedStays`, most recently entered first. */
export function getRecentCountryCodes(sortedStays: readonly Stay[]): CountryCode[] {
  return [...new Set(sortedStays.map((stay) => stay.countryCode).reverse())];
}
