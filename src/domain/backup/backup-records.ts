import type { Journal } from '../journal';
import { BYTES_PER_MEGABYTE } from '../text/format-quantity';

/** The limit on the inflated JSON of the records, which excludes the content of attachments. */
export const MAX_RECORDS_SIZE_BYTES = 64 * BYTES_PER_MEGABYTE;

export type BackupCollections = Pick<Journal, 'stays' | 'documents' | 'attachments' | 'ruleInstances'>;

/** What an import restores. It holds no PIN, lock or permission state, and no reminders, which are derived. */
export interface BackupRecords extends BackupCollections {
  /** `lastExportAt` is the time of the export that wrote the backup. */
  settings: { lastExportAt: number | null };
}

export type RecordCounts = Record<keyof BackupCollections, number>;

export function countRecords({ stays, documents, attachments, ruleInstances }: BackupCollections): RecordCounts {
  return {
    stays: stays.length,
    documents: documents.length,
    attachments: attachments.length,
    ruleInstances: ruleInstances.length,
  };
}

export function hasRecords(counts: RecordCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

export function sumAttachmentBytes({ attachments }: BackupCollections): number {
  return attachments.reduce((byteCount, attachment) => byteCount + attachment.sizeBytes, 0);
}

const BASE64_EXPANSION = 4 / 3;
const FIXED_SIZE_BYTES = 700;
const DEFLATED_RECORD_SIZE_BYTES = 45;
const DEFLATED_BYTES_PER_CHARACTER = 0.5;

/** Approximates the size of the file. Attachments are base64-encoded twice: in the plaintext and as ciphertext. */
export function estimateBackupSizeBytes(collections: BackupCollections): number {
  const deflatedByteCount = [...collections.stays, ...collections.documents].reduce(
    (byteCount, { notes }) => byteCount + DEFLATED_RECORD_SIZE_BYTES + notes.length * DEFLATED_BYTES_PER_CHARACTER,
    FIXED_SIZE_BYTES,
  );
  return Math.ceil((deflatedByteCount + sumAttachmentBytes(collections) * BASE64_EXPANSION) * BASE64_EXPANSION);
}
