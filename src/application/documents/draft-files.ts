import type { Attachment } from '../../domain/documents/attachment';
import type { DocumentDraft } from '../../domain/documents/document-draft';
import { createTaskQueue } from '../../domain/task-queue';
import { readFileBytes, writeFileBytes } from '../../infrastructure/files/whole-file';
import type { FileStorage, StoredFile } from '../../infrastructure/services/file-storage';
import { defineSingleton } from '../application';

const FORM_FILE_NAME = 'form.json';

/** Serialises access to the `drafts` directory, so that a discard also deletes the files of a copy in progress. */
export const getDraftQueue = defineSingleton(createTaskQueue);

/** Several editors can be on the navigation stack, so the name of each file starts with the id of its draft. */
export function getDraftFile(draftId: string, name: string): StoredFile {
  return { directory: 'drafts', name: `${draftId}.${name}` };
}

export function getFormFile(draftId: string): StoredFile {
  return getDraftFile(draftId, FORM_FILE_NAME);
}

export function getStoredAttachmentFile({ localUri }: Attachment): StoredFile {
  return { directory: 'attachments', name: localUri };
}

export function writeDraft(fileStorage: FileStorage, draft: DocumentDraft): Promise<void> {
  return writeFileBytes(fileStorage, getFormFile(draft.id), new TextEncoder().encode(JSON.stringify(draft)));
}

/** Returns the persisted drafts, oldest first, without the added attachments whose files no longer exist. */
export async function readDrafts(fileStorage: FileStorage): Promise<DocumentDraft[]> {
  const files = await fileStorage.listFiles('drafts');
  const fileNames = new Set(files.map(({ name }) => name));
  const drafts: DocumentDraft[] = [];
  for (const file of files.filter(({ name }) => name.endsWith(FORM_FILE_NAME))) {
    const bytes = await readFileBytes(fileStorage, file, (await fileStorage.getFileInfo(file))?.sizeBytes ?? 0);
    const draft = parseDraft(bytes);
    if (!draft) continue;
    const addedAttachments = draft.addedAttachments.filter(({ localUri }) =>
      fileNames.has(getDraftFile(draft.id, localUri).name),
    );
    drafts.push({ ...draft, addedAttachments });
  }
  return drafts.sort((first, second) => first.createdAt - second.createdAt);
}

/** Returns null for a file that was truncated because the process ended during the write. */
function parseDraft(bytes: Uint8Array): DocumentDraft | null {
  try {
    return JSON.parse(new TextDecoder().decode(bytes)) as DocumentDraft;
  } catch {
    return null;
  }
}

export async function deleteDraftFiles(fileStorage: FileStorage, draftId: string): Promise<void> {
  for (const file of await fileStorage.listFiles('drafts')) {
    if (file.name.startsWith(draftId)) await fileStorage.deleteFile(file);
  }
}

/** Deletes every file in the `drafts` directory that none of `drafts` references. */
export async function deleteUnreferencedDraftFiles(
  fileStorage: FileStorage,
  drafts: readonly DocumentDraft[],
): Promise<void> {
  const referencedNames = drafts.flatMap(({ id, addedAttachments }) => [
    getFormFile(id).name,
    ...addedAttachments.map(({ localUri }) => getDraftFile(id, localUri).name),
  ]);
  for (const file of await fileStorage.listFiles('drafts')) {
    if (!referencedNames.includes(file.name)) await fileStorage.deleteFile(file);
  }
}
