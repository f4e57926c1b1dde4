import { Platform, useWindowDimensions } from 'react-native';

import type { NativeViews } from '../../shared/native-views';
import { AndroidDateDialog, IosInlineDatePicker } from './device-date-picker';
import { DevicePdfViewer } from './device-pdf-viewer';

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export const deviceNativeViews: NativeViews = {
  datePickerPresentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  DatePicker: Platform.OS === 'android' ? AndroidDateDialog : IosInlineDatePicker,
  PdfViewer: DevicePdfViewer,
  useFontScale,
};
