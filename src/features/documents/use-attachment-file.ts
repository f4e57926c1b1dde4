import { useEffect, useEffectEvent, useState } from 'react';

import { useApplication } from '../../application/application';
import { findAttachmentUri } from '../../application/documents/attachments';
import type { Attachment } from '../../domain/documents/attachment';
import type { DocumentDraft } from '../../domain/documents/document-draft';

export type FileProblem = 'missing' | 'damaged' | 'password-protected';

interface AttachmentFile {
  /** Null while the file is being looked up, and when it has a `problem`. */
  uri: string | null;
  problem: FileProblem | null;
  reportProblem: (problem: FileProblem) => void;
}

/** Looks the file up once, so the calling component must be keyed by `attachment.id`. */
export function useAttachmentFile(draft: DocumentDraft, attachment: Attachment): AttachmentFile {
  const application = useApplication();
  const [uri, setUri] = useState<string | null>(null);
  const [problem, setProblem] = useState<FileProblem | null>(null);
  const findUri = useEffectEvent(() => findAttachmentUri(application, draft, attachment));

  useEffect(() => {
    findUri().then(
      (foundUri) => (foundUri === null ? setProblem('missing') : setUri(foundUri)),
      () => setProblem('damaged'),
    );
  }, []);

  return { uri: problem ? null : uri, problem, reportProblem: setProblem };
}
