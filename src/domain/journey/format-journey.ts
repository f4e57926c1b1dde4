import { getCountryName, getCountryNameInSentence } from '../countries/countries';
import { type CalendarDate, countDays } from '../dates/calendar-date';
import { formatDateRange, formatShortDate } from '../dates/format-date';
import { STAY_TYPE_LABELS, type Stay, type StayDates, countStayDays } from '../stays/stay';
import { formatCount, formatList, formatNumber } from '../text/format-quantity';
import type { Gap } from './find-gaps';
import { type Period, clipStay, getElapsedRange, getPeriodRange } from './period';
import type { CountryTotal } from './summarize-journey';

const MAX_NAMED_COUNTRY_COUNT = 5;

export function formatPeriod(period: Period): string {
  return period === null ? 'All time' : String(period);
}

/** Returns the `contextDate` for which formatted dates omit the year of `period`, and no year for all time. */
export function getContextDate(period: Period): CalendarDate {
  return getPeriodRange(period).endDate;
}

/** "1 visit · 20 Mar – 8 May" or "3 visits · first 1 Jan · last 18 Dec" */
export function formatVisits({ visitCount, firstDate, lastDate }: CountryTotal, period: Period): string {
  const visitText = formatCount(visitCount, 'visit');
  const contextDate = getContextDate(period);
  if (visitCount === 1) return `${visitText} · ${formatDateRange(firstDate, lastDate, contextDate)}`;
  return `${visitText} · first ${formatShortDate(firstDate, contextDate)} · last ${formatShortDate(lastDate, contextDate)}`;
}

/** "25 days", or "14 of 25 days" when only some of them are within `period` and not after `today`. */
export function formatStayDayCount(stay: StayDates, period: Period, today: CalendarDate): string {
  const totalDayCount = countStayDays(stay, today);
  const dates = clipStay(stay, getElapsedRange(period, today), today);
  const dayCount = dates ? countDays(dates.startDate, dates.endDate) : 0;
  const totalText = formatCount(totalDayCount, 'day');
  return dayCount === totalDayCount ? totalText : `${formatNumber(dayCount)} of ${totalText}`;
}

/** "Tourism · Lisbon, Porto" */
export function formatStayDetails({ stayType, cities }: Stay): string {
  return cities.length === 0 ? STAY_TYPE_LABELS[stayType] : `${STAY_TYPE_LABELS[stayType]} · ${cities.join(', ')}`;
}

/** "Between Singapore and the United Kingdom" or "Between two stays in Spain" */
export function formatGapCountries({ previousCountryCode, nextCountryCode }: Gap): string {
  const previousName = getCountryNameInSentence(previousCountryCode);
  if (previousCountryCode === nextCountryCode) return `Between two stays in ${previousName}`;
  return `Between ${previousName} and ${getCountryNameInSentence(nextCountryCode)}`;
}

/** The map's text alternative, which names the countries with the most days. */
export function formatMapDescription(countryTotals: readonly CountryTotal[]): string {
  if (countryTotals.length === 0) return 'World map with no country marked';
  const names = countryTotals.slice(0, MAX_NAMED_COUNTRY_COUNT).map((total) => getCountryName(total.countryCode));
  const otherCount = countryTotals.length - names.length;
  if (otherCount > 0) names.push(formatCount(otherCount, 'other country', 'other countries'));
  return `World map marking ${formatList(names)}`;
}
