import { type CountryCode, getCountryName } from '../countries/countries';
import { type CalendarDate, type DateRange, addYears, getEarlierDate, getYear } from '../dates/calendar-date';
import { formatPeriod } from '../journey/format-journey';
import { type Period, clipStay, getPeriodRange, listStayYears } from '../journey/period';
import { type Stay, isPlannedStay } from '../stays/stay';
import { formatCount } from '../text/format-quantity';

type ReportRange =
  { kind: 'recent'; yearCount: number } | { kind: 'period'; period: Period } | ({ kind: 'custom' } & DateRange);

export interface ReportFilter {
  range: ReportRange;
  /** Empty for all countries. */
  countryCodes: readonly CountryCode[];
}

/** Returns the range that the report opens with: the year of `period`, or else the last 10 years. */
export function getInitialRange(period: Period): ReportRange {
  return period === null ? { kind: 'recent', yearCount: 10 } : { kind: 'period', period };
}

/** Returns the ranges to choose from. The custom one starts with the dates of `currentRange`. */
export function listReportRanges(
  sortedStays: readonly Stay[],
  currentRange: ReportRange,
  today: CalendarDate,
): ReportRange[] {
  const years = listStayYears(sortedStays, today).filter((year) => year <= getYear(today));
  const { startDate, endDate } = resolveReportRange(currentRange, today);
  const isAllTime = currentRange.kind === 'period' && currentRange.period === null;
  return [
    { kind: 'recent', yearCount: 5 },
    { kind: 'recent', yearCount: 10 },
    { kind: 'period', period: null },
    {
      kind: 'custom',
      startDate: getEarlierDate(isAllTime ? (sortedStays[0]?.entryDate ?? today) : startDate, today),
      endDate: getEarlierDate(endDate, today),
    },
    ...years.map<ReportRange>((period) => ({ kind: 'period', period })),
  ];
}

export function formatReportRange(range: ReportRange): string {
  switch (range.kind) {
    case 'recent':
      return `Last ${range.yearCount} years`;
    case 'period':
      return formatPeriod(range.period);
    case 'custom':
      return 'Custom';
  }
}

export function formatCountryFilter(countryCodes: readonly CountryCode[]): string {
  if (countryCodes.length > 1) return formatCount(countryCodes.length, 'country', 'countries');
  return countryCodes[0] === undefined ? 'All countries' : getCountryName(countryCodes[0]);
}

function resolveReportRange(range: ReportRange, today: CalendarDate): DateRange {
  switch (range.kind) {
    case 'recent':
      return { startDate: addYears(today, -range.yearCount), endDate: today };
    case 'period':
      return getPeriodRange(range.period);
    case 'custom':
      return { startDate: range.startDate, endDate: range.endDate };
  }
}

export function isRangeReversed(range: ReportRange): boolean {
  return range.kind === 'custom' && range.startDate > range.endDate;
}

/**
 * Returns the stays that have begun and have a day in the range, newest first and with their recorded dates.
 * `sortedStays` is in `compareStays` order.
 */
export function selectReportStays(
  sortedStays: readonly Stay[],
  { range, countryCodes }: ReportFilter,
  today: CalendarDate,
): Stay[] {
  const dateRange = resolveReportRange(range, today);
  return sortedStays
    .filter(
      (stay) =>
        !isPlannedStay(stay, today) &&
        (countryCodes.length === 0 || countryCodes.includes(stay.countryCode)) &&
        clipStay(stay, dateRange, today) !== null,
    )
    .reverse();
}
