import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { devicePickers } from './device-pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };
const PHOTO_URI = 'file:///cache/ImagePicker/1.jpeg';
const PHOTO_RESULT = { canceled: false, assets: [{ uri: PHOTO_URI, fileName: 'IMG_1.jpg', fileSize: 20e6 }] };
const PICKED_PHOTO = { uri: PHOTO_URI, name: 'IMG_1.jpg', sizeBytes: null };

beforeEach(() => {
  jest.resetAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('does not launch the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePickers.takePhoto()).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('compresses a camera photo and ignores the size of its source', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(PHOTO_RESULT);

  expect(await devicePickers.takePhoto()).toEqual({ status: 'picked', files: [PICKED_PHOTO] });
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 0.8 });
});

test('names an iOS camera photo, which has no file name', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO_URI, fileName: null }] });

  expect((await devicePickers.takePhoto()).files[0].name).toBe('Photo');
});

test('opens the photo picker with a selection limit and a compatible format', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PHOTO_RESULT);

  await devicePickers.pickPhotos(3);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: 3,
    preferredAssetRepresentationMode: 'compatible',
  });
});

test('returns picked files without copying them, with a null size when the provider has none', async () => {
  const uri = 'content://documents/document/1';
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'visa.pdf' }] });

  const result = await devicePickers.pickFiles({ mimeTypes: ['application/pdf'], allowsMultiple: true });

  expect(result).toEqual({ status: 'picked', files: [{ uri, name: 'visa.pdf', sizeBytes: null }] });
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['application/pdf'],
    multiple: true,
    copyToCacheDirectory: false,
  });
});

test.each([
  ['camera', ImagePicker.launchCameraAsync, () => devicePickers.takePhoto()],
  ['photo picker', ImagePicker.launchImageLibraryAsync, () => devicePickers.pickPhotos(1)],
  ['file picker', getDocumentAsync, () => devicePickers.pickFiles({ mimeTypes: ['*/*'], allowsMultiple: false })],
])('reports a cancelled %s', async (_description, libraryFunction, openPicker) => {
  libraryFunction.mockResolvedValue(CANCELLED_RESULT);

  expect(await openPicker()).toEqual({ status: 'cancelled' });
});

test.each([
  ['a photo', PHOTO_RESULT, [PICKED_PHOTO]],
  ['null, as on iOS', null, []],
  ['a cancellation', CANCELLED_RESULT, []],
  ['an error object', { code: 'ERR_FAILED', message: 'failed' }, []],
])('maps a pending result that is %s', async (_description, pendingResult, expectedPhotos) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await devicePickers.getPendingPhotos()).toEqual(expectedPhotos);
});
