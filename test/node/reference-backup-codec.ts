import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

// An implementation of the backup format that shares no code with the app.

type Envelope = Record<'salt' | 'iv' | 'ciphertext', string>;

function deriveKey(passphrase: string, salt: Buffer): Buffer {
  return pbkdf2Sync(passphrase.normalize('NFC'), salt, 200_000, 32, 'sha256');
}

export function decryptBackupText(fileText: string, passphrase: string): string {
  const { salt, iv, ciphertext } = JSON.parse(fileText) as Envelope;
  const bytes = Buffer.from(ciphertext, 'base64');
  const key = deriveKey(passphrase, Buffer.from(salt, 'base64'));
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(iv, 'base64')).setAuthTag(bytes.subarray(-16));
  return inflateRawSync(Buffer.concat([decipher.update(bytes.subarray(0, -16)), decipher.final()])).toString();
}

export function encryptDeflatedBytes(deflatedBytes: Uint8Array, passphrase: string): string {
  const salt = randomBytes(16);
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', deriveKey(passphrase, salt), iv);
  return JSON.stringify({
    format: 'journal-backup',
    version: 1,
    salt: salt.toString('base64'),
    iv: iv.toString('base64'),
    ciphertext: Buffer.concat([cipher.update(deflatedBytes), cipher.final(), cipher.getAuthTag()]).toString('base64'),
  });
}

export function encryptBackupText(plaintext: string, passphrase: string): string {
  return encryptDeflatedBytes(deflateRawSync(plaintext), passphrase);
}

/** Lays out `records`, whose missing collections are empty, and `chunks` as the lines of a plaintext. */
export function buildPlaintext(records: object, chunks: readonly object[] = []): string {
  const defaults = { stays: [], documents: [], attachments: [], ruleInstances: [], reminders: [], settings: {} };
  const recordsLine = JSON.stringify({ ...defaults, ...records, attachmentChunks: [] }).slice(0, -2);
  const chunkLines = chunks.map((chunk) => `\n${JSON.stringify(chunk)}`);
  return `${recordsLine}${chunkLines.join(',')}\n]}`;
}
