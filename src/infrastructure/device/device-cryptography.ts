import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { Buffer, createCipheriv, createDecipheriv, pbkdf2 } from 'react-native-quick-crypto';

import type { Cryptography } from '../services/cryptography';

export const deviceCryptography: Cryptography = {
  generateId: randomUUID,
  // The synchronous getRandomBytes falls back to Math.random in development builds.
  generateRandomBytes: getRandomBytesAsync,
  deriveKey: (secret, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, iterationCount, 32, 'sha256', (error, key) => (key ? resolve(key) : reject(error)));
    }),
  createEncryptor(key, iv) {
    const cipher = createCipheriv('aes-256-gcm', key, iv);
    return {
      update: async (plaintext) => cipher.update(plaintext),
      final: async () => Buffer.concat([cipher.final(), cipher.getAuthTag()]),
    };
  },
  createDecryptor(key, iv) {
    const decipher = createDecipheriv('aes-256-gcm', key, iv);
    return {
      update: async (ciphertext) => decipher.update(ciphertext),
      async final(tag) {
        decipher.setAuthTag(Buffer.from(tag));
        return decipher.final();
      },
    };
  },
  encodeBase64: (bytes) => fromByteArray(bytes),
  decodeBase64: (text) => toByteArray(text),
};
