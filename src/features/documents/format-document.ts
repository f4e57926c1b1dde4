import { formatDate } from '../../domain/dates/format-date';
import type { Attachment } from '../../domain/documents/attachment';
import type { DocumentStatus, EvaluatedDocument } from '../../domain/documents/document-status';
import { formatCount } from '../../domain/text/format-quantity';
import type { Tone } from '../../shared/theme/colors';

export const STATUS_TONES: Record<DocumentStatus, Tone> = { valid: 'primary', expiring: 'warning', expired: 'danger' };

export function formatExpiry({ travelDocument: { expiryDate }, status }: EvaluatedDocument): string {
  if (expiryDate === null) return 'No expiry date';
  return `${status === 'expired' ? 'Expired' : 'Expires'} ${formatDate(expiryDate)}`;
}

export function formatOffset(offsetDays: number): string {
  return offsetDays === 0 ? 'On the day' : formatCount(offsetDays, 'day');
}

export function formatAttachmentType({ mimeType }: Attachment): string {
  return mimeType === 'application/pdf' ? 'PDF' : 'Photo';
}
