import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';

import type { NativePdfViewerProps } from '../../shared/native-views';

/** Both platforms report a locked file with this text, and provide no error code. */
const PASSWORD_ERROR_TEXT = 'Password required';
const MAX_SCALE = 6;

export function DevicePdfViewer({ uri, backgroundColor, onError }: NativePdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      onError={(error) => onError(String(error).includes(PASSWORD_ERROR_TEXT) ? 'password-protected' : 'damaged')}
      maxScale={MAX_SCALE}
      // The default is a download percentage, which a local file never advances.
      renderActivityIndicator={() => <ActivityIndicator />}
      style={{ flex: 1, backgroundColor }}
    />
  );
}
