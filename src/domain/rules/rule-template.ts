import type { CalendarDate } from '../dates/calendar-date';
import type { Stay } from '../stays/stay';
import type { DayLimit } from './counting/day-limit';
import type { RemainingDayProjection } from './counting/status-changes';
import type { RuleBreakdown } from './rule-breakdown';
import type { RuleInstance, TemplateKey } from './rule-instance';
import type { RuleStatus } from './rule-status';

export interface EvaluationDates {
  today: CalendarDate;
  /** A what-if date, past or future. Omitted for the counter of `today`. */
  referenceDate?: CalendarDate;
}

export interface CounterFact {
  label: string;
  value: string;
}

/** Everything that a rule card shows. */
export interface RuleCounter {
  status: RuleStatus;
  /** Negative when the limit is exceeded. */
  remainingDayCount: number;
  /** The first date over the limit if presence continues. Null when no stay is possible, or none would reach it. */
  limitDate: CalendarDate | null;
  /** "Schengen 90/180" or "U.S. presence 2027" */
  label: string;
  /** "On track" or "Met" */
  statusLabel: string;
  /** One line that stands in for the card: "22 days left" or "Over by 3 days, since 8 Jan". */
  summary: string;
  /** Continues `summary`: "stay until 16 Feb". */
  advice: string | null;
  /** The large `value`, with the words before and after it. */
  headline: { prefix?: string; value: string; suffix?: string };
  progress: { usedDayCount: number; maxDayCount: number } | null;
  /** One or two values for the footer. */
  facts: CounterFact[];
  notes: string[];
  /** Names the first current or planned stay that will exceed the limit. */
  warning: string | null;
}

export interface ParameterChoice {
  label: string;
  /** Each `value` is the rule as it would be stored. The selected option's value is the rule itself. */
  options: { label: string; value: RuleInstance }[];
}

/**
 * One kind of rule. To add one, add its parameters to `RuleParamsByTemplate` and `ruleInstanceSchema`, implement this
 * interface in templates/, and list it in rule-templates.ts. Forecasts, verdicts and reminders follow from `getLimit`.
 */
export interface RuleTemplate<Key extends TemplateKey> {
  /** The parameters of a built-in template's only instance. Omitted when the user creates the instances. */
  builtInParams?: RuleInstance<Key>['params'];
  /** An official page about the rule. */
  reference?: { label: string; url: string };
  /** Completes "This stay … from 22 May". */
  overLimitPhrase: string;
  getTitle(rule: RuleInstance<Key>): string;
  getDescription(rule: RuleInstance<Key>): string;
  getLimit(rule: RuleInstance<Key>): DayLimit;
  evaluateCounter(rule: RuleInstance<Key>, stays: readonly Stay[], dates: EvaluationDates): RuleCounter;
  getBreakdown(rule: RuleInstance<Key>, stays: readonly Stay[], dates: EvaluationDates): RuleBreakdown;
  /** A parameter that the user picks from a list, such as the tax year. */
  getParameterChoice?(rule: RuleInstance<Key>, today: CalendarDate): ParameterChoice;
  /** Needed only when the counter on a date also depends on later days. */
  projectRemainingDays?(rule: RuleInstance<Key>, stays: readonly Stay[], today: CalendarDate): RemainingDayProjection;
}
