import * as SecureStore from 'expo-secure-store';

import { deviceSecureStorage } from './device-secure-storage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('writes items that cannot migrate to another device', async () => {
  await deviceSecureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'this-device-only' });
});

test('rejects a failed read instead of reporting a missing item', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('keystore error'));

  await expect(deviceSecureStorage.getItem('key')).rejects.toThrow('keystore error');
});

test('resolves a deletion once the item is gone', async () => {
  SecureStore.getItemAsync.mockResolvedValue(null);

  await deviceSecureStorage.deleteItem('key');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', expect.anything());
});

test('rejects a deletion that left the item in place', async () => {
  SecureStore.getItemAsync.mockResolvedValue('value');

  await expect(deviceSecureStorage.deleteItem('key')).rejects.toThrow('item key exists after deletion');
});
