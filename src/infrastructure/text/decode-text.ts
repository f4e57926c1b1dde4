import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// ensure-string uses the global TextDecoder, and the one that Expo installs reads only UTF-8.
Object.assign(globalThis, { TextDecoder });

/** Decodes UTF-8, UTF-16 or Windows-1252, and removes a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  return ensureString(bytes);
}
