import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../services/database-driver';
import { getDataDirectory } from './data-directory';

const DATABASE_NAME = 'daymark.db';

export const deviceDatabaseDriver: DatabaseDriver = {
  // On Android, connections opened with equal options otherwise share a native object that garbage collection closes.
  openConnection: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, getDataDirectory().uri),
  // deleteDatabaseAsync of expo-sqlite would leave the journal files behind.
  async deleteDatabase() {
    for (const entry of getDataDirectory().list()) {
      if (entry.name.startsWith(DATABASE_NAME)) entry.delete();
    }
  },
};
