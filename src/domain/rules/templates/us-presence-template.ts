import { type CalendarDate, addDays, buildDate, getYear, toDayNumber } from '../../dates/calendar-date';
import { formatDate, formatShortDate } from '../../dates/format-date';
import type { Stay } from '../../stays/stay';
import { formatNumber } from '../../text/format-quantity';
import { selectStays } from '../counting/day-limit';
import type { RemainingDayProjection } from '../counting/status-changes';
import type { RuleInstance } from '../rule-instance';
import { type RuleStatus, getRuleStatus } from '../rule-status';
import type { CounterFact, EvaluationDates, RuleCounter, RuleTemplate } from '../rule-template';
import {
  US_PRESENCE_LIMIT,
  US_THRESHOLD_DAY_COUNT,
  type UsPresenceEvaluation,
  evaluateUsPresence,
  getCalendarYear,
  getCalendarYearDays,
} from '../us-presence';
import {
  describeEntry,
  describeOverstay,
  describeProtectedStay,
  formatDaysLeft,
  getOutlook,
  getPresence,
  lowercaseFirst,
} from './counter-wording';

type UsPresenceRule = RuleInstance<'us_substantial_presence'>;

const MEETS_TEST_PHRASE = 'meets the presence test';
const UNMET_LABELS: Record<RuleStatus, string> = { green: 'Not met', amber: 'Nearly met', red: 'At limit' };

function getTaxYear({ params }: UsPresenceRule, { today, referenceDate = today }: EvaluationDates): number {
  return params.taxYear ?? getYear(referenceDate);
}

function evaluateCounter(rule: UsPresenceRule, stays: readonly Stay[], dates: EvaluationDates): RuleCounter {
  const { today, referenceDate = today } = dates;
  const taxYear = getTaxYear(rule, dates);
  const result = evaluateUsPresence(stays, { ...dates, taxYear });
  const soFar = dates.referenceDate ? result : evaluateUsPresence(stays, { today, taxYear, referenceDate: today });
  const { isMet, remainingDayCount } = result;
  const status = getRuleStatus(remainingDayCount, rule.warnAtDays);
  const total = result.weightedTotal.toFixed(2);
  const outlook = taxYear < getYear(referenceDate) ? null : getOutlook(US_PRESENCE_LIMIT, stays, dates);
  const protection = isMet ? null : outlook?.protection;

  const notes: string[] = [];
  if (result.weightedTotal !== soFar.weightedTotal) {
    notes.push(`Includes planned stays. ${soFar.weightedTotal.toFixed(2)} so far.`);
  }
  if (protection) notes.push(describeProtectedStay(protection.stay, today));

  const presence = getPresence(US_PRESENCE_LIMIT, stays, referenceDate);
  const condition = presence === 'inside' ? 'If you stay' : describeEntry(presence, dates);
  const yearFact = { label: `Days in ${taxYear}`, value: formatNumber(result.currentYearDayCount) };
  let summary = formatDaysLeft(remainingDayCount);
  let advice: string | null = `${total} of ${US_THRESHOLD_DAY_COUNT}`;
  let facts: CounterFact[];
  if (result.metDate) {
    summary = soFar.isMet ? `Met for ${taxYear}` : `Met for ${taxYear} with planned stays`;
    facts = [yearFact, { label: soFar.isMet ? 'Met on' : 'Would be met on', value: formatDate(result.metDate) }];
  } else if (taxYear < getYear(referenceDate)) {
    summary = `Not met for ${taxYear}`;
    facts = [yearFact, { label: 'Year ended', value: formatDate(buildDate(taxYear, 12, 31)) }];
  } else if (protection) {
    const { lastAllowedDate } = protection;
    const leaveBy = presence === 'inside' ? 'Leave by' : `${condition}, leave by`;
    summary = lastAllowedDate ? `${leaveBy} ${formatShortDate(lastAllowedDate, today)}` : 'No days to spare';
    facts = [
      lastAllowedDate ? { label: leaveBy, value: formatDate(lastAllowedDate) } : { label: 'Days to spare', value: '0' },
      yearFact,
    ];
  } else {
    facts = [{ label: 'Days left', value: formatNumber(remainingDayCount) }, getLimitFact(result, condition, taxYear)];
    if (result.limitDate) {
      advice = `${lowercaseFirst(condition)}, met on ${formatShortDate(result.limitDate, today)}`;
    }
  }

  return {
    status,
    remainingDayCount,
    limitDate: result.limitDate,
    label: `U.S. presence ${taxYear}`,
    statusLabel: getStatusLabel(status, { isMet, isMetSoFar: soFar.isMet, isOver: taxYear < getYear(referenceDate) }),
    summary,
    advice,
    headline: { value: total, suffix: `of ${US_THRESHOLD_DAY_COUNT}` },
    progress: null,
    facts,
    notes,
    warning: outlook?.nextOverstay ? describeOverstay(outlook.nextOverstay, MEETS_TEST_PHRASE, today) : null,
  };
}

function getLimitFact({ limitDate }: UsPresenceEvaluation, condition: string, taxYear: number): CounterFact {
  return { label: condition, value: limitDate ? `Met on ${formatDate(limitDate)}` : `Not met in ${taxYear}` };
}

function getStatusLabel(status: RuleStatus, state: { isMet: boolean; isMetSoFar: boolean; isOver: boolean }): string {
  if (state.isMet) return state.isMetSoFar ? 'Met' : 'Met with plans';
  return UNMET_LABELS[state.isOver ? 'green' : status];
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
  const yesterday = addDays(today, -1);
  const fromDate = rule.params.taxYear === null ? yesterday : buildDate(rule.params.taxYear, 1, 1);
  const selection = selectStays(US_PRESENCE_LIMIT, stays, { fromDate, openExitDate: yesterday });
  const usage = US_PRESENCE_LIMIT.createUsage(selection);
  const openStays = stays.filter((stay) => stay.exitDate === null && stay.countryCode === 'US');
  const openStartDay = Math.min(...openStays.map((stay) => toDayNumber(stay.entryDate)));
  return (day) => {
    const { startDay, endDay } = getCalendarYearDays(rule.params.taxYear ?? getCalendarYear(day));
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
  evaluateCounter,
  projectRemainingDays,
};
