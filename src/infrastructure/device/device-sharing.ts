import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SharedFile, Sharing } from '../services/sharing';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

async function saveToDevice({ uri }: SharedFile): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';
  // Without overwrite, saving a file twice, or again after a partial copy, rejects.
  await new File(uri).copy(directory, { overwrite: true });
  return 'saved';
}

export const deviceSharing: Sharing = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  saveToDevice: Platform.OS === 'android' ? saveToDevice : null,
};
