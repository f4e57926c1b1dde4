import { router } from 'expo-router';
import { use, useEffect, useEffectEvent, useRef } from 'react';

import { useApplication } from '../../application/application';
import { restoreDrafts } from '../../application/documents/drafts';
import { getJournal } from '../../application/journal-store';
import { ContentCoveredContext } from '../../shared/overlays/content-covered-context';
import { useFeedback } from '../../shared/overlays/feedback';
import { getDocumentRoute } from './document-route';
import { formatRejectedFiles } from './format-rejected-files';

/** Reopens, once the app is unlocked, each document editor that was unsaved when the system closed the app. */
export function DocumentDraftRestorer(): null {
  const application = useApplication();
  const { showError } = useFeedback();
  const isCovered = use(ContentCoveredContext);
  const hasStartedRef = useRef(false);

  const reopenDrafts = useEffectEvent(async () => {
    const { drafts, rejectedFiles } = await restoreDrafts(application);
    for (const draft of drafts) {
      const isStored = getJournal(application).documents.some(({ id }) => id === draft.documentId);
      // Unlike push, navigate reuses an editor that the launch has already opened for the same document.
      router.navigate(getDocumentRoute(isStored ? draft.documentId : null, draft.id));
    }
    if (rejectedFiles.length > 0) {
      const { title, message } = formatRejectedFiles(rejectedFiles);
      showError(title, message);
    }
  });

  useEffect(() => {
    if (isCovered || hasStartedRef.current) return;
    hasStartedRef.current = true;
    // Drafts that cannot be read now stay on disk for the next launch.
    reopenDrafts().catch(() => undefined);
  }, [isCovered]);

  return null;
}
