import type { Href } from 'expo-router';

/** Returns the editor's route. A null `documentId` opens a new document, and `draftId` a restored draft. */
export function getDocumentRoute(documentId: string | null, draftId?: string): Href {
  const params = draftId ? { draftId } : {};
  return documentId === null
    ? { pathname: '/document/new', params }
    : { pathname: '/document/[id]', params: { ...params, id: documentId } };
}
