import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceSharing } from './device-sharing';

const mockCopy = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn((uri) => ({ copy: (...parameters) => mockCopy(uri, ...parameters) })),
}));

const FILE = { uri: 'file:///files/journal/exports/backup.json', name: 'backup.json', mimeType: 'application/json' };

test('shares the file with its MIME type', async () => {
  await deviceSharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'application/json' });
});

test('offers saveToDevice on Android only', () => {
  expect(deviceSharing.saveToDevice !== null).toBe(Platform.OS === 'android');
});

if (Platform.OS === 'android') {
  test('copies into the picked directory, over an earlier copy', async () => {
    const directory = { uri: 'content://documents/tree/backups' };
    Directory.pickDirectoryAsync.mockResolvedValue(directory);

    expect(await deviceSharing.saveToDevice(FILE)).toBe('saved');
    expect(mockCopy).toHaveBeenCalledWith(FILE.uri, directory, { overwrite: true });
  });

  test('resolves to cancelled when the user closes the directory picker', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

    expect(await deviceSharing.saveToDevice(FILE)).toBe('cancelled');
  });

  test('rejects when the directory picker fails', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('no activity'));

    await expect(deviceSharing.saveToDevice(FILE)).rejects.toThrow('no activity');
  });
}
