import { type BackupRecords, sumAttachmentBytes } from '../../domain/backup/backup-records';
import { buildReplacementChanges } from '../../domain/backup/replacement-changes';
import { type Attachment, buildAttachmentFileName } from '../../domain/documents/attachment';
import { createTaskQueue } from '../../domain/task-queue';
import { deriveBackupKey } from '../../infrastructure/backup/cipher-streams';
import { createCodecContext } from '../../infrastructure/backup/codec-context';
import { writeFileStream } from '../../infrastructure/backup/file-streams';
import { readBackup } from '../../infrastructure/backup/read-backup';
import { readEnvelopeHeader } from '../../infrastructure/backup/read-envelope';
import type { StoredFile } from '../../infrastructure/services/file-storage';
import { type Application, defineSingleton } from '../application';
import { deleteAttachmentFiles } from '../documents/attachments';
import { commitChanges, getJournal } from '../journal-store';
import { runWithRemindersPaused } from '../reminders/reminder-reconciler';
import { runWithSystemUi } from '../system-ui';
import { type BackupResult, type OperationOptions, assertFreeSpace, runBackupTask } from './backup-result';

// An import is chooseBackupFile, stageBackup and restoreBackup, in that order. Only the last changes any data.

/** Marks the files of an import, because other features also keep files in `staging`. */
const STAGED_NAME_PREFIX = 'import-';
const SOURCE_FILE = getStagedFile('source');

/** Orders the steps, so that `discardImport` never deletes a file that a running step uses. */
const getImportQueue = defineSingleton(createTaskQueue);

export interface ChosenBackupFile {
  name: string;
  sizeBytes: number;
}

/** Opens the file picker, copies the chosen file into `staging`, and checks its header. */
export function chooseBackupFile(application: Application): Promise<BackupResult<ChosenBackupFile | null>> {
  const { fileStorage, pickers } = application.services;

  async function pickAndCheck(): Promise<ChosenBackupFile | null> {
    // File providers disagree on the MIME type of a .json file.
    const result = await runWithSystemUi(application, () =>
      pickers.pickFiles({ mimeTypes: ['*/*'], allowsMultiple: false }),
    );
    const pickedFile = result.status === 'picked' ? result.files[0] : undefined;
    if (!pickedFile) return null;
    try {
      await deleteStagedFiles(application);
      assertFreeSpace(application, pickedFile.sizeBytes ?? 0);
      await fileStorage.copyPickedFile(pickedFile.uri, SOURCE_FILE);
    } finally {
      await fileStorage.releasePickedFile(pickedFile.uri);
    }
    await readEnvelopeHeader(createCodecContext(application.services), SOURCE_FILE);
    return { name: pickedFile.name, sizeBytes: (await fileStorage.getFileInfo(SOURCE_FILE))?.sizeBytes ?? 0 };
  }

  return runImportStep(application, pickAndCheck, () => deleteStagedFiles(application));
}

/**
 * Decrypts and validates the chosen file, and writes its attachments to `staging` under generated names, which the
 * returned records carry in `localUri`. After a failure it can be called again with another passphrase.
 */
export function stageBackup(
  application: Application,
  { passphrase, ...options }: OperationOptions & { passphrase: string },
): Promise<BackupResult<BackupRecords>> {
  const { cryptography, fileStorage } = application.services;
  const attachments: Attachment[] = [];

  async function decryptToStaging(): Promise<BackupRecords> {
    const records = await readBackup(createCodecContext(application.services, options), SOURCE_FILE, {
      getKey: (salt) => deriveBackupKey(cryptography, passphrase, salt),
      onRecords: (validRecords) => assertFreeSpace(application, sumAttachmentBytes(validRecords)),
      onAttachment(attachment, content) {
        const localUri = buildAttachmentFileName(cryptography.generateId(), attachment.mimeType);
        attachments.push({ ...attachment, localUri });
        return writeFileStream(fileStorage, getStagedFile(localUri), content);
      },
    });
    return { ...records, attachments };
  }

  return runImportStep(application, decryptToStaging, async () => {
    for (const { localUri } of attachments) await fileStorage.deleteFile(getStagedFile(localUri));
  });
}

/**
 * Replaces the journal with staged `records`. The commit is the only step that changes visible data: before it the new
 * files are unreferenced, after it the old ones are, and a launch deletes unreferenced files.
 */
export function restoreBackup(application: Application, records: BackupRecords): Promise<BackupResult<void>> {
  const { clock, fileStorage, reminderScheduler } = application.services;

  async function replaceJournal(): Promise<void> {
    await fileStorage.deleteFile(SOURCE_FILE);
    for (const { localUri: name } of records.attachments) {
      await fileStorage.moveFile(getStagedFile(name), { directory: 'attachments', name });
    }
    const oldAttachments = getJournal(application).attachments;
    await commitChanges(application, (journal) => buildReplacementChanges(journal, records, clock.getTimestamp()));
    // The import has succeeded, so nothing from here on may reject and trigger the rollback.
    await Promise.allSettled([
      deleteAttachmentFiles(application, oldAttachments),
      reminderScheduler.dismissDelivered(),
      fileStorage.clearCaches(),
    ]);
  }

  async function rollBack(): Promise<void> {
    // The files are referenced when an earlier call has already restored the same records.
    const referencedNames = new Set(getJournal(application).attachments.map(({ localUri }) => localUri));
    const unreferencedAttachments = records.attachments.filter(({ localUri }) => !referencedNames.has(localUri));
    await deleteAttachmentFiles(application, unreferencedAttachments);
    await deleteStagedFiles(application);
  }

  return runImportStep(application, () => runWithRemindersPaused(application, replaceJournal), rollBack);
}

/** Deletes the files of an unfinished import. */
export async function discardImport(application: Application): Promise<void> {
  // The next launch deletes any file that cannot be deleted now.
  await getImportQueue(application)(() => deleteStagedFiles(application)).catch(() => undefined);
}

function runImportStep<Value>(
  application: Application,
  task: () => Promise<Value>,
  rollBack: () => Promise<void>,
): Promise<BackupResult<Value>> {
  return getImportQueue(application)(() => runBackupTask(application, task, rollBack));
}

function getStagedFile(name: string): StoredFile {
  return { directory: 'staging', name: STAGED_NAME_PREFIX + name };
}

async function deleteStagedFiles({ services }: Application): Promise<void> {
  for (const file of await services.fileStorage.listFiles('staging')) {
    if (file.name.startsWith(STAGED_NAME_PREFIX)) await services.fileStorage.deleteFile(file);
  }
}
