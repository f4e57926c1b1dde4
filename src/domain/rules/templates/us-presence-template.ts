import {
  type CalendarDate,
  addDays,
  getEarlierDate,
  getYear,
  getYearRange,
  toDayNumber,
} from '../../dates/calendar-date';
import { formatDate } from '../../dates/format-date';
import type { Stay } from '../../stays/stay';
import { getCountedEntryDate, selectStays } from '../counting/day-limit';
import type { RemainingDayProjection } from '../counting/status-changes';
import type { RuleBreakdown } from '../rule-breakdown';
import type { RuleInstance } from '../rule-instance';
import type { EvaluationDates, ParameterChoice, RuleTemplate } from '../rule-template';
import {
  US_MIN_CURRENT_YEAR_DAY_COUNT,
  US_PRESENCE_LIMIT,
  US_THRESHOLD_DAY_COUNT,
  evaluateUsPresence,
  getCalendarYear,
  getCalendarYearDays,
} from '../us-presence';
import { explainSharedDays, listBreakdownStays } from './breakdown-stays';
import { MEETS_TEST_PHRASE, evaluateUsPresenceCounter } from './us-presence-counter';

type UsPresenceRule = RuleInstance<'us_substantial_presence'>;

const PAST_TAX_YEAR_OPTION_COUNT = 10;
const EXEMPTIONS_NOTE =
  'Exemptions aren’t modelled. Days as an exempt student, teacher or diplomat, in transit, commuting or unable to leave for medical reasons are all counted, and no closer connection or treaty is applied.';
const PINNED_YEAR_NOTE = 'The planner and the stay editor test each date in its own year, not the chosen one.';
const TERRITORIES_NOTE = 'Puerto Rico, Guam and the other territories aren’t counted.';

function getTaxYear({ params }: UsPresenceRule, { today, referenceDate = today }: EvaluationDates): number {
  return params.taxYear ?? getYear(referenceDate);
}

function getTaxYearChoice(rule: UsPresenceRule, today: CalendarDate): ParameterChoice {
  const currentYear = getYear(today);
  const pinnedYear = rule.params.taxYear;
  const years = Array.from({ length: PAST_TAX_YEAR_OPTION_COUNT + 2 }, (_, index) => currentYear + 1 - index);
  if (pinnedYear !== null && !years.includes(pinnedYear)) years.push(pinnedYear);
  return {
    label: 'Tax year',
    options: [null, ...years].map((taxYear) => ({
      label: taxYear === null ? 'Current year' : String(taxYear),
      value: taxYear === pinnedYear ? rule : { ...rule, params: { taxYear } },
    })),
  };
}

function getBreakdown(rule: UsPresenceRule, stays: readonly Stay[], dates: EvaluationDates): RuleBreakdown {
  const { today, referenceDate } = dates;
  const taxYear = getTaxYear(rule, dates);
  const result = evaluateUsPresence(stays, { ...dates, taxYear });
  const { startDate, endDate } = getYearRange(taxYear);
  const { countedStays } = selectStays(US_PRESENCE_LIMIT, stays, {
    fromDate: startDate,
    openExitDate: referenceDate ?? today,
    untilDate: getEarlierDate(referenceDate ?? endDate, endDate),
  });

  const notes = explainSharedDays(US_PRESENCE_LIMIT, countedStays);
  const journalStartDate = stays[0]?.entryDate;
  if (journalStartDate && journalStartDate > getYearRange(taxYear - 2).startDate) {
    notes.push(
      `Your journal starts on ${formatDate(journalStartDate)}. Add any U.S. stays since 1 Jan ${taxYear - 2}, or the total will be too low.`,
    );
  }
  if (rule.params.taxYear !== null) notes.push(PINNED_YEAR_NOTE);

  return {
    windowLabel: `Three years · ${taxYear - 2} – ${taxYear}`,
    chart: {
      kind: 'weighted_years',
      years: [
        { year: taxYear, dayCount: result.currentYearDayCount, divisor: 1 },
        { year: taxYear - 1, dayCount: result.priorYearDayCount, divisor: 3 },
        { year: taxYear - 2, dayCount: result.secondPriorYearDayCount, divisor: 6 },
      ],
      weightedTotal: result.weightedTotal,
    },
    chartCaption: `The test is met at a total of ${US_THRESHOLD_DAY_COUNT}, with at least ${US_MIN_CURRENT_YEAR_DAY_COUNT} days in ${taxYear}.`,
    stays: listBreakdownStays(US_PRESENCE_LIMIT, countedStays),
    overstays: [],
    permitQuestionStay: null,
    notes: [...notes, EXEMPTIONS_NOTE, TERRITORIES_NOTE],
  };
}

/**
 * The counter includes planned days, so during a stay without an exit it changes status before the days so far would.
 * A stay with an exit is in the total from the start, and is projected by the days so far.
 */
function projectRemainingDays(
  rule: UsPresenceRule,
  stays: readonly Stay[],
  today: CalendarDate,
): RemainingDayProjection {
  const { taxYear } = rule.params;
  const yesterday = addDays(today, -1);
  const fromDate = taxYear === null ? yesterday : getYearRange(taxYear).startDate;
  const usage = US_PRESENCE_LIMIT.createUsage(
    selectStays(US_PRESENCE_LIMIT, stays, { fromDate, openExitDate: yesterday }),
  );
  const openStays = stays.filter((stay) => stay.exitDate === null && getCountedEntryDate(US_PRESENCE_LIMIT, stay));
  const openStartDay = Math.min(...openStays.map((stay) => toDayNumber(stay.entryDate)));
  return (day) => {
    const { startDay, endDay } = getCalendarYearDays(taxYear ?? getCalendarYear(day));
    if (openStartDay <= day) return usage.getRemainingDayCount(endDay, { startDay: openStartDay, endDay: day });
    return usage.getRemainingDayCount(Math.min(Math.max(day, startDay), endDay));
  };
}

export const usPresenceTemplate: RuleTemplate<'us_substantial_presence'> = {
  builtInParams: { taxYear: null },
  reference: {
    label: 'IRS guidance',
    url: 'https://www.irs.gov/individuals/international-taxpayers/substantial-presence-test',
  },
  overLimitPhrase: MEETS_TEST_PHRASE,
  getTitle: () => 'U.S. substantial presence',
  getDescription: () => 'Weighs your U.S. days over three years against 183. Exemptions aren’t modelled.',
  getLimit: () => US_PRESENCE_LIMIT,
  evaluateCounter: (rule, stays, dates) =>
    evaluateUsPresenceCounter({ taxYear: getTaxYear(rule, dates), warnAtDays: rule.warnAtDays }, stays, dates),
  getBreakdown,
  getParameterChoice: getTaxYearChoice,
  projectRemainingDays,
};
