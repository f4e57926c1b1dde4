import { BackupError } from '../../domain/backup/backup-error';
import { estimateBackupSizeBytes } from '../../domain/backup/backup-records';
import type { Attachment } from '../../domain/documents/attachment';
import { type CodecContext, createCodecContext } from '../../infrastructure/backup/codec-context';
import { drainStream } from '../../infrastructure/backup/file-streams';
import { assertKnownAnswer } from '../../infrastructure/backup/known-answer-check';
import { readBackup } from '../../infrastructure/backup/read-backup';
import { writeBackup } from '../../infrastructure/backup/write-backup';
import type { StoredFile } from '../../infrastructure/services/file-storage';
import type { Application } from '../application';
import { getJournal } from '../journal-store';
import { formatFileTimestamp } from '../share-file';
import { type BackupResult, type OperationOptions, assertFreeSpace, runBackupTask } from './backup-result';

export interface ExportedBackup {
  file: StoredFile;
  sizeBytes: number;
  /** The time at which the journal was read. */
  exportedAt: number;
}

interface ExportOptions extends OperationOptions {
  passphrase: string;
  /** The attachments that the user agreed to leave out. Any other unreadable attachment fails the export. */
  omittedAttachments?: readonly Attachment[];
}

/** Progress up to this fraction is writing, and the rest is verification. */
export const WRITE_PROGRESS_FRACTION = 0.5;

/** Returns the attachments whose file is absent or does not have the recorded size. */
export async function findMissingAttachments(application: Application): Promise<Attachment[]> {
  const missingAttachments: Attachment[] = [];
  for (const attachment of getJournal(application).attachments) {
    const file: StoredFile = { directory: 'attachments', name: attachment.localUri };
    const fileInfo = await application.services.fileStorage.getFileInfo(file);
    if (fileInfo?.sizeBytes !== attachment.sizeBytes) missingAttachments.push(attachment);
  }
  return missingAttachments;
}

/** Writes the journal to an encrypted file. It reaches the `exports` directory only after the importer accepts it. */
export function exportBackup(
  application: Application,
  { passphrase, omittedAttachments = [], signal, onProgress }: ExportOptions,
): Promise<BackupResult<ExportedBackup>> {
  const { clock, cryptography, fileStorage } = application.services;
  const exportedAt = clock.getTimestamp();
  const journal = getJournal(application);
  const omittedIds = new Set(omittedAttachments.map(({ id }) => id));
  const records = {
    ...journal,
    attachments: journal.attachments.filter(({ id }) => !omittedIds.has(id)),
    settings: { lastExportAt: exportedAt },
  };
  const stagedFile: StoredFile = { directory: 'staging', name: `export-${cryptography.generateId()}` };

  function createPhaseContext(startFraction: number, endFraction: number): CodecContext {
    return createCodecContext(application.services, {
      signal,
      onProgress: (fraction) => onProgress?.(startFraction + fraction * (endFraction - startFraction)),
    });
  }

  async function writeAndVerify(): Promise<ExportedBackup> {
    assertFreeSpace(application, estimateBackupSizeBytes(records));
    await assertKnownAnswer(cryptography);
    const key = await writeBackup(createPhaseContext(0, WRITE_PROGRESS_FRACTION), stagedFile, records, passphrase);
    await verifyBackup(createPhaseContext(WRITE_PROGRESS_FRACTION, 1), stagedFile, key);

    const sizeBytes = (await fileStorage.getFileInfo(stagedFile))?.sizeBytes ?? 0;
    const name = `daymark-backup-${formatFileTimestamp(application, exportedAt)}.json`;
    const file: StoredFile = { directory: 'exports', name };
    await fileStorage.moveFile(stagedFile, file);
    return { file, sizeBytes, exportedAt };
  }

  return runBackupTask(application, writeAndVerify, () => fileStorage.deleteFile(stagedFile));
}

async function verifyBackup(context: CodecContext, file: StoredFile, key: Uint8Array): Promise<void> {
  try {
    await readBackup(context, file, { getKey: async () => key, onAttachment: (_, content) => drainStream(content) });
  } catch (cause) {
    if (cause instanceof BackupError && cause.code === 'cancelled') throw cause;
    throw new BackupError('unverified', `${file.name} failed verification`, { cause });
  }
}
