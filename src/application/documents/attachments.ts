import { ATTACHMENT_MIME_TYPES, type Attachment } from '../../domain/documents/attachment';
import type { DocumentDraft } from '../../domain/documents/document-draft';
import type { StoredFile } from '../../infrastructure/services/file-storage';
import type { PickResult } from '../../infrastructure/services/pickers';
import type { Application } from '../application';
import { runWithSystemUi } from '../system-ui';
import { getDraftFile, getDraftQueue, getStoredAttachmentFile } from './draft-files';
import { persistDraft } from './drafts';
import { type StagingResult, getRemainingAttachmentCount, stagePickedFiles } from './stage-picked-files';

export type AttachmentSource = 'camera' | 'photos' | 'files';

/** Android reports some HEIC files as image/heif. */
const PICKER_MIME_TYPES = [...ATTACHMENT_MIME_TYPES, 'image/heif'];

function openPicker(application: Application, draft: DocumentDraft, source: AttachmentSource): Promise<PickResult> {
  const { pickers } = application.services;
  if (source === 'camera') return pickers.takePhoto();
  if (source === 'photos') return pickers.pickPhotos(getRemainingAttachmentCount(application, draft));
  return pickers.pickFiles({ mimeTypes: PICKER_MIME_TYPES, allowsMultiple: true });
}

/** Opens the picker of `source` and stages the selection. A cancelled picker gives an empty result. */
export async function pickAttachments(
  application: Application,
  draft: DocumentDraft,
  source: AttachmentSource,
): Promise<StagingResult | 'denied'> {
  // Android can end the process while the picker is open.
  await persistDraft(application, draft);
  const result = await runWithSystemUi(application, () => openPicker(application, draft, source));
  if (result.status === 'denied') return 'denied';
  const pickedFiles = result.status === 'picked' ? result.files : [];
  return getDraftQueue(application)(() => stagePickedFiles(application, draft, pickedFiles));
}

function getAttachmentFile(draft: DocumentDraft, attachment: Attachment): StoredFile {
  return draft.addedAttachments.some(({ id }) => id === attachment.id)
    ? getDraftFile(draft.id, attachment.localUri)
    : getStoredAttachmentFile(attachment);
}

/** Returns the URI of a stored or added attachment of `draft`, or null when its file is missing. */
export async function findAttachmentUri(
  { services: { fileStorage } }: Application,
  draft: DocumentDraft,
  attachment: Attachment,
): Promise<string | null> {
  const file = getAttachmentFile(draft, attachment);
  return (await fileStorage.getFileInfo(file)) ? fileStorage.getUri(file) : null;
}

/** Deletes the files of `attachments`, whose rows are already deleted. A file that remains is deleted at launch. */
export async function deleteAttachmentFiles(
  { services: { fileStorage } }: Application,
  attachments: readonly Attachment[],
): Promise<void> {
  if (attachments.length === 0) return;
  await Promise.allSettled([
    ...attachments.map((attachment) => fileStorage.deleteFile(getStoredAttachmentFile(attachment))),
    fileStorage.clearCaches(),
  ]);
}
