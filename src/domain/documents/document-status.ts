import { type CalendarDate, getDayDifference } from '../dates/calendar-date';
import type { TravelDocument } from './document';

const EXPIRING_DAY_COUNT = 90;
const RECENTLY_EXPIRED_DAY_COUNT = 90;

export type DocumentStatus = 'valid' | 'expiring' | 'expired';

export interface EvaluatedDocument {
  travelDocument: TravelDocument;
  status: DocumentStatus;
  /** 0 on the expiry date, negative after it, and `Infinity` without one. */
  daysUntilExpiry: number;
}

const SORT_RANKS: Record<DocumentStatus, number> = { expiring: 0, valid: 1, expired: 2 };

function getStatus(daysUntilExpiry: number): DocumentStatus {
  if (daysUntilExpiry < 0) return 'expired';
  return daysUntilExpiry <= EXPIRING_DAY_COUNT ? 'expiring' : 'valid';
}

function compareDocuments(first: EvaluatedDocument, second: EvaluatedDocument): number {
  if (first.status !== second.status) return SORT_RANKS[first.status] - SORT_RANKS[second.status];
  if (first.daysUntilExpiry === second.daysUntilExpiry) return 0;
  return Math.abs(first.daysUntilExpiry) < Math.abs(second.daysUntilExpiry) ? -1 : 1;
}

/** Returns expiring, then valid, then expired documents. Within a status, the expiry nearest `today` comes first. */
export function evaluateDocuments(documents: readonly TravelDocument[], today: CalendarDate): EvaluatedDocument[] {
  return documents
    .map((travelDocument) => {
      const { expiryDate } = travelDocument;
      const daysUntilExpiry = expiryDate === null ? Infinity : getDayDifference(today, expiryDate);
      return { travelDocument, status: getStatus(daysUntilExpiry), daysUntilExpiry };
    })
    .sort(compareDocuments);
}

export function isExpiringOrRecentlyExpired({ status, daysUntilExpiry }: EvaluatedDocument): boolean {
  return status !== 'valid' && daysUntilExpiry >= -RECENTLY_EXPIRED_DAY_COUNT;
}
