import { type CalendarDate, fromDayNumber, toDayNumber } from '../dates/calendar-date';
import type { RuleInstance } from '../rules/rule-instance';
import { getRuleTemplate } from '../rules/rule-templates';
import type { Stay } from '../stays/stay';

/** One day for a stay that begins the day after another ends, and one for the uncounted day of a midnight count. */
const VISIT_MARGIN_DAY_COUNT = 2;

/**
 * Drops the stays that ended too early to change a verdict or forecast of `rules` from `fromDate` on. A screen needs
 * several such results, and each one reads every stay that it is given.
 */
export function selectRelevantStays(
  rules: readonly RuleInstance[],
  stays: readonly Stay[],
  fromDate: CalendarDate,
): Stay[] {
  const fromDay = toDayNumber(fromDate);
  const firstDate = fromDayNumber(Math.min(fromDay, ...rules.map((rule) => getFirstRelevantDay(rule, fromDay))));
  return stays.filter(({ exitDate }) => exitDate === null || exitDate >= firstDate);
}

function getFirstRelevantDay(rule: RuleInstance, fromDay: number): number {
  const limit = getRuleTemplate(rule).getLimit(rule);
  const isPerVisit = rule.templateKey === 'custom_day_limit' && rule.params.period.kind === 'per_visit';
  // A visit that is longer than the limit is over it, however much earlier it began.
  return isPerVisit ? fromDay - limit.maxDayCount - VISIT_MARGIN_DAY_COUNT : limit.getWindowStartDay(fromDay);
}
