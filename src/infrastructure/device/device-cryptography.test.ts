import { assertKnownAnswer } from '../backup/known-answer-check';
import { deviceCryptography } from './device-cryptography';

// The JavaScript of both libraries is real. Only their native objects are replaced, by node:crypto and node:buffer.
jest.mock('react-native-nitro-modules', () => {
  const { Buffer } = jest.requireActual('node:buffer');
  const crypto = jest.requireActual('node:crypto');
  const toArrayBuffer = (bytes) => new Uint8Array(bytes).buffer;

  function createCipher({ isCipher, cipherType, cipherKey, iv }) {
    const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
    const cipher = create(cipherType, Buffer.from(cipherKey), Buffer.from(iv));
    return {
      update: (data) => toArrayBuffer(cipher.update(Buffer.from(data))),
      final: () => toArrayBuffer(cipher.final()),
      getAuthTag: () => toArrayBuffer(cipher.getAuthTag()),
      setAuthTag: (tag) => Boolean(cipher.setAuthTag(Buffer.from(tag))),
    };
  }

  const nativeObjects = {
    Cipher: { getCipherInfo: (name) => crypto.getCipherInfo(name) },
    CipherFactory: { createCipher },
    Pbkdf2: {
      pbkdf2: async (secret, salt, ...parameters) =>
        toArrayBuffer(crypto.pbkdf2Sync(Buffer.from(secret), Buffer.from(salt), ...parameters)),
    },
    Utils: { bufferToString: (buffer, ...parameters) => Buffer.from(buffer).toString(...parameters) },
  };
  return { NitroModules: { createHybridObject: (name) => nativeObjects[name] ?? {} } };
});

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const { Buffer } = jest.requireActual('node:buffer');
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const quickBase64 = {
    base64FromArrayBuffer: (buffer) => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: (text) => new Uint8Array(Buffer.from(text, 'base64')).buffer,
  };
  return { ...registry, getEnforcing: (name) => (name === 'QuickBase64' ? quickBase64 : registry.getEnforcing(name)) };
});

const KEY = new Uint8Array(32).fill(1);
const IV = new Uint8Array(12).fill(2);
const PLAINTEXT = Uint8Array.of(1, 2, 3, 4, 5);

async function encryptPlaintext() {
  const encryptor = deviceCryptography.createEncryptor(KEY, IV);
  return { ciphertext: await encryptor.update(PLAINTEXT), tag: await encryptor.final() };
}

test('passes the known-answer check', async () => {
  await expect(assertKnownAnswer(deviceCryptography)).resolves.toBeUndefined();
});

test('decrypts views and empty input to plain byte arrays', async () => {
  const { ciphertext, tag } = await encryptPlaintext();
  const decryptor = deviceCryptography.createDecryptor(KEY, IV);

  const outputs = [
    await decryptor.update(ciphertext.subarray(0, 2)),
    await decryptor.update(new Uint8Array()),
    await decryptor.update(ciphertext.subarray(2)),
    await decryptor.final(Uint8Array.of(0, ...tag).subarray(1)),
  ];

  expect(outputs).toStrictEqual([Uint8Array.of(1, 2), Uint8Array.of(), Uint8Array.of(3, 4, 5), Uint8Array.of()]);
});

test.each([
  ['changed', (tag) => tag.map((byte) => byte ^ 1)],
  ['shortened', (tag) => tag.subarray(0, 12)],
])('rejects a %s tag', async (_name, alterTag) => {
  const { ciphertext, tag } = await encryptPlaintext();
  const decryptor = deviceCryptography.createDecryptor(KEY, IV);
  await decryptor.update(ciphertext);

  await expect(decryptor.final(alterTag(tag))).rejects.toThrow();
});

test('converts only the viewed bytes to and from text', () => {
  const view = Uint8Array.of(0x78, 0xc3, 0xa9, 0x21, 0x78).subarray(1, 4);

  expect(deviceCryptography.decodeUtf8(view)).toBe('é!');
  expect(deviceCryptography.decodeBase64(deviceCryptography.encodeBase64(view))).toEqual(view);
});
