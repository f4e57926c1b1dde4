import type { CountryCode } from '../countries/countries';
import type { CalendarDate } from '../dates/calendar-date';
import type { Stay } from '../stays/stay';
import { type CountableStay, type DayLimit, getCountedEntryDate } from './counting/day-limit';
import { type ForecastOptions, forecastStays } from './counting/forecast';
import { type StatusChange, findStayStatusChanges, projectRemainingDays } from './counting/status-changes';
import {
  type DraftStay,
  type RequiredExit,
  type StayVerdict,
  findLatestExit,
  judgeDraftStay,
  judgePlannedStays,
} from './counting/stay-verdict';
import type { RuleBreakdown } from './rule-breakdown';
import { DEFAULT_WARN_AT_DAYS, type RuleInstance, type TemplateKey } from './rule-instance';
import { getWarningThreshold } from './rule-status';
import type { EvaluationDates, RuleCounter, RuleTemplate } from './rule-template';
import { customDayLimitTemplate } from './templates/custom-day-limit-template';
import { schengenTemplate } from './templates/schengen-template';
import { usPresenceTemplate } from './templates/us-presence-template';

export type { DraftStay, RequiredExit, StatusChange, StayVerdict };

const WARNING_OPTIONS = [0, 3, 5, 7, 10, 14, 21, 30];

const TEMPLATES: { [Key in TemplateKey]: RuleTemplate<Key> } = {
  schengen_90_180: schengenTemplate,
  us_substantial_presence: usPresenceTemplate,
  custom_day_limit: customDayLimitTemplate,
};

/** Each built-in rule as it is before the user first turns it on. It is not stored until then. */
const DEFAULT_RULES = Object.entries(TEMPLATES)
  .filter(([, template]) => template.builtInParams)
  .map(
    ([templateKey, template]) =>
      ({
        id: templateKey,
        templateKey,
        enabled: false,
        params: template.builtInParams,
        warnAtDays: DEFAULT_WARN_AT_DAYS,
        lastNotifiedState: null,
        enabledAt: 0,
      }) as RuleInstance,
  );

export function getRuleTemplate<Key extends TemplateKey>(rule: RuleInstance<Key>): RuleTemplate<Key> {
  return TEMPLATES[rule.templateKey];
}

function getLimit(rule: RuleInstance): DayLimit {
  return getRuleTemplate(rule).getLimit(rule);
}

/** Returns the built-in rules, stored or not, followed by the user's own. */
export function listRules(storedRules: readonly RuleInstance[]): RuleInstance[] {
  return [
    ...DEFAULT_RULES.map((defaultRule) => storedRules.find(({ id }) => id === defaultRule.id) ?? defaultRule),
    ...storedRules.filter((rule) => !getRuleTemplate(rule).builtInParams),
  ];
}

/** Returns the only rules that may be evaluated, in display order. */
export function listEnabledRules(storedRules: readonly RuleInstance[]): RuleInstance[] {
  return listRules(storedRules).filter((rule) => rule.enabled);
}

export function getRuleTitle(rule: RuleInstance): string {
  return getRuleTemplate(rule).getTitle(rule);
}

/** Completes "This stay … from 22 May": "goes over the limit" or "meets the presence test". */
export function getOverLimitPhrase(rule: RuleInstance): string {
  return getRuleTemplate(rule).overLimitPhrase;
}

/** Returns the countries that `rule` counts, which are those that a trip planned with it can go to. */
export function getRuleCountryCodes(rule: RuleInstance): CountryCode[] {
  return [...getLimit(rule).countryStartDates.keys()];
}

/** False for another country, for a stay before the country's start date, and for an excluded permit stay. */
export function isStayCounted(rule: RuleInstance, stay: CountableStay): boolean {
  return getCountedEntryDate(getLimit(rule), stay) !== null;
}

export function evaluateRule(rule: RuleInstance, stays: readonly Stay[], dates: EvaluationDates): RuleCounter {
  return getRuleTemplate(rule).evaluateCounter(rule, stays, dates);
}

export function getRuleBreakdown(rule: RuleInstance, stays: readonly Stay[], dates: EvaluationDates): RuleBreakdown {
  return getRuleTemplate(rule).getBreakdown(rule, stays, dates);
}

/** Returns the warning threshold in effect, and the values that the user can choose from. */
export function getWarningChoice(rule: RuleInstance): { warnAtDays: number; options: number[] } {
  const { maxDayCount } = getLimit(rule);
  const warnAtDays = getWarningThreshold(rule.warnAtDays, maxDayCount);
  const options = new Set([...WARNING_OPTIONS.filter((dayCount) => dayCount < maxDayCount), warnAtDays]);
  return { warnAtDays, options: [...options].sort((first, second) => first - second) };
}

/**
 * Returns, for each entry date, the length of the longest stay (entry and exit days included) that is within the
 * limit on each of its days and turns no later recorded day into an overstay. An ongoing stay ends on `today`.
 */
export function forecastRule(rule: RuleInstance, stays: readonly CountableStay[], options: ForecastOptions): number[] {
  return forecastStays(getLimit(rule), stays, options);
}

/**
 * Returns null when `rule` does not count `draft`, or its dates are reversed. Every stay without an exit, including
 * `draft`, ends on `today` or on its entry date if that is later.
 */
export function getStayVerdict(
  rule: RuleInstance,
  stays: readonly Stay[],
  draft: DraftStay,
  { today }: { today: CalendarDate },
): StayVerdict | null {
  return judgeDraftStay(getLimit(rule), stays, draft, today);
}

/** Maps the id of each planned stay that `rule` counts to the result of `getStayVerdict` for it. */
export function getPlannedStayVerdicts(
  rule: RuleInstance,
  stays: readonly Stay[],
  { today }: { today: CalendarDate },
): Map<string, StayVerdict> {
  return judgePlannedStays(getLimit(rule), stays, today);
}

/**
 * Returns the date by which the ongoing stay must end for `plannedStay` to fit, never later than its own last allowed
 * date. Null when no counted stay is ongoing, when any exit would do, or when an exit today is already too late.
 */
export function findRequiredExit(
  rule: RuleInstance,
  stays: readonly Stay[],
  plannedStay: DraftStay,
  { today }: { today: CalendarDate },
): RequiredExit | null {
  return findLatestExit(getLimit(rule), stays, plannedStay, today);
}

/**
 * Returns the dates from `today` on when a current or planned stay turns the status amber or red, in date order and at
 * most once per stay and status. A stay without an exit runs to each date evaluated. `stays` is in entry order.
 */
export function findStatusChanges(
  rule: RuleInstance,
  stays: readonly Stay[],
  { today }: { today: CalendarDate },
): StatusChange[] {
  const limit = getLimit(rule);
  return findStayStatusChanges(limit, stays, {
    today,
    warnAtDays: getWarningThreshold(rule.warnAtDays, limit.maxDayCount),
    getRemainingDayCount:
      getRuleTemplate(rule).projectRemainingDays?.(rule, stays, today) ?? projectRemainingDays(limit, stays, today),
  });
}
