import { type CalendarDate, getEarlierDate } from '../dates/calendar-date';
import { formatShortDate } from '../dates/format-date';
import type { RuleInstance } from '../rules/rule-instance';
import {
  type StayVerdict,
  findRequiredExit,
  forecastRule,
  getOverLimitPhrase,
  getRuleTitle,
  getStayVerdict,
  isStayCounted,
} from '../rules/rule-templates';
import { lowercaseFirst } from '../rules/templates/counter-wording';
import { type Stay, countStayDays, isPlannedStay } from '../stays/stay';
import { formatCount } from '../text/format-quantity';
import { selectRelevantStays } from './relevant-stays';
import { describeAssumption, describeRequiredExit, describeTrip } from './stay-wording';
import { createTripForecast, findEarliestSeparateEntryDate, getExitDate } from './trip-forecast';

export interface VerdictMessage {
  ruleId: string;
  kind: StayVerdict['kind'];
  title: string;
  message: string;
}

interface VerdictContext {
  rule: RuleInstance;
  /** The relevant stays, without the stored version of `draft`. */
  otherStays: readonly Stay[];
  draft: Stay;
  today: CalendarDate;
}

/** Returns one message for each of `enabledRules` that counts `draft`, which replaces the stay of the same id. */
export function getVerdictMessages(
  enabledRules: readonly RuleInstance[],
  stays: readonly Stay[],
  draft: Stay,
  today: CalendarDate,
): VerdictMessage[] {
  const fromDate = getEarlierDate(draft.entryDate, today);
  const rules = enabledRules.filter((rule) => isStayCounted(rule, draft));
  if (rules.length === 0) return [];
  const otherStays = selectRelevantStays(rules, stays, fromDate).filter((stay) => stay.id !== draft.id);
  return rules.flatMap((rule) => {
    const verdict = getStayVerdict(rule, otherStays, draft, { today });
    if (!verdict) return [];
    const context = { rule, otherStays, draft, today };
    const sentences =
      verdict.kind === 'fits' ? describeMargin(context, verdict.lastAllowedDate) : describeRemedy(context);
    const title = formatTitle(context, verdict);
    return { ruleId: rule.id, kind: verdict.kind, title, message: sentences.filter(Boolean).join(' ') };
  });
}

function formatTitle({ rule, draft, today }: VerdictContext, verdict: StayVerdict): string {
  if (verdict.kind !== 'fits') {
    const subject = verdict.kind === 'goes_over' ? 'this stay' : `your ${describeTrip(verdict.laterStay, today)}`;
    return `${getRuleTitle(rule)}: ${subject} ${getOverLimitPhrase(rule)} from ${formatShortDate(verdict.overstayDate, today)}.`;
  }
  // "Fits" could be read as meeting the U.S. test, which is the opposite result.
  const result =
    rule.templateKey === 'us_substantial_presence'
      ? 'Stays below the U.S. presence test'
      : `Fits ${getRuleTitle(rule)}`;
  const length = formatCount(countStayDays(draft, today), 'day');
  if (draft.exitDate !== null) return `${length}. ${result}.`;
  return isPlannedStay(draft, today) ? `${result}, if you leave in time.` : `${length} so far. ${result}.`;
}

function describeMargin(context: VerdictContext, lastAllowedDate: CalendarDate): (string | null)[] {
  const { rule, otherStays, draft, today } = context;
  const lastDay = formatShortDate(lastAllowedDate, today);
  if (draft.exitDate !== null && draft.exitDate < today) return [`It could have run until ${lastDay}.`];

  const requiredExit = findRequiredExit(rule, otherStays, draft, { today });
  const assumption = describeOpenStays(context);
  const hasSpareDays = lastAllowedDate !== draft.exitDate;
  const margin = hasSpareDays ? `You could stay until ${lastDay}` : `${lastDay} is the last day you can stay`;
  return [
    requiredExit && describeRequiredExit(requiredExit, today),
    assumption ? `If ${assumption}, ${lowercaseFirst(margin)}.` : `${margin}.`,
  ];
}

function describeRemedy(context: VerdictContext): (string | null)[] {
  const assumption = describeOpenStays(context);
  return [describeAlternativeDates(context), assumption && `This assumes ${assumption}.`];
}

/** Suggests an earlier exit and a later start, where they are not in the past. */
function describeAlternativeDates(context: VerdictContext): string | null {
  const { rule, otherStays, draft, today } = context;
  const { entryDate, exitDate } = draft;
  if (exitDate !== null && exitDate < today) return null;
  const [maxStayDayCount = 0] = forecastRule(rule, otherStays, { today, startDate: entryDate, dayCount: 1 });
  const lastAllowedDate = getExitDate(entryDate, maxStayDayCount);
  const laterEntryDate = entryDate < today ? null : findLaterEntryDate(context);

  const laterStart = laterEntryDate && `on ${formatShortDate(laterEntryDate, today)}`;
  if (lastAllowedDate < entryDate || lastAllowedDate < today) {
    return laterStart && `It would fit starting ${laterStart}.`;
  }
  return `To fit, leave by ${formatShortDate(lastAllowedDate, today)}${laterStart ? ` or start ${laterStart}` : ''}.`;
}

function findLaterEntryDate({ rule, otherStays, draft, today }: VerdictContext): CalendarDate | null {
  const forecast = createTripForecast(rule, otherStays, today, draft.entryDate);
  return findEarliestSeparateEntryDate(forecast, countStayDays(draft, today), otherStays, today);
}

function describeOpenStays({ rule, otherStays, draft, today }: VerdictContext): string | null {
  const endsBeforeToday = draft.exitDate !== null && draft.exitDate < today;
  return endsBeforeToday ? null : describeAssumption(rule, otherStays, today);
}
