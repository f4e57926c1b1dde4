import {
  type Attachment,
  type AttachmentMimeType,
  buildAttachmentFileName,
} from '../../src/domain/documents/attachment';
import type { FakeServices } from './create-fake-services';

/** The leading bytes of each format, one character per byte. */
export const FILE_HEADERS = {
  jpeg: '\xff\xd8\xff\xe0\0\x10JFIF\0',
  png: '\x89PNG\r\n\x1a\n\0\0\0\rIHDR',
  heic: '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
  pdf: '%PDF-1.7\n',
  gif: 'GIF89a',
};

/** Returns `header`, padded with zeros to `byteCount`. */
export function buildFileBytes(header: string, byteCount = 2048): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(byteCount);
  bytes.set([...header].map((character) => character.charCodeAt(0)));
  return bytes;
}

let attachmentCount = 0;

export function buildAttachmentRow(documentId: string, mimeType: AttachmentMimeType = 'image/jpeg'): Attachment {
  const id = `scan-${++attachmentCount}`;
  return { id, documentId, localUri: buildAttachmentFileName(id, mimeType), mimeType, sizeBytes: 2048, createdAt: 0 };
}

/** Makes the next picker return one file for each entry of `bytesByName`. */
export function selectFiles({ fileStorage, pickers }: FakeServices, bytesByName: Record<string, Uint8Array>): void {
  pickers.chooseFiles = async () =>
    Object.entries(bytesByName).map(([name, bytes]) => fileStorage.createPickedFile(name, bytes));
}
