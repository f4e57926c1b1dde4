import type { Attachment } from './attachment';
import { DEFAULT_REMINDER_OFFSETS_DAYS, type DocumentFields, type TravelDocument } from './document';

/** The unsaved state of one document editor. */
export interface DocumentDraft {
  id: string;
  /** Generated in advance for a new document, so that saving a draft twice cannot create two documents. */
  documentId: string;
  createdAt: number;
  fields: DocumentFields;
  addedAttachments: readonly Attachment[];
  removedAttachmentIds: readonly string[];
}

/** Returns the editable fields of `storedDocument`, or those of a new document when it is undefined. */
export function getInitialFields(storedDocument: TravelDocument | undefined): DocumentFields {
  if (storedDocument) {
    const { id, createdAt, updatedAt, ...fields } = storedDocument;
    return fields;
  }
  return {
    kind: 'passport',
    title: '',
    issuingCountry: '',
    number: '',
    issueDate: null,
    expiryDate: null,
    reminderOffsetsDays: [...DEFAULT_REMINDER_OFFSETS_DAYS],
    notes: '',
  };
}

export function hasDraftChanges(draft: DocumentDraft, storedDocument: TravelDocument | undefined): boolean {
  return (
    draft.addedAttachments.length > 0 ||
    draft.removedAttachmentIds.length > 0 ||
    Object.entries(getInitialFields(storedDocument)).some(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(draft.fields[name as keyof DocumentFields]),
    )
  );
}

/** Returns the attachments that the document has once `draft` is saved. */
export function getDraftAttachments(draft: DocumentDraft, storedAttachments: readonly Attachment[]): Attachment[] {
  // The added attachments are also in `storedAttachments` from the commit until the editor closes.
  const excludedIds = new Set([...draft.removedAttachmentIds, ...draft.addedAttachments.map(({ id }) => id)]);
  return [
    ...storedAttachments.filter(({ id, documentId }) => documentId === draft.documentId && !excludedIds.has(id)),
    ...draft.addedAttachments,
  ];
}

export function addDraftAttachments(draft: DocumentDraft, attachments: readonly Attachment[]): DocumentDraft {
  return { ...draft, addedAttachments: [...draft.addedAttachments, ...attachments] };
}

export function removeDraftAttachment(draft: DocumentDraft, attachmentId: string): DocumentDraft {
  const addedAttachments = draft.addedAttachments.filter(({ id }) => id !== attachmentId);
  return addedAttachments.length < draft.addedAttachments.length
    ? { ...draft, addedAttachments }
    : { ...draft, removedAttachmentIds: [...draft.removedAttachmentIds, attachmentId] };
}
