import { z } from 'zod/v3';

import { isCountryCode } from '../countries/countries';
import { MIN_DATE, isCalendarDate } from '../dates/calendar-date';
import { formatNumber } from '../text/format-quantity';
import { MAX_NOTES_LENGTH } from '../text/text-limits';

export const idSchema = z.string().min(1).max(200);

/** Milliseconds since the epoch. */
export const timestampSchema = z.number().int().safe().nonnegative();

export const recordFieldsSchema = z.object({ id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema });

export const countryCodeSchema = z.string().refine(isCountryCode, 'Choose a country.');

export const calendarDateSchema = z
  .string({ message: 'Choose a date.' })
  .refine(isCalendarDate, 'Choose a date.')
  .refine((date) => date >= MIN_DATE, 'Choose a date from 1900 onwards.');

export const notesSchema = z
  .string()
  .max(MAX_NOTES_LENGTH, `Notes can be up to ${formatNumber(MAX_NOTES_LENGTH)} characters.`);

export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

/** Returns the first error message of each top-level field. The result is empty when `values` is valid. */
export function getFieldErrors<Values extends object>(schema: z.ZodType, values: Values): FieldErrors<Values> {
  const errors: FieldErrors<Values> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    errors[issue.path[0] as keyof Values] ??= issue.message;
  }
  return errors;
}
