import type { CountryCode } from '../countries/countries';

export const DEFAULT_WARN_AT_DAYS = 10;
/** The upper bound of `maxDayCount` and `windowDayCount`: ten years. */
export const MAX_LIMIT_DAY_COUNT = 3650;

export type DayLimitPeriod =
  | { kind: 'per_visit' }
  | { kind: 'rolling'; windowDayCount: number }
  | { kind: 'annual'; startMonth: number; startDay: number };

export interface CustomDayLimitParams {
  name: string;
  countryCodes: CountryCode[];
  maxDayCount: number;
  period: DayLimitPeriod;
  countingMethod: 'any_presence' | 'midnight';
}

export interface RuleParamsByTemplate {
  schengen_90_180: Record<string, never>;
  /** A null `taxYear` follows the current year. */
  us_substantial_presence: { taxYear: number | null };
  custom_day_limit: CustomDayLimitParams;
}

export type TemplateKey = keyof RuleParamsByTemplate;

/** A built-in template has at most one instance, whose `id` equals its `templateKey`. */
export type RuleInstance<Key extends TemplateKey = TemplateKey> = {
  [EachKey in Key]: {
    id: string;
    templateKey: EachKey;
    enabled: boolean;
    params: RuleParamsByTemplate[EachKey];
    warnAtDays: number;
    lastNotifiedState: string | null;
    enabledAt: number;
  };
}[Key];
