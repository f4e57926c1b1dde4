import { BackupError } from '../../domain/backup/backup-error';
import {
  type BackupRecords,
  MAX_RECORDS_SIZE_BYTES,
  estimateBackupSizeBytes,
} from '../../domain/backup/backup-records';
import type { Attachment } from '../../domain/documents/attachment';
import type { Journal } from '../../domain/journal';
import { concatenateBytes, splitBytes } from '../files/byte-arrays';
import type { StoredFile } from '../services/file-storage';
import {
  ATTACHMENT_CHUNK_BYTE_COUNT,
  CLOSING_LINE,
  type EnvelopeHeader,
  FORMAT_NAME,
  FORMAT_VERSION,
  IV_BYTE_COUNT,
  SALT_BYTE_COUNT,
} from './backup-format';
import { deriveBackupKey, encryptStream } from './cipher-streams';
import type { ByteStream, CodecContext } from './codec-context';
import { deflateStreams } from './deflate-streams';
import { readFileStream, writeFileStream } from './file-streams';
import { BASE64_PIECE_LENGTH, encodeUtf8 } from './text-encoding';

const COLLECTION_NAMES = ['stays', 'documents', 'attachments', 'ruleInstances', 'reminders'] as const;
const RECORDS_PER_BATCH = 100;

type WrittenRecords = BackupRecords & Pick<Journal, 'reminders'>;

/** Writes `records` and their attachment files to `file`. Resolves to the derived key, for reading the file back. */
export async function writeBackup(
  context: CodecContext,
  file: StoredFile,
  records: WrittenRecords,
  passphrase: string,
): Promise<Uint8Array> {
  const { cryptography, fileStorage } = context;
  const salt = await cryptography.generateRandomBytes(SALT_BYTE_COUNT);
  const iv = await cryptography.generateRandomBytes(IV_BYTE_COUNT);
  const key = await deriveBackupKey(cryptography, passphrase, salt);

  const plaintext = deflateStreams(context, encodeRecordsLine(records), encodeChunkLines(context, records.attachments));
  const ciphertext = encryptStream(cryptography.createEncryptor(key, iv), plaintext);
  const envelope = encodeEnvelope(context, { salt, iv }, ciphertext);
  await writeFileStream(fileStorage, file, trackProgress(context, envelope, estimateBackupSizeBytes(records)));
  return key;
}

function* encodeRecordsLine(records: WrittenRecords): Iterable<Uint8Array> {
  let byteCount = 0;
  for (const text of stringifyRecords(records)) {
    const bytes = encodeUtf8(text);
    byteCount += bytes.length;
    if (byteCount > MAX_RECORDS_SIZE_BYTES) {
      throw new BackupError('too-large', `records exceed ${MAX_RECORDS_SIZE_BYTES} bytes`);
    }
    yield bytes;
  }
}

function* stringifyRecords(records: WrittenRecords): Iterable<string> {
  yield '{';
  for (const name of COLLECTION_NAMES) {
    yield `"${name}":[`;
    for (let startIndex = 0; startIndex < records[name].length; startIndex += RECORDS_PER_BATCH) {
      if (startIndex > 0) yield ',';
      yield JSON.stringify(records[name].slice(startIndex, startIndex + RECORDS_PER_BATCH)).slice(1, -1);
    }
    yield '],';
  }
  yield `"settings":${JSON.stringify(records.settings)},"attachmentChunks":[`;
}

/** Yields the rest of the plaintext, starting with the line feed that ends the records. */
async function* encodeChunkLines(
  { cryptography, fileStorage }: CodecContext,
  attachments: readonly Attachment[],
): ByteStream {
  let separator = '\n';
  for (const { id, localUri } of attachments) {
    const file: StoredFile = { directory: 'attachments', name: localUri };
    for await (const bytes of readFileStream(fileStorage, file, ATTACHMENT_CHUNK_BYTE_COUNT)) {
      yield encodeUtf8(`${separator}{"attachmentId":${JSON.stringify(id)},"base64":"`);
      for (const piece of splitBytes(bytes, (BASE64_PIECE_LENGTH / 4) * 3)) {
        yield encodeUtf8(cryptography.encodeBase64(piece));
      }
      yield encodeUtf8('"}');
      separator = ',\n';
    }
  }
  yield encodeUtf8(`\n${CLOSING_LINE}`);
}

async function* encodeEnvelope(
  { cryptography }: CodecContext,
  header: EnvelopeHeader,
  ciphertext: ByteStream,
): ByteStream {
  const salt = cryptography.encodeBase64(header.salt);
  const iv = cryptography.encodeBase64(header.iv);
  yield encodeUtf8(
    `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"salt":"${salt}","iv":"${iv}","ciphertext":"`,
  );

  // Only whole groups of 3 bytes are encoded before the end, because padding is valid only there.
  let incompleteGroup = new Uint8Array();
  for await (const chunk of ciphertext) {
    const bytes = concatenateBytes([incompleteGroup, chunk]);
    const alignedLength = bytes.length - (bytes.length % 3);
    incompleteGroup = bytes.subarray(alignedLength);
    if (alignedLength > 0) yield encodeUtf8(cryptography.encodeBase64(bytes.subarray(0, alignedLength)));
  }
  yield encodeUtf8(`${cryptography.encodeBase64(incompleteGroup)}"}`);
}

async function* trackProgress(context: CodecContext, stream: ByteStream, expectedByteCount: number): ByteStream {
  let byteCount = 0;
  for await (const bytes of stream) {
    yield bytes;
    byteCount += bytes.length;
    context.reportProgress(byteCount / expectedByteCount);
  }
}
