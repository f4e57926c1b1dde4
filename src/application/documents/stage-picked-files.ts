import {
  type Attachment,
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_SIZE_BYTES,
  buildAttachmentFileName,
} from '../../domain/documents/attachment';
import { FILE_HEADER_BYTE_COUNT, detectMimeType } from '../../domain/documents/detect-mime-type';
import { type DocumentDraft, getDraftAttachments } from '../../domain/documents/document-draft';
import { readFileBytes } from '../../infrastructure/files/whole-file';
import type { PickedFile } from '../../infrastructure/services/pickers';
import type { Application } from '../application';
import { getJournal } from '../journal-store';
import { getDraftFile } from './draft-files';

export type RejectionReason = 'too-large' | 'too-many' | 'unsupported-type' | 'empty' | 'copy-failed';

export interface RejectedFile {
  name: string;
  reason: RejectionReason;
}

export interface StagingResult {
  attachments: Attachment[];
  rejectedFiles: RejectedFile[];
}

export function getRemainingAttachmentCount(application: Application, draft: DocumentDraft): number {
  return MAX_ATTACHMENT_COUNT - getDraftAttachments(draft, getJournal(application).attachments).length;
}

/** Copies the acceptable `pickedFiles` into the files of `draft`, and deletes the picker's copy of every one. */
export async function stagePickedFiles(
  application: Application,
  draft: DocumentDraft,
  pickedFiles: readonly PickedFile[],
): Promise<StagingResult> {
  const remainingCount = getRemainingAttachmentCount(application, draft);
  const result: StagingResult = { attachments: [], rejectedFiles: [] };
  for (const pickedFile of pickedFiles) {
    const outcome =
      result.attachments.length < remainingCount
        ? await stagePickedFile(application, draft, pickedFile).catch(() => 'copy-failed' as const)
        : 'too-many';
    if (typeof outcome === 'string') result.rejectedFiles.push({ name: pickedFile.name, reason: outcome });
    else result.attachments.push(outcome);
    // A copy that cannot be deleted now is deleted with the picker caches at the next launch.
    await application.services.fileStorage.releasePickedFile(pickedFile.uri).catch(() => undefined);
  }
  return result;
}

async function stagePickedFile(
  { services: { clock, cryptography, fileStorage } }: Application,
  draft: DocumentDraft,
  pickedFile: PickedFile,
): Promise<Attachment | RejectionReason> {
  if ((pickedFile.sizeBytes ?? 0) > MAX_ATTACHMENT_SIZE_BYTES) return 'too-large';
  const temporaryFile = getDraftFile(draft.id, 'tmp');
  try {
    await fileStorage.copyPickedFile(pickedFile.uri, temporaryFile);
    const sizeBytes = (await fileStorage.getFileInfo(temporaryFile))?.sizeBytes;
    if (!sizeBytes) return 'empty';
    if (sizeBytes > MAX_ATTACHMENT_SIZE_BYTES) return 'too-large';
    const mimeType = detectMimeType(await readFileBytes(fileStorage, temporaryFile, FILE_HEADER_BYTE_COUNT));
    if (!mimeType) return 'unsupported-type';

    const id = cryptography.generateId();
    const localUri = buildAttachmentFileName(id, mimeType);
    await fileStorage.moveFile(temporaryFile, getDraftFile(draft.id, localUri));
    return { id, documentId: draft.documentId, localUri, mimeType, sizeBytes, createdAt: clock.getTimestamp() };
  } finally {
    await fileStorage.deleteFile(temporaryFile);
  }
}
