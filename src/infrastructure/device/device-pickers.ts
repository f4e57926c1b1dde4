import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import type { PickResult, Pickers } from '../services/pickers';

/** At the default of 1, a photo from a high-resolution camera can exceed the attachment size limit. */
const CAMERA_JPEG_QUALITY = 0.8;

function toPickResult({ assets }: ImagePicker.ImagePickerResult): PickResult {
  if (!assets) return { status: 'cancelled' };
  // On Android, fileSize describes the source and not the compressed file at uri.
  const files = assets.map(({ uri, fileName }) => ({ uri, name: fileName ?? 'Photo', sizeBytes: null }));
  return { status: 'picked', files };
}

export const devicePickers: Pickers = {
  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    return toPickResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'], quality: CAMERA_JPEG_QUALITY }));
  },
  // The system photo picker needs no permission.
  pickPhotos: async (maxCount) =>
    toPickResult(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
        preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    ),
  async pickFiles({ mimeTypes, allowsMultiple }) {
    // With copyToCacheDirectory, Android copies the whole file on the UI thread before its size can be checked.
    const { assets } = await getDocumentAsync({
      type: [...mimeTypes],
      multiple: allowsMultiple,
      copyToCacheDirectory: false,
    });
    if (!assets) return { status: 'cancelled' };
    return { status: 'picked', files: assets.map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null })) };
  },
  async getPendingPhotos() {
    const pendingResult = await ImagePicker.getPendingResultAsync();
    const result = pendingResult && 'assets' in pendingResult ? toPickResult(pendingResult) : null;
    return result?.status === 'picked' ? result.files : [];
  },
};
