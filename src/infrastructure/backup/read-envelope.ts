import { z } from 'zod/v3';

import { BackupError, decodeOrThrow } from '../../domain/backup/backup-error';
import { readFileBytes } from '../files/whole-file';
import type { StoredFile } from '../services/file-storage';
import { type EnvelopeHeader, FORMAT_NAME, FORMAT_VERSION, IV_BYTE_COUNT, SALT_BYTE_COUNT } from './backup-format';
import type { ByteStream, CodecContext } from './codec-context';
import { readFileStream } from './file-streams';
import { BASE64_PIECE_LENGTH, decodeStrictBase64 } from './text-encoding';

/** The limit on the text before the value of `ciphertext`, and on the text after it. */
const MAX_OUTER_TEXT_LENGTH = 4096;

const CIPHERTEXT_PREFIX_PATTERN = /^[^]*?"ciphertext"\s*:\s*"/;
const VERSION_PATTERN = /"version"\s*:\s*(\d+)/;
const INCOMPLETE_ESCAPE_PATTERN = /\\(u.{0,3})?$/;

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.literal(FORMAT_VERSION),
  salt: z.string().base64(),
  iv: z.string().base64(),
});

/** Reads everything that is needed before asking for the passphrase. */
export async function readEnvelopeHeader(context: CodecContext, file: StoredFile): Promise<EnvelopeHeader> {
  const { cryptography, fileStorage } = context;
  const firstText = cryptography.decodeUtf8(await readFileBytes(fileStorage, file, MAX_OUTER_TEXT_LENGTH));
  assertSupportedVersion(firstText);
  let header = headerSchema.safeParse(parseOuterText(`${findCiphertextPrefix(firstText)}"}`)).data;

  if (!header) {
    // A tool that sorts keys moves the other fields behind the ciphertext.
    for await (const { kind, text } of splitEnvelope(context, file)) {
      if (kind !== 'outer') continue;
      assertSupportedVersion(text);
      header = headerSchema.safeParse(parseOuterText(text)).data;
    }
  }

  if (!header) throw new BackupError('not-a-backup', 'format, version, salt or iv is missing or invalid');
  const salt = decodeStrictBase64(cryptography, header.salt);
  const iv = decodeStrictBase64(cryptography, header.iv);
  if (salt.length !== SALT_BYTE_COUNT || iv.length !== IV_BYTE_COUNT) {
    throw new BackupError('not-a-backup', `salt has ${salt.length} bytes and iv has ${iv.length}`);
  }
  return { salt, iv };
}

/** Yields the decoded value of `ciphertext`, and rejects at the end unless the file is one complete JSON object. */
export async function* readCiphertext(context: CodecContext, file: StoredFile): ByteStream {
  let incompleteEscape = '';
  let incompleteGroup = '';
  for await (const { kind, text } of splitEnvelope(context, file)) {
    if (kind === 'outer') {
      if (incompleteEscape || incompleteGroup) throw new BackupError('undecryptable', 'ciphertext is incomplete');
      parseOuterText(text);
      continue;
    }
    const escapedText = incompleteEscape + text;
    incompleteEscape = INCOMPLETE_ESCAPE_PATTERN.exec(escapedText.slice(-5))?.[0] ?? '';
    const base64 = incompleteGroup + unescapeJson(escapedText.slice(0, escapedText.length - incompleteEscape.length));
    const alignedLength = base64.length - (base64.length % 4);
    incompleteGroup = base64.slice(alignedLength);
    yield decodeStrictBase64(context.cryptography, base64.slice(0, alignedLength));
  }
}

/** Yields the value of `ciphertext` in pieces, then the text of the outer object with that value left empty. */
async function* splitEnvelope(
  { cryptography, fileStorage, checkpoint, reportProgress }: CodecContext,
  file: StoredFile,
): AsyncIterable<{ kind: 'ciphertext' | 'outer'; text: string }> {
  const fileByteCount = (await fileStorage.getFileInfo(file))?.sizeBytes ?? Infinity;
  let readByteCount = 0;
  let prefix = '';
  let suffix = '';
  for await (const bytes of readFileStream(fileStorage, file, BASE64_PIECE_LENGTH)) {
    let text = cryptography.decodeUtf8(bytes);
    if (!prefix) {
      prefix = findCiphertextPrefix(text);
      text = text.slice(prefix.length);
    }
    const quoteIndex = suffix ? 0 : text.indexOf('"');
    if (quoteIndex !== -1) suffix += text.slice(quoteIndex);
    if (suffix.length > MAX_OUTER_TEXT_LENGTH) {
      throw new BackupError('undecryptable', `over ${MAX_OUTER_TEXT_LENGTH} characters follow the ciphertext`);
    }
    yield { kind: 'ciphertext', text: quoteIndex === -1 ? text : text.slice(0, quoteIndex) };
    readByteCount += bytes.length;
    reportProgress(readByteCount / fileByteCount);
    await checkpoint();
  }
  yield { kind: 'outer', text: prefix + suffix };
}

function findCiphertextPrefix(text: string): string {
  const prefix = CIPHERTEXT_PREFIX_PATTERN.exec(text.slice(0, MAX_OUTER_TEXT_LENGTH))?.[0];
  if (!prefix) throw new BackupError('not-a-backup', `no ciphertext in the first ${MAX_OUTER_TEXT_LENGTH} characters`);
  return prefix;
}

/** A later version can have any other fields, so `text` is searched and not parsed. */
function assertSupportedVersion(text: string): void {
  const version = Number(VERSION_PATTERN.exec(text)?.[1]);
  if (text.includes(`"${FORMAT_NAME}"`) && version > FORMAT_VERSION) {
    throw new BackupError('newer-version', `version must be ${FORMAT_VERSION}, received ${version}`);
  }
}

function parseOuterText(text: string): unknown {
  // trimStart also removes a byte order mark.
  return decodeOrThrow('outer object', () => JSON.parse(text.trimStart()));
}

/** Some JSON libraries escape the base64 characters "/", "+" and "=". */
function unescapeJson(text: string): string {
  return text.includes('\\') ? decodeOrThrow('ciphertext', () => JSON.parse(`"${text}"`) as string) : text;
}
