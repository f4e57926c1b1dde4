import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import {
  Buffer,
  bufferToString,
  createCipheriv,
  createDecipheriv,
  pbkdf2,
  toArrayBuffer,
} from 'react-native-quick-crypto';

import { concatenateBytes } from '../files/byte-arrays';
import { type Cryptography, GCM_TAG_BYTE_COUNT } from '../services/cryptography';

/** The library's Buffer overrides `indexOf` with a JavaScript loop, and `slice` with a method that does not copy. */
function toUint8Array(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

export const deviceCryptography: Cryptography = {
  generateId: randomUUID,
  // The synchronous getRandomBytes falls back to Math.random in development builds.
  generateRandomBytes: getRandomBytesAsync,
  deriveKey: (secret, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, iterationCount, 32, 'sha256', (error, key) =>
        key ? resolve(toUint8Array(key)) : reject(error),
      );
    }),
  createEncryptor(key, iv) {
    const cipher = createCipheriv('aes-256-gcm', key, iv);
    return {
      update: async (plaintext) => toUint8Array(cipher.update(plaintext)),
      final: async () => concatenateBytes([cipher.final(), cipher.getAuthTag()]),
    };
  },
  createDecryptor(key, iv) {
    const decipher = createDecipheriv('aes-256-gcm', key, iv);
    return {
      update: async (ciphertext) => toUint8Array(decipher.update(ciphertext)),
      async final(tag) {
        // The library accepts a tag of 1 to 16 bytes, whatever its authTagLength option says.
        if (tag.length !== GCM_TAG_BYTE_COUNT) {
          throw new Error(`tag must have ${GCM_TAG_BYTE_COUNT} bytes, received ${tag.length}`);
        }
        decipher.setAuthTag(Buffer.from(tag));
        return toUint8Array(decipher.final());
      },
    };
  },
  encodeBase64: (bytes) => fromByteArray(bytes),
  decodeBase64: (text) => toByteArray(text),
  decodeUtf8: (bytes) => bufferToString(toArrayBuffer(bytes), 'utf8'),
};
