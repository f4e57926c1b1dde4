import { MAX_IMPORT_BYTE_COUNT } from '../../domain/stay-import/import-limits';
import { readFileBytes } from '../../infrastructure/files/whole-file';
import type { StoredFile } from '../../infrastructure/services/file-storage';
import { decodeText } from '../../infrastructure/text/decode-text';
import type { Application } from '../application';
import { runWithSystemUi } from '../system-ui';

export interface ImportSource {
  name: string;
  text: string;
}

export type PickImportResult =
  { status: 'picked'; source: ImportSource } | { status: 'too-large'; name: string } | { status: 'cancelled' };

/** Lets the user choose a file and returns its text. No copy of the file remains. */
export async function pickImportFile(application: Application): Promise<PickImportResult> {
  const { cryptography, fileStorage, pickers } = application.services;
  // Providers report many different types for a CSV file, so the content is checked instead.
  const result = await runWithSystemUi(application, () =>
    pickers.pickFiles({ mimeTypes: ['*/*'], allowsMultiple: false }),
  );
  const [pickedFile] = result.status === 'picked' ? result.files : [];
  if (!pickedFile) return { status: 'cancelled' };

  const { name, uri } = pickedFile;
  const stagedFile: StoredFile = { directory: 'staging', name: cryptography.generateId() };
  try {
    if ((pickedFile.sizeBytes ?? 0) > MAX_IMPORT_BYTE_COUNT) return { status: 'too-large', name };
    await fileStorage.copyPickedFile(uri, stagedFile);
    const sizeBytes = (await fileStorage.getFileInfo(stagedFile))?.sizeBytes ?? 0;
    if (sizeBytes > MAX_IMPORT_BYTE_COUNT) return { status: 'too-large', name };
    const text = decodeText(await readFileBytes(fileStorage, stagedFile, sizeBytes));
    return { status: 'picked', source: { name, text } };
  } finally {
    await fileStorage.deleteFile(stagedFile);
    await fileStorage.releasePickedFile(uri);
  }
}
