import type { Journal } from '../../src/domain/journal';
import type { Settings } from '../../src/domain/settings';
import { createDatabase } from '../../src/infrastructure/database/database';
import { writeJournalChanges } from '../../src/infrastructure/database/journal-repository';
import type { DatabaseDriver } from '../../src/infrastructure/services/database-driver';

export interface JournalSeed extends Partial<Omit<Journal, 'settings'>> {
  settings?: Partial<Settings>;
}

/** Writes `seed` to the database. The disclaimer is accepted unless `seed.settings` says otherwise. */
export async function seedJournal(databaseDriver: DatabaseDriver, seed: JournalSeed): Promise<void> {
  const database = createDatabase(databaseDriver);
  await database.open();
  await database.runTransaction((connection) =>
    writeJournalChanges(connection, {
      stays: { upserted: seed.stays },
      documents: { upserted: seed.documents },
      attachments: { upserted: seed.attachments },
      ruleInstances: { upserted: seed.ruleInstances },
      reminders: { upserted: seed.reminders },
      settings: { disclaimerAccepted: true, ...seed.settings },
    }),
  );
  await database.close();
}
