import type { SqlConnection } from '../services/database-driver';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

export class NewerSchemaError extends Error {}

/** Applies each pending migration in its own transaction. A newer database is left untouched. */
export async function migrateSchema(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(`schema version ${storedVersion} exceeds supported version ${migrations.length}`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, () => connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`));
  }
}
