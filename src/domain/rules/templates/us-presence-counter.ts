import { type CalendarDate, getEarlierDate, getYear, getYearRange } from '../../dates/calendar-date';
import { formatDate, formatShortDate } from '../../dates/format-date';
import type { Stay } from '../../stays/stay';
import { formatNumber } from '../../text/format-quantity';
import { dropStaysBeforeWindow } from '../counting/day-limit';
import { type RuleStatus, getRuleStatus } from '../rule-status';
import type { CounterFact, EvaluationDates, RuleCounter } from '../rule-template';
import {
  US_PRESENCE_LIMIT,
  US_THRESHOLD_DAY_COUNT,
  type UsPresenceEvaluation,
  evaluateUsPresence,
} from '../us-presence';
import {
  NO_SPARE_DAYS,
  type Presence,
  describeDeadline,
  describeEntry,
  describeOverstay,
  describeProtectedStay,
  formatDaysLeft,
  getOutlook,
  getPresence,
  lowercaseFirst,
} from './counter-wording';

export const MEETS_TEST_PHRASE = 'meets the presence test';

const UNMET_LABELS: Record<RuleStatus, string> = { green: 'Not met', amber: 'Nearly met', red: 'At limit' };

interface CounterContext extends EvaluationDates {
  taxYear: number;
  result: UsPresenceEvaluation;
  status: RuleStatus;
  presence: Presence;
}

type CounterWording = Pick<RuleCounter, 'statusLabel' | 'summary' | 'advice' | 'facts'>;

export function evaluateUsPresenceCounter(
  { taxYear, warnAtDays }: { taxYear: number; warnAtDays: number },
  allStays: readonly Stay[],
  dates: EvaluationDates,
): RuleCounter {
  const { today, referenceDate = today } = dates;
  const earliestDate = getEarlierDate(referenceDate, getYearRange(taxYear).startDate);
  const stays = dropStaysBeforeWindow(US_PRESENCE_LIMIT, allStays, earliestDate);
  const result = evaluateUsPresence(stays, { ...dates, taxYear });
  const soFar = evaluateUsPresence(stays, { today, referenceDate, taxYear });
  const status = getRuleStatus(result.remainingDayCount, warnAtDays);
  const context = { ...dates, taxYear, result, status, presence: getPresence(US_PRESENCE_LIMIT, stays, referenceDate) };
  const hasYearEnded = taxYear < getYear(referenceDate);
  const outlook = hasYearEnded ? null : getOutlook(US_PRESENCE_LIMIT, stays, dates);
  const protection = result.isMet ? null : outlook?.protection;

  let wording: CounterWording;
  if (result.metDate) wording = buildMetWording(context, result.metDate, soFar.isMet);
  else if (hasYearEnded) wording = buildEndedYearWording(context);
  else if (protection) wording = buildProtectedStayWording(context, protection.lastAllowedDate);
  else wording = buildDaysLeftWording(context);

  const notes: string[] = [];
  if (result.weightedTotal !== soFar.weightedTotal) {
    notes.push(`Includes planned days. ${soFar.weightedTotal.toFixed(2)} so far.`);
  }
  if (protection) notes.push(describeProtectedStay(protection.stay, today));

  return {
    ...wording,
    status,
    remainingDayCount: result.remainingDayCount,
    limitDate: result.limitDate,
    label: `U.S. presence ${taxYear}`,
    headline: { value: result.weightedTotal.toFixed(2), suffix: `of ${US_THRESHOLD_DAY_COUNT}` },
    progress: null,
    notes,
    warning: outlook?.nextOverstay ? describeOverstay(outlook.nextOverstay, MEETS_TEST_PHRASE, today) : null,
  };
}

function describeTotal({ result }: CounterContext): string {
  return `${result.weightedTotal.toFixed(2)} of ${US_THRESHOLD_DAY_COUNT}`;
}

function getYearFact({ taxYear, result }: CounterContext): CounterFact {
  return { label: `Days in ${taxYear}`, value: formatNumber(result.currentYearDayCount) };
}

function buildMetWording(context: CounterContext, metDate: CalendarDate, isMetSoFar: boolean): CounterWording {
  return {
    statusLabel: isMetSoFar ? 'Met' : 'Met with plans',
    summary: `Met for ${context.taxYear}${isMetSoFar ? '' : ' with planned days'}`,
    advice: describeTotal(context),
    facts: [getYearFact(context), { label: isMetSoFar ? 'Met on' : 'Would be met on', value: formatDate(metDate) }],
  };
}

function buildEndedYearWording(context: CounterContext): CounterWording {
  return {
    statusLabel: 'Not met',
    summary: `Not met for ${context.taxYear}`,
    advice: describeTotal(context),
    facts: [getYearFact(context), { label: 'Year ended', value: formatDate(getYearRange(context.taxYear).endDate) }],
  };
}

function buildProtectedStayWording(context: CounterContext, lastAllowedDate: CalendarDate | null): CounterWording {
  const deadline = describeDeadline(context.presence, context);
  const deadlineFact = lastAllowedDate
    ? { label: deadline, value: formatDate(lastAllowedDate) }
    : { label: describeEntry(context.presence, context), value: NO_SPARE_DAYS };
  return {
    statusLabel: UNMET_LABELS[context.status],
    summary: lastAllowedDate ? `${deadline} ${formatShortDate(lastAllowedDate, context.today)}` : NO_SPARE_DAYS,
    advice: describeTotal(context),
    facts: [deadlineFact, getYearFact(context)],
  };
}

function buildDaysLeftWording(context: CounterContext): CounterWording {
  const { result, presence, taxYear, today } = context;
  const { limitDate, remainingDayCount } = result;
  const condition = presence === 'inside' ? 'If you stay' : describeEntry(presence, context);
  return {
    statusLabel: UNMET_LABELS[context.status],
    summary: formatDaysLeft(remainingDayCount),
    advice: limitDate
      ? `${lowercaseFirst(condition)}, met on ${formatShortDate(limitDate, today)}`
      : describeTotal(context),
    facts: [
      { label: 'U.S. days left', value: formatNumber(remainingDayCount) },
      { label: condition, value: limitDate ? `Met on ${formatDate(limitDate)}` : `Not met in ${taxYear}` },
    ],
  };
}
