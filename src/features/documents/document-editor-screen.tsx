import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useApplication } from '../../application/application';
import { useRestoredDraft } from '../../application/documents/drafts';
import { getJournal } from '../../application/journal-store';
import type { DocumentDraft } from '../../domain/documents/document-draft';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconCircle } from '../../shared/components/icon';
import { navigateBack } from '../../shared/layout/navigate-back';
import { StackScreen } from '../../shared/layout/stack-screen';
import { DocumentEditor } from './document-editor';

export function DocumentEditorScreen(): ReactElement {
  const { id, draftId } = useLocalSearchParams<{ id?: string; draftId?: string }>();
  const restoredDraft = useRestoredDraft(draftId);
  return <DocumentLoader key={`${id} ${restoredDraft?.id}`} documentId={id} restoredDraft={restoredDraft} />;
}

interface DocumentLoaderProps {
  documentId: string | undefined;
  restoredDraft: DocumentDraft | undefined;
}

function DocumentLoader({ documentId, restoredDraft }: DocumentLoaderProps): ReactElement {
  const application = useApplication();
  // Read once, so that the screen does not change while it closes after a save or delete.
  const [storedDocument] = useState(() => getJournal(application).documents.find(({ id }) => id === documentId));
  if (documentId === undefined || storedDocument) {
    return <DocumentEditor storedDocument={storedDocument} restoredDraft={restoredDraft} />;
  }
  return (
    <StackScreen title="Document">
      <EmptyState
        illustration={<IconCircle name="wallet" tone="neutral" size={64} />}
        title="This document no longer exists"
        message="It was deleted, or replaced by a backup."
      >
        <Button label="Go back" onPress={navigateBack} />
      </EmptyState>
    </StackScreen>
  );
}
