import { BYTES_PER_MEGABYTE } from '../text/format-quantity';

export const MAX_ATTACHMENT_SIZE_BYTES = 15 * BYTES_PER_MEGABYTE;
export const MAX_ATTACHMENT_COUNT = 10;

export const ATTACHMENT_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'application/pdf'] as const;
export type AttachmentMimeType = (typeof ATTACHMENT_MIME_TYPES)[number];

export interface Attachment {
  id: string;
  documentId: string;
  /** A generated file name, relative to the attachment directory. The absolute path changes on iOS app updates. */
  localUri: string;
  mimeType: AttachmentMimeType;
  sizeBytes: number;
  createdAt: number;
}

const FILE_EXTENSIONS: Record<AttachmentMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'application/pdf': 'pdf',
};

/** `generatedId` must come from the app's random generator, never from an imported file. */
export function buildAttachmentFileName(generatedId: string, mimeType: AttachmentMimeType): string {
  return `${generatedId}.${FILE_EXTENSIONS[mimeType]}`;
}
