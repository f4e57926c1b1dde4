import { z } from 'zod/v3';

import { BackupError, decodeOrThrow } from '../../domain/backup/backup-error';
import { type BackupRecords, MAX_RECORDS_SIZE_BYTES } from '../../domain/backup/backup-records';
import { validateBackupRecords } from '../../domain/backup/validate-backup-records';
import type { Attachment } from '../../domain/documents/attachment';
import { concatenateBytes, splitBytes } from '../files/byte-arrays';
import type { Cryptography } from '../services/cryptography';
import type { StoredFile } from '../services/file-storage';
import { ATTACHMENT_CHUNK_BYTE_COUNT, CLOSING_LINE } from './backup-format';
import { decryptStream } from './cipher-streams';
import type { ByteStream, CodecContext } from './codec-context';
import { inflateStream } from './deflate-streams';
import { type LineReader, createLineReader } from './line-reader';
import { readCiphertext, readEnvelopeHeader } from './read-envelope';
import { BASE64_PIECE_LENGTH, decodeStrictBase64 } from './text-encoding';

const QUOTE = 0x22;
const MAX_CHUNK_LINE_BYTE_COUNT = 2 * ATTACHMENT_CHUNK_BYTE_COUNT;

const chunkSchema = z.strictObject({ attachmentId: z.string(), base64: z.literal('') });

interface ReadBackupOptions {
  getKey: (salt: Uint8Array) => Promise<Uint8Array>;
  /** Called once the records are valid, before any attachment is read. */
  onRecords?: (records: BackupRecords) => void;
  /** Must consume all of `content`, which is unauthenticated until `readBackup` resolves. */
  onAttachment: (attachment: Attachment, content: ByteStream) => Promise<void>;
}

/** Decrypts, inflates and validates `file` in one pass. Memory use is independent of the size of the attachments. */
export async function readBackup(
  context: CodecContext,
  file: StoredFile,
  { getKey, onRecords, onAttachment }: ReadBackupOptions,
): Promise<BackupRecords> {
  const { salt, iv } = await readEnvelopeHeader(context, file);
  const decryptor = context.cryptography.createDecryptor(await getKey(salt), iv);
  const plaintext = inflateStream(context, decryptStream(decryptor, readCiphertext(context, file)));
  const lineReader = createLineReader(assertJsonObjectStart(plaintext));
  try {
    const records = await validateBackupRecords(await readRecordsJson(context, lineReader), context.checkpoint);
    onRecords?.(records);
    for (const attachment of records.attachments) {
      await onAttachment(attachment, readAttachmentContent(context, lineReader, attachment));
    }
    const closingLine = context.cryptography.decodeUtf8(await readShortLine(lineReader));
    // Reaching the end of the stream is what checks the authentication tag.
    if (closingLine !== CLOSING_LINE || !(await lineReader.isAtEnd())) {
      throw new BackupError('undecryptable', `plaintext must end with "${CLOSING_LINE}" after the last attachment`);
    }
    return records;
  } finally {
    await lineReader.close();
  }
}

/** Bytes decrypted with a wrong key can still inflate, so the first one is checked before more is read. */
async function* assertJsonObjectStart(plaintext: ByteStream): ByteStream {
  let isFirstChunk = true;
  for await (const bytes of plaintext) {
    if (isFirstChunk && !/[{\s]/.test(String.fromCharCode(bytes[0] ?? 0))) {
      throw new BackupError('undecryptable', 'plaintext must start with "{"');
    }
    isFirstChunk = false;
    yield bytes;
  }
}

async function readRecordsJson({ cryptography, checkpoint }: CodecContext, lineReader: LineReader): Promise<unknown> {
  const line = await lineReader.readLine(MAX_RECORDS_SIZE_BYTES);
  if (!line) throw new BackupError('too-large', `records exceed ${MAX_RECORDS_SIZE_BYTES} bytes`);
  const text = cryptography.decodeUtf8(line) + CLOSING_LINE;
  await checkpoint();
  return decodeOrThrow('records line', () => JSON.parse(text));
}

async function* readAttachmentContent(
  { cryptography }: CodecContext,
  lineReader: LineReader,
  { id, sizeBytes }: Attachment,
): ByteStream {
  let byteCount = 0;
  while (byteCount < sizeBytes) {
    const { attachmentId, base64Bytes } = parseChunkLine(cryptography, await readShortLine(lineReader));
    if (attachmentId !== id)
      throw new BackupError('undecryptable', `attachmentId must be ${id}, received ${attachmentId}`);
    for (const piece of splitBytes(base64Bytes, BASE64_PIECE_LENGTH)) {
      const bytes = decodeStrictBase64(cryptography, cryptography.decodeUtf8(piece));
      byteCount += bytes.length;
      yield bytes;
    }
  }
  if (byteCount > sizeBytes) {
    throw new BackupError('undecryptable', `attachment ${id} must have ${sizeBytes} bytes, received ${byteCount}`);
  }
}

/** Parses the line without its last string, the value of `base64`, which is returned as bytes. */
function parseChunkLine(
  cryptography: Cryptography,
  line: Uint8Array,
): { attachmentId: string; base64Bytes: Uint8Array } {
  const endIndex = line.lastIndexOf(QUOTE);
  const startIndex = line.lastIndexOf(QUOTE, endIndex - 1) + 1;
  const text = cryptography.decodeUtf8(concatenateBytes([line.subarray(0, startIndex), line.subarray(endIndex)]));
  const { attachmentId } = decodeOrThrow('attachment chunk', () =>
    chunkSchema.parse(JSON.parse(text.replace(/,$/, ''))),
  );
  if (startIndex === endIndex) throw new BackupError('undecryptable', `a chunk of ${attachmentId} is empty`);
  return { attachmentId, base64Bytes: line.subarray(startIndex, endIndex) };
}

async function readShortLine(lineReader: LineReader): Promise<Uint8Array> {
  const line = await lineReader.readLine(MAX_CHUNK_LINE_BYTE_COUNT);
  if (!line) throw new BackupError('undecryptable', `line exceeds ${MAX_CHUNK_LINE_BYTE_COUNT} bytes`);
  return line;
}
