import { type CalendarDate, fromDayNumber, toDayNumber } from '../dates/calendar-date';
import type { RuleInstance } from '../rules/rule-instance';
import { getRuleTemplate } from '../rules/rule-templates';
import type { Stay } from '../stays/stay';

/** One day for a stay that begins the day after another ends, and one for the uncounted day of a midnight count. */
const VISIT_MARGIN_DAY_COUNT = 2;

/**
 * Drops the stays that ended too early to change a verdict or forecast of `rule` from `fromDate` on. A screen needs
 * several such results, and each one reads every stay that it is given.
 */
export function selectRelevantStays(rule: RuleInstance, stays: readonly Stay[], fromDate: CalendarDate): Stay[] {
  const limit = getRuleTemplate(rule).getLimit(rule);
  const fromDay = toDayNumber(fromDate);
  const isPerVisit = rule.templateKey === 'custom_day_limit' && rule.params.period.kind === 'per_visit';
  // A visit that is longer than the limit is over it, however much earlier it began.
  const firstDate = fromDayNumber(
    isPerVisit ? fromDay - limit.maxDayCount - VISIT_MARGIN_DAY_COUNT : limit.getWindowStartDay(fromDay),
  );
  return stays.filter(({ exitDate }) => exitDate === null || exitDate >= firstDate);
}
