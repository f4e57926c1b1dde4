export type BackupErrorCode =
  | 'cancelled'
  /** The outer JSON object is not a backup header. */
  | 'not-a-backup'
  | 'newer-version'
  /** A wrong passphrase, or a corrupt or truncated file. AES-GCM cannot distinguish them. */
  | 'undecryptable'
  | 'invalid-records'
  /** The importer refused the file that an export had just written. */
  | 'unverified'
  | 'too-large'
  | 'no-space';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Calls `decode`, and reports any exception as an `undecryptable` error about `subject`. */
export function decodeOrThrow<Value>(subject: string, decode: () => Value): Value {
  try {
    return decode();
  } catch (cause) {
    throw new BackupError('undecryptable', `${subject} is malformed`, { cause });
  }
}
