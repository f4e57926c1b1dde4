import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import type { NativePdfViewerProps } from '../../shared/native-views';

export function DevicePdfViewer({ uri, backgroundColor, onError }: NativePdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      onError={(error) => onError(/password/i.test(String(error)) ? 'password-protected' : 'damaged')}
      style={{ flex: 1, backgroundColor }}
    />
  );
}
