import { concatenateBytes, splitBytes } from '../files/byte-arrays';
import type { Cryptography } from '../services/cryptography';
import { encodeUtf8 } from './text-encoding';

const ITERATION_COUNT = 1000;
const SECRET_AND_PLAINTEXT = 'p\u00e4ssphrase';
const SALT_AND_IV = 'known-answer';
/** The ciphertext and tag that OpenSSL computes from the values above. */
const EXPECTED_BASE64 = 'yMV1qzd5KECXRRT3L6XEKHM+/qklFWNti9OI';

/**
 * Rejects unless key derivation, encryption and base64 give the standard result. Reading an export back cannot detect
 * a native defect that affects both directions equally, which would make the file unreadable on any other phone.
 */
export async function assertKnownAnswer(cryptography: Cryptography): Promise<void> {
  const text = encodeUtf8(SECRET_AND_PLAINTEXT);
  const saltAndIv = encodeUtf8(SALT_AND_IV);
  const encryptor = cryptography.createEncryptor(
    await cryptography.deriveKey(text, saltAndIv, ITERATION_COUNT),
    saltAndIv,
  );
  const chunks: Uint8Array[] = [];
  // The codec passes views with a non-zero byteOffset, which a native binding can mishandle.
  for (const view of splitBytes(text, 4)) chunks.push(await encryptor.update(view));
  const actualBase64 = cryptography.encodeBase64(concatenateBytes([...chunks, await encryptor.final()]));
  if (actualBase64 !== EXPECTED_BASE64) {
    throw new Error(`known-answer check expected ${EXPECTED_BASE64}, received ${actualBase64}`);
  }
}
