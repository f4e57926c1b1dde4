import type { Application } from '../application';
import { saveFileToDevice, shareFile } from '../share-file';
import { updateSettings } from '../update-settings';
import type { ExportedBackup } from './export-backup';

const MIME_TYPE = 'application/json';

export async function shareBackup(application: Application, backup: ExportedBackup): Promise<void> {
  await shareFile(application, backup.file, MIME_TYPE);
  await recordExport(application, backup);
}

/** Resolves to false when the user cancels the directory picker. */
export async function saveBackupToDevice(application: Application, backup: ExportedBackup): Promise<boolean> {
  const isSaved = await saveFileToDevice(application, backup.file, MIME_TYPE);
  if (isSaved) await recordExport(application, backup);
  return isSaved;
}

async function recordExport(application: Application, { exportedAt }: ExportedBackup): Promise<void> {
  // The file has been delivered, so a failed write must not be reported as a failed export. The prompt stays due.
  await updateSettings(application, { lastExportAt: exportedAt }).catch(() => undefined);
}
