import type { CustomDayLimitParams, DayLimitPeriod } from '../../domain/rules/rule-instance';
import { parseWholeNumber } from '../../domain/text/parse-whole-number';

/** Holds the inputs of every period kind, so that switching between kinds loses nothing. */
export interface DayLimitFormValues extends Pick<CustomDayLimitParams, 'name' | 'countryCodes' | 'countingMethod'> {
  maxDayCountText: string;
  periodKind: DayLimitPeriod['kind'];
  windowDayCountText: string;
  startMonth: number;
  startDayText: string;
}

export const EMPTY_FORM_VALUES: DayLimitFormValues = {
  name: '',
  countryCodes: [],
  countingMethod: 'any_presence',
  maxDayCountText: '',
  periodKind: 'per_visit',
  windowDayCountText: '180',
  startMonth: 1,
  startDayText: '1',
};

export function toFormValues({ maxDayCount, period, ...params }: CustomDayLimitParams): DayLimitFormValues {
  return {
    ...EMPTY_FORM_VALUES,
    ...params,
    maxDayCountText: String(maxDayCount),
    periodKind: period.kind,
    ...(period.kind === 'rolling' && { windowDayCountText: String(period.windowDayCount) }),
    ...(period.kind === 'annual' && { startMonth: period.startMonth, startDayText: String(period.startDay) }),
  };
}

/** The result is not validated: a text that is not a whole number becomes NaN. */
export function toParams(values: DayLimitFormValues): CustomDayLimitParams {
  return {
    name: values.name.trim(),
    countryCodes: values.countryCodes,
    maxDayCount: parseWholeNumber(values.maxDayCountText),
    period: toPeriod(values),
    countingMethod: values.countingMethod,
  };
}

function toPeriod({ periodKind: kind, ...values }: DayLimitFormValues): DayLimitPeriod {
  switch (kind) {
    case 'per_visit':
      return { kind };
    case 'rolling':
      return { kind, windowDayCount: parseWholeNumber(values.windowDayCountText) };
    case 'annual':
      return { kind, startMonth: values.startMonth, startDay: parseWholeNumber(values.startDayText) };
  }
}
