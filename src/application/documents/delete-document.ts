import type { Attachment } from '../../domain/documents/attachment';
import type { Application } from '../application';
import { commitUserEdit } from '../journal-store';
import { deleteAttachmentFiles } from './attachments';

/** Deletes the document and its attachment rows in one transaction, and then their files and cached copies. */
export async function deleteDocument(application: Application, documentId: string): Promise<void> {
  let attachments: Attachment[] = [];
  await commitUserEdit(application, (journal) => {
    attachments = journal.attachments.filter((attachment) => attachment.documentId === documentId);
    return { documents: { deletedIds: [documentId] }, attachments: { deletedIds: attachments.map(({ id }) => id) } };
  });
  await deleteAttachmentFiles(application, attachments);
}
