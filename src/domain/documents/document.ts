import type { CountryCode } from '../countries/countries';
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
