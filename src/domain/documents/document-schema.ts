import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '../text/text-limits';
import {
  calendarDateSchema,
  countryCodeSchema,
  idSchema,
  notesSchema,
  timestampSchema,
} from '../validation/field-schemas';
import { ATTACHMENT_MIME_TYPES, type Attachment, MAX_ATTACHMENT_SIZE_BYTES } from './attachment';
import { DOCUMENT_KINDS, type TravelDocument } from './document';

const documentFieldsSchema = z
  .object({
    kind: z.enum(DOCUMENT_KINDS),
    title: z
      .string()
      .min(1, 'Enter a title.')
      .max(MAX_TITLE_LENGTH, `A title can be up to ${MAX_TITLE_LENGTH} characters.`),
    issuingCountry: countryCodeSchema.or(z.literal('')),
    number: z.string().max(MAX_TITLE_LENGTH, `A number can be up to ${MAX_TITLE_LENGTH} characters.`),
    issueDate: calendarDateSchema.nullable(),
    expiryDate: calendarDateSchema.nullable(),
    reminderOffsetsDays: z.array(z.int().min(0).max(3650)).max(20),
    notes: notesSchema,
  })
  .refine(({ issueDate, expiryDate }) => issueDate === null || expiryDate === null || issueDate <= expiryDate, {
    path: ['expiryDate'],
    message: 'The expiry date is before the issue date.',
  });

export const documentSchema: z.ZodType<TravelDocument> = documentFieldsSchema.safeExtend({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const attachmentSchema: z.ZodType<Attachment> = z.object({
  id: idSchema,
  documentId: idSchema,
  localUri: z.string().max(200),
  mimeType: z.enum(ATTACHMENT_MIME_TYPES),
  sizeBytes: z.int().min(1).max(MAX_ATTACHMENT_SIZE_BYTES),
  createdAt: timestampSchema,
});
