import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import type { FileStorage, StorageDirectory, StoredFile } from '../services/file-storage';
import { getDataDirectory } from './data-directory';

const PICKER_CACHE_DIRECTORIES = ['ImagePicker', 'DocumentPicker'];

function getDirectory(name: StorageDirectory): Directory {
  const directory = new Directory(getDataDirectory(), name);
  directory.create({ idempotent: true });
  return directory;
}

function getFile({ directory, name }: StoredFile): File {
  return new File(getDirectory(directory), name);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The iOS document picker puts its copies in tmp/<bundle identifier>-Inbox, and never deletes them. */
function clearDocumentPickerInbox(): void {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return;
  for (const entry of temporaryDirectory.list()) {
    if (!(entry instanceof Directory) || !entry.name.endsWith('-Inbox')) continue;
    for (const pickedCopy of entry.list()) pickedCopy.delete();
  }
}

export const deviceFileStorage: FileStorage = {
  getUri: (file) => getFile(file).uri,
  async getFileInfo(storedFile) {
    const file = getFile(storedFile);
    return file.exists ? { sizeBytes: file.size, modifiedAt: file.lastModified ?? 0 } : null;
  },
  listFiles: async (directory) =>
    getDirectory(directory)
      .list()
      .map(({ name }) => ({ directory, name })),
  async openReader(file) {
    const handle = getFile(file).open(FileMode.ReadOnly);
    return { read: async (byteCount) => handle.readBytes(byteCount), close: () => handle.close() };
  },
  async openWriter(storedFile) {
    const file = getFile(storedFile);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },
  moveFile: (source, target) => getFile(source).move(getFile(target), { overwrite: true }),
  deleteFile: async (file) => deleteIfExists(getFile(file)),
  async copyPickedFile(uri, target) {
    await new File(uri).copy(getFile(target), { overwrite: true });
    // An Android provider that streams through a pipe, as some cloud drives do, reports a size of 0, and File.copy
    // then copies nothing. The legacy API reads to the end of the stream.
    const { size, uri: targetUri } = getFile(target);
    if (size === 0 && uri.startsWith('content://')) await copyAsync({ from: uri, to: targetUri });
  },
  async releasePickedFile(uri) {
    // iOS pickers always return a copy. On Android, any URI outside the cache is the user's original.
    if (Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },
  async clearCaches() {
    for (const name of PICKER_CACHE_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
    if (Platform.OS === 'ios') clearDocumentPickerInbox();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
  getAvailableByteCount: () => Paths.availableDiskSpace,
};
