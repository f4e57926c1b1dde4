import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';

import type { SystemActions } from '../services/system-actions';

export const deviceSystemActions: SystemActions = {
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: openSettings,
  async copyText(text) {
    await setStringAsync(text);
  },
};
