import type { CollectionChanges } from '../../domain/journal';
import type { SqlConnection } from '../services/database-driver';

/** `scalar` is stored as is, `boolean` as 0 or 1, and `json` as JSON text. */
type ColumnType = 'scalar' | 'boolean' | 'json';

export interface Repository<Entity> {
  /** Returns the entities in insertion order. */
  readAll(connection: SqlConnection): Promise<Entity[]>;
  writeChanges(connection: SqlConnection, changes: CollectionChanges<Entity> | undefined): Promise<void>;
}

const UPSERT_BATCH_SIZE = 1000;

/**
 * Maps each camelCase field to the snake_case column of the same name. Rows cross the native boundary as one JSON
 * text per statement, which avoids a native call per row.
 */
export function createRepository<Entity extends { id: string }>(
  tableName: string,
  columnTypes: Record<keyof Entity, ColumnType>,
): Repository<Entity> {
  const columns = Object.entries<ColumnType>(columnTypes).map(([field, type]) => ({
    field,
    type,
    name: field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  }));
  const objectArguments = columns.map(({ field, name, type }) => `'${field}', ${buildJsonExpression(name, type)}`);

  const selectSql = `SELECT json_group_array(json_object(${objectArguments.join(', ')})) AS entities
    FROM (SELECT * FROM ${tableName} ORDER BY rowid)`;
  const deleteSql = `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`;
  // "WHERE true" separates ON CONFLICT from a join constraint, as the SQLite parser requires.
  const upsertSql = `INSERT INTO ${tableName} (${columns.map(({ name }) => name).join(', ')})
    SELECT ${columns.map(({ field }) => `value ->> '${field}'`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns.map(({ name }) => `${name} = excluded.${name}`).join(', ')}`;

  return {
    async readAll(connection) {
      const row = await connection.getFirstAsync<{ entities: string }>(selectSql, []);
      return JSON.parse(row?.entities ?? '[]') as Entity[];
    },

    async writeChanges(connection, { deletedIds = [], upserted = [] } = {}) {
      if (deletedIds.length > 0) await connection.runAsync(deleteSql, [JSON.stringify(deletedIds)]);
      for (let startIndex = 0; startIndex < upserted.length; startIndex += UPSERT_BATCH_SIZE) {
        const batch = upserted.slice(startIndex, startIndex + UPSERT_BATCH_SIZE);
        await connection.runAsync(upsertSql, [JSON.stringify(batch)]);
      }
    },
  };
}

function buildJsonExpression(columnName: string, type: ColumnType): string {
  if (type === 'boolean') return `json(iif(${columnName}, 'true', 'false'))`;
  return type === 'json' ? `json(${columnName})` : columnName;
}
