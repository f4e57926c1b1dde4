import { z } from 'zod/v3';

import { MIN_DATE, buildDate, getYear, isCalendarDate } from '../dates/calendar-date';
import { formatNumber } from '../text/format-quantity';
import { MAX_TITLE_LENGTH } from '../text/text-limits';
import { countryCodeSchema, idSchema, timestampSchema } from '../validation/field-schemas';
import { type CustomDayLimitParams, MAX_LIMIT_DAY_COUNT, type RuleInstance } from './rule-instance';

const COMMON_YEAR = 2001;
const COMMON_YEAR_DAY_COUNT = 365;
const MAX_TAX_YEAR = 9999;
const DAY_COUNT_MESSAGE = `Enter a whole number of days from 1 to ${formatNumber(MAX_LIMIT_DAY_COUNT)}.`;
const YEAR_START_MESSAGE = 'Choose a start date that every year has.';

const dayCountSchema = z
  .number({ message: DAY_COUNT_MESSAGE })
  .int(DAY_COUNT_MESSAGE)
  .min(1, DAY_COUNT_MESSAGE)
  .max(MAX_LIMIT_DAY_COUNT, DAY_COUNT_MESSAGE);

const periodSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('per_visit') }),
    z.object({ kind: z.literal('rolling'), windowDayCount: dayCountSchema }),
    z.object({
      kind: z.literal('annual'),
      startMonth: z.number({ message: YEAR_START_MESSAGE }).int(YEAR_START_MESSAGE),
      startDay: z.number({ message: YEAR_START_MESSAGE }).int(YEAR_START_MESSAGE),
    }),
  ])
  .refine(
    (period) => period.kind !== 'annual' || isCalendarDate(buildDate(COMMON_YEAR, period.startMonth, period.startDay)),
    YEAR_START_MESSAGE,
  );

/** `maxDayCount` is less than the length of the period, so that continuous presence always reaches the limit. */
export const customDayLimitParamsSchema: z.ZodType<CustomDayLimitParams> = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name.')
      .max(MAX_TITLE_LENGTH, `A name can be up to ${MAX_TITLE_LENGTH} characters.`),
    countryCodes: z.array(countryCodeSchema).min(1, 'Choose at least one country.'),
    maxDayCount: dayCountSchema,
    period: periodSchema,
    countingMethod: z.enum(['any_presence', 'midnight']),
  })
  .refine(({ maxDayCount, period }) => period.kind !== 'rolling' || maxDayCount < period.windowDayCount, {
    path: ['maxDayCount'],
    message: 'The limit must be shorter than the period.',
  })
  .refine(({ maxDayCount, period }) => period.kind !== 'annual' || maxDayCount < COMMON_YEAR_DAY_COUNT, {
    path: ['maxDayCount'],
    message: 'The limit must be shorter than a year.',
  });

const sharedFieldSchemas = {
  enabled: z.boolean(),
  warnAtDays: z.number().int().min(0).max(MAX_LIMIT_DAY_COUNT),
  lastNotifiedState: z.string().nullable(),
  enabledAt: timestampSchema,
};

const builtInSchemas = [
  z.object({
    ...sharedFieldSchemas,
    id: z.literal('schengen_90_180'),
    templateKey: z.literal('schengen_90_180'),
    params: z.object({}),
  }),
  z.object({
    ...sharedFieldSchemas,
    id: z.literal('us_substantial_presence'),
    templateKey: z.literal('us_substantial_presence'),
    params: z.object({ taxYear: z.number().int().min(getYear(MIN_DATE)).max(MAX_TAX_YEAR).nullable() }),
  }),
] as const;

/** Validates a stored rule. */
export const ruleInstanceSchema: z.ZodType<RuleInstance> = z.discriminatedUnion('templateKey', [
  ...builtInSchemas,
  z.object({
    ...sharedFieldSchemas,
    id: idSchema.refine(
      (id) => builtInSchemas.every((schema) => schema.shape.id.value !== id),
      'id of a custom_day_limit must differ from the id of every built-in rule',
    ),
    templateKey: z.literal('custom_day_limit'),
    params: customDayLimitParamsSchema,
  }),
]);
