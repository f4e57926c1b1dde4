import type { Attachment } from '../documents/attachment';
import { formatList } from '../text/format-quantity';
import type { BackupCollections } from './backup-records';

/** "Japan visa: photo 1 and PDF 3", one line per document. The numbers are positions among its attachments. */
export function formatAttachmentNames(namedAttachments: readonly Attachment[], journal: BackupCollections): string {
  const namedIds = new Set(namedAttachments.map(({ id }) => id));
  const documentIds = new Set(namedAttachments.map(({ documentId }) => documentId));
  return journal.documents
    .filter(({ id }) => documentIds.has(id))
    .map((travelDocument) => {
      const names = journal.attachments
        .filter(({ documentId }) => documentId === travelDocument.id)
        .flatMap(({ id, mimeType }, index) =>
          namedIds.has(id) ? `${mimeType === 'application/pdf' ? 'PDF' : 'photo'} ${index + 1}` : [],
        );
      return `${travelDocument.title}: ${formatList(names)}`;
    })
    .join('\n');
}
