import { type Attachment, MAX_ATTACHMENT_COUNT } from '../../domain/documents/attachment';
import { type DocumentFields, normalizeDocumentFields } from '../../domain/documents/document';
import { type DocumentDraft, getDraftAttachments } from '../../domain/documents/document-draft';
import { validateDocument } from '../../domain/documents/document-schema';
import type { Journal, JournalChanges } from '../../domain/journal';
import type { Application } from '../application';
import { commitUserEdit, getJournal } from '../journal-store';
import { getToday } from '../today-store';
import { deleteAttachmentFiles } from './attachments';
import { deleteDraftFiles, getDraftFile, getDraftQueue, getStoredAttachmentFile } from './draft-files';

/** Stores the document and its attachments. On rejection nothing has changed, and `draft` can be saved again. */
export function saveDocument(application: Application, draft: DocumentDraft): Promise<void> {
  const { clock, fileStorage } = application.services;
  return getDraftQueue(application)(async () => {
    const fields = normalizeDocumentFields(draft.fields);
    const invalidNames = Object.keys(validateDocument(fields, getToday(application)));
    if (invalidNames.length > 0) throw new Error(`draft.fields has invalid values: ${invalidNames.join(', ')}`);
    const removedAttachments = getJournal(application).attachments.filter(({ id }) =>
      draft.removedAttachmentIds.includes(id),
    );

    // Files move before the commit, so that an interruption leaves an unreferenced file, never a row without one.
    const movedAttachments: Attachment[] = [];
    try {
      for (const attachment of draft.addedAttachments) {
        await fileStorage.moveFile(getDraftFile(draft.id, attachment.localUri), getStoredAttachmentFile(attachment));
        movedAttachments.push(attachment);
      }
      await commitUserEdit(application, (journal) => buildChanges(journal, draft, fields, clock.getTimestamp()));
    } catch (error) {
      for (const attachment of movedAttachments) {
        await fileStorage.moveFile(getStoredAttachmentFile(attachment), getDraftFile(draft.id, attachment.localUri));
      }
      throw error;
    }

    await Promise.allSettled([
      deleteDraftFiles(fileStorage, draft.id),
      deleteAttachmentFiles(application, removedAttachments),
    ]);
  });
}

function buildChanges(
  journal: Journal,
  draft: DocumentDraft,
  fields: DocumentFields,
  timestamp: number,
): JournalChanges {
  // A second editor of the same document can have added attachments since this draft was checked.
  const attachmentCount = getDraftAttachments(draft, journal.attachments).length;
  if (attachmentCount > MAX_ATTACHMENT_COUNT) {
    throw new Error(`attachmentCount must be at most ${MAX_ATTACHMENT_COUNT}, received ${attachmentCount}`);
  }
  const createdAt = journal.documents.find(({ id }) => id === draft.documentId)?.createdAt ?? timestamp;
  return {
    documents: { upserted: [{ ...fields, id: draft.documentId, createdAt, updatedAt: timestamp }] },
    attachments: { deletedIds: draft.removedAttachmentIds, upserted: draft.addedAttachments },
  };
}
