import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { reportError } from '@/lib/reportError';

import type { FileSharing } from '../fileSharing';
import { deleteIfExists } from './files';

// Android reports the share as finished while the receiving app may still be reading the file.
export const ANDROID_REMOVAL_DELAY_MS = 60_000;

function removeSharedCopies(directory: Directory) {
  try {
    deleteIfExists(directory);
  } catch (error) {
    reportError('Removing a shared file', error);
  }
}

/** The share sheet takes only a file, so each share writes an unencrypted copy and then removes it. */
export function createNativeFileSharing(): FileSharing {
  const rootDirectory = new Directory(Paths.cache, 'shared');
  let shareCount = 0;

  // A copy is left behind when the app is terminated during a share.
  removeSharedCopies(rootDirectory);

  return {
    async shareFile({ fileName, mimeType, bytes }) {
      shareCount += 1;
      const directory = new Directory(rootDirectory, String(shareCount));
      const file = new File(directory, fileName.replace(/[/\\:]/g, '-'));
      try {
        directory.create({ intermediates: true, idempotent: true });
        file.write(bytes);
        await shareAsync(file.uri, { mimeType });
      } finally {
        if (Platform.OS === 'android') setTimeout(removeSharedCopies, ANDROID_REMOVAL_DELAY_MS, directory);
        else removeSharedCopies(directory);
      }
    },
  };
}
