import { createTaskQueue } from '../../domain/task-queue';
import type { DatabaseDriver, SqlConnection } from '../services/database-driver';
import { migrateSchema } from './migrate-schema';
import { runInTransaction } from './transaction';

/** Owns the single connection. One queue orders every call, because expo-sqlite does not isolate transactions. */
export interface Database {
  /** Opens the connection and migrates the schema. Does nothing when it is already open. */
  open(): Promise<void>;
  close(): Promise<void>;
  /** `task` must not call this `Database`, because the call would wait for `task` itself. */
  runTransaction<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

export function createDatabase(driver: DatabaseDriver): Database {
  const enqueue = createTaskQueue();
  let connection: SqlConnection | null = null;

  async function openConnection(): Promise<SqlConnection> {
    const newConnection = await driver.openConnection();
    try {
      // The default rollback journal is kept: a write-ahead log would retain deleted text despite secure_delete.
      await newConnection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
      await migrateSchema(newConnection);
      return newConnection;
    } catch (error) {
      await newConnection.closeAsync();
      throw error;
    }
  }

  return {
    open: () =>
      enqueue(async () => {
        connection ??= await openConnection();
      }),
    close: () =>
      enqueue(async () => {
        await connection?.closeAsync();
        connection = null;
      }),
    runTransaction: (task) =>
      enqueue(async () => {
        if (!connection) throw new Error('runTransaction requires an open database');
        return runInTransaction(connection, task);
      }),
  };
}
