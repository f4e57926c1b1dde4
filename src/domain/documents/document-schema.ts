import { z } from 'zod/v3';

import { type CalendarDate, MAX_FUTURE_YEAR_COUNT, getMaxDate } from '../dates/calendar-date';
import { MAX_TITLE_LENGTH } from '../text/text-limits';
import {
  type FieldErrors,
  calendarDateSchema,
  countryCodeSchema,
  getFieldErrors,
  idSchema,
  notesSchema,
  recordFieldsSchema,
  timestampSchema,
} from '../validation/field-schemas';
import { ATTACHMENT_MIME_TYPES, type Attachment, MAX_ATTACHMENT_SIZE_BYTES } from './attachment';
import {
  DOCUMENT_KINDS,
  type DocumentFields,
  MAX_REMINDER_OFFSET_COUNT,
  MAX_REMINDER_OFFSET_DAYS,
  type TravelDocument,
} from './document';

const FIELD_SCHEMAS = {
  kind: z.enum(DOCUMENT_KINDS),
  title: z
    .string()
    .min(1, 'Enter a title.')
    .max(MAX_TITLE_LENGTH, `A title can be up to ${MAX_TITLE_LENGTH} characters.`),
  issuingCountry: countryCodeSchema.or(z.literal('')),
  number: z.string().max(MAX_TITLE_LENGTH, `A number can be up to ${MAX_TITLE_LENGTH} characters.`),
  issueDate: calendarDateSchema.nullable(),
  expiryDate: calendarDateSchema.nullable(),
  reminderOffsetsDays: z
    .array(z.number().int().min(0).max(MAX_REMINDER_OFFSET_DAYS))
    .max(MAX_REMINDER_OFFSET_COUNT, `A document can have up to ${MAX_REMINDER_OFFSET_COUNT} reminders.`),
  notes: notesSchema,
};

function isExpiryOnOrAfterIssue({ issueDate, expiryDate }: DocumentFields): boolean {
  return issueDate === null || expiryDate === null || issueDate <= expiryDate;
}

const documentFieldsSchema = z.object(FIELD_SCHEMAS).refine(isExpiryOnOrAfterIssue, {
  path: ['expiryDate'],
  message: 'The expiry date is before the issue date.',
});

export const documentSchema: z.ZodType<TravelDocument> = recordFieldsSchema
  .extend(FIELD_SCHEMAS)
  .refine(isExpiryOnOrAfterIssue);

export const attachmentSchema: z.ZodType<Attachment> = z.object({
  id: idSchema,
  documentId: idSchema,
  localUri: z.string().max(200),
  mimeType: z.enum(ATTACHMENT_MIME_TYPES),
  sizeBytes: z.number().int().min(1).max(MAX_ATTACHMENT_SIZE_BYTES),
  createdAt: timestampSchema,
});

export function validateDocument(fields: DocumentFields, today: CalendarDate): FieldErrors<DocumentFields> {
  const errors = getFieldErrors(documentFieldsSchema, fields);
  for (const name of ['issueDate', 'expiryDate'] as const) {
    const date = fields[name];
    if (date !== null && date > getMaxDate(today)) {
      errors[name] ??= `This date is more than ${MAX_FUTURE_YEAR_COUNT} years from today.`;
    }
  }
  return errors;
}
