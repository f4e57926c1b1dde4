import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { NativePdfViewerProps } from '../../src/shared/native-views';

/** An iframe reports no errors, so the two that a phone reports are inferred from the file's trailer. */
export function BrowserPdfViewer({ uri, backgroundColor, onError }: NativePdfViewerProps): ReactElement {
  const checkContent = useEffectEvent((content: string) => {
    if (content.includes('/Encrypt')) onError('password-protected');
    else if (!content.includes('%%EOF')) onError('damaged');
  });

  useEffect(() => {
    void fetch(uri).then(async (response) => checkContent(await response.text()));
  }, [uri]);

  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0, backgroundColor }} />;
}
