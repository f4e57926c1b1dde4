/**
 * Private directories, all excluded from operating system backups.
 * - `attachments`: files referenced by an attachment row. Unreferenced files are deleted at launch.
 * - `drafts`: the unsaved document form and its files, which survive a process restart.
 * - `staging`: intermediate files of an import. Emptied at launch.
 * - `exports`: files handed to the share sheet, which a recipient can read after the sheet closes.
 */
export const STORAGE_DIRECTORIES = ['attachments', 'drafts', 'staging', 'exports'] as const;
export type StorageDirectory = (typeof STORAGE_DIRECTORIES)[number];

export interface StoredFile {
  directory: StorageDirectory;
  name: string;
}

export interface FileInfo {
  sizeBytes: number;
  modifiedAt: number;
}

export interface ByteReader {
  /** Returns up to `byteCount` bytes, or an empty array at the end of the file. */
  read(byteCount: number): Promise<Uint8Array>;
  close(): void;
}

export interface ByteWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): void;
}

export interface FileStorage {
  /** Returns a URI for an image view, PDF view or share sheet. It is valid for this launch only. */
  getUri(file: StoredFile): string;
  /** Resolves to null when the file does not exist. */
  getFileInfo(file: StoredFile): Promise<FileInfo | null>;
  listFiles(directory: StorageDirectory): Promise<StoredFile[]>;
  /** Rejects when the file does not exist. */
  openReader(file: StoredFile): Promise<ByteReader>;
  /** Creates the file, or truncates an existing one. */
  openWriter(file: StoredFile): Promise<ByteWriter>;
  /** Replaces `target` when it exists. */
  moveFile(source: StoredFile, target: StoredFile): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(file: StoredFile): Promise<void>;
  /** Copies a picker's result into private storage. */
  copyPickedFile(uri: string, target: StoredFile): Promise<void>;
  /** Deletes the temporary copy that a picker made. The user's original is never deleted. */
  releasePickedFile(uri: string): Promise<void>;
  /** Deletes all temporary copies made by pickers, and the decoded image caches. */
  clearCaches(): Promise<void>;
  getAvailableByteCount(): number;
}
