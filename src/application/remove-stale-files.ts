import { MS_PER_DAY } from '../domain/dates/calendar-date';
import { clearDirectory } from '../infrastructure/files/whole-file';
import type { Application } from './application';
import { getJournal } from './journal-store';

/** Deletes files left by an interrupted save, delete or import, and exports older than one day. */
export async function removeStaleFiles(application: Application): Promise<void> {
  const { clock, fileStorage } = application.services;
  await clearDirectory(fileStorage, 'staging');

  const referencedNames = new Set(getJournal(application).attachments.map((attachment) => attachment.localUri));
  for (const file of await fileStorage.listFiles('attachments')) {
    if (!referencedNames.has(file.name)) await fileStorage.deleteFile(file);
  }

  for (const file of await fileStorage.listFiles('exports')) {
    const fileInfo = await fileStorage.getFileInfo(file);
    if (fileInfo && clock.getTimestamp() - fileInfo.modifiedAt > MS_PER_DAY) await fileStorage.deleteFile(file);
  }
}
