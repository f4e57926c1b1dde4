import type { SqlJsStatic } from 'sql.js';

import type { DatabaseDriver, SqlConnection } from '../../src/infrastructure/services/database-driver';

/** Real SQLite, in memory. As on a device, foreign keys start off and the file outlives each connection. */
export class SqlJsDatabaseDriver implements DatabaseDriver {
  /** Statements that match it reject, which simulates a storage failure. */
  failingSqlPattern: RegExp | null = null;
  private closedFileBytes: Uint8Array | null = null;
  private openDatabase: InstanceType<SqlJsStatic['Database']> | null = null;

  constructor(private readonly sqlJs: SqlJsStatic) {}

  /** Returns the committed content of the database file, and drops any open connection as a process exit does. */
  getFileBytes(): Uint8Array | null {
    if (this.openDatabase) {
      if (!this.isFileCorrupt()) {
        // SAVEPOINT starts a transaction when none is open, so ROLLBACK is valid in both cases.
        this.openDatabase.exec('SAVEPOINT process_exit; ROLLBACK');
        this.closedFileBytes = this.openDatabase.export();
      }
      this.openDatabase.close();
      this.openDatabase = null;
    }
    return this.closedFileBytes;
  }

  setFileBytes(bytes: Uint8Array): void {
    this.closedFileBytes = new Uint8Array(bytes);
  }

  async openConnection(): Promise<SqlConnection> {
    const database = new this.sqlJs.Database(this.getFileBytes());
    this.openDatabase = database;
    const assertSucceeds = (sql: string): void => {
      if (this.failingSqlPattern?.test(sql)) throw new Error('database or disk is full');
    };
    return {
      async execAsync(sql) {
        assertSucceeds(sql);
        database.exec(sql);
      },
      async runAsync(sql, parameters) {
        assertSucceeds(sql);
        database.run(sql, parameters);
      },
      async getFirstAsync<Row>(sql: string, parameters: (string | number | null)[]) {
        assertSucceeds(sql);
        const statement = database.prepare(sql, parameters);
        try {
          return statement.step() ? (statement.getAsObject() as Row) : null;
        } finally {
          statement.free();
        }
      },
      closeAsync: async () => void this.getFileBytes(),
    };
  }

  async deleteDatabase(): Promise<void> {
    this.getFileBytes();
    this.closedFileBytes = null;
  }

  /** SQLite neither writes to nor exports a file without its header. */
  private isFileCorrupt(): boolean {
    const header = String.fromCharCode(...(this.closedFileBytes?.subarray(0, 6) ?? []));
    return header !== '' && header !== 'SQLite';
  }
}
