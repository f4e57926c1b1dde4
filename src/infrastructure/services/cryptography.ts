export const GCM_TAG_BYTE_COUNT = 16;

export interface Encryptor {
  update(plaintext: Uint8Array): Promise<Uint8Array>;
  /** Returns the remaining ciphertext followed by the authentication tag. */
  final(): Promise<Uint8Array>;
}

export interface Decryptor {
  /** The returned plaintext is unauthenticated until `final` resolves. */
  update(ciphertext: Uint8Array): Promise<Uint8Array>;
  /** Returns the remaining plaintext, or rejects when `tag` does not authenticate the ciphertext. */
  final(tag: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  /** Returns a random version 4 UUID. */
  generateId(): string;
  generateRandomBytes(byteCount: number): Promise<Uint8Array>;
  /** Derives 32 bytes with PBKDF2-SHA256. */
  deriveKey(secret: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  /** AES-256-GCM without additional data. */
  createEncryptor(key: Uint8Array, iv: Uint8Array): Encryptor;
  createDecryptor(key: Uint8Array, iv: Uint8Array): Decryptor;
  encodeBase64(bytes: Uint8Array): string;
  /** Implementations differ on invalid `text`: some throw and some skip characters. */
  decodeBase64(text: string): Uint8Array;
  /** Native on a phone, where the global `TextDecoder` is a polyfill that is too slow for large inputs. */
  decodeUtf8(bytes: Uint8Array): string;
}
