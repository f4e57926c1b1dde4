import { formatReportCsv, formatReportText } from '../../domain/report/format-report';
import type { Stay } from '../../domain/stays/stay';
import { writeFileBytes } from '../../infrastructure/files/whole-file';
import type { StoredFile } from '../../infrastructure/services/file-storage';
import type { SharedFile } from '../../infrastructure/services/sharing';
import type { Application } from '../application';
import { runWithSystemUi } from '../system-ui';
import { getToday } from '../today-store';

export function copyReport(application: Application, stays: readonly Stay[]): Promise<void> {
  return application.services.systemActions.copyText(formatReportText(stays, getToday(application)));
}

/** The file stays in `exports`, because the recipient can read it after the share sheet closes. */
export async function shareReport(application: Application, stays: readonly Stay[]): Promise<void> {
  const file = await writeReportFile(application, stays);
  await runWithSystemUi(application, () => application.services.sharing.shareFile(file));
}

export function canSaveReport(application: Application): boolean {
  return application.services.sharing.saveToDevice !== null;
}

/** Requires `canSaveReport`. */
export async function saveReport(application: Application, stays: readonly Stay[]): Promise<'saved' | 'cancelled'> {
  const { saveToDevice } = application.services.sharing;
  if (!saveToDevice) throw new Error('sharing.saveToDevice is null on this platform');
  const file = await writeReportFile(application, stays);
  return runWithSystemUi(application, () => saveToDevice(file));
}

async function writeReportFile(application: Application, stays: readonly Stay[]): Promise<SharedFile> {
  const { fileStorage } = application.services;
  const today = getToday(application);
  const file: StoredFile = { directory: 'exports', name: `travel-history-${today}.csv` };
  await writeFileBytes(fileStorage, file, new TextEncoder().encode(formatReportCsv(stays, today)));
  return { uri: fileStorage.getUri(file), name: file.name, mimeType: 'text/csv' };
}
