import type { ReactElement } from 'react';

import type { NativePdfViewerProps } from '../../src/shared/native-views';

export function BrowserPdfViewer({ uri, backgroundColor }: NativePdfViewerProps): ReactElement {
  return <iframe title="PDF" src={`${uri}#toolbar=0`} style={{ flex: 1, border: 0, backgroundColor }} />;
}
