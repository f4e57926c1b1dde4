import { concatenateBytes } from '../../src/infrastructure/files/byte-arrays';
import type { Clock } from '../../src/infrastructure/services/clock';
import type {
  ByteReader,
  ByteWriter,
  FileInfo,
  FileStorage,
  StorageDirectory,
  StoredFile,
} from '../../src/infrastructure/services/file-storage';
import type { PickedFile } from '../../src/infrastructure/services/pickers';

export interface FakeFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAt: number;
}

const PICKER_CACHE_DIRECTORY = 'picker-cache';

export function getPath({ directory, name }: StoredFile): string {
  return `${directory}/${name}`;
}

/** An in-memory file system. A URI is the key of its file in `files`: "<directory>/<name>". */
export class FakeFileStorage implements FileStorage {
  readonly files = new Map<string, FakeFile>();
  /** Writes reject once they would exceed it. */
  availableByteCount = 64 * 1024 ** 3;
  private pickedFileCount = 0;

  constructor(private readonly clock: Clock) {}

  /** Creates the temporary copy that a picker would return. */
  createPickedFile(name: string, bytes: Uint8Array): PickedFile {
    const uri = `${PICKER_CACHE_DIRECTORY}/${++this.pickedFileCount}-${name}`;
    this.files.set(uri, { bytes: new Uint8Array(bytes), modifiedAt: this.clock.getTimestamp() });
    return { uri, name, sizeBytes: bytes.length };
  }

  getBytes(path: string): Uint8Array<ArrayBuffer> {
    const file = this.files.get(path);
    if (!file) throw new Error(`file does not exist: ${path}`);
    return file.bytes;
  }

  setBytes(path: string, bytes: Uint8Array<ArrayBuffer>): void {
    this.files.set(path, { bytes, modifiedAt: this.clock.getTimestamp() });
  }

  deletePath(path: string): void {
    this.files.delete(path);
  }

  getUri(file: StoredFile): string {
    return getPath(file);
  }

  async getFileInfo(storedFile: StoredFile): Promise<FileInfo | null> {
    const file = this.files.get(getPath(storedFile));
    return file ? { sizeBytes: file.bytes.length, modifiedAt: file.modifiedAt } : null;
  }

  async listFiles(directory: StorageDirectory): Promise<StoredFile[]> {
    return this.listPaths(directory).map((path) => ({ directory, name: path.slice(directory.length + 1) }));
  }

  async openReader(file: StoredFile): Promise<ByteReader> {
    const bytes = this.getBytes(getPath(file));
    let offset = 0;
    return {
      async read(byteCount) {
        const chunk = bytes.slice(offset, offset + byteCount);
        offset += chunk.length;
        return chunk;
      },
      close: () => undefined,
    };
  }

  async openWriter(file: StoredFile): Promise<ByteWriter> {
    const chunks: Uint8Array[] = [];
    this.setBytes(getPath(file), new Uint8Array());
    return {
      write: async (bytes) => {
        this.reserveSpace(bytes.length);
        chunks.push(new Uint8Array(bytes));
      },
      close: () => this.setBytes(getPath(file), concatenateBytes(chunks)),
    };
  }

  async moveFile(source: StoredFile, target: StoredFile): Promise<void> {
    this.setBytes(getPath(target), this.getBytes(getPath(source)));
    this.deletePath(getPath(source));
  }

  async deleteFile(file: StoredFile): Promise<void> {
    this.deletePath(getPath(file));
  }

  async copyPickedFile(uri: string, target: StoredFile): Promise<void> {
    const bytes = this.getBytes(uri);
    // A copy that runs out of space leaves a partial target, as it does on a device.
    this.setBytes(getPath(target), new Uint8Array());
    this.reserveSpace(bytes.length);
    this.setBytes(getPath(target), bytes);
  }

  async releasePickedFile(uri: string): Promise<void> {
    this.deletePath(uri);
  }

  async clearCaches(): Promise<void> {
    for (const path of this.listPaths(PICKER_CACHE_DIRECTORY)) this.deletePath(path);
  }

  getAvailableByteCount(): number {
    return this.availableByteCount;
  }

  private listPaths(directory: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  private reserveSpace(byteCount: number): void {
    if (byteCount > this.availableByteCount) throw new Error('ENOSPC: no space left on device');
    this.availableByteCount -= byteCount;
  }
}
