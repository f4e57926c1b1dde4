import { act, render, screen } from '@testing-library/react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { DevicePdfViewer } from './device-pdf-viewer';

// The JavaScript of react-native-pdf is real. Only its file access and its native view are replaced.
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, cp: jest.fn(), unlink: jest.fn(), writeFile: jest.fn() },
}));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({ __esModule: true, default: 'RNPDFPdfView' }));

function renderNativeView(onError = jest.fn()) {
  render(<DevicePdfViewer uri="file:///journal/attachments/scan.pdf" backgroundColor="white" onError={onError} />);
  return screen.UNSAFE_getByType('RNPDFPdfView');
}

test('opens the file at its path, without a download or a cached copy', () => {
  const nativeView = renderNativeView();

  expect(nativeView.props.path).toBe('/journal/attachments/scan.pdf');
  expect(ReactNativeBlobUtil.config).not.toHaveBeenCalled();
  expect(ReactNativeBlobUtil.fs.cp).not.toHaveBeenCalled();
});

test.each([
  ['error|Password required or incorrect password.', 'password-protected'],
  ['error|Load pdf failed. path=/journal/attachments/scan.pdf', 'damaged'],
  ['error|cannot create document: File not in PDF format or corrupted.', 'damaged'],
])('reports the native message "%s" as %s', (message, expectedReason) => {
  const onError = jest.fn();
  const nativeView = renderNativeView(onError);

  act(() => nativeView.props.onChange({ nativeEvent: { message } }));

  expect(onError).toHaveBeenCalledWith(expectedReason);
});
