import { BackupError, type BackupErrorCode } from '../../domain/backup/backup-error';
import { BYTES_PER_MEGABYTE } from '../../domain/text/format-quantity';
import type { Application } from '../application';

export type { OperationOptions } from '../../infrastructure/backup/codec-context';

/** Kept free for the database and its rollback journal, and for the error of a size estimate. */
const RESERVED_BYTE_COUNT = 16 * BYTES_PER_MEGABYTE;

export type BackupFailure = BackupErrorCode | 'unexpected';

export type BackupResult<Value> = { value: Value; failure?: undefined } | { failure: BackupFailure };

function hasFreeSpace({ services }: Application, byteCount: number): boolean {
  return services.fileStorage.getAvailableByteCount() >= byteCount + RESERVED_BYTE_COUNT;
}

export function assertFreeSpace(application: Application, byteCount: number): void {
  if (!hasFreeSpace(application, byteCount)) throw new BackupError('no-space', `${byteCount} bytes are not available`);
}

/** Runs `task`. When it rejects, deletes its partial output with `rollBack` and resolves to the failure. */
export async function runBackupTask<Value>(
  application: Application,
  task: () => Promise<Value>,
  rollBack: () => Promise<void>,
): Promise<BackupResult<Value>> {
  try {
    return { value: await task() };
  } catch (error) {
    const failure = classifyError(application, error);
    // The next launch deletes any file that cannot be deleted now.
    await rollBack().catch(() => undefined);
    return { failure };
  }
}

function classifyError(application: Application, error: unknown): BackupFailure {
  if (error instanceof BackupError) return error.code;
  // Native errors have no common code for a full disk.
  return hasFreeSpace(application, 0) ? 'unexpected' : 'no-space';
}
