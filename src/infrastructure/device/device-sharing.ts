import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SharedFile, Sharing } from '../services/sharing';

async function saveToDevice({ uri }: SharedFile): Promise<'saved' | 'cancelled'> {
  const directory = await Directory.pickDirectoryAsync().catch(() => null);
  if (!directory) return 'cancelled';
  await new File(uri).copy(directory);
  return 'saved';
}

export const deviceSharing: Sharing = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  saveToDevice: Platform.OS === 'android' ? saveToDevice : null,
};
