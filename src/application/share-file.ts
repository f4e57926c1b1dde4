import type { StoredFile } from '../infrastructure/services/file-storage';
import type { SharedFile } from '../infrastructure/services/sharing';
import type { Application } from './application';
import { runWithSystemUi } from './system-ui';

/** "2027-01-11-143005" in local time. The seconds keep a saved file from replacing an earlier one. */
export function formatFileTimestamp({ services }: Application, timestamp: number): string {
  const { date, hour, minute } = services.clock.getTimeZone().toWallClockTime(timestamp);
  const second = Math.floor(timestamp / 1000) % 60;
  return `${date}-${[hour, minute, second].map((value) => String(value).padStart(2, '0')).join('')}`;
}

/** Opens the share sheet, which does not report whether the user kept the file. */
export function shareFile(application: Application, file: StoredFile, mimeType: string): Promise<void> {
  const { sharing } = application.services;
  return runWithSystemUi(application, () => sharing.shareFile(toSharedFile(application, file, mimeType)));
}

export function canSaveToDevice({ services }: Application): boolean {
  return services.sharing.saveToDevice !== null;
}

/** Requires `canSaveToDevice`. Resolves to false when the user cancels the directory picker. */
export async function saveFileToDevice(application: Application, file: StoredFile, mimeType: string): Promise<boolean> {
  const { saveToDevice } = application.services.sharing;
  if (!saveToDevice) throw new Error('saveFileToDevice requires sharing.saveToDevice');
  return (
    (await runWithSystemUi(application, () => saveToDevice(toSharedFile(application, file, mimeType)))) === 'saved'
  );
}

function toSharedFile({ services }: Application, file: StoredFile, mimeType: string): SharedFile {
  return { uri: services.fileStorage.getUri(file), name: file.name, mimeType };
}
