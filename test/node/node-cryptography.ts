import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes, randomUUID } from 'node:crypto';

import { type Cryptography, GCM_TAG_BYTE_COUNT } from '../../src/infrastructure/services/cryptography';

function toUint8Array(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

export const nodeCryptography: Cryptography = {
  generateId: () => randomUUID(),
  generateRandomBytes: async (byteCount) => toUint8Array(randomBytes(byteCount)),
  // The synchronous form also completes under fake timers.
  deriveKey: async (secret, salt, iterationCount) =>
    toUint8Array(pbkdf2Sync(secret, salt, iterationCount, 32, 'sha256')),
  createEncryptor(key, iv) {
    const cipher = createCipheriv('aes-256-gcm', key, iv);
    return {
      update: async (plaintext) => toUint8Array(cipher.update(plaintext)),
      final: async () => toUint8Array(Buffer.concat([cipher.final(), cipher.getAuthTag()])),
    };
  },
  createDecryptor(key, iv) {
    const decipher = createDecipheriv('aes-256-gcm', key, iv, { authTagLength: GCM_TAG_BYTE_COUNT });
    return {
      update: async (ciphertext) => toUint8Array(decipher.update(ciphertext)),
      final: async (tag) => toUint8Array(decipher.setAuthTag(tag).final()),
    };
  },
  encodeBase64: (bytes) => toBuffer(bytes).toString('base64'),
  decodeBase64: (text) => toUint8Array(Buffer.from(text, 'base64')),
  decodeUtf8: (bytes) => toBuffer(bytes).toString('utf8'),
};
