import { type CalendarDate, addDays, getYear, toDayNumber } from '../../dates/calendar-date';
import { formatDate, formatDayMonth, formatShortDate } from '../../dates/format-date';
import type { Stay } from '../../stays/stay';
import { formatCount, formatNumber, pluralize } from '../../text/format-quantity';
import { type DayLimit, dropStaysBeforeWindow, getUncountedDayCount } from '../counting/day-limit';
import { forecastStays } from '../counting/forecast';
import { type LimitCount, countLimit } from '../counting/limit-count';
import { findOverstays } from '../counting/overstays';
import type { DayLimitPeriod } from '../rule-instance';
import { type RuleStatus, getRuleStatus, getWarningThreshold } from '../rule-status';
import type { EvaluationDates, RuleCounter } from '../rule-template';
import {
  NO_SPARE_DAYS,
  type Presence,
  describeDeadline,
  describeEntry,
  describeOverstay,
  describeProtectedStay,
  describeReferenceDay,
  formatDaysLeft,
  getOutlook,
  getPresence,
  lowercaseFirst,
} from './counter-wording';

export const GOES_OVER_PHRASE = 'goes over the limit';

const STATUS_LABELS: Record<RuleStatus, string> = { green: 'On track', amber: 'Near limit', red: 'At limit' };
const RETURN_SEARCH_MARGIN_DAY_COUNT = 2 * 366;

/** A rule whose counter is the days left out of a fixed maximum. */
export interface DaysLeftRule {
  title: string;
  limit: DayLimit;
  warnAtDays: number;
  period: DayLimitPeriod;
}

interface CounterContext extends DaysLeftRule, Required<EvaluationDates> {
  stays: readonly Stay[];
  count: LimitCount;
  presence: Presence;
}

type CounterWording = Pick<RuleCounter, 'summary' | 'advice' | 'headline' | 'facts'>;

export function evaluateDaysLeftCounter(
  rule: DaysLeftRule,
  allStays: readonly Stay[],
  { today, referenceDate = today }: EvaluationDates,
): RuleCounter {
  const { limit } = rule;
  const stays = dropStaysBeforeWindow(limit, allStays, referenceDate);
  const count = countLimit(limit, stays, referenceDate);
  const context = { ...rule, stays, today, referenceDate, count, presence: getPresence(limit, stays, referenceDate) };
  const { remainingDayCount } = count;
  const status = getRuleStatus(remainingDayCount, getWarningThreshold(rule.warnAtDays, limit.maxDayCount));
  const outlook = getOutlook(limit, stays, context);
  const { nextOverstay } = outlook;
  const protection = remainingDayCount < 0 ? null : outlook.protection;

  let wording: CounterWording;
  if (remainingDayCount < 0) wording = buildOverstayWording(context, allStays);
  else if (protection) wording = buildProtectedStayWording(context, protection.lastAllowedDate);
  else wording = buildDaysLeftWording(context);

  return {
    ...wording,
    status,
    remainingDayCount,
    limitDate: count.limitDate,
    label: rule.title,
    statusLabel: getStatusLabel(status, remainingDayCount, nextOverstay !== null),
    progress: { usedDayCount: count.usedDayCount, maxDayCount: limit.maxDayCount },
    notes: protection && protection.stay !== nextOverstay?.stay ? [describeProtectedStay(protection.stay, today)] : [],
    warning: nextOverstay && describeOverstay(nextOverstay, GOES_OVER_PHRASE, today),
  };
}

function getStatusLabel(status: RuleStatus, remainingDayCount: number, hasPlannedOverstay: boolean): string {
  if (remainingDayCount < 0) return 'Over limit';
  return status === 'green' && hasPlannedOverstay ? 'OK for now' : STATUS_LABELS[status];
}

function buildDaysLeftWording(context: CounterContext): CounterWording {
  const { count, presence, today } = context;
  const { remainingDayCount, lastAllowedDate } = count;
  const summary = formatDaysLeft(remainingDayCount);
  const headline =
    remainingDayCount > 0
      ? { value: formatNumber(remainingDayCount), suffix: `${pluralize(remainingDayCount, 'day')} left` }
      : { value: summary };
  if (lastAllowedDate === null || !allowsEntry(context, lastAllowedDate)) {
    return { summary, headline, ...buildReturnWording(context) };
  }

  const stayUntil = `stay until ${formatShortDate(lastAllowedDate, today)}`;
  const limitDateText = formatDate(addDays(lastAllowedDate, 1));
  if (presence === 'inside') {
    const facts = [
      { label: 'Last day you can stay', value: formatDate(lastAllowedDate) },
      { label: 'Over the limit from', value: limitDateText },
    ];
    return { summary, headline, advice: stayUntil, facts };
  }
  const entry = describeEntry(presence, context);
  const facts = [
    { label: entry, value: `Until ${formatDate(lastAllowedDate)}` },
    { label: 'Then over the limit', value: limitDateText },
  ];
  return { summary, headline, advice: `${lowercaseFirst(entry)}, ${stayUntil}`, facts };
}

function buildProtectedStayWording(context: CounterContext, lastAllowedDate: CalendarDate | null): CounterWording {
  const { count, presence, today } = context;
  if (lastAllowedDate === null || !allowsEntry(context, lastAllowedDate)) {
    return { summary: NO_SPARE_DAYS, headline: { value: NO_SPARE_DAYS }, ...buildReturnWording(context) };
  }
  const year = getYear(lastAllowedDate);
  const prefix = describeDeadline(presence, context);
  const facts = [{ label: 'Without later trips', value: formatDaysLeft(count.remainingDayCount) }];
  if (count.limitDate) facts.push({ label: 'Then over the limit', value: formatDate(count.limitDate) });
  return {
    summary: `${prefix} ${formatShortDate(lastAllowedDate, today)}`,
    advice: 'a planned trip needs the rest',
    headline: {
      prefix,
      value: formatDayMonth(lastAllowedDate),
      suffix: year === getYear(today) ? undefined : String(year),
    },
    facts,
  };
}

/** `allStays` includes those before the window, where the overstay may have begun. */
function buildOverstayWording(context: CounterContext, allStays: readonly Stay[]): CounterWording {
  const { count, limit, today, referenceDate } = context;
  const overDayCount = -count.remainingDayCount;
  const overstayDate =
    findOverstays(limit, allStays, referenceDate).findLast(({ startDate }) => startDate <= referenceDate)?.startDate ??
    referenceDate;
  const since = `since ${formatShortDate(overstayDate, today)}`;
  const { advice, facts } = buildReturnWording(context);
  return {
    summary: `Over by ${formatCount(overDayCount, 'day')}, ${since}`,
    advice,
    headline: {
      prefix: 'Over by',
      value: formatNumber(overDayCount),
      suffix: `${pluralize(overDayCount, 'day')}, ${since}`,
    },
    facts: [{ label: 'Over the limit from', value: formatDate(overstayDate) }, ...facts.slice(0, 1)],
  };
}

/** False when someone outside could only re-enter for the rest of the day without adding to the count. */
function allowsEntry(
  { limit, count, presence, referenceDate }: CounterContext,
  lastAllowedDate: CalendarDate,
): boolean {
  if (presence === 'inside' || lastAllowedDate > referenceDate) return true;
  return !limit.countsMidnights && count.remainingDayCount > 0;
}

/** Describes the earliest dates on which a new stay breaks neither the limit nor a planned stay. */
function buildReturnWording(context: CounterContext): Pick<CounterWording, 'advice' | 'facts'> {
  const { count, limit, stays, presence, today, referenceDate } = context;
  if (context.period.kind === 'per_visit') {
    return { advice: null, facts: [{ label: 'Days in this visit', value: formatNumber(count.usedDayCount) }] };
  }
  const startDate = addDays(referenceDate, 1);
  const windowDayCount = toDayNumber(startDate) - toDayNumber(count.windowStartDate);
  const dayCount = windowDayCount + RETURN_SEARCH_MARGIN_DAY_COUNT;
  const knownStays = referenceDate < today ? endStaysOn(stays, referenceDate) : stays;
  const maxStayDayCounts = forecastStays(limit, knownStays, { today: referenceDate, startDate, dayCount });

  function findEarliestDate(countedDayCount: number): CalendarDate | null {
    const index = maxStayDayCounts.findIndex((length) => length >= countedDayCount + getUncountedDayCount(limit));
    return index < 0 ? null : addDays(startDate, index);
  }

  const returnDate = findEarliestDate(1);
  if (!returnDate) return { advice: null, facts: [{ label: 'Earliest return', value: 'After planned stays' }] };

  const returnText = formatShortDate(returnDate, today);
  if (presence === 'inside') {
    const label = `If you leave ${describeReferenceDay(context)}`;
    const facts = [{ label, value: `Return ${formatDate(returnDate)}` }];
    return { advice: `${lowercaseFirst(label)}, earliest return ${returnText}`, facts };
  }
  const facts = [{ label: 'Earliest return', value: formatDate(returnDate) }];
  const fullStayDate = findEarliestDate(limit.maxDayCount);
  if (fullStayDate) {
    facts.push({ label: `Full ${formatCount(limit.maxDayCount, 'day')} from`, value: formatDate(fullStayDate) });
  }
  return { advice: `earliest return ${returnText}`, facts };
}

function endStaysOn(stays: readonly Stay[], date: CalendarDate): Stay[] {
  return stays
    .filter((stay) => stay.entryDate <= date)
    .map((stay) => (stay.exitDate !== null && stay.exitDate > date ? { ...stay, exitDate: date } : stay));
}
