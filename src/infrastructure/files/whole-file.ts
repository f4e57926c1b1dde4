import type { FileStorage, StorageDirectory, StoredFile } from '../services/file-storage';

/** Reads at most `maxByteCount` bytes from the start of `file`. */
export async function readFileBytes(
  fileStorage: FileStorage,
  file: StoredFile,
  maxByteCount: number,
): Promise<Uint8Array> {
  const reader = await fileStorage.openReader(file);
  try {
    return await reader.read(maxByteCount);
  } finally {
    reader.close();
  }
}

export async function writeFileBytes(fileStorage: FileStorage, file: StoredFile, bytes: Uint8Array): Promise<void> {
  const writer = await fileStorage.openWriter(file);
  try {
    await writer.write(bytes);
  } finally {
    writer.close();
  }
}

export async function clearDirectory(fileStorage: FileStorage, directory: StorageDirectory): Promise<void> {
  for (const file of await fileStorage.listFiles(directory)) await fileStorage.deleteFile(file);
}
