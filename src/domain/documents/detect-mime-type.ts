import type { AttachmentMimeType } from './attachment';

/** PDF readers accept a header anywhere within this many leading bytes. */
export const FILE_HEADER_BYTE_COUNT = 1024;

const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PDF_SIGNATURE = '%PDF-';
/** AVIF and MP4 use the same container as HEIC, and list none of these brands in their `ftyp` box. */
const HEIC_BRAND_PATTERN = /hei[cmsx]|hev[cmsx]/;

/** Identifies a file by its leading bytes, because a picker's name and MIME type can describe a different format. */
export function detectMimeType(headerBytes: Uint8Array): AttachmentMimeType | null {
  const header = String.fromCharCode(...headerBytes);
  if (header.startsWith(JPEG_SIGNATURE)) return 'image/jpeg';
  if (header.startsWith(PNG_SIGNATURE)) return 'image/png';
  if (header.startsWith('ftyp', 4)) {
    const boxByteCount = new DataView(headerBytes.buffer, headerBytes.byteOffset).getUint32(0);
    return HEIC_BRAND_PATTERN.test(header.slice(8, boxByteCount)) ? 'image/heic' : null;
  }
  return header.includes(PDF_SIGNATURE) ? 'application/pdf' : null;
}
