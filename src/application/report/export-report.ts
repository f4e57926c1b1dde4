import { formatReportCsv, formatReportText } from '../../domain/report/format-report';
import type { Stay } from '../../domain/stays/stay';
import { writeFileBytes } from '../../infrastructure/files/whole-file';
import type { StoredFile } from '../../infrastructure/services/file-storage';
import type { Application } from '../application';
import { formatFileTimestamp, saveFileToDevice, shareFile } from '../share-file';
import { getToday } from '../today-store';

const CSV_MIME_TYPE = 'text/csv';

export function copyReport(application: Application, stays: readonly Stay[]): Promise<void> {
  return application.services.systemActions.copyText(formatReportText(stays, getToday(application)));
}

/** The file stays in `exports`, because the recipient can read it after the share sheet closes. */
export async function shareReport(application: Application, stays: readonly Stay[]): Promise<void> {
  await shareFile(application, await writeReportFile(application, stays), CSV_MIME_TYPE);
}

/** Resolves to false when the user cancels the directory picker. */
export async function saveReport(application: Application, stays: readonly Stay[]): Promise<boolean> {
  const file = await writeReportFile(application, stays);
  try {
    return await saveFileToDevice(application, file, CSV_MIME_TYPE);
  } finally {
    await application.services.fileStorage.deleteFile(file);
  }
}

async function writeReportFile(application: Application, stays: readonly Stay[]): Promise<StoredFile> {
  const { clock, fileStorage } = application.services;
  const name = `travel-history-${formatFileTimestamp(application, clock.getTimestamp())}.csv`;
  const file: StoredFile = { directory: 'exports', name };
  await writeFileBytes(fileStorage, file, new TextEncoder().encode(formatReportCsv(stays, getToday(application))));
  return file;
}
