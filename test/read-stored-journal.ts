import { createDatabase } from '../src/infrastructure/database/database';
import { readJournal } from '../src/infrastructure/database/journal-repository';

/** Reads what the database holds. It replaces the app's connection, so call it after the last user action. */
export async function readStoredJournal(services) {
  const database = createDatabase(services.databaseDriver);
  await database.open();
  return database.runTransaction(readJournal);
}
