import { writeFileBytes } from '../../infrastructure/files/whole-file';
import type { StoredFile } from '../../infrastructure/services/file-storage';
import { type Application, defineSingleton } from '../application';

/**
 * A file, because a keychain item would outlive an uninstall and erase the data of a later installation. It is in
 * `attachments`, which no screen empties when the erase unmounts it.
 */
export const ERASE_MARKER: StoredFile = { directory: 'attachments', name: 'erase-requested' };

const getRequestState = defineSingleton(() => ({ isRequested: false }));

export async function recordEraseRequest(application: Application): Promise<void> {
  getRequestState(application).isRequested = true;
  // Full storage must not prevent an erase, so the request also holds without its marker.
  await writeFileBytes(application.services.fileStorage, ERASE_MARKER, new Uint8Array()).catch(() => undefined);
}

export async function hasEraseRequest(application: Application): Promise<boolean> {
  if (getRequestState(application).isRequested) return true;
  return (await application.services.fileStorage.getFileInfo(ERASE_MARKER)) !== null;
}

export async function clearEraseRequest(application: Application): Promise<void> {
  await application.services.fileStorage.deleteFile(ERASE_MARKER);
  getRequestState(application).isRequested = false;
}
