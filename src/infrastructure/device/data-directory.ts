import { Directory, Paths } from 'expo-file-system';

/**
 * Returns the directory that holds the database and all private files. On iOS it carries the flag that excludes it
 * from iCloud backup, so only its children are ever deleted.
 */
export function getDataDirectory(): Directory {
  const directory = new Directory(Paths.document, 'journal');
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}
