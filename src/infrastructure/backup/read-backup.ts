import { z } from 'zod';

import { BackupError, decodeOrThrow } from '../../domain/backup/backup-error';
import { type BackupRecords, MAX_RECORDS_SIZE_BYTES } from '../../domain/backup/backup-records';
import { validateBackupRecords } from '../../domain/backup/validate-backup-records';
import type { Attachment } from '../../domain/documents/attachment';
import type { StoredFile } from '../services/file-storage';
import { ATTACHMENT_CHUNK_BYTE_COUNT, CLOSING_LINE } from './backup-format';
import { decryptStream } from './cipher-streams';
import type { ByteStream, CodecContext } from './codec-context';
import { inflateStream } from './deflate-streams';
import { type LineReader, createLineReader } from './line-reader';
import { readCiphertext, readEnvelopeHeader } from './read-envelope';
import { decodeStrictBase64 } from './text-encoding';

const MAX_CHUNK_LINE_BYTE_COUNT = 2 * ATTACHMENT_CHUNK_BYTE_COUNT;

const chunkSchema = z.object({ attachmentId: z.string(), base64: z.string().min(1) });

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
  const lineReader = createLineReader(inflateStream(context, decryptStream(decryptor, readCiphertext(context, file))));
  try {
    const records = await validateBackupRecords(await readRecordsJson(context, lineReader), context.checkpoint);
    onRecords?.(records);
    for (const attachment of records.attachments) {
      await onAttachment(attachment, readAttachmentContent(context, lineReader, attachment));
    }
    const closingLine = await readShortLine(context, lineReader);
    // Reaching the end of the stream is what checks the authentication tag.
    if (closingLine !== CLOSING_LINE || !(await lineReader.isAtEnd())) {
      throw new BackupError('undecryptable', `plaintext must end with "${CLOSING_LINE}" after the last attachment`);
    }
    return records;
  } finally {
    await lineReader.close();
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
  context: CodecContext,
  lineReader: LineReader,
  { id, sizeBytes }: Attachment,
): ByteStream {
  for (let remainingByteCount = sizeBytes; remainingByteCount > 0;) {
    const line = await readShortLine(context, lineReader);
    const json = line.endsWith(',') ? line.slice(0, -1) : line;
    const chunk = decodeOrThrow('attachment chunk', () => chunkSchema.parse(JSON.parse(json)));
    const bytes = decodeStrictBase64(context.cryptography, chunk.base64);
    if (chunk.attachmentId !== id || bytes.length > remainingByteCount) {
      throw new BackupError('undecryptable', `chunks of attachment ${id} must total sizeBytes ${sizeBytes}`);
    }
    remainingByteCount -= bytes.length;
    yield bytes;
  }
}

async function readShortLine({ cryptography }: CodecContext, lineReader: LineReader): Promise<string> {
  const line = await lineReader.readLine(MAX_CHUNK_LINE_BYTE_COUNT);
  if (!line) throw new BackupError('undecryptable', `line exceeds ${MAX_CHUNK_LINE_BYTE_COUNT} bytes`);
  return cryptography.decodeUtf8(line);
}
