import type { FileStorage, StoredFile } from '../services/file-storage';
import type { ByteStream } from './codec-context';

export async function* readFileStream(fileStorage: FileStorage, file: StoredFile, chunkByteCount: number): ByteStream {
  const reader = await fileStorage.openReader(file);
  try {
    for (let bytes = await reader.read(chunkByteCount); bytes.length > 0; bytes = await reader.read(chunkByteCount)) {
      yield bytes;
    }
  } finally {
    reader.close();
  }
}

export async function writeFileStream(fileStorage: FileStorage, file: StoredFile, stream: ByteStream): Promise<void> {
  const writer = await fileStorage.openWriter(file);
  try {
    for await (const bytes of stream) await writer.write(bytes);
  } finally {
    writer.close();
  }
}

/** Reads `stream` to its end and discards the bytes. */
export async function drainStream(stream: ByteStream): Promise<void> {
  while (!(await stream.next()).done);
}
