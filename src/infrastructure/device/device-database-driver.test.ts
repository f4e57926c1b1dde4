import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { getDataDirectory } from './data-directory';
import { deviceDatabaseDriver } from './device-database-driver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens an unshared connection in the data directory', async () => {
  await deviceDatabaseDriver.openConnection();

  const { uri } = new Directory(Paths.document, 'journal');
  expect(openDatabaseAsync).toHaveBeenCalledWith('daymark.db', { useNewConnection: true }, uri);
});

test('deletes the database with its journal files and nothing else', async () => {
  for (const name of ['daymark.db', 'daymark.db-journal', 'other.txt']) new File(getDataDirectory(), name).create();

  await deviceDatabaseDriver.deleteDatabase();

  expect(
    getDataDirectory()
      .list()
      .map(({ name }) => name),
  ).toEqual(['other.txt']);
});
