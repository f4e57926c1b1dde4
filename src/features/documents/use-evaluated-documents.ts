import { useMemo } from 'react';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { type EvaluatedDocument, evaluateDocuments } from '../../domain/documents/document-status';

export function useEvaluatedDocuments(): EvaluatedDocument[] {
  const documents = useJournal((journal) => journal.documents);
  const today = useToday();
  return useMemo(() => evaluateDocuments(documents, today), [documents, today]);
}
