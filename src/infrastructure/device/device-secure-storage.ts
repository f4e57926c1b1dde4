import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../services/secure-storage';

// The default accessibility class would migrate to another device through an iOS backup.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  async deleteItem(key) {
    await SecureStore.deleteItemAsync(key, OPTIONS);
    // On iOS the library ignores the status of the deletion.
    if ((await SecureStore.getItemAsync(key, OPTIONS)) !== null) throw new Error(`item ${key} exists after deletion`);
  },
};
