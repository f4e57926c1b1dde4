import { concatenateBytes } from '../../src/infrastructure/files/byte-arrays';
import type { Cryptography } from '../../src/infrastructure/services/cryptography';

interface BufferedCipher {
  update(bytes: Uint8Array): Promise<Uint8Array>;
  final(tag?: Uint8Array): Promise<Uint8Array>;
}

/** WebCrypto cannot stream AES-GCM, so all output is returned by `final`. */
function createBufferedCipher(operation: 'encrypt' | 'decrypt', key: Uint8Array, iv: Uint8Array): BufferedCipher {
  const chunks: Uint8Array[] = [];
  return {
    async update(bytes) {
      chunks.push(new Uint8Array(bytes));
      return new Uint8Array();
    },
    async final(tag = new Uint8Array()) {
      const cryptoKey = await crypto.subtle.importKey('raw', new Uint8Array(key), 'AES-GCM', false, [operation]);
      const algorithm = { name: 'AES-GCM', iv: new Uint8Array(iv) };
      return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, concatenateBytes([...chunks, tag])));
    },
  };
}

export const browserCryptography: Cryptography = {
  generateId: () => crypto.randomUUID(),
  generateRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  async deriveKey(secret, salt, iterations) {
    const cryptoKey = await crypto.subtle.importKey('raw', new Uint8Array(secret), 'PBKDF2', false, ['deriveBits']);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: new Uint8Array(salt), iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, cryptoKey, 256));
  },
  createEncryptor: (key, iv) => createBufferedCipher('encrypt', key, iv),
  createDecryptor: (key, iv) => createBufferedCipher('decrypt', key, iv),
  encodeBase64: (bytes) => bytes.toBase64(),
  decodeBase64: (text) => Uint8Array.fromBase64(text),
  decodeUtf8: (bytes) => new TextDecoder().decode(bytes),
};
