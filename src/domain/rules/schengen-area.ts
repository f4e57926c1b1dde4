import type { CountryCode } from '../countries/countries';
import type { CalendarDate } from '../dates/calendar-date';
import schengenArea from './schengen-area.json';

/** The date on which the bundled list was last checked. */
export const SCHENGEN_LIST_DATE: CalendarDate = schengenArea.listDate;

/** Maps each member, and each territory that is counted with the area, to the first date on which it counts. */
export const SCHENGEN_START_DATES: ReadonlyMap<CountryCode, CalendarDate> = new Map([
  ...Object.entries(schengenArea.memberStartDates),
  ...Object.entries(schengenArea.countedNonMemberStartDates),
]);

export function isSchengenCountry(countryCode: CountryCode): boolean {
  return SCHENGEN_START_DATES.has(countryCode);
}
