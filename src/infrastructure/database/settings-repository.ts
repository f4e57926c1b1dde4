import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { SqlConnection } from '../services/database-driver';

/** Each setting is one row of JSON text. A setting without a row has its default value. */
export async function readSettings(connection: SqlConnection): Promise<Settings> {
  const row = await connection.getFirstAsync<{ settings: string }>(
    'SELECT json_group_object(name, json(value)) AS settings FROM settings',
    [],
  );
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(row?.settings ?? '{}') as Partial<Settings>) };
}

export async function writeSettings(connection: SqlConnection, settings: Partial<Settings> = {}): Promise<void> {
  for (const [name, value] of Object.entries(settings)) {
    await connection.runAsync('REPLACE INTO settings (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);
  }
}
