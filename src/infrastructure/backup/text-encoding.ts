import { BackupError, decodeOrThrow } from '../../domain/backup/backup-error';
import type { Cryptography } from '../services/cryptography';

/** Base64 is converted in pieces of this length, because longer strings outlive young-generation collections. */
export const BASE64_PIECE_LENGTH = 64 * 1024;

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Accepts only padded, standard base64, so that every platform refuses the same input. */
export function decodeStrictBase64(cryptography: Cryptography, text: string): Uint8Array {
  const bytes = decodeOrThrow('base64 text', () => cryptography.decodeBase64(text));
  if (cryptography.encodeBase64(bytes) !== text) throw new BackupError('undecryptable', 'base64 text is not canonical');
  return bytes;
}
