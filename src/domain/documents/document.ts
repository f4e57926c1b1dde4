import { type CountryCode, getCountryName } from '../countries/countries';
import type { CalendarDate } from '../dates/calendar-date';

export const DOCUMENT_KINDS = ['passport', 'visa', 'residence_permit', 'id_card', 'work_permit', 'other'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  passport: 'Passport',
  visa: 'Visa',
  residence_permit: 'Residence permit',
  id_card: 'ID card',
  work_permit: 'Work permit',
  other: 'Other',
};

export const DEFAULT_REMINDER_OFFSETS_DAYS: readonly number[] = [90, 30, 7];
export const MAX_REMINDER_OFFSET_DAYS = 3650;
export const MAX_REMINDER_OFFSET_COUNT = 20;

/** The fields that the user enters. */
export interface DocumentFields {
  kind: DocumentKind;
  title: string;
  /** Empty when the user chose no country. */
  issuingCountry: CountryCode;
  number: string;
  issueDate: CalendarDate | null;
  expiryDate: CalendarDate | null;
  reminderOffsetsDays: number[];
  notes: string;
}

export interface TravelDocument extends DocumentFields {
  id: string;
  createdAt: number;
  updatedAt: number;
}

/** Returns a title such as "Japan visa", or an empty string when `kind` and `issuingCountry` do not give one. */
export function suggestTitle({ kind, issuingCountry }: DocumentFields): string {
  if (kind === 'other' || issuingCountry === '') return '';
  const label = DOCUMENT_KIND_LABELS[kind];
  return `${getCountryName(issuingCountry)} ${kind === 'id_card' ? label : label.toLowerCase()}`;
}

/** Trims the text fields, and replaces a blank title with the suggested one. */
export function normalizeDocumentFields(fields: DocumentFields): DocumentFields {
  return {
    ...fields,
    title: fields.title.trim() || suggestTitle(fields),
    number: fields.number.trim(),
    notes: fields.notes.trim(),
  };
}

const MAX_UNMASKED_CHARACTER_COUNT = 4;

/** "•••• 2290". It shows at most half of `number`, and does not disclose its length. */
export function maskDocumentNumber(number: string): string {
  const characters = [...number.replace(/\s/g, '')];
  const unmaskedCount = Math.min(MAX_UNMASKED_CHARACTER_COUNT, Math.floor(characters.length / 2));
  return `•••• ${characters.slice(characters.length - unmaskedCount).join('')}`.trim();
}
