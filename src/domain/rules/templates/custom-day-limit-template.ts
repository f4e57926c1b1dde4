import { getCountryNameInSentence } from '../../countries/countries';
import { MIN_DATE } from '../../dates/calendar-date';
import { MONTH_NAMES } from '../../dates/format-date';
import { formatCount, formatList, formatNumber } from '../../text/format-quantity';
import { createAnnualWindow, createRollingWindow } from '../counting/counting-window';
import type { DayLimit } from '../counting/day-limit';
import { createVisitLimit } from '../counting/visit-limit';
import { createWindowLimit } from '../counting/window-limit';
import type { CustomDayLimitParams, DayLimitPeriod, RuleInstance } from '../rule-instance';
import type { RuleTemplate } from '../rule-template';
import { getDaysLeftBreakdown } from './days-left-breakdown';
import { type DaysLeftRule, GOES_OVER_PHRASE, evaluateDaysLeftCounter } from './days-left-counter';

const MAX_LISTED_COUNTRY_COUNT = 3;

function createLimit({ countryCodes, maxDayCount, period, countingMethod }: CustomDayLimitParams): DayLimit {
  const scope = {
    countryStartDates: new Map(countryCodes.map((countryCode) => [countryCode, MIN_DATE])),
    excludesPermitStays: false,
    countsMidnights: countingMethod === 'midnight',
  };
  switch (period.kind) {
    case 'per_visit':
      return createVisitLimit(scope, maxDayCount);
    case 'rolling':
      return createWindowLimit(scope, createRollingWindow(maxDayCount, period.windowDayCount));
    case 'annual':
      return createWindowLimit(scope, createAnnualWindow(maxDayCount, period));
  }
}

function toDaysLeftRule({ params, warnAtDays }: RuleInstance<'custom_day_limit'>): DaysLeftRule {
  return { title: params.name, limit: createLimit(params), period: params.period, warnAtDays };
}

function describePeriod(period: DayLimitPeriod): string {
  switch (period.kind) {
    case 'per_visit':
      return 'per visit';
    case 'rolling':
      return `in any ${formatNumber(period.windowDayCount)}`;
    case 'annual':
      return `a year from ${period.startDay} ${MONTH_NAMES[period.startMonth - 1]}`;
  }
}

function describeLimit({ countryCodes, maxDayCount, period, countingMethod }: CustomDayLimitParams): string {
  const countries =
    countryCodes.length > MAX_LISTED_COUNTRY_COUNT
      ? `across ${countryCodes.length} countries`
      : `in ${formatList(countryCodes.map(getCountryNameInSentence))}`;
  const method = countingMethod === 'midnight' ? ' A day counts when you’re there at midnight.' : '';
  return `Up to ${formatCount(maxDayCount, 'day')} ${describePeriod(period)}, ${countries}.${method}`;
}

export const customDayLimitTemplate: RuleTemplate<'custom_day_limit'> = {
  overLimitPhrase: GOES_OVER_PHRASE,
  getTitle: ({ params }) => params.name,
  getDescription: ({ params }) => describeLimit(params),
  getLimit: ({ params }) => createLimit(params),
  evaluateCounter: (rule, stays, dates) => evaluateDaysLeftCounter(toDaysLeftRule(rule), stays, dates),
  getBreakdown: (rule, stays, dates) => getDaysLeftBreakdown(toDaysLeftRule(rule), stays, dates),
};
