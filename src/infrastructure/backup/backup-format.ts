// docs/backup-format.md specifies the file.

export const FORMAT_NAME = 'journal-backup';
/** Raise it with any change to what a file may contain, such as a new field or template key. */
export const FORMAT_VERSION = 1;

export const SALT_BYTE_COUNT = 16;
export const IV_BYTE_COUNT = 12;
export const ATTACHMENT_CHUNK_BYTE_COUNT = 192 * 1024;

/** The last line of the plaintext. It closes `attachmentChunks` and the object, which the first line leaves open. */
export const CLOSING_LINE = ']}';

export interface EnvelopeHeader {
  salt: Uint8Array;
  iv: Uint8Array;
}
