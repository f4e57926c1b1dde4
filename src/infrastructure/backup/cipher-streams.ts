import { BackupError } from '../../domain/backup/backup-error';
import { normalizePassphrase } from '../../domain/backup/passphrase';
import { concatenateBytes } from '../files/byte-arrays';
import { type Cryptography, type Decryptor, type Encryptor, GCM_TAG_BYTE_COUNT } from '../services/cryptography';
import type { ByteStream } from './codec-context';
import { encodeUtf8 } from './text-encoding';

const PBKDF2_ITERATION_COUNT = 200_000;

export function deriveBackupKey(cryptography: Cryptography, passphrase: string, salt: Uint8Array): Promise<Uint8Array> {
  return cryptography.deriveKey(encodeUtf8(normalizePassphrase(passphrase)), salt, PBKDF2_ITERATION_COUNT);
}

/** Yields the ciphertext followed by the authentication tag. */
export async function* encryptStream(encryptor: Encryptor, plaintext: ByteStream): ByteStream {
  for await (const bytes of plaintext) yield await encryptor.update(bytes);
  yield await encryptor.final();
}

/** The yielded plaintext is unauthenticated until the stream has ended without an error. */
export async function* decryptStream(decryptor: Decryptor, ciphertextAndTag: ByteStream): ByteStream {
  let lastBytes = new Uint8Array();
  for await (const chunk of ciphertextAndTag) {
    const bytes = concatenateBytes([lastBytes, chunk]);
    lastBytes = bytes.subarray(-GCM_TAG_BYTE_COUNT);
    if (bytes.length > GCM_TAG_BYTE_COUNT) yield await decryptor.update(bytes.subarray(0, -GCM_TAG_BYTE_COUNT));
  }
  yield await decryptor.final(lastBytes).catch((cause: unknown) => {
    throw new BackupError('undecryptable', 'tag does not authenticate the ciphertext', { cause });
  });
}
