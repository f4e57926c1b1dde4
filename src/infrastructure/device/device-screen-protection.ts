import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '../services/screen-protection';

export const deviceScreenProtection: ScreenProtection = {
  setEnabled(isEnabled) {
    if (Platform.OS === 'android') {
      return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
    }
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
