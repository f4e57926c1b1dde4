import { z } from 'zod/v3';

import { type CalendarDate, MAX_FUTURE_YEAR_COUNT, addYears, getMaxDate } from '../dates/calendar-date';
import { MAX_TITLE_LENGTH } from '../text/text-limits';
import {
  type FieldErrors,
  calendarDateSchema,
  countryCodeSchema,
  getFieldErrors,
  notesSchema,
  recordFieldsSchema,
} from '../validation/field-schemas';
import { MAX_CITY_COUNT, STAY_TYPES, type Stay, type StayDates, type StayFields } from './stay';

const FIELD_SCHEMAS = {
  countryCode: countryCodeSchema,
  cities: z
    .array(z.string().min(1).max(MAX_TITLE_LENGTH, `A city name can be up to ${MAX_TITLE_LENGTH} characters.`))
    .max(MAX_CITY_COUNT, `A stay can have up to ${MAX_CITY_COUNT} cities.`),
  entryDate: calendarDateSchema,
  exitDate: calendarDateSchema.nullable(),
  stayType: z.enum(STAY_TYPES),
  coveredByPermit: z.boolean(),
  notes: notesSchema,
};

function isExitOnOrAfterEntry(stay: StayDates): boolean {
  return stay.exitDate === null || stay.entryDate <= stay.exitDate;
}

const stayFieldsSchema = z.object(FIELD_SCHEMAS).refine(isExitOnOrAfterEntry, {
  path: ['exitDate'],
  message: 'The exit date is before the entry date.',
});

/** Validates a stored stay. It has no limit relative to today, so a restore never depends on the clock. */
export const staySchema: z.ZodType<Stay> = recordFieldsSchema.extend(FIELD_SCHEMAS).refine(isExitOnOrAfterEntry);

interface ValidationOptions {
  today: CalendarDate;
  /** The stored entry date of an edited stay, which is exempt from the one-year limit. */
  storedEntryDate?: CalendarDate;
}

export function validateStay(
  fields: StayFields,
  { today, storedEntryDate }: ValidationOptions,
): FieldErrors<StayFields> {
  const errors = getFieldErrors(stayFieldsSchema, fields);
  // Dates up to today are within both limits, which skips the date arithmetic for most imported rows.
  if (fields.entryDate > today && fields.entryDate !== storedEntryDate && fields.entryDate > addYears(today, 1)) {
    errors.entryDate ??= 'The entry date is more than a year from today.';
  }
  if (fields.exitDate !== null && fields.exitDate > today && fields.exitDate > getMaxDate(today)) {
    errors.exitDate ??= `The exit date is more than ${MAX_FUTURE_YEAR_COUNT} years from today.`;
  }
  return errors;
}
