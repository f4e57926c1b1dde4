import { EMPTY_JOURNAL } from '../../domain/journal';
import { STORAGE_DIRECTORIES, type StorageDirectory } from '../../infrastructure/services/file-storage';
import type { Application } from '../application';
import { getJournalStore } from '../journal-store';
import { getReminderStore } from '../reminders/reminder-store';
import { ERASE_MARKER, clearEraseRequest } from './erase-request';

export class IncompleteEraseError extends Error {}

/**
 * Deletes everything except the PIN, and then clears the erase request. A failed step does not stop the later ones,
 * and leaves the request in place.
 */
export async function deleteStoredData(application: Application): Promise<void> {
  const { fileStorage, reminderScheduler } = application.services;
  const steps = [
    () => deleteJournal(application),
    ...STORAGE_DIRECTORIES.map((directory) => () => deleteFiles(application, directory)),
    () => fileStorage.clearCaches(),
    () => reminderScheduler.cancelAll(),
    () => reminderScheduler.dismissDelivered(),
  ];
  const errors: unknown[] = [];
  for (const runStep of steps) await runStep().catch((error) => errors.push(error));
  if (errors.length === 0) await clearEraseRequest(application).catch((error) => errors.push(error));
  if (errors.length > 0) throw new IncompleteEraseError(`${errors.length} erase steps failed`, { cause: errors[0] });
}

async function deleteJournal(application: Application): Promise<void> {
  await application.database.close();
  getJournalStore(application).setState(EMPTY_JOURNAL, true);
  getReminderStore(application).setState({ plan: null });
  await application.services.databaseDriver.deleteDatabase();
}

async function deleteFiles({ services }: Application, directory: StorageDirectory): Promise<void> {
  for (const file of await services.fileStorage.listFiles(directory)) {
    const isMarker = directory === ERASE_MARKER.directory && file.name === ERASE_MARKER.name;
    if (!isMarker) await services.fileStorage.deleteFile(file);
  }
}
