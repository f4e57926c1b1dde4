import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../../src/infrastructure/services/database-driver';

const DATABASE_NAME = 'daymark.db';

/** The WebAssembly build of expo-sqlite, stored in the origin private file system. One tab can open it at a time. */
export const browserDatabaseDriver: DatabaseDriver & { isFailing: boolean } = {
  /** While true, every write rejects. */
  isFailing: false,
  async openConnection() {
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    return {
      execAsync: (sql) => database.execAsync(sql),
      getFirstAsync: (sql, parameters) => database.getFirstAsync(sql, parameters),
      closeAsync: () => database.closeAsync(),
      async runAsync(sql, parameters) {
        if (browserDatabaseDriver.isFailing) throw new Error('database or disk is full');
        return database.runAsync(sql, parameters);
      },
    };
  },
  deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
};
