import type { SharedFile } from '../../infrastructure/services/sharing';
import type { Application } from '../application';
import { runWithSystemUi } from '../system-ui';
import { updateSettings } from '../update-settings';
import type { ExportedBackup } from './export-backup';

/** Opens the share sheet, which does not report whether the user kept the file. */
export async function shareBackup(application: Application, backup: ExportedBackup): Promise<void> {
  await runWithSystemUi(application, () => application.services.sharing.shareFile(toSharedFile(application, backup)));
  await recordExport(application, backup);
}

export function canSaveToDevice({ services }: Application): boolean {
  return services.sharing.saveToDevice !== null;
}

/** Resolves to false when the user cancels the directory picker. */
export async function saveBackupToDevice(application: Application, backup: ExportedBackup): Promise<boolean> {
  const { saveToDevice } = application.services.sharing;
  if (!saveToDevice) throw new Error('saveBackupToDevice requires sharing.saveToDevice');
  const outcome = await runWithSystemUi(application, () => saveToDevice(toSharedFile(application, backup)));
  if (outcome === 'saved') await recordExport(application, backup);
  return outcome === 'saved';
}

function toSharedFile({ services }: Application, { file }: ExportedBackup): SharedFile {
  return { uri: services.fileStorage.getUri(file), name: file.name, mimeType: 'application/json' };
}

async function recordExport(application: Application, { exportedAt }: ExportedBackup): Promise<void> {
  // The file has been delivered, so a failed write must not be reported as a failed export. The prompt stays due.
  await updateSettings(application, { lastExportAt: exportedAt }).catch(() => undefined);
}
